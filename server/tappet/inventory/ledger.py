"""Changes a balance together with its ledger row."""

from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.inventory.errors import InsufficientStockError
from tappet.inventory.notifications import notify_if_low_stock
from tappet.models.inventory import Part, StockLevel, StockMovement


class StockKey(NamedTuple):
    part_id: UUID
    site_id: UUID


def get_on_hand_qty(session: Session, key: StockKey) -> Decimal:
    query = select(StockLevel.qty).where(StockLevel.part_id == key.part_id, StockLevel.site_id == key.site_id)
    return session.scalar(query) or Decimal(0)


def get_or_create_stock_level(changes: ChangeSet, *, part_id: UUID, site_id: UUID) -> StockLevel:
    query = select(StockLevel).where(StockLevel.part_id == part_id, StockLevel.site_id == site_id)
    stock_level = changes.session.scalar(query)
    if stock_level is None:
        stock_level = StockLevel(part_id=part_id, site_id=site_id)
        changes.add_record(stock_level)
    return stock_level


def record_movement(changes: ChangeSet, movement: StockMovement) -> None:
    """Add movement.delta to its stock level, set movement.balance and insert movement.

    Raises InsufficientStockError if the balance would be negative.
    """
    part = changes.session.get_one(Part, movement.part_id)
    stock_level = get_or_create_stock_level(changes, part_id=part.id, site_id=movement.site_id)
    movement.balance = stock_level.qty + movement.delta
    if movement.balance < 0:
        raise InsufficientStockError(
            f"Part {part.sku} has qty {stock_level.qty}; delta {movement.delta} would make it negative",
            fields={str(part.id): str(-movement.balance)},
        )
    stock_level.qty = movement.balance
    stock_level.is_stocked = True
    if movement.reason == "counted":
        stock_level.counted_at = max(movement.occurred_at, stock_level.counted_at or movement.occurred_at)
    changes.mark_changed(stock_level)
    changes.add_record(movement)
    notify_if_low_stock(changes, part, stock_level, movement)
