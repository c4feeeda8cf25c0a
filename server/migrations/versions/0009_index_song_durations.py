"""Index song durations"""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_index("ix_songs_duration", "songs", ["id"], postgresql_include=["duration_sec"])


def downgrade() -> None:
    op.drop_index("ix_songs_duration", "songs")
