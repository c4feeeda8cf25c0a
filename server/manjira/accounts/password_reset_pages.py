"""The pages behind the link in a reset mail."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from manjira.accounts.password_reset import is_reset_token_valid, reset_password
from manjira.accounts.passwords import hash_password, is_valid_password
from manjira.database import open_reader, open_transaction
from manjira.web.pages import render_page

router = APIRouter(prefix="/reset-password", include_in_schema=False)

FormText = Annotated[str, Form()]


@router.get("")
def show_reset_form(token: str = "") -> HTMLResponse:
    """Opening the link does not use up the token, because mail scanners open links too."""
    if not _check_token(token):
        return _render_expired_page()
    return render_page("reset_password.html", token=token)


@router.post("")
def submit_reset_form(
    token: FormText = "", password: FormText = "", confirmation: FormText = ""
) -> HTMLResponse:
    if not _check_token(token):
        return _render_expired_page()
    if not is_valid_password(password):
        return _render_invalid_form(token, "password")
    if confirmation != password:
        return _render_invalid_form(token, "confirmation")

    password_hash = hash_password(password)
    with open_transaction() as db:
        is_reset = reset_password(db, token, password_hash)
    return render_page("reset_password_done.html") if is_reset else _render_expired_page()


def _check_token(token: str) -> bool:
    with open_reader() as db:
        return is_reset_token_valid(db, token)


def _render_invalid_form(token: str, invalid_field: str) -> HTMLResponse:
    return render_page(
        "reset_password.html",
        HTTPStatus.UNPROCESSABLE_ENTITY,
        token=token,
        invalid_field=invalid_field,
    )


def _render_expired_page() -> HTMLResponse:
    return render_page("reset_password_expired.html", HTTPStatus.GONE)
