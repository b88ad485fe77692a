from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.models.schedules import Schedule, ScheduleOccurrence, ScheduleTarget
from tappet.models.work_orders import CLOSED_STATUSES, WorkOrder
from tappet.schedules.schemas import ScheduleTargetRequest


def replace_targets(
    session: Session, schedule: Schedule, requested_targets: Sequence[ScheduleTargetRequest], *, now: datetime
) -> None:
    """Set the targets of schedule. An asset that stays keeps its position in the recurrence."""
    existing_targets = {target.asset_id: target for target in schedule.targets}
    targets = []
    for requested in requested_targets:
        target = existing_targets.get(requested.asset_id) or build_target(
            session, schedule, requested.asset_id, now=now
        )
        if target.meter_id != requested.meter_id:
            target.meter_id = requested.meter_id
            target.usage_counted_from = now
            target.consumed_usage = Decimal(0)
        targets.append(target)
    schedule.targets = targets
    session.flush()


def build_target(session: Session, schedule: Schedule, asset_id: UUID, *, now: datetime) -> ScheduleTarget:
    """Build a target. An asset that was on schedule before continues from its last work order."""
    target = ScheduleTarget(asset_id=asset_id, usage_counted_from=now)
    last_work = session.execute(
        select(ScheduleOccurrence.due_at, WorkOrder)
        .join(WorkOrder, WorkOrder.id == ScheduleOccurrence.work_order_id)
        .where(ScheduleOccurrence.schedule_id == schedule.id, ScheduleOccurrence.asset_id == asset_id)
        .order_by(ScheduleOccurrence.due_at.desc())
        .limit(1)
    ).first()
    if last_work:
        target.last_due_at, work_order = last_work
        target.work_order_id = work_order.id
        target.has_open_work_order = work_order.status not in CLOSED_STATUSES
        if not target.has_open_work_order:
            target.last_closed_at = work_order.completed_at or work_order.updated_at
    return target
