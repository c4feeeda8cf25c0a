"""Rendering of every console failure as a page, or as `{message}` for the console's scripts."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from manjira.console.pages import accepts_json, get_current_path, redirect_to, render_page
from manjira.console.security import BodyTooLargeError, SignInRequiredError
from manjira.error_handlers import DATABASE_UNAVAILABLE_ERRORS
from manjira.errors import ServiceError
from manjira.media.errors import STORAGE_FULL_ERRNOS

logger = logging.getLogger(__name__)

_TITLES: dict[int, str] = {
    403: "This page was out of date",
    404: "We couldn't find that",
    409: "That can't be done now",
    413: "That's too large",
    500: "Something went wrong",
    503: "Please try again shortly",
}
_DEFAULT_TITLE = "That didn't work"
_MESSAGES_BY_STATUS: dict[int, str] = {
    403: "Nothing was saved. Go back, reload the page and try again.",
    404: "It may have been deleted, or the link may be incomplete.",
    405: "This address can't be opened directly.",
}
_MESSAGES_BY_CODE = {
    "collection_not_empty": "It still has songs. Move them elsewhere, or withdraw them instead.",
    "duplicate_report": (
        "This listener has reported the same problem again, and that report is still open."
    ),
    "job_not_failed": "This upload has already been retried.",
}


def add_error_pages(app: FastAPI) -> None:
    app.exception_handler(SignInRequiredError)(_redirect_to_sign_in)
    app.exception_handler(BodyTooLargeError)(_render_body_too_large)
    app.exception_handler(HTTPException)(_render_http_error)
    app.exception_handler(ClientDisconnect)(_render_client_disconnect)
    app.exception_handler(ServiceError)(_render_service_error)
    app.exception_handler(RequestValidationError)(_render_validation_error)
    app.exception_handler(IntegrityError)(_render_integrity_error)
    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(_render_database_error)
    app.exception_handler(OSError)(_render_storage_error)
    app.exception_handler(Exception)(_render_unexpected_error)


def _render_error(
    request: Request, status_code: int, message: str, headers: Mapping[str, str] | None = None
) -> Response:
    if accepts_json(request):
        return JSONResponse({"message": message}, status_code, headers)
    title = _TITLES.get(status_code, _DEFAULT_TITLE)
    response = render_page(request, "error.html", status_code, title=title, message=message)
    response.headers.update(headers or {})
    return response


async def _redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
    if accepts_json(request):
        return _render_error(request, HTTPStatus.UNAUTHORIZED, "You're signed out. Sign in again.")
    path = get_current_path(request)
    has_return_path = request.method == "GET" and path != "/"
    query = f"?{urlencode({'next': path})}" if has_return_path else ""
    return redirect_to(request, f"/sign-in{query}")


async def _render_body_too_large(request: Request, error: BodyTooLargeError) -> Response:
    megabytes = error.max_bytes // 1_000_000
    limit = f"{megabytes} MB" if megabytes else f"{error.max_bytes // 1000} kB"
    return _render_error(request, error.status_code, f"At most {limit} can be sent at once.")


async def _render_http_error(request: Request, error: HTTPException) -> Response:
    message = _MESSAGES_BY_STATUS.get(error.status_code, error.detail)
    return _render_error(request, error.status_code, message, error.headers)


async def _render_client_disconnect(request: Request, error: ClientDisconnect) -> Response:
    return Response(status_code=HTTPStatus.BAD_REQUEST)


async def _render_service_error(request: Request, error: ServiceError) -> Response:
    message = _MESSAGES_BY_CODE.get(error.code) or _MESSAGES_BY_STATUS.get(error.status_code)
    return _render_error(request, error.status_code, message or f"{error.message}.", error.headers)


async def _render_validation_error(request: Request, error: RequestValidationError) -> Response:
    """Endpoints declare only path and query parameters, so the address is at fault."""
    return _render_error(request, HTTPStatus.NOT_FOUND, _MESSAGES_BY_STATUS[HTTPStatus.NOT_FOUND])


async def _render_integrity_error(request: Request, error: IntegrityError) -> Response:
    logger.warning("Console write conflicted: %s", error.orig)
    message = "Someone else changed this at the same moment. Go back, reload and try again."
    return _render_error(request, HTTPStatus.CONFLICT, message)


async def _render_database_error(request: Request, error: Exception) -> Response:
    logger.warning("Database unavailable: %s", str(error).partition("\n")[0])
    message = "The database isn't responding. Reload this page in a moment."
    return _render_error(request, HTTPStatus.SERVICE_UNAVAILABLE, message, {"Retry-After": "2"})


async def _render_storage_error(request: Request, error: OSError) -> Response:
    logger.error("Cannot store an upload: %s", error)
    cause = "its disk is full" if error.errno in STORAGE_FULL_ERRNOS else error.strerror
    message = f"The server couldn't store the file: {cause}."
    return _render_error(request, HTTPStatus.SERVICE_UNAVAILABLE, message)


async def _render_unexpected_error(request: Request, error: Exception) -> Response:
    message = "The server's log has the details. Please try again."
    return _render_error(request, HTTPStatus.INTERNAL_SERVER_ERROR, message)
