"""Moves the stock of a work order's parts when it is completed."""

from collections import defaultdict
from decimal import Decimal

from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderStatusChanged
from tappet.inventory.errors import InsufficientStockError
from tappet.inventory.ledger import StockKey, get_on_hand_qty, record_movement
from tappet.models.inventory import Part, StockMovement
from tappet.models.work_orders import WorkOrder


def deduct_used_parts(changes: ChangeSet, event: WorkOrderStatusChanged) -> None:
    """Move the difference between each part's used quantity and what earlier completions deducted."""
    work_order = event.work_order
    if work_order.status != "done":
        return
    undeducted_quantities = sum_undeducted_quantities(work_order)
    require_sufficient_stock(changes.session, undeducted_quantities)
    for key, qty in undeducted_quantities.items():
        movement = StockMovement(
            part_id=key.part_id,
            site_id=key.site_id,
            delta=-qty,
            reason="used" if qty > 0 else "returned",
            user_id=event.actor.user_id,
            occurred_at=event.occurred_at,
            work_order_id=work_order.id,
            work_order_number=work_order.number,
        )
        record_movement(changes, movement)
    work_order.part_usages = [usage for usage in work_order.part_usages if usage.qty > 0]
    for usage in work_order.part_usages:
        usage.deducted_qty = usage.qty
        if usage.unit_cost is None:
            usage.unit_cost = changes.session.get_one(Part, usage.part_id).unit_cost


def sum_undeducted_quantities(work_order: WorkOrder) -> dict[StockKey, Decimal]:
    """Sum qty - deducted_qty per part and site, omitting sums of 0."""
    quantities: defaultdict[StockKey, Decimal] = defaultdict(Decimal)
    for usage in work_order.part_usages:
        quantities[StockKey(usage.part_id, usage.site_id)] += usage.qty - usage.deducted_qty
    return {key: qty for key, qty in quantities.items() if qty != 0}


def compute_shortfall(session: Session, key: StockKey, required_qty: Decimal) -> Decimal:
    return max(required_qty - get_on_hand_qty(session, key), Decimal(0))


def require_sufficient_stock(session: Session, required_quantities: dict[StockKey, Decimal]) -> None:
    shortfalls = [
        (session.get_one(Part, key.part_id), shortfall)
        for key, qty in required_quantities.items()
        if (shortfall := compute_shortfall(session, key, qty)) > 0
    ]
    if shortfalls:
        raise InsufficientStockError(
            "; ".join(
                f"Part {part.name!r} ({part.sku}) has a shortfall of {qty}" for part, qty in shortfalls
            ),
            fields={str(part.id): str(qty) for part, qty in shortfalls},
        )
