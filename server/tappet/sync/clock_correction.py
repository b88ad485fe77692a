from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from tappet.models.accounts import AuthSession
from tappet.sync.schemas import MutationEnvelope

# A smaller difference between sentAt and the arrival time is network latency, not a wrong clock.
MIN_CLOCK_OFFSET = timedelta(seconds=5)

IS_AUTH_SESSION = AuthSession.id == bindparam("auth_session_id")
READ_LAST_OCCURRED_AT = select(AuthSession.last_occurred_at).where(IS_AUTH_SESSION)
WRITE_LAST_OCCURRED_AT = (
    update(AuthSession).where(IS_AUTH_SESSION).values(last_occurred_at=bindparam("occurred_at"))
)


def correct_mutation_times(
    session: Session,
    mutations: Sequence[MutationEnvelope],
    *,
    auth_session_id: UUID,
    sent_at: datetime,
    received_at: datetime,
) -> None:
    """Convert each occurred_at from the device's clock to the server's.

    The result is never after received_at, and never before an earlier mutation of the same session.
    A retry is exempt from the second rule, because it keeps the time of the original change.
    """
    offset = received_at - sent_at
    if abs(offset) < MIN_CLOCK_OFFSET:
        offset = timedelta(0)
    connection = session.connection()
    last_occurred_at = connection.scalar(READ_LAST_OCCURRED_AT, {"auth_session_id": auth_session_id})
    for mutation in mutations:
        mutation.occurred_at = min(mutation.occurred_at + offset, received_at)
        if mutation.retry_of is None:
            mutation.occurred_at = max(mutation.occurred_at, last_occurred_at or mutation.occurred_at)
            last_occurred_at = mutation.occurred_at
    connection.execute(
        WRITE_LAST_OCCURRED_AT, {"auth_session_id": auth_session_id, "occurred_at": last_occurred_at}
    )
