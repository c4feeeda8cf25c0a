"""Add operator sessions and the console's indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "operator_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["operators.id"],
            name=op.f("fk_operator_sessions_operator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sessions")),
    )
    op.create_index(op.f("ix_operator_sessions_operator_id"), "operator_sessions", ["operator_id"])
    op.create_index(
        "ix_songs_withdrawn",
        "songs",
        ["added_at", "id"],
        postgresql_include=["language"],
        postgresql_where=sa.text("status = 'withdrawn'"),
    )


def downgrade() -> None:
    op.drop_index("ix_songs_withdrawn", "songs")
    op.drop_table("operator_sessions")
