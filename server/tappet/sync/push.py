from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import Connection

from tappet.core.database import connect_with_autocommit
from tappet.core.runtime import Runtime
from tappet.core.schemas import ErrorBody
from tappet.sync.outcomes import MutationOutcome
from tappet.sync.push_request import Push
from tappet.sync.push_transaction import CommittedPush, commit_pushes
from tappet.sync.record_batch import RecordBatch
from tappet.sync.schemas import MutationEnvelope, MutationResult, PushSummary


def process_pushes(runtime: Runtime, pushes: Sequence[Push]) -> list[str]:
    """Apply the pushes of one organisation in order, and return the PushResponse JSON of each."""
    committed_pushes = commit_pushes(runtime.session_factory, pushes)
    with connect_with_autocommit(runtime.engine) as connection:
        return [build_response(connection, committed) for committed in committed_pushes]


def build_response(connection: Connection, committed: CommittedPush) -> str:
    """Include the current version of every record that the mutations changed, also on a replay.

    The organisation is no longer locked, so a record can already hold a later change.
    """
    push, outcomes = committed.push, committed.outcomes
    batch = RecordBatch()
    changed_ids = merge_changed_ids(outcomes[mutation.id] for mutation in push.mutations)
    batch.add_current_versions(connection, push.actor, changed_ids, sequence=committed.sequence)
    results = [
        convert_outcome(outcomes[item.id]) if isinstance(item, MutationEnvelope) else item
        for item in push.items
    ]
    return batch.serialise_response(PushSummary(results=results, deletions=batch.deletions))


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
