"""Handlers for the parts used on a work order. They are deducted only on completion."""

from decimal import Decimal
from uuid import UUID

from tappet.change_tracking.field_merge import merge_fields
from tappet.change_tracking.mutation import MutationContext
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.inventory.formatting import describe_part_quantity
from tappet.inventory.part_mutations import get_part
from tappet.inventory.payloads import AddPartUsagePayload, PartUsagePayload, UpdatePartUsagePayload
from tappet.inventory.stock_mutations import get_stock_key
from tappet.inventory.withdrawals import record_withdrawal, withdraw_added_usage
from tappet.models.inventory import Part, PartUsage
from tappet.models.work_orders import WorkOrder
from tappet.work_orders.activity import log_activity
from tappet.work_orders.records import ActivityDetails
from tappet.work_orders.service import get_unfinished_work_order

MAX_USAGE_COUNT = 200
MAX_USED_ON_ASSET_COUNT = 200


def add_usage(context: MutationContext, payload: AddPartUsagePayload) -> None:
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    part = get_part(context, payload.part_id)
    key = get_stock_key(context, part.id, payload.site_id)
    if len(work_order.part_usages) >= MAX_USAGE_COUNT:
        raise InvalidInputError(f"A work order has at most {MAX_USAGE_COUNT} part usages")
    if any(usage.id == payload.id for usage in work_order.part_usages):
        raise InvalidInputError(f"Part usage {payload.id} already exists")
    usage = PartUsage(
        id=payload.id,
        part_id=key.part_id,
        site_id=key.site_id,
        qty=payload.qty,
        deducted_qty=Decimal(0),
        unit_cost=part.unit_cost,
        created_at=context.occurred_at,
    )
    work_order.part_usages.append(usage)
    withdraw_added_usage(context, work_order, usage, was_taken_before_count=payload.was_taken_before_count)
    add_used_on_asset(context, part, work_order.asset_id)
    details = ActivityDetails(text=describe_part_quantity(part, payload.qty))
    log_activity(context, work_order, "part_added", details)


def update_usage(context: MutationContext, payload: UpdatePartUsagePayload) -> None:
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    usage = get_usage(context, work_order, payload.id)
    previous_qty = usage.qty
    merge_result = merge_fields(usage, {"qty": payload.qty}, occurred_at=context.occurred_at)
    record_withdrawal(context.changes, usage, usage.qty - previous_qty, occurred_at=context.occurred_at)
    details = ActivityDetails(
        text=describe_part_quantity(get_part(context, usage.part_id), payload.qty),
        is_superseded=True if merge_result.superseded_values else None,
    )
    log_activity(context, work_order, "part_updated", details)


def remove_usage(context: MutationContext, payload: PartUsagePayload) -> None:
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    usage = get_usage(context, work_order, payload.id)
    details = ActivityDetails(text=describe_part_quantity(get_part(context, usage.part_id), usage.qty))
    record_withdrawal(context.changes, usage, -usage.qty, occurred_at=context.occurred_at)
    if usage.deducted_qty == 0:
        work_order.part_usages.remove(usage)
    else:
        usage.qty = Decimal(0)
    log_activity(context, work_order, "part_removed", details)


def get_usage(context: MutationContext, work_order: WorkOrder, usage_id: UUID) -> PartUsage:
    """Get a usage that is not removed and takes its stock from one of the actor's sites."""
    for usage in work_order.part_usages:
        if usage.id == usage_id and usage.qty > 0 and context.actor.can_access_site(usage.site_id):
            return usage
    raise NotFoundError(f"Part usage {usage_id} was not found on work order {work_order.number}")


def add_used_on_asset(context: MutationContext, part: Part, asset_id: UUID | None) -> None:
    if asset_id is not None and asset_id not in part.used_on_asset_ids:
        part.used_on_asset_ids = [*part.used_on_asset_ids, asset_id][-MAX_USED_ON_ASSET_COUNT:]
        context.changes.mark_changed(part)
