from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from tappet.models.schedules import Schedule, ScheduleOccurrence, ScheduleTarget
from tappet.models.work_orders import CLOSED_STATUSES, WorkOrder
from tappet.schedules.schemas import ScheduleTargetRequest


class LastOccurrence(NamedTuple):
    due_at: datetime
    work_order: WorkOrder


def replace_targets(
    session: Session, schedule: Schedule, requested_targets: Sequence[ScheduleTargetRequest], *, now: datetime
) -> None:
    """Set the targets of schedule. An asset that stays keeps its position in the recurrence."""
    existing_targets = {target.asset_id: target for target in schedule.targets}
    added_asset_ids = {requested.asset_id for requested in requested_targets} - existing_targets.keys()
    last_occurrences = find_last_occurrences(session, schedule, added_asset_ids)
    targets = []
    for requested in requested_targets:
        target = existing_targets.get(requested.asset_id) or build_target(
            requested.asset_id, last_occurrences.get(requested.asset_id), now=now
        )
        if target.meter_id != requested.meter_id:
            target.meter_id = requested.meter_id
            target.usage_counted_from = now
            target.consumed_usage = Decimal(0)
        targets.append(target)
    schedule.targets = targets
    session.flush()


def find_last_occurrences(
    session: Session, schedule: Schedule, asset_ids: Collection[UUID]
) -> dict[UUID | None, LastOccurrence]:
    """Find, by asset id, the latest occurrence of schedule that has a work order."""
    query = (
        select(ScheduleOccurrence.asset_id, ScheduleOccurrence.due_at, WorkOrder)
        .join(WorkOrder, WorkOrder.id == ScheduleOccurrence.work_order_id)
        .where(ScheduleOccurrence.schedule_id == schedule.id, ScheduleOccurrence.asset_id.in_(asset_ids))
        .ext(distinct_on(ScheduleOccurrence.asset_id))
        .order_by(ScheduleOccurrence.asset_id, ScheduleOccurrence.due_at.desc())
    )
    return {
        asset_id: LastOccurrence(due_at, work_order)
        for asset_id, due_at, work_order in session.execute(query)
    }


def build_target(asset_id: UUID, last_occurrence: LastOccurrence | None, *, now: datetime) -> ScheduleTarget:
    """Build a target. An asset that was on the schedule before continues from last_occurrence."""
    target = ScheduleTarget(asset_id=asset_id, usage_counted_from=now)
    if last_occurrence:
        target.last_due_at, work_order = last_occurrence
        target.work_order_id = work_order.id
        target.has_open_work_order = work_order.status not in CLOSED_STATUSES
        if not target.has_open_work_order:
            target.last_closed_at = work_order.completed_at or work_order.updated_at
    return target
