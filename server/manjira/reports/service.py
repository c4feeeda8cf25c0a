"""A listener's problem reports."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from manjira.catalogue.queries import fetch_songs
from manjira.catalogue.song_service import get_song
from manjira.errors import ConflictError
from manjira.pagination import KeysetQuery, PageRequest
from manjira.reports import schemas
from manjira.reports.models import ProblemReport
from manjira.schemas import Page

_USER_REPORTS_QUERY = KeysetQuery(
    select(ProblemReport.__table__).where(ProblemReport.user_id == bindparam("user_id")),
    [ProblemReport.created_at, ProblemReport.id],
    is_descending=True,
)


def create_report(
    db: Session, user_id: UUID, request: schemas.CreateReportRequest
) -> schemas.ProblemReport:
    song = get_song(db, request.song_id)
    statement = (
        insert(ProblemReport)
        .values(user_id=user_id, song_id=song.id, type=request.type, note=request.note or None)
        .on_conflict_do_nothing()
        .returning(ProblemReport.__table__)
    )
    row = db.execute(statement).mappings().first()
    if row is None:
        raise ConflictError(
            "duplicate_report", f"An open report of type {request.type} exists for song {song.id}"
        )
    return schemas.ProblemReport.model_validate({**row, "song": song})


def list_user_reports(db: Session, user_id: UUID, page: PageRequest) -> Page[schemas.ProblemReport]:
    result = _USER_REPORTS_QUERY.fetch_page(db, page, user_id=user_id)
    rows = result["items"]
    songs_by_id = {song.id: song for song in fetch_songs(db, [row["song_id"] for row in rows])}
    result["items"] = [{**row, "song": songs_by_id[row["song_id"]]} for row in rows]
    return Page[schemas.ProblemReport].model_validate(result)
