from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request, Response

from manjira.accounts.dependencies import StreamListener
from manjira.errors import NotFoundError
from manjira.media.paths import ArtworkSize, Bitrate, get_artwork_path
from manjira.media.responses import AUDIO_MEDIA_TYPE, build_audio_response
from manjira.media.service import get_playable_audio_hash

ARTWORK_MEDIA_TYPE = "image/webp"

router = APIRouter(tags=["media"])


@router.head("/songs/{song_id}/stream", include_in_schema=False)
@router.get(
    "/songs/{song_id}/stream",
    responses={status: {"content": {AUDIO_MEDIA_TYPE: {}}} for status in (200, 206)},
)
def stream_song(
    request: Request,
    listener: StreamListener,
    song_id: UUID,
    bitrate: Annotated[Bitrate, Query(alias="q")] = Bitrate.HIGH,
    audio_version: Annotated[int | None, Query(alias="v", ge=1, lt=2**31)] = None,
) -> Response:
    """Constant-bitrate MP3, with range requests. A URL with `v` always returns the same bytes."""
    audio_hash = get_playable_audio_hash(listener, song_id, audio_version)
    return build_audio_response(
        request, audio_hash, bitrate, is_immutable=audio_version is not None
    )


@router.head("/artwork/{artwork_hash}", include_in_schema=False)
@router.get("/artwork/{artwork_hash}", responses={200: {"content": {ARTWORK_MEDIA_TYPE: {}}}})
def get_artwork(
    artwork_hash: Annotated[str, Path(pattern=r"^[0-9a-f]{16,64}$")],
    size: ArtworkSize = ArtworkSize.CARD,
) -> Response:
    """Public, because lock screens and link previews load it without a token."""
    path = get_artwork_path(artwork_hash, size)
    try:
        content = path.read_bytes()
    except FileNotFoundError as error:
        raise NotFoundError("Artwork", artwork_hash) from error
    return Response(
        content,
        media_type=ARTWORK_MEDIA_TYPE,
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
