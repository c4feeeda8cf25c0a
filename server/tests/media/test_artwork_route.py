from io import BytesIO

import pytest
from PIL import Image

from manjira.media.artwork import store_artwork


@pytest.fixture
def artwork_url():
    buffer = BytesIO()
    Image.new("RGB", (1200, 1200), "orange").save(buffer, "PNG")
    return f"/artwork/{store_artwork(buffer.getvalue())}"


@pytest.mark.parametrize(("size", "pixels"), [("list", 160), ("card", 480), ("player", 960)])
def test_each_size_has_its_dimensions(client, artwork_url, size, pixels):
    response = client.get(artwork_url, params={"size": size})

    assert Image.open(BytesIO(response.content)).size == (pixels, pixels)


def test_artwork_is_cached_as_immutable(client, artwork_url):
    assert "immutable" in client.get(artwork_url).headers["Cache-Control"]


def test_unknown_artwork_is_404(client):
    assert client.get(f"/artwork/{'0' * 64}").status_code == 404
