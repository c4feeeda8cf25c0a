"""Every route is taken from the application, so that a new one cannot be forgotten here."""

import re
from uuid import uuid4

import anyio
import pytest

from manjira.console import security
from manjira.console.app import SESSION_COOKIE_NAME, create_console
from tests.console.support import JSON_HEADERS

PATH_VALUES = {"section_name": "albums", "status": "withdrawn"}


def fill_path(path):
    return re.sub(r"{(\w+)}", lambda match: PATH_VALUES.get(match[1], str(uuid4())), path)


ROUTES = [
    (method.upper(), path)
    for path, operations in create_console().openapi()["paths"].items()
    for method in operations
]
GUARDED_ROUTES = [route for route in ROUTES if route[1] != "/sign-in"]
POST_PATHS = [path for method, path in ROUTES if method == "POST"]


def get_redirect_path(response):
    return response.status_code, response.headers.get("location", "").partition("?")[0]


@pytest.mark.parametrize(("method", "path"), GUARDED_ROUTES)
def test_route_refuses_an_anonymous_visitor(visitor, method, path):
    response = visitor.http.request(
        method,
        f"/console{fill_path(path)}",
        data={"csrf_token": visitor.get_csrf_token()},
        follow_redirects=False,
    )

    assert get_redirect_path(response) == (303, "/console/sign-in")


@pytest.mark.parametrize(("method", "path"), GUARDED_ROUTES)
def test_route_refuses_a_listener(client, listener, method, path):
    headers = listener.headers | {"Cookie": f"{SESSION_COOKIE_NAME}={listener.access_token}"}

    response = client.request(
        method, f"/console{fill_path(path)}", headers=headers, follow_redirects=False
    )

    assert get_redirect_path(response) == (303, "/console/sign-in")


@pytest.mark.parametrize("path", POST_PATHS)
def test_post_refuses_a_missing_csrf_token(console, path):
    response = console.http.post(f"/console{fill_path(path)}", data={"title": "Aarti"})

    assert response.status_code == 403


@pytest.mark.parametrize("token", ["", "wrong", "गलत"])
def test_post_refuses_a_wrong_csrf_token(console, token):
    assert console.post("/sign-out", {"csrf_token": token}).status_code == 403


def test_post_refuses_the_csrf_token_from_before_sign_in(visitor):
    earlier_token = visitor.get_csrf_token()
    visitor.sign_in()

    assert visitor.post("/sign-out", {"csrf_token": earlier_token}).status_code == 403


def test_script_without_a_session_gets_401(client):
    assert client.post("/console/uploads", headers=JSON_HEADERS).status_code == 401


def test_anonymous_upload_body_is_never_read():
    sent_messages = []
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/uploads",
        "query_string": b"",
        "headers": [(b"content-type", b"multipart/form-data; boundary=x")],
    }

    async def receive():
        pytest.fail("The request body was read")

    async def send(message):
        sent_messages.append(message)

    anyio.run(create_console(), scope, receive, send)

    assert sent_messages[0]["status"] == 303


def test_large_anonymous_body_gets_413(visitor):
    response = visitor.post("/sign-in", {"email": "a" * security.MAX_ANONYMOUS_BODY_BYTES})

    assert response.status_code == 413


def test_body_without_a_declared_length_is_limited_too(console):
    chunks = iter([b"title=" + b"a" * security.MAX_TEXT_BODY_BYTES])
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    response = console.http.post("/console/albums/new", content=chunks, headers=headers)

    assert response.status_code == 413


def test_oversized_upload_names_the_limit(console, monkeypatch):
    monkeypatch.setattr(security, "MAX_MULTIPART_BODY_BYTES", 2_000_000)

    response = console.post("/uploads", files={"file": ("long.mp3", bytes(2_000_001))})

    assert response.status_code == 413
    assert "At most 2 MB" in response.text
