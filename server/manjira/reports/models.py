from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base, Timestamp, UuidPrimaryKey

MAX_NOTE_LENGTH = 500


class ReportType(StrEnum):
    LOAD = "load"
    PLAY = "play"
    WRONG_AUDIO = "wrong_audio"
    QUALITY = "quality"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    RESOLVED = "resolved"
    REJECTED = "rejected"


OPEN_STATUSES = (ReportStatus.OPEN, ReportStatus.IN_PROGRESS)


class ProblemReport(Base):
    __tablename__ = "problem_reports"
    __table_args__ = (
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", "note_length"),
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_problem_reports_open",
            "song_id",
            "user_id",
            "type",
            unique=True,
            postgresql_where=text("status IN ('open', 'in_progress')"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id"), index=True)
    type: Mapped[ReportType]
    note: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(server_default=ReportStatus.OPEN)
    created_at: Mapped[Timestamp]
    resolved_at: Mapped[datetime | None]
