"""Detects different albums or movies of one title in a manifest, which the import merges."""

from collections.abc import Sequence

from manjira.ingest.fields import fold_name
from manjira.ingest.sources import ItemMessage, SourceItem

_ADVICE = "if they are two {kind}s, give them different titles"


def find_namesake_warnings(items: Sequence[SourceItem]) -> list[ItemMessage]:
    """Return at most one warning for each album and each movie."""
    return _find_repeated_tracks(items) + _find_conflicting_years(items)


def _find_repeated_tracks(items: Sequence[SourceItem]) -> list[ItemMessage]:
    first_items: dict[tuple[str, str, str], SourceItem] = {}
    warnings: dict[str, ItemMessage] = {}
    for item in items:
        album, disc, track = (item.values.get(column, "") for column in ("album", "disc", "track"))
        if not (album and track):
            continue
        first_item = first_items.setdefault((fold_name(album), disc, track), item)
        if first_item is not item:
            text = (
                f'album "{album}" already has track {track} in {first_item.label.lower()}; '
                + _ADVICE.format(kind="album")
            )
            warnings.setdefault(fold_name(album), ItemMessage(item.label, text))
    return list(warnings.values())


def _find_conflicting_years(items: Sequence[SourceItem]) -> list[ItemMessage]:
    first_items: dict[str, SourceItem] = {}
    warnings: dict[str, ItemMessage] = {}
    for item in items:
        movie, year = item.values.get("movie"), item.values.get("year")
        if not (movie and year):
            continue
        first_item = first_items.setdefault(fold_name(movie), item)
        first_year = first_item.values["year"]
        # A year may be written as 2019.0 or as a date.
        if first_year[:4] != year[:4]:
            text = (
                f'movie "{movie}" already has year {first_year} in {first_item.label.lower()}; '
                + _ADVICE.format(kind="movie")
            )
            warnings.setdefault(fold_name(movie), ItemMessage(item.label, text))
    return list(warnings.values())
