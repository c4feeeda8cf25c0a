from manjira.ingest.models import UploadJob
from tests.console.support import create_test_report
from tests.support.factories import create_test_album, create_test_song, insert_row


def test_totals_are_by_language_with_withdrawn_songs_apart(console):
    for status in ("active", "active", "withdrawn"):
        create_test_song(language="ta", status=status)
    create_test_song(language="hi")
    create_test_album(language="hi")

    assert "Tamil 2 1 0 0 Hindi 1 0 1 0" in console.open_page("/").text


def test_totals_include_a_new_song_at_once(console):
    create_test_song()
    console.open_page("/")

    create_test_song()

    assert "2 songs" in console.open_page("/").text


def test_totals_follow_a_changed_language_at_once(console):
    song = create_test_song(language="hi")
    console.open_page("/")

    console.edit(f"/songs/{song.id}", language="mr")

    assert "Marathi 1 0 0 0" in console.open_page("/").text


def test_totals_work_without_redis(console, stopped_redis):
    create_test_song()

    assert "Hindi 1 0 0 0" in console.open_page("/").text


def test_open_reports_and_uploads_are_counted(console):
    song = create_test_song()
    for status in ("open", "in_progress", "resolved"):
        create_test_report(song, status=status)
    for status in ("queued", "running", "running", "failed", "succeeded"):
        insert_row(UploadJob(kind="new_song", status=status, file_name="a", stored_name="a"))

    assert "2 open reports 3 being prepared 1 failed upload" in console.open_page("/").text
