"""Best-effort notification of a user's devices. Call each function after the commit.

Publishing happens on a background thread, so a Redis outage neither fails nor delays a write.
"""

import logging
import time
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from redis import RedisError

from manjira.events.schemas import EVENT_CHANNEL, ChannelMessage, Event, EventType, LibraryResource
from manjira.redis_client import get_redis

logger = logging.getLogger(__name__)

# Bounds the backlog while each attempt waits for a timeout.
MAX_QUEUE_TIME_SEC = 5

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="event-publisher")


def publish_library_changed(
    user_id: UUID, resource: LibraryResource, change_id: str | None
) -> None:
    _enqueue_event([user_id], Event(type=EventType.LIBRARY, resource=resource, change_id=change_id))


def publish_reports_changed(user_ids: Iterable[UUID]) -> None:
    _enqueue_event(user_ids, Event(type=EventType.REPORTS))


def publish_sessions_changed(user_id: UUID) -> None:
    """Make the user's sockets close if their session has been revoked."""
    _enqueue_event([user_id], Event(type=EventType.SESSIONS))


def _enqueue_event(user_ids: Iterable[UUID], event: Event) -> None:
    message = ChannelMessage(user_ids=list(set(user_ids)), event=event)
    _executor.submit(_publish_message, message, time.monotonic() + MAX_QUEUE_TIME_SEC)


def _publish_message(message: ChannelMessage, deadline: float) -> None:
    if time.monotonic() > deadline:
        return
    try:
        get_redis().publish(EVENT_CHANNEL, message.model_dump_json())
    except RedisError as error:
        logger.warning("Dropped a %s event: %s", message.event.type, error)
