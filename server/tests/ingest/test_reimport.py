import shutil
from concurrent.futures import ThreadPoolExecutor

import pytest

from manjira.catalogue.models import Album, Movie, ReplacedAudio, Song, SongStatus
from manjira.ingest import importer, media_loader
from manjira.media.audio import has_streams
from tests.ingest.support import (
    edit_in_console,
    fetch_all,
    fetch_one,
    import_directory,
    import_lines,
    update_all,
)
from tests.support.factories import count_rows, create_test_album, fetch_row
from tests.support.media_files import write_audio


@pytest.fixture
def song(tmp_path):
    write_audio(tmp_path / "album" / "a.mp3", title="Aarti", album="Sandhya")
    import_directory(tmp_path)
    return fetch_one()


def test_unchanged_file_is_not_probed_again(tmp_path, song, monkeypatch):
    monkeypatch.delattr(media_loader, "probe_audio")

    assert import_directory(tmp_path).outcome_counts == {"unchanged": 1}


def test_retagged_file_updates_its_song(tmp_path, song):
    write_audio(tmp_path / "album" / "a.mp3", title="Shiv Aarti", album="Sandhya")

    report = import_directory(tmp_path)

    assert report.outcome_counts == {"updated": 1}
    assert (fetch_one().id, fetch_one().title, fetch_one().audio_version) == (
        song.id,
        "Shiv Aarti",
        1,
    )


def test_retagged_album_keeps_its_id(tmp_path, song):
    write_audio(tmp_path / "album" / "a.mp3", title="Aarti", album="Bhajan Sandhya")

    import_directory(tmp_path)

    assert (fetch_one(Album).id, fetch_one(Album).title) == (song.album_id, "Bhajan Sandhya")


def test_album_is_renamed_across_a_batch_boundary(tmp_path, song, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 1)
    write_audio(tmp_path / "album" / "b.mp3", title="Dhun", album="Sandhya")
    import_directory(tmp_path)
    write_audio(tmp_path / "album" / "a.mp3", title="Aarti", album="Prabhat")
    write_audio(tmp_path / "album" / "b.mp3", title="Dhun", album="Prabhat")

    import_directory(tmp_path)

    assert (fetch_one(Album).id, fetch_one(Album).title) == (song.album_id, "Prabhat")


def test_retagging_one_song_does_not_rename_its_album(tmp_path, song):
    write_audio(tmp_path / "album" / "b.mp3", title="Dhun", album="Sandhya")
    import_directory(tmp_path)
    write_audio(tmp_path / "album" / "a.mp3", title="Aarti", album="Prabhat")

    import_directory(tmp_path)

    assert fetch_row(Album, song.album_id).title == "Sandhya"
    assert fetch_row(Album, fetch_row(Song, song.id).album_id).title == "Prabhat"


def test_renamed_untagged_file_and_directory_keep_their_song_and_album(tmp_path):
    write_audio(tmp_path / "Sandya" / "Arti.mp3")
    import_directory(tmp_path)
    original_song = fetch_one()
    (tmp_path / "Sandya" / "Arti.mp3").rename(tmp_path / "Sandya" / "Aarti.mp3")
    (tmp_path / "Sandya").rename(tmp_path / "Sandhya")

    import_directory(tmp_path)

    assert (fetch_one().id, fetch_one().title) == (original_song.id, "Aarti")
    assert (fetch_one(Album).id, fetch_one(Album).title) == (original_song.album_id, "Sandhya")


def test_untagged_file_copied_to_another_album_is_another_song(tmp_path):
    write_audio(tmp_path / "Sandhya" / "Aarti.mp3")
    import_directory(tmp_path)
    shutil.copytree(tmp_path / "Sandhya", tmp_path / "Prabhat")

    assert import_directory(tmp_path / "Prabhat").outcome_counts == {"added": 1}


def test_manifest_without_albums_finds_the_song_of_an_untagged_file(tmp_path):
    write_audio(tmp_path / "Sandhya" / "Aarti.mp3")
    import_directory(tmp_path)

    import_lines(tmp_path, "file,title,singer", "Sandhya/Aarti.mp3,Aarti,Choir")

    assert (fetch_one().singer, fetch_one().album_id) == ("Choir", fetch_one(Album).id)


def test_moved_directory_keeps_its_songs_and_album(tmp_path, song):
    (tmp_path / "album").rename(tmp_path / "moved")
    write_audio(tmp_path / "moved" / "0.mp3", title="Dhun", album="Sandhya")

    report = import_directory(tmp_path)

    assert report.outcome_counts == {"added": 1, "unchanged": 1}
    assert fetch_one(Album).id == song.album_id


def test_changed_audio_becomes_a_new_version(tmp_path, song):
    write_audio(tmp_path / "album" / "a.mp3", duration_sec=2, title="Aarti", album="Sandhya")

    import_directory(tmp_path)

    assert (fetch_one().audio_version, fetch_one().duration_sec) == (2, 2)
    assert fetch_row(ReplacedAudio, (song.id, 1)).audio_hash == song.audio_hash


def test_different_song_at_a_reused_path_is_added(tmp_path, song):
    write_audio(tmp_path / "album" / "a.mp3", duration_sec=2, title="Dhun", album="Sandhya")

    import_directory(tmp_path)

    assert [row.title for row in fetch_all()] == ["Aarti", "Dhun"]


def test_console_edits_to_a_song_are_kept(tmp_path, song):
    edit_in_console(Song, title="Edited", album_id=None, audio_hash="0" * 64)
    write_audio(tmp_path / "album" / "a.mp3", title="Aarti", album="Sandhya", artist="Choir")

    import_directory(tmp_path)

    row = fetch_one()
    assert (row.title, row.album_id, row.audio_hash, row.singer) == (
        "Edited",
        None,
        "0" * 64,
        "Choir",
    )


@pytest.mark.parametrize(("model", "column"), [(Album, "album"), (Movie, "movie")])
def test_console_edits_to_a_collection_are_kept(tmp_path, model, column):
    write_audio(tmp_path / "a.mp3")
    lines = [f"file,title,{column},year", "a.mp3,Aarti,Sandhya,2019"]
    import_lines(tmp_path, *lines)
    edit_in_console(model, title="Edited", year=1975, language="ta")

    import_lines(tmp_path, *lines, "a.mp3,Dhun,Sandhya,2019")

    row = fetch_one(model)
    assert (row.title, row.year, row.language) == ("Edited", 1975, "ta")


def test_withdrawal_is_kept(tmp_path, song):
    update_all(Song, status=SongStatus.WITHDRAWN)
    write_audio(tmp_path / "album" / "a.mp3", title="Shiv Aarti", album="Sandhya")

    import_directory(tmp_path)

    assert fetch_one().status is SongStatus.WITHDRAWN


def test_missing_streams_are_encoded_again(tmp_path, set_environment):
    set_environment(MEDIA_DIRECTORY=tmp_path / "media")
    write_audio(tmp_path / "a.mp3")
    import_directory(tmp_path)
    shutil.rmtree(tmp_path / "media")

    import_directory(tmp_path)

    assert has_streams(fetch_one().audio_hash)


def test_manifest_id_survives_a_change_of_title_and_audio(tmp_path):
    write_audio(tmp_path / "a.mp3")
    write_audio(tmp_path / "b.mp3", duration_sec=2)
    import_lines(tmp_path, "id,file,title", "S1,a.mp3,Aarti")

    import_lines(tmp_path, "id,file,title", "S1,b.mp3,Shiv Aarti")

    assert (fetch_one().title, fetch_one().audio_version) == ("Shiv Aarti", 2)


def test_adding_an_id_column_adds_no_song(tmp_path):
    write_audio(tmp_path / "a.mp3")
    import_lines(tmp_path, "file,title", "a.mp3,Aarti")
    import_lines(tmp_path, "id,file,title", "S1,a.mp3,Aarti")

    import_lines(tmp_path, "id,file,title", "S1,a.mp3,Shiv Aarti")

    assert fetch_one().title == "Shiv Aarti"


def test_manifest_recognises_a_song_from_a_directory(tmp_path, song):
    report = import_lines(tmp_path, "file,title,album", "album/a.mp3,Aarti,Sandhya")

    assert (report.outcome_counts, count_rows(Album)) == ({"unchanged": 1}, 1)


def test_blank_cell_clears_a_field_and_an_absent_column_keeps_it(tmp_path):
    write_audio(tmp_path / "a.mp3")
    import_lines(tmp_path, "file,title,singer,native_title", "a.mp3,Aarti,Choir,आरती")

    import_lines(tmp_path, "file,title,singer", "a.mp3,Aarti,")

    assert (fetch_one().singer, fetch_one().native_title) == (None, "आरती")


@pytest.mark.parametrize(("like_count", "expected_album_count"), [(0, 1), (1, 2)])
def test_emptied_album_is_deleted_unless_liked(tmp_path, like_count, expected_album_count):
    write_audio(tmp_path / "a.mp3")
    import_lines(tmp_path, "id,file,title,album", "S1,a.mp3,Aarti,Sandya")
    update_all(Album, like_count=like_count)
    create_test_album("Sandhya")

    import_lines(tmp_path, "id,file,title,album", "S1,a.mp3,Aarti,Sandhya")

    assert count_rows(Album) == expected_album_count


def test_interrupted_import_resumes(tmp_path, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 1)
    for name in "abc":
        write_audio(tmp_path / f"{name}.mp3", album="Sandhya")

    def interrupt(report):
        raise KeyboardInterrupt

    with pytest.raises(KeyboardInterrupt):
        import_directory(tmp_path, on_progress=interrupt)
    report = import_directory(tmp_path)

    assert (report.outcome_counts, count_rows(Album)) == ({"unchanged": 1, "added": 2}, 1)


def test_concurrent_imports_do_not_duplicate(tmp_path, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 5)
    for index in range(40):
        write_audio(tmp_path / f"{index}.mp3", album=f"Album {index % 4}")

    with ThreadPoolExecutor() as executor:
        reports = list(executor.map(import_directory, [tmp_path] * 3))

    assert sum(report.outcome_counts["added"] for report in reports) == 40
    assert (count_rows(Song), count_rows(Album)) == (40, 4)
