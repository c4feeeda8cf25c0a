"""Responses that send stored audio."""

import logging

import anyio
from fastapi import Response
from starlette.responses import FileResponse
from starlette.types import Receive, Scope, Send

from manjira.config import get_settings
from manjira.errors import UnavailableError
from manjira.media.paths import Bitrate, get_stream_path

logger = logging.getLogger(__name__)

AUDIO_MEDIA_TYPE = "audio/mpeg"


class AudioFileResponse(FileResponse):
    """Stops reading the file when the player disconnects, which it does on every seek and skip."""

    # Each chunk costs a thread hop, and each slow listener holds about one chunk in memory.
    chunk_size = 128 * 1024

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_cancel_on_disconnect, receive, task_group.cancel_scope)
            await super().__call__(scope, receive, send)
            task_group.cancel_scope.cancel()


async def _cancel_on_disconnect(receive: Receive, cancel_scope: anyio.CancelScope) -> None:
    while (await receive())["type"] != "http.disconnect":
        pass
    cancel_scope.cancel()


def build_audio_response(audio_hash: str, bitrate: Bitrate, *, is_immutable: bool) -> Response:
    """Send the stream, with range support. This does file I/O, so call it from a sync endpoint."""
    settings = get_settings()
    path = get_stream_path(audio_hash, bitrate)
    headers = {
        "Cache-Control": "private, max-age=86400, immutable"
        if is_immutable
        else "private, no-cache"
    }
    if settings.media_redirect_prefix is not None:
        relative_path = path.relative_to(settings.media_directory).as_posix()
        headers["X-Accel-Redirect"] = settings.media_redirect_prefix + relative_path
        return Response(media_type=AUDIO_MEDIA_TYPE, headers=headers)

    try:
        stat_result = path.stat()
    except OSError as error:
        logger.error("Cannot read stream file: %s", error)
        raise UnavailableError("The song's audio file cannot be read") from error
    headers["ETag"] = f'"{audio_hash[:32]}-{bitrate.value}"'
    return AudioFileResponse(
        path, media_type=AUDIO_MEDIA_TYPE, headers=headers, stat_result=stat_result
    )
