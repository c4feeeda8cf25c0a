import pytest

from manjira.catalogue.models import Song
from manjira.console import listings
from tests.console.support import index_catalogue
from tests.support.factories import (
    create_test_album,
    create_test_deity,
    create_test_song,
    fetch_row,
    write_stream_file,
)


def test_pages_list_every_matching_song_once(console, monkeypatch):
    monkeypatch.setattr(listings, "PAGE_SIZE", 2)
    for index in range(5):
        create_test_song(f"Bhajan {index}", language="ta")
        create_test_song("Other", language="hi")

    page = console.open_page("/songs", language="ta")
    titles = page.list_song_titles()
    while next_url := page.find_next_url():
        page = console.open_page(next_url)
        titles += page.list_song_titles()

    assert titles == [f"Bhajan {index}" for index in (4, 3, 2, 1, 0)]


@pytest.mark.parametrize(
    ("show", "expected_title"),
    [("active", "Plain"), ("withdrawn", "Full"), ("no_deity", "Plain"), ("no_lyrics", "Plain")],
)
def test_show_filter_selects_songs(console, show, expected_title):
    create_test_song("Plain")
    create_test_song("Full", status="withdrawn", lyrics="Om", deity_id=create_test_deity().id)

    assert console.open_page("/songs", show=show).list_song_titles() == [expected_title]


def test_deity_filter_selects_its_songs(console):
    deity = create_test_deity()
    create_test_song("Hanuman Chalisa", deity_id=deity.id)
    create_test_song("Shiv Aarti")

    page = console.open_page("/songs", q="", language="", deity_id=str(deity.id), show="")

    assert page.list_song_titles() == ["Hanuman Chalisa"]


def test_search_finds_a_withdrawn_song_by_another_spelling(console):
    create_test_song("हनुमान चालीसा", status="withdrawn")
    create_test_song("Shiv Aarti")
    index_catalogue()

    page = console.open_page("/songs", q="hanumaan chaleesa")

    assert page.list_song_titles() == ["हनुमान चालीसा"]


def test_withdrawn_song_stops_streaming_to_listeners(console, listener):
    song = create_test_song()

    console.post("/songs/status/withdrawn", {"song_id": song.id})

    params = {"q": 128, "token": listener.stream_token}
    assert console.http.get(f"/songs/{song.id}/stream", params=params).status_code == 410


def test_restoring_affects_only_the_selected_songs(console):
    songs = [create_test_song(status="withdrawn") for _ in range(3)]

    console.post("/songs/status/active", {"song_id": [songs[0].id, songs[1].id]})

    assert [fetch_row(Song, song.id).status for song in songs] == ["active", "active", "withdrawn"]


def test_bulk_edit_sets_only_the_filled_fields(console):
    album = create_test_album()
    song = create_test_song(singer="Mandali")

    console.edit("/songs", **{"bulk-album_id": album.id, "song_id": song.id})

    saved = fetch_row(Song, song.id)
    assert (saved.album_id, saved.singer, saved.edited_fields) == (
        album.id,
        "Mandali",
        ["album_id"],
    )


@pytest.mark.parametrize("song_ids", [[], ["1"]])
def test_bulk_action_needs_valid_song_ids(console, song_ids):
    assert console.post("/songs/status/withdrawn", {"song_id": song_ids}).status_code == 422


def test_operator_can_listen_to_a_range_of_a_withdrawn_song(console):
    song = create_test_song(status="withdrawn")
    write_stream_file(song.audio_hash, b"0123456789")
    [audio_url] = console.open_page("/songs").list_attributes("data-audio-url")

    response = console.http.get(audio_url, headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


def test_player_with_an_earlier_version_gets_no_new_bytes(console):
    song = create_test_song(audio_version=2)
    write_stream_file(song.audio_hash, b"new")

    assert console.http.get(f"/console/songs/{song.id}/audio?v=1").status_code == 404
