import hashlib

import pytest

from manjira.catalogue.models import Album, Movie
from tests.ingest.support import fetch_all, fetch_one, format_messages, import_lines
from tests.support.factories import create_test_album, create_test_deity
from tests.support.media_files import build_image_bytes, write_audio


@pytest.fixture(autouse=True)
def audio_path(tmp_path):
    return write_audio(tmp_path / "a.mp3")


def test_every_column_is_stored(tmp_path):
    deity = create_test_deity("Ganesha")
    (tmp_path / "art.jpg").write_bytes(build_image_bytes())

    import_lines(
        tmp_path,
        "id,file,title,language,Native Title,singer,album,movie,"
        "year,disc,track,deity,artwork,lyrics",
        'S1,a.mp3,Aarti,mr,आरती,Choir,Sandhya,Pukar,2019,2,७,Ganesha,art.jpg,"One\r\n\r\nTwo"',
    )

    song, album, movie = fetch_one(), fetch_one(Album), fetch_one(Movie)
    assert (song.language, song.native_title, song.singer) == ("mr", "आरती", "Choir")
    assert (song.album_id, song.movie_id, song.deity_id) == (album.id, movie.id, deity.id)
    assert (song.disc_number, song.track_number, song.lyrics) == (2, 7, "One\n\nTwo")
    assert song.artwork_hash == hashlib.sha256(build_image_bytes()).hexdigest()
    assert (album.title, album.year, movie.title, movie.year) == ("Sandhya", 2019, "Pukar", 2019)


def test_rows_can_share_one_file(tmp_path):
    import_lines(tmp_path, "file,title", "a.mp3,Aarti", "a.mp3,Dhun")

    first_song, second_song = fetch_all()
    assert first_song.audio_hash == second_song.audio_hash


def test_repeated_row_is_skipped(tmp_path):
    report = import_lines(tmp_path, "file,title", "a.mp3,Aarti", "a.mp3,aarti")

    assert report.outcome_counts == {"added": 1, "duplicate": 1}
    assert format_messages(report.warnings) == [
        "Row 3: skipped: same album, title and audio as Row 2"
    ]


def test_language_comes_from_the_row_then_the_tags_then_the_option(tmp_path):
    write_audio(tmp_path / "b.mp3", language="tam")

    import_lines(tmp_path, "file,title,language", "b.mp3,A,bn", "b.mp3,B,", "a.mp3,C,")

    assert [song.language for song in fetch_all()] == ["bn", "ta", "hi"]


def test_tags_of_another_album_give_no_track_number(tmp_path):
    write_audio(tmp_path / "b.mp3", album="Other", tracknumber="9", artist="Choir")

    import_lines(tmp_path, "file,title,album", "b.mp3,Aarti,Sandhya")

    assert (fetch_one().singer, fetch_one().track_number) == ("Choir", None)


@pytest.mark.parametrize(
    ("column", "text", "expected_cause"),
    [
        ("language", "Hindoo", 'language "Hindoo" is not known'),
        ("year", "19", 'year "19" is not a year'),
        ("track", "1.5", 'track "1.5" is not a whole number'),
        pytest.param("singer", "x" * 201, "singer has 201 characters", id="long singer"),
        ("artwork", "a.mp3", 'artwork "a.mp3": the image is damaged'),
        ("lyrics", "missing.lrc", 'lyrics "missing.lrc" was not found'),
    ],
)
def test_bad_value_fails_only_its_row(tmp_path, column, text, expected_cause):
    report = import_lines(tmp_path, f"file,title,{column}", f"a.mp3,Bad,{text}", "a.mp3,Good,")

    [message] = format_messages(report.failures)
    assert message.startswith(f"Row 2: {expected_cause}")
    assert fetch_one().title == "Good"


def test_lyrics_cell_can_name_a_file(tmp_path):
    (tmp_path / "words.lrc").write_text("[00:01]जय गणेश", encoding="utf-8-sig")

    import_lines(tmp_path, "file,title,lyrics", "a.mp3,Aarti,words.lrc")

    assert fetch_one().lyrics == "[00:01]जय गणेश"


@pytest.mark.parametrize("name", ["krishna", "Govinda", "कृष्ण"])
def test_deity_is_matched_by_any_of_its_names(tmp_path, name):
    deity = create_test_deity("Krishna", native_name="कृष्ण", alternative_names=["Kanha", "Govinda"])

    import_lines(tmp_path, "file,title,deity", f"a.mp3,Aarti,{name}")

    assert fetch_one().deity_id == deity.id


def test_unknown_deity_is_a_warning(tmp_path):
    report = import_lines(tmp_path, "file,title,deity", "a.mp3,Aarti,Krisna")

    [warning] = report.warnings
    assert 'deity "Krisna" is not in the deity list' in warning.text
    assert fetch_one().deity_id is None


def test_row_joins_an_existing_album_of_the_same_title(tmp_path):
    album = create_test_album("Sandhya")

    import_lines(tmp_path, "file,title,album", "a.mp3,Aarti,SANDHYA")

    assert fetch_one().album_id == album.id


@pytest.mark.parametrize("language", ["mr-IN", "mr_in", "मराठी"])
def test_language_may_be_a_locale_or_a_native_name(tmp_path, language):
    import_lines(tmp_path, "file,title,language", f"a.mp3,Aarti,{language}")

    assert fetch_one().language == "mr"


def test_repeated_track_number_warns_once_for_its_album(tmp_path):
    rows = ["a.mp3,A,Aartis,1", "a.mp3,B,Aartis,2", "a.mp3,C,Aartis,1", "a.mp3,D,Aartis,2"]

    report = import_lines(tmp_path, "file,title,album,track", *rows)

    [message] = format_messages(report.warnings)
    assert message.startswith('Row 4: album "Aartis" already has track 1 in row 2')


def test_movie_with_two_years_is_a_warning(tmp_path):
    rows = ["a.mp3,A,Pukar,1975", "a.mp3,B,Pukar,1975.0", "a.mp3,C,Pukar,2006"]

    report = import_lines(tmp_path, "file,title,movie,year", *rows)

    [message] = format_messages(report.warnings)
    assert message.startswith('Row 4: movie "Pukar" already has year 1975 in row 2')


def test_id_that_moves_to_another_title_and_audio_is_a_warning(tmp_path):
    write_audio(tmp_path / "b.mp3", frequency_hz=550)
    import_lines(tmp_path, "id,file,title", "1,a.mp3,Aarti")

    [warning] = import_lines(tmp_path, "id,file,title", "1,b.mp3,Dhun").warnings

    assert warning.text.startswith('id "1" was the song "Aarti"')
