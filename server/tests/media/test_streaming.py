from uuid import uuid4

import anyio
import pytest

from manjira.catalogue.audio_versions import replace_song_audio
from manjira.catalogue.models import SongStatus
from manjira.database import open_transaction
from manjira.media.paths import Bitrate
from manjira.media.responses import AudioFileResponse
from tests.support.factories import create_test_song, write_stream_file

HIGH_CONTENT = bytes(range(256)) * 2000
LOW_CONTENT = b"low bitrate"


@pytest.fixture
def song():
    song = create_test_song()
    write_stream_file(song.audio_hash, HIGH_CONTENT, Bitrate.HIGH)
    write_stream_file(song.audio_hash, LOW_CONTENT, Bitrate.LOW)
    return song


@pytest.fixture
def request_stream(client, listener):
    def send_request(song_id, method="GET", headers=None, **params):
        params = {"q": 128, "token": listener.stream_token, **params}
        return client.request(method, f"/songs/{song_id}/stream", params=params, headers=headers)

    return send_request


def replace_audio(song, content):
    audio_hash = uuid4().hex * 2
    write_stream_file(audio_hash, content)
    with open_transaction() as db:
        replace_song_audio(db, song.id, audio_hash, duration_sec=60)


@pytest.mark.parametrize(
    ("bitrate", "content"), [(64, LOW_CONTENT), (128, HIGH_CONTENT)], ids=["64", "128"]
)
def test_each_bitrate_has_its_own_file(request_stream, song, bitrate, content):
    assert request_stream(song.id, q=bitrate).content == content


@pytest.mark.parametrize(
    ("byte_range", "start", "end"),
    [
        ("0-1", 0, 1),
        ("1000-263143", 1000, 263_143),
        ("1000-400000", 1000, 400_000),
        ("511000-600000", 511_000, 511_999),
        ("300000-", 300_000, 511_999),
        ("-128", 511_872, 511_999),
    ],
)
def test_range_returns_exactly_those_bytes(request_stream, song, byte_range, start, end):
    response = request_stream(song.id, headers={"Range": f"bytes={byte_range}"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes {start}-{end}/512000"
    assert response.content == HIGH_CONTENT[start : end + 1]


@pytest.mark.parametrize("byte_range", ["512000-", "512000-512001"])
def test_range_past_the_end_is_416(request_stream, song, byte_range):
    response = request_stream(song.id, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */512000")


def test_head_describes_the_file(request_stream, song):
    headers = request_stream(song.id, "HEAD").headers

    assert headers["Content-Length"] == "512000"
    assert (headers["Content-Type"], headers["Accept-Ranges"]) == ("audio/mpeg", "bytes")


def test_if_range_with_the_current_etag_returns_the_range(request_stream, song):
    headers = {"Range": "bytes=0-1", "If-Range": request_stream(song.id, "HEAD").headers["ETag"]}

    assert request_stream(song.id, headers=headers).status_code == 206


def test_if_range_after_replacement_returns_the_whole_new_file(request_stream, song):
    headers = {"Range": "bytes=0-1", "If-Range": request_stream(song.id, "HEAD").headers["ETag"]}
    replace_audio(song, b"new audio")

    assert request_stream(song.id, headers=headers).content == b"new audio"


def test_each_version_keeps_its_bytes_after_replacement(request_stream, song):
    replace_audio(song, b"new audio")

    assert request_stream(song.id, v=1).content == HIGH_CONTENT
    assert request_stream(song.id, v=2).content == b"new audio"


def test_unknown_version_is_404(request_stream, song):
    assert request_stream(song.id, v=2).status_code == 404


def test_audio_is_not_compressed(request_stream, song):
    assert "Content-Encoding" not in request_stream(song.id).headers


def test_other_bitrate_is_refused(request_stream, song):
    assert request_stream(song.id, q=320).status_code == 422


def test_withdrawn_song_is_410(request_stream):
    response = request_stream(create_test_song(status=SongStatus.WITHDRAWN).id)

    assert (response.status_code, response.json()["code"]) == (410, "song_withdrawn")


def test_missing_file_is_503(request_stream):
    assert request_stream(create_test_song().id).status_code == 503


def test_streaming_works_without_redis(request_stream, song, stopped_redis):
    assert request_stream(song.id).content == HIGH_CONTENT


def test_file_is_not_read_to_its_end_after_a_disconnect(tmp_path):
    path = tmp_path / "long.mp3"
    path.write_bytes(bytes(AudioFileResponse.chunk_size * 100))
    sent_messages = []

    async def receive():
        return {"type": "http.disconnect"}

    async def send(message):
        sent_messages.append(message)

    anyio.run(
        AudioFileResponse(path), {"type": "http", "method": "GET", "headers": []}, receive, send
    )

    assert len(sent_messages) < 100
