"""Reads a WAV file's LIST/INFO chunk, which most editors write and mutagen ignores."""

import os
import struct
from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO

from manjira.ingest.decoding import decode_text

_CHUNK_HEADER = struct.Struct("<4sI")
_RIFF_HEADER_BYTES = 12
_MAX_VALUE_BYTES = 65_536


def read_riff_info(path: Path) -> dict[str, str]:
    """Return INFO values by chunk id, such as `{"INAM": "Om Jai Jagdish Hare"}`."""
    values = {}
    with path.open("rb") as file:
        file_size = file.seek(0, os.SEEK_END)
        file.seek(_RIFF_HEADER_BYTES)
        for chunk_id, chunk_size in _iterate_chunks(file, file_size):
            if chunk_id != "LIST" or file.read(4) != b"INFO":
                continue
            list_end = min(file.tell() + chunk_size - 4, file_size)
            for info_id, value_size in _iterate_chunks(file, list_end):
                content = file.read(min(value_size, _MAX_VALUE_BYTES)).rstrip(b"\0")
                values[info_id] = decode_text(content) or ""
    return values


def _iterate_chunks(file: BinaryIO, end_offset: int) -> Iterator[tuple[str, int]]:
    """Yield each chunk's id and size, with `file` positioned at its data."""
    while file.tell() + _CHUNK_HEADER.size <= end_offset:
        chunk_id, size = _CHUNK_HEADER.unpack(file.read(_CHUNK_HEADER.size))
        next_offset = file.tell() + size + size % 2
        yield chunk_id.decode("latin-1"), size
        file.seek(next_offset)
