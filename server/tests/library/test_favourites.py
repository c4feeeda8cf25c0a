from uuid import uuid4

from tests.support.library import create_song_ids, fetch_all_items, get_error


def fetch_favourite_ids(api):
    return [song["id"] for song in fetch_all_items(api, "/me/favourites", limit=2)]


def test_favourites_page_from_the_most_recent(api):
    song_ids = create_song_ids(5)

    for song_id in song_ids:
        api.put(f"/me/favourites/{song_id}")

    assert fetch_favourite_ids(api) == song_ids[::-1]


def test_repeated_favourite_keeps_its_position(api):
    first_id, second_id = create_song_ids(2)

    for song_id in [first_id, second_id, first_id]:
        api.put(f"/me/favourites/{song_id}").raise_for_status()

    assert fetch_favourite_ids(api) == [second_id, first_id]


def test_repeated_removal_succeeds(api):
    [song_id] = create_song_ids(1)
    api.put(f"/me/favourites/{song_id}")

    status_codes = [api.delete(f"/me/favourites/{song_id}").status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert fetch_favourite_ids(api) == []


def test_unknown_song_cannot_be_a_favourite(api):
    assert get_error(api.put(f"/me/favourites/{uuid4()}")) == (404, "not_found")
