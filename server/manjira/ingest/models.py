from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base, Counter, Timestamp, UuidPrimaryKey


class SourceFile(Base):
    """An audio file's hash, valid while the file keeps its size and modification time."""

    __tablename__ = "source_files"

    path: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    modified_ns: Mapped[int] = mapped_column(BigInteger)
    audio_hash: Mapped[str]
    duration_sec: Mapped[int]


class ImportedSong(Base):
    """A song's identity as its source last stated it. Console edits do not change it."""

    __tablename__ = "imported_songs"

    song_id: Mapped[UUID] = mapped_column(
        ForeignKey("songs.id", ondelete="CASCADE"), primary_key=True
    )
    external_id: Mapped[str | None] = mapped_column(unique=True)
    # A digest of the album title and the song title.
    name_key: Mapped[str] = mapped_column(index=True)
    audio_hash: Mapped[str]
    source_path: Mapped[str | None] = mapped_column(index=True)


class ImportedAlbum(Base):
    """Maps a source's name for an album to the album, which the console may have renamed."""

    __tablename__ = "imported_albums"

    key: Mapped[str] = mapped_column(primary_key=True)
    collection_id: Mapped[UUID] = mapped_column(
        ForeignKey("albums.id", ondelete="CASCADE"), index=True
    )


class ImportedMovie(Base):
    __tablename__ = "imported_movies"

    key: Mapped[str] = mapped_column(primary_key=True)
    collection_id: Mapped[UUID] = mapped_column(
        ForeignKey("movies.id", ondelete="CASCADE"), index=True
    )


class ImportOutcome(StrEnum):
    ADDED = "added"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    DUPLICATE = "duplicate"


class UploadKind(StrEnum):
    NEW_SONG = "new_song"
    REPLACEMENT_AUDIO = "replacement_audio"


class UploadStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


PENDING_UPLOAD_STATUSES = (UploadStatus.QUEUED, UploadStatus.RUNNING)


class UploadJob(Base):
    __tablename__ = "upload_jobs"
    __table_args__ = (Index(None, "status", "created_at"), Index(None, "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[UploadKind]
    status: Mapped[UploadStatus] = mapped_column(server_default=UploadStatus.QUEUED)
    # The browser's name for the file, for display and as a fallback title only.
    file_name: Mapped[str]
    stored_name: Mapped[str]
    language: Mapped[str | None]
    album_id: Mapped[UUID | None] = mapped_column(ForeignKey("albums.id", ondelete="SET NULL"))
    movie_id: Mapped[UUID | None] = mapped_column(ForeignKey("movies.id", ondelete="SET NULL"))
    deity_id: Mapped[UUID | None] = mapped_column(ForeignKey("deities.id", ondelete="SET NULL"))
    # The song whose audio is replaced, or the song that a succeeded job produced.
    song_id: Mapped[UUID | None] = mapped_column(ForeignKey("songs.id", ondelete="CASCADE"))
    progress_percent: Mapped[Counter]
    attempt_count: Mapped[Counter]
    outcome: Mapped[ImportOutcome | None]
    failure_reason: Mapped[str | None]
    warning: Mapped[str | None]
    created_at: Mapped[Timestamp]
    finished_at: Mapped[datetime | None]
