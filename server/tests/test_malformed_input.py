"""No route answers malformed input with a server error.

Each request starts as a valid one, signed in and with the ids of real rows, so that a replaced
value reaches the code behind the validation of the others.
"""

import json
import re
from dataclasses import dataclass
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from manjira.accounts.password_reset import create_reset_token
from manjira.app import create_api
from manjira.database import open_transaction
from manjira.library.models import Playlist, PlaylistItem
from manjira.media.artwork import store_artwork
from manjira.redis_client import get_redis
from manjira.search.indexing import reindex_catalogue
from tests.support import factories, malformed_values
from tests.support.media_files import build_image_bytes

SEED = 20270110
OPENAPI = create_api().openapi()
JSON_TYPE = "application/json"
FORM_TYPE = "application/x-www-form-urlencoded"
UNDECLARED_HEADERS = [
    *("Accept-Encoding", "Authorization", "Content-Type", "Cookie", "Host"),
    *("If-None-Match", "If-Range", "Range"),
]


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    # (location, name) pairs. The location is path, query, header, json, form or body.
    inputs: list[tuple[str, str]]

    def __str__(self):
        return f"{self.method} {self.path}"


def describe_route(method, path, operation):
    inputs = [(each["in"], each["name"]) for each in operation.get("parameters", [])]
    if body := operation.get("requestBody"):
        schema_name = body["content"][JSON_TYPE]["schema"]["$ref"].rpartition("/")[2]
        field_names = OPENAPI["components"]["schemas"][schema_name]["properties"]
        inputs += [("body", "whole"), *(("json", name) for name in field_names)]
    if path.endswith("/stream"):
        inputs += [("query", "token"), ("header", "Range")]
    return Route(method.upper(), path, inputs)


RESET_FORM_INPUTS = [("form", name) for name in ("token", "password", "confirmation")]
ROUTES = [
    *(
        describe_route(method, path, operation)
        for path, operations in OPENAPI["paths"].items()
        for method, operation in operations.items()
    ),
    Route("GET", "/share/songs/{song_id}", [("path", "song_id")]),
    Route("GET", "/static/{file_name}", [("path", "file_name"), ("header", "Range")]),
    Route("GET", "/reset-password", [("query", "token")]),
    Route("POST", "/reset-password", [("body", "whole"), *RESET_FORM_INPUTS]),
]


def create_catalogue_values(route):
    album, movie = factories.create_test_album(), factories.create_test_movie()
    deity = factories.create_test_deity()
    song, other_song = (
        factories.create_test_song(
            album_id=album.id, movie_id=movie.id, deity_id=deity.id, lyrics="Jai Hanuman"
        )
        for _ in range(2)
    )
    factories.write_stream_file(song.audio_hash, bytes(1000))
    with open_transaction() as db:
        reindex_catalogue(db)
    return {
        **dict.fromkeys(["song_id", "songId", "target_id"], str(song.id)),
        "songIds": [str(other_song.id)],
        "id": str(movie.id if route.path.startswith("/movies") else album.id),
        "deity_id": str(deity.id),
        "artwork_hash": store_artwork(build_image_bytes()),
        "q": "hanuman" if route.path == "/search" else "128",
        **{"target_type": "song", "date": "2026-01-06", "file_name": "theme.css"},
        **{"index": 0, "name": "Evening", "stars": 4, "value": "like", "type": "other"},
        **{"displayName": "Test Listener", "streamQuality": "low"},
        **dict.fromkeys(["password", "confirmation"], factories.TEST_PASSWORD),
    }


def create_account_values(route, song_id):
    listener = factories.create_test_listener()
    playlist = factories.insert_row(Playlist(user_id=listener.id, name="A", name_key="a"))
    with open_transaction() as db:
        db.add(PlaylistItem(playlist_id=playlist.id, song_id=song_id, position=0))
        reset_token = create_reset_token(db, listener.email)
    return {
        **listener.headers,
        **({"id": str(uuid4())} if route.path == "/me/playlists" else {}),
        "email": f"new.{listener.email}" if route.path == "/auth/register" else listener.email,
        "playlist_id": str(playlist.id),
        "refreshToken": listener.refresh_token,
        "token": reset_token if route.path == "/reset-password" else listener.stream_token,
    }


def encode_request(route, valid_values, replacements):
    values = {
        (location, name): json.dumps(value).encode() if location == "json" else value.encode()
        for location, name in [*route.inputs, ("header", "Authorization")]
        if (value := valid_values.get(name)) is not None
    } | replacements

    def select_values(location):
        return {name: value for (each, name), value in values.items() if each == location}

    fields = b",".join(b'"%s":%s' % (n.encode(), v) for n, v in select_values("json").items())
    form = urlencode(select_values("form")).encode()
    path = route.path.format_map({n: quote(v, safe="") for n, v in select_values("path").items()})
    # An HTTP parser refuses control characters in a header before the application sees them.
    headers = {n: re.sub(rb"[\x00-\x1f\x7f]", b"", v) for n, v in select_values("header").items()}
    return {
        "url": f"{path}?{urlencode(select_values('query'))}",
        "headers": {"Content-Type": FORM_TYPE if form else JSON_TYPE} | headers,
        "content": values.get(("body", "whole"), b"{%s}" % fields if fields else form),
    }


@pytest.fixture
def send_request(client, route):
    """Return a function that sends `route`'s valid request with some inputs replaced."""
    values = create_catalogue_values(route)
    values |= create_account_values(route, values["song_id"])

    def send(replacements):
        request = encode_request(route, values, replacements)
        response = client.request(route.method, **request, follow_redirects=False)
        if route.path.startswith("/auth"):
            get_redis().flushdb()
        if route.method != "GET" and response.is_success:
            values.update(create_account_values(route, values["song_id"]))
        return response

    return send


def list_edge_cases(location, name):
    if location in ("json", "body"):
        return malformed_values.JSON_VALUES
    if name == "Range":
        return malformed_values.RANGE_VALUES
    if name == "cursor":
        return malformed_values.TEXT_VALUES + malformed_values.CURSOR_VALUES
    return malformed_values.TEXT_VALUES


def build_replacement_strategy(route):
    inputs = [*route.inputs * 4, *(("header", name) for name in UNDECLARED_HEADERS)]
    replacement = st.sampled_from(inputs).flatmap(
        lambda key: st.tuples(
            st.just(key),
            malformed_values.random_json_values
            if key[0] in ("json", "body")
            else malformed_values.random_text_values,
        )
    )
    return st.lists(replacement, min_size=1, max_size=2).map(dict)


@pytest.mark.parametrize("route", ROUTES, ids=str)
class TestEveryRoute:
    def test_unmodified_request_succeeds(self, send_request):
        assert send_request({}).is_success

    def test_edge_cases_cause_no_server_error(self, route, send_request):
        failures = [
            (key, value[:60])
            for key in route.inputs
            for value in list_edge_cases(*key)
            if send_request({key: value}).is_server_error
        ]

        assert failures == []

    @seed(SEED)
    @settings(max_examples=30, deadline=None, database=None, suppress_health_check=[*HealthCheck])
    @given(data=st.data())
    def test_random_input_causes_no_server_error(self, route, send_request, data):
        replacements = data.draw(build_replacement_strategy(route))

        assert not send_request(replacements).is_server_error
