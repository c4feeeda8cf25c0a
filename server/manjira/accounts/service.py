"""Registration, login and the account itself.

Registration and login open their own transactions, so that no connection is held during bcrypt.
"""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from manjira.accounts import schemas
from manjira.accounts.models import PasswordResetRequest, StreamQuality, User
from manjira.accounts.passwords import hash_password, verify_password
from manjira.accounts.sessions import create_session, revoke_user_sessions
from manjira.database import open_reader, open_transaction
from manjira.errors import ConflictError, UnauthorizedError
from manjira.ratings.service import remove_user_feedback


def register_user(display_name: str, email: str, password: str) -> schemas.AuthResponse:
    password_hash = hash_password(password)
    with open_transaction() as db:
        user = db.scalar(
            insert(User)
            .values(display_name=display_name, email=email, password_hash=password_hash)
            .on_conflict_do_nothing()
            .returning(User)
        )
        if user is None:
            raise ConflictError("email_taken", "An account with this email already exists")
        return create_session(db, user)


def log_in_user(email: str, password: str) -> schemas.AuthResponse:
    with open_reader() as db:
        password_hash = db.scalar(select(User.password_hash).where(User.email == email))
    if verify_password(password, password_hash):
        with open_transaction() as db:
            # Matching the hash under a lock refuses a password that was reset during the check.
            user = db.scalar(
                select(User)
                .where(User.email == email, User.password_hash == password_hash)
                .with_for_update(read=True)
            )
            if user is not None:
                return create_session(db, user)
    raise UnauthorizedError("invalid_credentials", "The email or password is incorrect")


def get_user(db: Session, user_id: UUID) -> schemas.User:
    user = db.get(User, user_id)
    if user is None:
        raise UnauthorizedError("invalid_token", "The token's account has been deleted")
    return schemas.User.model_validate(user)


def set_stream_quality(db: Session, user_id: UUID, stream_quality: StreamQuality) -> schemas.User:
    user = db.get_one(User, user_id)
    user.stream_quality = stream_quality
    return schemas.User.model_validate(user)


def delete_user(db: Session, user_id: UUID) -> None:
    """Delete the account. Its playlists, favourites and reports go by cascade."""
    revoke_user_sessions(db, user_id)
    remove_user_feedback(db, user_id)
    email = db.scalar(delete(User).where(User.id == user_id).returning(User.email))
    db.execute(delete(PasswordResetRequest).where(PasswordResetRequest.email == email))
