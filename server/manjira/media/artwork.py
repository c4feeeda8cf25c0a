"""Resizes an image to the artwork sizes and stores them under the hash of its bytes."""

import hashlib
import io
import warnings

from PIL import Image, ImageOps

from manjira.media.atomic_files import stage_files
from manjira.media.errors import InvalidMediaError
from manjira.media.paths import ARTWORK_PIXELS, get_artwork_directory, get_artwork_path

MAX_IMAGE_BYTES = 50_000_000
MAX_IMAGE_PIXELS = 25_000_000

_IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "BMP")
_WEBP_QUALITY = 80
_PIXEL_LIMIT_MESSAGE = f"the image is over the limit of {MAX_IMAGE_PIXELS // 1_000_000} megapixels"

# MAX_IMAGE_PIXELS is stricter than the threshold of Pillow's own warning.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


def store_artwork(image_bytes: bytes) -> str:
    """Store every size, unless they exist, and return the hash. Raises `InvalidMediaError`."""
    artwork_hash = hashlib.sha256(image_bytes).hexdigest()
    if all(get_artwork_path(artwork_hash, size).exists() for size in ARTWORK_PIXELS):
        return artwork_hash
    image = _decode_image(image_bytes)
    with stage_files(get_artwork_directory(artwork_hash)) as staging_directory:
        # Largest first, so that each size is reduced from the one before.
        for size, pixels in sorted(ARTWORK_PIXELS.items(), key=lambda item: -item[1]):
            image.thumbnail((pixels, pixels), Image.Resampling.LANCZOS)
            output_path = staging_directory / get_artwork_path(artwork_hash, size).name
            image.save(output_path, "WEBP", quality=_WEBP_QUALITY)
    return artwork_hash


def probe_artwork(image_bytes: bytes) -> str:
    """Validate the image and return the hash that `store_artwork` would, storing nothing."""
    _decode_image(image_bytes)
    return hashlib.sha256(image_bytes).hexdigest()


def check_image_size(size_bytes: int) -> None:
    if size_bytes > MAX_IMAGE_BYTES:
        raise InvalidMediaError(f"the image is over the limit of {MAX_IMAGE_BYTES // 1_000_000} MB")


def _decode_image(image_bytes: bytes) -> Image.Image:
    check_image_size(len(image_bytes))
    try:
        source = Image.open(io.BytesIO(image_bytes), formats=_IMAGE_FORMATS)
        if source.width * source.height > MAX_IMAGE_PIXELS:
            raise InvalidMediaError(_PIXEL_LIMIT_MESSAGE)
        largest_pixels = max(ARTWORK_PIXELS.values())
        source.draft(None, (largest_pixels, largest_pixels))
        image = ImageOps.exif_transpose(source)
        return image.convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise InvalidMediaError(_PIXEL_LIMIT_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidMediaError(
            "the image is damaged or is not JPEG, PNG, WebP, GIF or BMP"
        ) from error
