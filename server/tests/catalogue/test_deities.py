from datetime import date

import pytest

from manjira.catalogue.models import Festival, WeekdayFeature
from tests.support.factories import create_test_deity, create_test_song, insert_row

TUESDAY = date(2026, 1, 6)


@pytest.fixture
def hanuman():
    deity = create_test_deity("Hanuman")
    create_test_song("Hanuman Chalisa", deity_id=deity.id, language="hi")
    insert_row(WeekdayFeature(iso_weekday=2, deity_id=deity.id))
    return deity


def get_featured(api, local_date=TUESDAY, **params):
    return api.get("/featured", params={"date": str(local_date), **params}).json()["featured"]


def test_weekday_features_its_deitys_songs(api, hanuman):
    featured = get_featured(api)

    assert featured["deity"]["name"] == "Hanuman"
    assert [song["title"] for song in featured["songs"]] == ["Hanuman Chalisa"]


def test_festival_overrides_the_weekday(api, hanuman):
    ganesha = create_test_deity("Ganesha")
    create_test_song(deity_id=ganesha.id)
    insert_row(Festival(falls_on=TUESDAY, name="Sankashti", deity_id=ganesha.id))

    featured = get_featured(api)

    assert (featured["deity"]["name"], featured["festivalName"]) == ("Ganesha", "Sankashti")


def test_nothing_is_featured_without_songs_in_the_language(api, hanuman):
    assert get_featured(api, lang="ta") is None


def test_nothing_is_featured_on_an_unassigned_weekday(api, hanuman):
    assert get_featured(api, date(2026, 1, 7)) is None


def test_deity_list_holds_only_those_with_songs_in_the_language(api, hanuman):
    create_test_song(deity_id=create_test_deity("Murugan").id, language="ta")

    items = api.get("/deities", params={"lang": "ta"}).json()["items"]

    assert [deity["name"] for deity in items] == ["Murugan"]


def test_deity_is_readable_by_id(api, hanuman):
    assert api.get(f"/deities/{hanuman.id}").json()["name"] == "Hanuman"
