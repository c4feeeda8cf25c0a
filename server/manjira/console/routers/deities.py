from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.orm import Session

from manjira.catalogue import deity_editing
from manjira.catalogue.models import Deity
from manjira.console import listings
from manjira.console.forms import DeityForm
from manjira.console.pages import redirect_to, render_page
from manjira.console.security import OperatorFormData
from manjira.database import open_reader, open_transaction
from manjira.errors import NotFoundError

router = APIRouter(prefix="/deities")


@router.get("")
def list_deities(request: Request) -> Response:
    with open_reader() as db:
        deities = listings.list_deities(db)
    return render_page(request, "deities.html", deities=deities)


@router.get("/new")
def show_new_deity(request: Request) -> Response:
    with open_reader() as db:
        form = DeityForm(db)
    return _render_form(request, form, None)


@router.post("/new")
def create_deity(request: Request, form_data: OperatorFormData) -> Response:
    with open_reader() as db:
        form = DeityForm(db, form_data)
        is_valid = _validate_form(db, form, None)
    if not is_valid:
        return _render_form(request, form, None)
    with open_transaction() as db:
        deity_editing.create_deity(db, form.get_values())
    return redirect_to(request, "/deities", f"Added {form.name.data}")


@router.get("/{deity_id}")
def show_deity(request: Request, deity_id: UUID) -> Response:
    with open_reader() as db:
        deity = _get_deity(db, deity_id)
        form = DeityForm(db, obj=deity)
    return _render_form(request, form, deity)


@router.post("/{deity_id}")
def save_deity(request: Request, deity_id: UUID, form_data: OperatorFormData) -> Response:
    with open_reader() as db:
        form = DeityForm(db, form_data)
        deity = _get_deity(db, deity_id)
        is_valid = _validate_form(db, form, deity_id)
    if not is_valid:
        return _render_form(request, form, deity)
    with open_transaction() as db:
        deity_editing.update_deity(db, deity_id, form.get_changes())
    return redirect_to(request, "/deities", f"Saved {form.name.data}")


@router.post("/{deity_id}/delete")
def delete_deity(request: Request, deity_id: UUID) -> Response:
    with open_transaction() as db:
        name = _get_deity(db, deity_id).name
        deity_editing.delete_deity(db, deity_id)
    return redirect_to(request, "/deities", f"Deleted {name}")


def _get_deity(db: Session, deity_id: UUID) -> Deity:
    deity = db.get(Deity, deity_id)
    if deity is None:
        raise NotFoundError("Deity", deity_id)
    return deity


def _validate_form(db: Session, form: DeityForm, deity_id: UUID | None) -> bool:
    if not form.validate():
        return False
    names_by_field = {
        form.name: [form.name.data],
        form.native_name: filter(None, [form.native_name.data]),
        form.alternative_names: form.alternative_names.data,
    }
    for field, names in names_by_field.items():
        if conflict := deity_editing.find_name_conflict(db, names, deity_id):
            name, deity = conflict
            field.errors.append(f"“{name}” is already a name of {deity.name}.")
    return not form.errors


def _render_form(request: Request, form: DeityForm, deity: Deity | None) -> Response:
    return render_page(request, "deity.html", form.get_status_code(), form=form, deity=deity)
