"""Turns a schedule's template into a work order."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.models.inventory import Part, PartUsage
from tappet.models.organisations import Member
from tappet.models.schedules import Schedule
from tappet.models.work_orders import WorkOrder
from tappet.schedules.schemas import ExpectedPart
from tappet.work_orders.payloads import CreateWorkOrderPayload, NewChecklistItem
from tappet.work_orders.service import insert_work_order


def insert_scheduled_work_order(
    changes: ChangeSet, schedule: Schedule, *, asset_id: UUID, due_at: datetime, now: datetime
) -> WorkOrder:
    payload = CreateWorkOrderPayload(
        id=uuid4(),
        site_id=schedule.site_id,
        asset_id=asset_id,
        title=schedule.title,
        description=schedule.description,
        type="preventive",
        priority=schedule.priority,
        assignee_ids=list_available_assignees(changes, schedule),
        due_at=due_at,
        estimated_minutes=schedule.estimated_minutes,
        checklist=[NewChecklistItem.model_validate({**item, "id": uuid4()}) for item in schedule.checklist],
    )
    work_order = insert_work_order(
        changes, payload, created_by=None, created_at=now, activity_text="Created by a schedule"
    )
    add_expected_parts(changes, schedule, work_order)
    return work_order


def list_available_assignees(changes: ChangeSet, schedule: Schedule) -> list[UUID]:
    """List the assignees of schedule who are still active members of its site."""
    if not schedule.assignee_ids:
        return []
    query = select(Member.id).where(
        Member.id.in_(schedule.assignee_ids),
        Member.is_active,
        Member.is_admin | Member.site_ids.contains([schedule.site_id]),
    )
    available_ids = set(changes.session.scalars(query))
    return [member_id for member_id in schedule.assignee_ids if member_id in available_ids]


def add_expected_parts(changes: ChangeSet, schedule: Schedule, work_order: WorkOrder) -> None:
    """Add each expected part that is not archived. Stock is deducted when work_order is completed."""
    for expected_part in map(ExpectedPart.model_validate, schedule.expected_parts):
        part = changes.session.get(Part, expected_part.part_id)
        if part is None or part.is_archived:
            continue
        work_order.part_usages.append(
            PartUsage(
                id=uuid4(),
                part_id=part.id,
                site_id=work_order.site_id,
                qty=expected_part.qty,
                unit_cost=part.unit_cost,
                created_at=work_order.created_at,
                is_expected=True,
            )
        )
