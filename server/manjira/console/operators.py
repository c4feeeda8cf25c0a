"""Operator accounts and their sessions. They share nothing with listeners' accounts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from manjira.accounts.passwords import verify_password
from manjira.console.models import Operator, OperatorSession
from manjira.database import open_reader, open_transaction

SESSION_LIFETIME = timedelta(hours=24)


def save_operator(db: Session, email: str, password_hash: str) -> bool:
    """Create the operator, or set its password and end its sessions. Return whether it is new."""
    operator = db.scalar(select(Operator).where(Operator.email == email).with_for_update())
    if operator is None:
        db.add(Operator(email=email, password_hash=password_hash))
        return True
    operator.password_hash = password_hash
    db.execute(delete(OperatorSession).where(OperatorSession.operator_id == operator.id))
    return False


def create_operator_session(email: str, password: str) -> UUID | None:
    """Return None for wrong credentials. No connection is held during bcrypt."""
    with open_reader() as db:
        password_hash = db.scalar(select(Operator.password_hash).where(Operator.email == email))
    if not verify_password(password, password_hash):
        return None
    with open_transaction() as db:
        # Matching the hash under a lock refuses a password that was reset during the check.
        operator_id = db.scalar(
            select(Operator.id)
            .where(Operator.email == email, Operator.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if operator_id is None:
            return None
        db.execute(delete(OperatorSession).where(OperatorSession.expires_at <= func.now()))
        session = OperatorSession(operator_id=operator_id, expires_at=func.now() + SESSION_LIFETIME)
        db.add(session)
    return session.id


def is_session_valid(db: Session, session_id: UUID) -> bool:
    is_valid = exists().where(
        OperatorSession.id == session_id, OperatorSession.expires_at > func.now()
    )
    return db.scalars(select(is_valid)).one()


def delete_operator_session(db: Session, session_id: UUID) -> None:
    db.execute(delete(OperatorSession).where(OperatorSession.id == session_id))
