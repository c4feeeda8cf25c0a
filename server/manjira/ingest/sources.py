"""What a manifest, a directory or an upload asks to import, before any audio is read."""

import uuid
from dataclasses import dataclass, field
from pathlib import Path

MAX_ITEM_COUNT = 200_000


@dataclass(frozen=True, slots=True)
class SourceItem:
    label: str
    """How messages name the item: `Row 7` or a relative path."""
    audio_path: Path
    values: dict[str, str] = field(default_factory=dict)
    """Values that override the tags, by manifest column name. An empty one clears the field."""
    fallback_values: dict[str, str] = field(default_factory=dict)
    """Values for fields that neither `values` nor the tags have."""
    external_id: str | None = None
    artwork_path: Path | None = None
    lyrics_path: Path | None = None
    album_directory: Path | None = None
    """Set by directory imports, where albums are grouped by directory and songs known by path."""
    album_cover_path: Path | None = None
    reference_ids: dict[str, uuid.UUID] = field(default_factory=dict)
    """An `album`, `movie` or `deity` chosen in the console, which overrides any name."""


@dataclass(frozen=True, slots=True)
class ItemMessage:
    label: str
    text: str


@dataclass
class ImportSource:
    items: list[SourceItem] = field(default_factory=list)
    failures: list[ItemMessage] = field(default_factory=list)
    warnings: list[ItemMessage] = field(default_factory=list)
