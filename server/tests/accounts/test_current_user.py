from uuid import uuid4

from sqlalchemy import func, select

from manjira.catalogue.models import Album, Song
from manjira.database import open_reader
from manjira.models import metadata
from tests.support.factories import (
    create_test_album,
    create_test_listener,
    create_test_session,
    create_test_song,
    fetch_row,
)


def list_populated_tables():
    with open_reader() as db:
        return {
            table.name
            for table in metadata.sorted_tables
            if db.scalar(select(func.count()).select_from(table))
        }


def test_stream_quality_is_saved_to_the_account(api, client, listener):
    api.patch("/me", json={"streamQuality": "low"})

    response = client.get("/me", headers=create_test_session(listener.id).headers)

    assert response.json()["streamQuality"] == "low"


def test_deletion_leaves_only_catalogue_rows(api, listener):
    song_id, playlist_id = str(create_test_song().id), str(uuid4())
    for method, path, body in [
        ("POST", "/me/playlists", {"id": playlist_id, "name": "Morning"}),
        ("POST", f"/me/playlists/{playlist_id}/songs", {"songIds": [song_id]}),
        ("PUT", f"/me/favourites/{song_id}", None),
        ("PUT", f"/me/ratings/{song_id}", {"stars": 4}),
        ("PUT", f"/me/reactions/song/{song_id}", {"value": "like"}),
        ("POST", "/reports", {"songId": song_id, "type": "play"}),
        ("POST", "/auth/forgot", {"email": listener.email}),
    ]:
        headers = {"Idempotency-Key": str(uuid4())}
        api.request(method, path, json=body, headers=headers).raise_for_status()

    api.delete("/me")

    assert list_populated_tables() == {"songs"}


def test_deletion_decrements_every_aggregate(api):
    song, album = create_test_song(), create_test_album()
    api.put(f"/me/ratings/{song.id}", json={"stars": 5}, headers=create_test_listener().headers)
    api.put(f"/me/ratings/{song.id}", json={"stars": 2}).raise_for_status()
    api.put(f"/me/reactions/song/{song.id}", json={"value": "like"}).raise_for_status()
    api.put(f"/me/reactions/album/{album.id}", json={"value": "dislike"}).raise_for_status()

    api.delete("/me")

    song, album = fetch_row(Song, song.id), fetch_row(Album, album.id)
    assert (song.rating_sum, song.rating_count, song.like_count) == (5, 1, 0)
    assert album.dislike_count == 0


def test_deletion_revokes_the_refresh_token(api, listener):
    api.delete("/me")

    response = api.post("/auth/refresh", json={"refreshToken": listener.refresh_token})
    assert response.status_code == 401
