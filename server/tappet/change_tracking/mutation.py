from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.core.actor import Actor
from tappet.core.schemas import RequestSchema

PayloadT = TypeVar("PayloadT", bound=RequestSchema)


@dataclass(frozen=True)
class MutationContext:
    changes: ChangeSet
    actor: Actor
    mutation_id: UUID
    # The time of the change on the device, corrected to the server's clock.
    occurred_at: datetime

    @property
    def session(self) -> Session:
        return self.changes.session


@dataclass(frozen=True)
class MutationType(Generic[PayloadT]):
    """A write that devices can queue.

    handler raises an ApiError to reject the mutation, which rolls back its writes. It can run several
    times for one push, so it must have no effect outside the database transaction.
    """

    name: str
    payload_schema: type[PayloadT]
    handler: Callable[[MutationContext, PayloadT], None]
