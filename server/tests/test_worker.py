import os
import signal
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import pytest

from manjira.accounts import tasks as account_tasks
from manjira.ingest.models import UploadJob, UploadKind, UploadStatus
from manjira.ingest.tasks import enqueue_upload_job
from manjira.ingest.uploads import get_upload_directory
from manjira.worker import enqueue_task
from tests.support.factories import fetch_row, insert_row
from tests.support.infrastructure import list_process_tree, start_command, wait_until
from tests.support.media_files import write_audio
from tests.support.smtp_server import start_smtp_server


@contextmanager
def start_worker():
    with start_command("run-worker", "--concurrency", "1", start_new_session=True) as worker:
        try:
            yield worker
        finally:
            with suppress(ProcessLookupError):
                os.killpg(worker.pid, signal.SIGKILL)


@pytest.fixture
def endless_job(set_environment, tmp_path):
    """An upload job whose ffmpeg outlasts the test."""
    set_environment(MEDIA_DIRECTORY=tmp_path)
    write_audio(get_upload_directory() / "a.mp3")
    ffmpeg_path = tmp_path / "ffmpeg"
    ffmpeg_path.write_text("#!/bin/sh\nexec sleep 600\n")
    ffmpeg_path.chmod(0o700)
    set_environment(PATH=f"{tmp_path}{os.pathsep}{os.environ['PATH']}")
    job = insert_row(
        UploadJob(kind=UploadKind.NEW_SONG, file_name="a.mp3", stored_name="a.mp3", language="hi")
    )
    enqueue_upload_job()
    return job


def test_reset_mail_does_not_wait_for_an_encode(client, listener, set_environment, endless_job):
    with start_smtp_server() as smtp_server:
        set_environment(SMTP_URL=f"smtp://127.0.0.1:{smtp_server.port}")
        with start_worker():
            wait_until(lambda: fetch_row(UploadJob, endless_job.id).status is UploadStatus.RUNNING)

            client.post("/auth/forgot", json={"email": listener.email})

            wait_until(lambda: smtp_server.messages)
            assert fetch_row(UploadJob, endless_job.id).status is UploadStatus.RUNNING


@pytest.mark.skipif(sys.platform != "linux", reason="reads /proc")
def test_worker_exits_when_a_queue_consumer_is_killed():
    with start_worker() as worker:
        # The worker, two consumers, the scheduler and three pool processes.
        wait_until(lambda: len(list_process_tree(worker.pid)) >= 7)

        os.kill(list_process_tree(worker.pid)[1], signal.SIGKILL)

        assert worker.wait(timeout=60) == 1


def test_enqueueing_returns_while_redis_is_unresponsive(redis_server, caplog):
    with ThreadPoolExecutor() as executor, redis_server.pause():
        executor.submit(enqueue_task, account_tasks.send_reset_mails).result(timeout=30)

    assert "deferred to its periodic run" in caplog.text
