"""Albums and movies: lists, details, withdrawal and deletion."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response

from manjira.catalogue import item_editing
from manjira.catalogue.models import SongStatus
from manjira.console import listings
from manjira.console.formatting import format_count, get_language_name, join_details
from manjira.console.forms import AlbumForm, CollectionFilterForm, FilterForm
from manjira.console.pages import redirect_to, render_page
from manjira.console.routers.collection_sections import CollectionSection, Section
from manjira.console.routers.songs import describe_status_change
from manjira.console.security import OperatorFormData
from manjira.database import open_reader, open_transaction
from manjira.pagination import PageRequest

PICKER_OPTION_COUNT = 8

router = APIRouter(prefix="/{section_name}")


@router.get("")
def list_collections(request: Request, section: Section, cursor: str | None = None) -> Response:
    with open_reader() as db:
        filters = CollectionFilterForm(db, request.query_params)
        filters.raise_if_invalid()
        listing = listings.list_collections(
            db,
            section.kind,
            page=PageRequest(listings.PAGE_SIZE, cursor),
            query=filters.q.data,
            language=filters.language.data,
            is_newest_first=filters.sort.data == "added",
        )
    return render_page(
        request, "collections.html", section=section, filters=filters, listing=listing
    )


@router.get("/options")
def list_picker_options(request: Request, section: Section) -> list[dict[str, str]]:
    """Return the best matches of `q` or, without it, the newest collections."""
    with open_reader() as db:
        filters = FilterForm(db, request.query_params)
        filters.raise_if_invalid()
        listing = listings.list_collections(
            db,
            section.kind,
            page=PageRequest(PICKER_OPTION_COUNT),
            query=filters.q.data,
            is_newest_first=True,
        )
    return [
        {"id": str(item["id"]), "title": item["title"], "details": _describe_collection(item)}
        for item in listing.items
    ]


@router.get("/new")
def show_new_collection(request: Request, section: Section) -> Response:
    with open_reader() as db:
        form = section.form_class(db)
    return _render_form(request, section, form, None)


@router.post("/new")
def create_collection(request: Request, section: Section, form_data: OperatorFormData) -> Response:
    with open_reader() as db:
        form = section.form_class(db, form_data)
    if not form.validate():
        return _render_form(request, section, form, None)
    with open_transaction() as db:
        collection_id = item_editing.create_collection(db, section.kind, form.get_values())
    return redirect_to(
        request, f"/{section.name}/{collection_id}", f"{section.noun.title()} created"
    )


@router.get("/{collection_id}/details")
def show_collection_details(request: Request, section: Section, collection_id: UUID) -> Response:
    with open_reader() as db:
        collection = section.get_collection(db, collection_id)
        form = section.form_class(db, data=collection)
    return _render_form(request, section, form, collection)


@router.post("/{collection_id}/details")
def save_collection(
    request: Request, section: Section, collection_id: UUID, form_data: OperatorFormData
) -> Response:
    with open_reader() as db:
        form = section.form_class(db, form_data)
        collection = section.get_collection(db, collection_id)
    if not form.validate():
        return _render_form(request, section, form, collection)
    with open_transaction() as db:
        item_editing.update_items(db, section.kind.model, {collection_id: form.get_changes()})
    path = f"/{section.name}/{collection_id}/details"
    return redirect_to(request, path, f"{section.noun.title()} saved")


@router.post("/{collection_id}/status/{status}")
def change_collection_status(
    request: Request, section: Section, collection_id: UUID, status: SongStatus
) -> Response:
    with open_transaction() as db:
        song_count = item_editing.set_collection_status(db, section.kind, collection_id, status)
    toast = describe_status_change(song_count, status)
    return redirect_to(request, f"/{section.name}/{collection_id}", toast)


@router.post("/{collection_id}/delete")
def delete_collection(request: Request, section: Section, collection_id: UUID) -> Response:
    with open_transaction() as db:
        item_editing.delete_empty_collection(db, section.kind, collection_id)
    return redirect_to(request, f"/{section.name}", f"{section.noun.title()} deleted")


def _describe_collection(collection: dict[str, Any]) -> str:
    song_count = format_count(collection["song_count"], "song")
    return join_details([get_language_name(collection["language"]), collection["year"], song_count])


def _render_form(
    request: Request, section: CollectionSection, form: AlbumForm, collection: dict[str, Any] | None
) -> Response:
    return render_page(
        request,
        "collection_details.html",
        form.get_status_code(),
        section=section,
        collection=collection,
        form=form,
    )
