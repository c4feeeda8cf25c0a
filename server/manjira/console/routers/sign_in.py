"""The only routes that need no session."""

from http import HTTPStatus
from math import ceil

from fastapi import APIRouter, Request, Response

from manjira.accounts.dependencies import ClientAddress
from manjira.console.formatting import format_count
from manjira.console.forms import SignInForm
from manjira.console.operators import create_operator_session
from manjira.console.pages import get_return_path, redirect_to, render_page
from manjira.console.security import AnonymousFormData
from manjira.errors import RateLimitedError
from manjira.rate_limits import RateLimit

SIGN_IN_LIMIT = RateLimit("console_sign_in", per_pair=10, per_address=50, per_account=100)

router = APIRouter(prefix="/sign-in")


@router.get("")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in.html", form=SignInForm())


@router.post("")
def sign_in(request: Request, form_data: AnonymousFormData, address: ClientAddress) -> Response:
    form = SignInForm(form_data)

    def render_failure(status_code: int, message: str | None = None) -> Response:
        return render_page(request, "sign_in.html", status_code, form=form, message=message)

    if not form.validate():
        return render_failure(HTTPStatus.UNPROCESSABLE_ENTITY)
    email = form.email.data.lower()
    try:
        SIGN_IN_LIMIT.record_attempt(email, address)
    except RateLimitedError as error:
        delay = format_count(ceil(error.retry_after_sec / 60), "minute")
        response = render_failure(error.status_code, f"Too many attempts. Try again in {delay}.")
        response.headers.update(error.headers or {})
        return response

    session_id = create_operator_session(email, str(form.password.data))
    if session_id is None:
        return render_failure(HTTPStatus.UNAUTHORIZED, "That email or password isn't right.")
    SIGN_IN_LIMIT.clear_pair(email, address)
    # Clearing also replaces the CSRF token, which was issued before authentication.
    request.session.clear()
    request.session.update(session_id=str(session_id), email=email)
    return redirect_to(request, get_return_path(request, "/"))
