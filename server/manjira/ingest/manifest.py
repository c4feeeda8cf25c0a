"""Reads a CSV or XLSX manifest as import items."""

import re
import unicodedata
from collections.abc import Sequence
from pathlib import Path

from manjira.ingest.decoding import has_lost_letters
from manjira.ingest.errors import InvalidItemError, InvalidSourceError
from manjira.ingest.file_finder import LYRICS_EXTENSIONS, FileFinder
from manjira.ingest.namesakes import find_namesake_warnings
from manjira.ingest.sources import MAX_ITEM_COUNT, ImportSource, ItemMessage, SourceItem
from manjira.ingest.spreadsheets import MAX_HEADER_ROW_NUMBER, iterate_rows

_REQUIRED_COLUMNS = ("file", "title")
_OPTIONAL_COLUMNS = (
    *("id", "language", "native_title", "singer", "album", "movie"),
    *("year", "disc", "track", "deity", "artwork", "lyrics"),
)
_COLUMNS_BY_HEADING = {
    **{column.replace("_", ""): column for column in _REQUIRED_COLUMNS + _OPTIONAL_COLUMNS},
    "filename": "file",
    "artist": "singer",
    "discnumber": "disc",
    "tracknumber": "track",
}
MAX_EXTERNAL_ID_LENGTH = 200
_FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}


def read_manifest(manifest_path: Path) -> ImportSource:
    source = ImportSource()
    header, numbered_rows = _read_rows(manifest_path)
    columns = _parse_header(header, source)
    base_directory = manifest_path.absolute().parent
    file_finder = FileFinder()
    labels_by_id: dict[str, str] = {}
    for row_number, row in numbered_rows:
        label = f"Row {row_number}"
        try:
            item = _build_item(label, _read_cells(row, columns), base_directory, file_finder)
            if item.external_id and labels_by_id.setdefault(item.external_id, label) != label:
                first_label = labels_by_id[item.external_id].lower()
                raise InvalidItemError(f'id "{item.external_id}" is already used by {first_label}')
        except InvalidItemError as error:
            source.failures.append(ItemMessage(label, str(error)))
        else:
            source.items.append(item)
    source.warnings += find_namesake_warnings(source.items)
    return source


def _read_rows(manifest_path: Path) -> tuple[list[str], list[tuple[int, list[str]]]]:
    """Return the header, and the data rows numbered as a spreadsheet shows them."""
    rows = enumerate(iterate_rows(manifest_path, _is_header), start=1)
    header = next((row for _, row in rows if _is_header(row)), None)
    if header is None:
        raise InvalidSourceError(
            f'no header with the columns "file" and "title" in the first '
            f"{MAX_HEADER_ROW_NUMBER} rows"
        )
    numbered_rows = []
    for row_number, row in rows:
        if row != header and any(cell.strip() for cell in row):
            numbered_rows.append((row_number, row))
        if len(numbered_rows) > MAX_ITEM_COUNT:
            raise InvalidSourceError(
                f"the manifest has more than {MAX_ITEM_COUNT:,} rows; split it into several files"
            )
    if not numbered_rows:
        raise InvalidSourceError("the manifest has no rows below its header")
    return header, numbered_rows


def _get_column(heading: str) -> str | None:
    return _COLUMNS_BY_HEADING.get(re.sub(r"[\W_]", "", heading).casefold())


def _is_header(row: Sequence[str]) -> bool:
    return set(_REQUIRED_COLUMNS) <= set(map(_get_column, row))


def _parse_header(header: list[str], source: ImportSource) -> list[str | None]:
    columns = [_get_column(heading) for heading in header]
    for heading, column in zip(header, columns, strict=True):
        if column and columns.count(column) > 1:
            raise InvalidSourceError(f'the header has more than one "{column}" column')
        if column is None and heading.strip():
            source.warnings.append(ItemMessage("Header", f'unknown column "{heading}" is ignored'))
    return columns


def _read_cells(row: list[str], columns: list[str | None]) -> dict[str, str]:
    if any(cell.strip() for cell in row[len(columns) :]):
        raise InvalidItemError(
            "the row has more cells than the header; in a CSV file, "
            "put quotation marks around text that contains the delimiter"
        )
    padded_row = row + [""] * (len(columns) - len(row))
    cells = {
        column: cell.strip() for column, cell in zip(columns, padded_row, strict=False) if column
    }
    for column, cell in cells.items():
        if has_lost_letters(cell):
            raise InvalidItemError(
                f'{column} "{cell[:40]}" lost its letters when the sheet was saved as plain CSV; '
                'save the original as "CSV UTF-8" or .xlsx'
            )
        if cell in _FORMULA_ERRORS:
            raise InvalidItemError(f"{column} holds the formula error {cell}")
    for column in _REQUIRED_COLUMNS:
        if not cells[column]:
            raise InvalidItemError(f"{column} is empty")
    return cells


def _build_item(
    label: str, cells: dict[str, str], base_directory: Path, file_finder: FileFinder
) -> SourceItem:
    def pop_path(column: str) -> Path:
        written_path = cells.pop(column)
        path = file_finder.find_file(base_directory, written_path)
        if path is None:
            raise InvalidItemError(f'{column} "{written_path}" was not found')
        return path

    external_id = unicodedata.normalize("NFC", cells.pop("id", ""))
    if len(external_id) > MAX_EXTERNAL_ID_LENGTH or "\0" in external_id:
        raise InvalidItemError(f"id must be text of at most {MAX_EXTERNAL_ID_LENGTH} characters")
    audio_path = pop_path("file")
    artwork_path = pop_path("artwork") if cells.get("artwork") else None
    lyrics_cell = cells.get("lyrics", "")
    if "\n" not in lyrics_cell and lyrics_cell.lower().endswith(LYRICS_EXTENSIONS):
        lyrics_path: Path | None = pop_path("lyrics")
    else:
        lyrics_path = None if lyrics_cell else file_finder.find_lyrics_file(audio_path)
    return SourceItem(
        label=label,
        audio_path=audio_path,
        values=cells,
        external_id=external_id or None,
        artwork_path=artwork_path,
        lyrics_path=lyrics_path,
    )
