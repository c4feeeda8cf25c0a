"""Rendering of the public HTML pages and of mail."""

from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, select_autoescape

STATIC_DIRECTORY = Path(__file__).parent / "static"

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    # The reset page's URL holds its token.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

templates = Environment(loader=PackageLoader("manjira.web"), autoescape=select_autoescape())


def render_page(
    template_name: str, status_code: int = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    html = templates.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)
