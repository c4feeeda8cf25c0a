"""Record when each user's library last changed"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column(
            "library_changed_at", sa.DateTime(timezone=True), server_default="epoch", nullable=False
        ),
    )
