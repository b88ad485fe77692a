from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Connection, bindparam, func, update
from sqlalchemy.orm import aliased

from tappet.models.accounts import AuthSession
from tappet.sync.schemas import MutationEnvelope

# A smaller difference between sentAt and the arrival time is network latency, not a wrong clock.
MIN_CLOCK_OFFSET = timedelta(seconds=5)

PREVIOUS_AUTH_SESSION = aliased(AuthSession)
# Returns the value from before the update.
ADVANCE_LAST_OCCURRED_AT = (
    update(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"), PREVIOUS_AUTH_SESSION.id == AuthSession.id)
    .values(
        last_occurred_at=func.greatest(
            AuthSession.last_occurred_at, bindparam("occurred_at", type_=AuthSession.last_occurred_at.type)
        )
    )
    .returning(PREVIOUS_AUTH_SESSION.last_occurred_at)
)


def correct_mutation_times(
    connection: Connection,
    mutations: Sequence[MutationEnvelope],
    *,
    auth_session_id: UUID,
    sent_at: datetime,
    received_at: datetime,
) -> list[MutationEnvelope]:
    """Return copies of mutations with occurred_at converted from the device's clock to the server's.

    The result is never after received_at, and never before an earlier mutation of the same session.
    A retry is exempt from the second rule, because it keeps the time of the original change.
    """
    offset = received_at - sent_at
    if abs(offset) < MIN_CLOCK_OFFSET:
        offset = timedelta(0)
    corrected_mutations = [
        mutation.model_copy(update={"occurred_at": min(mutation.occurred_at + offset, received_at)})
        for mutation in mutations
    ]
    ordered_mutations = [mutation for mutation in corrected_mutations if mutation.retry_of is None]
    latest_time = max((mutation.occurred_at for mutation in ordered_mutations), default=None)
    previous_time = connection.scalar(
        ADVANCE_LAST_OCCURRED_AT, {"auth_session_id": auth_session_id, "occurred_at": latest_time}
    )
    for mutation in ordered_mutations:
        mutation.occurred_at = max(mutation.occurred_at, previous_time or mutation.occurred_at)
        previous_time = mutation.occurred_at
    return corrected_mutations
