import errno
from uuid import uuid4

import pytest

from manjira.catalogue.models import Song
from manjira.media import atomic_files
from tests.console.support import search_song_titles
from tests.ingest.support import fetch_one, import_lines, update_all
from tests.support.factories import create_test_album, create_test_deity, create_test_song
from tests.support.media_files import build_image_bytes, write_audio

COVER = {"artwork_hash": ("cover.jpg", build_image_bytes())}


@pytest.fixture
def song_path():
    song = create_test_song(
        singer="Mandali",
        album_id=create_test_album().id,
        deity_id=create_test_deity().id,
        track_number=2,
        lyrics="First line\n\nSecond line",
        artwork_hash="a" * 64,
    )
    return f"/songs/{song.id}"


def test_saving_an_untouched_form_edits_nothing(console, song_path):
    page = console.edit(song_path, title="Hanuman Chalisa")

    assert "Song saved" in page.text
    assert fetch_one().edited_fields == []


def test_only_changed_fields_join_edited_fields(console, song_path):
    console.edit(song_path, singer="Another Mandali", track_number="")

    song = fetch_one()
    assert (song.singer, song.track_number) == ("Another Mandali", None)
    assert song.edited_fields == ["singer", "track_number"]


def test_save_keeps_a_change_made_since_the_page_loaded(console, song_path):
    page = console.open_page(song_path)
    update_all(Song, singer="Imported Mandali")

    console.submit_form(page, title="Bajrang Baan")

    assert (fetch_one().singer, fetch_one().edited_fields) == ("Imported Mandali", ["title"])


def test_new_title_updates_the_sort_key_and_search(console, api, song_path):
    console.edit(song_path, title="Bajrang Baan")

    assert fetch_one().sort_key.startswith("bajrang")
    assert search_song_titles(api, "bajrang baan") == ["Bajrang Baan"]


def test_text_is_stored_as_nfc_with_its_joiners(console, song_path):
    console.edit(song_path, title="  க\u0bc6\u0bbe  र्\u200dय\x00 ")

    assert fetch_one().title == "க\u0bca र्\u200dय"


def test_timed_lyrics_reach_the_app(console, api, song_path):
    console.edit(song_path, lyrics="[00:01.50]Jai Hanuman\r\n[00:04.00]Gyan gun sagar")

    lines = api.get(f"{song_path}/lyrics").json()["lines"]
    assert [line["startSec"] for line in lines] == [1.5, 4]


def test_import_keeps_a_console_edit(console, tmp_path):
    write_audio(tmp_path / "a.mp3")
    import_lines(tmp_path, "id,file,title,singer", "1,a.mp3,Arti,First")
    console.edit(f"/songs/{fetch_one().id}", title="Aarti")

    import_lines(tmp_path, "id,file,title,singer", "1,a.mp3,Arti,Second")

    assert (fetch_one().title, fetch_one().singer) == ("Aarti", "Second")


@pytest.mark.parametrize(
    ("field_name", "value", "message"),
    [
        ("title", " ", "Enter a title."),
        ("title", "a" * 201, "Use at most 200 characters."),
        ("language", "zz", "Not a valid choice."),
        ("track_number", "two", "Enter a whole number from 1 to 9999."),
        ("track_number", "9" * 20, "Enter a whole number from 1 to 9999."),
        ("album_id", uuid4(), "That album no longer exists."),
        ("album_id", "1", "That album no longer exists."),
        ("deity_id", uuid4(), "Not a valid choice."),
        ("lyrics", "a" * 100_001, "Use at most 100,000 characters."),
    ],
    ids=lambda value: "uuid" if not isinstance(value, str) else value[:12],
)
def test_invalid_form_explains_and_keeps_what_was_typed(
    console, song_path, field_name, value, message
):
    page = console.edit(song_path, singer="Typed Mandali", **{field_name: value})

    assert (page.response.status_code, fetch_one().singer) == (422, "Mandali")
    assert message in page.text
    assert page.find_form("singer").values["singer"] == "Typed Mandali"


def test_uploaded_artwork_is_served_to_the_app(console, api, song_path):
    console.edit(song_path, COVER, title="Hanuman Chalisa")

    assert api.get(api.get(song_path).json()["artworkUrl"]).status_code == 200


def test_corrected_form_saves_the_artwork_and_text_of_the_first_attempt(console, song_path):
    invalid_page = console.edit(song_path, COVER, title="", singer="Typed Mandali")

    console.submit_form(invalid_page, title="Hanuman Chalisa")

    assert fetch_one().edited_fields == ["artwork_hash", "singer"]


def test_artwork_can_be_removed(console, song_path):
    console.edit(song_path, title="Hanuman Chalisa", remove_artwork="on")

    assert fetch_one().artwork_hash is None


def test_damaged_artwork_is_refused(console, song_path):
    page = console.edit(song_path, {"artwork_hash": ("cover.jpg", b"text")}, title="Aarti")

    assert page.response.status_code == 422
    assert "The image is damaged" in page.text


def test_full_disk_gets_503_and_keeps_what_was_typed(console, song_path, monkeypatch):
    def fail_to_write(path):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(atomic_files, "sync_to_disk", fail_to_write)

    page = console.edit(song_path, COVER, title="Typed")

    assert (page.response.status_code, page.find_form("title").values["title"]) == (503, "Typed")
    assert "is full" in page.text
