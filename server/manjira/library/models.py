from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import JSON, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base, Timestamp, UuidPrimaryKey

MAX_PLAYLIST_NAME_LENGTH = 60
MAX_PLAYLIST_COUNT = 200
MAX_PLAYLIST_SONG_COUNT = 500


class Playlist(Base):
    __tablename__ = "playlists"
    __table_args__ = (
        UniqueConstraint("user_id", "name_key"),
        CheckConstraint(
            f"char_length(name) BETWEEN 1 AND {MAX_PLAYLIST_NAME_LENGTH}", "name_length"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    # The case-folded name. PostgreSQL's lower() would depend on the database's locale.
    name_key: Mapped[str]
    # Counts renames and moves. Adding and removing songs merge, so they leave it unchanged.
    version: Mapped[int] = mapped_column(server_default="1")
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class PlaylistItem(Base):
    __tablename__ = "playlist_items"
    __table_args__ = (Index(None, "playlist_id", "position"),)

    playlist_id: Mapped[UUID] = mapped_column(
        ForeignKey("playlists.id", ondelete="CASCADE"), primary_key=True
    )
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id"), primary_key=True)
    # Ascending within a playlist, possibly with gaps.
    position: Mapped[int]
    added_at: Mapped[Timestamp]


class Favourite(Base):
    __tablename__ = "favourites"
    __table_args__ = (Index(None, "user_id", "added_at", "song_id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id"), primary_key=True)
    added_at: Mapped[Timestamp]


class IdempotencyRecord(Base):
    """The response to a write that carried an Idempotency-Key, committed with that write."""

    __tablename__ = "idempotency_records"
    __table_args__ = (Index(None, "created_at"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    response: Mapped[JsonValue] = mapped_column(JSON, nullable=False)
    created_at: Mapped[Timestamp]
