import pytest

from manjira.catalogue.models import SongStatus
from manjira.search.service import MAX_QUERY_LENGTH
from tests.support.factories import create_test_album, create_test_movie, create_test_song


def test_acceptance_check_3_search(search):
    album, movie = create_test_album("Radha Madhav"), create_test_movie("Ram Rajya")
    song = create_test_song("Raghupati Raghav", album_id=album.id, movie_id=movie.id)

    results = search("ra")

    assert {segment: [item["id"] for item in items] for segment, items in results.items()} == {
        "songs": [str(song.id)],
        "albums": [str(album.id)],
        "movies": [str(movie.id)],
    }


def test_song_has_the_catalogue_shape(api, search):
    song = create_test_song(album_id=create_test_album().id)

    assert search("hanuman")["songs"] == [api.get(f"/songs/{song.id}").json()]


@pytest.mark.parametrize(
    ("create_collection", "column", "segment"),
    [(create_test_album, "album_id", "albums"), (create_test_movie, "movie_id", "movies")],
)
def test_collection_without_an_active_song_is_left_out(
    search_titles, create_collection, column, segment
):
    create_collection("Sandhya Empty")
    withdrawn, active = create_collection("Sandhya Withdrawn"), create_collection("Sandhya Active")
    create_test_song(status=SongStatus.WITHDRAWN, **{column: withdrawn.id})
    create_test_song(**{column: active.id})

    assert search_titles("sandhya", segment) == ["Sandhya Active"]


@pytest.mark.parametrize("query", ["%%", "__", "''", '""', "\\\\", "🙏🙏", ":*", "!&|()", "ि्"])
def test_symbols_match_nothing(search_titles, query):
    create_test_song("Hanuman Chalisa")

    assert search_titles(query) == []


@pytest.mark.parametrize("query", ["100% meera's", "'meeras' & !(100:*)", "meeras_100 🙏"])
def test_symbols_between_words_are_ignored(search_titles, query):
    create_test_song("Meera's 100% 🙏")

    assert search_titles(query) == ["Meera's 100% 🙏"]


@pytest.mark.parametrize("query", ["", "r", " r ", "ra\x00m", "r" * (MAX_QUERY_LENGTH + 1)])
def test_invalid_query_is_refused(api, query):
    response = api.get("/search", params={"q": query})

    assert (response.status_code, response.json()["code"]) == (422, "validation_error")


@pytest.mark.parametrize("character", ["k", "क", "ॐ", "𠀀", "ﷺ"])
def test_longest_query_finds_the_longest_title(search_titles, character):
    title = character * MAX_QUERY_LENGTH
    create_test_song(title)

    assert search_titles(title) == [title]


def test_search_requires_a_token(client):
    assert client.get("/search", params={"q": "ram"}).status_code == 401
