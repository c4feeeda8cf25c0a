"""Titles for the generated part of the catalogue, from deity names and per-language patterns."""

import itertools
import random
from collections import Counter
from collections.abc import Iterator
from functools import cache
from typing import Literal, NamedTuple

from dev.seed.data_files import read_table

# Browse opens on these initials, so they are left to the titles in collection_titles.tsv.
RESERVED_INITIALS = tuple("ABCDEFGHI")

CollectionKind = Literal["album", "movie"]


class Title(NamedTuple):
    latin: str
    native: str
    # The name of a row in the deities table, or "" for none.
    deity: str


def get_tradition(deity: str) -> str:
    """Patterns and singers of one tradition are never combined with the other's names."""
    return "sikh" if deity == "Gurbani" else "hindu"


@cache
def combine_titles(language: str, kind: CollectionKind | Literal["song"]) -> tuple[Title, ...]:
    names = [row for row in read_table("deity_names.tsv") if row["language"] == language]
    patterns = [
        row
        for row in read_table("title_patterns.tsv")
        if (row["language"], row["kind"]) == (language, kind)
    ]
    return tuple(
        Title(
            pattern["pattern"].format(name["name"]),
            pattern["native_pattern"].format(name["native_name"]),
            name["deity"],
        )
        for name, pattern in itertools.product(names, patterns)
        if pattern["tradition"] == get_tradition(name["deity"])
    )


@cache
def read_traditional_titles(language: str) -> dict[str, list[Title]]:
    """Return the traditional songs of `language` by album title, in track order."""
    titles_by_album: dict[str, list[Title]] = {
        row["title"]: []
        for row in read_table("traditional_albums.tsv")
        if row["language"] == language
    }
    for row in read_table("traditional_songs.tsv"):
        if row["album"] in titles_by_album:
            title = Title(row["title"], row["native_title"], row["deity"])
            titles_by_album[row["album"]].append(title)
    return titles_by_album


@cache
def list_song_titles(language: str, deity: str) -> list[Title]:
    """Return the traditional and the combined titles. Gurbani has only traditional ones."""
    titles = itertools.chain(
        *read_traditional_titles(language).values(), combine_titles(language, "song")
    )
    return list({title.latin: title for title in titles if title.deity == deity}.values())


@cache
def list_singers(language: str, deity: str) -> list[str]:
    return [
        row["name"]
        for row in read_table("singers.tsv")
        if (row["language"], row["tradition"]) == (language, get_tradition(deity))
    ]


def generate_collection_titles(language: str, kind: CollectionKind) -> Iterator[Title]:
    """Yield distinct titles without end: listed ones, combined ones, then numbered volumes."""
    for row in read_table("collection_titles.tsv"):
        if (row["language"], row["kind"]) == (language, kind):
            yield Title(row["title"], row["native_title"], row["deity"])

    traditional_albums = read_traditional_titles(language)
    titles = [
        each for each in combine_titles(language, kind) if each.latin not in traditional_albums
    ]
    random.Random(f"{language} {kind}").shuffle(titles)
    # Using each first word once before any is used twice keeps runs short in A to Z order.
    first_word_counts: Counter[str] = Counter()
    sort_keys = {}
    for title in titles:
        first_word = title.latin.split()[0]
        first_word_counts[first_word] += 1
        sort_keys[title] = (first_word.startswith(RESERVED_INITIALS), first_word_counts[first_word])
    titles.sort(key=sort_keys.__getitem__)
    yield from titles

    for volume in itertools.count(2):
        for title in titles:
            yield Title(f"{title.latin}, Vol. {volume}", f"{title.native} {volume}", title.deity)
