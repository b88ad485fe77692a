"""Records when the parts of a work order leave the shelf and return to it, which a count needs to know."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderDeleting, WorkOrderStatusChanged
from tappet.change_tracking.mutation import MutationContext
from tappet.inventory.counts import correct_later_count, find_previous_count
from tappet.inventory.ledger import StockKey
from tappet.inventory.notifications import notify_uncertain_count
from tappet.models.inventory import PartUsage, PartWithdrawal
from tappet.models.work_orders import CLOSED_STATUSES, WorkOrder


def record_withdrawal(changes: ChangeSet, usage: PartUsage, qty: Decimal, *, occurred_at: datetime) -> None:
    """Record that qty of usage left the shelf. A change of an expected part moves nothing."""
    if usage.is_expected or qty == 0:
        return
    key = StockKey(usage.part_id, usage.site_id)
    changes.session.add(PartWithdrawal(**key._asdict(), qty=qty, occurred_at=occurred_at))
    correct_later_count(changes, key, shelf_delta=-qty, occurred_at=occurred_at)


def withdraw_added_usage(
    context: MutationContext, work_order: WorkOrder, usage: PartUsage, *, was_taken_before_count: bool | None
) -> None:
    """was_taken_before_count is None if the device knew of no recent count, and so did not ask."""
    taken_at = context.occurred_at
    count = find_previous_count(context.session, StockKey(usage.part_id, usage.site_id), taken_at)
    if count and was_taken_before_count:
        taken_at = count.occurred_at - timedelta.resolution
    elif count and was_taken_before_count is None and count.occurred_at > (work_order.started_at or taken_at):
        notify_uncertain_count(context.changes, count, work_order)
    record_withdrawal(context.changes, usage, usage.qty, occurred_at=taken_at)


def withdraw_expected_parts(changes: ChangeSet, event: WorkOrderStatusChanged) -> None:
    if event.work_order.status != "in_progress":
        return
    for usage in event.work_order.part_usages:
        if usage.is_expected:
            usage.is_expected = False
            record_withdrawal(changes, usage, usage.qty, occurred_at=event.occurred_at)


def return_parts_of_cancelled_work(changes: ChangeSet, event: WorkOrderStatusChanged) -> None:
    if event.work_order.status == "cancelled":
        return_undeducted_parts(changes, event.work_order, occurred_at=event.occurred_at)


def return_parts_of_deleted_work(changes: ChangeSet, event: WorkOrderDeleting) -> None:
    if event.work_order.status not in CLOSED_STATUSES:
        return_undeducted_parts(changes, event.work_order, occurred_at=datetime.now(UTC))


def return_undeducted_parts(changes: ChangeSet, work_order: WorkOrder, *, occurred_at: datetime) -> None:
    for usage in work_order.part_usages:
        record_withdrawal(changes, usage, usage.deducted_qty - usage.qty, occurred_at=occurred_at)
