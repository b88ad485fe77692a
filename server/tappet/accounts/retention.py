from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from tappet.core.runtime import Runtime
from tappet.models.accounts import AuthSession, Invite, PasswordResetCode, RateLimitCounter

# Until then, redeeming an expired invite reports that it expired.
EXPIRED_INVITE_RETENTION_PERIOD = timedelta(days=90)


def delete_expired_credentials(runtime: Runtime) -> None:
    """Delete expired sessions, reset codes, rate limit counters and invites."""
    now = datetime.now(UTC)
    statements = [
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(Invite).where(Invite.expires_at <= now - EXPIRED_INVITE_RETENTION_PERIOD),
    ]
    for statement in statements:
        with runtime.session_factory.begin() as session:
            session.execute(statement)
