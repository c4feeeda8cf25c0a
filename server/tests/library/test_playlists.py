import unicodedata
from uuid import uuid4

import pytest

from manjira.library.models import MAX_PLAYLIST_COUNT, Playlist, PlaylistItem
from tests.support.factories import (
    count_rows,
    create_test_album,
    create_test_session,
    create_test_song,
)
from tests.support.library import (
    create_playlist_url,
    create_song_ids,
    fetch_all_items,
    get_error,
    post_playlist,
    run_concurrently,
)


def test_acceptance_check_6_cross_device_sync(api, client, listener):
    first_id, second_id, third_id = create_song_ids(3)
    url = create_playlist_url(api, "Navratri", [first_id, second_id, third_id])
    api.patch(f"{url}/songs/{third_id}", json={"index": 0})
    api.put(f"/me/favourites/{second_id}")
    api.put(f"/me/favourites/{first_id}")

    client.headers.update(create_test_session(listener.id).headers)
    playlist = client.get(url).json()
    favourites = fetch_all_items(client, "/me/favourites")

    assert playlist["name"] == "Navratri"
    assert [song["id"] for song in playlist["songs"]] == [third_id, first_id, second_id]
    assert [song["id"] for song in favourites] == [first_id, second_id]


def test_create_keeps_the_client_id(api):
    playlist_id = str(uuid4())

    response = post_playlist(api, "Aarti", id=playlist_id)

    assert (response.status_code, response.json()["id"]) == (201, playlist_id)


def test_repeated_create_without_a_key_makes_one_playlist(api):
    first = post_playlist(api, "Aarti").json()

    second = post_playlist(api, "Aarti", id=first["id"]).json()

    assert second == first
    assert count_rows(Playlist) == 1


@pytest.mark.parametrize("name", ["", " \t\n", "अ" * 61, "a\x00b", None, 7])
def test_invalid_name_is_refused(api, name):
    assert get_error(post_playlist(api, name)) == (422, "validation_error")


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("  Evening \n aarti ", "Evening aarti"),
        ("🙏" * 60, "🙏" * 60),
        (unicodedata.normalize("NFD", "ொ" * 60), "ொ" * 60),
        ("दर्\u200dया <b>%_", "दर्\u200dया <b>%_"),
    ],
)
def test_name_is_stored_as_normalised_text(api, name, expected_name):
    assert post_playlist(api, name).json()["name"] == expected_name


@pytest.mark.parametrize(
    ("name", "equivalent_name"),
    [
        ("Aarti", "aARTI"),
        ("Kṛṣṇa", unicodedata.normalize("NFD", "KṚṢṆA")),
        ("Киртан", "КИРТАН"),
        ("Straße", "STRASSE"),
        ("கொடி", unicodedata.normalize("NFD", "கொடி")),
        ("\u095b", "\u091c\u093c"),
    ],
)
def test_name_is_unique_regardless_of_case_and_normal_form(api, name, equivalent_name):
    post_playlist(api, name)

    assert get_error(post_playlist(api, equivalent_name)) == (409, "duplicate_name")


def test_names_that_differ_by_a_vowel_sign_are_distinct(api):
    post_playlist(api, "राम")

    assert post_playlist(api, "रम").status_code == 201


def test_taken_name_gets_the_first_free_number_on_request(api):
    post_playlist(api, "Aarti")
    post_playlist(api, "aarti (2)")

    assert post_playlist(api, "Aarti", renameIfTaken=True).json()["name"] == "Aarti (3)"


def test_numbered_name_stays_within_the_length_limit(api):
    post_playlist(api, "a" * 60)

    assert post_playlist(api, "a" * 60, renameIfTaken=True).json()["name"] == "a" * 56 + " (2)"


def test_concurrent_creates_with_one_name_make_one_playlist(api):
    responses = run_concurrently(lambda name: post_playlist(api, name), ["Aarti", "AARTI"] * 5)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 9


def test_concurrent_creates_stop_at_the_playlist_limit(api):
    for number in range(MAX_PLAYLIST_COUNT - 2):
        post_playlist(api, f"Existing {number}")

    responses = run_concurrently(lambda number: post_playlist(api, f"New {number}"), range(10))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "playlist_limit")] * 8
    assert count_rows(Playlist) == MAX_PLAYLIST_COUNT


def test_rename_may_change_only_the_case(api):
    url = create_playlist_url(api, "aarti")

    playlist = api.patch(url, json={"name": "Aarti", "version": 1}).json()

    assert (playlist["name"], playlist["version"]) == ("Aarti", 2)


def test_rename_to_a_taken_name_changes_nothing(api):
    post_playlist(api, "Aarti")
    url = create_playlist_url(api, "Kirtan")
    original = api.get(url).json()

    response = api.patch(url, json={"name": "AARTI"})

    assert get_error(response) == (409, "duplicate_name")
    assert api.get(url).json() == original


def test_rename_from_an_old_version_conflicts(api):
    url = create_playlist_url(api)
    api.patch(url, json={"name": "First", "version": 1})

    response = api.patch(url, json={"name": "Second", "version": 1})

    assert get_error(response) == (409, "version_conflict")
    assert api.get(url).json()["name"] == "First"


def test_adding_and_removing_songs_causes_no_rename_conflict(api):
    song_ids = create_song_ids(2)
    url = create_playlist_url(api, song_ids=song_ids)
    api.delete(f"{url}/songs/{song_ids[0]}")

    assert api.patch(url, json={"name": "Renamed", "version": 1}).status_code == 200


def test_delete_removes_the_playlist_and_its_items(api):
    url = create_playlist_url(api, song_ids=create_song_ids(2))

    assert api.delete(url).status_code == 204
    assert (api.get(url).status_code, count_rows(PlaylistItem)) == (404, 0)


def test_list_pages_from_the_newest_playlist(api):
    for name in ["First", "Second", "Third"]:
        post_playlist(api, name)

    playlists = fetch_all_items(api, "/me/playlists", limit=2)

    assert [playlist["name"] for playlist in playlists] == ["Third", "Second", "First"]


def test_each_summary_totals_its_own_songs(api):
    song_ids = create_song_ids(3, duration_sec=100, artwork_hash="a")
    create_playlist_url(api, "Full", song_ids)
    create_playlist_url(api, "Empty")

    playlists = fetch_all_items(api, "/me/playlists")

    totals = [(each["songCount"], each["durationSec"], each["artworkUrls"]) for each in playlists]
    assert totals == [(0, 0, []), (3, 300, ["/artwork/a"])]


def test_cover_has_the_first_four_distinct_artworks(api):
    album = create_test_album(artwork_hash="album")
    songs = [
        create_test_song(album_id=album.id),
        *(create_test_song(artwork_hash=value) for value in [None, "z", "z", "b", "y", "a"]),
    ]

    url = create_playlist_url(api, song_ids=[str(song.id) for song in songs])

    expected_urls = [f"/artwork/{value}" for value in ["album", "z", "b", "y"]]
    assert api.get(url).json()["artworkUrls"] == expected_urls
