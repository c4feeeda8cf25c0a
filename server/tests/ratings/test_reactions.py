from uuid import uuid4

import pytest

from tests.support.factories import create_test_album, create_test_movie, create_test_song
from tests.support.library import fetch_all_items, get_error

TARGET_FACTORIES = {
    "song": create_test_song,
    "album": create_test_album,
    "movie": create_test_movie,
}


@pytest.fixture(params=TARGET_FACTORIES)
def url(request):
    target = TARGET_FACTORIES[request.param](like_count=10, dislike_count=3)
    return f"/me/reactions/{request.param}/{target.id}"


def get_state(response):
    body = response.json()
    return body["value"], body["likeCount"], body["dislikeCount"]


def test_repeated_like_counts_once(api, url):
    api.put(url, json={"value": "like"})

    assert get_state(api.put(url, json={"value": "like"})) == ("like", 11, 3)


def test_dislike_replaces_like(api, url):
    api.put(url, json={"value": "like"})

    assert get_state(api.put(url, json={"value": "dislike"})) == ("dislike", 10, 4)


def test_repeated_clear_decrements_once(api, url):
    api.put(url, json={"value": "like"})
    api.delete(url)

    assert get_state(api.delete(url)) == (None, 10, 3)
    assert fetch_all_items(api, "/me/reactions") == []


def test_set_conflicts_with_a_third_value(api, url):
    api.put(url, json={"value": "like"})

    response = api.put(url, json={"value": "dislike", "previousValue": None})

    assert get_error(response) == (409, "version_conflict")


def test_clear_conflicts_with_a_third_value(api, url):
    api.put(url, json={"value": "dislike"})

    response = api.delete(url, params={"previousValue": "like"})

    assert get_error(response) == (409, "version_conflict")


def test_clear_agrees_with_an_earlier_clear(api, url):
    assert get_state(api.delete(url, params={"previousValue": "like"})) == (None, 10, 3)


def test_id_of_another_target_type_is_not_found(api):
    response = api.put(f"/me/reactions/album/{create_test_song().id}", json={"value": "like"})

    assert get_error(response) == (404, "not_found")


def test_unknown_target_type_is_refused(api):
    response = api.put(f"/me/reactions/deity/{uuid4()}", json={"value": "like"})

    assert get_error(response) == (422, "validation_error")


def test_list_pages_through_every_target_type(api):
    expected_reactions = [
        api.put(f"/me/reactions/{target_type}/{create_target().id}", json={"value": "like"}).json()
        for target_type, create_target in TARGET_FACTORIES.items()
    ]

    reactions = fetch_all_items(api, "/me/reactions", limit=1)

    assert reactions == sorted(expected_reactions, key=lambda reaction: reaction["targetId"])
