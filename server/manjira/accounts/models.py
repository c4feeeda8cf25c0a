from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base, Counter, Timestamp, UuidPrimaryKey


class StreamQuality(StrEnum):
    AUTO = "auto"
    LOW = "low"
    HIGH = "high"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    stream_quality: Mapped[StreamQuality] = mapped_column(server_default=StreamQuality.AUTO)
    library_changed_at: Mapped[datetime] = mapped_column(server_default="epoch")
    created_at: Mapped[Timestamp]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its access, stream and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_token_hash: Mapped[str | None]
    refreshed_at: Mapped[Timestamp]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    parent_token_hash: Mapped[str | None]
    created_at: Mapped[Timestamp]


class PasswordResetRequest(Base):
    """A reset mail that is still to be sent. The email need not belong to an account."""

    __tablename__ = "password_reset_requests"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str]
    attempt_count: Mapped[Counter]
    next_attempt_at: Mapped[Timestamp]
    created_at: Mapped[Timestamp]


class PasswordResetToken(Base):
    __tablename__ = "password_reset_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
