"""Create the search index"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

ITEM_TABLES = {
    "song_search_documents": "songs",
    "album_search_documents": "albums",
    "movie_search_documents": "movies",
}


def upgrade() -> None:
    for table, item_table in ITEM_TABLES.items():
        op.create_table(
            table,
            sa.Column("id", sa.Uuid(), nullable=False),
            sa.Column("title_length", sa.Integer(), nullable=False),
            sa.Column("title_keys", postgresql.ARRAY(sa.Text()), nullable=False),
            sa.Column("opening_line_key", sa.Text(), nullable=False),
            sa.Column("context_keys", postgresql.ARRAY(sa.Text()), nullable=False),
            sa.Column("terms", postgresql.TSVECTOR(), nullable=False),
            sa.ForeignKeyConstraint(
                ["id"], [f"{item_table}.id"], name=op.f(f"fk_{table}_id"), ondelete="CASCADE"
            ),
            sa.PrimaryKeyConstraint("id", name=op.f(f"pk_{table}")),
        )
        op.create_index(
            op.f(f"ix_{table}_terms"),
            table,
            ["terms"],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        )


def downgrade() -> None:
    for table in ITEM_TABLES:
        op.drop_table(table)
