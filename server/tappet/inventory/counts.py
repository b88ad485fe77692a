"""Reconciles a count with the changes around it, so that the order of syncing does not affect the balance.

A count gives the quantity on the shelf at its occurred_at. Parts leave the shelf with a PartWithdrawal,
but leave the balance only when their work order is completed.
"""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.mutation import MutationContext
from tappet.inventory.ledger import StockKey, get_on_hand_qty, record_movement
from tappet.inventory.taken_parts import sum_taken_quantities
from tappet.models.inventory import MovementReason, PartUsage, PartWithdrawal, StockMovement

# Movements with these reasons change the shelf and the balance at the same time.
SHELF_REASONS: tuple[MovementReason, ...] = ("received", "damaged", "other", "transfer")
CORRECTION_NOTE = "This count already included a change that was recorded later"


def compute_count_delta(context: MutationContext, key: StockKey, counted_qty: Decimal) -> Decimal:
    """Return the change of the balance, which is 0 if a later count supersedes this one."""
    if find_later_count(context.session, key, context.occurred_at):
        return Decimal(0)
    shelf_qty = counted_qty + sum_shelf_changes(context.session, key, since=context.occurred_at)
    balance = max(shelf_qty + sum_taken_qty(context, key), Decimal(0))
    return balance - get_on_hand_qty(context.session, key)


def correct_later_count(
    changes: ChangeSet, key: StockKey, *, shelf_delta: Decimal, occurred_at: datetime
) -> None:
    """Offset shelf_delta with a ledger row if a later count already includes it."""
    count = find_later_count(changes.session, key, occurred_at)
    if count is None or shelf_delta == 0:
        return
    correction = StockMovement(
        part_id=key.part_id,
        site_id=key.site_id,
        delta=-min(shelf_delta, get_on_hand_qty(changes.session, key)),
        reason="counted",
        note=CORRECTION_NOTE,
        user_id=count.user_id,
        occurred_at=count.occurred_at,
    )
    record_movement(changes, correction)


def record_shelf_movement(changes: ChangeSet, movement: StockMovement) -> None:
    """Record movement and any correction, the increase first so that the balance cannot go negative."""
    key = StockKey(movement.part_id, movement.site_id)
    if movement.delta > 0:
        record_movement(changes, movement)
        correct_later_count(changes, key, shelf_delta=movement.delta, occurred_at=movement.occurred_at)
    else:
        correct_later_count(changes, key, shelf_delta=movement.delta, occurred_at=movement.occurred_at)
        record_movement(changes, movement)


def select_counts(key: StockKey) -> Select[StockMovement]:
    return select(StockMovement).filter_by(part_id=key.part_id, site_id=key.site_id, reason="counted")


def find_later_count(session: Session, key: StockKey, instant: datetime) -> StockMovement | None:
    query = select_counts(key).where(StockMovement.occurred_at > instant)
    return session.scalar(query.order_by(StockMovement.occurred_at).limit(1))


def find_previous_count(session: Session, key: StockKey, instant: datetime) -> StockMovement | None:
    """Find the latest count up to instant. A correction has its count's time and a later change_sequence."""
    query = select_counts(key).where(StockMovement.occurred_at <= instant)
    ordered_query = query.order_by(StockMovement.occurred_at.desc(), StockMovement.change_sequence)
    return session.scalar(ordered_query.limit(1))


def sum_shelf_changes(session: Session, key: StockKey, *, since: datetime) -> Decimal:
    movement_query = select(func.coalesce(func.sum(StockMovement.delta), 0)).where(
        StockMovement.part_id == key.part_id,
        StockMovement.site_id == key.site_id,
        StockMovement.occurred_at > since,
        StockMovement.reason.in_(SHELF_REASONS),
    )
    withdrawal_query = select(func.coalesce(func.sum(PartWithdrawal.qty), 0)).where(
        PartWithdrawal.part_id == key.part_id,
        PartWithdrawal.site_id == key.site_id,
        PartWithdrawal.occurred_at > since,
    )
    return session.scalars(movement_query).one() - session.scalars(withdrawal_query).one()


def sum_taken_qty(context: MutationContext, key: StockKey) -> Decimal:
    conditions = (PartUsage.part_id == key.part_id, PartUsage.site_id == key.site_id)
    return sum_taken_quantities(context.session, context.actor.org_id, *conditions).get(key, Decimal(0))
