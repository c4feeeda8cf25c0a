"""Rendering of the console's pages, and its redirects."""

from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader

from manjira.console import formatting
from manjira.console.security import get_csrf_token
from manjira.web.pages import PAGE_HEADERS

CONSOLE_PATH = "/console"

_templates = Environment(
    loader=ChoiceLoader([PackageLoader("manjira.console"), PackageLoader("manjira.web")]),
    autoescape=True,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters.update(
    age=formatting.format_age,
    counted=formatting.format_count,
    date=formatting.format_date,
    details=formatting.join_details,
    duration=formatting.format_duration,
    failure=formatting.format_failure_reason,
    language_name=formatting.get_language_name,
    number=formatting.format_number,
    sentence=formatting.format_sentence,
)


def render_fragment(
    request: Request, template_name: str, status_code: int = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    """Render a template without consuming the pending toast."""

    def build_page_url(**parameters: object) -> str:
        query = {**request.query_params, **parameters}
        return "?" + urlencode({name: value for name, value in query.items() if value})

    html = _templates.get_template(f"console/{template_name}").render(
        context,
        request=request,
        current_path=get_current_path(request),
        csrf_token=get_csrf_token(request),
        build_page_url=build_page_url,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_page(
    request: Request, template_name: str, status_code: int = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    toast = request.session.pop("toast", None)
    return render_fragment(request, template_name, status_code, toast=toast, **context)


def redirect_to(request: Request, path: str, toast: str | None = None) -> RedirectResponse:
    """Redirect to `path` within the console. The next page shows `toast`."""
    if toast is not None:
        request.session["toast"] = toast
    return RedirectResponse(CONSOLE_PATH + path, HTTPStatus.SEE_OTHER, PAGE_HEADERS)


def get_current_path(request: Request) -> str:
    """Return the request's path within the console, with its query."""
    path = request.url.path.removeprefix(CONSOLE_PATH)
    return f"{path}?{request.url.query}" if request.url.query else path


def get_return_path(request: Request, default_path: str) -> str:
    """Return the `next` parameter. `redirect_to` prefixes it, so it cannot name another host."""
    path = request.query_params.get("next", "")
    return path if path.startswith("/") else default_path


def accepts_json(request: Request) -> bool:
    """The console's scripts ask for JSON, in which they also get errors."""
    return "application/json" in request.headers.get("accept", "")
