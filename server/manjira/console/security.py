"""Dependencies that guard the console's routes.

No endpoint declares a `Form` or `File` parameter: FastAPI would read that body, whatever its size,
before it ran these checks.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from hmac import compare_digest
from http import HTTPStatus
from secrets import token_urlsafe
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from starlette.datastructures import FormData
from starlette.exceptions import HTTPException
from starlette.types import Message

from manjira.console.operators import is_session_valid
from manjira.database import open_reader
from manjira.media.audio import MAX_AUDIO_BYTES

MAX_ANONYMOUS_BODY_BYTES = 8000
MAX_TEXT_BODY_BYTES = 1_000_000
MAX_MULTIPART_BODY_BYTES = MAX_AUDIO_BYTES + MAX_TEXT_BODY_BYTES


class SignInRequiredError(Exception):
    pass


class BodyTooLargeError(HTTPException):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The body must be at most {max_bytes} bytes"
        )
        self.max_bytes = max_bytes


def get_csrf_token(request: Request) -> str:
    return str(request.session.setdefault("csrf_token", token_urlsafe()))


def require_operator(request: Request) -> UUID:
    """Return the id of the operator's session."""
    if "session_id" not in request.session:
        raise SignInRequiredError
    session_id = UUID(request.session["session_id"])
    with open_reader() as db:
        is_valid = is_session_valid(db, session_id)
    if not is_valid:
        request.session.clear()
        raise SignInRequiredError
    return session_id


OperatorSessionId = Annotated[UUID, Depends(require_operator)]


async def read_operator_form(
    request: Request, session_id: OperatorSessionId
) -> AsyncIterator[FormData]:
    """Authenticate any request; then read a POST's form and check its CSRF token."""
    if request.method != "POST":
        yield FormData()
        return
    is_multipart = request.headers.get("content-type", "").startswith("multipart/form-data")
    max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_TEXT_BODY_BYTES
    async with _open_form(request, max_bytes) as form_data:
        yield form_data


async def read_anonymous_form(request: Request) -> AsyncIterator[FormData]:
    async with _open_form(request, MAX_ANONYMOUS_BODY_BYTES) as form_data:
        yield form_data


OperatorFormData = Annotated[FormData, Depends(read_operator_form)]
AnonymousFormData = Annotated[FormData, Depends(read_anonymous_form)]


@asynccontextmanager
async def _open_form(request: Request, max_bytes: int) -> AsyncIterator[FormData]:
    declared_bytes = int(request.headers.get("content-length", 0))
    if declared_bytes > max_bytes:
        raise BodyTooLargeError(max_bytes)
    received_bytes = 0

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        if received_bytes > max_bytes:
            raise BodyTooLargeError(max_bytes)
        return message

    async with Request(request.scope, receive_within_limit).form() as form_data:
        submitted_token = str(form_data.get("csrf_token", "")).encode(errors="replace")
        if not compare_digest(submitted_token, get_csrf_token(request).encode()):
            raise HTTPException(HTTPStatus.FORBIDDEN, "csrf_token is missing or wrong")
        yield form_data
