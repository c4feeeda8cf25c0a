"""Chooses a cover for each album, movie and deity."""

from collections.abc import Iterator, Sequence
from operator import attrgetter
from uuid import UUID

from dev.seed.catalogue import HIGHLIGHTS, LANGUAGES, Catalogue, Collection
from dev.seed.covers import Cover, assign_covers, parse_cover
from manjira.catalogue.models import MIN_TOP_RATED_RATING_COUNT, Deity, Song

FIRST_PAGE_SIZE = 50


def set_collection_artwork(catalogue: Catalogue, artwork_hashes: dict[Cover, str]) -> None:
    """Call this after the songs are rated, because Top Rated is one of the lists compared."""
    covers = assign_covers(generate_displayed_lists(catalogue), catalogue.fixed_covers)
    for collection, cover in covers.items():
        collection.artwork_hash = artwork_hashes[cover]


def set_deity_artwork(deities: Sequence[Deity], artwork_hashes: dict[Cover, str]) -> None:
    deities_by_name = {deity.name: deity for deity in deities}
    fixed_covers = {
        deities_by_name[name]: parse_cover(text)
        for name, text in HIGHLIGHTS["coverByDeity"].items()
    }
    covers = assign_covers([sorted(deities, key=attrgetter("sort_key"))], fixed_covers)
    for deity, cover in covers.items():
        deity.artwork_hash = deity.artwork_hash or artwork_hashes[cover]


def generate_displayed_lists(catalogue: Catalogue) -> Iterator[list[Collection]]:
    """Yield the collections whose covers Home, Top Rated and Browse show, in display order."""
    collections: list[Collection] = [*catalogue.albums, *catalogue.movies]
    collections_by_id: dict[UUID | None, Collection] = {each.id: each for each in collections}
    top_rated_songs = sorted(
        (song for song in catalogue.songs if song.rating_count >= MIN_TOP_RATED_RATING_COUNT),
        key=get_top_rated_key,
        reverse=True,
    )
    for languages in (LANGUAGES, *([language] for language in LANGUAGES)):
        for songs in (catalogue.songs, top_rated_songs):
            first_page = [song for song in songs if song.language in languages][:FIRST_PAGE_SIZE]
            yield [collections_by_id[song.album_id or song.movie_id] for song in first_page]
        for items in (catalogue.albums, catalogue.movies):
            newest_items: list[Collection] = [item for item in items if item.language in languages]
            yield newest_items[:FIRST_PAGE_SIZE]
            yield sorted(newest_items, key=attrgetter("sort_key", "id"))


def get_top_rated_key(song: Song) -> tuple[int, int]:
    return int(10 * song.rating_sum / song.rating_count + 0.5), song.rating_count
