from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base, Timestamp, UuidPrimaryKey


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UuidPrimaryKey]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[Timestamp]


class OperatorSession(Base):
    """One signed-in browser, whose signed cookie holds the id. Deleting the row signs it out."""

    __tablename__ = "operator_sessions"

    id: Mapped[UuidPrimaryKey]
    operator_id: Mapped[UUID] = mapped_column(
        ForeignKey("operators.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
