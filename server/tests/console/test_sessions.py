from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from manjira.app import create_app
from manjira.cli import cli
from manjira.console.app import SESSION_COOKIE_NAME
from manjira.console.models import Operator, OperatorSession
from manjira.console.routers.sign_in import SIGN_IN_LIMIT
from tests.console.support import OPERATOR_EMAIL, ConsoleClient
from tests.ingest.support import update_all
from tests.support.factories import TEST_PASSWORD, count_rows


def run_create_operator(email, password):
    return CliRunner().invoke(cli, ["create-operator", email], input=f"{password}\n")


def get_cookie_attributes(client):
    _, *attributes = client.get("/console/sign-in").headers["set-cookie"].lower().split("; ")
    return set(attributes)


def test_email_is_matched_in_any_case(visitor):
    visitor.sign_in(email=" Operator@Example.com ")

    assert visitor.is_signed_in()


def test_wrong_password_is_refused_and_keeps_the_email(visitor):
    page = visitor.sign_in(password="wrong1234")

    assert page.response.status_code == 401
    assert page.find_form("email").values["email"] == OPERATOR_EMAIL


def test_listener_login_does_not_work(visitor, listener):
    visitor.sign_in(email=listener.email)

    assert not visitor.is_signed_in()


def test_operator_login_does_not_work_in_the_app(visitor):
    body = {"email": OPERATOR_EMAIL, "password": TEST_PASSWORD}

    assert visitor.http.post("/auth/login", json=body).status_code == 401


def test_sign_in_is_rate_limited(visitor):
    for _ in range(SIGN_IN_LIMIT.per_pair):
        visitor.sign_in(password="wrong1234")

    page = visitor.sign_in()

    assert page.response.status_code == 429
    assert "Too many attempts. Try again in" in page.text


def test_sign_in_returns_to_the_requested_page(visitor):
    sign_in_page = visitor.open_page("/songs?language=ta")

    page = visitor.submit_form(sign_in_page, email=OPERATOR_EMAIL, password=TEST_PASSWORD)

    assert page.response.url.raw_path == b"/console/songs?language=ta"


@pytest.mark.parametrize("next_path", ["https://other.example/", "//other.example/"])
def test_sign_in_never_redirects_to_another_host(visitor, next_path):
    response = visitor.post(
        "/sign-in",
        {"email": OPERATOR_EMAIL, "password": TEST_PASSWORD},
        params={"next": next_path},
        follow_redirects=False,
    )

    assert response.headers["location"].startswith("/console/")


def test_cookie_is_restricted(client):
    expected = {"httponly", "samesite=lax", "secure", "path=/console", "max-age=86400"}

    assert get_cookie_attributes(client) == expected


def test_cookie_is_not_secure_when_the_public_url_is_http(set_environment):
    set_environment(PUBLIC_URL="http://localhost:8000")

    assert "secure" not in get_cookie_attributes(TestClient(create_app()))


def test_copied_cookie_is_invalid_after_sign_out(console):
    cookie = console.http.cookies[SESSION_COOKIE_NAME]

    console.post("/sign-out")

    console.http.headers["Cookie"] = f"{SESSION_COOKIE_NAME}={cookie}"
    assert not console.is_signed_in()


def test_session_expires_on_the_server(console):
    update_all(OperatorSession, expires_at=datetime.now(UTC))

    assert not console.is_signed_in()


def test_create_operator_reads_a_piped_password(client):
    console = ConsoleClient(client)

    run_create_operator("New@Example.com", "pass word 12")

    console.sign_in("new@example.com", "pass word 12")
    assert console.is_signed_in()


def test_create_operator_resets_an_existing_password(visitor):
    run_create_operator(OPERATOR_EMAIL, "changed123")

    visitor.sign_in(password="changed123")
    assert visitor.is_signed_in()


def test_password_reset_ends_existing_sessions(console):
    run_create_operator(OPERATOR_EMAIL, "changed123")

    assert not console.is_signed_in()


@pytest.mark.parametrize(
    ("email", "password", "cause"),
    [("operator", TEST_PASSWORD, "email address"), (OPERATOR_EMAIL, "short", "8 to 64")],
)
def test_create_operator_refuses_invalid_input(email, password, cause):
    result = run_create_operator(email, password)

    assert (result.exit_code, count_rows(Operator)) == (1, 0)
    assert cause in result.output
