from uuid import uuid4

import pytest

from manjira.catalogue.models import SongStatus
from tests.support.factories import create_test_song


def test_page_has_open_graph_tags_with_absolute_artwork(client):
    song = create_test_song("Vaishnav Jan To", artwork_hash="ab" * 32)

    html = client.get(f"/share/songs/{song.id}").text

    assert '<meta property="og:title" content="Vaishnav Jan To">' in html
    assert f'"og:image" content="https://manjira.example/artwork/{"ab" * 32}' in html


def test_page_links_into_the_app(client):
    song = create_test_song()

    assert f'href="manjira://songs/{song.id}"' in client.get(f"/share/songs/{song.id}").text


def test_title_is_escaped(client):
    song = create_test_song('"><script>')

    assert "<script>" not in client.get(f"/share/songs/{song.id}").text


def test_withdrawn_song_is_410(client):
    song = create_test_song(status=SongStatus.WITHDRAWN)

    assert client.get(f"/share/songs/{song.id}").status_code == 410


@pytest.mark.parametrize("song_id", [str(uuid4()), "truncated"], ids=["unknown", "truncated"])
def test_unknown_song_gets_a_page(client, song_id):
    response = client.get(f"/share/songs/{song_id}")

    assert response.status_code == 404
    assert "Open Manjira" in response.text
