"""Encodes a recording to its two streams and stores them under the hash of its audio data."""

import re
import shutil
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from manjira.media.atomic_files import stage_files
from manjira.media.errors import InvalidMediaError
from manjira.media.ffmpeg import run_ffmpeg
from manjira.media.paths import Bitrate, get_audio_directory, get_stream_path

MAX_AUDIO_BYTES = 500_000_000
MAX_DURATION_SEC = 6 * 60 * 60
TARGET_LOUDNESS_LUFS = -16.0
# More gain than this would only amplify the noise of a near-silent recording.
MAX_GAIN_DB = 20.0

_PEAK_LIMIT = 0.84  # -1.5 dBFS: headroom for the MP3 encoder's overshoot.
_DECODE_FILTER = "aformat=sample_fmts=flt:sample_rates=44100:channel_layouts=stereo"
# Without tags or a Xing header, a stream starts with sound and seeks by byte offset.
_STREAM_OPTIONS = [
    *("-c:a", "libmp3lame", "-map_metadata", "-1", "-map_chapters", "-1"),
    *("-id3v2_version", "0", "-write_xing", "0"),
]
_INTEGRATED_LOUDNESS = re.compile(r"I:\s+(-?\d+\.\d) LUFS")
_BASE_TIMEOUT_SEC = 120
# The share of the total time that measuring loudness takes.
_MEASUREMENT_FRACTION = 0.2

ProgressCallback = Callable[[float], None]


@dataclass(frozen=True)
class StoredAudio:
    hash: str
    duration_sec: int


def store_audio(path: Path, on_progress: ProgressCallback | None = None) -> StoredAudio:
    """Keep the original and encode both streams, unless they exist.

    `on_progress` receives the completed fraction, from 0 to 1. Raises `InvalidMediaError`.
    """
    return encode_audio(path, probe_audio(path), on_progress)


def probe_audio(path: Path) -> StoredAudio:
    """Hash and time the audio packets without decoding them. Tags and covers have no effect."""
    check_audio_size(path.stat().st_size)
    result = run_ffmpeg(
        path,
        ["-map", "0:a:0", "-c", "copy", "-f", "hash", "-hash", "sha256", "pipe:1"],
        timeout_sec=_BASE_TIMEOUT_SEC,
    )
    check_audio_duration(result.processed_sec)
    if not result.processed_sec:
        raise InvalidMediaError("the file holds no sound")
    return StoredAudio(result.output_values["SHA256"], _round_duration(result.processed_sec))


def encode_audio(
    path: Path, probed_audio: StoredAudio, on_progress: ProgressCallback | None = None
) -> StoredAudio:
    """The second half of `store_audio`, for a caller that already has `probe_audio(path)`."""
    if not has_streams(probed_audio.hash):
        with stage_files(get_audio_directory(probed_audio.hash)) as staging_directory:
            _encode_streams(path, probed_audio, staging_directory, on_progress)
            shutil.copyfile(path, staging_directory / f"original{path.suffix.lower()}")
    stream_bytes = get_stream_path(probed_audio.hash, Bitrate.HIGH).stat().st_size
    return StoredAudio(probed_audio.hash, _round_duration(stream_bytes * 8 / (Bitrate.HIGH * 1000)))


def has_streams(audio_hash: str) -> bool:
    return all(get_stream_path(audio_hash, bitrate).exists() for bitrate in Bitrate)


def check_audio_size(size_bytes: int) -> None:
    if size_bytes == 0:
        raise InvalidMediaError("the file is empty")
    if size_bytes > MAX_AUDIO_BYTES:
        raise InvalidMediaError(f"the file is over the limit of {MAX_AUDIO_BYTES // 1_000_000} MB")


def check_audio_duration(duration_sec: float) -> None:
    if int(duration_sec) > MAX_DURATION_SEC:
        raise InvalidMediaError(
            f"the recording lasts {duration_sec / 3600:.2f} hours; "
            f"the limit is {MAX_DURATION_SEC // 3600} hours"
        )


def _round_duration(duration_sec: float) -> int:
    return max(1, round(duration_sec))


def _encode_streams(
    path: Path, audio: StoredAudio, output_directory: Path, on_progress: ProgressCallback | None
) -> None:
    def run_pass(arguments: list[str], start_fraction: float, end_fraction: float) -> str:
        def report_progress(processed_sec: float) -> None:
            if on_progress:
                pass_fraction = min(1, processed_sec / audio.duration_sec)
                on_progress(start_fraction + (end_fraction - start_fraction) * pass_fraction)

        timeout_sec = _BASE_TIMEOUT_SEC + audio.duration_sec / 2
        result = run_ffmpeg(path, arguments, timeout_sec=timeout_sec, on_progress=report_progress)
        if not result.processed_sec:
            raise InvalidMediaError("the audio data cannot be decoded")
        return result.log_tail

    # Measuring first and applying one gain is ten times faster than ffmpeg's loudnorm filter,
    # and keeps the recording's dynamics.
    loudness_filter = f"{_DECODE_FILTER},ebur128=framelog=verbose"
    measurement_log = run_pass(
        ["-map", "0:a:0", "-filter:a", loudness_filter, "-f", "null", "-"], 0, _MEASUREMENT_FRACTION
    )
    loudness_lufs = float(_INTEGRATED_LOUDNESS.findall(measurement_log)[-1])
    gain_db = min(TARGET_LOUDNESS_LUFS - loudness_lufs, MAX_GAIN_DB)

    arguments = [
        "-filter_complex",
        f"[0:a:0]{_DECODE_FILTER},volume={gain_db:.1f}dB,"
        f"alimiter=limit={_PEAK_LIMIT}:level=false,asplit[HIGH][stereo];"
        "[stereo]pan=mono|c0=0.5*c0+0.5*c1[LOW]",
    ]
    for bitrate in Bitrate:
        stream_path = output_directory / get_stream_path(audio.hash, bitrate).name
        arguments += ["-map", f"[{bitrate.name}]", "-b:a", f"{bitrate.value}k", *_STREAM_OPTIONS]
        arguments.append(f"file:{stream_path}")
    run_pass(arguments, _MEASUREMENT_FRACTION, 1)
