"""Runs upload jobs.

A worker owns a job while it holds the job's advisory lock, which PostgreSQL releases when the
worker dies. The job's result commits together with its song, so it takes effect exactly once.
"""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from pathlib import PurePath
from uuid import UUID

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session, aliased

from manjira.catalogue.audio_versions import replace_song_audio
from manjira.catalogue.models import Album, Movie, Song
from manjira.database import open_reader, open_transaction
from manjira.ingest.errors import InvalidItemError
from manjira.ingest.file_names import MAX_TWO_DIGIT_TRACK, parse_file_stem
from manjira.ingest.media_loader import MediaLoader
from manjira.ingest.models import (
    PENDING_UPLOAD_STATUSES,
    ImportOutcome,
    UploadJob,
    UploadKind,
    UploadStatus,
)
from manjira.ingest.preparation import describe_os_error, prepare_song
from manjira.ingest.sources import SourceItem
from manjira.ingest.uploads import get_upload_directory, retry_upload_job
from manjira.ingest.writer import AUDIO_COLUMN_NAME, SongWriter
from manjira.media.errors import STORAGE_FULL_MESSAGE, InvalidMediaError

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5
STORAGE_RETRY_DELAY = timedelta(seconds=30)
SUCCEEDED_JOB_RETENTION = timedelta(days=7)
# A saved upload has no job until the request that received it commits.
UNREFERENCED_UPLOAD_RETENTION = timedelta(hours=1)
_CANDIDATE_LIMIT = 200

_IS_PENDING = UploadJob.status.in_(PENDING_UPLOAD_STATUSES)


def process_next_job() -> bool:
    """Run the oldest pending job that no live worker owns. Return whether there was one."""
    for job_id in _list_candidate_ids():
        with _claim_job(job_id) as job:
            if job:
                _run_job(job)
                return True
    return False


def requeue_storage_failures() -> None:
    """Queue the jobs that found media storage full, unless a later upload replaces their audio."""
    later_job = aliased(UploadJob)
    is_superseded = exists().where(
        later_job.song_id == UploadJob.song_id, later_job.created_at > UploadJob.created_at
    )
    statement = select(UploadJob.id).where(
        UploadJob.status == UploadStatus.FAILED,
        UploadJob.failure_reason == STORAGE_FULL_MESSAGE,
        UploadJob.finished_at < func.now() - STORAGE_RETRY_DELAY,
        ~is_superseded,
    )
    with open_transaction() as db:
        for job_id in db.scalars(statement.with_for_update(skip_locked=True)).all():
            retry_upload_job(db, job_id)


def remove_finished_uploads() -> None:
    with open_transaction() as db:
        has_succeeded = UploadJob.status == UploadStatus.SUCCEEDED
        is_expired = UploadJob.finished_at < func.now() - SUCCEEDED_JOB_RETENTION
        db.execute(delete(UploadJob).where(has_succeeded, is_expired))
        needed_names = set(db.scalars(select(UploadJob.stored_name).where(~has_succeeded)))
    cutoff_time = time.time() - UNREFERENCED_UPLOAD_RETENTION.total_seconds()
    for path in get_upload_directory().glob("*"):
        if path.name not in needed_names and path.stat().st_mtime < cutoff_time:
            path.unlink(missing_ok=True)


def _list_candidate_ids() -> list[UUID]:
    earlier_job = aliased(UploadJob)
    # Replacements of one song's audio run in upload order, so that the last upload wins.
    awaits_earlier_job = exists().where(
        earlier_job.song_id == UploadJob.song_id,
        earlier_job.created_at < UploadJob.created_at,
        earlier_job.status.in_(PENDING_UPLOAD_STATUSES),
    )
    statement = select(UploadJob.id).where(_IS_PENDING, ~awaits_earlier_job)
    with open_reader() as db:
        return list(db.scalars(statement.order_by(UploadJob.created_at).limit(_CANDIDATE_LIMIT)))


@contextmanager
def _claim_job(job_id: UUID) -> Iterator[UploadJob | None]:
    lock_key = func.hashtextextended(f"upload_job:{job_id}", 0)
    with open_transaction() as lock_db:
        job = None
        if lock_db.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            job = _update_pending_job(
                job_id,
                status=UploadStatus.RUNNING,
                attempt_count=UploadJob.attempt_count + 1,
                progress_percent=0,
            )
        yield job


def _update_pending_job(job_id: UUID, **values: object) -> UploadJob | None:
    with open_transaction() as db:
        statement = update(UploadJob).where(UploadJob.id == job_id, _IS_PENDING).values(**values)
        return db.scalar(statement.returning(UploadJob))


def _run_job(job: UploadJob) -> None:
    def record_progress(fraction: float) -> None:
        _update_pending_job(job.id, progress_percent=min(99, int(fraction * 100)))

    media_loader = MediaLoader({}, on_encoding_progress=record_progress)
    try:
        if job.attempt_count > MAX_ATTEMPT_COUNT:
            raise InvalidItemError(f"the worker stopped {MAX_ATTEMPT_COUNT} times on this file")
        if job.kind is UploadKind.NEW_SONG:
            _add_song(job, media_loader)
        else:
            _replace_audio(job, media_loader)
    except (InvalidItemError, InvalidMediaError) as error:
        failure_reason = str(error)
    except OSError as error:
        failure_reason = describe_os_error(error)
    except OperationalError:
        # The database is unavailable. The job stays pending for the periodic task.
        raise
    except Exception:
        logger.exception("Upload job %s failed", job.id)
        failure_reason = "an internal error occurred; the worker's log has the details"
    else:
        (get_upload_directory() / job.stored_name).unlink(missing_ok=True)
        return
    _update_pending_job(
        job.id, status=UploadStatus.FAILED, failure_reason=failure_reason, finished_at=func.now()
    )


def _add_song(job: UploadJob, media_loader: MediaLoader) -> None:
    with open_reader() as db:
        album = db.get(Album, job.album_id) if job.album_id else None
        movie = db.get(Movie, job.movie_id) if job.movie_id else None
    reference_ids = {"album": job.album_id, "movie": job.movie_id, "deity": job.deity_id}
    collection = album or movie
    max_track_number = MAX_TWO_DIGIT_TRACK if collection else 0
    item = SourceItem(
        label=job.file_name,
        audio_path=get_upload_directory() / job.stored_name,
        values={"language": job.language or ""} | ({"album": album.title} if album else {}),
        fallback_values=parse_file_stem(
            PurePath(job.file_name).stem, max_track_number=max_track_number
        ),
        reference_ids={name: row_id for name, row_id in reference_ids.items() if row_id},
    )
    song = prepare_song(item, media_loader, collection.language if collection else None)
    with open_transaction() as db:
        if pending_job := _lock_pending_job(db, job.id):
            [result] = SongWriter(overwrites_collections=False).write_songs(db, [song])
            pending_job.song_id = result.song_id
            pending_job.warning = "; ".join(result.warnings) or None
            _mark_succeeded(pending_job, result.outcome)


def _replace_audio(job: UploadJob, media_loader: MediaLoader) -> None:
    audio = media_loader.load_audio(get_upload_directory() / job.stored_name)
    with open_transaction() as db:
        if pending_job := _lock_pending_job(db, job.id):
            song = db.get_one(Song, job.song_id, with_for_update={"key_share": True})
            is_changed = song.audio_hash != audio.audio_hash
            replace_song_audio(db, song.id, audio.audio_hash, audio.duration_sec)
            song.edited_fields = sorted({*song.edited_fields, AUDIO_COLUMN_NAME})
            _mark_succeeded(
                pending_job, ImportOutcome.UPDATED if is_changed else ImportOutcome.UNCHANGED
            )


def _lock_pending_job(db: Session, job_id: UUID) -> UploadJob | None:
    """Return None if another worker finished the job after this one lost its advisory lock."""
    return db.scalar(select(UploadJob).where(UploadJob.id == job_id, _IS_PENDING).with_for_update())


def _mark_succeeded(job: UploadJob, outcome: ImportOutcome) -> None:
    job.status = UploadStatus.SUCCEEDED
    job.outcome = outcome
    job.progress_percent = 100
    job.finished_at = func.now()
