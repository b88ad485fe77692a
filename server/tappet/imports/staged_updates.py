"""Holds changes to existing records in a temporary table, so that one statement applies them."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, MetaData, Table, Uuid, delete, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from tappet.core.schemas import format_timestamp
from tappet.imports.bulk_copy import ColumnValues
from tappet.imports.queries import build_membership_condition


class StagedUpdates:
    def __init__(self, session: Session, target_table_name: str, occurred_at: datetime) -> None:
        self._session = session
        self._target_table_name = target_table_name
        self._timestamp = format_timestamp(occurred_at)
        self._column_names: set[str] = set()
        self.table = Table(
            f"staged_{target_table_name}",
            MetaData(),
            Column("id", Uuid, primary_key=True),
            Column("change_sequence", BigInteger),
            Column("fields", JSONB),
            Column("timestamps", JSONB),
            prefixes=["TEMPORARY"],
            postgresql_on_commit="DROP",
        )
        self.table.create(session.connection())

    def build_row(self, record_id: UUID, values: ColumnValues) -> ColumnValues:
        self._column_names.update(values)
        return {"id": record_id, "fields": values, "timestamps": dict.fromkeys(values, self._timestamp)}

    def delete_rows(self, record_ids: Iterable[UUID]) -> None:
        self._session.execute(
            delete(self.table).where(build_membership_condition(self.table.c.id, record_ids))
        )

    def apply_rows(self) -> None:
        """Set the staged columns of each record, and their last-write-wins timestamps."""
        if not self._column_names:
            return
        columns = ", ".join(sorted(self._column_names))
        self._session.execute(
            text(f"""
                UPDATE {self._target_table_name} AS target
                SET ({columns}) = (SELECT {columns} FROM jsonb_populate_record(target, source.fields)),
                    field_timestamps = target.field_timestamps || source.timestamps,
                    change_sequence = source.change_sequence
                FROM {self.table.name} AS source
                WHERE target.id = source.id
            """)
        )
