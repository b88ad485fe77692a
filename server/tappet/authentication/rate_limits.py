from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.core.database import SessionFactory
from tappet.core.errors import RateLimitedError
from tappet.models.accounts import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempts: int
    window: timedelta = timedelta(minutes=15)


def count_attempt(session_factory: SessionFactory, limit: RateLimit) -> None:
    """Count one attempt in its own transaction. Raises RateLimitedError past limit.max_attempts."""
    now = datetime.now(UTC)
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=limit.key, attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count)
    )
    with session_factory.begin() as session:
        attempt_count = session.scalars(statement).one()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(f"More than {limit.max_attempts} attempts within {limit.window}")


@contextmanager
def limit_failures(session_factory: SessionFactory, session: Session, *limits: RateLimit) -> Iterator[None]:
    """Count an attempt before the block, and refund it in session if the block succeeds.

    Counting first keeps concurrent guesses within the limit.
    """
    for limit in limits:
        count_attempt(session_factory, limit)
    yield
    for limit in limits:
        session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == limit.key)
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )
