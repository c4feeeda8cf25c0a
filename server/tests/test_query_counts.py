"""No read in the OpenAPI document runs more statements when it returns more rows."""

from datetime import date

import pytest

from manjira.app import create_api
from manjira.catalogue.models import Festival, Video
from manjira.database import open_transaction
from manjira.search.indexing import reindex_catalogue
from tests.support.factories import (
    create_test_album,
    create_test_deity,
    create_test_movie,
    create_test_song,
    insert_row,
)
from tests.support.library import create_playlist_url
from tests.support.statements import record_statements

FESTIVAL_DATE = date(2027, 4, 20)
QUERY = {"q": "hanuman", "date": FESTIVAL_DATE.isoformat()}

# These return one row or one file, whatever the database holds.
SINGLE_ITEM_PATHS = {
    "/albums/{id}",
    "/artwork/{artwork_hash}",
    "/deities/{deity_id}",
    "/health",
    "/me",
    "/movies/{id}",
    "/songs/{song_id}",
    "/songs/{song_id}/lyrics",
    "/songs/{song_id}/stream",
}
LIST_PATHS = [
    path
    for path, operations in create_api().openapi()["paths"].items()
    if "get" in operations and path not in SINGLE_ITEM_PATHS
]


def add_rows(api, name, playlist_url, **parent_ids):
    """Add a row to every list. `parent_ids` put the song in existing collections."""
    columns = {
        "album_id": create_test_album(f"Hanuman {name}").id,
        "movie_id": create_test_movie(f"Hanuman {name}").id,
        "deity_id": create_test_deity(name).id,
        **parent_ids,
    }
    song = create_test_song(f"Hanuman {name}", rating_sum=25, rating_count=5, **columns)
    insert_row(Video(album_id=song.album_id, title=name, embed_url="https://example.com/video"))
    with open_transaction() as db:
        reindex_catalogue(db)

    song_ids = [str(song.id)]
    create_playlist_url(api, name, song_ids)
    for method, url, body in [
        ("POST", f"{playlist_url}/songs", {"songIds": song_ids}),
        ("PUT", f"/me/favourites/{song.id}", None),
        ("PUT", f"/me/ratings/{song.id}", {"stars": 5}),
        ("PUT", f"/me/reactions/song/{song.id}", {"value": "like"}),
        ("POST", "/reports", {"songId": str(song.id), "type": "play"}),
    ]:
        api.request(method, url, json=body).raise_for_status()
    return song


def measure_read(api, url):
    """Return the statement count and the response's length."""
    with record_statements() as statements:
        response = api.get(url, params=QUERY).raise_for_status()
    return len(statements), len(response.content)


@pytest.mark.parametrize("path", LIST_PATHS)
def test_query_count_does_not_grow_with_the_rows(api, path):
    playlist_url = create_playlist_url(api)
    song = add_rows(api, "Chalisa", playlist_url)
    parent_ids = {name: getattr(song, name) for name in ("album_id", "movie_id", "deity_id")}
    insert_row(Festival(falls_on=FESTIVAL_DATE, name="Hanuman Jayanti", deity_id=song.deity_id))
    url = path.format(
        id=song.album_id if path.startswith("/albums") else song.movie_id,
        song_id=song.id,
        playlist_id=playlist_url.rpartition("/")[2],
    )
    expected_count, original_length = measure_read(api, url)

    add_rows(api, "Aarti", playlist_url)
    add_rows(api, "Ashtak", playlist_url, **parent_ids)
    statement_count, length = measure_read(api, url)

    assert length > 1.3 * original_length
    assert statement_count == expected_count
