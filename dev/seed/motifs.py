"""Cover motifs, drawn as opacity masks in coordinates from 0 to 1."""

import math
from collections.abc import Callable
from functools import cache

from PIL import Image, ImageDraw

COVER_SIZE_PX = 960
# Pillow draws without antialiasing, so masks are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 3
CANVAS_SIZE_PX = COVER_SIZE_PX * SUPERSAMPLING_FACTOR
OUTLINE_WIDTH_PX = round(CANVAS_SIZE_PX * 0.0036)
CURVE_SEGMENT_COUNT = 40

Point = tuple[float, float]


class Canvas:
    """Composites translucent white shapes over black."""

    def __init__(self) -> None:
        self.image = Image.new("RGB", (CANVAS_SIZE_PX, CANVAS_SIZE_PX))
        self._context = ImageDraw.Draw(self.image, "RGBA")

    def draw_shape(self, points: list[Point], opacity: float, outline_opacity: float = 0) -> None:
        pixels = [(x * CANVAS_SIZE_PX, y * CANVAS_SIZE_PX) for x, y in points]
        self._context.polygon(pixels, fill=(255, 255, 255, round(opacity * 255)))
        if outline_opacity:
            self._draw_outline(pixels, round(outline_opacity * 255))

    def replace_shape(self, points: list[Point], opacity: float, outline_opacity: float) -> None:
        """Draw a shape that hides whatever is under it."""
        pixels = [(x * CANVAS_SIZE_PX, y * CANVAS_SIZE_PX) for x, y in points]
        self._context.polygon(pixels, fill=(round(opacity * 255),) * 3)
        self._draw_outline(pixels, round(outline_opacity * 255))

    def _draw_outline(self, pixels: list[Point], level: int) -> None:
        closed_path = pixels + pixels[:2]
        self._context.line(closed_path, fill=(level,) * 3, width=OUTLINE_WIDTH_PX, joint="curve")


def offset_point(origin: Point, angle_deg: float, distance: float, lateral: float = 0) -> Point:
    """Move `distance` along `angle_deg` (clockwise from up), and `lateral` across it."""
    sine, cosine = math.sin(math.radians(angle_deg)), math.cos(math.radians(angle_deg))
    return (
        origin[0] + distance * sine + lateral * cosine,
        origin[1] - distance * cosine + lateral * sine,
    )


def build_bezier(start: Point, control_1: Point, control_2: Point, end: Point) -> list[Point]:
    points = []
    for index in range(CURVE_SEGMENT_COUNT + 1):
        t = index / CURVE_SEGMENT_COUNT
        weights = ((1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t**2 * (1 - t), t**3)
        terms = list(zip(weights, (start, control_1, control_2, end), strict=True))
        points.append((sum(w * p[0] for w, p in terms), sum(w * p[1] for w, p in terms)))
    return points


def build_circle(centre: Point, radius: float) -> list[Point]:
    return [offset_point(centre, angle_deg, radius) for angle_deg in range(0, 360, 2)]


def build_petal(base: Point, angle_deg: float, length: float, width: float) -> list[Point]:
    side = build_bezier(
        (0, 0), (length * 0.27, width * 0.72), (length * 0.68, width * 0.62), (length, 0)
    )
    outline = side + [(distance, -lateral) for distance, lateral in reversed(side[1:-1])]
    return [offset_point(base, angle_deg, distance, lateral) for distance, lateral in outline]


def build_petal_ring(
    centre: Point, count: int, radii: tuple[float, float], width: float, is_staggered: bool = False
) -> list[list[Point]]:
    inner_radius, outer_radius = radii
    angles_deg = [(index + is_staggered / 2) * 360 / count for index in range(count)]
    return [
        build_petal(
            offset_point(centre, angle, inner_radius), angle, outer_radius - inner_radius, width
        )
        for angle in angles_deg
    ]


def draw_dot_ring(canvas: Canvas, centre: Point, radius: float, count: int) -> None:
    for index in range(count):
        canvas.draw_shape(
            build_circle(offset_point(centre, index * 360 / count, radius), 0.007), 0.9
        )


def draw_mandala(canvas: Canvas) -> None:
    centre = (0.5, 0.5)
    draw_dot_ring(canvas, centre, 0.465, 48)
    for petal in build_petal_ring(centre, 24, (0.305, 0.44), 0.054):
        canvas.draw_shape(petal, 0.16, 0.7)
    for petal in build_petal_ring(centre, 16, (0.17, 0.34), 0.082, is_staggered=True):
        canvas.draw_shape(petal, 0.3, 0.8)
    for petal in build_petal_ring(centre, 12, (0.07, 0.225), 0.064):
        canvas.draw_shape(petal, 0.8, 0.9)
    canvas.draw_shape(build_circle(centre, 0.045), 1)


def draw_sunrise(canvas: Canvas) -> None:
    centre = (0.5, 1.0)
    draw_dot_ring(canvas, centre, 0.87, 84)
    for petal in build_petal_ring(centre, 32, (0.56, 0.81), 0.092):
        canvas.draw_shape(petal, 0.15, 0.65)
    for petal in build_petal_ring(centre, 24, (0.34, 0.61), 0.108, is_staggered=True):
        canvas.draw_shape(petal, 0.34, 0.8)
    for petal in build_petal_ring(centre, 16, (0.16, 0.39), 0.092):
        canvas.draw_shape(petal, 0.78, 0.9)
    canvas.draw_shape(build_circle(centre, 0.13), 1)


def draw_lotus(canvas: Canvas) -> None:
    base = (0.5, 0.69)
    canvas.draw_shape(build_circle((0.5, 0.41), 0.26), 0.14)
    for angle_deg, length, opacity in ((76, 0.33, 0.32), (50, 0.36, 0.52), (25, 0.39, 0.76)):
        for sign in (-1, 1):
            canvas.replace_shape(build_petal(base, sign * angle_deg, length, 0.17), opacity, 0.1)
    canvas.replace_shape(build_petal(base, 0, 0.43, 0.19), 1, 0.1)
    for y, half_width in ((0.77, 0.26), (0.83, 0.18), (0.89, 0.1)):
        left, right = 0.5 - half_width, 0.5 + half_width
        canvas.draw_shape([(left, y), (right, y), (right, y + 0.008), (left, y + 0.008)], 0.55)


def draw_lamp(canvas: Canvas) -> None:
    draw_dot_ring(canvas, (0.5, 0.48), 0.42, 48)
    for radius in (0.33, 0.24, 0.15):
        canvas.draw_shape(build_circle((0.5, 0.44), radius), 0.1)
    canvas.draw_shape(build_petal((0.5, 0.575), 0, 0.34, 0.15), 1)
    canvas.replace_shape(build_petal((0.5, 0.55), 0, 0.14, 0.055), 0.15, 0.15)
    bowl = build_bezier((0.23, 0.6), (0.27, 0.85), (0.73, 0.85), (0.77, 0.6))
    canvas.replace_shape(bowl, 0.86, 0.86)


def draw_arch(canvas: Canvas) -> None:
    for half_width, top in ((0.37, 0.09), (0.285, 0.2), (0.2, 0.31)):
        left, shoulder = 0.5 - half_width, top + half_width * 1.1
        side = [
            (left, 1.05),
            *build_bezier(
                (left, shoulder),
                (left, top + half_width * 0.45),
                (0.5 - half_width * 0.35, top + half_width * 0.33),
                (0.5, top),
            ),
        ]
        canvas.draw_shape(side + [(1 - x, y) for x, y in reversed(side[:-1])], 0.11, 0.65)
    centre = (0.5, 0.66)
    for petal in build_petal_ring(centre, 8, (0.036, 0.145), 0.052):
        canvas.draw_shape(petal, 0.95)
    canvas.draw_shape(build_circle(centre, 0.019), 1)


MOTIFS: dict[str, Callable[[Canvas], None]] = {
    "mandala": draw_mandala,
    "lamp": draw_lamp,
    "lotus": draw_lotus,
    "arch": draw_arch,
    "sunrise": draw_sunrise,
}


@cache
def render_motif_mask(motif: str) -> Image.Image:
    canvas = Canvas()
    MOTIFS[motif](canvas)
    return canvas.image.getchannel("R").reduce(SUPERSAMPLING_FACTOR)
