from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Connection, bindparam, delete, select, update
from sqlalchemy.orm import Session

from tappet.core.actor import Actor
from tappet.core.errors import UnauthorizedError
from tappet.core.settings import Settings
from tappet.models.accounts import AuthSession
from tappet.models.organisations import Member

SESSION_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

SESSION_MEMBER_QUERY = (
    select(AuthSession.expires_at, Member.id, Member.org_id, Member.role, Member.is_admin, Member.site_ids)
    .join(Member, Member.id == AuthSession.user_id)
    .where(AuthSession.id == bindparam("auth_session_id"), Member.is_active)
)


class DeactivatedMemberError(UnauthorizedError):
    """Tells the device to sign out and remove its copy of the records."""

    code = "member_deactivated"


def create_session_token(session: Session, settings: Settings, *, user_id: UUID) -> str:
    now = datetime.now(UTC)
    auth_session = AuthSession(id=uuid4(), user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    claims = {"sid": str(auth_session.id), "sub": str(user_id)}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(connection: Connection, settings: Settings, token: str) -> Actor:
    """Resolve token to its member and extend its expiry. Raises UnauthorizedError."""
    auth_session_id, user_id = decode_token(token, secret_key=settings.secret_key.get_secret_value())
    row = connection.execute(SESSION_MEMBER_QUERY, {"auth_session_id": auth_session_id}).first()
    now = datetime.now(UTC)
    if row is None or row.expires_at <= now:
        if connection.scalar(select(Member.is_active).where(Member.id == user_id)) is False:
            raise DeactivatedMemberError(f"Member {user_id} is deactivated")
        raise UnauthorizedError("The session has expired or was revoked")
    if row.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        connection.execute(
            update(AuthSession)
            .where(AuthSession.id == auth_session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
    return Actor(
        user_id=row.id,
        org_id=row.org_id,
        auth_session_id=auth_session_id,
        role=row.role,
        is_admin=row.is_admin,
        site_ids=row.site_ids,
    )


@lru_cache(maxsize=1024)
def decode_token(token: str, *, secret_key: str) -> tuple[UUID, UUID | None]:
    """Return the session id and the user id, which a token issued by release 0.1.0 lacks.

    The result can be cached, because the expiry is in the session's row and not in token.
    """
    try:
        claims = jwt.decode(token, secret_key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid") from error
    return UUID(claims["sid"]), UUID(claims["sub"]) if "sub" in claims else None


def revoke_session(session: Session, *, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
