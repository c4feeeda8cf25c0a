from base64 import urlsafe_b64encode
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from manjira.catalogue.models import SongStatus, Video
from tests.support.factories import (
    create_test_album,
    create_test_deity,
    create_test_movie,
    create_test_song,
    insert_row,
)
from tests.support.pages import list_all_titles, list_titles


def test_songs_are_listed_newest_first(api):
    create_test_song("Older")
    create_test_song("Newer")

    assert list_titles(api, "/songs", sort="added") == ["Newer", "Older"]


def test_empty_language_and_cursor_select_the_first_page_of_all_songs(api):
    create_test_song("Aarti")

    assert list_titles(api, "/songs", lang="", cursor="") == ["Aarti"]


def test_withdrawn_song_is_not_listed(api):
    create_test_song(status=SongStatus.WITHDRAWN)

    assert list_titles(api, "/songs") == []


def test_withdrawn_song_is_still_readable_by_id(api):
    song = create_test_song(status=SongStatus.WITHDRAWN)

    assert api.get(f"/songs/{song.id}").json()["status"] == "withdrawn"


def test_songs_filter_by_language(api):
    create_test_song("Hindi", language="hi")
    create_test_song("Tamil", language="ta")

    assert list_titles(api, "/songs", lang="ta") == ["Tamil"]


def test_songs_filter_by_singer(api):
    create_test_song("Solo", singer="Temple Choir")
    create_test_song("Other")

    assert list_titles(api, "/songs", singer="Temple Choir") == ["Solo"]


def test_songs_filter_by_deity(api):
    deity = create_test_deity()
    create_test_song("Chalisa", deity_id=deity.id)
    create_test_song("Other")

    assert list_titles(api, "/songs", deityId=str(deity.id)) == ["Chalisa"]


def test_paging_returns_songs_of_one_timestamp_once_each(api):
    titles = [f"Song {index}" for index in range(7)]
    for title in titles:
        create_test_song(title, added_at=datetime(2026, 1, 1, tzinfo=UTC))

    assert sorted(list_all_titles(api, "/songs", limit=3)) == titles


@pytest.mark.parametrize("cursor", ["!", "भजन", urlsafe_b64encode(b'["a", 1]').decode()])
def test_malformed_cursor_is_refused(api, cursor):
    assert api.get("/songs", params={"cursor": cursor}).status_code == 422


def test_song_without_artwork_shows_its_albums(api):
    song = create_test_song(album_id=create_test_album(artwork_hash="ab" * 32).id)

    assert api.get(f"/songs/{song.id}").json()["artworkUrl"] == f"/artwork/{'ab' * 32}"


def test_unknown_song_is_404(api):
    response = api.get(f"/songs/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unchanged_page_is_304(api):
    create_test_song()
    etag = api.get("/songs").headers["ETag"]

    assert api.get("/songs", headers={"If-None-Match": etag}).status_code == 304


def test_changed_page_is_sent_again(api):
    etag = api.get("/songs").headers["ETag"]
    create_test_song()

    assert api.get("/songs", headers={"If-None-Match": etag}).status_code == 200


def test_page_is_compressed(api):
    create_test_song()
    create_test_song()

    assert api.get("/songs").headers["Content-Encoding"] == "gzip"


def test_related_videos_come_from_the_songs_movie_and_album(api):
    album, movie = create_test_album(), create_test_movie()
    song = create_test_song(album_id=album.id, movie_id=movie.id)
    for title, owner in [
        ("Trailer", {"movie_id": movie.id}),
        ("Concert", {"album_id": album.id}),
        ("Unrelated", {"album_id": create_test_album().id}),
    ]:
        insert_row(Video(title=title, embed_url="https://example.com/embed", **owner))

    assert list_titles(api, f"/songs/{song.id}/videos") == ["Trailer", "Concert"]


def test_song_without_album_or_movie_has_no_videos(api):
    insert_row(Video(title="A", embed_url="https://example.com", movie_id=create_test_movie().id))

    assert list_titles(api, f"/songs/{create_test_song().id}/videos") == []
