"""Builds the albums, movies and songs in memory."""

import itertools
import random
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from dev.seed.covers import Cover, parse_cover
from dev.seed.data_files import DATA_DIRECTORY, read_json, read_table, read_text
from dev.seed.titles import (
    CollectionKind,
    Title,
    generate_collection_titles,
    list_singers,
    list_song_titles,
    read_traditional_titles,
)
from manjira.catalogue.models import Album, Movie, Song, SongStatus
from manjira.media.audio import StoredAudio
from manjira.search.sort_keys import build_sort_key

HIGHLIGHTS = read_json("highlights.json")
LANGUAGES: list[str] = HIGHLIGHTS["newestLanguageOrder"]
# Enough for every traditional song and one movie a language.
MIN_SONG_COUNT = 400
MIN_TRACK_COUNT = 5
MAX_TRACK_COUNTS = {"album": 14, "movie": 7}
ALBUMS_PER_MOVIE = 6
WITHDRAWN_SONG_COUNT = 6
CATALOGUE_AGE = timedelta(days=4 * 365)

Item = TypeVar("Item")
Collection = Album | Movie

# Titles repeat across recordings, and romanising them is the costliest step of a row.
_build_cached_sort_key = cache(build_sort_key)


@dataclass
class Catalogue:
    """`albums`, `movies` and `songs` are newest first."""

    albums: list[Album] = field(default_factory=list)
    movies: list[Movie] = field(default_factory=list)
    songs: list[Song] = field(default_factory=list)
    # The track lists of the traditional albums, by language.
    traditional_tracks: dict[str, list[list[Song]]] = field(default_factory=dict)
    fixed_covers: dict[Collection, Cover] = field(default_factory=dict)

    def find_song(self, title: str) -> Song:
        """Return the newest song with `title`."""
        return next(song for song in self.songs if song.title == title)


def create_uuid(rng: random.Random) -> UUID:
    return UUID(int=rng.getrandbits(128), version=4)


def interleave(sequences: Iterable[Sequence[Item]]) -> list[Item]:
    """Return the first item of each sequence, then the second of each, and so on."""
    rows = itertools.zip_longest(*sequences)
    return [item for row in rows for item in row if item is not None]


class CatalogueBuilder:
    def __init__(self, deity_ids: dict[str, UUID], recordings: list[StoredAudio]) -> None:
        self._rng = random.Random("catalogue")
        self._deity_ids: dict[str, UUID | None] = {"": None, **deity_ids}
        self._longest_recording = max(recordings, key=lambda audio: audio.duration_sec)
        self._recordings = itertools.cycle(recordings)
        self._catalogue = Catalogue()

    def build(self, song_count: int, now: datetime) -> Catalogue:
        if song_count < MIN_SONG_COUNT:
            raise ValueError(f"song_count must be at least {MIN_SONG_COUNT}, got {song_count}")
        catalogue = self._catalogue
        self._add_traditional_albums()
        self._add_generated_collections(song_count, now.year)
        self._add_lyrics()
        movie_ids = {movie.title: movie.id for movie in catalogue.movies}
        for song_title, movie_title in HIGHLIGHTS["movieBySong"].items():
            catalogue.find_song(song_title).movie_id = movie_ids[movie_title]
        for items in (catalogue.albums, catalogue.movies, catalogue.songs):
            for index, item in enumerate(items):
                item.added_at = now - timedelta(days=2) - CATALOGUE_AGE * index / len(items)
        return catalogue

    def _add_traditional_albums(self) -> None:
        catalogue = self._catalogue
        rows = read_table("traditional_albums.tsv")
        rows_by_language = [[row for row in rows if row["language"] == code] for code in LANGUAGES]
        for row in interleave(rows_by_language):
            language = row["language"]
            titles = read_traditional_titles(language)[row["title"]]
            album_title = Title(row["title"], row["native_title"], titles[0].deity)
            album = Album(**self._build_item_values(album_title, language), year=int(row["year"]))
            catalogue.albums.append(album)
            if row["cover"]:
                catalogue.fixed_covers[album] = parse_cover(row["cover"])
            tracks = self._build_tracks(album, titles)
            catalogue.traditional_tracks.setdefault(language, []).append(tracks)
        catalogue.songs += interleave(map(interleave, catalogue.traditional_tracks.values()))

    def _add_generated_collections(self, song_count: int, current_year: int) -> None:
        catalogue = self._catalogue
        collection_titles = generate_collections()
        withdrawn_count = 0
        while remaining_count := song_count - len(catalogue.songs):
            kind, language, title = next(collection_titles)
            values = self._build_item_values(title, language)
            collection: Collection
            if kind == "album":
                collection = Album(**values, year=current_year - self._rng.randint(4, 30))
                catalogue.albums.append(collection)
            else:
                collection = Movie(**values, year=current_year - self._rng.randint(4, 60))
                catalogue.movies.append(collection)
            track_count = self._choose_track_count(kind, remaining_count)
            titles = self._rng.sample(list_song_titles(language, title.deity), track_count)
            tracks = self._build_tracks(collection, titles)
            if kind == "album" and withdrawn_count < WITHDRAWN_SONG_COUNT:
                tracks[-2].status = SongStatus.WITHDRAWN
                withdrawn_count += 1
            catalogue.songs += tracks

    def _choose_track_count(self, kind: CollectionKind, remaining_count: int) -> int:
        """Never leave fewer songs than the next collection needs."""
        if remaining_count < 2 * MIN_TRACK_COUNT:
            return remaining_count
        max_count = min(MAX_TRACK_COUNTS[kind], remaining_count - MIN_TRACK_COUNT)
        return self._rng.randint(MIN_TRACK_COUNT, max_count)

    def _build_tracks(self, collection: Collection, titles: list[Title]) -> list[Song]:
        singer = self._rng.choice(list_singers(collection.language, titles[0].deity))
        return [
            Song(
                **self._build_item_values(title, collection.language),
                singer=singer,
                album_id=collection.id if isinstance(collection, Album) else None,
                movie_id=collection.id if isinstance(collection, Movie) else None,
                deity_id=self._deity_ids[title.deity],
                track_number=index + 1,
                audio_hash=audio.hash,
                duration_sec=audio.duration_sec,
                status=SongStatus.ACTIVE,
                rating_sum=0,
                rating_count=0,
            )
            for index, (title, audio) in enumerate(zip(titles, self._recordings, strict=False))
        ]

    def _build_item_values(self, title: Title, language: str) -> dict[str, Any]:
        return {
            "id": create_uuid(self._rng),
            "title": title.latin,
            "native_title": title.native,
            "sort_key": _build_cached_sort_key(title.latin),
            "language": language,
            "like_count": 0,
            "dislike_count": 0,
        }

    def _add_lyrics(self) -> None:
        """A file's name is its song's title. The LRC times follow the longest piece's phrases."""
        for path in sorted((DATA_DIRECTORY / "lyrics").iterdir()):
            song = self._catalogue.find_song(path.stem.replace("-", " ").title())
            song.lyrics = read_text(f"lyrics/{path.name}").strip()
            if path.suffix == ".lrc":
                song.audio_hash = self._longest_recording.hash
                song.duration_sec = self._longest_recording.duration_sec


def generate_collections() -> Iterator[tuple[CollectionKind, str, Title]]:
    """Yield (kind, language, title) without end, cycling through the languages."""
    kinds: list[CollectionKind] = ["movie"]
    kinds += ["album"] * ALBUMS_PER_MOVIE
    titles = {
        (kind, language): generate_collection_titles(language, kind)
        for kind, language in itertools.product(kinds, LANGUAGES)
    }
    for kind, language in itertools.cycle(itertools.product(kinds, LANGUAGES)):
        yield kind, language, next(titles[kind, language])
