from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, datetime
from random import Random
from typing import Any
from uuid import UUID, uuid4

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.actor import Actor
from tappet.core.runtime import Runtime
from tappet.sync.mutation_runner import apply_mutation
from tappet.sync.schemas import MutationEnvelope

Json = dict[str, Any]


@dataclass
class DemoPlant:
    """The demo organisation while it is being seeded."""

    runtime: Runtime
    org_id: UUID
    # By site name.
    site_ids: dict[str, UUID]
    # By the key in dev/demo-accounts.json.
    actors: dict[str, Actor]
    # By asset code.
    asset_ids: dict[str, UUID] = field(default_factory=dict)
    # By SKU.
    part_ids: dict[str, UUID] = field(default_factory=dict)
    now: datetime = field(default_factory=lambda: datetime.now(UTC))
    random: Random = field(default_factory=lambda: Random(1))

    @contextmanager
    def open_change_set(self) -> Iterator[ChangeSet]:
        with self.runtime.session_factory.begin() as session, track_changes(session, self.org_id) as changes:
            yield changes

    def apply_mutation(
        self, actor_key: str, mutation_type: str, payload: Json, occurred_at: datetime | None = None
    ) -> None:
        mutation = MutationEnvelope(
            id=uuid4(), type=mutation_type, payload=payload, occurred_at=occurred_at or self.now
        )
        with self.open_change_set() as changes:
            apply_mutation(changes, self.actors[actor_key], mutation, {})
