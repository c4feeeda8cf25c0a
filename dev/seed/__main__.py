"""Run from the project root: `PYTHONPATH=server server/.venv/bin/python -m dev.seed`."""

from datetime import UTC, datetime
from typing import Annotated

import typer

from dev.seed.catalogue import MIN_SONG_COUNT
from dev.seed.database import has_songs, write_seed
from dev.seed.media import store_media
from manjira.database import open_reader, open_transaction

DEFAULT_SONG_COUNT = 10_500


def seed_database(
    song_count: Annotated[
        int, typer.Option(min=MIN_SONG_COUNT, help="The number of songs to create.")
    ] = DEFAULT_SONG_COUNT,
) -> None:
    """Fill a migrated database that has no songs with a development catalogue."""
    with open_reader() as db:
        if has_songs(db):
            typer.echo("The catalogue already has songs; nothing was seeded.")
            return
    typer.echo("Generating audio, covers and video clips...")
    media = store_media()
    with open_transaction() as db:
        write_seed(db, media, song_count, datetime.now(UTC))
    typer.echo(f"Seeded {song_count:,} songs.")


if __name__ == "__main__":
    typer.run(seed_database)
