"""Readers for the word lists and tables in `data/`."""

import csv
import json
import unicodedata
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"

Row = dict[str, str]


def read_text(file_name: str) -> str:
    """Return the file as NFC, the form in which the server stores text."""
    return unicodedata.normalize("NFC", (DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


def read_table(file_name: str) -> list[Row]:
    """Return the rows of a TSV file. Omitted trailing columns are empty strings."""
    lines = read_text(file_name).splitlines()
    return list(csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE, restval=""))


def read_json(file_name: str) -> dict[str, Any]:
    document: dict[str, Any] = json.loads(read_text(file_name))
    return document
