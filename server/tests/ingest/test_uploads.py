import asyncio
import io
import os
import signal
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from starlette.datastructures import UploadFile

from manjira.catalogue.models import Album, Song
from manjira.database import open_reader, open_transaction
from manjira.errors import ConflictError, InvalidInputError, NotFoundError
from manjira.ingest import tasks, uploads
from manjira.ingest.models import UploadJob, UploadStatus
from manjira.ingest.upload_processing import MAX_ATTEMPT_COUNT, process_next_job
from manjira.media import audio
from manjira.media.atomic_files import get_staging_root
from tests.ingest.support import fetch_one, update_all
from tests.support.factories import (
    count_rows,
    create_test_album,
    create_test_deity,
    create_test_song,
    fetch_row,
)
from tests.support.infrastructure import start_command, wait_until
from tests.support.media_files import build_mp3_bytes, write_audio


@pytest.fixture(autouse=True)
def media_directory(set_environment, tmp_path):
    set_environment(MEDIA_DIRECTORY=tmp_path / "media")


def save_file(file_name="02 - Shiv Aarti.mp3", content=None):
    file = io.BytesIO(build_mp3_bytes() if content is None else content)
    return asyncio.run(uploads.save_upload(UploadFile(file, filename=file_name)))


def submit_song(saved_upload=None, **options):
    with open_transaction() as db:
        return uploads.create_song_upload_job(db, saved_upload or save_file(), **options).id


def submit_replacement(song_id, duration_sec):
    saved_upload = save_file(content=build_mp3_bytes(duration_sec=duration_sec))
    with open_transaction() as db:
        return uploads.create_audio_replacement_job(db, saved_upload, song_id).id


def list_uploaded_files():
    return sorted(path.name for path in uploads.get_upload_directory().glob("*"))


def wait_for_status(job_id, status):
    wait_until(lambda: fetch_row(UploadJob, job_id).status is status, timeout_sec=60)


def test_numbered_file_uploaded_to_an_album_gets_its_track_number():
    submit_song(save_file("10 Jagran.mp3"), album_id=create_test_album("Navratri").id)

    process_next_job()

    assert (fetch_one().track_number, fetch_one().title) == (10, "Jagran")


@pytest.mark.parametrize("file_name", ["../../a.mp3", "C:\\Music\\a.mp3"])
def test_file_name_does_not_choose_the_stored_path(file_name):
    saved_upload = save_file(file_name)

    assert saved_upload.file_name == "a.mp3"
    assert list_uploaded_files() == [saved_upload.stored_name] != ["a.mp3"]


@pytest.mark.parametrize(
    ("file_name", "content", "expected_cause"),
    [("a.m3u", b"x", "not MP3"), ("a.mp3", b"", "empty"), ("a.mp3", b"x" * 11, "over the limit")],
)
def test_refused_upload_leaves_no_file(monkeypatch, file_name, content, expected_cause):
    monkeypatch.setattr(audio, "MAX_AUDIO_BYTES", 10)

    with pytest.raises(InvalidInputError, match=expected_cause):
        save_file(file_name, content)

    assert list_uploaded_files() == []


def test_job_for_an_unknown_album_is_refused():
    with pytest.raises(NotFoundError):
        submit_song(album_id=uuid4())


def test_job_adds_a_playable_song():
    album, deity = create_test_album(language="mr"), create_test_deity()
    job_id = submit_song(album_id=album.id, deity_id=deity.id)

    process_next_job()

    song, job = fetch_one(), fetch_row(UploadJob, job_id)
    assert (song.title, song.track_number, song.language) == ("Shiv Aarti", 2, "mr")
    assert (song.album_id, song.deity_id) == (album.id, deity.id)
    assert (job.status, job.progress_percent, job.song_id) == ("succeeded", 100, song.id)
    assert audio.has_streams(song.audio_hash)
    assert list_uploaded_files() == []


def test_upload_does_not_overwrite_its_album(tmp_path):
    create_test_album("Sandhya", year=1975)
    content = write_audio(tmp_path / "a.mp3", album="sandhya", date="2020").read_bytes()
    submit_song(save_file(content=content), language="hi")

    process_next_job()

    assert (fetch_one(Album).title, fetch_one(Album).year) == ("Sandhya", 1975)


def test_uploading_a_file_twice_adds_one_song():
    submit_song(language="hi")
    second_job_id = submit_song(language="hi")

    process_next_job()
    process_next_job()

    assert (count_rows(Song), fetch_row(UploadJob, second_job_id).outcome) == (1, "unchanged")


def test_competing_workers_run_a_job_once():
    job_id = submit_song(language="hi")

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(process_next_job) for _ in range(3)]

    assert sorted(future.result() for future in futures) == [False, False, True]
    assert fetch_row(UploadJob, job_id).attempt_count == 1


def test_unreadable_upload_fails_with_its_reason():
    submit_song(save_file(content=b"not audio"), language="hi")
    submit_song(language="hi")

    process_next_job()

    with open_reader() as db:
        [job] = uploads.list_upload_jobs(db, statuses=[UploadStatus.FAILED])
        assert uploads.count_upload_jobs(db) == uploads.UploadJobCounts(1, 1)
    assert "is not audio" in job.failure_reason


def test_failed_job_can_be_retried_with_a_language():
    job_id = submit_song()
    process_next_job()

    with open_transaction() as db:
        uploads.retry_upload_job(db, job_id, language="gu")
    process_next_job()

    assert fetch_one().language == "gu"


def test_pending_job_cannot_be_dismissed():
    job_id = submit_song()

    with pytest.raises(ConflictError), open_transaction() as db:
        uploads.dismiss_upload_job(db, job_id)


def test_job_that_keeps_stopping_the_worker_fails():
    job_id = submit_song(language="hi")
    update_all(UploadJob, status=UploadStatus.RUNNING, attempt_count=MAX_ATTEMPT_COUNT)

    process_next_job()

    assert "the worker stopped" in fetch_row(UploadJob, job_id).failure_reason


def test_replacement_keeps_the_song_and_its_ratings():
    song = create_test_song(rating_sum=9, rating_count=2)
    submit_replacement(song.id, duration_sec=2)

    process_next_job()

    row = fetch_one()
    assert (row.title, row.rating_sum, row.audio_version, row.duration_sec) == (song.title, 9, 2, 2)
    assert row.edited_fields == ["audio_hash"]


def test_last_of_two_replacements_wins():
    song = create_test_song()
    submit_replacement(song.id, duration_sec=30)
    submit_replacement(song.id, duration_sec=1)

    with ThreadPoolExecutor() as executor:
        for _ in range(2):
            executor.submit(process_next_job)
    process_next_job()

    assert (fetch_one().audio_version, fetch_one().duration_sec) == (3, 1)


def test_cleanup_deletes_only_abandoned_files():
    failed_upload = save_file()
    dismissed_job_id = submit_song()
    submit_song(failed_upload)
    update_all(UploadJob, status=UploadStatus.FAILED)
    with open_transaction() as db:
        uploads.dismiss_upload_job(db, dismissed_job_id)
    (get_staging_root() / "abandoned").mkdir(parents=True)
    for path in [*uploads.get_upload_directory().iterdir(), *get_staging_root().iterdir()]:
        os.utime(path, (0, 0))
    recent_upload = save_file()

    tasks.remove_temporary_media()

    assert list_uploaded_files() == sorted([failed_upload.stored_name, recent_upload.stored_name])
    assert list(get_staging_root().iterdir()) == []


def test_job_submitted_while_redis_is_down_finishes(stopped_redis):
    job_id = submit_song(language="hi")
    tasks.enqueue_upload_job()

    stopped_redis.start()
    with start_command("run-worker", "--concurrency", "1"):
        wait_for_status(job_id, UploadStatus.SUCCEEDED)

    assert count_rows(Song) == 1


def test_job_of_a_killed_worker_finishes_once():
    job_id = submit_song(save_file(content=build_mp3_bytes(duration_sec=120)), language="hi")
    tasks.enqueue_upload_job()
    with start_command("run-worker", "--concurrency", "1", start_new_session=True) as worker:
        wait_until(lambda: fetch_row(UploadJob, job_id).progress_percent, timeout_sec=60)
        os.killpg(worker.pid, signal.SIGKILL)
    assert count_rows(Song) == 0

    with start_command("run-worker", "--concurrency", "1"):
        wait_for_status(job_id, UploadStatus.SUCCEEDED)

    assert (count_rows(Song), fetch_row(UploadJob, job_id).attempt_count) == (1, 2)
