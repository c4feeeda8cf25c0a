from uuid import uuid4

import pytest

from manjira.catalogue.models import Song
from tests.support.factories import create_test_song, fetch_row
from tests.support.library import create_song_ids, fetch_all_items, get_error, run_concurrently


def put_rating(api, song_id, stars, **fields):
    return api.put(f"/me/ratings/{song_id}", json={"stars": stars, **fields})


def test_acceptance_check_8_rating(api):
    song = create_test_song(rating_sum=5, rating_count=1)
    put_rating(api, song.id, 4)

    put_rating(api, song.id, 2)

    body = api.get(f"/songs/{song.id}").json()
    assert (body["ratingCount"], body["averageRating"]) == (2, 3.5)


def test_response_has_the_counters_after_the_write(api):
    song = create_test_song(rating_sum=5, rating_count=1)

    body = put_rating(api, song.id, 4).json()

    assert body == {"songId": str(song.id), "stars": 4, "ratingSum": 9, "ratingCount": 2}


@pytest.mark.parametrize("stars", [0, 6, 4.5, "4", True, None])
def test_stars_must_be_an_integer_from_1_to_5(api, stars):
    assert get_error(put_rating(api, create_test_song().id, stars)) == (422, "validation_error")


def test_unknown_song_cannot_be_rated(api):
    assert get_error(put_rating(api, uuid4(), 4)) == (404, "not_found")


@pytest.mark.parametrize("previous_value", [None, 3])
def test_third_stored_value_conflicts(api, previous_value):
    song = create_test_song()
    put_rating(api, song.id, 5)

    response = put_rating(api, song.id, 2, previousValue=previous_value)

    assert get_error(response) == (409, "version_conflict")
    assert fetch_row(Song, song.id).rating_sum == 5


@pytest.mark.parametrize(("previous_value", "stars"), [(5, 2), (None, 5), (3, 5)])
def test_stored_value_may_be_the_previous_or_the_new_one(api, previous_value, stars):
    song = create_test_song()
    put_rating(api, song.id, 5)

    response = put_rating(api, song.id, stars, previousValue=previous_value)

    assert response.json()["ratingSum"] == stars


def test_concurrent_ratings_by_one_user_count_once(api):
    song = create_test_song()

    run_concurrently(lambda stars: put_rating(api, song.id, stars), [1, 2, 3, 4, 5] * 2)

    [rating] = fetch_all_items(api, "/me/ratings")
    assert (rating["ratingCount"], rating["ratingSum"]) == (1, rating["stars"])


def test_list_pages_through_every_rating(api):
    stars_by_id = dict(zip(create_song_ids(5), range(1, 6), strict=True))
    for song_id, stars in stars_by_id.items():
        put_rating(api, song_id, stars)

    ratings = fetch_all_items(api, "/me/ratings", limit=2)

    assert [(each["songId"], each["stars"]) for each in ratings] == sorted(stars_by_id.items())
