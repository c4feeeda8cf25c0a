import errno
import re
import subprocess
from pathlib import Path

import pytest
from mutagen.id3 import APIC, ID3, TIT2
from mutagen.mp3 import MP3

from manjira.media import audio
from manjira.media.audio import probe_audio, store_audio
from manjira.media.errors import InvalidMediaError
from manjira.media.ffmpeg import run_ffmpeg
from manjira.media.paths import Bitrate, get_audio_directory, get_stream_path
from tests.support.media_files import build_image_bytes, generate_audio, write_audio


@pytest.fixture(autouse=True)
def media_directory(set_environment, tmp_path):
    set_environment(MEDIA_DIRECTORY=tmp_path / "media")
    return tmp_path / "media"


def measure_loudness(path):
    command = ["ffmpeg", "-nostdin", "-i", path, "-af", "ebur128", "-f", "null", "-"]
    log = subprocess.run(command, capture_output=True, text=True, check=True).stderr
    return float(re.findall(r"I:\s+(\S+) LUFS", log)[-1])


def test_streams_are_64_kbps_mono_and_128_kbps_stereo(tmp_path):
    stored = store_audio(write_audio(tmp_path / "a.mp3", duration_sec=3))

    streams = [MP3(get_stream_path(stored.hash, bitrate)).info for bitrate in Bitrate]
    assert [(stream.bitrate, stream.channels) for stream in streams] == [(64000, 1), (128000, 2)]
    assert stored.duration_sec == 3


def test_stream_starts_with_an_audio_frame(tmp_path):
    stored = store_audio(write_audio(tmp_path / "a.mp3", title="Private note"))

    content = get_stream_path(stored.hash, Bitrate.LOW).read_bytes()
    assert content.startswith(b"\xff\xfb")
    assert not re.search(b"Private note|Xing|Info", content)


def test_original_is_kept(tmp_path):
    path = write_audio(tmp_path / "a.MP3")

    stored = store_audio(path)

    assert (get_audio_directory(stored.hash) / "original.mp3").read_bytes() == path.read_bytes()


@pytest.mark.parametrize("gain_db", [-10, 15])
def test_loudness_is_normalised(tmp_path, gain_db):
    path = generate_audio(tmp_path / "a.wav", "-af", f"volume={gain_db}dB")

    stream_path = get_stream_path(store_audio(path).hash, Bitrate.HIGH)

    assert measure_loudness(stream_path) == pytest.approx(audio.TARGET_LOUDNESS_LUFS, abs=1)


@pytest.mark.parametrize(
    "source", ["anullsrc=duration=1", "sine=d=1:sample_rate=8000", "anullsrc=d=1:r=96000:cl=5.1"]
)
def test_unusual_audio_is_encoded(tmp_path, source):
    assert store_audio(generate_audio(tmp_path / "a.flac", source=source)).duration_sec == 1


def test_hash_ignores_tags_and_cover(tmp_path):
    tagged_path = write_audio(tmp_path / "tagged.mp3")
    tags = ID3()
    tags.add(TIT2(text="Aarti"))
    tags.add(APIC(mime="image/jpeg", data=build_image_bytes()))
    tags.save(tagged_path, v1=2)

    assert probe_audio(tagged_path) == probe_audio(write_audio(tmp_path / "plain.mp3"))


def test_stored_audio_is_not_encoded_again(tmp_path):
    stream_path = get_stream_path(store_audio(write_audio(tmp_path / "a.mp3")).hash, Bitrate.LOW)
    inode = stream_path.stat().st_ino

    store_audio(write_audio(tmp_path / "b.mp3", title="Copy"))

    assert stream_path.stat().st_ino == inode


def test_interrupted_encoding_leaves_no_file(tmp_path, media_directory):
    def interrupt(fraction):
        if fraction > 0.5:
            raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        store_audio(write_audio(tmp_path / "a.mp3"), interrupt)

    assert [path for path in media_directory.rglob("*") if path.is_file()] == []


@pytest.mark.skipif(not Path("/dev/full").exists(), reason="needs Linux's /dev/full")
def test_full_disk_is_an_error(tmp_path):
    with pytest.raises(InvalidMediaError, match="storage is full"):
        run_ffmpeg(
            write_audio(tmp_path / "a.mp3"), ["-y", "-f", "mp3", "/dev/full"], timeout_sec=60
        )


def test_full_disk_while_copying_the_original_is_an_error(tmp_path, monkeypatch):
    def copy_to_full_disk(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("shutil.copyfile", copy_to_full_disk)

    with pytest.raises(InvalidMediaError, match="storage is full"):
        store_audio(write_audio(tmp_path / "a.mp3"))


@pytest.mark.parametrize(
    "playlist",
    [
        "ffconcat version 1.0\nfile other.mp3\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.mp3\n#EXT-X-ENDLIST\n",
    ],
)
def test_playlist_named_as_mp3_is_refused(tmp_path, playlist):
    write_audio(tmp_path / "other.mp3")
    (tmp_path / "playlist.mp3").write_text(playlist)

    with pytest.raises(InvalidMediaError):
        store_audio(tmp_path / "playlist.mp3")


def test_ffmpeg_is_stopped_at_its_timeout(tmp_path):
    endless_output = ["-af", "apad", "-f", "null", "-"]

    with pytest.raises(InvalidMediaError, match="timeout"):
        run_ffmpeg(write_audio(tmp_path / "a.mp3"), endless_output, timeout_sec=0.2)


def test_file_over_the_size_limit_is_refused(tmp_path):
    path = write_audio(tmp_path / "a.mp3")
    with path.open("ab") as file:
        file.truncate(audio.MAX_AUDIO_BYTES + 1)

    with pytest.raises(InvalidMediaError, match="500 MB"):
        store_audio(path)


def test_recording_over_the_duration_limit_is_refused(tmp_path):
    path = generate_audio(tmp_path / "a.wav", source="anullsrc=r=10:cl=mono:d=22000")

    with pytest.raises(InvalidMediaError, match="the limit is 6 hours"):
        store_audio(path)
