from datetime import datetime
from uuid import UUID

from tappet.core.schemas import Quantity, RecordSchema
from tappet.models.inventory import MovementReason


class PartRecord(RecordSchema):
    """unit_cost is null for operators."""

    org_id: UUID
    name: str
    sku: str
    unit: str
    min_qty: Quantity
    unit_cost: Quantity | None
    erp_id: str | None
    is_archived: bool
    used_on_asset_ids: list[UUID]


class StockLevelRecord(RecordSchema):
    part_id: UUID
    site_id: UUID
    # A sum of movements can exceed the limit of a Quantity.
    qty: float
    bin_location: str | None
    is_stocked: bool
    counted_at: datetime | None
    erp_qty: Quantity | None
    erp_synced_at: datetime | None


class StockMovementRecord(RecordSchema):
    part_id: UUID
    site_id: UUID
    delta: Quantity
    balance: float
    reason: MovementReason
    note: str | None
    user_id: UUID
    occurred_at: datetime
    work_order_id: UUID | None
    work_order_number: int | None
    transfer_site_id: UUID | None
