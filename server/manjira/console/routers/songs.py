from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from manjira.catalogue.item_editing import set_song_status, update_items
from manjira.catalogue.models import Song, SongStatus
from manjira.catalogue.song_service import get_song
from manjira.console import listings
from manjira.console.formatting import format_count
from manjira.console.forms import BulkSongForm, SongFilterForm, SongForm
from manjira.console.pages import get_return_path, redirect_to, render_page
from manjira.console.routers.uploads import fetch_job_context
from manjira.console.security import OperatorFormData
from manjira.console.totals import clear_song_counts
from manjira.database import open_reader, open_transaction
from manjira.errors import InvalidInputError, NotFoundError
from manjira.media.paths import Bitrate
from manjira.media.responses import build_audio_response
from manjira.pagination import PageRequest
from manjira.reports.review import count_open_reports

router = APIRouter(prefix="/songs")


@router.get("")
def list_songs(request: Request, cursor: str | None = None) -> Response:
    with open_reader() as db:
        filters = SongFilterForm(db, request.query_params)
        filters.raise_if_invalid()
        listing = listings.list_songs(
            db,
            page=PageRequest(listings.PAGE_SIZE, cursor),
            query=filters.q.data,
            language=filters.language.data,
            deity_id=filters.deity_id.data,
            condition_name=filters.show.data,
        )
        bulk_form = BulkSongForm(db, prefix="bulk")
    return render_page(request, "songs.html", filters=filters, listing=listing, form=bulk_form)


@router.post("/status/{status}")
def change_song_status(
    request: Request, status: SongStatus, form_data: OperatorFormData
) -> Response:
    with open_transaction() as db:
        song_count = set_song_status(db, _parse_song_ids(form_data), status)
    toast = describe_status_change(song_count, status)
    return redirect_to(request, get_return_path(request, "/songs"), toast)


@router.post("/edit")
def save_selected_songs(request: Request, form_data: OperatorFormData) -> Response:
    song_ids = _parse_song_ids(form_data)
    with open_transaction() as db:
        form = BulkSongForm(db, form_data, prefix="bulk")
        form.raise_if_invalid()
        values = {name: value for name, value in form.get_values().items() if value is not None}
        update_items(db, Song, dict.fromkeys(song_ids, values))
    if "language" in values:
        clear_song_counts()
    toast = f"Saved {format_count(len(song_ids), 'song')}" if values else "Nothing was changed"
    return redirect_to(request, get_return_path(request, "/songs"), toast)


@router.get("/{song_id}")
def show_song(request: Request, song_id: UUID) -> Response:
    with open_reader() as db:
        row = _get_song_row(db, song_id)
        form = SongForm(db, obj=row)
    return _render_song(request, row, form)


@router.post("/{song_id}")
def save_song(request: Request, song_id: UUID, form_data: OperatorFormData) -> Response:
    with open_reader() as db:
        form = SongForm(db, form_data)
        row = _get_song_row(db, song_id)
    if not form.validate():
        return _render_song(request, row, form)
    changes = form.get_changes()
    with open_transaction() as db:
        update_items(db, Song, {song_id: changes})
    if "language" in changes:
        clear_song_counts()
    return redirect_to(request, f"/songs/{song_id}", "Song saved")


@router.get("/{song_id}/audio")
def stream_song(request: Request, song_id: UUID, v: int | None = None) -> Response:
    """Withdrawn songs play too. A player that holds an earlier version `v` gets no more bytes."""
    statement = select(Song.audio_hash, Song.audio_version).where(Song.id == song_id)
    with open_reader() as db:
        audio = db.execute(statement).first()
    if audio is None or v not in (None, audio.audio_version):
        raise NotFoundError(f"Audio version {v} of song", song_id)
    return build_audio_response(request, audio.audio_hash, Bitrate.HIGH, is_immutable=False)


def describe_status_change(song_count: int, status: SongStatus) -> str:
    verb = "Withdrew" if status is SongStatus.WITHDRAWN else "Restored"
    return f"{verb} {format_count(song_count, 'song')}"


def _get_song_row(db: Session, song_id: UUID) -> Song:
    row = db.get(Song, song_id)
    if row is None:
        raise NotFoundError("Song", song_id)
    return row


def _render_song(request: Request, row: Song, form: SongForm) -> Response:
    with open_reader() as db:
        song = get_song(db, row.id)
        open_report_count = count_open_reports(db, row.id)
        job_context = fetch_job_context(db, song_id=row.id)
    return render_page(
        request,
        "song.html",
        form.get_status_code(),
        song=song,
        form=form,
        edited_fields=row.edited_fields,
        open_report_count=open_report_count,
        **job_context,
    )


def _parse_song_ids(form_data: FormData) -> set[UUID]:
    try:
        song_ids = {UUID(str(value)) for value in form_data.getlist("song_id")}
    except ValueError as error:
        raise InvalidInputError("song_id must be a UUID") from error
    if not song_ids:
        raise InvalidInputError("Select at least one song first")
    return song_ids
