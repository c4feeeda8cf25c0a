"""Properties that every page shares."""

from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError

from manjira.catalogue.models import Festival, Video
from manjira.console import security
from manjira.ingest.models import UploadJob
from tests.console.support import create_test_report, index_catalogue
from tests.support.factories import (
    create_test_album,
    create_test_deity,
    create_test_movie,
    create_test_song,
    insert_row,
)
from tests.support.statements import record_statements

MARKUP = '"><marquee>Aarti'
PAGE_PATHS = [
    "/",
    "/songs",
    "/songs?q=aarti",
    "/songs/{song}",
    "/songs/{song}/reports",
    "/albums",
    "/albums?q=aarti",
    "/albums/{album}",
    "/albums/{album}/details",
    "/albums/{album}/videos",
    "/movies?sort=added",
    "/movies/{movie}",
    "/movies/{movie}/details",
    "/deities",
    "/deities/{deity}",
    "/featured",
    "/featured/festivals/{festival}",
    "/uploads",
    "/uploads/jobs",
    "/reports",
]


def add_rows(index=0, album=None, movie=None):
    """Add one row of each kind, with MARKUP in its text, and return their ids."""
    name = f"{MARKUP} {index}"
    album = album or create_test_album(name).id
    movie = movie or create_test_movie(name).id
    deity = create_test_deity(name, alternative_names=[name]).id
    song = create_test_song(
        name,
        singer=name,
        lyrics=f"</textarea>{name}",
        album_id=album,
        movie_id=movie,
        deity_id=deity,
    )
    create_test_report(song, note=name)
    festival = insert_row(Festival(falls_on=date(2099, 1, 1 + index), name=name, deity_id=deity))
    insert_row(Video(album_id=album, title=name, embed_url="https://videos.example/1"))
    insert_row(
        UploadJob(
            kind="new_song", status="failed", file_name=name, stored_name="a", failure_reason=name
        )
    )
    index_catalogue()
    return {
        "song": song.id,
        "album": album,
        "movie": movie,
        "deity": deity,
        "festival": festival.id,
    }


def count_statements(console, path):
    with record_statements() as statements:
        assert console.open_page(path).response.status_code == 200
    return len(statements)


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_shows_catalogue_text_as_text(console, path):
    page = console.open_page(path.format(**add_rows()))

    assert MARKUP in page.text
    assert "marquee" not in [tag for tag, _ in page.tags]


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_needs_no_inline_code_and_no_other_host(console, path):
    page = console.open_page(path.format(**add_rows()))

    assert page.response.headers["content-security-policy"].startswith("default-src 'self';")
    assert [
        name for _, each in page.tags for name in each if name.startswith(("on", "style"))
    ] == []
    assert all("src" in each for tag, each in page.tags if tag in ("script", "style"))
    assert all(url.startswith("/") for url in page.list_attributes("src"))


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_query_count_does_not_grow_with_the_rows(console, path):
    ids = add_rows()
    expected_count = count_statements(console, path.format(**ids))

    add_rows(1)
    add_rows(2, ids["album"], ids["movie"])

    assert count_statements(console, path.format(**ids)) == expected_count


@pytest.mark.parametrize("path", [path for path in PAGE_PATHS if "{" not in path])
def test_page_works_with_an_empty_catalogue(console, path):
    assert console.open_page(path).response.status_code == 200


@pytest.mark.parametrize("path", [*(path for path in PAGE_PATHS if "{" in path), "/x", "/songs/1"])
def test_missing_row_gets_a_404_page(console, path):
    ids = dict.fromkeys(("song", "album", "movie", "deity", "festival"), uuid4())

    page = console.open_page(path.format(**ids))

    assert page.response.status_code == 404
    assert "We couldn't find that" in page.text


@pytest.mark.parametrize(
    "path",
    [
        "/songs?language=zz",
        "/songs?deity_id=1",
        "/songs?show=x",
        "/songs?cursor=x",
        f"/albums?q={'a' * 201}",
    ],
)
def test_invalid_filter_gets_a_422_page(console, path):
    page = console.open_page(path)

    assert page.response.status_code == 422
    assert "That didn't work" in page.text


def test_unavailable_database_gets_a_503_page(console, monkeypatch):
    def fail_to_connect():
        raise OperationalError("SELECT 1", None, ConnectionRefusedError())

    monkeypatch.setattr(security, "open_reader", fail_to_connect)

    page = console.open_page("/songs")

    assert page.response.status_code == 503
    assert "The database isn't responding" in page.text


def test_toast_is_shown_once(console):
    first_page = console.edit("/deities/new", name="Datta")

    assert "Added Datta" in first_page.text
    assert "Added Datta" not in console.open_page("/deities").text
