"""The stored outcomes that make a replayed mutation return what it returned the first time."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, bindparam, insert, select

from tappet.core.actor import Actor
from tappet.core.id_conditions import build_id_condition
from tappet.models.sync import StoredMutationResult
from tappet.sync.schemas import MutationEnvelope

READ_OUTCOMES = select(
    StoredMutationResult.mutation_id, StoredMutationResult.error, StoredMutationResult.changed_ids
).where(
    StoredMutationResult.user_id == bindparam("user_id"),
    build_id_condition(StoredMutationResult.mutation_id, "mutation_ids"),
)
INSERT_OUTCOME = insert(StoredMutationResult)


@dataclass(frozen=True)
class MutationOutcome:
    mutation_id: UUID
    error: dict[str, Any] | None = None
    # Record ids by table name.
    changed_ids: dict[str, list[str]] = field(default_factory=dict)


def read_outcomes(
    connection: Connection, actor: Actor, mutations: Sequence[MutationEnvelope]
) -> dict[UUID, MutationOutcome]:
    """Read the stored outcomes of mutations and of their dependencies."""
    mutation_ids = {
        mutation_id for mutation in mutations for mutation_id in (mutation.id, *mutation.depends_on)
    }
    rows = connection.execute(READ_OUTCOMES, {"user_id": actor.user_id, "mutation_ids": list(mutation_ids)})
    return {row.mutation_id: MutationOutcome(*row) for row in rows}


def store_outcomes(
    connection: Connection, actor: Actor, outcomes: Iterable[MutationOutcome], *, received_at: datetime
) -> None:
    rows = [{**vars(outcome), "user_id": actor.user_id, "received_at": received_at} for outcome in outcomes]
    if rows:
        connection.execute(INSERT_OUTCOME, rows)
