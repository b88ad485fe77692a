from collections.abc import Callable, Iterable, Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Table

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.database import SessionFactory
from tappet.imports.bulk_copy import ColumnValues, copy_rows
from tappet.imports.context import ImportContext, read_last_sequence
from tappet.imports.errors import StalePlanError
from tappet.imports.staged_updates import StagedUpdates
from tappet.models.base import Base, SyncedRecord

# The change sequence numbers that other writers can use while an import stages its rows.
SEQUENCE_HEADROOM = 100_000
PROGRESS_INTERVAL_ROW_COUNT = 10_000


class BulkWriter:
    """Writes an import in one transaction that takes the organisation lock only at its end.

    Rows staged before the lock get sequence numbers well above the organisation's counter. They stay
    invisible until the commit, and lock_organisation moves the counter past them, so sequence order
    still equals commit order.
    """

    def __init__(
        self, context: ImportContext, session_factory: SessionFactory, on_progress: Callable[[int], None]
    ) -> None:
        self._context = context
        self._session = context.session
        self._org_id = context.job.org_id
        self._session_factory = session_factory
        self._on_progress = on_progress
        self._changes: ChangeSet | None = None
        self._updates: dict[type[SyncedRecord], StagedUpdates] = {}
        self.first_staged_sequence = read_last_sequence(self._session, self._org_id) + SEQUENCE_HEADROOM
        self._staged_count = 0

    @contextmanager
    def lock_organisation(self) -> Iterator[ChangeSet]:
        with track_changes(self._session, self._org_id) as changes:
            unused_count = self.first_staged_sequence - changes.organisation.last_change_sequence - 1
            if unused_count < 0:
                raise StalePlanError(f"Other writers used more than {SEQUENCE_HEADROOM} sequence numbers")
            changes.reserve_sequences(unused_count + self._staged_count)
            self._changes = changes
            yield changes

    def reserve_work_order_numbers(self, count: int) -> range:
        """Reserve numbers in a short transaction of their own. A failed import leaves them unused."""
        with self._session_factory.begin() as session, track_changes(session, self._org_id) as changes:
            first_number = changes.organisation.last_work_order_number + 1
            changes.organisation.last_work_order_number += count
        return range(first_number, first_number + count)

    def insert_records(
        self, model: type[SyncedRecord], rows: Iterable[ColumnValues], **constants: Any
    ) -> None:
        self._copy_records(get_table(model), rows, {"org_id": self._org_id, **constants})

    def insert_child_rows(self, model: type[Base], rows: Iterable[ColumnValues], **constants: Any) -> None:
        copy_rows(self._session, get_table(model), rows, constants)

    def stage_updates(self, model: type[SyncedRecord], values_by_id: Mapping[UUID, ColumnValues]) -> None:
        """Stage new column values by record id. The records stay unlocked until apply_updates."""
        if model not in self._updates:
            self._updates[model] = StagedUpdates(self._session, get_table(model), self._context.now)
        staged = self._updates[model]
        self._copy_records(staged.table, staged.build_rows(values_by_id), {})

    def discard_updates(self, model: type[SyncedRecord], record_ids: Iterable[UUID]) -> None:
        self._updates[model].delete_rows(record_ids)

    def apply_updates(self) -> None:
        for staged in self._updates.values():
            staged.apply_rows()

    def build_stale_condition(self, model: type[SyncedRecord]) -> ColumnElement[bool]:
        """Select the records that other writers changed after planning began. Use it before apply_updates."""
        return (model.org_id == self._org_id) & model.change_sequence.between(
            self._context.planning_sequence + 1, self.first_staged_sequence - 1
        )

    def _copy_records(self, table: Table, rows: Iterable[ColumnValues], constants: ColumnValues) -> None:
        copy_rows(self._session, table, map(self._add_sequence, rows), constants)

    def _add_sequence(self, row: ColumnValues) -> ColumnValues:
        if self._changes:
            row["change_sequence"] = self._changes.reserve_sequences(1).start
            return row
        row["change_sequence"] = self.first_staged_sequence + self._staged_count
        self._staged_count += 1
        if self._staged_count % PROGRESS_INTERVAL_ROW_COUNT == 0:
            self._on_progress(self._staged_count)
        return row


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]
