"""Password reset: the queue of mails to send, and the single-use tokens in them."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, exists, func, select
from sqlalchemy.orm import Session

from manjira.accounts.models import PasswordResetRequest, PasswordResetToken, User
from manjira.accounts.sessions import revoke_user_sessions
from manjira.accounts.tokens import generate_random_token, hash_random_token

RESET_TOKEN_LIFETIME = timedelta(hours=1)
RESET_REQUEST_LIFETIME = timedelta(hours=24)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=2)


def request_password_reset(db: Session, email: str) -> None:
    """Record the request without looking up the account, so that timing reveals nothing."""
    db.add(PasswordResetRequest(email=email))


def lock_due_reset_request(db: Session) -> PasswordResetRequest | None:
    """Return a request whose mail is due. Other workers skip it until this transaction ends."""
    return db.scalar(
        select(PasswordResetRequest)
        .where(PasswordResetRequest.next_attempt_at <= func.now())
        .order_by(PasswordResetRequest.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def postpone_reset_request(request: PasswordResetRequest) -> None:
    request.attempt_count += 1
    delay = min(FIRST_RETRY_DELAY * request.attempt_count, MAX_RETRY_DELAY)
    request.next_attempt_at = func.clock_timestamp() + delay


def create_reset_token(db: Session, email: str) -> str | None:
    """Return a new token for the account with `email`, or None when there is no such account."""
    user_id = db.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        return None
    token = generate_random_token()
    db.add(
        PasswordResetToken(
            token_hash=hash_random_token(token),
            user_id=user_id,
            expires_at=func.now() + RESET_TOKEN_LIFETIME,
        )
    )
    return token


def is_reset_token_valid(db: Session, token: str) -> bool:
    return bool(db.scalar(select(exists().where(_match_unexpired_token(token)))))


def reset_password(db: Session, token: str, password_hash: str) -> bool:
    """Set the password and sign out every device. Return False for an invalid token."""
    user = db.scalar(
        select(User)
        .join(PasswordResetToken)
        .where(_match_unexpired_token(token))
        .with_for_update(key_share=True)
    )
    if user is None:
        return False
    user.password_hash = password_hash
    db.execute(delete(PasswordResetToken).where(PasswordResetToken.user_id == user.id))
    revoke_user_sessions(db, user.id)
    return True


def delete_expired_resets(db: Session) -> None:
    db.execute(delete(PasswordResetToken).where(PasswordResetToken.expires_at < func.now()))
    db.execute(
        delete(PasswordResetRequest).where(
            PasswordResetRequest.created_at < func.now() - RESET_REQUEST_LIFETIME
        )
    )


def _match_unexpired_token(token: str) -> ColumnElement[bool]:
    return and_(
        PasswordResetToken.token_hash == hash_random_token(token),
        PasswordResetToken.expires_at > func.now(),
    )
