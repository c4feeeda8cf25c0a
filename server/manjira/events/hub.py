"""Delivery of the Redis channel's events to the sockets of one process."""

import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import anyio
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis

from manjira.events.schemas import EVENT_CHANNEL, ChannelMessage, Event

logger = logging.getLogger(__name__)

MAX_BUFFERED_EVENT_COUNT = 256
RECONNECT_DELAY_SEC = 1
CONNECT_TIMEOUT_SEC = 3
HEALTH_CHECK_INTERVAL_SEC = 15


class EventHub:
    """Holds the process's one subscription connection.

    A subscriber's stream ends whenever it may have missed an event. Its device then reconnects
    and refetches.
    """

    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._streams: defaultdict[UUID, set[MemoryObjectSendStream[Event]]] = defaultdict(set)
        self._connected = anyio.Event()

    async def run(self) -> None:
        while True:
            try:
                await self._receive_messages()
            except (RedisError, OSError) as error:
                if self._connected.is_set():
                    logger.warning("Lost the subscription to %s: %s", EVENT_CHANNEL, error)
                    self._connected = anyio.Event()
                self._close_streams()
                await anyio.sleep(RECONNECT_DELAY_SEC)

    async def wait_until_connected(self) -> None:
        await self._connected.wait()

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[MemoryObjectReceiveStream[Event]]:
        sender, receiver = anyio.create_memory_object_stream[Event](MAX_BUFFERED_EVENT_COUNT)
        self._streams[user_id].add(sender)
        try:
            with sender, receiver:
                yield receiver
        finally:
            self._streams[user_id].remove(sender)
            if not self._streams[user_id]:
                del self._streams[user_id]

    async def _receive_messages(self) -> None:
        redis = Redis.from_url(
            self._redis_url,
            socket_connect_timeout=CONNECT_TIMEOUT_SEC,
            health_check_interval=HEALTH_CHECK_INTERVAL_SEC,
        )
        try:
            pubsub = redis.pubsub()
            await pubsub.subscribe(EVENT_CHANNEL)
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SEC)
                if message and message["type"] == "subscribe":
                    # The client library can also resubscribe by itself, after a gap.
                    self._close_streams()
                    self._connected.set()
                elif message and message["type"] == "message":
                    self._dispatch_message(message["data"])
        finally:
            with anyio.CancelScope(shield=True):
                await redis.aclose()

    def _dispatch_message(self, data: bytes) -> None:
        try:
            message = ChannelMessage.model_validate_json(data)
        except ValidationError:
            # During a deployment, a newer process can publish an event type unknown to this one.
            logger.warning("Ignored an unrecognised message on %s", EVENT_CHANNEL)
            return
        for user_id in message.user_ids:
            for sender in self._streams.get(user_id, ()):
                try:
                    sender.send_nowait(message.event)
                except (anyio.WouldBlock, anyio.ClosedResourceError):
                    sender.close()

    def _close_streams(self) -> None:
        for senders in self._streams.values():
            for sender in senders:
                sender.close()
