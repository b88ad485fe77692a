from collections.abc import Callable
from typing import TypeVar

from sqlalchemy import ColumnElement, func, select

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.runtime import Runtime
from tappet.models.base import SyncedRecord

RecordT = TypeVar("RecordT", bound=SyncedRecord)

BATCH_SIZE = 25


def process_in_batches(
    runtime: Runtime,
    model: type[RecordT],
    condition: ColumnElement[bool],
    process_record: Callable[[ChangeSet, RecordT], None],
) -> None:
    """Call process_record for each row that matches condition, in every organisation.

    Each batch takes the organisation lock and evaluates condition again, so concurrent workers do not
    repeat a row and pushes run between batches.
    """
    with runtime.session_factory.begin() as session:
        id_query = select(model.org_id, func.array_agg(model.id)).where(condition).group_by(model.org_id)
        ids_by_organisation = session.execute(id_query).all()
    for org_id, record_ids in ids_by_organisation:
        for offset in range(0, len(record_ids), BATCH_SIZE):
            query = select(model).where(model.id.in_(record_ids[offset : offset + BATCH_SIZE]), condition)
            with runtime.session_factory.begin() as session, track_changes(session, org_id) as changes:
                for record in session.scalars(query).all():
                    process_record(changes, record)
