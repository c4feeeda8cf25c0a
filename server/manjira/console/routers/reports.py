from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter, Request, Response
from pydantic import AwareDatetime

from manjira.catalogue.song_service import get_song
from manjira.console.formatting import format_count
from manjira.console.listings import PAGE_SIZE, Listing
from manjira.console.pages import get_return_path, redirect_to, render_page
from manjira.console.routers.uploads import PageNumber
from manjira.database import open_reader, open_transaction
from manjira.events.publisher import publish_reports_changed
from manjira.pagination import PageRequest
from manjira.reports import review
from manjira.reports.models import ReportStatus

GROUP_PAGE_SIZE = 20

_STATUS_VERBS = {
    ReportStatus.OPEN: "reopened",
    ReportStatus.IN_PROGRESS: "marked in progress",
    ReportStatus.RESOLVED: "resolved",
    ReportStatus.REJECTED: "rejected",
}

router = APIRouter()


@router.get("/reports")
def list_report_groups(
    request: Request, show: ReportStatus = ReportStatus.OPEN, page: PageNumber = 1
) -> Response:
    with open_reader() as db:
        groups = review.list_report_groups(
            db, show, limit=GROUP_PAGE_SIZE + 1, offset=(page - 1) * GROUP_PAGE_SIZE
        )
        open_report_count = review.count_open_reports(db)
    return render_page(
        request,
        "reports.html",
        groups=groups[:GROUP_PAGE_SIZE],
        open_report_count=open_report_count,
        shown_status=show,
        page_number=page,
        has_next_page=len(groups) > GROUP_PAGE_SIZE,
    )


@router.post("/reports/{report_id}/status/{status}")
def change_report_status(request: Request, report_id: UUID, status: ReportStatus) -> Response:
    with open_transaction() as db:
        user_ids = review.set_report_status(db, report_id, status)
    return _announce_change(request, user_ids, status)


@router.get("/songs/{song_id}/reports")
def list_song_reports(request: Request, song_id: UUID, cursor: str | None = None) -> Response:
    with open_reader() as db:
        song = get_song(db, song_id)
        listing = Listing(**review.list_song_reports(db, song_id, PageRequest(PAGE_SIZE, cursor)))
    return render_page(request, "song_reports.html", song=song, listing=listing)


@router.post("/songs/{song_id}/reports/status/{status}")
def change_open_reports_status(
    request: Request, song_id: UUID, status: ReportStatus, created_until: AwareDatetime
) -> Response:
    with open_transaction() as db:
        user_ids = review.set_open_reports_status(db, song_id, status, created_until)
    return _announce_change(request, user_ids, status)


def _announce_change(request: Request, user_ids: Sequence[UUID], status: ReportStatus) -> Response:
    publish_reports_changed(user_ids)
    toast = f"{format_count(len(user_ids), 'report')} {_STATUS_VERBS[status]}"
    return redirect_to(request, get_return_path(request, "/reports"), toast)
