from datetime import UTC, datetime

import pytest

from manjira.ingest import tasks
from manjira.ingest.models import UploadJob, UploadKind, UploadStatus
from manjira.ingest.upload_processing import STORAGE_RETRY_DELAY
from manjira.media.errors import STORAGE_FULL_MESSAGE
from tests.support.factories import create_test_song, fetch_row, insert_row


def create_failed_job(**columns):
    defaults = {
        "kind": UploadKind.NEW_SONG,
        "status": UploadStatus.FAILED,
        "failure_reason": STORAGE_FULL_MESSAGE,
        "finished_at": datetime.now(UTC) - 2 * STORAGE_RETRY_DELAY,
    }
    return insert_row(UploadJob(file_name="a.mp3", stored_name="a.mp3", **defaults | columns))


@pytest.mark.parametrize(
    ("failure_reason", "expected_status"),
    [(STORAGE_FULL_MESSAGE, UploadStatus.QUEUED), ("the file is empty", UploadStatus.FAILED)],
)
def test_only_a_storage_failure_is_queued_again(failure_reason, expected_status):
    job = create_failed_job(failure_reason=failure_reason)

    tasks.recover_upload_jobs()

    assert fetch_row(UploadJob, job.id).status is expected_status


def test_recent_storage_failure_waits_for_the_retry_delay():
    job = create_failed_job(finished_at=datetime.now(UTC))

    tasks.recover_upload_jobs()

    assert fetch_row(UploadJob, job.id).status is UploadStatus.FAILED


def test_replacement_is_not_queued_again_after_a_later_one():
    replacement = {"kind": UploadKind.REPLACEMENT_AUDIO, "song_id": create_test_song().id}
    job = create_failed_job(**replacement)
    create_failed_job(**replacement, status=UploadStatus.SUCCEEDED, failure_reason=None)

    tasks.recover_upload_jobs()

    assert fetch_row(UploadJob, job.id).status is UploadStatus.FAILED
