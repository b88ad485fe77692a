"""Generates work with one transaction per target, so that saves never wait behind a large schedule."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from tappet.change_tracking.change_set import track_changes
from tappet.core.runtime import Runtime
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.schedules.errors import NoWorkToCreateError, SchedulePausedError
from tappet.schedules.target_scheduler import TargetScheduler

TargetStep = Callable[[TargetScheduler], UUID | None]


def generate_due_work(runtime: Runtime, schedule: Schedule, *, now: datetime) -> None:
    """Process the targets that are released or that have a meter state; the others cannot change."""
    can_change = or_(
        ScheduleTarget.next_release_at <= now,
        ScheduleTarget.meter_id.is_not(None),
        ScheduleTarget.next_due_reading.is_not(None),
    )
    run_schedule_step(runtime, TargetScheduler.generate_due_work, schedule, where=can_change, now=now)


def generate_work_early(runtime: Runtime, schedule: Schedule, *, now: datetime) -> list[UUID]:
    """Create the next work order of each target that has no open one, and return their ids."""
    if schedule.is_paused:
        raise SchedulePausedError(f"Schedule {schedule.id} is paused")
    results = run_schedule_step(
        runtime, TargetScheduler.generate_early, schedule, where=~ScheduleTarget.has_open_work_order, now=now
    )
    work_order_ids = [work_order_id for work_order_id in results if work_order_id]
    if not work_order_ids:
        raise NoWorkToCreateError(
            f"Each asset of schedule {schedule.id} is retired or has an open work order"
        )
    return work_order_ids


def run_schedule_step(
    runtime: Runtime, step: TargetStep, schedule: Schedule, *, where: ColumnElement[bool], now: datetime
) -> list[UUID | None]:
    query = select(ScheduleTarget.id).where(ScheduleTarget.schedule_id == schedule.id, where)
    with runtime.session_factory.begin() as session:
        target_ids = session.scalars(query).all()
    return [
        run_target_step(runtime, step, org_id=schedule.org_id, target_id=target_id, now=now)
        for target_id in target_ids
    ]


def run_target_step(
    runtime: Runtime, step: TargetStep, *, org_id: UUID, target_id: UUID, now: datetime
) -> UUID | None:
    with runtime.session_factory.begin() as session, track_changes(session, org_id) as changes:
        # Read under the lock: another process can have advanced or removed the target since it was selected.
        target = session.get(ScheduleTarget, target_id)
        return step(TargetScheduler(changes, target, now=now)) if target else None
