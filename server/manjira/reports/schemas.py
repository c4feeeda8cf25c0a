from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from manjira.catalogue.schemas import Song
from manjira.reports.models import MAX_NOTE_LENGTH, ReportStatus, ReportType
from manjira.schemas import NormaliseText, Schema


class CreateReportRequest(Schema):
    song_id: UUID
    type: ReportType
    note: Annotated[str, Field(max_length=MAX_NOTE_LENGTH), NormaliseText] | None = None


class ProblemReport(Schema):
    id: UUID
    song_id: UUID
    song: Song
    type: ReportType
    note: str | None
    status: ReportStatus
    created_at: datetime
    resolved_at: datetime | None
