"""Rendering of every API failure as `{code, message}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from manjira.errors import ServiceError, UnavailableError

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

_CODES_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ServiceError)(_render_service_error)
    app.exception_handler(RequestValidationError)(_render_validation_error)
    app.exception_handler(HTTPException)(_render_http_error)
    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(_render_database_error)
    app.exception_handler(Exception)(_render_unexpected_error)


def _build_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


async def _render_service_error(request: Request, error: ServiceError) -> JSONResponse:
    return _build_response(error.status_code, error.code, error.message, error.headers)


async def _render_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # The rejected values are left out, because they may be passwords.
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()[:5]
    )
    return _build_response(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_error", message)


async def _render_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = _CODES_BY_STATUS.get(error.status_code, "bad_request")
    return _build_response(error.status_code, code, error.detail, error.headers)


async def _render_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", str(error).partition("\n")[0])
    return await _render_service_error(request, UnavailableError("The database is unavailable"))


async def _render_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return _build_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The request failed unexpectedly"
    )
