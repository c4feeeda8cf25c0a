"""Parsing of lyrics, which are stored as plain text or LRC."""

import re
from dataclasses import dataclass

MAX_LYRICS_LENGTH = 100_000

_LINE_TIME = re.compile(r"\[(\d{1,3}):(\d{1,2})(?:[.:,](\d{1,3}))?\]")
_WORD_TIME = re.compile(r"<\d{1,3}:\d{1,2}(?:[.:,]\d{1,3})?>")
_HEADER = re.compile(r"\[(al|ar|au|by|id|la|length|lr|offset|re|ti|tool|ve|#):.*\]", re.IGNORECASE)
_OFFSET_HEADER = re.compile(r"\[offset:\s*([+-]?\d{1,9})\s*\]", re.IGNORECASE)


@dataclass(frozen=True)
class LyricsLine:
    """An empty `text` is a stanza break. `start_sec` is None in plain lyrics."""

    start_sec: float | None
    text: str


def parse_lyrics(lyrics: str) -> list[LyricsLine]:
    source_lines = [line.strip() for line in lyrics.strip().splitlines()]
    source_lines = [line for line in source_lines if not _HEADER.fullmatch(line)]
    if not any(_LINE_TIME.match(line) for line in source_lines):
        return [LyricsLine(None, line) for line in source_lines]

    offset = _OFFSET_HEADER.search(lyrics)
    return _parse_timed_lines(source_lines, int(offset.group(1)) / 1000 if offset else 0)


def get_opening_line(lyrics: str) -> str | None:
    return next((line.text for line in parse_lyrics(lyrics) if line.text), None)


def _parse_timed_lines(source_lines: list[str], offset_sec: float) -> list[LyricsLine]:
    timed_lines: list[tuple[float, str]] = []
    previous_start_sec = 0.0
    for source_line in filter(None, source_lines):
        text = _WORD_TIME.sub("", _LINE_TIME.sub("", source_line)).strip()
        # A refrain carries one time for each repetition; a line without one continues the last.
        start_times = [
            int(minutes) * 60 + float(f"{seconds}.{fraction}") - offset_sec
            for minutes, seconds, fraction in _LINE_TIME.findall(source_line)
        ] or [previous_start_sec]
        timed_lines += [(start_sec, text) for start_sec in start_times]
        previous_start_sec = start_times[0]
    timed_lines.sort(key=lambda line: line[0])
    return [LyricsLine(round(max(start_sec, 0), 3), text) for start_sec, text in timed_lines]
