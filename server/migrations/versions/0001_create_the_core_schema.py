"""Create the core schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "albums",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("native_title", sa.Text(), nullable=True),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("artwork_hash", sa.Text(), nullable=True),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("dislike_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "edited_fields", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint("language ~ '^[a-z]{2}$'", name=op.f("ck_albums_language_code")),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 200", name=op.f("ck_albums_title_length")
        ),
        sa.CheckConstraint(
            "like_count >= 0 AND dislike_count >= 0", name=op.f("ck_albums_reaction_counts")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_albums")),
    )
    op.create_index(op.f("ix_albums_added_at_id"), "albums", ["added_at", "id"], unique=False)
    op.create_index(
        op.f("ix_albums_language_added_at_id"),
        "albums",
        ["language", "added_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_albums_language_sort_key_id"),
        "albums",
        ["language", "sort_key", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_albums_sort_key_id"), "albums", ["sort_key", "id"], unique=False)
    op.create_table(
        "deities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("native_name", sa.Text(), nullable=True),
        sa.Column(
            "alternative_names", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("artwork_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deities")),
        sa.UniqueConstraint("name", name=op.f("uq_deities_name")),
    )
    op.create_table(
        "movies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("external_movie_id", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("native_title", sa.Text(), nullable=True),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("artwork_hash", sa.Text(), nullable=True),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("dislike_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "edited_fields", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint("language ~ '^[a-z]{2}$'", name=op.f("ck_movies_language_code")),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 200", name=op.f("ck_movies_title_length")
        ),
        sa.CheckConstraint(
            "like_count >= 0 AND dislike_count >= 0", name=op.f("ck_movies_reaction_counts")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_movies")),
    )
    op.create_index(op.f("ix_movies_added_at_id"), "movies", ["added_at", "id"], unique=False)
    op.create_index(
        op.f("ix_movies_language_added_at_id"),
        "movies",
        ["language", "added_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_movies_language_sort_key_id"),
        "movies",
        ["language", "sort_key", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_movies_sort_key_id"), "movies", ["sort_key", "id"], unique=False)
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
    )
    op.create_table(
        "password_reset_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_reset_requests")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "stream_quality",
            sa.Enum("auto", "low", "high", name="streamquality"),
            server_default="auto",
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_token_hash", sa.Text(), nullable=True),
        sa.Column(
            "refreshed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "festivals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("falls_on", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("deity_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["deity_id"], ["deities.id"], name=op.f("fk_festivals_deity_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_festivals")),
        sa.UniqueConstraint("falls_on", name=op.f("uq_festivals_falls_on")),
    )
    op.create_table(
        "password_reset_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_tokens_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_reset_tokens")),
    )
    op.create_index(
        op.f("ix_password_reset_tokens_user_id"), "password_reset_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "playlists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "char_length(name) BETWEEN 1 AND 60", name=op.f("ck_playlists_name_length")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_playlists_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_playlists")),
        sa.UniqueConstraint("user_id", "name_key", name=op.f("uq_playlists_user_id_name_key")),
    )
    op.create_table(
        "reactions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type", sa.Enum("song", "album", "movie", name="targettype"), nullable=False
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Enum("like", "dislike", name="reactionvalue"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reactions_user_id")),
        sa.PrimaryKeyConstraint("user_id", "target_type", "target_id", name=op.f("pk_reactions")),
    )
    op.create_table(
        "songs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("singer", sa.Text(), nullable=True),
        sa.Column("album_id", sa.Uuid(), nullable=True),
        sa.Column("movie_id", sa.Uuid(), nullable=True),
        sa.Column("deity_id", sa.Uuid(), nullable=True),
        sa.Column("disc_number", sa.Integer(), nullable=True),
        sa.Column("track_number", sa.Integer(), nullable=True),
        sa.Column("lyrics", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("audio_hash", sa.Text(), nullable=False),
        sa.Column("audio_version", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "withdrawn", name="songstatus"),
            server_default="active",
            nullable=False,
        ),
        sa.Column("rating_sum", sa.Integer(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "average_rating_tenths",
            sa.Integer(),
            sa.Computed(
                "(20 * rating_sum + rating_count) / nullif(2 * rating_count, 0)", persisted=True
            ),
            nullable=True,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("native_title", sa.Text(), nullable=True),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("artwork_hash", sa.Text(), nullable=True),
        sa.Column("like_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("dislike_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "edited_fields", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint("language ~ '^[a-z]{2}$'", name=op.f("ck_songs_language_code")),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 1 AND 200", name=op.f("ck_songs_title_length")
        ),
        sa.CheckConstraint("duration_sec > 0", name=op.f("ck_songs_duration_positive")),
        sa.CheckConstraint(
            "like_count >= 0 AND dislike_count >= 0", name=op.f("ck_songs_reaction_counts")
        ),
        sa.CheckConstraint(
            "rating_sum BETWEEN rating_count AND 5 * rating_count",
            name=op.f("ck_songs_rating_sum_range"),
        ),
        sa.ForeignKeyConstraint(["album_id"], ["albums.id"], name=op.f("fk_songs_album_id")),
        sa.ForeignKeyConstraint(
            ["deity_id"], ["deities.id"], name=op.f("fk_songs_deity_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["movie_id"], ["movies.id"], name=op.f("fk_songs_movie_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_songs")),
    )
    op.create_index(op.f("ix_songs_album_id"), "songs", ["album_id"], unique=False)
    op.create_index("ix_songs_deity", "songs", ["deity_id", "added_at", "id"], unique=False)
    op.create_index(
        "ix_songs_deity_language", "songs", ["deity_id", "language", "added_at", "id"], unique=False
    )
    op.create_index("ix_songs_language", "songs", ["language", "added_at", "id"], unique=False)
    op.create_index(op.f("ix_songs_movie_id"), "songs", ["movie_id"], unique=False)
    op.create_index("ix_songs_newest", "songs", ["added_at", "id"], unique=False)
    op.create_index(
        "ix_songs_singer",
        "songs",
        ["singer", "added_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_songs_top_rated",
        "songs",
        ["average_rating_tenths", "rating_count", "added_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND rating_count >= 5"),
    )
    op.create_index(
        "ix_songs_top_rated_language",
        "songs",
        ["language", "average_rating_tenths", "rating_count", "added_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active' AND rating_count >= 5"),
    )
    op.create_table(
        "videos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("album_id", sa.Uuid(), nullable=True),
        sa.Column("movie_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
        sa.Column("embed_url", sa.Text(), nullable=False),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.CheckConstraint(
            "num_nonnulls(album_id, movie_id) = 1", name=op.f("ck_videos_one_collection")
        ),
        sa.ForeignKeyConstraint(
            ["album_id"], ["albums.id"], name=op.f("fk_videos_album_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["movie_id"], ["movies.id"], name=op.f("fk_videos_movie_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(op.f("ix_videos_album_id"), "videos", ["album_id"], unique=False)
    op.create_index(op.f("ix_videos_movie_id"), "videos", ["movie_id"], unique=False)
    op.create_table(
        "weekday_features",
        sa.Column("iso_weekday", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("deity_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "iso_weekday BETWEEN 1 AND 7", name=op.f("ck_weekday_features_iso_weekday_range")
        ),
        sa.ForeignKeyConstraint(
            ["deity_id"],
            ["deities.id"],
            name=op.f("fk_weekday_features_deity_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("iso_weekday", name=op.f("pk_weekday_features")),
    )
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], name=op.f("fk_favourites_song_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "song_id", name=op.f("pk_favourites")),
    )
    op.create_table(
        "playlist_items",
        sa.Column("playlist_id", sa.Uuid(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "added_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["playlist_id"],
            ["playlists.id"],
            name=op.f("fk_playlist_items_playlist_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], name=op.f("fk_playlist_items_song_id")),
        sa.PrimaryKeyConstraint("playlist_id", "song_id", name=op.f("pk_playlist_items")),
    )
    op.create_index(
        op.f("ix_playlist_items_playlist_id_position"),
        "playlist_items",
        ["playlist_id", "position"],
        unique=False,
    )
    op.create_table(
        "problem_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("load", "play", "wrong_audio", "quality", "other", name="reporttype"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "in_progress", "resolved", "rejected", name="reportstatus"),
            server_default="open",
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("char_length(note) <= 500", name=op.f("ck_problem_reports_note_length")),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], name=op.f("fk_problem_reports_song_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_problem_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_problem_reports")),
    )
    op.create_index(
        op.f("ix_problem_reports_song_id"), "problem_reports", ["song_id"], unique=False
    )
    op.create_index(
        op.f("ix_problem_reports_user_id_created_at_id"),
        "problem_reports",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_problem_reports_open",
        "problem_reports",
        ["song_id", "user_id", "type"],
        unique=True,
        postgresql_where=sa.text("status IN ('open', 'in_progress')"),
    )
    op.create_table(
        "ratings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars_range")),
        sa.ForeignKeyConstraint(["song_id"], ["songs.id"], name=op.f("fk_ratings_song_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_ratings_user_id")),
        sa.PrimaryKeyConstraint("user_id", "song_id", name=op.f("pk_ratings")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("parent_token_hash", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_refresh_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_session_id"), "refresh_tokens", ["session_id"], unique=False
    )
    op.create_table(
        "replaced_audio",
        sa.Column("song_id", sa.Uuid(), nullable=False),
        sa.Column("audio_version", sa.Integer(), nullable=False),
        sa.Column("audio_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["song_id"], ["songs.id"], name=op.f("fk_replaced_audio_song_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("song_id", "audio_version", name=op.f("pk_replaced_audio")),
    )
