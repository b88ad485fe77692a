from uuid import UUID

from tappet.change_tracking.field_merge import merge_fields
from tappet.change_tracking.mutation import MutationContext
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.models.work_orders import ChecklistItem, WorkOrder
from tappet.work_orders.activity import list_field_changes, log_edit
from tappet.work_orders.payloads import (
    MAX_CHECKLIST_ITEM_COUNT,
    AddChecklistItemPayload,
    SetChecklistItemDonePayload,
    UpdateChecklistItemPayload,
    WorkOrderChildPayload,
)
from tappet.work_orders.records import ActivityDetails
from tappet.work_orders.service import get_unfinished_work_order


def add_item(context: MutationContext, payload: AddChecklistItemPayload) -> None:
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    if len(work_order.checklist) >= MAX_CHECKLIST_ITEM_COUNT:
        raise InvalidInputError(f"A checklist has at most {MAX_CHECKLIST_ITEM_COUNT} items")
    if any(item.id == payload.id for item in work_order.checklist):
        raise InvalidInputError(f"Checklist item {payload.id} already exists")
    next_order = max((item.order + 1 for item in work_order.checklist), default=0)
    order = next_order if payload.order is None else payload.order
    work_order.checklist.append(
        ChecklistItem(id=payload.id, text=payload.text, mandatory=payload.mandatory, done=False, order=order)
    )
    log_edit(context, work_order, "item_added", ActivityDetails(text=payload.text))


def set_item_done(context: MutationContext, payload: SetChecklistItemDonePayload) -> None:
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    item = get_item(work_order, payload.id)
    merge_result = merge_fields(item, {"done": payload.done}, occurred_at=context.occurred_at)
    details = ActivityDetails(text=item.text, is_superseded=True if merge_result.superseded_values else None)
    log_edit(context, work_order, "item_checked" if payload.done else "item_unchecked", details)


def update_item(context: MutationContext, payload: UpdateChecklistItemPayload) -> None:
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    context.actor.require_manager()
    item = get_item(work_order, payload.id)
    merge_result = merge_fields(item, payload.fields.get_provided_fields(), occurred_at=context.occurred_at)
    details = ActivityDetails(text=item.text, changes=list_field_changes(item, merge_result))
    log_edit(context, work_order, "item_updated", details)


def remove_item(context: MutationContext, payload: WorkOrderChildPayload) -> None:
    work_order = get_unfinished_work_order(context, payload.work_order_id)
    context.actor.require_manager()
    item = get_item(work_order, payload.id)
    work_order.checklist.remove(item)
    log_edit(context, work_order, "item_removed", ActivityDetails(text=item.text))


def get_item(work_order: WorkOrder, item_id: UUID) -> ChecklistItem:
    for item in work_order.checklist:
        if item.id == item_id:
            return item
    raise NotFoundError(f"Checklist item {item_id} was not found on work order {work_order.number}")
