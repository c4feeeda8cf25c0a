"""Upload jobs, as the console creates and shows them.

The order is `save_upload`, then a `create_..._job` function in a transaction, then
`manjira.ingest.tasks.enqueue_upload_job` after the commit.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from manjira.catalogue.models import MAX_TITLE_LENGTH, Album, Deity, Movie, Song
from manjira.config import get_settings
from manjira.errors import ConflictError, InvalidInputError, NotFoundError
from manjira.ingest.fields import clean_text
from manjira.ingest.models import PENDING_UPLOAD_STATUSES, UploadJob, UploadKind, UploadStatus
from manjira.ingest.tags import AUDIO_EXTENSIONS
from manjira.languages import LANGUAGE_NAMES
from manjira.media.atomic_files import sync_to_disk
from manjira.media.audio import check_audio_size
from manjira.media.errors import InvalidMediaError
from manjira.orm import Base

_CHUNK_BYTES = 1024 * 1024


@dataclass(frozen=True)
class SavedUpload:
    file_name: str
    stored_name: str


@dataclass(frozen=True)
class UploadJobCounts:
    running_count: int
    """Queued jobs are included."""
    failed_count: int


def get_upload_directory() -> Path:
    return get_settings().media_directory / "uploads"


async def save_upload(upload: UploadFile) -> SavedUpload:
    """Store `upload` under a generated name. Raises `InvalidInputError` and keeps nothing."""
    # Some browsers send the whole path. PureWindowsPath splits at both kinds of slash.
    client_path = PureWindowsPath(clean_text(upload.filename or ""))
    extension = client_path.suffix.lower()
    file_name = client_path.stem[:MAX_TITLE_LENGTH] + client_path.suffix[:MAX_TITLE_LENGTH]
    if extension not in AUDIO_EXTENSIONS:
        raise InvalidInputError(f"{file_name}: the file is not MP3, M4A, FLAC, Ogg or WAV audio")
    stored_path = get_upload_directory() / f"{uuid4().hex}{extension}"
    await aiofiles.os.makedirs(stored_path.parent, exist_ok=True)
    try:
        await _write_upload(upload, stored_path)
    except BaseException as error:
        stored_path.unlink(missing_ok=True)
        if isinstance(error, InvalidMediaError):
            raise InvalidInputError(f"{file_name}: {error}") from error
        raise
    return SavedUpload(file_name, stored_path.name)


async def _write_upload(upload: UploadFile, stored_path: Path) -> None:
    size_bytes = 0
    async with aiofiles.open(stored_path, "xb") as file:
        while chunk := await upload.read(_CHUNK_BYTES):
            size_bytes += len(chunk)
            check_audio_size(upload.size or size_bytes)
            await file.write(chunk)
    check_audio_size(size_bytes)
    await run_in_threadpool(sync_to_disk, stored_path)


def create_song_upload_job(
    db: Session,
    upload: SavedUpload,
    *,
    language: str | None = None,
    album_id: UUID | None = None,
    movie_id: UUID | None = None,
    deity_id: UUID | None = None,
) -> UploadJob:
    """Queue a new song. Each option that is given overrides the file's tags."""
    _check_language(language)
    for model, row_id in ((Album, album_id), (Movie, movie_id), (Deity, deity_id)):
        _check_exists(db, model, row_id)
    references = {"album_id": album_id, "movie_id": movie_id, "deity_id": deity_id}
    return _add_job(db, upload, kind=UploadKind.NEW_SONG, language=language, **references)


def create_audio_replacement_job(db: Session, upload: SavedUpload, song_id: UUID) -> UploadJob:
    """Queue new audio for a song, which keeps its other fields, ratings and playlist entries."""
    _check_exists(db, Song, song_id)
    return _add_job(db, upload, kind=UploadKind.REPLACEMENT_AUDIO, song_id=song_id)


def list_upload_jobs(
    db: Session,
    *,
    statuses: Sequence[UploadStatus] = tuple(UploadStatus),
    song_id: UUID | None = None,
    limit: int = 100,
    offset: int = 0,
) -> Sequence[UploadJob]:
    """Return jobs, newest first."""
    statement = select(UploadJob).where(UploadJob.status.in_(statuses))
    if song_id:
        statement = statement.where(UploadJob.song_id == song_id)
    statement = statement.order_by(UploadJob.created_at.desc(), UploadJob.id.desc())
    return db.scalars(statement.limit(limit).offset(offset)).all()


def count_upload_jobs(db: Session) -> UploadJobCounts:
    running_count, failed_count = db.execute(
        select(
            func.count().filter(UploadJob.status.in_(PENDING_UPLOAD_STATUSES)),
            func.count().filter(UploadJob.status == UploadStatus.FAILED),
        )
    ).one()
    return UploadJobCounts(running_count, failed_count)


def retry_upload_job(db: Session, job_id: UUID, *, language: str | None = None) -> None:
    """Queue a failed job again, with `language` if the job lacked one or had the wrong one."""
    _check_language(language)
    job = _lock_failed_job(db, job_id)
    job.status = UploadStatus.QUEUED
    job.language = language or job.language
    job.attempt_count = job.progress_percent = 0
    job.failure_reason = job.finished_at = None
    db.flush()


def dismiss_upload_job(db: Session, job_id: UUID) -> None:
    """Delete a failed job. The periodic clean-up deletes its file."""
    db.execute(delete(UploadJob).where(UploadJob.id == _lock_failed_job(db, job_id).id))


def _add_job(db: Session, upload: SavedUpload, **values: object) -> UploadJob:
    job = UploadJob(file_name=upload.file_name, stored_name=upload.stored_name, **values)
    # now() is the same for every job of a transaction, which would lose the upload order.
    job.created_at = func.clock_timestamp()
    db.add(job)
    db.flush()
    db.refresh(job)
    return job


def _lock_failed_job(db: Session, job_id: UUID) -> UploadJob:
    job = db.get(UploadJob, job_id, with_for_update=True, populate_existing=True)
    if job is None:
        raise NotFoundError("Upload job", job_id)
    if job.status is not UploadStatus.FAILED:
        raise ConflictError("job_not_failed", f"Upload job {job_id} is {job.status}, not failed")
    return job


def _check_language(language: str | None) -> None:
    if language is not None and language not in LANGUAGE_NAMES:
        raise InvalidInputError(f"language must be an ISO 639-1 code, got {language!r}")


def _check_exists(db: Session, model: type[Base], row_id: UUID | None) -> None:
    if row_id is not None and db.get(model, row_id) is None:
        raise NotFoundError(model.__name__, row_id)
