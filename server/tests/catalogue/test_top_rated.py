from manjira.catalogue.models import SongStatus
from tests.support.factories import create_test_song
from tests.support.pages import list_titles


def test_acceptance_check_9_top_rated(api):
    create_test_song("Four ratings", rating_sum=20, rating_count=4)
    create_test_song("Five ratings", rating_sum=15, rating_count=5)

    assert list_titles(api, "/songs/top") == ["Five ratings"]


def test_average_rounds_half_up(api):
    create_test_song(rating_sum=34, rating_count=8)

    assert api.get("/songs/top").json()["items"][0]["averageRating"] == 4.3


def test_higher_average_ranks_first(api):
    create_test_song("Higher", rating_sum=25, rating_count=5)
    create_test_song("Lower", rating_sum=400, rating_count=100)

    assert list_titles(api, "/songs/top") == ["Higher", "Lower"]


def test_equal_rounded_averages_rank_by_rating_count(api):
    create_test_song("4.25 of 100", rating_sum=425, rating_count=100)
    create_test_song("4.33 of 6", rating_sum=26, rating_count=6)

    assert list_titles(api, "/songs/top") == ["4.25 of 100", "4.33 of 6"]


def test_equal_counts_rank_newest_first(api):
    create_test_song("Older", rating_sum=20, rating_count=5)
    create_test_song("Newer", rating_sum=20, rating_count=5)

    assert list_titles(api, "/songs/top") == ["Newer", "Older"]


def test_withdrawn_song_is_left_out(api):
    create_test_song(rating_sum=25, rating_count=5, status=SongStatus.WITHDRAWN)

    assert list_titles(api, "/songs/top") == []


def test_top_rated_filters_by_language(api):
    create_test_song("Hindi", rating_sum=25, rating_count=5, language="hi")
    create_test_song("Tamil", rating_sum=20, rating_count=5, language="ta")

    assert list_titles(api, "/songs/top", lang="ta") == ["Tamil"]


def test_top_rated_holds_50_songs(api):
    for _ in range(51):
        create_test_song(rating_sum=20, rating_count=5)

    assert len(list_titles(api, "/songs/top")) == 50
