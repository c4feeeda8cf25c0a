"""Behaviour that only a real server process shows."""

import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import httpx2
import pytest

from manjira.database import POOL_SIZE
from tests.support.factories import TEST_PASSWORD, create_test_song, write_stream_file
from tests.support.infrastructure import SERVER_DIRECTORY, find_free_port, start_http_server


def test_log_holds_no_token_or_password(listener, tmp_path):
    song = create_test_song()
    write_stream_file(song.audio_hash, b"audio")
    log_path = tmp_path / "server.log"

    with log_path.open("w") as log, start_http_server(stdout=log, stderr=log) as base_url:
        httpx2.get(f"{base_url}/songs/{song.id}/stream?token={listener.stream_token}")
        httpx2.get(f"{base_url}/reset-password?token=reset-token-value")
        httpx2.get(f"{base_url}/me", headers=listener.headers)
        httpx2.post(
            f"{base_url}/auth/login", json={"email": listener.email, "password": TEST_PASSWORD}
        )

    log_text = log_path.read_text()
    secrets = [listener.stream_token, listener.access_token, "reset-token-value", TEST_PASSWORD]
    assert f"/songs/{song.id}/stream" in log_text
    assert [secret for secret in secrets if secret in log_text] == []


def test_stalled_streams_hold_no_database_connection(listener):
    song = create_test_song()
    write_stream_file(song.audio_hash, bytes(30_000_000))

    with start_http_server() as base_url, httpx2.Client() as http, ExitStack() as open_streams:
        stream_url = f"{base_url}/songs/{song.id}/stream?token={listener.stream_token}"
        for _ in range(POOL_SIZE * 2):
            open_streams.enter_context(http.stream("GET", stream_url)).raise_for_status()

        response = http.get(f"{base_url}/songs", headers=listener.headers)

    assert response.status_code == 200


def test_more_concurrent_requests_than_threads_and_connections_all_succeed(listener):
    request_count = 90
    with (
        start_http_server() as base_url,
        httpx2.Client(base_url=base_url, headers=listener.headers, timeout=60) as http,
        ThreadPoolExecutor(request_count) as executor,
    ):
        responses = list(
            executor.map(
                lambda _: http.patch("/me", json={"streamQuality": "low"}), range(request_count)
            )
        )

    assert {response.status_code for response in responses} == {200}


def test_unreachable_database_gives_503(monkeypatch, listener):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/manjira")

    with start_http_server() as base_url:
        response = httpx2.get(f"{base_url}/songs", headers=listener.headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("secret_key", ["", "too-short"])
def test_server_refuses_to_start_with_a_weak_secret_key(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    result = subprocess.run(
        [sys.executable, "-m", "manjira", "serve", "--port", str(find_free_port())],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert result.returncode == 1
    assert result.stderr.startswith("Environment variable SECRET_KEY")
