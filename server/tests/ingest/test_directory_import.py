import hashlib
import os
import sys
import unicodedata

import pytest

from manjira.catalogue.models import Album
from manjira.ingest import directory
from manjira.ingest.errors import InvalidSourceError
from manjira.media.paths import Bitrate, get_stream_path
from tests.ingest.support import fetch_all, fetch_one, format_messages, import_directory
from tests.support.media_files import build_image_bytes, generate_audio, write_audio


def test_tags_become_song_and_album_fields(tmp_path):
    tags = {"artist": "Temple Choir", "album": "Aartis", "date": "2019-05-01", "language": "mar"}
    write_audio(tmp_path / "a.mp3", title="Sukhkarta", tracknumber="3/12", **tags)

    import_directory(tmp_path)

    song, album = fetch_one(), fetch_one(Album)
    assert (song.title, song.singer, song.language) == ("Sukhkarta", "Temple Choir", "mr")
    assert (song.album_id, song.track_number, song.duration_sec) == (album.id, 3, 1)
    assert (album.title, album.year, album.language) == ("Aartis", 2019, "mr")


def test_imported_song_is_found_and_streamed(tmp_path, api, listener):
    write_audio(tmp_path / "a.mp3", title="Hanuman Chalisa")
    import_directory(tmp_path)

    [song] = api.get("/search", params={"q": "chalisa"}).json()["songs"]
    response = api.get(f"/songs/{song['id']}/stream?q=64&token={listener.stream_token}")

    assert response.content == get_stream_path(fetch_one().audio_hash, Bitrate.LOW).read_bytes()


def test_every_format_is_imported(tmp_path):
    for name in ["a.MP3", "b.m4a", "c.Flac", "d.ogg", "e.WAV"]:
        generate_audio(tmp_path / name)

    import_directory(tmp_path)

    assert [song.title for song in fetch_all()] == ["a", "b", "c", "d", "e"]


@pytest.mark.parametrize("content", [b"", b"not audio", b"ID3\x04\0\0\0\0\0\0" + bytes(500)])
def test_unreadable_file_is_reported_and_the_rest_import(tmp_path, content):
    (tmp_path / "broken.mp3").write_bytes(content)
    write_audio(tmp_path / "good.mp3")

    report = import_directory(tmp_path)

    assert [failure.label for failure in report.failures] == ["broken.mp3"]
    assert fetch_one().title == "good"


def test_system_files_are_ignored(tmp_path):
    write_audio(tmp_path / "a.mp3")
    write_audio(tmp_path / "__MACOSX" / "b.mp3")
    for name in [".DS_Store", "._a.mp3", "Thumbs.db"]:
        (tmp_path / name).write_bytes(b"\0\5")

    report = import_directory(tmp_path)

    assert (report.outcome_counts, report.failures, report.warnings) == ({"added": 1}, [], [])


def test_unsupported_audio_format_is_named(tmp_path):
    write_audio(tmp_path / "a.mp3")
    (tmp_path / "b.wma").touch()

    warnings = import_directory(tmp_path).warnings

    assert format_messages(warnings) == ["b.wma: skipped: unsupported format"]


def test_untagged_files_take_their_values_from_the_path(tmp_path):
    write_audio(tmp_path / "शिव भजन" / "01 शिव आरती.mp3")
    write_audio(tmp_path / "शिव भजन" / "10 Shiv Dhun.mp3")

    import_directory(tmp_path)

    tracks = [(song.track_number, song.title) for song in fetch_all()]
    assert tracks == [(10, "Shiv Dhun"), (1, "शिव आरती")]
    assert fetch_one(Album).title == "शिव भजन"


def test_number_in_a_title_is_not_a_track_number_beside_numbered_files(tmp_path):
    write_audio(tmp_path / "01 Shiv Aarti.mp3")
    write_audio(tmp_path / "108 Names of Shiva.mp3")

    import_directory(tmp_path)

    assert [song.title for song in fetch_all()] == ["108 Names of Shiva", "Shiv Aarti"]


def test_title_tag_without_its_letters_gives_way_to_the_file_name(tmp_path):
    write_audio(tmp_path / "गणेश आरती.mp3", title="???? ????")

    [warning] = import_directory(tmp_path).warnings

    assert fetch_one().title == "गणेश आरती"
    assert "has lost its letters" in warning.text


def test_song_without_a_language_fails(tmp_path):
    write_audio(tmp_path / "a.mp3", title="Aarti", language="und")

    [failure] = import_directory(tmp_path, default_language=None).failures

    assert "no language" in failure.text


def test_compilation_is_one_album(tmp_path):
    write_audio(tmp_path / "a.mp3", album="Mix", artist="First", date="1999", language="tam")
    write_audio(tmp_path / "b.mp3", album="Mix", artist="Second", date="2005")
    write_audio(tmp_path / "c.mp3", album="mix ", artist="Third")

    import_directory(tmp_path)

    album = fetch_one(Album)
    assert (album.title, album.year, album.language) == ("Mix", 1999, "hi")


def test_disc_subdirectories_merge_in_disc_then_track_order(tmp_path, api):
    write_audio(tmp_path / "Gita" / "CD2" / "a.mp3", album="Gita (Disc 2)", tracknumber="1")
    write_audio(tmp_path / "Gita" / "Disc 1" / "b.mp3", album="Gita", tracknumber="2")
    write_audio(tmp_path / "Gita" / "Disc 1" / "c.mp3", album="Gita", tracknumber="1")
    import_directory(tmp_path)

    songs = api.get(f"/albums/{fetch_one(Album).id}/songs").json()["items"]

    assert [song["title"] for song in songs] == ["c", "b", "a"]


def test_same_album_title_in_two_directories_is_two_albums(tmp_path):
    write_audio(tmp_path / "first" / "a.mp3", album="Aartis")
    import_directory(tmp_path)
    write_audio(tmp_path / "second" / "b.mp3", album="Aartis")

    import_directory(tmp_path)

    assert len(fetch_all(Album)) == 2


@pytest.mark.parametrize("title", ["கொடி", "গোপাল", "\u095bरा", "\u0929"])
def test_normalisation_forms_are_one_song(tmp_path, title):
    write_audio(tmp_path / "a.mp3", title=title, album=title)
    decomposed_title = unicodedata.normalize("NFD", title)
    write_audio(tmp_path / f"{decomposed_title}.mp3", album=decomposed_title)

    import_directory(tmp_path)

    assert fetch_one().title == fetch_one(Album).title == unicodedata.normalize("NFC", title)


def test_joiners_are_kept_in_titles(tmp_path):
    write_audio(tmp_path / "a.mp3", title="र्\u200dया क्\u200cष")

    import_directory(tmp_path)

    assert fetch_one().title == "र्\u200dया क्\u200cष"


def test_cover_file_serves_the_album_and_its_discs(tmp_path):
    write_audio(tmp_path / "Gita" / "CD1" / "a.mp3")
    (tmp_path / "Gita" / "Cover.JPG").write_bytes(build_image_bytes())

    import_directory(tmp_path)

    expected_hash = hashlib.sha256(build_image_bytes()).hexdigest()
    assert fetch_one().artwork_hash == fetch_one(Album).artwork_hash == expected_hash


def test_incomplete_file_is_a_warning(tmp_path):
    path = generate_audio(tmp_path / "a.mp3", source="sine=duration=20")
    os.truncate(path, path.stat().st_size // 4)

    [warning] = import_directory(tmp_path).warnings

    assert "holds 5 of the 20 seconds" in warning.text


def test_damaged_cover_warns_a_limited_number_of_times(tmp_path):
    for name in "abcdefg":
        write_audio(tmp_path / f"{name}.mp3")
    (tmp_path / "cover.jpg").write_bytes(b"damaged")

    report = import_directory(tmp_path)

    assert (report.outcome_counts, len(report.warnings)) == ({"added": 7}, 5)


def test_lrc_beside_the_audio_is_preferred_to_txt(tmp_path):
    write_audio(tmp_path / "a.mp3")
    (tmp_path / "a.txt").write_text("plain")
    (tmp_path / "A.LRC").write_bytes("[00:01]जय गणेश\r\n[00:02]देवा\r\n".encode("utf-16"))

    import_directory(tmp_path)

    assert fetch_one().lyrics == "[00:01]जय गणेश\n[00:02]देवा"


def test_symbolic_link_cycle_is_walked_once(tmp_path):
    write_audio(tmp_path / "album" / "a.mp3")
    (tmp_path / "album" / "parent").symlink_to(tmp_path)

    assert import_directory(tmp_path).outcome_counts == {"added": 1}


def test_media_directory_is_not_imported(tmp_path, set_environment):
    set_environment(MEDIA_DIRECTORY=tmp_path / "media")
    write_audio(tmp_path / "a.mp3")
    import_directory(tmp_path)

    assert import_directory(tmp_path).outcome_counts == {"unchanged": 1}


@pytest.mark.skipif(sys.platform != "linux", reason="other systems refuse such a name")
def test_file_name_that_is_not_utf8_is_reported(tmp_path):
    write_audio(tmp_path / os.fsdecode(b"caf\xe9.mp3"))

    failures = import_directory(tmp_path).failures

    assert format_messages(failures) == ["caf\\xe9.mp3: the path is not UTF-8; rename it"]


def test_directory_over_the_file_limit_is_refused(tmp_path, monkeypatch):
    monkeypatch.setattr(directory, "MAX_ITEM_COUNT", 1)
    write_audio(tmp_path / "a.mp3")
    write_audio(tmp_path / "b.mp3")

    with pytest.raises(InvalidSourceError, match="more than 1 audio files"):
        import_directory(tmp_path)
