import pytest

from manjira.console.routers import reports as report_routes
from manjira.reports.models import ProblemReport
from manjira.reports.review import PREVIEW_REPORT_COUNT
from tests.console.support import create_test_report
from tests.support.factories import create_test_song, fetch_row


def create_reported_song(title, report_count, **columns):
    song = create_test_song(title)
    for _ in range(report_count):
        create_test_report(song, **columns)
    return song


def find_resolve_all_path(page):
    actions = page.list_attributes("formaction")
    return next(each for each in actions if "/reports/status/resolved" in each).removeprefix(
        "/console"
    )


def get_status(report):
    return fetch_row(ProblemReport, report.id).status


def test_most_reported_song_comes_first(console):
    create_reported_song("Twice", 2)
    create_reported_song("Thrice", 3, status="in_progress")
    create_reported_song("Once", 1)
    create_reported_song("Closed", 4, status="resolved")

    assert console.open_page("/reports").list_song_titles() == ["Thrice", "Twice", "Once"]


def test_closed_reports_have_their_own_lists(console):
    for status in ("open", "resolved", "rejected"):
        create_reported_song(status, 1, status=status)

    assert console.open_page("/reports", show="rejected").list_song_titles() == ["rejected"]


def test_groups_are_paged(console, monkeypatch):
    monkeypatch.setattr(report_routes, "GROUP_PAGE_SIZE", 1)
    create_reported_song("Twice", 2)
    create_reported_song("Once", 1)

    next_url = console.open_page("/reports").find_next_url()

    assert console.open_page(next_url).list_song_titles() == ["Once"]


def test_large_group_shows_its_notes_and_links_to_the_rest(console):
    song = create_reported_song("Aarti", 1, note="Stops halfway")
    for _ in range(PREVIEW_REPORT_COUNT):
        create_test_report(song)

    text = console.open_page("/reports").text

    assert "Stops halfway" in text
    assert f"See all {PREVIEW_REPORT_COUNT + 1} reports" in text


@pytest.mark.parametrize(
    ("status", "is_closed"), [("in_progress", False), ("resolved", True), ("rejected", True)]
)
def test_listener_sees_the_new_status(console, api, listener, status, is_closed):
    report = create_test_report(create_test_song(), listener)

    console.post(f"/reports/{report.id}/status/{status}")

    [item] = api.get("/reports").json()["items"]
    assert (item["status"], item["resolvedAt"] is not None) == (status, is_closed)


def test_change_is_published_after_the_commit(console, listener, monkeypatch):
    report = create_test_report(create_test_song(), listener)
    published = []
    monkeypatch.setattr(
        report_routes,
        "publish_reports_changed",
        lambda user_ids: published.append((user_ids, get_status(report))),
    )

    console.post(f"/reports/{report.id}/status/resolved")

    assert published == [([listener.id], "resolved")]


def test_resolving_a_group_leaves_closed_and_unseen_reports_alone(console):
    song = create_test_song()
    reports = [
        create_test_report(song, status=each) for each in ("rejected", "open", "in_progress")
    ]
    path = find_resolve_all_path(console.open_page("/reports"))
    reports.append(create_test_report(song))

    console.post(path)

    assert list(map(get_status, reports)) == ["rejected", "resolved", "resolved", "open"]


def test_reopening_clears_the_resolution_time(console):
    report = create_test_report(create_test_song())
    console.post(f"/reports/{report.id}/status/resolved")

    console.post(f"/reports/{report.id}/status/open")

    assert (get_status(report), fetch_row(ProblemReport, report.id).resolved_at) == ("open", None)


def test_reopening_is_refused_while_the_same_report_is_open(console, listener):
    song = create_test_song()
    closed_report = create_test_report(song, listener, status="resolved")
    create_test_report(song, listener)

    response = console.post(f"/reports/{closed_report.id}/status/open")

    assert (response.status_code, get_status(closed_report)) == (409, "resolved")
    assert "reported the same problem again" in response.text
