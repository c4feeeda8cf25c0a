"""Turns a source item into validated values and stored media, without the database."""

from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from manjira.catalogue.lyrics import MAX_LYRICS_LENGTH
from manjira.ingest.decoding import decode_text, has_lost_letters
from manjira.ingest.errors import NO_LANGUAGE_MESSAGE, InvalidItemError
from manjira.ingest.fields import build_name_key, parse_field
from manjira.ingest.file_names import split_disc_number
from manjira.ingest.media_loader import FileState, LoadedTags, MediaLoader
from manjira.ingest.sources import SourceItem
from manjira.media.errors import InvalidMediaError

_ALBUM_FIELDS = ("year", "disc", "track")
# A blank cell in these columns defers to the tags; in any other it clears the field.
_UNCLEARABLE_FIELDS = ("language", "lyrics")
_DURATION_TOLERANCE_SEC = 5
_MAX_LYRICS_BYTES = 4 * MAX_LYRICS_LENGTH


@dataclass(frozen=True, slots=True)
class PreparedSong:
    item: SourceItem
    values: dict[str, Any]
    """By manifest column name. None clears a field, and an absent key leaves it as it is."""
    name_key: str
    file_state: FileState
    artwork_hash: str | None
    album_artwork_hash: str | None
    warnings: list[str]


def prepare_song(
    item: SourceItem, media_loader: MediaLoader, default_language: str | None
) -> PreparedSong:
    """Raises `InvalidItemError` with the cause. Values are validated before audio is encoded."""
    try:
        return _prepare_song(item, media_loader, default_language)
    except InvalidMediaError as error:
        raise InvalidItemError(str(error)) from error
    except OSError as error:
        raise InvalidItemError(describe_os_error(error)) from error


def describe_os_error(error: OSError) -> str:
    return f"{error.strerror}: {error.filename}" if error.filename else str(error.strerror or error)


def _prepare_song(
    item: SourceItem, media_loader: MediaLoader, default_language: str | None
) -> PreparedSong:
    warnings: list[str] = []
    stated_values = _parse_stated_values(item)
    tags = media_loader.load_tags(item.audio_path)
    tag_values = _parse_tag_values(tags, stated_values, warnings)
    fallback_values = _parse_valid_values(item.fallback_values)
    values = fallback_values | tag_values | stated_values
    if not values.get("title"):
        raise InvalidItemError("the song has no title")
    if not values.setdefault("language", default_language):
        raise InvalidItemError(NO_LANGUAGE_MESSAGE)

    cover_hash = None
    if item.album_cover_path:
        try:
            cover_hash = media_loader.load_artwork(item.album_cover_path)
        except (InvalidItemError, OSError) as error:
            warnings.append(f"{item.album_cover_path} is ignored: {error}")
    if item.artwork_path:
        try:
            artwork_hash: str | None = media_loader.load_artwork(item.artwork_path)
        except InvalidItemError as error:
            raise InvalidItemError(f'artwork "{item.artwork_path.name}": {error}') from error
    else:
        artwork_hash = tags.cover_hash or cover_hash
        if tags.cover_error:
            warnings.append(f"the embedded cover is ignored: {tags.cover_error}")

    file_state = media_loader.load_audio(item.audio_path)
    if tags.header_duration_sec - file_state.duration_sec > _DURATION_TOLERANCE_SEC:
        warnings.append(
            f"the file may be incomplete: it holds {file_state.duration_sec} of the "
            f"{tags.header_duration_sec:.0f} seconds that its header states"
        )
    return PreparedSong(
        item=item,
        values=values,
        name_key=build_name_key(values.get("album") or "", values["title"]),
        file_state=file_state,
        artwork_hash=artwork_hash,
        album_artwork_hash=cover_hash or artwork_hash,
        warnings=warnings,
    )


def _parse_stated_values(item: SourceItem) -> dict[str, Any]:
    texts = item.values | ({"lyrics": _read_lyrics(item.lyrics_path)} if item.lyrics_path else {})
    values = {field_name: parse_field(field_name, text) for field_name, text in texts.items()}
    return {
        field_name: value
        for field_name, value in values.items()
        if value is not None or field_name not in _UNCLEARABLE_FIELDS
    }


def _read_lyrics(path: Path) -> str:
    if path.stat().st_size > _MAX_LYRICS_BYTES:
        raise InvalidItemError(
            f'lyrics "{path.name}" is over the limit of {MAX_LYRICS_LENGTH:,} characters'
        )
    text = decode_text(path.read_bytes())
    if text is None:
        raise InvalidItemError(f'lyrics "{path.name}" is not text; save it as UTF-8')
    return text


def _parse_tag_values(
    tags: LoadedTags, stated_values: dict[str, Any], warnings: list[str]
) -> dict[str, Any]:
    texts = dict(tags.values)
    album_title, disc = split_disc_number(texts.get("album", ""))
    if album_title and disc:
        texts = {"disc": disc} | texts | {"album": album_title}
    values = {}
    for field_name, text in texts.items():
        try:
            if has_lost_letters(text):
                raise InvalidItemError(f'{field_name} "{text[:40]}" has lost its letters')
            value = parse_field(field_name, text)
        except InvalidItemError as error:
            if field_name not in stated_values:
                warnings.append(f"a tag is ignored: {error}")
        else:
            if value is not None:
                values[field_name] = value
    # These tags describe the album that the file names, not another one.
    if "album" in values and stated_values.get("album", values["album"]) != values["album"]:
        return {name: value for name, value in values.items() if name not in _ALBUM_FIELDS}
    return values


def _parse_valid_values(texts: dict[str, str]) -> dict[str, Any]:
    values = {}
    for field_name, text in texts.items():
        with suppress(InvalidItemError):
            if (value := parse_field(field_name, text)) is not None:
                values[field_name] = value
    return values
