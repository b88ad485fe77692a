from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import track_changes
from tappet.core.actor import Actor
from tappet.core.database import SessionFactory, retain_loaded_objects
from tappet.core.error_handlers import convert_validation_errors
from tappet.core.schemas import ErrorBody
from tappet.models.sync import StoredMutationResult
from tappet.sync.clock_correction import correct_mutation_times
from tappet.sync.mutation_runner import MutationRunner
from tappet.sync.record_batch import RecordBatch
from tappet.sync.schemas import MutationEnvelope, MutationResult, PushRequest, PushSummary
from tappet.work_orders.preload import preload_work_orders

STORED_RESULTS_QUERY = select(StoredMutationResult).where(
    StoredMutationResult.user_id == bindparam("user_id"),
    StoredMutationResult.mutation_id == any_(bindparam("mutation_ids", type_=ARRAY(Uuid()))),
)


def push_mutations(
    session_factory: SessionFactory, actor: Actor, request: PushRequest, received_at: datetime
) -> str:
    """Apply request.mutations in one transaction and return PushResponse JSON.

    The response holds the current version of every record that the mutations changed, also on a replay.
    """
    parsed_items = [parse_mutation(raw_mutation) for raw_mutation in request.mutations]
    mutations = [item for item in parsed_items if isinstance(item, MutationEnvelope)]
    batch = RecordBatch()

    with session_factory.begin() as session, track_changes(session, actor.org_id) as changes:
        results = load_stored_results(session, actor, mutations)
        new_mutations = exclude_replays(mutations, known_ids=results.keys())
        correct_mutation_times(
            session,
            new_mutations,
            auth_session_id=actor.auth_session_id,
            sent_at=request.sent_at,
            received_at=received_at,
        )
        if len(new_mutations) > 1:
            retain_loaded_objects(session)
            preload_work_orders(changes, find_work_order_ids(new_mutations))
        MutationRunner(changes, actor, results, received_at).run_mutations(new_mutations)
        session.add_all(results[mutation.id] for mutation in new_mutations)
        changed_ids = merge_changed_ids(results[mutation.id] for mutation in mutations)
        batch.add_current_versions(
            session, actor, changed_ids, sequence=changes.organisation.last_change_sequence
        )

    wire_results = [
        convert_stored_result(results[item.id]) if isinstance(item, MutationEnvelope) else item
        for item in parsed_items
    ]
    return batch.serialise_response(PushSummary(results=wire_results, deletions=batch.deletions))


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


def load_stored_results(
    session: Session, actor: Actor, mutations: Sequence[MutationEnvelope]
) -> dict[UUID, StoredMutationResult]:
    mutation_ids = {
        mutation_id for mutation in mutations for mutation_id in (mutation.id, *mutation.depends_on)
    }
    results = session.scalars(
        STORED_RESULTS_QUERY, {"user_id": actor.user_id, "mutation_ids": list(mutation_ids)}
    )
    return {result.mutation_id: result for result in results}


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
    """Collect the ids in the unvalidated payloads that can name a work order."""
    work_order_ids = set()
    for mutation in mutations:
        with suppress(ValueError):
            work_order_ids.add(UUID(str(mutation.payload.get("workOrderId") or mutation.payload.get("id"))))
    return work_order_ids


def merge_changed_ids(results: Iterable[StoredMutationResult]) -> dict[str, set[UUID]]:
    ids_by_table_name: dict[str, set[UUID]] = {}
    for result in results:
        for table_name, record_ids in result.changed_ids.items():
            ids_by_table_name.setdefault(table_name, set()).update(map(UUID, record_ids))
    return ids_by_table_name


def convert_stored_result(result: StoredMutationResult) -> MutationResult:
    if result.error is None:
        return MutationResult(id=str(result.mutation_id), status="applied", error=None)
    return MutationResult(id=str(result.mutation_id), status="rejected", error=ErrorBody(**result.error))
