"""Sessions and the rotation of their refresh tokens.

A response can be lost, so a refresh token stays valid until one of its successors has been used.
Presenting any other token of the session means that it was copied, and revokes the session.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, event, func, select
from sqlalchemy.orm import Session

from manjira.accounts import schemas
from manjira.accounts.models import AuthSession, RefreshToken, User
from manjira.accounts.tokens import (
    TOKEN_LIFETIMES,
    TokenPurpose,
    encode_token,
    generate_random_token,
    hash_random_token,
)
from manjira.events.publisher import publish_sessions_changed

SESSION_IDLE_LIFETIME = timedelta(days=365)
# For this long, reuse of a superseded token revokes its session; later it is only rejected.
SUPERSEDED_TOKEN_RETENTION = timedelta(days=30)


def create_session(db: Session, user: User) -> schemas.AuthResponse:
    session = AuthSession(user_id=user.id)
    db.add(session)
    db.flush()
    return _issue_tokens(db, session, user)


def rotate_refresh_token(db: Session, refresh_token: str) -> schemas.AuthResponse | None:
    """Return new tokens, or None for a rejected one. Commit either way: a revocation must last."""
    row = db.execute(
        select(RefreshToken, AuthSession)
        .join(AuthSession)
        .where(
            RefreshToken.token_hash == hash_random_token(refresh_token),
            AuthSession.refreshed_at > func.now() - SESSION_IDLE_LIFETIME,
        )
        .with_for_update(of=AuthSession)
    ).first()
    if row is None:
        return None
    token, session = row
    if session.last_used_token_hash not in (token.token_hash, token.parent_token_hash):
        _revoke_sessions(db, AuthSession.id == session.id)
        return None

    session.last_used_token_hash = token.token_hash
    session.refreshed_at = func.now()
    return _issue_tokens(db, session, db.get_one(User, session.user_id))


def revoke_session(db: Session, refresh_token: str) -> None:
    session_id = select(RefreshToken.session_id).where(
        RefreshToken.token_hash == hash_random_token(refresh_token)
    )
    _revoke_sessions(db, AuthSession.id.in_(session_id))


def revoke_user_sessions(db: Session, user_id: UUID) -> None:
    _revoke_sessions(db, AuthSession.user_id == user_id)


def delete_expired_sessions(db: Session) -> None:
    db.execute(
        delete(AuthSession).where(AuthSession.refreshed_at < func.now() - SESSION_IDLE_LIFETIME)
    )
    db.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == AuthSession.id,
            RefreshToken.created_at < func.now() - SUPERSEDED_TOKEN_RETENTION,
            RefreshToken.token_hash.is_distinct_from(AuthSession.last_used_token_hash),
            RefreshToken.parent_token_hash.is_distinct_from(AuthSession.last_used_token_hash),
        )
    )


def _revoke_sessions(db: Session, condition: ColumnElement[bool]) -> None:
    """Delete one user's matching sessions, and close their WebSockets after the commit."""
    user_id = db.scalar(delete(AuthSession).where(condition).returning(AuthSession.user_id))
    if user_id is not None:
        event.listen(db, "after_commit", lambda _: publish_sessions_changed(user_id))


def _issue_tokens(db: Session, session: AuthSession, user: User) -> schemas.AuthResponse:
    refresh_token = generate_random_token()
    db.add(
        RefreshToken(
            token_hash=hash_random_token(refresh_token),
            session_id=session.id,
            parent_token_hash=session.last_used_token_hash,
        )
    )
    return schemas.AuthResponse(
        access_token=encode_token(TokenPurpose.ACCESS, user.id, session.id),
        refresh_token=refresh_token,
        stream_token=encode_token(TokenPurpose.STREAM, user.id, session.id),
        stream_token_expires_in_sec=int(TOKEN_LIFETIMES[TokenPurpose.STREAM].total_seconds()),
        user=schemas.User.model_validate(user),
    )
