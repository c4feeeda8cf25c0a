"""Messages name no job: each asks a worker to take the oldest pending one from PostgreSQL."""

import os

from manjira.database import open_reader
from manjira.ingest.upload_processing import (
    process_next_job,
    remove_finished_uploads,
    requeue_storage_failures,
)
from manjira.ingest.uploads import count_upload_jobs
from manjira.media.atomic_files import remove_stale_staging_directories
from manjira.worker import ENCODING_QUEUE, celery_app, enqueue_task, register_periodic_task


@celery_app.task(queue=ENCODING_QUEUE)  # type: ignore[untyped-decorator]
def process_upload_job() -> None:
    if process_next_job():
        enqueue_upload_job()


@register_periodic_task(interval_sec=10)
def recover_upload_jobs() -> None:
    """Restart jobs whose message was lost, whose worker was killed or whose disk was full."""
    requeue_storage_failures()
    with open_reader() as db:
        pending_count = count_upload_jobs(db).running_count
    for _ in range(min(pending_count, os.cpu_count() or 1)):
        enqueue_upload_job()


@register_periodic_task(interval_sec=3600)
def remove_temporary_media() -> None:
    remove_finished_uploads()
    remove_stale_staging_directories()


def enqueue_upload_job() -> None:
    """Call once for each job created or retried, after the commit. Safe while Redis is down."""
    enqueue_task(process_upload_job)
