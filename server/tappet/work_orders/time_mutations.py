"""Manual changes to time on the job. They are accepted in every status, and each one is logged."""

from datetime import timedelta
from uuid import UUID

from tappet.change_tracking.mutation import MutationContext
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.models.work_orders import TimeEntry, WorkOrder
from tappet.work_orders.activity import log_activity
from tappet.work_orders.payloads import AddTimeEntryPayload, CorrectTimeEntryPayload
from tappet.work_orders.records import ActivityDetails
from tappet.work_orders.service import get_work_order, validate_assignees


def add_time_entry(context: MutationContext, payload: AddTimeEntryPayload) -> None:
    """Add a period of payload.minutes that ends at the time of the mutation."""
    work_order = get_work_order(context, payload.work_order_id)
    require_self_or_manager(context, payload.user_id)
    validate_assignees(context.changes, [payload.user_id], site_id=work_order.site_id)
    if find_time_entry(work_order, payload.id):
        raise InvalidInputError(f"Time entry {payload.id} already exists")
    work_order.time_entries.append(
        TimeEntry(
            id=payload.id,
            user_id=payload.user_id,
            started_at=context.occurred_at - timedelta(minutes=payload.minutes),
            ended_at=context.occurred_at,
            is_manual=True,
        )
    )
    details = ActivityDetails(member_id=payload.user_id, minutes=payload.minutes)
    log_activity(context, work_order, "time_added", details)


def correct_time_entry(context: MutationContext, payload: CorrectTimeEntryPayload) -> None:
    """Set the duration by moving the end of a finished period, or the start of a running one."""
    work_order = get_work_order(context, payload.work_order_id)
    entry = find_time_entry(work_order, payload.id)
    if entry is None:
        raise NotFoundError(f"Time entry {payload.id} was not found")
    require_self_or_manager(context, entry.user_id)
    previous_duration = (entry.ended_at or context.occurred_at) - entry.started_at
    duration = timedelta(minutes=payload.minutes)
    if entry.ended_at is None:
        entry.started_at = context.occurred_at - duration
    else:
        entry.ended_at = entry.started_at + duration
    entry.is_manual = True
    details = ActivityDetails(
        member_id=entry.user_id,
        minutes=payload.minutes,
        previous_minutes=max(0, previous_duration // timedelta(minutes=1)),
    )
    log_activity(context, work_order, "time_corrected", details)


def find_time_entry(work_order: WorkOrder, entry_id: UUID) -> TimeEntry | None:
    return next((entry for entry in work_order.time_entries if entry.id == entry_id), None)


def require_self_or_manager(context: MutationContext, user_id: UUID) -> None:
    if user_id != context.actor.user_id:
        context.actor.require_manager()
