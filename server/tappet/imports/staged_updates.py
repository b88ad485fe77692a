"""Holds changes to existing records in a temporary table, so that one statement applies them."""

from collections.abc import Iterable, Iterator, Mapping
from datetime import datetime
from itertools import chain
from uuid import UUID

from sqlalchemy import Column, MetaData, Table, delete, text
from sqlalchemy.orm import Session

from tappet.core.schemas import format_timestamp
from tappet.imports.bulk_copy import ColumnValues
from tappet.imports.queries import build_membership_condition


class StagedUpdates:
    """NULL in a staged column keeps the record's value, since an import never clears one."""

    def __init__(self, session: Session, target_table: Table, occurred_at: datetime) -> None:
        self._session = session
        self._target_table_name = target_table.name
        self._timestamp = format_timestamp(occurred_at)
        self._column_names: set[str] = set()
        self.table = Table(
            f"staged_{target_table.name}",
            MetaData(),
            *(
                Column(column.name, column.type, primary_key=column.primary_key)
                for column in target_table.columns
            ),
            prefixes=["TEMPORARY"],
            postgresql_on_commit="DROP",
        )
        self.table.create(session.connection())

    def build_rows(self, values_by_id: Mapping[UUID, ColumnValues]) -> Iterator[ColumnValues]:
        empty_row = dict.fromkeys(chain.from_iterable(values_by_id.values()))
        self._column_names.update(empty_row)
        for record_id, values in values_by_id.items():
            if values:
                timestamps = dict.fromkeys(values, self._timestamp)
                yield {**empty_row, **values, "id": record_id, "field_timestamps": timestamps}

    def delete_rows(self, record_ids: Iterable[UUID]) -> None:
        self._session.execute(
            delete(self.table).where(build_membership_condition(self.table.c.id, record_ids))
        )

    def apply_rows(self) -> None:
        """Set the staged columns of each record, and their last-write-wins timestamps."""
        if not self._column_names:
            return
        assignments = ", ".join(
            f"{name} = coalesce(source.{name}, target.{name})" for name in sorted(self._column_names)
        )
        self._session.execute(
            text(f"""
                UPDATE {self._target_table_name} AS target
                SET {assignments},
                    field_timestamps = target.field_timestamps || source.field_timestamps,
                    change_sequence = source.change_sequence
                FROM {self.table.name} AS source
                WHERE target.id = source.id
            """)
        )
