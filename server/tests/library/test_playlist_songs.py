from uuid import uuid4

import pytest

from manjira.catalogue.models import SongStatus
from manjira.library.models import MAX_PLAYLIST_SONG_COUNT
from tests.support.library import (
    create_playlist_url,
    create_song_ids,
    fetch_song_ids,
    get_error,
    run_concurrently,
)


def post_songs(api, url, song_ids, **fields):
    return api.post(f"{url}/songs", json={"songIds": song_ids, **fields})


def test_selection_with_duplicates_adds_the_rest_and_counts_both(api):
    first_id, second_id, third_id = create_song_ids(3)
    url = create_playlist_url(api, song_ids=[second_id])

    body = post_songs(api, url, [third_id, second_id, first_id, third_id]).json()

    assert (body["addedCount"], body["duplicateCount"]) == (2, 1)
    assert fetch_song_ids(api, url) == [second_id, third_id, first_id]


def test_selection_of_only_duplicates_is_refused(api):
    song_ids = create_song_ids(2)
    url = create_playlist_url(api, song_ids=song_ids)

    assert get_error(post_songs(api, url, song_ids)) == (409, "duplicate_song")


def test_selection_with_an_unknown_song_adds_nothing(api):
    url = create_playlist_url(api)

    response = post_songs(api, url, [*create_song_ids(1), str(uuid4())])

    assert get_error(response) == (404, "not_found")
    assert fetch_song_ids(api, url) == []


def test_selection_that_does_not_fit_adds_nothing(api):
    song_ids = create_song_ids(MAX_PLAYLIST_SONG_COUNT + 1)
    url = create_playlist_url(api, song_ids=song_ids[:-2])

    response = post_songs(api, url, song_ids[-2:])

    assert get_error(response) == (409, "playlist_full")
    assert fetch_song_ids(api, url) == song_ids[:-2]


def test_concurrent_adds_of_one_song_add_it_once(api):
    song_ids = create_song_ids(1)
    url = create_playlist_url(api)

    responses = run_concurrently(lambda _: post_songs(api, url, song_ids), range(10))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "duplicate_song")] * 9
    assert fetch_song_ids(api, url) == song_ids


def test_concurrent_adds_stop_at_the_song_limit(api):
    song_ids = create_song_ids(MAX_PLAYLIST_SONG_COUNT + 8)
    url = create_playlist_url(api, song_ids=song_ids[:-10])

    responses = run_concurrently(lambda song_id: post_songs(api, url, [song_id]), song_ids[-10:])

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "playlist_full")] * 8
    assert len(fetch_song_ids(api, url)) == MAX_PLAYLIST_SONG_COUNT


def test_add_at_an_index_restores_a_removed_song(api):
    song_ids = create_song_ids(4)
    url = create_playlist_url(api, song_ids=song_ids)
    api.delete(f"{url}/songs/{song_ids[0]}")
    api.delete(f"{url}/songs/{song_ids[2]}")

    post_songs(api, url, [song_ids[2]], index=1)

    assert fetch_song_ids(api, url) == song_ids[1:]


def test_withdrawn_song_stays_listed(api):
    url = create_playlist_url(api, song_ids=create_song_ids(1, status=SongStatus.WITHDRAWN))

    assert [song["status"] for song in api.get(url).json()["songs"]] == ["withdrawn"]


def test_removing_an_absent_song_succeeds(api):
    url = create_playlist_url(api, song_ids=create_song_ids(1))

    assert api.delete(f"{url}/songs/{uuid4()}").json()["songCount"] == 1


@pytest.mark.parametrize(
    ("from_index", "to_index", "expected_order"),
    [(3, 0, [3, 0, 1, 2]), (0, 2, [1, 2, 0, 3]), (1, 1, [0, 1, 2, 3]), (1, 10**30, [0, 2, 3, 1])],
)
def test_move_puts_the_song_at_the_index(api, from_index, to_index, expected_order):
    song_ids = create_song_ids(4)
    url = create_playlist_url(api, song_ids=song_ids)

    api.patch(f"{url}/songs/{song_ids[from_index]}", json={"index": to_index, "version": 1})

    assert fetch_song_ids(api, url) == [song_ids[index] for index in expected_order]


def test_concurrent_moves_from_one_version_have_one_winner(api):
    song_ids = create_song_ids(6)
    url = create_playlist_url(api, song_ids=song_ids)

    responses = run_concurrently(
        lambda song_id: api.patch(f"{url}/songs/{song_id}", json={"index": 0, "version": 1}),
        song_ids,
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "version_conflict")] * 5


def test_moving_an_absent_song_does_not_add_it(api):
    [song_id] = create_song_ids(1)
    url = create_playlist_url(api)

    response = api.patch(f"{url}/songs/{song_id}", json={"index": 0})

    assert get_error(response) == (404, "not_found")
    assert fetch_song_ids(api, url) == []
