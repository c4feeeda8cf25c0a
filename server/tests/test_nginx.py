"""deploy/nginx.conf, run by a real nginx in front of a real API process."""

import json
from uuid import uuid4

import httpx2
import pytest
from websockets.sync.client import connect

from manjira.accounts.router import FORGOT_LIMIT
from manjira.body_limit import MAX_BODY_BYTES
from manjira.catalogue.models import SongStatus
from manjira.config import get_settings
from manjira.media.paths import Bitrate, get_stream_path
from tests.support.factories import create_test_song, write_stream_file
from tests.support.infrastructure import find_free_port, start_http_server, wait_until
from tests.support.library import get_error
from tests.support.nginx import MEDIA_REDIRECT_PREFIX, start_nginx

AUDIO = bytes(range(256)) * 40


def build_unused_url():
    return f"http://127.0.0.1:{find_free_port()}"


def create_client(nginx, local_address="127.0.0.1"):
    transport = httpx2.HTTPTransport(verify=nginx.tls_context, local_address=local_address)
    return httpx2.Client(base_url=nginx.url, transport=transport, timeout=30)


def read_flushed_logs(nginx, http):
    marker_path = f"/{uuid4()}"
    http.get(marker_path)
    wait_until(lambda: f'"GET {marker_path}" ' in nginx.read_logs())
    return nginx.read_logs()


def request_reset_mail(http, **headers):
    return http.post("/auth/forgot", json={"email": "listener@example.com"}, headers=headers)


@pytest.fixture(scope="module")
def api_url():
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("MEDIA_REDIRECT_PREFIX", MEDIA_REDIRECT_PREFIX)
        with start_http_server() as url:
            yield url


@pytest.fixture(scope="module")
def nginx(api_url):
    with start_nginx([api_url], get_settings().media_directory) as server:
        yield server


@pytest.fixture(scope="module")
def nginx_without_api():
    with start_nginx([build_unused_url()], get_settings().media_directory) as server:
        yield server


@pytest.fixture
def http(nginx):
    with create_client(nginx) as client:
        yield client


@pytest.fixture
def song():
    song = create_test_song()
    write_stream_file(song.audio_hash, AUDIO)
    return song


@pytest.fixture
def build_stream_url(listener):
    return lambda song: f"/songs/{song.id}/stream?v=1&token={listener.stream_token}"


def test_api_leaves_the_audio_to_nginx(api_url, song, build_stream_url):
    response = httpx2.get(api_url + build_stream_url(song))

    assert response.content == b""
    assert response.headers["X-Accel-Redirect"].startswith(MEDIA_REDIRECT_PREFIX)


def test_stream_keeps_the_headers_of_the_api(http, song, build_stream_url):
    response = http.get(build_stream_url(song))

    assert response.content == AUDIO
    assert response.headers["Content-Type"] == "audio/mpeg"
    assert response.headers["Cache-Control"] == "private, max-age=86400, immutable"
    assert not {"X-Accel-Redirect", "Content-Encoding"} & {*map(str.title, response.headers)}


@pytest.mark.parametrize(
    ("byte_range", "expected_content"),
    [("0-1", AUDIO[:2]), ("10000-", AUDIO[10000:]), ("-100", AUDIO[-100:])],
    ids=["probe", "open-ended", "suffix"],
)
def test_range_is_206(http, song, build_stream_url, byte_range, expected_content):
    response = http.get(build_stream_url(song), headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, expected_content)


def test_range_past_the_end_is_416(http, song, build_stream_url):
    response = http.get(build_stream_url(song), headers={"Range": f"bytes={len(AUDIO)}-"})

    assert response.status_code == 416


def test_if_range_resumes_only_the_same_file(http, song, build_stream_url):
    url = build_stream_url(song)
    etags = [http.head(url).headers["ETag"], '"other"']

    responses = [http.get(url, headers={"Range": "bytes=0-1", "If-Range": etag}) for etag in etags]

    assert [response.status_code for response in responses] == [206, 200]


def test_head_gives_the_length_of_the_audio(http, song, build_stream_url):
    assert http.head(build_stream_url(song)).headers["Content-Length"] == str(len(AUDIO))


def test_withdrawn_song_is_410(http, build_stream_url):
    song = create_test_song(status=SongStatus.WITHDRAWN)
    write_stream_file(song.audio_hash, AUDIO)

    assert get_error(http.get(build_stream_url(song))) == (410, "song_withdrawn")


def test_stream_without_a_token_is_401(http, song):
    assert get_error(http.get(f"/songs/{song.id}/stream")) == (401, "invalid_token")


def test_missing_audio_file_is_503(http, build_stream_url):
    response = http.get(build_stream_url(create_test_song()))

    assert get_error(response) == (503, "service_unavailable")


def test_media_location_is_unreachable_from_outside(http, song):
    path = get_stream_path(song.audio_hash, Bitrate.HIGH)
    internal_url = f"{MEDIA_REDIRECT_PREFIX}{path.relative_to(get_settings().media_directory)}"

    assert http.get(internal_url).status_code == 404


def test_websocket_reaches_the_api(nginx, listener):
    url = f"{nginx.url.replace('https', 'wss')}/me/events"

    with connect(url, ssl=nginx.tls_context, proxy=None) as socket:
        socket.send(json.dumps({"accessToken": listener.access_token}))

        assert json.loads(socket.recv(timeout=30))["type"] == "ready"


def test_forwarded_header_from_a_client_does_not_change_its_address(http):
    for index in range(FORGOT_LIMIT.per_pair):
        request_reset_mail(http, **{"X-Forwarded-For": f"192.0.2.{index}"})

    response = request_reset_mail(http, **{"X-Forwarded-For": "192.0.2.200"})

    assert response.status_code == 429


def test_clients_are_limited_by_their_own_address(nginx, http):
    for _ in range(FORGOT_LIMIT.per_pair):
        request_reset_mail(http)

    with create_client(nginx, local_address="127.0.0.2") as other_client:
        assert request_reset_mail(other_client).status_code == 202


def test_oversized_body_is_413(http):
    response = http.post("/auth/login", content=bytes(MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


def test_console_upload_is_not_held_to_the_api_body_limit(nginx_without_api):
    with create_client(nginx_without_api) as client:
        response = client.post("/console/uploads", content=bytes(MAX_BODY_BYTES + 1))

    assert response.status_code == 503


def test_plain_http_redirects_to_https(nginx):
    response = httpx2.get(f"{nginx.redirect_url}/health")

    assert response.headers["Location"] == "https://127.0.0.1/health"


def test_requests_avoid_a_stopped_api_process(api_url):
    with (
        start_nginx([build_unused_url(), api_url], get_settings().media_directory) as nginx,
        create_client(nginx) as client,
    ):
        responses = [client.post("/auth/logout", json={"refreshToken": "x"}) for _ in range(6)]

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_stopped_api_is_503(nginx_without_api, method):
    with create_client(nginx_without_api) as client:
        response = client.request(method, "/me/favourites")

    assert get_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "2"


@pytest.mark.parametrize("nginx_fixture_name", ["nginx", "nginx_without_api"])
def test_logs_hold_no_token(request, nginx_fixture_name, song, build_stream_url):
    nginx = request.getfixturevalue(nginx_fixture_name)

    with create_client(nginx) as client:
        client.get(build_stream_url(song))
        client.get(build_stream_url(create_test_song()))
        client.post(build_stream_url(song), content=bytes(MAX_BODY_BYTES + 1))
        client.get("/reset-password?token=reset-token-value")
        log_text = read_flushed_logs(nginx, client)

    assert f'"GET /songs/{song.id}/stream"' in log_text
    assert "token=" not in log_text
