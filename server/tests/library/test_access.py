"""No route of the library or ratings routers exposes or changes another user's data."""

from types import SimpleNamespace

import pytest

from tests.support.factories import create_test_listener
from tests.support.library import create_playlist_url, create_song_ids, get_error

LIST_PATHS = ["/me/playlists", "/me/favourites", "/me/ratings", "/me/reactions"]
PLAYLIST_PATH = "/me/playlists/{playlist_id}"
REACTION_PATH = "/me/reactions/{target_type}/{target_id}"

# Method, path, body, and the status for a user other than the owner.
ROUTES = [
    *(("GET", path, None, 200) for path in LIST_PATHS),
    ("POST", "/me/playlists", lambda ids: {"id": ids.playlist_id, "name": "Private"}, 409),
    ("GET", PLAYLIST_PATH, None, 404),
    ("PATCH", PLAYLIST_PATH, lambda _: {"name": "Renamed"}, 404),
    ("DELETE", PLAYLIST_PATH, None, 404),
    ("POST", PLAYLIST_PATH + "/songs", lambda ids: {"songIds": [ids.unused_song_id]}, 404),
    ("PATCH", PLAYLIST_PATH + "/songs/{song_id}", lambda _: {"index": 1}, 404),
    ("DELETE", PLAYLIST_PATH + "/songs/{song_id}", None, 404),
    ("PUT", "/me/favourites/{song_id}", None, 204),
    ("DELETE", "/me/favourites/{song_id}", None, 204),
    ("PUT", "/me/ratings/{song_id}", lambda _: {"stars": 1, "previousValue": None}, 200),
    ("PUT", REACTION_PATH, lambda _: {"value": "dislike", "previousValue": None}, 200),
    ("DELETE", REACTION_PATH, None, 200),
]
each_route = pytest.mark.parametrize(
    "route", ROUTES, ids=[f"{method} {path}" for method, path, *_ in ROUTES]
)


def fill_library(api, name, song_ids):
    for song_id in song_ids:
        api.put(f"/me/favourites/{song_id}")
        api.put(f"/me/ratings/{song_id}", json={"stars": 5})
        api.put(f"/me/reactions/song/{song_id}", json={"value": "like"})
    return create_playlist_url(api, name, song_ids)


@pytest.fixture
def ids(api):
    *song_ids, unused_song_id = create_song_ids(3)
    return SimpleNamespace(
        playlist_id=fill_library(api, "Private", song_ids).rpartition("/")[2],
        song_id=song_ids[0],
        unused_song_id=unused_song_id,
        target_type="song",
        target_id=song_ids[0],
    )


def send_request(client, route, ids, headers=None):
    method, path, build_body, _ = route
    body = build_body(ids) if build_body else None
    return client.request(method, path.format(**vars(ids)), json=body, headers=headers)


def fetch_own_data(api, ids):
    playlists, favourites, ratings, reactions = (
        api.get(path).json()["items"] for path in LIST_PATHS
    )
    return (
        playlists,
        [song["id"] for song in api.get(PLAYLIST_PATH.format(**vars(ids))).json()["songs"]],
        [song["id"] for song in favourites],
        [(rating["songId"], rating["stars"]) for rating in ratings],
        [(reaction["targetId"], reaction["value"]) for reaction in reactions],
    )


def test_every_route_is_listed(app):
    documented_routes = {
        (method.upper(), path)
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if {"library", "ratings"} & set(operation.get("tags", []))
    }

    assert {(method, path) for method, path, *_ in ROUTES} == documented_routes


@each_route
def test_route_requires_a_token(client, ids, route):
    assert get_error(send_request(client, route, ids)) == (401, "invalid_token")


@each_route
def test_route_refuses_a_revoked_session(api, listener, ids, route):
    api.post("/auth/logout", json={"refreshToken": listener.refresh_token})

    assert get_error(send_request(api, route, ids)) == (401, "invalid_token")


@each_route
def test_route_neither_reveals_nor_changes_another_users_data(api, client, ids, route):
    original_data = fetch_own_data(api, ids)

    response = send_request(client, route, ids, create_test_listener().headers)

    assert response.status_code == route[3]
    assert "Private" not in response.text
    assert fetch_own_data(api, ids) == original_data


@pytest.mark.parametrize("path", LIST_PATHS)
@pytest.mark.usefixtures("ids")
def test_list_omits_another_users_rows(client, path):
    assert client.get(path, headers=create_test_listener().headers).json()["items"] == []
