from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.models.inventory import StockLevel, StockMovement

STOCK_FIELD_NAMES = ("qty", "bin_location")

# A part id and a site id.
StockKey = tuple[UUID, UUID]


@dataclass(frozen=True, slots=True)
class StockBalance:
    id: UUID | None = None
    qty: Decimal = Decimal(0)
    bin_location: str | None = None


NO_BALANCE = StockBalance()


def read_balances(context: ImportContext) -> dict[StockKey, StockBalance]:
    query = select(
        StockLevel.part_id, StockLevel.site_id, StockLevel.id, StockLevel.qty, StockLevel.bin_location
    )
    rows = context.session.execute(query.where(StockLevel.org_id == context.job.org_id))
    return {(row.part_id, row.site_id): StockBalance(row.id, row.qty, row.bin_location) for row in rows}


def write_stock(
    context: ImportContext,
    writer: BulkWriter,
    planned_values: Mapping[StockKey, Mapping[str, Any]],
    balances: Mapping[StockKey, StockBalance],
) -> None:
    """Set each stock level to planned_values, with a ledger row for the difference from balances."""
    new_levels = (
        {
            "id": uuid4(),
            "part_id": part_id,
            "site_id": site_id,
            "qty": Decimal(0),
            "bin_location": None,
            **values,
        }
        for (part_id, site_id), values in planned_values.items()
        if (part_id, site_id) not in balances
    )
    updates = {
        level_id: {**values, "is_stocked": True, "is_low_stock_notified": False}
        for key, values in planned_values.items()
        if (level_id := balances.get(key, NO_BALANCE).id)
    }
    movements = (
        {
            "id": uuid4(),
            "part_id": part_id,
            "site_id": site_id,
            "delta": delta,
            "balance": values["qty"],
            "reason": "counted",
            "note": f"Imported from {context.job.file_name}",
            "user_id": context.job.created_by,
            "occurred_at": context.now,
        }
        for (part_id, site_id), values in planned_values.items()
        if "qty" in values and (delta := values["qty"] - balances.get((part_id, site_id), NO_BALANCE).qty)
    )
    writer.insert_records(StockLevel, new_levels)
    writer.update_records(StockLevel, updates)
    writer.insert_records(StockMovement, movements)
