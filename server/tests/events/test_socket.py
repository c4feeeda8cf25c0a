import json
from contextlib import ExitStack, contextmanager
from datetime import timedelta
from threading import Event

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from manjira.accounts import tokens
from manjira.events import publisher
from manjira.events.schemas import EVENT_CHANNEL
from manjira.library import writes
from manjira.library.models import Playlist
from manjira.redis_client import get_redis
from tests.support.factories import count_rows, create_test_listener, create_test_session
from tests.support.infrastructure import start_http_server, wait_until
from tests.support.library import create_song_ids, post_playlist

RECEIVE_TIMEOUT_SEC = 20
REPORTS_EVENT = {"type": "reports"}


@pytest.fixture(scope="module")
def socket_url(environment):
    """A second server process, so that every event of these tests crosses Redis."""
    with start_http_server() as base_url:
        yield f"{base_url.replace('http', 'ws')}/me/events"


def receive_event(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SEC))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_event(socket)
    return closed.value.rcvd.code


@contextmanager
def open_socket(socket_url, access_token):
    with connect(socket_url, proxy=None) as socket:
        socket.send(json.dumps({"accessToken": access_token}))
        yield socket


@contextmanager
def open_ready_socket(socket_url, access_token):
    with open_socket(socket_url, access_token) as socket:
        assert receive_event(socket)["type"] == "ready"
        yield socket


@pytest.fixture
def socket(socket_url, listener):
    with open_ready_socket(socket_url, listener.access_token) as ready_socket:
        yield ready_socket


def test_ready_event_reports_the_time_since_the_last_library_change(api, socket_url, listener):
    def read_unchanged_sec():
        with open_socket(socket_url, listener.access_token) as socket:
            return receive_event(socket)["libraryUnchangedSec"]

    before_write_sec = read_unchanged_sec()
    api.post("/me/playlists", json={"name": "Aarti"})

    assert read_unchanged_sec() < 3600 < before_write_sec


@pytest.mark.parametrize(
    ("resource", "method", "path", "body"),
    [
        ("playlists", "POST", "/me/playlists", {"name": "Aarti"}),
        ("favourites", "PUT", "/me/favourites/{}", None),
        ("ratings", "PUT", "/me/ratings/{}", {"stars": 4}),
        ("reactions", "PUT", "/me/reactions/song/{}", {"value": "like"}),
    ],
)
def test_write_reaches_a_socket_on_another_process(api, socket, resource, method, path, body):
    url = path.format(*create_song_ids(1))

    api.request(method, url, json=body, headers={"Idempotency-Key": "change-1"})

    expected_event = {"type": "library", "resource": resource, "changeId": "change-1"}
    assert receive_event(socket) == expected_event


def test_event_reaches_every_device_of_the_user(socket_url, socket, listener):
    other_device = create_test_session(listener.id)
    with open_ready_socket(socket_url, other_device.access_token) as other_socket:
        publisher.publish_reports_changed([listener.id])

        assert [receive_event(socket), receive_event(other_socket)] == [REPORTS_EVENT] * 2


def test_event_does_not_reach_another_user(client, socket, listener):
    client.headers.update(create_test_listener().headers)
    post_playlist(client, "Aarti").raise_for_status()

    publisher.publish_reports_changed([listener.id])

    assert receive_event(socket) == REPORTS_EVENT


def test_refused_write_publishes_nothing(api, socket, listener):
    api.put(f"/me/favourites/{listener.id}")

    publisher.publish_reports_changed([listener.id])

    assert receive_event(socket) == REPORTS_EVENT


def test_event_is_published_after_the_commit(api, monkeypatch):
    visible_counts = []
    monkeypatch.setattr(
        writes, "publish_library_changed", lambda *_: visible_counts.append(count_rows(Playlist))
    )

    post_playlist(api, "Aarti")

    assert visible_counts == [1]


def test_sockets_share_one_subscription_connection(socket_url):
    with ExitStack() as stack:
        for _ in range(5):
            stack.enter_context(open_ready_socket(socket_url, create_test_listener().access_token))

        assert len(get_redis().client_list("pubsub")) == 1


def test_unrecognised_channel_message_is_skipped(socket, listener):
    get_redis().publish(EVENT_CHANNEL, "not JSON")

    publisher.publish_reports_changed([listener.id])

    assert receive_event(socket) == REPORTS_EVENT


@pytest.mark.parametrize("message", ["", "not JSON", "{}", '{"accessToken": "x"}', b"\xff"])
def test_invalid_first_message_closes_the_socket(socket_url, message):
    with connect(socket_url, proxy=None) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_stream_token_is_refused(socket_url, listener):
    with open_socket(socket_url, listener.stream_token) as socket:
        assert receive_close_code(socket) == 4401


def test_revoked_session_cannot_connect(client, socket_url, listener):
    client.post("/auth/logout", json={"refreshToken": listener.refresh_token})

    with open_socket(socket_url, listener.access_token) as socket:
        assert receive_close_code(socket) == 4401


def test_socket_closes_when_its_token_expires(socket_url, listener, monkeypatch):
    monkeypatch.setitem(tokens.TOKEN_LIFETIMES, tokens.TokenPurpose.ACCESS, timedelta(seconds=4))

    with open_ready_socket(socket_url, create_test_session(listener.id).access_token) as socket:
        assert receive_close_code(socket) == 4401


def test_socket_closes_on_sign_out(client, socket, listener):
    client.post("/auth/logout", json={"refreshToken": listener.refresh_token})

    assert receive_close_code(socket) == 4401


def test_socket_closes_on_account_deletion(api, socket):
    api.delete("/me")

    assert receive_close_code(socket) == 4401


def test_socket_survives_another_devices_sign_out(client, socket, listener):
    other_device = create_test_session(listener.id)
    client.post("/auth/logout", json={"refreshToken": other_device.refresh_token})

    publisher.publish_reports_changed([listener.id])

    assert receive_event(socket) == REPORTS_EVENT


def test_socket_closes_when_redis_stops(socket, stopped_redis):
    assert receive_close_code(socket) == 1013


def test_events_resume_after_redis_restarts(socket_url, listener, stopped_redis):
    stopped_redis.start()
    wait_until(lambda: get_redis().client_list("pubsub"))

    with open_ready_socket(socket_url, listener.access_token) as socket:
        publisher.publish_reports_changed([listener.id])

        assert receive_event(socket) == REPORTS_EVENT


@pytest.mark.usefixtures("stopped_redis")
def test_write_succeeds_without_redis(api):
    assert post_playlist(api, "Aarti").status_code == 201


def test_write_does_not_wait_for_an_unresponsive_redis(api, monkeypatch):
    has_responded = Event()
    wait_results = []
    monkeypatch.setattr(
        get_redis(),
        "publish",
        lambda *_: wait_results.append(has_responded.wait(RECEIVE_TIMEOUT_SEC)),
    )

    post_playlist(api, "Aarti").raise_for_status()
    has_responded.set()

    assert wait_until(lambda: wait_results)[0] is True
