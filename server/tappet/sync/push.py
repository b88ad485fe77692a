from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from tappet.change_tracking.change_set import track_changes
from tappet.core.actor import Actor
from tappet.core.database import (
    TRANSIENT_DATABASE_ERRORS,
    SessionFactory,
    connect_with_autocommit,
    retain_loaded_objects,
)
from tappet.core.error_handlers import convert_validation_errors
from tappet.core.runtime import Runtime
from tappet.core.schemas import ErrorBody
from tappet.sync.clock_correction import correct_mutation_times
from tappet.sync.mutation_runner import apply_mutation, apply_or_reject_mutation
from tappet.sync.outcomes import MutationOutcome, read_outcomes, store_outcomes
from tappet.sync.record_batch import RecordBatch
from tappet.sync.schemas import MutationEnvelope, MutationResult, PushRequest, PushSummary
from tappet.work_orders.preload import preload_work_orders


def push_mutations(runtime: Runtime, actor: Actor, request: PushRequest, received_at: datetime) -> str:
    """Apply request.mutations in one transaction and return PushResponse JSON.

    The response holds the current version of every record that the mutations changed, also on a replay.
    """
    parsed_items = [parse_mutation(raw_mutation) for raw_mutation in request.mutations]
    mutations = [item for item in parsed_items if isinstance(item, MutationEnvelope)]
    commit = partial(
        commit_mutations,
        runtime.session_factory,
        actor,
        mutations,
        sent_at=request.sent_at,
        received_at=received_at,
    )
    # Most pushes have no rejection, so the first attempt saves the round trips of savepoints.
    try:
        outcomes, sequence = commit(use_savepoints=False)
    except TRANSIENT_DATABASE_ERRORS:
        raise
    except Exception:
        outcomes, sequence = commit(use_savepoints=True)

    # The organisation is no longer locked, so a record can already hold a later change.
    batch = RecordBatch()
    with connect_with_autocommit(runtime.engine) as connection:
        changed_ids = merge_changed_ids(outcomes[mutation.id] for mutation in mutations)
        batch.add_current_versions(connection, actor, changed_ids, sequence=sequence)
    results = [
        convert_outcome(outcomes[item.id]) if isinstance(item, MutationEnvelope) else item
        for item in parsed_items
    ]
    return batch.serialise_response(PushSummary(results=results, deletions=batch.deletions))


def commit_mutations(
    session_factory: SessionFactory,
    actor: Actor,
    mutations: Sequence[MutationEnvelope],
    *,
    sent_at: datetime,
    received_at: datetime,
    use_savepoints: bool,
) -> tuple[dict[UUID, MutationOutcome], int]:
    """Return the outcomes by mutation id, and the organisation's last change sequence.

    Without use_savepoints, a mutation that fails raises its exception and nothing is committed.
    """
    run_mutation = apply_or_reject_mutation if use_savepoints else apply_mutation
    with session_factory.begin() as session, track_changes(session, actor.org_id) as changes:
        connection = session.connection()
        outcomes = read_outcomes(connection, actor, mutations)
        new_mutations = correct_mutation_times(
            connection,
            exclude_replays(mutations, known_ids=outcomes.keys()),
            auth_session_id=actor.auth_session_id,
            sent_at=sent_at,
            received_at=received_at,
        )
        if len(new_mutations) > 1:
            retain_loaded_objects(session)
        _preloaded_rows = preload_work_orders(changes, find_work_order_ids(new_mutations))
        for mutation in new_mutations:
            outcomes[mutation.id] = run_mutation(changes, actor, mutation, outcomes)
        store_outcomes(
            connection, actor, [outcomes[mutation.id] for mutation in new_mutations], received_at=received_at
        )
        return outcomes, changes.organisation.last_change_sequence


def parse_mutation(raw_mutation: Any) -> MutationEnvelope | MutationResult:
    """Return the validated envelope, or the rejection of a malformed one."""
    try:
        return MutationEnvelope.model_validate(raw_mutation)
    except ValidationError as error:
        raw_id = raw_mutation.get("id") if isinstance(raw_mutation, dict) else None
        mutation_id = raw_id if isinstance(raw_id, str) and raw_id.isascii() else ""
        return MutationResult(
            id=mutation_id, status="rejected", error=convert_validation_errors(error.errors()).body
        )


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


def merge_changed_ids(outcomes: Iterable[MutationOutcome]) -> dict[str, set[UUID]]:
    ids_by_table_name: dict[str, set[UUID]] = {}
    for outcome in outcomes:
        for table_name, record_ids in outcome.changed_ids.items():
            ids_by_table_name.setdefault(table_name, set()).update(map(UUID, record_ids))
    return ids_by_table_name


def convert_outcome(outcome: MutationOutcome) -> MutationResult:
    if outcome.error is None:
        return MutationResult(id=str(outcome.mutation_id), status="applied", error=None)
    return MutationResult(id=str(outcome.mutation_id), status="rejected", error=ErrorBody(**outcome.error))
