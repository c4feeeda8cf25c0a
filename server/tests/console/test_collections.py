import pytest

from manjira.catalogue.models import Album, Movie, Song
from manjira.console.routers import tracks
from manjira.console.routers.collections import PICKER_OPTION_COUNT
from tests.console.support import index_catalogue, search_song_titles
from tests.ingest.support import fetch_one
from tests.support.factories import (
    count_rows,
    create_test_album,
    create_test_movie,
    create_test_song,
    fetch_row,
)
from tests.support.pages import list_titles


def create_tracks(album, *titles):
    return [
        create_test_song(title, album_id=album.id, track_number=number)
        for number, title in enumerate(titles, 1)
    ]


@pytest.mark.parametrize(("path", "model"), [("/albums", Album), ("/movies", Movie)])
def test_created_collection_is_protected_from_imports(console, path, model):
    console.edit(f"{path}/new", title="Aarti Sangrah", language="mr", year="2019")

    assert fetch_one(model).edited_fields == ["language", "title", "year"]


def test_picker_finds_a_new_album_without_songs(console):
    console.edit("/albums/new", title="आरती संग्रह", language="mr", year="2019")

    options = console.http.get("/console/albums/options", params={"q": "aarti sangrah"}).json()

    assert [(each["title"], each["details"]) for each in options] == [
        ("आरती संग्रह", "Marathi · 2019 · 0 songs")
    ]


def test_picker_offers_a_bounded_number_of_options(console):
    for index in range(PICKER_OPTION_COUNT + 1):
        create_test_album(f"Album {index}")

    assert len(console.http.get("/console/albums/options").json()) == PICKER_OPTION_COUNT


def test_invalid_year_creates_nothing(console):
    page = console.edit("/albums/new", title="Aarti Sangrah", language="mr", year="19")

    assert (page.find_form("year").values["year"], count_rows(Album)) == ("19", 0)


def test_movie_keeps_its_external_id(console, api):
    movie = create_test_movie()

    console.edit(f"/movies/{movie.id}/details", external_movie_id="12345")

    assert api.get(f"/movies/{movie.id}").json()["externalMovieId"] == 12345


def test_renamed_album_finds_its_songs(console, api):
    album = create_test_album()
    create_tracks(album, "Bajrang Baan")
    index_catalogue()

    console.edit(f"/albums/{album.id}/details", title="Pavanputra Vandana")

    assert search_song_titles(api, "pavanputra vandana") == ["Bajrang Baan"]


def test_list_is_filtered_by_language(console):
    create_test_album("Thevaram", language="ta")
    create_test_album("Sankat Mochan", language="hi")

    text = console.open_page("/albums", language="ta").text

    assert ("Thevaram" in text, "Sankat Mochan" in text) == (True, False)


def test_track_order_reaches_the_app(console, api):
    album = create_test_album()
    first, second, _ = create_tracks(album, "First", "Second", "Third")

    console.edit(
        f"/albums/{album.id}", **{f"{first.id}-disc_number": "2", f"{second.id}-track_number": "4"}
    )

    assert list_titles(api, f"/albums/{album.id}/songs") == ["Third", "Second", "First"]


def test_track_order_protects_only_the_changed_numbers(console):
    album = create_test_album()
    songs = create_tracks(album, "First", "Second")

    console.edit(f"/albums/{album.id}", **{f"{songs[0].id}-track_number": "3"})

    assert [fetch_row(Song, song.id).edited_fields for song in songs] == [["track_number"], []]


def test_invalid_track_number_saves_no_track(console):
    album = create_test_album()
    first, second = create_tracks(album, "First", "Second")

    page = console.edit(
        f"/albums/{album.id}", **{f"{first.id}-track_number": "5", f"{second.id}-track_number": "0"}
    )

    assert (page.response.status_code, fetch_row(Song, first.id).track_number) == (422, 1)


def test_track_added_after_the_page_loaded_keeps_its_number(console):
    album = create_test_album()
    [first] = create_tracks(album, "First")
    page = console.open_page(f"/albums/{album.id}")
    later = create_test_song("Later", album_id=album.id, track_number=7)

    console.submit_form(page, **{f"{first.id}-track_number": "2"})

    assert [fetch_row(Song, song.id).track_number for song in (first, later)] == [2, 7]


def test_full_page_of_tracks_can_be_saved(console):
    album = create_test_album()
    songs = create_tracks(album, *["Doha"] * (tracks.TRACK_PAGE_SIZE + 1))

    page = console.edit(f"/albums/{album.id}", **{f"{songs[0].id}-disc_number": "1"})

    assert "Order saved" in page.text
    assert console.open_page(page.find_next_url()).list_song_titles() == ["Doha"]


def test_withdrawn_album_leaves_the_app(console, api):
    album, other_album = create_test_album("Withdrawn"), create_test_album("Other")
    create_tracks(album, "First", "Second")
    create_tracks(other_album, "Third")

    console.post(f"/albums/{album.id}/status/withdrawn")

    assert list_titles(api, "/albums") == ["Other"]


def test_restored_movie_returns_to_the_app(console, api):
    movie = create_test_movie()
    create_test_song(movie_id=movie.id, status="withdrawn")

    console.post(f"/movies/{movie.id}/status/active")

    assert list_titles(api, "/movies") == [movie.title]


def test_empty_album_can_be_deleted(console):
    console.post(f"/albums/{create_test_album().id}/delete")

    assert count_rows(Album) == 0


def test_album_with_songs_cannot_be_deleted(console):
    album = create_test_album()
    create_tracks(album, "First")

    response = console.post(f"/albums/{album.id}/delete")

    assert (response.status_code, count_rows(Album)) == (409, 1)
