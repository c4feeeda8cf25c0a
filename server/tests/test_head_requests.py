"""Load balancers and link previews probe the public paths with HEAD."""

from manjira.media.artwork import store_artwork
from tests.support.factories import create_test_song
from tests.support.media_files import build_image_bytes


def test_health_answers_head(client):
    assert client.head("/health").status_code == 200


def test_artwork_answers_head(client):
    assert client.head(f"/artwork/{store_artwork(build_image_bytes())}").status_code == 200


def test_share_page_answers_head(client):
    assert client.head(f"/share/songs/{create_test_song().id}").status_code == 200
