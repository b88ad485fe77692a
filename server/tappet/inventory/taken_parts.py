"""The quantities that left the shelf for unfinished work and are still in the balance."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tappet.inventory.ledger import StockKey
from tappet.models.inventory import PartUsage
from tappet.models.work_orders import IS_CLOSED, WorkOrder


def sum_taken_quantities(
    session: Session, org_id: UUID, *conditions: ColumnElement[bool]
) -> dict[StockKey, Decimal]:
    """Sum the part usages that match conditions, by part and site."""
    query = (
        select(PartUsage.part_id, PartUsage.site_id, func.sum(PartUsage.qty - PartUsage.deducted_qty))
        .join(WorkOrder, WorkOrder.id == PartUsage.work_order_id)
        .where(WorkOrder.org_id == org_id, ~IS_CLOSED)
        .where(~PartUsage.is_expected, *conditions)
        .group_by(PartUsage.part_id, PartUsage.site_id)
    )
    return {StockKey(part_id, site_id): qty for part_id, site_id, qty in session.execute(query)}
