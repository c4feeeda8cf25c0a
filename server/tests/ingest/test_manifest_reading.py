import datetime
import unicodedata

import openpyxl
import pytest

from manjira.ingest.errors import InvalidSourceError
from manjira.ingest.fields import parse_field
from manjira.ingest.manifest import read_manifest
from manjira.ingest.sources import MAX_ITEM_COUNT
from tests.ingest.support import format_messages, write_manifest

CLEAN_LINES = ["file,title,language,year", 'audio/a.mp3,"जय गणेश, देवा",hi,2019']
EXPECTED_VALUES = {"title": "जय गणेश, देवा", "language": "hi", "year": 2019}


@pytest.fixture(autouse=True)
def audio_path(tmp_path):
    path = tmp_path / "audio" / "a.mp3"
    path.parent.mkdir()
    path.touch()
    return path


def read_only_row(path):
    source = read_manifest(path)
    assert source.failures == []
    [item] = source.items
    return item.audio_path, {name: parse_field(name, text) for name, text in item.values.items()}


@pytest.mark.parametrize(
    ("lines", "encoding"),
    [
        pytest.param(CLEAN_LINES, "utf-8", id="clean"),
        pytest.param(CLEAN_LINES, "utf-8-sig", id="byte-order mark"),
        pytest.param(
            ["file\ttitle\tlanguage\tyear\r", "audio/a.mp3\tजय गणेश, देवा\thi\t2019\r"],
            "utf-16",
            id="Excel Unicode text",
        ),
        pytest.param(
            ["file;title;language;year", "audio/a.mp3;जय गणेश, देवा;hi;2019"],
            "utf-8",
            id="semicolons",
        ),
        pytest.param(
            ["file;title;language;year;notes, if any", "audio/a.mp3;जय गणेश, देवा;hi;2019;"],
            "utf-8",
            id="comma in a heading",
        ),
        pytest.param(
            ['"Sandhya" songs', CLEAN_LINES[0], '"audio/a.mp3" , "जय गणेश, देवा" , hi, 2019'],
            "utf-8",
            id="text after a closing quote",
        ),
        pytest.param([" File ,TITLE, Language,Year", CLEAN_LINES[1]], "utf-8", id="header case"),
        pytest.param(
            ["Songs; May, 2019", "", CLEAN_LINES[0], ",,,", CLEAN_LINES[1], ""],
            "utf-8",
            id="title and empty rows",
        ),
        pytest.param(
            [CLEAN_LINES[0], 'Audio\\A.MP3," जय गणेश,  देवा",Hindi,2019.0'],
            "utf-8",
            id="typed values",
        ),
    ],
)
def test_csv_gives_the_clean_result(tmp_path, audio_path, lines, encoding):
    path, values = read_only_row(write_manifest(tmp_path, *lines, encoding=encoding))

    assert path.samefile(audio_path)
    assert values == EXPECTED_VALUES


@pytest.mark.parametrize("year", [2019, 2019.0, "2019", datetime.date(2019, 5, 1)])
def test_xlsx_gives_the_clean_result(tmp_path, audio_path, year):
    workbook = openpyxl.Workbook()
    workbook.active.append(["Notes"])
    sheet = workbook.create_sheet()
    for row in [["Songs"], [], ["File", "Title", "Language", "Year"]]:
        sheet.append(row)
    sheet.append(["audio/a.mp3", "जय गणेश, देवा", "Hindi", year])
    workbook.save(tmp_path / "manifest.XLSX")

    assert read_only_row(tmp_path / "manifest.XLSX") == (audio_path, EXPECTED_VALUES)


def test_merged_cell_applies_to_each_of_its_rows(tmp_path):
    workbook = openpyxl.Workbook()
    for row in [["Songs"], ["file", "title", "album"], ["audio/a.mp3", "A", "Sandhya"]]:
        workbook.active.append(row)
    for title in "BC":
        workbook.active.append(["audio/a.mp3", title])
    workbook.active.merge_cells("A1:C1")
    workbook.active.merge_cells("C3:C4")
    workbook.save(tmp_path / "manifest.xlsx")

    items = read_manifest(tmp_path / "manifest.xlsx").items

    assert [item.values["album"] for item in items] == ["Sandhya", "Sandhya", ""]


def test_windows_code_page_is_read(tmp_path):
    path = write_manifest(tmp_path, "file,title", "audio/a.mp3,Meera’s Prayer", encoding="cp1252")

    assert read_only_row(path)[1] == {"title": "Meera’s Prayer"}


def test_nfc_path_finds_an_nfd_file(tmp_path):
    stored_path = tmp_path / unicodedata.normalize("NFD", "கொடி.mp3")
    stored_path.touch()

    path, _ = read_only_row(write_manifest(tmp_path, "file,title", "கொடி.mp3,Kodi"))

    assert path.samefile(stored_path)


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("S2,audio/a.mp3,?? ????", 'save the original as "CSV UTF-8"'),
        ("S2,audio/????.mp3,Aarti", 'save the original as "CSV UTF-8"'),
        ("S2,audio/missing.mp3,Aarti", 'file "audio/missing.mp3" was not found'),
        ("S2,audio,Aarti", 'file "audio" was not found'),
        ("S2,audio/a.mp3", "title is empty"),
        ("S2,audio/a.mp3,#REF!", "formula error"),
        ("S2,audio/a.mp3,Jai Ganesh, Deva", "more cells than the header"),
        ("S1,audio/a.mp3,Aarti", 'id "S1" is already used by row 2'),
    ],
)
def test_bad_row_is_reported_by_number(tmp_path, line, expected_cause):
    lines = ["id,file,title", "S1,audio/a.mp3,Kahan Ho???", "", line]

    source = read_manifest(write_manifest(tmp_path, *lines))

    [failure] = source.failures
    assert (failure.label, len(source.items)) == ("Row 4", 1)
    assert expected_cause in failure.text


def test_unknown_column_is_a_warning(tmp_path):
    source = read_manifest(write_manifest(tmp_path, "file,title,singr", "audio/a.mp3,Aarti,Choir"))

    assert format_messages(source.warnings) == ['Header: unknown column "singr" is ignored']


@pytest.mark.parametrize(
    ("lines", "expected_cause"),
    [
        ([], "no header"),
        (["file,name", "audio/a.mp3,Aarti"], "no header"),
        (["file,title"], "no rows"),
        (["file,title,Title", "a,b,c"], 'more than one "title"'),
        (["file,title", 'audio/a.mp3,"Aarti', "audio/a.mp3,Dhun"], "row 2 is not valid CSV"),
        (["file,title", *["a,b"] * (MAX_ITEM_COUNT + 1)], "more than 200,000 rows"),
    ],
)
def test_unusable_manifest_is_refused(tmp_path, lines, expected_cause):
    with pytest.raises(InvalidSourceError, match=expected_cause):
        read_manifest(write_manifest(tmp_path, *lines))


@pytest.mark.parametrize("name", ["manifest.xlsx", "manifest.xls"])
def test_unreadable_workbook_is_refused(tmp_path, name):
    (tmp_path / name).write_bytes(b"\xd0\xcf\x11\xe0")

    with pytest.raises(InvalidSourceError, match=r"(?i)xlsx"):
        read_manifest(tmp_path / name)
