"""Covers: a motif over a palette's gradient, and their distribution over lists."""

from collections import Counter, defaultdict
from collections.abc import Hashable, Iterable, Sequence
from typing import NamedTuple, TypeVar

import numpy as np
from PIL import Image, ImageOps

from dev.seed.data_files import read_table
from dev.seed.motifs import COVER_SIZE_PX, MOTIFS, render_motif_mask

PALETTES = {row["name"]: row for row in read_table("palettes.tsv")}
# In a two-column grid, the items up to this distance apart touch at an edge or a corner.
NEIGHBOUR_DISTANCE = 3

Item = TypeVar("Item", bound=Hashable)


class Cover(NamedTuple):
    palette: str
    motif: str


COVERS = [Cover(palette, motif) for motif in MOTIFS for palette in PALETTES]


def parse_cover(text: str) -> Cover:
    """Parse the data files' notation, such as "saffron mandala"."""
    return Cover(*text.split())


def render_cover(cover: Cover, aspect_ratio: float = 1) -> Image.Image:
    """Return an image COVER_SIZE_PX high, with the motif centred."""
    width_px = round(COVER_SIZE_PX * aspect_ratio)
    palette = PALETTES[cover.palette]
    levels = np.add.outer(np.linspace(0, 180, COVER_SIZE_PX), np.linspace(0, 75, width_px))
    gradient = Image.fromarray(levels.astype(np.uint8))
    image = ImageOps.colorize(gradient, palette["gradient_start"], palette["gradient_end"])
    motif_origin = ((width_px - COVER_SIZE_PX) // 2, 0)
    image.paste(palette["foreground"], motif_origin, render_motif_mask(cover.motif))
    return image


def assign_covers(
    sequences: Iterable[Sequence[Item]], fixed_covers: dict[Item, Cover]
) -> dict[Item, Cover]:
    """Give each item a cover unlike those of its neighbours in any of `sequences`.

    Greedy graph colouring: items that appear earlier choose first.
    """
    neighbour_weights: dict[Item, Counter[Item]] = defaultdict(Counter)
    for sequence in sequences:
        for index, item in enumerate(sequence):
            weights = neighbour_weights[item]
            for distance in range(1, min(index, NEIGHBOUR_DISTANCE) + 1):
                neighbour = sequence[index - distance]
                weight = 10 ** (NEIGHBOUR_DISTANCE - distance)
                weights[neighbour] = neighbour_weights[neighbour][item] = max(
                    weights[neighbour], weight
                )

    covers = dict(fixed_covers)
    usage_counts: Counter[Cover] = Counter()
    for item, weights in neighbour_weights.items():
        if item in covers:
            continue
        penalties: Counter[str | Cover] = Counter()
        for neighbour, weight in weights.items():
            if cover := covers.get(neighbour):
                penalties.update(
                    {cover: 1000 * weight, cover.palette: 5 * weight, cover.motif: weight}
                )
        covers[item] = min(
            COVERS,
            key=lambda c: (
                penalties[c] + penalties[c.palette] + penalties[c.motif],
                usage_counts[c],
            ),
        )
        usage_counts[covers[item]] += 1
    return covers
