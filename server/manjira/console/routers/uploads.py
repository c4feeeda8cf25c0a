"""Audio uploads, one file a request, and the jobs that encode them."""

from http import HTTPStatus
from typing import Annotated, Any, Literal
from uuid import UUID

from anyio import from_thread
from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import JSONResponse
from sqlalchemy.orm import Session
from starlette.datastructures import FormData, UploadFile

from manjira.console.formatting import format_count
from manjira.console.forms import RetryForm, UploadForm
from manjira.console.listings import PAGE_SIZE
from manjira.console.pages import (
    accepts_json,
    get_return_path,
    redirect_to,
    render_fragment,
    render_page,
)
from manjira.console.security import OperatorFormData
from manjira.database import open_reader, open_transaction
from manjira.errors import InvalidInputError
from manjira.ingest import tasks, uploads
from manjira.ingest.errors import NO_LANGUAGE_MESSAGE
from manjira.ingest.models import PENDING_UPLOAD_STATUSES, UploadJob, UploadKind, UploadStatus
from manjira.ingest.tags import AUDIO_EXTENSIONS
from manjira.media.audio import MAX_AUDIO_BYTES, MAX_DURATION_SEC

MAX_PAGE_NUMBER = 1000
SONG_JOB_COUNT = 3
MAX_RETRY_COUNT = 1000

JobFilter = Literal["all", "running", "failed"]
PageNumber = Annotated[int, Query(ge=1, le=MAX_PAGE_NUMBER)]

_STATUSES_BY_FILTER = {
    "all": tuple(UploadStatus),
    "running": PENDING_UPLOAD_STATUSES,
    "failed": (UploadStatus.FAILED,),
}
_UPLOAD_LIMITS = {
    "extensions": ",".join(sorted(AUDIO_EXTENSIONS)),
    "max_bytes": MAX_AUDIO_BYTES,
    "max_hours": MAX_DURATION_SEC // 3600,
}

router = APIRouter()


@router.get("/uploads")
def show_uploads(request: Request, show: JobFilter = "all", page: PageNumber = 1) -> Response:
    with open_reader() as db:
        form = UploadForm(db, request.query_params)
        job_context = fetch_job_context(db, job_filter=show, page_number=page)
    return render_page(request, "uploads.html", form=form, **job_context)


@router.get("/uploads/jobs")
def show_job_list(
    request: Request, show: JobFilter = "all", page: PageNumber = 1, song_id: UUID | None = None
) -> Response:
    """Return the part of a page that its script polls."""
    with open_reader() as db:
        job_context = fetch_job_context(db, job_filter=show, page_number=page, song_id=song_id)
    return render_fragment(request, "job_list.html", **job_context)


@router.post("/uploads")
def upload_song(request: Request, form_data: OperatorFormData) -> Response:
    with open_reader() as db:
        form = UploadForm(db, form_data)
    form.raise_if_invalid()
    upload = _save_file(form_data)
    with open_transaction() as db:
        job = uploads.create_song_upload_job(db, upload, **form.get_values())
    return _start_job(request, job, "/uploads")


@router.post("/songs/{song_id}/audio")
def upload_replacement_audio(
    request: Request, song_id: UUID, form_data: OperatorFormData
) -> Response:
    upload = _save_file(form_data)
    with open_transaction() as db:
        job = uploads.create_audio_replacement_job(db, upload, song_id)
    return _start_job(request, job, f"/songs/{song_id}")


@router.post("/uploads/retry")
def retry_failed_jobs(request: Request, form_data: OperatorFormData) -> Response:
    """Leave replacement audio out, since a later replacement may have superseded it."""
    with open_transaction() as db:
        language = _parse_retry_language(db, form_data)
        jobs = uploads.list_upload_jobs(db, statuses=[UploadStatus.FAILED], limit=MAX_RETRY_COUNT)
        new_song_jobs = [job for job in jobs if job.kind is UploadKind.NEW_SONG]
        for job in new_song_jobs:
            lacks_language = job.failure_reason == NO_LANGUAGE_MESSAGE
            uploads.retry_upload_job(db, job.id, language=language if lacks_language else None)
    return _restart_jobs(request, len(new_song_jobs))


@router.post("/uploads/{job_id}/retry")
def retry_job(request: Request, job_id: UUID, form_data: OperatorFormData) -> Response:
    with open_transaction() as db:
        uploads.retry_upload_job(db, job_id, language=_parse_retry_language(db, form_data))
    return _restart_jobs(request, 1)


@router.post("/uploads/{job_id}/dismiss")
def dismiss_job(request: Request, job_id: UUID) -> Response:
    with open_transaction() as db:
        uploads.dismiss_upload_job(db, job_id)
    return redirect_to(request, get_return_path(request, "/uploads"), "Upload dismissed")


def fetch_job_context(
    db: Session, *, job_filter: JobFilter = "all", page_number: int = 1, song_id: UUID | None = None
) -> dict[str, Any]:
    """Return the context of job_list.html and of the upload form beside it."""
    limit = SONG_JOB_COUNT if song_id else PAGE_SIZE
    jobs = uploads.list_upload_jobs(
        db,
        statuses=_STATUSES_BY_FILTER[job_filter],
        song_id=song_id,
        limit=limit + 1,
        offset=(page_number - 1) * limit,
    )
    counts = None if song_id else uploads.count_upload_jobs(db)
    return {
        "jobs": jobs[:limit],
        "job_counts": counts,
        "retry_form": RetryForm(db, prefix="retry") if counts and counts.failed_count else None,
        "job_filter": job_filter,
        "job_song_id": song_id,
        "page_number": page_number,
        "has_next_page": len(jobs) > limit,
        "upload_limits": _UPLOAD_LIMITS,
    }


def _save_file(form_data: FormData) -> uploads.SavedUpload:
    files = form_data.getlist("file")
    if len(files) != 1 or not isinstance(files[0], UploadFile) or not files[0].filename:
        raise InvalidInputError("Send one audio file at a time")
    return from_thread.run(uploads.save_upload, files[0])


def _start_job(request: Request, job: UploadJob, return_path: str) -> Response:
    tasks.enqueue_upload_job()
    if accepts_json(request):
        return JSONResponse({"jobId": str(job.id)}, HTTPStatus.ACCEPTED)
    return redirect_to(request, return_path, "Upload received")


def _parse_retry_language(db: Session, form_data: FormData) -> str | None:
    form = RetryForm(db, form_data, prefix="retry")
    form.raise_if_invalid()
    language: str | None = form.language.data
    return language


def _restart_jobs(request: Request, job_count: int) -> Response:
    # A worker that finishes a job asks for the next, so one message starts them all.
    tasks.enqueue_upload_job()
    toast = f"Retrying {format_count(job_count, 'upload')}"
    return redirect_to(request, get_return_path(request, "/uploads"), toast)
