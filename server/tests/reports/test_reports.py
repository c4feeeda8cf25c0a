from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import update

from manjira.database import open_transaction
from manjira.reports.models import ProblemReport
from tests.support.factories import create_test_listener, create_test_song


@pytest.fixture
def song():
    return create_test_song()


def send_report(api, song_id, headers=None, **fields):
    body = {"songId": str(song_id), "type": "play", **fields}
    return api.post("/reports", json=body, headers=headers)


def set_report_status(status):
    with open_transaction() as db:
        db.execute(update(ProblemReport).values(status=status))


def test_acceptance_check_11_problem_report(api, song):
    send_report(api, song.id)

    response = send_report(api, song.id)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_report")


def test_concurrent_duplicates_create_one_report(api, song):
    with ThreadPoolExecutor(10) as executor:
        statuses = executor.map(lambda _: send_report(api, song.id).status_code, range(10))

    assert sorted(statuses) == [201] + [409] * 9


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [("in_progress", 409), ("resolved", 201), ("rejected", 201)]
)
def test_only_a_closed_report_can_be_repeated(api, song, status, expected_status_code):
    send_report(api, song.id)
    set_report_status(status)

    assert send_report(api, song.id).status_code == expected_status_code


def test_other_type_is_not_a_duplicate(api, song):
    send_report(api, song.id)

    assert send_report(api, song.id, type="quality").status_code == 201


@pytest.mark.parametrize(("length", "expected_status_code"), [(500, 201), (501, 422)])
def test_note_is_limited_to_500_characters(api, song, length, expected_status_code):
    assert send_report(api, song.id, note="क" * length).status_code == expected_status_code


def test_unknown_song_cannot_be_reported(api):
    assert send_report(api, uuid4()).status_code == 404


def test_list_shows_the_song_and_current_status(api, song):
    send_report(api, song.id)
    set_report_status("resolved")

    (report,) = api.get("/reports").json()["items"]

    assert (report["song"]["title"], report["status"]) == (song.title, "resolved")


def test_list_leaves_out_other_users_reports(api, song):
    send_report(api, song.id, headers=create_test_listener().headers).raise_for_status()

    assert api.get("/reports").json()["items"] == []
