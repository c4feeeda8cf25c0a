"""Responses that any listener may cache and revalidate."""

from hashlib import blake2b
from http import HTTPStatus

from fastapi import Request, Response
from pydantic import BaseModel
from pydantic_core import to_json


def build_cacheable_response(request: Request, content: BaseModel) -> Response:
    """Return `content` with an ETag, or 304 when the request already has that version."""
    body = to_json(content)
    etag = f'"{blake2b(body, digest_size=12).hexdigest()}"'
    # The ETag is weak because the body may then be compressed.
    headers = {"ETag": f"W/{etag}", "Cache-Control": "private, no-cache"}
    if etag in request.headers.get("if-none-match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
