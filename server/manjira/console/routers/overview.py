from fastapi import APIRouter, Request, Response

from manjira.console.listings import list_songs
from manjira.console.operators import delete_operator_session
from manjira.console.pages import redirect_to, render_page
from manjira.console.security import OperatorSessionId
from manjira.console.totals import list_language_totals
from manjira.database import open_reader, open_transaction
from manjira.ingest.uploads import count_upload_jobs
from manjira.pagination import PageRequest
from manjira.reports.review import count_open_reports

NEWEST_SONG_COUNT = 6

router = APIRouter()


@router.get("/")
def show_overview(request: Request) -> Response:
    with open_reader() as db:
        totals = list_language_totals(db)
        open_report_count = count_open_reports(db)
        job_counts = count_upload_jobs(db)
        newest_songs = list_songs(db, page=PageRequest(NEWEST_SONG_COUNT)).items
    return render_page(
        request,
        "overview.html",
        totals=totals,
        open_report_count=open_report_count,
        job_counts=job_counts,
        newest_songs=newest_songs,
    )


@router.post("/sign-out")
def sign_out(request: Request, session_id: OperatorSessionId) -> Response:
    with open_transaction() as db:
        delete_operator_session(db, session_id)
    request.session.clear()
    return redirect_to(request, "/sign-in")
