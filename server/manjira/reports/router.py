from http import HTTPStatus

from fastapi import APIRouter

from manjira.accounts.dependencies import CurrentListener
from manjira.pagination import PageRequest
from manjira.parameters import DEFAULT_PAGE_SIZE, PageCursor, PageLimit
from manjira.reports import service
from manjira.reports.schemas import CreateReportRequest, ProblemReport
from manjira.schemas import Page

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=HTTPStatus.CREATED)
def create_report(body: CreateReportRequest, listener: CurrentListener) -> ProblemReport:
    """Answers 409 `duplicate_report` while the user has an open report of this song and type."""
    with listener.open_transaction() as db:
        return service.create_report(db, listener.user_id, body)


@router.get("")
def list_reports(
    listener: CurrentListener, limit: PageLimit = DEFAULT_PAGE_SIZE, cursor: PageCursor = None
) -> Page[ProblemReport]:
    """The user's own reports, newest first."""
    with listener.open_reader() as db:
        return service.list_user_reports(db, listener.user_id, PageRequest(limit, cursor))
