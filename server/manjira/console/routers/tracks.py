"""The songs of an album or movie, and their order."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.orm import Session
from starlette.datastructures import FormData

from manjira.catalogue import schemas
from manjira.catalogue.collection_service import list_collection_songs
from manjira.catalogue.item_editing import update_items
from manjira.catalogue.models import Song
from manjira.console.forms import TrackForm
from manjira.console.pages import get_current_path, redirect_to, render_page
from manjira.console.routers.collection_sections import CollectionSection, Section
from manjira.console.security import OperatorFormData
from manjira.database import open_reader, open_transaction
from manjira.pagination import PageRequest
from manjira.schemas import Page

# Each track has three fields, and Starlette accepts 1,000 in a form.
TRACK_PAGE_SIZE = 300

router = APIRouter(prefix="/{section_name}/{collection_id}")


@router.get("")
def list_tracks(
    request: Request, section: Section, collection_id: UUID, cursor: str | None = None
) -> Response:
    with open_reader() as db:
        page = _fetch_tracks(db, section, collection_id, cursor)
        forms = {song.id: _build_form(db, song, FormData()) for song in page.items}
    return _render_tracks(request, section, collection_id, page, forms, HTTPStatus.OK)


@router.post("")
def save_track_order(
    request: Request,
    section: Section,
    collection_id: UUID,
    form_data: OperatorFormData,
    cursor: str | None = None,
) -> Response:
    with open_reader() as db:
        page = _fetch_tracks(db, section, collection_id, cursor)
        forms = {song.id: _build_form(db, song, form_data) for song in page.items}
    invalid_forms = [form for form in forms.values() if not form.validate()]
    if invalid_forms:
        status_code = HTTPStatus.UNPROCESSABLE_ENTITY
        return _render_tracks(request, section, collection_id, page, forms, status_code)
    with open_transaction() as db:
        update_items(db, Song, {song_id: form.get_changes() for song_id, form in forms.items()})
    return redirect_to(request, get_current_path(request), "Order saved")


def _fetch_tracks(
    db: Session, section: CollectionSection, collection_id: UUID, cursor: str | None
) -> Page[schemas.Song]:
    page_request = PageRequest(TRACK_PAGE_SIZE, cursor)
    return list_collection_songs(db, section.kind, collection_id, page_request)


def _build_form(db: Session, song: schemas.Song, form_data: FormData) -> TrackForm:
    """A song that joined the collection after the page was loaded keeps its numbers."""
    is_submitted = f"{song.id}-track_number" in form_data
    return TrackForm(db, form_data if is_submitted else None, prefix=str(song.id), obj=song)


def _render_tracks(
    request: Request,
    section: CollectionSection,
    collection_id: UUID,
    page: Page[schemas.Song],
    forms: dict[UUID, TrackForm],
    status_code: int,
) -> Response:
    with open_reader() as db:
        collection = section.get_collection(db, collection_id)
    return render_page(
        request,
        "collection_tracks.html",
        status_code,
        section=section,
        collection=collection,
        listing=page,
        forms=forms,
    )
