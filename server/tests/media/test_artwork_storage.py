import pytest
from PIL import ExifTags, Image

from manjira.media.artwork import store_artwork
from manjira.media.errors import InvalidMediaError
from manjira.media.paths import ArtworkSize, get_artwork_path
from tests.support.media_files import build_image_bytes


def read_dimensions(artwork_hash, size):
    with Image.open(get_artwork_path(artwork_hash, size), formats=["WEBP"]) as image:
        return image.size


def test_each_size_keeps_the_aspect_ratio():
    artwork_hash = store_artwork(build_image_bytes(size=(2000, 1000)))

    dimensions = [read_dimensions(artwork_hash, size) for size in ArtworkSize]
    assert dimensions == [(160, 80), (480, 240), (960, 480)]


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "LA"), ("GIF", "P")]
)
def test_small_image_of_any_mode_keeps_its_dimensions(image_format, mode):
    artwork_hash = store_artwork(build_image_bytes(0, image_format=image_format, mode=mode))

    assert read_dimensions(artwork_hash, ArtworkSize.PLAYER) == (32, 32)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    artwork_hash = store_artwork(build_image_bytes(size=(40, 20), exif=exif))

    assert read_dimensions(artwork_hash, ArtworkSize.LIST) == (20, 40)


def test_image_over_the_pixel_limit_is_refused():
    with pytest.raises(InvalidMediaError, match="25 megapixels"):
        store_artwork(build_image_bytes(0, size=(5001, 5000), image_format="PNG", mode="1"))


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image_bytes(size=(400, 400))[:900]],
    ids=["empty", "svg", "truncated"],
)
def test_unreadable_image_is_refused(content):
    with pytest.raises(InvalidMediaError, match="damaged"):
        store_artwork(content)
