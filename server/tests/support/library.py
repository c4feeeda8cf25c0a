"""Shorthands for the library, ratings and events tests."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from manjira.database import open_transaction
from tests.support.factories import build_test_song


def create_song_ids(count, **columns):
    songs = [build_test_song(f"Song {number}", **columns) for number in range(count)]
    with open_transaction() as db:
        db.add_all(songs)
    return [str(song.id) for song in songs]


def post_playlist(api, name, **fields):
    return api.post("/me/playlists", json={"id": str(uuid4()), "name": name, **fields})


def create_playlist_url(api, name="Morning puja", song_ids=()):
    url = f"/me/playlists/{post_playlist(api, name).raise_for_status().json()['id']}"
    if song_ids:
        api.post(f"{url}/songs", json={"songIds": song_ids}).raise_for_status()
    return url


def fetch_song_ids(api, playlist_url):
    return [song["id"] for song in api.get(playlist_url).json()["songs"]]


def fetch_all_items(api, url, limit=500):
    page = api.get(url, params={"limit": limit}).json()
    items = page["items"]
    while page["nextCursor"]:
        page = api.get(url, params={"limit": limit, "cursor": page["nextCursor"]}).json()
        items += page["items"]
    return items


def get_error(response):
    return response.status_code, response.json()["code"]


def run_concurrently(function, arguments):
    """Call `function` with each argument on its own thread, all starting together."""
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))
