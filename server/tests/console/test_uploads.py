import errno

import pytest

from manjira.catalogue.models import Song
from manjira.database import open_reader
from manjira.ingest import uploads
from manjira.ingest.models import UploadJob
from manjira.ingest.upload_processing import process_next_job
from tests.console.support import JSON_HEADERS
from tests.ingest.support import fetch_one
from tests.support.factories import count_rows, create_test_album, create_test_song, fetch_row
from tests.support.media_files import build_mp3_bytes
from tests.support.pages import list_titles


def upload_file(console, path="/uploads", file_name="02 Shiv Aarti.mp3", content=None, **values):
    files = {"file": (file_name, build_mp3_bytes() if content is None else content)}
    return console.post(path, values, files=files, headers=JSON_HEADERS)


@pytest.fixture
def failed_job_id(console):
    """A job whose file names no language."""
    job_id = upload_file(console).json()["jobId"]
    process_next_job()
    return job_id


def test_song_is_hidden_until_its_job_has_run(console, api):
    response = upload_file(console, language="hi")

    assert (response.status_code, list_titles(api, "/songs")) == (202, [])
    assert "02 Shiv Aarti.mp3 Waiting its turn" in console.open_page("/uploads").text


def test_song_joins_the_chosen_album(console, api):
    album = create_test_album()

    upload_file(console, album_id=str(album.id))
    process_next_job()

    assert list_titles(api, f"/albums/{album.id}/songs") == ["Shiv Aarti"]


def test_album_link_preselects_the_album(console):
    album = create_test_album()

    page = console.open_page("/uploads", album_id=str(album.id))

    assert page.find_form("album_id").values["album_id"] == str(album.id)


def test_upload_is_accepted_without_redis(console, stopped_redis):
    assert upload_file(console).status_code == 202


@pytest.mark.parametrize(
    ("options", "cause"),
    [
        ({"file_name": "notes.txt"}, "notes.txt: the file is not MP3"),
        ({"content": b""}, "empty"),
        ({"language": "zz"}, "Language"),
    ],
)
def test_invalid_upload_names_the_cause(console, options, cause):
    response = upload_file(console, **options)

    assert (response.status_code, count_rows(UploadJob)) == (422, 0)
    assert cause in response.json()["message"]


def test_request_without_a_file_is_refused(console):
    assert console.post("/uploads", {"file": "a.mp3"}).status_code == 422


def test_full_disk_gets_503(console, monkeypatch):
    def fail_to_write(path):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(uploads, "sync_to_disk", fail_to_write)

    response = upload_file(console)

    assert (response.status_code, count_rows(UploadJob)) == (503, 0)
    assert "is full" in response.json()["message"]


def test_failed_job_shows_its_reason(console, failed_job_id):
    assert "tags name no language" in console.open_page("/uploads/jobs", show="failed").text


@pytest.mark.parametrize("path", ["/uploads/{job_id}/retry", "/uploads/retry"])
def test_retry_with_a_language_adds_the_song(console, failed_job_id, path):
    console.post(path.format(job_id=failed_job_id), {"retry-language": "mr"})
    process_next_job()

    assert fetch_one().language == "mr"


def test_retrying_all_keeps_the_language_of_a_job_that_failed_otherwise(console):
    upload_file(console, content=b"damaged", language="ta")
    process_next_job()

    console.post("/uploads/retry", {"retry-language": "mr"})

    with open_reader() as db:
        [job] = uploads.list_upload_jobs(db)
    assert (job.status, job.language) == ("queued", "ta")


def test_retrying_all_leaves_replacement_audio_alone(console):
    response = upload_file(console, f"/songs/{create_test_song().id}/audio", content=b"damaged")
    process_next_job()

    console.post("/uploads/retry")

    assert fetch_row(UploadJob, response.json()["jobId"]).status == "failed"


def test_failed_job_can_be_dismissed(console, failed_job_id):
    console.post(f"/uploads/{failed_job_id}/dismiss")

    assert count_rows(UploadJob) == 0


def test_pending_job_cannot_be_dismissed(console):
    job_id = upload_file(console).json()["jobId"]

    assert console.post(f"/uploads/{job_id}/dismiss").status_code == 409


def test_replaced_audio_keeps_the_ratings_under_a_new_version(console, api):
    song = create_test_song()
    api.put(f"/me/ratings/{song.id}", json={"stars": 4})

    upload_file(console, f"/songs/{song.id}/audio")
    process_next_job()

    saved = fetch_row(Song, song.id)
    assert (saved.audio_version, saved.duration_sec, saved.rating_sum) == (2, 1, 4)
    assert "Audio replaced" in console.open_page(f"/songs/{song.id}").text
