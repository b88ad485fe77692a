"""Sets stock levels to the quantities and bins of a parts file."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from tappet.imports.bulk_copy import ColumnValues, generate_ids
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.importer import Differences, find_differences
from tappet.imports.queries import build_membership_condition, stream_rows
from tappet.inventory.ledger import StockKey
from tappet.inventory.taken_parts import sum_taken_quantities
from tappet.models.inventory import StockLevel, StockMovement

ZERO = Decimal(0)


class StockBalance(NamedTuple):
    level_id: UUID | None = None
    qty: Decimal = ZERO
    bin_location: str | None = None


class StockChange(NamedTuple):
    key: StockKey
    # None keeps the current value.
    counted_qty: Decimal | None
    bin_location: str | None


NO_BALANCE = StockBalance()


class StockPlan:
    """A quantity in a file counts the shelf, so the parts taken for unfinished work are added to it."""

    def __init__(self, context: ImportContext) -> None:
        self._context = context
        self._balances = self._read_balances(StockLevel.org_id == context.job.org_id)
        self._taken_quantities = sum_taken_quantities(context.session, context.job.org_id)
        self._new_part_changes: list[StockChange] = []
        self._existing_part_changes: list[StockChange] = []

    def get_taken_qty(self, key: StockKey) -> Decimal:
        return self._taken_quantities.get(key, ZERO)

    def plan_new_part(self, key: StockKey, values: ColumnValues) -> None:
        if "qty" in values or "bin_location" in values:
            self._new_part_changes.append(StockChange(key, values.get("qty"), values.get("bin_location")))

    def plan_existing_part(self, key: StockKey, values: ColumnValues) -> Differences:
        balance = self._balances.get(key, NO_BALANCE)
        differences: Differences = {}
        # An export holds the balance, which includes the taken parts, and must import without a change.
        counted_qty = values.get("qty", balance.qty)
        if balance.qty not in (counted_qty, new_qty := counted_qty + self.get_taken_qty(key)):
            differences["qty"] = (balance.qty, new_qty)
        differences |= find_differences(balance, values, ["bin_location"])
        if differences:
            changed_values = {name: values[name] for name in differences}
            self._existing_part_changes.append(
                StockChange(key, changed_values.get("qty"), changed_values.get("bin_location"))
            )
        return differences

    def stage_changes(self, writer: BulkWriter) -> None:
        """Call it after the new parts are inserted."""
        self._insert_levels(writer, self._new_part_changes)
        self._insert_movements(writer, self._new_part_changes)
        self._stage_existing_parts(writer, self._existing_part_changes)

    def complete_changes(self, writer: BulkWriter) -> None:
        """Call it under the organisation lock, before the staged updates are applied."""
        if not self._existing_part_changes:
            return
        self._restage_stale_parts(writer)
        # Inserted before the lock, a level would block a push that creates the same one.
        self._insert_levels(
            writer, [change for change in self._existing_part_changes if change.key not in self._balances]
        )

    def _restage_stale_parts(self, writer: BulkWriter) -> None:
        """Count the parts whose stock moved after planning against their current balances."""
        current_balances = self._read_balances(writer.build_stale_condition(StockLevel))
        part_ids = {
            key.part_id for key in current_balances if current_balances[key] != self._balances.get(key)
        }
        if not part_ids:
            return
        session, org_id = self._context.session, self._context.job.org_id
        changes = [change for change in self._existing_part_changes if change.key.part_id in part_ids]
        self._balances |= current_balances
        self._taken_quantities = sum_taken_quantities(session, org_id)
        is_staged = StockMovement.change_sequence >= writer.first_staged_sequence
        session.connection().execute(
            delete(StockMovement).where(
                build_membership_condition(StockMovement.part_id, part_ids), is_staged
            )
        )
        writer.discard_updates(StockLevel, self._build_updates(changes))
        self._stage_existing_parts(writer, changes)

    def _stage_existing_parts(self, writer: BulkWriter, changes: list[StockChange]) -> None:
        self._insert_movements(writer, changes)
        writer.stage_updates(StockLevel, self._build_updates(changes))

    def _read_balances(self, condition: ColumnElement[bool]) -> dict[StockKey, StockBalance]:
        query = select(
            StockLevel.part_id, StockLevel.site_id, StockLevel.id, StockLevel.qty, StockLevel.bin_location
        )
        return {
            StockKey(part_id, site_id): StockBalance(level_id, qty, bin_location)
            for part_id, site_id, level_id, qty, bin_location in stream_rows(
                self._context.session, query.where(condition)
            )
        }

    def _compute_qty(self, change: StockChange) -> Decimal | None:
        return None if change.counted_qty is None else change.counted_qty + self.get_taken_qty(change.key)

    def _build_updates(self, changes: Iterable[StockChange]) -> dict[UUID, ColumnValues]:
        values_by_level_id = {}
        for change in changes:
            if level_id := self._balances.get(change.key, NO_BALANCE).level_id:
                values: ColumnValues = {"is_stocked": True, "is_low_stock_notified": False}
                if (qty := self._compute_qty(change)) is not None:
                    values.update(qty=qty, counted_at=self._context.now)
                if change.bin_location is not None:
                    values["bin_location"] = change.bin_location
                values_by_level_id[level_id] = values
        return values_by_level_id

    def _insert_levels(self, writer: BulkWriter, changes: Iterable[StockChange]) -> None:
        rows = (
            {
                "id": level_id,
                "part_id": change.key.part_id,
                "site_id": change.key.site_id,
                "qty": self._compute_qty(change) or ZERO,
                "counted_at": None if change.counted_qty is None else self._context.now,
                "bin_location": change.bin_location,
            }
            for change, level_id in zip(changes, generate_ids(), strict=False)
        )
        writer.insert_records(StockLevel, rows)

    def _insert_movements(self, writer: BulkWriter, changes: Iterable[StockChange]) -> None:
        rows = (
            {
                "id": movement_id,
                "part_id": change.key.part_id,
                "site_id": change.key.site_id,
                "delta": delta,
                "balance": qty,
            }
            for change, movement_id in zip(changes, generate_ids(), strict=False)
            if (qty := self._compute_qty(change)) is not None
            and (delta := qty - self._balances.get(change.key, NO_BALANCE).qty)
        )
        job = self._context.job
        writer.insert_records(
            StockMovement,
            rows,
            reason="counted",
            note=f"Imported from {job.file_name}",
            user_id=job.created_by,
            occurred_at=self._context.now,
        )
