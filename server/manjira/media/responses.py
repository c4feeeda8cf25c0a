"""Responses that send stored audio."""

import logging
import re
from http import HTTPStatus
from pathlib import Path

import anyio
from fastapi import Request, Response
from starlette.responses import FileResponse
from starlette.types import Receive, Scope, Send

from manjira.config import get_settings
from manjira.errors import UnavailableError
from manjira.media.paths import Bitrate, get_relative_stream_path, get_stream_path

logger = logging.getLogger(__name__)

AUDIO_MEDIA_TYPE = "audio/mpeg"
MAX_BUFFERED_RANGE_BYTES = 256 * 1024

_BOUNDED_RANGE = re.compile(r"bytes=([0-9]{1,12})-([0-9]{1,12})")


class AudioFileResponse(FileResponse):
    """Stops reading the file when the player disconnects, which it does on every seek and skip."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_cancel_on_disconnect, receive, task_group.cancel_scope)
            await super().__call__(scope, receive, send)
            task_group.cancel_scope.cancel()


async def _cancel_on_disconnect(receive: Receive, cancel_scope: anyio.CancelScope) -> None:
    while (await receive())["type"] != "http.disconnect":
        pass
    cancel_scope.cancel()


def build_audio_response(
    request: Request, audio_hash: str, bitrate: Bitrate, *, is_immutable: bool
) -> Response:
    """Send the stream, with range support. This does file I/O, so call it from a sync endpoint."""
    headers = {
        "Cache-Control": "private, max-age=86400, immutable"
        if is_immutable
        else "private, no-cache"
    }
    if redirect_prefix := get_settings().media_redirect_prefix:
        relative_path = get_relative_stream_path(audio_hash, bitrate)
        headers["X-Accel-Redirect"] = redirect_prefix + relative_path
        return Response(media_type=AUDIO_MEDIA_TYPE, headers=headers)

    headers["ETag"] = f'"{audio_hash[:32]}-{bitrate.value}"'
    try:
        return _build_file_response(request, get_stream_path(audio_hash, bitrate), headers)
    except OSError as error:
        logger.error("Cannot read stream file: %s", error)
        raise UnavailableError("The song's audio file cannot be read") from error


def _build_file_response(request: Request, path: Path, headers: dict[str, str]) -> Response:
    stat_result = path.stat()
    byte_range = _get_short_range(request, stat_result.st_size)
    if not byte_range:
        return AudioFileResponse(
            path, media_type=AUDIO_MEDIA_TYPE, headers=headers, stat_result=stat_result
        )

    # FileResponse takes a thread hop to open, to seek, for each chunk and to close, which
    # together cost more than the rest of a short range's request.
    with path.open("rb") as file:
        file.seek(byte_range.start)
        content = file.read(len(byte_range))
    range_headers = {
        "Accept-Ranges": "bytes",
        "Content-Range": f"bytes {byte_range[0]}-{byte_range[-1]}/{stat_result.st_size}",
    }
    return Response(content, HTTPStatus.PARTIAL_CONTENT, headers | range_headers, AUDIO_MEDIA_TYPE)


def _get_short_range(request: Request, file_size: int) -> range | None:
    """Return the offsets of an unconditional GET for a few bytes, empty if it is unsatisfiable."""
    match = _BOUNDED_RANGE.fullmatch(request.headers.get("range", ""))
    if match is None or request.method != "GET" or "if-range" in request.headers:
        return None
    byte_range = range(int(match[1]), min(int(match[2]) + 1, file_size))
    return byte_range if len(byte_range) <= MAX_BUFFERED_RANGE_BYTES else None
