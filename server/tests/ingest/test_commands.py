import pytest
from typer.testing import CliRunner

from manjira.catalogue.models import Album, Song
from manjira.cli import cli
from manjira.ingest.models import SourceFile
from tests.ingest.support import fetch_one, write_manifest
from tests.support.factories import count_rows
from tests.support.media_files import build_image_bytes, write_audio


def run_command(*arguments):
    return CliRunner().invoke(cli, list(map(str, arguments)))


def test_successful_import_prints_a_summary(tmp_path):
    write_audio(tmp_path / "a.mp3")

    result = run_command("import-directory", tmp_path, "--language", "Tamil")

    assert result.exit_code == 0
    assert result.stdout == "1 added, 0 updated, 0 unchanged, 0 duplicate, 0 failed\n"
    assert fetch_one().language == "ta"


def test_failed_item_gives_exit_status_1_and_its_cause(tmp_path):
    write_audio(tmp_path / "a.mp3")
    manifest_path = write_manifest(tmp_path, "file,title", "a.mp3,Aarti", "[bold]b.mp3,Dhun")

    result = run_command("import-manifest", manifest_path, "--language", "hi")

    assert (result.exit_code, count_rows(Song)) == (1, 1)
    assert 'Failed: Row 3: file "[bold]b.mp3" was not found' in result.stderr


def test_dry_run_reports_and_changes_nothing(tmp_path, set_environment):
    set_environment(MEDIA_DIRECTORY=tmp_path / "media")
    write_audio(tmp_path / "a.mp3", album="Sandhya", language="hin")
    (tmp_path / "cover.jpg").write_bytes(build_image_bytes())

    result = run_command("import-directory", tmp_path, "--dry-run")

    assert result.stdout.startswith("Dry run, nothing changed: 1 added")
    assert [count_rows(model) for model in (Song, Album, SourceFile)] == [0, 0, 0]
    assert not (tmp_path / "media").exists()


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [([], "has no MP3"), (["--language", "xx"], '"xx" is not a language')],
)
def test_unusable_arguments_are_explained(tmp_path, options, expected_text):
    result = run_command("import-directory", tmp_path, *options)

    assert result.exit_code != 0
    assert expected_text in result.stderr
