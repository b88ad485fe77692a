"""Applies the pushes of one organisation under its lock."""

from collections.abc import Iterable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.database import TRANSIENT_DATABASE_ERRORS, SessionFactory, retain_loaded_objects
from tappet.sync.clock_correction import correct_mutation_times
from tappet.sync.mutation_runner import apply_mutation, apply_or_reject_mutation
from tappet.sync.outcomes import MutationOutcome, read_outcomes, store_outcomes
from tappet.sync.push_request import Push
from tappet.sync.schemas import MutationEnvelope
from tappet.work_orders.preload import preload_work_orders


@dataclass(frozen=True)
class CommittedPush:
    push: Push
    outcomes: Mapping[UUID, MutationOutcome]
    # The organisation's last change sequence after the push.
    sequence: int


def commit_pushes(session_factory: SessionFactory, pushes: Sequence[Push]) -> list[CommittedPush]:
    """Rejections and replays are rare, so the first attempt uses one transaction and no savepoint."""
    try:
        return run_transaction(session_factory, pushes, use_savepoints=False)
    except TRANSIENT_DATABASE_ERRORS:
        raise
    except Exception:
        if len(pushes) == 1:
            return run_transaction(session_factory, pushes, use_savepoints=True)
        return [committed for push in pushes for committed in commit_pushes(session_factory, [push])]


def run_transaction(
    session_factory: SessionFactory, pushes: Sequence[Push], *, use_savepoints: bool
) -> list[CommittedPush]:
    """Without use_savepoints, a mutation that fails raises its exception and nothing is committed."""
    mutations = [mutation for push in pushes for mutation in push.mutations]
    with session_factory.begin() as session, track_changes(session, pushes[0].actor.org_id) as changes:
        if len(mutations) > 1:
            retain_loaded_objects(session)
        _preloaded_rows = preload_work_orders(changes, find_work_order_ids(mutations))
        return [apply_push(changes, push, use_savepoints=use_savepoints) for push in pushes]


def apply_push(changes: ChangeSet, push: Push, *, use_savepoints: bool) -> CommittedPush:
    run_mutation = apply_or_reject_mutation if use_savepoints else apply_mutation
    connection = changes.session.connection()
    # In the first attempt, a replay fails at the latest on the primary key of its stored outcome.
    needs_outcomes = use_savepoints or any(mutation.depends_on for mutation in push.mutations)
    outcomes = read_outcomes(connection, push.actor, push.mutations) if needs_outcomes else {}
    new_mutations = correct_mutation_times(
        connection,
        exclude_replays(push.mutations, known_ids=outcomes.keys()),
        auth_session_id=push.actor.auth_session_id,
        sent_at=push.sent_at,
        received_at=push.received_at,
    )
    for mutation in new_mutations:
        outcomes[mutation.id] = run_mutation(changes, push.actor, mutation, outcomes)
    new_outcomes = [outcomes[mutation.id] for mutation in new_mutations]
    store_outcomes(connection, push.actor, new_outcomes, received_at=push.received_at)
    return CommittedPush(push, outcomes, changes.organisation.last_change_sequence)


def exclude_replays(
    mutations: Sequence[MutationEnvelope], *, known_ids: Iterable[UUID]
) -> list[MutationEnvelope]:
    seen_ids = set(known_ids)
    new_mutations = []
    for mutation in mutations:
        if mutation.id not in seen_ids:
            seen_ids.add(mutation.id)
            new_mutations.append(mutation)
    return new_mutations


def find_work_order_ids(mutations: Sequence[MutationEnvelope]) -> set[UUID]:
    """Collect the ids in the unvalidated payloads that name an existing work order."""
    work_order_ids = set()
    for mutation in mutations:
        is_command = mutation.type.startswith("work_order.") and mutation.type != "work_order.create"
        with suppress(ValueError):
            work_order_ids.add(UUID(str(mutation.payload.get("id" if is_command else "workOrderId"))))
    return work_order_ids
