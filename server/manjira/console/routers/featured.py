"""The weekday defaults and festivals behind the featured card on the app's Home screen."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from manjira.catalogue import deity_editing, deity_service
from manjira.catalogue.models import Festival
from manjira.console import listings
from manjira.console.forms import WEEKDAY_FIELD_NAMES, FestivalForm, WeekdayForm
from manjira.console.pages import redirect_to, render_page
from manjira.console.security import OperatorFormData
from manjira.database import open_reader, open_transaction
from manjira.errors import NotFoundError
from manjira.pagination import PageRequest

# A festival is over only once its date has ended in the last time zone.
_LAST_TIME_ZONE_OFFSET = timedelta(hours=-12)

router = APIRouter(prefix="/featured")


@router.get("")
def show_featured(request: Request, past: bool = False, cursor: str | None = None) -> Response:
    first_date = (datetime.now(UTC) + _LAST_TIME_ZONE_OFFSET).date()
    with open_reader() as db:
        deity_ids = listings.get_weekday_deity_ids(db)
        form = WeekdayForm(db, data={WEEKDAY_FIELD_NAMES[day]: deity_ids[day] for day in deity_ids})
        deities = listings.list_deities(db)
        playable_deities = deity_service.list_deities(db, PageRequest(len(deities) + 1), None).items
        page = PageRequest(listings.PAGE_SIZE, cursor)
        festivals = listings.list_festivals(db, page, first_date, is_past=past)
    return render_page(
        request,
        "featured.html",
        form=form,
        deities_by_id={deity["id"]: deity for deity in deities},
        playable_deity_ids={deity.id for deity in playable_deities},
        listing=festivals,
        is_past=past,
    )


@router.post("/weekdays")
def save_weekdays(request: Request, form_data: OperatorFormData) -> Response:
    with open_transaction() as db:
        form = WeekdayForm(db, form_data)
        form.raise_if_invalid()
        changes = form.get_changes()
        for iso_weekday, field_name in WEEKDAY_FIELD_NAMES.items():
            if field_name in changes:
                deity_editing.set_weekday_feature(db, iso_weekday, changes[field_name])
    return redirect_to(request, "/featured", "Weekdays saved")


@router.get("/festivals/new")
def show_new_festival(request: Request) -> Response:
    with open_reader() as db:
        form = FestivalForm(db)
    return _render_form(request, form, None)


@router.post("/festivals/new")
def create_festival(request: Request, form_data: OperatorFormData) -> Response:
    with open_transaction() as db:
        form = FestivalForm(db, form_data)
        if not _validate_form(db, form, None):
            return _render_form(request, form, None)
        deity_editing.create_festival(db, form.get_values())
    return redirect_to(request, "/featured", "Festival added")


@router.get("/festivals/{festival_id}")
def show_festival(request: Request, festival_id: UUID) -> Response:
    with open_reader() as db:
        festival = _get_festival(db, festival_id)
        form = FestivalForm(db, obj=festival)
    return _render_form(request, form, festival)


@router.post("/festivals/{festival_id}")
def save_festival(request: Request, festival_id: UUID, form_data: OperatorFormData) -> Response:
    with open_transaction() as db:
        festival = _get_festival(db, festival_id)
        form = FestivalForm(db, form_data)
        if not _validate_form(db, form, festival_id):
            return _render_form(request, form, festival)
        deity_editing.update_festival(db, festival_id, form.get_changes())
    return redirect_to(request, "/featured", "Festival saved")


@router.post("/festivals/{festival_id}/delete")
def delete_festival(request: Request, festival_id: UUID) -> Response:
    with open_transaction() as db:
        deity_editing.delete_festival(db, festival_id)
    return redirect_to(request, "/featured", "Festival deleted")


def _get_festival(db: Session, festival_id: UUID) -> Festival:
    festival = db.get(Festival, festival_id)
    if festival is None:
        raise NotFoundError("Festival", festival_id)
    return festival


def _validate_form(db: Session, form: FestivalForm, festival_id: UUID | None) -> bool:
    if not form.validate():
        return False
    is_same_date = (Festival.falls_on == form.falls_on.data) & (Festival.id != festival_id)
    if other_name := db.scalar(select(Festival.name).where(is_same_date)):
        form.falls_on.errors.append(f"{other_name} is already on this date.")
    return not form.errors


def _render_form(request: Request, form: FestivalForm, festival: Festival | None) -> Response:
    status_code = form.get_status_code()
    return render_page(request, "festival.html", status_code, form=form, festival=festival)
