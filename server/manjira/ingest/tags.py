"""Reads ID3, MP4, Vorbis and RIFF INFO tags into one vocabulary: the manifest's column names."""

import base64
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import mutagen
from mutagen.flac import FLAC, Picture
from mutagen.id3 import ID3, PictureType
from mutagen.mp3 import MP3
from mutagen.mp4 import MP4, MP4Tags
from mutagen.oggflac import OggFLAC
from mutagen.oggopus import OggOpus
from mutagen.oggvorbis import OggVorbis
from mutagen.wave import WAVE

from manjira.ingest.decoding import decode_mislabelled_utf8
from manjira.ingest.errors import InvalidItemError
from manjira.ingest.riff_info import read_riff_info
from manjira.media.audio import check_audio_duration, check_audio_size

AUDIO_EXTENSIONS = frozenset({".mp3", ".m4a", ".flac", ".ogg", ".oga", ".opus", ".wav"})

_FILE_TYPES = [MP3, MP4, FLAC, OggVorbis, OggOpus, OggFLAC, WAVE]
# Lower-case tag keys of every format, in order of preference.
_TAG_KEYS_BY_FIELD = {
    "title": ("tit2", "©nam", "title", "inam"),
    "native_title": ("native_title",),
    "singer": ("tpe1", "©art", "artist", "iart"),
    "album": ("talb", "©alb", "album", "iprd"),
    "movie": ("movie",),
    "year": ("tdrc", "©day", "date", "year", "icrd"),
    "disc": ("tpos", "disk", "discnumber"),
    "track": ("trck", "trkn", "tracknumber", "itrk", "iprt"),
    "language": ("tlan", "language", "ilng"),
    "deity": ("deity",),
    "lyrics": ("sylt", "uslt", "©lyr", "lyrics", "unsyncedlyrics"),
}
_SYLT_MILLISECOND_FORMAT = 2
# What CD rippers write for a disc that they cannot identify.
_PLACEHOLDER = re.compile(
    r"(?:audio ?)?track ?\d+|<?unknown(?: (?:album|artist|title))?>?(?: \(.*\))?", re.IGNORECASE
)

_RawTags = dict[str, list[str]]


@dataclass(frozen=True)
class AudioTags:
    values: dict[str, str]
    cover_bytes: bytes | None
    header_duration_sec: float


def read_tags(path: Path) -> AudioTags:
    """Read the tags and cover, refusing a file that is not audio or is over a limit."""
    check_audio_size(path.stat().st_size)
    try:
        audio_file = mutagen.File(path, options=_FILE_TYPES)
    except mutagen.MutagenError as error:
        raise InvalidItemError(f"the file is damaged or is not audio ({error})") from error
    if audio_file is None:
        raise InvalidItemError("the file is not MP3, M4A, FLAC, Ogg or WAV audio")
    check_audio_duration(audio_file.info.length)

    if isinstance(audio_file.tags, ID3):
        raw_tags, cover_bytes = _read_id3(audio_file.tags)
    elif isinstance(audio_file.tags, MP4Tags):
        raw_tags, cover_bytes = _read_mp4(audio_file.tags)
    else:
        raw_tags, cover_bytes = _read_vorbis_comments(audio_file)
    if isinstance(audio_file, WAVE):
        raw_tags |= {key.lower(): [value] for key, value in read_riff_info(path).items()}
    return AudioTags(_select_values(raw_tags), cover_bytes, audio_file.info.length)


def _select_values(raw_tags: _RawTags) -> dict[str, str]:
    values = {}
    for field_name, keys in _TAG_KEYS_BY_FIELD.items():
        for key in keys:
            if texts := _clean_texts(raw_tags.get(key, [])):
                values[field_name] = ", ".join(texts) if field_name == "singer" else texts[0]
                break
    return values


def _clean_texts(texts: list[str]) -> list[str]:
    return [
        decode_mislabelled_utf8(text)
        for text in texts
        if text.strip() and not _PLACEHOLDER.fullmatch(text.strip())
    ]


def _read_id3(tags: Any) -> tuple[_RawTags, bytes | None]:  # noqa: ANN401
    raw_tags: _RawTags = {}
    for frame in tags.values():
        if frame.FrameID == "USLT":
            raw_tags["uslt"] = [frame.text]
        elif frame.FrameID == "SYLT" and frame.format == _SYLT_MILLISECOND_FORMAT:
            raw_tags["sylt"] = [_format_lrc(frame.text)]
        elif frame.FrameID.startswith("T"):
            key = frame.desc if frame.FrameID == "TXXX" else frame.FrameID
            raw_tags[key.lower()] = [str(text) for text in getattr(frame, "text", [])]
    return raw_tags, _select_cover(tags.getall("APIC"))


def _format_lrc(timed_lines: list[tuple[str, int]]) -> str:
    return "\n".join(
        f"[{start_ms // 60_000:02}:{start_ms % 60_000 / 1000:06.3f}]{text.strip()}"
        for text, start_ms in timed_lines
    )


def _read_mp4(tags: Any) -> tuple[_RawTags, bytes | None]:  # noqa: ANN401
    raw_tags: _RawTags = {}
    for key, values in tags.items():
        if key.startswith("----"):
            freeform_name = key.rpartition(":")[2].lower()
            raw_tags[freeform_name] = [value.decode(errors="replace") for value in values]
        elif key in ("trkn", "disk"):
            raw_tags[key] = [str(number) for number, _total in values]
        elif key.startswith("©"):
            raw_tags[key.lower()] = values
    return raw_tags, next((bytes(cover) for cover in tags.get("covr", [])), None)


def _read_vorbis_comments(audio_file: Any) -> tuple[_RawTags, bytes | None]:  # noqa: ANN401
    raw_tags: _RawTags = audio_file.tags.as_dict() if audio_file.tags else {}
    if isinstance(audio_file, FLAC):
        return raw_tags, _select_cover(audio_file.pictures)
    try:
        blocks = [base64.b64decode(text) for text in raw_tags.get("metadata_block_picture", [])]
        return raw_tags, _select_cover([Picture(block) for block in blocks])
    except (ValueError, mutagen.MutagenError):
        return raw_tags, None


def _select_cover(pictures: list[Any]) -> bytes | None:
    front_covers = [picture for picture in pictures if picture.type == PictureType.COVER_FRONT]
    return next((picture.data for picture in front_covers or pictures), None)
