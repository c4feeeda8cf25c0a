"""The WebSocket at /me/events.

The client's first message is `{"accessToken": ...}`, which keeps the token out of URLs and logs.
The server answers `{"type": "ready"}` once no later event can be missed. Close code 4401 asks for
a new token, and 1013 for a later attempt.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy import Interval, func, select, type_coerce
from sqlalchemy.exc import SQLAlchemyError

from manjira.accounts.dependencies import Listener
from manjira.accounts.models import User
from manjira.accounts.tokens import TokenClaims, TokenPurpose, decode_token
from manjira.config import get_settings
from manjira.errors import UnauthorizedError
from manjira.events.hub import EventHub
from manjira.events.schemas import AuthenticationMessage, Event, EventType

CLOSE_CODE_UNAUTHENTICATED = 4401
HANDSHAKE_TIMEOUT_SEC = 10


@asynccontextmanager
async def run_event_hub(_app: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    hub = EventHub(get_settings().redis_url)
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(hub.run)
        yield {"event_hub": hub}
        tasks.cancel_scope.cancel()


router = APIRouter(tags=["events"], lifespan=run_event_hub)


@router.websocket("/me/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await websocket.close(await _serve_socket(websocket, websocket.state.event_hub))


async def _serve_socket(websocket: WebSocket, hub: EventHub) -> int:
    """Return the close code, or raise WebSocketDisconnect if the client closes first."""
    try:
        with anyio.fail_after(HANDSHAKE_TIMEOUT_SEC):
            message = AuthenticationMessage.model_validate_json(await _receive_text(websocket))
            claims = decode_token(TokenPurpose.ACCESS, message.access_token)
            await hub.wait_until_connected()
        with anyio.move_on_after((claims.expires_at - datetime.now(UTC)).total_seconds()):
            await _forward_until_disconnect(websocket, hub, claims)
            return status.WS_1013_TRY_AGAIN_LATER
        return CLOSE_CODE_UNAUTHENTICATED
    except (UnauthorizedError, ValidationError):
        return CLOSE_CODE_UNAUTHENTICATED
    except (TimeoutError, SQLAlchemyError):
        return status.WS_1013_TRY_AGAIN_LATER


async def _forward_until_disconnect(
    websocket: WebSocket, hub: EventHub, claims: TokenClaims
) -> None:
    tasks = [
        asyncio.create_task(_forward_events(websocket, hub, claims)),
        asyncio.create_task(_discard_messages(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()


async def _forward_events(websocket: WebSocket, hub: EventHub, claims: TokenClaims) -> None:
    async def forward_event(event: Event) -> None:
        await run_in_threadpool(_require_session, claims)
        if event.type != EventType.SESSIONS:
            await websocket.send_text(event.model_dump_json(exclude_none=True))

    with hub.subscribe(claims.user_id) as events:
        ready_event = await run_in_threadpool(_build_ready_event, claims)
        await websocket.send_text(ready_event.model_dump_json(exclude_none=True))
        async for event in events:
            await forward_event(event)


def _build_ready_event(claims: TokenClaims) -> Event:
    with Listener(claims.user_id, claims.session_id).open_reader() as db:
        elapsed = type_coerce(func.now() - User.library_changed_at, Interval)
        unchanged_for = db.scalar(select(elapsed).where(User.id == claims.user_id))
    unchanged_sec = int(unchanged_for.total_seconds()) if unchanged_for else 0
    return Event(type=EventType.READY, library_unchanged_sec=unchanged_sec)


def _require_session(claims: TokenClaims) -> None:
    # Opening the reader raises UnauthorizedError if the session has been revoked.
    with Listener(claims.user_id, claims.session_id).open_reader():
        pass


async def _discard_messages(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
