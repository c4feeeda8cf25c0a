from manjira.catalogue.models import SongStatus
from manjira.database import open_transaction
from manjira.search.service import RESULT_LIMIT
from tests.support.factories import build_test_song, create_test_deity, create_test_song


def create_numbered_songs(title, count, **columns):
    with open_transaction() as db:
        db.add_all(build_test_song(f"{title} {number}", **columns) for number in range(count))


def test_whole_title_precedes_more_popular_partial_matches(search_titles):
    create_test_song("Om Jai Shiv Aarti", like_count=900)
    create_test_song("Shiv Aarti Sangrah", like_count=90)
    create_test_song("Shiv Aarti")

    assert search_titles("shiv aarti") == ["Shiv Aarti", "Shiv Aarti Sangrah", "Om Jai Shiv Aarti"]


def test_typed_spelling_precedes_other_spellings(search_titles):
    create_test_song("Siva Arati", like_count=90)
    create_test_song("Shiv Aarti")

    assert search_titles("shiv aarti") == ["Shiv Aarti", "Siva Arati"]


def test_popularity_breaks_ties_across_scripts(search_titles):
    create_test_song("Shiva Arati", like_count=5)
    create_test_song("शिव आरती", like_count=90)
    create_test_song("శివ ఆరతి", like_count=20)

    assert search_titles("shiv aarti") == ["शिव आरती", "శివ ఆరతి", "Shiva Arati"]


def test_withdrawn_song_follows_an_equal_active_song(search):
    create_test_song("Shiv Aarti", like_count=90, status=SongStatus.WITHDRAWN)
    create_test_song("Shiv Aarti")

    assert [song["status"] for song in search("shiv aarti")["songs"]] == ["active", "withdrawn"]


def test_title_match_precedes_deity_match(search_titles):
    deity = create_test_deity("Krishna", alternative_names=["Kanha"])
    create_test_song("Madhurashtakam", deity_id=deity.id, like_count=90)
    create_test_song("Mero Kanha")

    assert search_titles("kanha") == ["Mero Kanha", "Madhurashtakam"]


def test_generic_word_in_a_title_does_not_raise_it(search_titles):
    create_test_song("Hanuman Bhajan")
    create_test_song("Hanuman Chalisa", like_count=90)

    assert search_titles("hanuman") == ["Hanuman Chalisa", "Hanuman Bhajan"]


def test_two_letters_prefer_their_own_spelling(search_titles):
    create_test_song("Sai Aarti", like_count=90)
    create_test_song("शिव आरती")

    assert search_titles("sh") == ["शिव आरती", "Sai Aarti"]


def test_exact_title_is_first_among_many_popular_matches(search_titles):
    create_numbered_songs("Ram Dhun", 5 * RESULT_LIMIT, like_count=10)
    create_test_song("राम")

    assert search_titles("ram")[0] == "राम"


def test_most_popular_of_many_equal_matches_is_first(search_titles):
    create_numbered_songs("Ram Dhun", 5 * RESULT_LIMIT)
    create_test_song("Ram Naam Sukhdayi", like_count=10)

    assert search_titles("ram")[0] == "Ram Naam Sukhdayi"


def test_result_count_is_bounded(search_titles):
    create_numbered_songs("Ram Dhun", RESULT_LIMIT + 1)

    assert len(search_titles("ram dhun")) == RESULT_LIMIT
