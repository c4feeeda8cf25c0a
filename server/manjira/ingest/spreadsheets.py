"""Reads the cells of a CSV or XLSX file as text."""

import csv
import io
import re
import warnings
import zipfile
from collections.abc import Callable, Iterator, Sequence
from contextlib import closing
from datetime import date
from functools import partial
from itertools import count, islice
from pathlib import Path

import openpyxl
from openpyxl.worksheet.worksheet import Worksheet

from manjira.ingest.decoding import decode_text
from manjira.ingest.errors import InvalidSourceError

MAX_MANIFEST_BYTES = 500_000_000
MAX_HEADER_ROW_NUMBER = 100
_DELIMITERS = ",;\t|"
_UNSUPPORTED_EXTENSIONS = frozenset({".xls", ".xlsb", ".ods", ".numbers"})
_MULTI_ROW_MERGE = re.compile(rb'mergeCell ref="[A-Z]+(\d+):[A-Z]+(?!\1")\d')

HeaderPredicate = Callable[[Sequence[str]], bool]


def iterate_rows(path: Path, is_header: HeaderPredicate) -> Iterator[list[str]]:
    """Yield every row, empty ones too, of the first sheet that has a header; else nothing."""
    _check_size(path.stat().st_size)
    if path.suffix.lower() in _UNSUPPORTED_EXTENSIONS:
        raise InvalidSourceError(f"{path.suffix} is not supported; save it as .xlsx or CSV UTF-8")
    if path.suffix.lower() in (".xlsx", ".xlsm"):
        return _iterate_workbook_rows(path, is_header)
    return _iterate_delimited_rows(path, is_header)


def _check_size(size_bytes: int) -> None:
    if size_bytes > MAX_MANIFEST_BYTES:
        raise InvalidSourceError(
            f"the manifest holds {size_bytes // 1_000_000:,} MB; "
            f"the limit is {MAX_MANIFEST_BYTES // 1_000_000} MB"
        )


def _iterate_delimited_rows(path: Path, is_header: HeaderPredicate) -> Iterator[list[str]]:
    text = decode_text(path.read_bytes())
    if text is None:
        raise InvalidSourceError("the manifest is not text; save it as .xlsx or CSV UTF-8")
    lines = io.StringIO(text, newline="").readlines()
    for line in lines[:MAX_HEADER_ROW_NUMBER]:
        if delimiters := "".join(each for each in _DELIMITERS if is_header(line.split(each))):
            # Only the header is sniffed: title rows and lyrics have arbitrary punctuation.
            yield from _parse_lines(lines, csv.Sniffer().sniff(line, delimiters).delimiter)
            return


def _parse_lines(lines: list[str], delimiter: str) -> Iterator[list[str]]:
    read_rows = partial(csv.reader, delimiter=delimiter, skipinitialspace=True)
    # strict=True stops an unclosed quote from silently absorbing the rows after it.
    reader = read_rows(lines, strict=True)
    for row_number in count(1):
        line_index = reader.line_num
        try:
            row = next(reader, None)
        except csv.Error as error:
            line = lines[line_index]
            if (
                reader.line_num > line_index + 1
                or line.count('"') % 2
                or len(line) > csv.field_size_limit()
            ):
                raise InvalidSourceError(
                    f"row {row_number} is not valid CSV ({error}); check its quotation marks"
                ) from error
            # Text after a closing quote, as in `"Om" chant`, affects no other row.
            row = next(read_rows([line]))
        if row is None:
            return
        yield row


def _iterate_workbook_rows(path: Path, is_header: HeaderPredicate) -> Iterator[list[str]]:
    try:
        with zipfile.ZipFile(path) as archive:
            _check_size(sum(member.file_size for member in archive.infolist()))
            has_merged_rows = _has_merged_rows(archive)
        # openpyxl warns about styles and extensions, which do not affect cell values.
        with (
            warnings.catch_warnings(action="ignore"),
            # The read-only mode streams rows, but does not see merged cells.
            closing(
                openpyxl.load_workbook(path, read_only=not has_merged_rows, data_only=True)
            ) as workbook,
        ):
            for sheet in workbook.worksheets:
                if has_merged_rows:
                    _fill_merged_rows(sheet)
                else:
                    # Some exporters declare a range smaller than their data.
                    sheet.reset_dimensions()
                rows = ([_format_cell(value) for value in row] for row in sheet.values)
                leading_rows = list(islice(rows, MAX_HEADER_ROW_NUMBER))
                if sheet.sheet_state == "visible" and any(map(is_header, leading_rows)):
                    yield from leading_rows
                    yield from rows
                    return
    except (zipfile.BadZipFile, KeyError, SyntaxError, ValueError) as error:
        raise InvalidSourceError(f"the manifest is not a readable XLSX file ({error})") from error


def _has_merged_rows(archive: zipfile.ZipFile) -> bool:
    sheet_names = (name for name in archive.namelist() if name.startswith("xl/worksheets/"))
    return any(_MULTI_ROW_MERGE.search(archive.read(name)) for name in sheet_names)


def _fill_merged_rows(sheet: Worksheet) -> None:
    """Give each row of a merged cell, such as an album beside its songs, the cell's value."""
    for cell_range in list(sheet.merged_cells.ranges):
        value = sheet.cell(cell_range.min_row, cell_range.min_col).value
        sheet.unmerge_cells(cell_range.coord)
        for row_number in range(cell_range.min_row, cell_range.max_row + 1):
            sheet.cell(row_number, cell_range.min_col, value)


def _format_cell(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    return str(value)
