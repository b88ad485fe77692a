"""Handlers of the status commands. They are checked against the current status, never merged."""

from tappet.change_tracking.events import WorkOrderStatusChanged
from tappet.change_tracking.mutation import MutationContext
from tappet.core.schemas import IdPayload
from tappet.models.work_orders import ActivityKind, WorkOrder, WorkOrderStatus
from tappet.work_orders.activity import log_edit
from tappet.work_orders.errors import InvalidTransitionError, MandatoryItemIncompleteError
from tappet.work_orders.payloads import CompleteWorkOrderPayload, ReasonPayload
from tappet.work_orders.records import ActivityDetails
from tappet.work_orders.service import get_work_order
from tappet.work_orders.timers import find_timer_running_at, list_running_timers, start_timer, stop_timers

START_ACTIVITY_KINDS: dict[WorkOrderStatus, ActivityKind] = {
    "open": "started",
    "in_progress": "joined",
    "on_hold": "resumed",
}


def start_work_order(context: MutationContext, payload: IdPayload) -> None:
    """Start the work order, or join it if another member started it first."""
    work_order = get_work_order(context, payload.id)
    require_status(work_order, "open", "in_progress", "on_hold")
    begin_work(context, work_order)


def resume_work_order(context: MutationContext, payload: IdPayload) -> None:
    work_order = get_work_order(context, payload.id)
    require_status(work_order, "on_hold", "in_progress")
    begin_work(context, work_order)


def pause_work_order(context: MutationContext, payload: ReasonPayload) -> None:
    """Stop the member's timer. The last timer puts the work on hold.

    A manager without a timer stops every timer that was running at the time of the pause.
    A pause that was made before another member stopped the timer only moves that timer's end.
    """
    work_order = get_work_order(context, payload.id)
    own_timer = find_timer_running_at(work_order, context.actor.user_id, context.occurred_at)
    if own_timer:
        stop_timers([own_timer], context.occurred_at)
    else:
        require_status(work_order, "in_progress")
        if context.actor.is_manager:
            earlier_timers = [
                entry for entry in list_running_timers(work_order) if entry.started_at <= context.occurred_at
            ]
            stop_timers(earlier_timers, context.occurred_at)
    is_idle = work_order.status == "in_progress" and not list_running_timers(work_order)
    status = "on_hold" if is_idle else work_order.status
    change_status(context, work_order, status, "paused", ActivityDetails(text=payload.reason))


def complete_work_order(context: MutationContext, payload: CompleteWorkOrderPayload) -> None:
    work_order = get_work_order(context, payload.id)
    require_status(work_order, "in_progress")
    incomplete_items = {
        str(item.id): item.text for item in work_order.checklist if item.mandatory and not item.done
    }
    if incomplete_items:
        raise MandatoryItemIncompleteError(
            f"Work order {work_order.number} has {len(incomplete_items)} incomplete mandatory items",
            fields=incomplete_items,
        )
    work_order.completed_at = context.occurred_at
    work_order.completed_by = context.actor.user_id
    work_order.completion_notes = payload.completion_notes
    work_order.is_failure = payload.is_failure
    work_order.downtime_minutes = payload.downtime_minutes
    work_order.signature = payload.signature.model_dump(exclude_none=True)
    details = ActivityDetails(
        text=payload.completion_notes,
        signature=payload.signature,
        is_failure=payload.is_failure,
        downtime_minutes=payload.downtime_minutes,
    )
    stop_timers(list_running_timers(work_order), context.occurred_at)
    change_status(context, work_order, "done", "completed", details)


def cancel_work_order(context: MutationContext, payload: ReasonPayload) -> None:
    work_order = get_work_order(context, payload.id)
    context.actor.require_manager()
    require_status(work_order, "open", "in_progress", "on_hold")
    stop_timers(list_running_timers(work_order), context.occurred_at)
    change_status(context, work_order, "cancelled", "cancelled", ActivityDetails(text=payload.reason))


def reopen_work_order(context: MutationContext, payload: IdPayload) -> None:
    """Clear the completion fields. The signed completion remains in the activity log."""
    work_order = get_work_order(context, payload.id)
    context.actor.require_manager()
    require_status(work_order, "done")
    work_order.completed_at = None
    work_order.completed_by = None
    work_order.completion_notes = None
    work_order.is_failure = False
    work_order.downtime_minutes = None
    work_order.signature = None
    change_status(context, work_order, "open", "reopened")


def require_status(work_order: WorkOrder, *allowed_statuses: WorkOrderStatus) -> None:
    if work_order.status not in allowed_statuses:
        raise InvalidTransitionError(
            f"Work order {work_order.number} has status {work_order.status}; "
            f"expected {' or '.join(allowed_statuses)}",
            fields={"status": work_order.status},
        )


def begin_work(context: MutationContext, work_order: WorkOrder) -> None:
    start_timer(context, work_order)
    work_order.started_at = work_order.started_at or context.occurred_at
    if context.actor.user_id not in work_order.assignee_ids:
        work_order.assignee_ids = [*work_order.assignee_ids, context.actor.user_id]
    change_status(context, work_order, "in_progress", START_ACTIVITY_KINDS[work_order.status])


def change_status(
    context: MutationContext,
    work_order: WorkOrder,
    status: WorkOrderStatus,
    activity_kind: ActivityKind,
    details: ActivityDetails | None = None,
) -> None:
    previous_status = work_order.status
    log_edit(context, work_order, activity_kind, details)
    work_order.status = status
    if status != previous_status:
        context.changes.publish_event(
            WorkOrderStatusChanged(
                work_order, context.actor, previous_status, context.occurred_at, context.mutation_id
            )
        )
