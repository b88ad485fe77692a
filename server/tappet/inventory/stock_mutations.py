from decimal import Decimal
from uuid import UUID, uuid4

from tappet.change_tracking.field_merge import merge_fields
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import NotFoundError
from tappet.inventory.counts import compute_count_delta, record_shelf_movement
from tappet.inventory.deduction import compute_shortfall, sum_undeducted_quantities
from tappet.inventory.ledger import StockKey, get_or_create_stock_level, record_movement
from tappet.inventory.notifications import notify_found_stock
from tappet.inventory.part_mutations import get_part
from tappet.inventory.payloads import (
    AdjustStockPayload,
    CountStockPayload,
    RecordFoundStockPayload,
    SetBinLocationPayload,
    TransferStockPayload,
)
from tappet.models.inventory import MovementReason, StockMovement
from tappet.models.organisations import Site
from tappet.work_orders.service import get_unfinished_work_order


def adjust_stock(context: MutationContext, payload: AdjustStockPayload) -> None:
    key = get_stock_key(context, payload.part_id, payload.site_id)
    context.actor.require_manager()
    movement = build_movement(context, key, payload.delta, payload.reason, note=payload.note)
    record_shelf_movement(context.changes, movement)


def count_stock(context: MutationContext, payload: CountStockPayload) -> None:
    key = get_stock_key(context, payload.part_id, payload.site_id)
    context.actor.require_manager()
    delta = compute_count_delta(context, key, payload.qty)
    record_movement(context.changes, build_movement(context, key, delta, "counted", note=payload.note))


def transfer_stock(context: MutationContext, payload: TransferStockPayload) -> None:
    """Move stock from one of the actor's sites to any site of the organisation."""
    source = get_stock_key(context, payload.part_id, payload.source_site_id)
    destination_site = context.session.get(Site, payload.destination_site_id)
    if destination_site is None or destination_site.org_id != context.actor.org_id:
        raise NotFoundError(f"Site {payload.destination_site_id} was not found")
    context.actor.require_manager()
    destination = StockKey(source.part_id, destination_site.id)

    outgoing = build_movement(context, source, -payload.qty, "transfer", note=payload.note)
    outgoing.transfer_site_id = destination.site_id
    record_shelf_movement(context.changes, outgoing)
    incoming = build_movement(context, destination, payload.qty, "transfer", note=payload.note)
    incoming.id = uuid4()
    incoming.transfer_site_id = source.site_id
    record_shelf_movement(context.changes, incoming)


def record_found_stock(context: MutationContext, payload: RecordFoundStockPayload) -> None:
    """Add the work order's current shortfall, up to payload.qty.

    The shortfall is smaller than payload.qty if stock arrived while the device was offline.
    """
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    key = get_stock_key(context, payload.part_id, payload.site_id)
    required_qty = sum_undeducted_quantities(work_order).get(key, Decimal(0))
    found_qty = min(payload.qty, compute_shortfall(context.session, key, required_qty))
    if found_qty == 0:
        return
    movement = build_movement(context, key, found_qty, "found")
    movement.work_order_id = work_order.id
    movement.work_order_number = work_order.number
    record_movement(context.changes, movement)
    notify_found_stock(context.changes, movement)


def set_bin_location(context: MutationContext, payload: SetBinLocationPayload) -> None:
    key = get_stock_key(context, payload.part_id, payload.site_id)
    context.actor.require_manager()
    stock_level = get_or_create_stock_level(context.changes, part_id=key.part_id, site_id=key.site_id)
    merge_fields(stock_level, {"bin_location": payload.bin_location}, occurred_at=context.occurred_at)
    stock_level.is_stocked = True
    context.changes.mark_changed(stock_level)


def get_stock_key(context: MutationContext, part_id: UUID, site_id: UUID) -> StockKey:
    """Raises NotFoundError if part_id or site_id is outside the actor's scope."""
    site = get_scoped_record(context.session, context.actor, Site, site_id)
    return StockKey(get_part(context, part_id).id, site.id)


def build_movement(
    context: MutationContext,
    key: StockKey,
    delta: Decimal,
    reason: MovementReason,
    *,
    note: str | None = None,
) -> StockMovement:
    return StockMovement(
        id=context.mutation_id,
        part_id=key.part_id,
        site_id=key.site_id,
        delta=delta,
        reason=reason,
        note=note,
        user_id=context.actor.user_id,
        occurred_at=context.occurred_at,
    )
