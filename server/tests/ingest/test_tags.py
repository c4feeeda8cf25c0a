import base64

import mutagen
import pytest
from mutagen.flac import Picture
from mutagen.id3 import APIC, ID3, SYLT, TIT2, TXXX, USLT, PictureType
from mutagen.mp4 import MP4Cover

from manjira.ingest.file_names import parse_file_stem, split_disc_number
from manjira.ingest.tags import read_tags
from tests.support.media_files import build_image_bytes, generate_audio, write_audio

COVER_BYTES = build_image_bytes()


def write_id3_frames(path, *frames):
    tags = ID3()
    for frame in frames:
        tags.add(frame)
    tags.save(write_audio(path))
    return path


@pytest.mark.parametrize("extension", ["mp3", "m4a", "flac", "ogg", "opus", "wav"])
def test_tags_are_read_from_each_format(tmp_path, extension):
    tags = ["title=हनुमान चालीसा", "artist=Temple Choir", "album=Aartis", "date=2019", "track=3"]
    arguments = [argument for tag in tags for argument in ("-metadata", tag)]

    values = read_tags(generate_audio(tmp_path / f"a.{extension}", *arguments)).values

    assert values == {
        "title": "हनुमान चालीसा",
        "singer": "Temple Choir",
        "album": "Aartis",
        "year": "2019",
        "track": "3",
    }


def test_placeholder_tags_are_left_out(tmp_path):
    tags = {"title": "Track 01", "artist": "Unknown artist", "album": "Unknown album (3/1/2009)"}

    assert read_tags(write_audio(tmp_path / "a.mp3", **tags)).values == {}


@pytest.mark.parametrize(("title", "encoding"), [("शिव आरती", "utf-8"), ("Café", "latin-1")])
def test_latin_1_frame_may_hold_utf8(tmp_path, title, encoding):
    frame = TIT2(encoding=0, text=title.encode(encoding).decode("latin-1"))

    assert read_tags(write_id3_frames(tmp_path / "a.mp3", frame)).values == {"title": title}


def test_front_cover_is_preferred(tmp_path):
    back_cover = APIC(type=PictureType.COVER_BACK, desc="back", data=b"back")
    front_cover = APIC(type=PictureType.COVER_FRONT, data=COVER_BYTES)

    tags = read_tags(write_id3_frames(tmp_path / "a.mp3", back_cover, front_cover))

    assert tags.cover_bytes == COVER_BYTES


@pytest.mark.parametrize("extension", ["m4a", "flac", "ogg"])
def test_cover_is_read_from_each_format(tmp_path, extension):
    path = generate_audio(tmp_path / f"a.{extension}")
    audio_file = mutagen.File(path)
    picture = Picture()
    picture.data = COVER_BYTES
    if extension == "m4a":
        audio_file["covr"] = [MP4Cover(COVER_BYTES)]
    elif extension == "flac":
        audio_file.add_picture(picture)
    else:
        audio_file["metadata_block_picture"] = base64.b64encode(picture.write()).decode()
    audio_file.save()

    assert read_tags(path).cover_bytes == COVER_BYTES


@pytest.mark.parametrize(
    ("frame", "expected_values"),
    [
        (USLT(encoding=3, text="जय गणेश\nदेवा"), {"lyrics": "जय गणेश\nदेवा"}),
        (
            SYLT(encoding=3, format=2, text=[("Jai", 500), ("Deva", 61250)]),
            {"lyrics": "[00:00.500]Jai\n[01:01.250]Deva"},
        ),
        (TXXX(desc="DEITY", text="Ganesha"), {"deity": "Ganesha"}),
    ],
)
def test_id3_frame_is_read(tmp_path, frame, expected_values):
    assert read_tags(write_id3_frames(tmp_path / "a.mp3", frame)).values == expected_values


@pytest.mark.parametrize(
    ("stem", "expected_values"),
    [
        ("03 - Shiv Aarti", {"title": "Shiv Aarti", "track": "03"}),
        ("03_Shiv_Aarti", {"title": "Shiv Aarti", "track": "03"}),
        ("2-11. Shiv Aarti", {"title": "Shiv Aarti", "track": "11", "disc": "2"}),
        ("108 Names of Shiva", {"title": "108 Names of Shiva"}),
        ("007", {"title": "007"}),
    ],
)
def test_parse_file_stem(stem, expected_values):
    assert parse_file_stem(stem) == expected_values


@pytest.mark.parametrize(
    ("name", "expected_parts"),
    [
        ("CD1", ("", "1")),
        ("Disc 2 - Evening", ("", "2")),
        ("Aartis (Disc 2)", ("Aartis", "2")),
        ("Aartis Vol 2", ("Aartis Vol 2", None)),
        ("ABCD 2", ("ABCD 2", None)),
    ],
)
def test_split_disc_number(name, expected_parts):
    assert split_disc_number(name) == expected_parts
