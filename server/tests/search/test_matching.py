import pytest

from tests.support.factories import (
    create_test_album,
    create_test_deity,
    create_test_movie,
    create_test_song,
)

OTHER_TITLES = ["Shiv Tandav Stotram", "गणेश वंदना", "Durga Chalisa", "Hanuman Ashtak"]


@pytest.fixture(autouse=True)
def other_songs(empty_stores):
    for title in OTHER_TITLES:
        create_test_song(title)


@pytest.mark.parametrize("title", ["Hanuman Chalisa", "हनुमान चालीसा", "హనుమాన్ చాలీసా"])
@pytest.mark.parametrize(
    "query", ["hanumaan chaleesa", "hanumān cālīsā", "हनुमान चालीसा", "హనుమాన్ చాలీసా", "হনুমান চালিসা"]
)
def test_any_script_finds_any_other(search_titles, title, query):
    create_test_song(title)

    assert search_titles(query)[0] == title


@pytest.mark.parametrize(
    ("title", "query"),
    [
        pytest.param("Madhurashtakam", "ma", id="two letters"),
        pytest.param("Raghupati Raghav Raja Ram", "raghupati ragh", id="prefix"),
        pytest.param("Raghupati Raghav Raja Ram", "raja ram raghupati", id="word order"),
        pytest.param("Raghupati Raghav Raja Ram", "raghupatiraghav", id="joined words"),
        pytest.param("विष्णुसहस्रनामस्तोत्रम्", "vishnu sahasra nama", id="split words"),
        pytest.param("विष्णुसहस्रनामस्तोत्रम्", "sahasranama", id="part of a compound"),
        pytest.param("Achyutam Keshavam", "achyutam kedhavam", id="typo in a phrase"),
        pytest.param("Govinda Namalu", "govimda", id="typo in one word"),
        pytest.param("Govinda Namalu", "gvoinda", id="transposition"),
        pytest.param("Ramchandra Kripalu", "shree ramchandra kripalu", id="added honorific"),
        pytest.param("श्री रुद्राष्टकम्", "rudrashtakam", id="omitted honorific"),
        pytest.param("Krishna Nee Begane", "krishna bhajan", id="generic word"),
        pytest.param("মন চলো নিজ নিকেতনে", "mon", id="Bengali inherent vowel"),
        pytest.param("தேவி பாடல்", "devi", id="Tamil initial voicing"),
        pytest.param("108 Names", "१०८", id="digits"),
        pytest.param("حمد باری", "حمد", id="script without romanisation"),
    ],
)
def test_title_is_found(search_titles, title, query):
    create_test_song(title)

    assert search_titles(query)[:1] == [title]


def test_native_title_is_matched(search_titles):
    create_test_song("Morning Hymn", native_title="సుప్రభాతం")

    assert search_titles("suprabhatam") == ["Morning Hymn"]


@pytest.mark.parametrize("query", ["anup jalota", "अनूप", "anupjalota", "anup jalota chalisa"])
def test_singer_is_matched(search_titles, query):
    create_test_song("Hanuman Chalisa", singer="Anup Jalota")

    assert search_titles(query)[:1] == ["Hanuman Chalisa"]


def test_words_match_across_fields(search):
    create_test_song("Hanuman Chalisa", singer="Meera Das")
    song = create_test_song("Hanuman Chalisa", singer="Anup Das")

    assert [each["id"] for each in search("anup chalisa")["songs"]] == [str(song.id)]


def test_album_title_finds_its_songs(search_titles):
    create_test_song("Mangalam", album_id=create_test_album("प्रभात फेरी").id)

    assert search_titles("prabhat pheri") == ["Mangalam"]


def test_movie_title_finds_its_songs(search_titles):
    create_test_song("Mangalam", movie_id=create_test_movie("Sant Tukaram").id)

    assert search_titles("tukaram") == ["Mangalam"]


@pytest.mark.parametrize("query", ["murugan", "முருகன்", "kartikeya"])
def test_every_name_of_a_deity_finds_its_songs(search_titles, query):
    deity = create_test_deity("Murugan", native_name="முருகன்", alternative_names=["Kartikeya"])
    create_test_song("Vel Maaral", deity_id=deity.id)

    assert search_titles(query) == ["Vel Maaral"]


def test_opening_line_is_matched(search_titles):
    create_test_song(
        "Doha", lyrics="[ti:Doha]\n[00:04.00]बुरा जो देखन मैं चला\n[00:09.00]बुरा न मिलिया कोय"
    )

    assert search_titles("bura jo dekhan") == ["Doha"]


def test_later_lines_are_not_matched(search_titles):
    create_test_song("Doha", lyrics="बुरा जो देखन मैं चला\nबुरा न मिलिया कोय")

    assert search_titles("miliya koy") == []


@pytest.mark.parametrize(
    "query", ["xqzwvk", "asdfghjkl", "zzzz", "qwerty uiop", "yellow submarine"]
)
def test_nonsense_matches_nothing(search, query):
    assert search(query) == {"songs": [], "albums": [], "movies": []}


@pytest.mark.parametrize("query", ["durga chalisa lyrics in hindi", "hindi durga devotional songs"])
def test_language_and_format_words_are_optional(search_titles, query):
    assert search_titles(query) == ["Durga Chalisa"]
