"""Create the import and upload tables"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "source_files",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("modified_ns", sa.BigInteger(), nullable=False),
        sa.Column("audio_hash", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_source_files")),
    )
    op.create_table(
        "imported_albums",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["albums.id"],
            name=op.f("fk_imported_albums_collection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_imported_albums")),
    )
    op.create_index(
        op.f("ix_imported_albums_collection_id"), "imported_albums", ["collection_id"], unique=False
    )
    op.create_table(
        "imported_movies",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("collection_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["collection_id"],
            ["movies.id"],
            name=op.f("fk_imported_movies_collection_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_imported_movies")),
    )
    op.create_index(
        op.f("ix_imported_movies_collection_id"), "imported_movies", ["collection_id"], unique=False
    )
    op.create_table(
        "imported_songs",
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("audio_hash", sa.Text(), nullable=False),
        sa.Column("source_path", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["song_id"], ["songs.id"], name=op.f("fk_imported_songs_song_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("song_id", name=op.f("pk_imported_songs")),
        sa.UniqueConstraint("external_id", name=op.f("uq_imported_songs_external_id")),
    )
    op.create_index(
        op.f("ix_imported_songs_name_key"), "imported_songs", ["name_key"], unique=False
    )
    op.create_index(
        op.f("ix_imported_songs_source_path"), "imported_songs", ["source_path"], unique=False
    )
    op.create_table(
        "upload_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("new_song", "replacement_audio", name="uploadkind"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("queued", "running", "succeeded", "failed", name="uploadstatus"),
            server_default="queued",
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("stored_name", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("album_id", sa.Uuid(), nullable=True),
        sa.Column("movie_id", sa.Uuid(), nullable=True),
        sa.Column("deity_id", sa.Uuid(), nullable=True),
        sa.Column("song_id", sa.Uuid(), nullable=True),
        sa.Column("progress_percent", sa.Integer(), server_default="0", nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("added", "updated", "unchanged", "duplicate", name="importoutcome"),
            nullable=True,
        ),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("warning", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["album_id"], ["albums.id"], name=op.f("fk_upload_jobs_album_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["deity_id"], ["deities.id"], name=op.f("fk_upload_jobs_deity_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["movie_id"], ["movies.id"], name=op.f("fk_upload_jobs_movie_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["song_id"], ["songs.id"], name=op.f("fk_upload_jobs_song_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_upload_jobs")),
    )
    op.create_index(
        op.f("ix_upload_jobs_created_at_id"), "upload_jobs", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_upload_jobs_status_created_at"),
        "upload_jobs",
        ["status", "created_at"],
        unique=False,
    )
