"""Applies an edit that moves a schedule's first due date to another day in the future."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import update

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.mutation import MutationContext
from tappet.core.actor import Actor
from tappet.models.schedules import ScheduleOccurrence, ScheduleTarget
from tappet.models.work_orders import WorkOrder
from tappet.schedules.recurrence import Recurrence
from tappet.work_orders.mutations import update_work_order
from tappet.work_orders.payloads import UpdateWorkOrderPayload, WorkOrderFields


def is_restart(previous: Recurrence | None, current: Recurrence, *, now: datetime) -> bool:
    if current.first_due_at <= now:
        return False
    first_day_end = current.get_day_end(current.first_due_at)
    return previous is None or current.get_day_end(previous.first_due_at) != first_day_end


def restart_target(
    changes: ChangeSet, actor: Actor, target: ScheduleTarget, recurrence: Recurrence, *, now: datetime
) -> None:
    """Move target's upcoming work order to the first date, which would otherwise get a second one."""
    target.last_closed_at = None
    work_order = find_upcoming_work_order(changes, target, now=now)
    if work_order is None:
        return
    [due_at] = recurrence.list_due_times(now=now, limit=1)
    update_work_order(
        MutationContext(changes, actor, uuid4(), now),
        UpdateWorkOrderPayload(id=work_order.id, fields=WorkOrderFields(due_at=due_at)),
    )
    changes.session.execute(
        update(ScheduleOccurrence).filter_by(work_order_id=work_order.id).values(due_at=due_at)
    )
    target.last_due_at = due_at


def find_upcoming_work_order(
    changes: ChangeSet, target: ScheduleTarget, *, now: datetime
) -> WorkOrder | None:
    """Find target's work order, unless it is started, overdue, rescheduled or possibly due by a meter."""
    if target.work_order_id is None or target.last_due_at is None or target.meter_id is not None:
        return None
    work_order = changes.session.get_one(WorkOrder, target.work_order_id)
    is_unchanged = work_order.status == "open" and work_order.due_at == target.last_due_at
    return work_order if is_unchanged and target.last_due_at > now else None
