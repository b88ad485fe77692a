"""Keeps schedules consistent with their work orders and meters."""

from datetime import UTC, datetime

from sqlalchemy import bindparam, select

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderDeleting, WorkOrderFieldsChanged, WorkOrderStatusChanged
from tappet.meters.events import MeterDeleting, MeterReadingsChanged
from tappet.models.schedules import Schedule, ScheduleOccurrence, ScheduleTarget
from tappet.models.work_orders import CLOSED_STATUSES, WorkOrder
from tappet.schedules.errors import MeterInUseError
from tappet.schedules.target_scheduler import TargetScheduler

# With autoflush, each completion in a push would write the earlier mutations' rows separately.
# TargetScheduler and detach_work_order flush when they set ScheduleTarget.work_order_id.
OCCURRENCE_QUERY = (
    select(Schedule, ScheduleTarget)
    .join(ScheduleOccurrence, ScheduleOccurrence.schedule_id == Schedule.id)
    .outerjoin(ScheduleTarget, ScheduleTarget.work_order_id == ScheduleOccurrence.work_order_id)
    .where(ScheduleOccurrence.work_order_id == bindparam("work_order_id"))
    .execution_options(autoflush=False)
)


def handle_status_change(changes: ChangeSet, event: WorkOrderStatusChanged) -> None:
    status = event.work_order.status
    if status not in CLOSED_STATUSES and event.previous_status not in CLOSED_STATUSES:
        return
    target = mark_occurrence_changed(changes, event.work_order)
    if target is None:
        return
    scheduler = TargetScheduler(changes, target, now=datetime.now(UTC))
    if status in CLOSED_STATUSES:
        scheduler.close_work_order(event.occurred_at, is_completed=status == "done")
    else:
        scheduler.reopen_work_order()


def handle_work_order_deletion(changes: ChangeSet, event: WorkOrderDeleting) -> None:
    detach_work_order(changes, event.work_order)


def handle_work_order_move(changes: ChangeSet, event: WorkOrderFieldsChanged) -> None:
    if "asset_id" in event.previous_values:
        detach_work_order(changes, event.work_order)


def detach_work_order(changes: ChangeSet, work_order: WorkOrder) -> None:
    """Continue the schedule as if work_order, which no longer serves its asset, had been cancelled."""
    target = mark_occurrence_changed(changes, work_order)
    if target is None:
        return
    target.work_order_id = None
    changes.session.flush()
    if target.has_open_work_order:
        now = datetime.now(UTC)
        TargetScheduler(changes, target, now=now).close_work_order(now, is_completed=False)


def mark_occurrence_changed(changes: ChangeSet, work_order: WorkOrder) -> ScheduleTarget | None:
    """Sync the schedule that generated work_order. Returns the target whose latest work order it is."""
    row = changes.session.execute(OCCURRENCE_QUERY, {"work_order_id": work_order.id}).first()
    if row is None:
        return None
    schedule, target = row
    changes.mark_changed(schedule)
    return target


def generate_meter_work(changes: ChangeSet, event: MeterReadingsChanged) -> None:
    query = select(ScheduleTarget).where(ScheduleTarget.meter_id == event.meter.id)
    for target in changes.session.scalars(query).all():
        TargetScheduler(changes, target, now=datetime.now(UTC)).generate_due_work()


def reject_deleting_used_meter(changes: ChangeSet, event: MeterDeleting) -> None:
    title = changes.session.scalar(
        select(Schedule.title)
        .join(Schedule.targets)
        .where(ScheduleTarget.meter_id == event.meter.id)
        .limit(1)
    )
    if title is not None:
        raise MeterInUseError(f"Schedule {title!r} repeats by meter {event.meter.id}")
