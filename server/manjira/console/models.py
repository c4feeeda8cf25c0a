from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base, Timestamp, UuidPrimaryKey


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UuidPrimaryKey]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[Timestamp]
