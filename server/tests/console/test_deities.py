from datetime import date

import pytest

from manjira.catalogue.models import Deity, Festival, Song, WeekdayFeature
from manjira.console import listings
from tests.console.support import index_catalogue, search_song_titles
from tests.support.factories import (
    count_rows,
    create_test_deity,
    create_test_song,
    fetch_row,
    insert_row,
)
from tests.support.media_files import build_image_bytes

TUESDAY = date(2099, 1, 6)


@pytest.fixture
def krishna():
    deity = create_test_deity("Krishna", alternative_names=["Govinda"])
    create_test_song("Madhurashtakam", deity_id=deity.id)
    index_catalogue()
    return deity


def get_featured(api):
    return api.get("/featured", params={"date": str(TUESDAY)}).json()["featured"]


def create_festival(deity, falls_on=TUESDAY, name="Janmashtami"):
    return insert_row(Festival(falls_on=falls_on, name=name, deity_id=deity.id))


def test_new_deity_is_listed_with_its_names(console):
    page = console.edit("/deities/new", name="Datta", native_name="दत्त", alternative_names="Guru")

    assert "Datta · दत्त Guru" in page.text


def test_alternative_names_are_trimmed_and_distinct(console, krishna):
    console.edit(f"/deities/{krishna.id}", alternative_names=" Kanha,, Gopal\r\nKanha ,")

    assert fetch_row(Deity, krishna.id).alternative_names == ["Kanha", "Gopal"]


def test_new_alternative_name_finds_the_songs(console, api, krishna):
    console.edit(f"/deities/{krishna.id}", alternative_names="Govinda, Banke Bihari")

    assert search_song_titles(api, "banke bihari") == ["Madhurashtakam"]


@pytest.mark.parametrize(
    "values", [{"name": "krishna"}, {"name": "A", "alternative_names": "GOVINDA"}]
)
def test_name_of_another_deity_is_refused(console, krishna, values):
    page = console.edit("/deities/new", **values)

    assert "is already a name of Krishna" in page.text
    assert count_rows(Deity) == 1


def test_artwork_reaches_the_app(console, api, krishna):
    files = {"artwork_hash": ("cover.png", build_image_bytes(image_format="PNG"))}

    console.edit(f"/deities/{krishna.id}", files, name="Krishna")

    assert api.get(api.get(f"/deities/{krishna.id}").json()["artworkUrl"]).status_code == 200


def test_deleted_deity_leaves_its_songs_but_no_longer_finds_them(console, api, krishna):
    console.post(f"/deities/{krishna.id}/delete")

    assert (count_rows(Song), search_song_titles(api, "govinda")) == (1, [])


def test_weekday_default_reaches_home(console, api, krishna):
    insert_row(WeekdayFeature(iso_weekday=2, deity_id=create_test_deity("Hanuman").id))

    console.edit("/featured", weekday_2=krishna.id)

    assert get_featured(api)["deity"]["name"] == "Krishna"


def test_weekday_can_feature_nothing(console, api, krishna):
    insert_row(WeekdayFeature(iso_weekday=2, deity_id=krishna.id))

    console.edit("/featured", weekday_2="")

    assert get_featured(api) is None


def test_weekday_without_songs_is_marked_as_hidden(console):
    insert_row(WeekdayFeature(iso_weekday=2, deity_id=create_test_deity().id))

    assert "Tuesday Hidden: no songs" in console.open_page("/featured").text


def test_new_festival_reaches_home(console, api, krishna):
    console.edit("/featured/festivals/new", name="Holi", falls_on=str(TUESDAY), deity_id=krishna.id)

    assert get_featured(api)["festivalName"] == "Holi"


def test_festival_can_be_renamed_on_its_own_date(console, api, krishna):
    console.edit(f"/featured/festivals/{create_festival(krishna).id}", name="Gokulashtami")

    assert get_featured(api)["festivalName"] == "Gokulashtami"


@pytest.mark.parametrize(
    ("falls_on", "message"),
    [(str(TUESDAY), "Janmashtami is already on this date."), ("2099-02-30", "Choose a date.")],
)
def test_unusable_festival_date_is_explained(console, krishna, falls_on, message):
    create_festival(krishna)

    page = console.edit(
        "/featured/festivals/new", name="Holi", falls_on=falls_on, deity_id=krishna.id
    )

    assert message in page.text
    assert count_rows(Festival) == 1


def test_deleted_festival_leaves_home(console, api, krishna):
    console.post(f"/featured/festivals/{create_festival(krishna).id}/delete")

    assert get_featured(api) is None


def test_past_festivals_are_paged_latest_first(console, krishna, monkeypatch):
    monkeypatch.setattr(listings, "PAGE_SIZE", 1)
    for year in (2001, 2002, 2099):
        create_festival(krishna, date(year, 3, 1), f"Holi {year}")

    first_page = console.open_page("/featured", past="true")

    assert "Holi 2002" in first_page.text
    assert "Holi 2001" in console.open_page(first_page.find_next_url()).text
