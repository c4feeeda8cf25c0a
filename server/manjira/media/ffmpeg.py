"""Runs ffmpeg on one untrusted audio file."""

import os
import re
import signal
import subprocess
import tempfile
import threading
import time
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path

from manjira.media.errors import STORAGE_FULL_ERRNOS, STORAGE_FULL_MESSAGE, InvalidMediaError

# Playlist demuxers (hls, concat, dash) are absent, so a source cannot open another file or a URL.
_INPUT_RESTRICTIONS = ["-protocol_whitelist", "file", "-format_whitelist", "mp3,mov,flac,ogg,wav"]
_LOG_TAIL_BYTES = 4096
_ERROR_LINE = re.compile(r"\[(?:error|fatal)\] (.+)")
# ffmpeg 5 exits with status 0 when only an output's final write fails, as on a full disk.
_FINAL_WRITE_ERROR = re.compile(r"\[error\] Error (?:writing trailer|closing file)")


@dataclass(frozen=True)
class FfmpegResult:
    output_values: dict[str, str]
    """The last value of each `key=value` line on standard output."""
    log_tail: str
    processed_sec: float


def run_ffmpeg(
    source_path: Path,
    output_arguments: Sequence[str],
    *,
    timeout_sec: float,
    on_progress: Callable[[float], None] | None = None,
) -> FfmpegResult:
    """Run ffmpeg to completion, passing the seconds of audio processed to `on_progress`."""
    source_url = f"file:{source_path.absolute()}"
    command = [
        *("ffmpeg", "-nostdin", "-hide_banner", "-nostats", "-loglevel", "level+info"),
        *("-progress", "pipe:1", "-filter_complex_threads", "1", "-threads", "1"),
        *(*_INPUT_RESTRICTIONS, "-i", source_url, *output_arguments),
    ]
    output_values: dict[str, str] = {}
    processed_sec = 0.0
    deadline = time.monotonic() + timeout_sec
    with (
        tempfile.TemporaryFile() as log_file,
        subprocess.Popen(command, stdout=subprocess.PIPE, stderr=log_file, text=True) as process,
    ):
        timeout_timer = threading.Timer(timeout_sec, process.kill)
        timeout_timer.start()
        try:
            for line in process.stdout or ():
                key, _, value = line.strip().partition("=")
                output_values[key] = value
                if key == "out_time_us" and value.isdigit():
                    processed_sec = int(value) / 1_000_000
                    if on_progress:
                        on_progress(processed_sec)
            process.wait()
        finally:
            timeout_timer.cancel()
            process.kill()
        log_file.seek(max(0, log_file.tell() - _LOG_TAIL_BYTES))
        log_tail = log_file.read().decode(errors="replace")

    if process.returncode == 0 and not _FINAL_WRITE_ERROR.search(log_tail):
        return FfmpegResult(output_values, log_tail, processed_sec)
    if time.monotonic() >= deadline:
        raise InvalidMediaError(f"ffmpeg exceeded its timeout of {timeout_sec:.0f} seconds")
    error_lines = _ERROR_LINE.findall(log_tail) or [f"exit status {process.returncode}"]
    storage_errors = tuple(os.strerror(code) for code in STORAGE_FULL_ERRNOS)
    if process.returncode == -signal.SIGXFSZ or error_lines[0].endswith(storage_errors):
        raise InvalidMediaError(STORAGE_FULL_MESSAGE)
    cause = error_lines[0].removeprefix(f"{source_url}: ")
    raise InvalidMediaError(f"ffmpeg could not convert the audio: {cause}")
