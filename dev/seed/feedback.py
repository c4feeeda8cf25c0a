"""Builds ratings and reactions. Each row updates its target's counters as it is added."""

import math
import random
from datetime import datetime
from typing import Any
from uuid import UUID

from dev.seed.catalogue import HIGHLIGHTS, Catalogue, interleave
from manjira.catalogue.models import MIN_TOP_RATED_RATING_COUNT, Album, CatalogueItem, Movie, Song
from manjira.ratings.models import ReactionValue, TargetType

MAX_STARS = 5
TARGET_TYPES = {Song: TargetType.SONG, Album: TargetType.ALBUM, Movie: TargetType.MOVIE}
# Only this many of the newest generated songs get feedback, whatever the catalogue's size.
RATED_GENERATED_SONG_COUNT = 1500
REACTED_COLLECTION_COUNT = 400


class FeedbackBuilder:
    def __init__(self, listener_ids: list[UUID], now: datetime) -> None:
        self._rng = random.Random("feedback")
        self._listener_ids = listener_ids
        self._now = now
        self.rating_rows: list[dict[str, Any]] = []
        self.reaction_rows: list[dict[str, Any]] = []

    def add_rating(self, user_id: UUID, song: Song, stars: int) -> None:
        updated_at = song.added_at + (self._now - song.added_at) * self._rng.random()
        self.rating_rows.append(
            {"user_id": user_id, "song_id": song.id, "stars": stars, "updated_at": updated_at}
        )
        song.rating_sum += stars
        song.rating_count += 1

    def add_catalogue_feedback(self, catalogue: Catalogue) -> None:
        traditional_songs = rank_traditional_songs(catalogue)
        self._rate_traditional_songs(
            traditional_songs, catalogue.find_song(HIGHLIGHTS["songWithFourRatings"])
        )
        generated_songs = catalogue.songs[len(traditional_songs) :]
        self._rate_generated_songs(
            generated_songs[:RATED_GENERATED_SONG_COUNT],
            {song.title for song in traditional_songs},
        )
        for collections in (catalogue.albums, catalogue.movies):
            for index, collection in enumerate(collections[:REACTED_COLLECTION_COUNT]):
                self._add_reactions(collection, round(self._rng.uniform(80, 140) / (1 + index / 8)))

    def _rate_traditional_songs(self, songs: list[Song], song_with_four_ratings: Song) -> None:
        """The average falls from 4.9 to 4.2 with the rank, and the count falls within each step."""
        for rank, song in enumerate(songs):
            if song is song_with_four_ratings:
                self._add_ratings(song, MIN_TOP_RATED_RATING_COUNT - 1, MAX_STARS)
                continue
            rating_count = round(12 + 170 * 0.975**rank)
            self._add_ratings(song, rating_count, 4.9 - int(0.45 * math.sqrt(rank)) / 10)
            self._add_reactions(song, rating_count // 3)

    def _rate_generated_songs(self, songs: list[Song], traditional_titles: set[str]) -> None:
        """A title qualifies for Top Rated once, and below every traditional song."""
        qualified_titles = set(traditional_titles)
        for song in self._rng.sample(songs, len(songs) // 2):
            is_repeated = song.title in qualified_titles
            max_count = MIN_TOP_RATED_RATING_COUNT - 1 if is_repeated else 9
            self._add_ratings(song, self._rng.randint(1, max_count), self._rng.uniform(3.3, 4))
            qualified_titles.add(song.title)

    def _add_ratings(self, song: Song, rating_count: int, average: float) -> None:
        stars = [MAX_STARS] * rating_count
        # Each index appears four times, so that no rating falls below one star.
        for index in self._rng.sample(
            range(rating_count),
            round((MAX_STARS - average) * rating_count),
            counts=[MAX_STARS - 1] * rating_count,
        ):
            stars[index] -= 1
        user_ids = self._rng.sample(self._listener_ids, rating_count)
        for user_id, star_count in zip(user_ids, stars, strict=True):
            self.add_rating(user_id, song, star_count)

    def _add_reactions(self, target: CatalogueItem, reaction_count: int) -> None:
        for user_id in self._rng.sample(self._listener_ids, reaction_count):
            is_like = self._rng.random() < 0.97
            self.reaction_rows.append(
                {
                    "user_id": user_id,
                    "target_type": TARGET_TYPES[type(target)],
                    "target_id": target.id,
                    "value": ReactionValue.LIKE if is_like else ReactionValue.DISLIKE,
                }
            )
            target.like_count += is_like
            target.dislike_count += not is_like


def rank_traditional_songs(catalogue: Catalogue) -> list[Song]:
    """Start from each language's second album, so that Top Rated differs from Newly added."""
    track_lists = [
        catalogue.traditional_tracks[code] for code in HIGHLIGHTS["topRatedLanguageOrder"]
    ]
    return interleave(interleave([*albums[1:], albums[0]]) for albums in track_lists)
