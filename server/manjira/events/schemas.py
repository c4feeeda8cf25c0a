"""Messages of the WebSocket and of the Redis channel. An event names what to refetch."""

from enum import StrEnum
from uuid import UUID

from manjira.schemas import Schema

EVENT_CHANNEL = "manjira:events"


class LibraryResource(StrEnum):
    PLAYLISTS = "playlists"
    FAVOURITES = "favourites"
    RATINGS = "ratings"
    REACTIONS = "reactions"


class EventType(StrEnum):
    READY = "ready"
    LIBRARY = "library"
    REPORTS = "reports"
    # Not forwarded: it only makes the user's sockets recheck their sessions.
    SESSIONS = "sessions"


class Event(Schema):
    type: EventType
    resource: LibraryResource | None = None
    # The write's Idempotency-Key, by which a device recognises its own change.
    change_id: str | None = None
    # In `ready`: lets a device skip the refetch when its copy is newer than the last change.
    library_unchanged_sec: int | None = None


class ChannelMessage(Schema):
    user_ids: list[UUID]
    event: Event


class AuthenticationMessage(Schema):
    access_token: str
