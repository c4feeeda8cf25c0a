"""The operator's side of problem reports.

Each write returns the ids of the users whose reports changed. Pass them to
`manjira.events.publisher.publish_reports_changed` after the commit.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, case, func, null, select, text, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from manjira.catalogue import schemas
from manjira.catalogue.queries import fetch_songs
from manjira.database import fetch_rows
from manjira.errors import ConflictError, NotFoundError
from manjira.pagination import KeysetQuery, PageRequest
from manjira.reports.models import OPEN_STATUSES, ProblemReport, ReportStatus

PREVIEW_REPORT_COUNT = 5

# A literal, because a prepared statement cannot match a bound value to a partial index.
_IS_OPEN = text("problem_reports.status IN ('open', 'in_progress')")

_SONG_REPORTS_QUERY = KeysetQuery(
    select(ProblemReport.__table__).where(ProblemReport.song_id == bindparam("song_id")),
    [ProblemReport.created_at, ProblemReport.id],
    is_descending=True,
)


@dataclass(frozen=True)
class ReportGroup:
    song: schemas.Song
    report_count: int
    newest_created_at: datetime
    # At most PREVIEW_REPORT_COUNT, those with a note first.
    reports: list[dict[str, Any]]


def count_open_reports(db: Session, song_id: UUID | None = None) -> int:
    statement = select(func.count()).select_from(ProblemReport).where(_IS_OPEN)
    if song_id is not None:
        statement = statement.where(ProblemReport.song_id == song_id)
    return db.scalars(statement).one()


def list_report_groups(
    db: Session, status: ReportStatus, *, limit: int, offset: int
) -> list[ReportGroup]:
    """Group reports by song: open ones most reported first, closed ones last closed first.

    The status `open` includes reports that are in progress.
    """
    is_open = status is ReportStatus.OPEN
    has_status = _IS_OPEN if is_open else ProblemReport.status == status
    newest_created_at = func.max(ProblemReport.created_at)
    rank = func.count() if is_open else func.max(ProblemReport.resolved_at)
    groups = db.execute(
        select(ProblemReport.song_id, func.count(), newest_created_at)
        .where(has_status)
        .group_by(ProblemReport.song_id)
        .order_by(rank.desc(), newest_created_at.desc(), ProblemReport.song_id)
        .limit(limit)
        .offset(offset)
    ).all()
    song_ids = [song_id for song_id, *_ in groups]

    row_number = func.row_number().over(
        partition_by=ProblemReport.song_id,
        order_by=(ProblemReport.note.is_(None), ProblemReport.created_at.desc()),
    )
    numbered = (
        select(ProblemReport.__table__, row_number.label("row_number"))
        .where(has_status, ProblemReport.song_id.in_(song_ids))
        .subquery()
    )
    previews = select(numbered).where(numbered.c.row_number <= PREVIEW_REPORT_COUNT)
    reports_by_song_id = defaultdict(list)
    for report in fetch_rows(db, previews.order_by(numbered.c.row_number)):
        reports_by_song_id[report["song_id"]].append(report)
    return [
        ReportGroup(song, report_count, created_at, reports_by_song_id[song.id])
        for song, (_, report_count, created_at) in zip(
            fetch_songs(db, song_ids), groups, strict=True
        )
    ]


def list_song_reports(db: Session, song_id: UUID, page: PageRequest) -> dict[str, Any]:
    return _SONG_REPORTS_QUERY.fetch_page(db, page, song_id=song_id)


def set_report_status(db: Session, report_id: UUID, status: ReportStatus) -> Sequence[UUID]:
    try:
        user_ids = _set_status(db, ProblemReport.id == report_id, status)
    except IntegrityError as error:
        raise ConflictError(
            "duplicate_report",
            f"The author of report {report_id} has another open report of its song and type",
        ) from error
    if not user_ids:
        raise NotFoundError("Report", report_id)
    return user_ids


def set_open_reports_status(
    db: Session, song_id: UUID, status: ReportStatus, created_until: datetime
) -> Sequence[UUID]:
    """Leave reports created after `created_until` alone: the operator has not seen them."""
    is_selected = (
        (ProblemReport.song_id == song_id)
        & ProblemReport.status.in_(OPEN_STATUSES)
        & (ProblemReport.created_at <= created_until)
    )
    return _set_status(db, is_selected, status)


def _set_status(
    db: Session, condition: ColumnElement[bool], status: ReportStatus
) -> Sequence[UUID]:
    closed_at = case((ProblemReport.status == status, ProblemReport.resolved_at), else_=func.now())
    statement = (
        update(ProblemReport)
        .where(condition)
        .values(status=status, resolved_at=null() if status in OPEN_STATUSES else closed_at)
        .returning(ProblemReport.user_id)
    )
    return db.connection().scalars(statement).all()
