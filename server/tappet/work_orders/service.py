from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderCreated
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.models.organisations import Member
from tappet.models.work_orders import CLOSED_STATUSES, ActivityEntry, ChecklistItem, WorkOrder
from tappet.work_orders.errors import InvalidTransitionError
from tappet.work_orders.payloads import CreateWorkOrderPayload


def insert_work_order(
    changes: ChangeSet,
    payload: CreateWorkOrderPayload,
    *,
    created_by: UUID | None,
    created_at: datetime,
    activity_id: UUID | None = None,
    activity_text: str | None = None,
    inspection_run_id: UUID | None = None,
) -> WorkOrder:
    """Insert an open work order with the next number. The caller validates the ids in payload.

    created_by is None for generated work. activity_text tells users where the work came from.
    """
    changes.organisation.last_work_order_number += 1
    work_order = WorkOrder(
        **payload.model_dump(by_alias=False, exclude={"checklist"}),
        number=changes.organisation.last_work_order_number,
        status="open",
        is_failure=False,
        inspection_run_id=inspection_run_id,
        created_by=created_by,
        created_at=created_at,
        updated_at=created_at,
        checklist=[
            ChecklistItem(id=item.id, text=item.text, mandatory=item.mandatory, done=False, order=index)
            for index, item in enumerate(payload.checklist)
        ],
        activity=[
            ActivityEntry(
                id=activity_id or uuid4(),
                sequence=0,
                kind="created",
                user_id=created_by,
                occurred_at=created_at,
                details={"text": activity_text} if activity_text else {},
            )
        ],
    )
    changes.add_record(work_order)
    changes.publish_event(WorkOrderCreated(work_order))
    return work_order


def get_work_order(context: MutationContext, work_order_id: UUID) -> WorkOrder:
    return get_scoped_record(context.session, context.actor, WorkOrder, work_order_id)


def get_unfinished_work_order(context: MutationContext, work_order_id: UUID) -> WorkOrder:
    """Get a work order for editing. Raises InvalidTransitionError if it is done or cancelled."""
    work_order = get_work_order(context, work_order_id)
    if work_order.status in CLOSED_STATUSES:
        raise InvalidTransitionError(
            f"Work order {work_order.number} has status {work_order.status} and cannot be edited",
            fields={"status": work_order.status},
        )
    return work_order


def validate_assignees(changes: ChangeSet, assignee_ids: Collection[UUID], *, site_id: UUID) -> None:
    """Require each of assignee_ids to be an active member with access to site_id."""
    if not assignee_ids:
        return
    query = select(Member).where(Member.org_id == changes.org_id, Member.id.in_(assignee_ids))
    members = {member.id: member for member in changes.session.scalars(query)}
    for assignee_id in assignee_ids:
        member = members.get(assignee_id)
        if member is None:
            raise NotFoundError(f"Member {assignee_id} was not found")
        if not member.is_active or not (member.is_admin or site_id in member.site_ids):
            message = f"Member {assignee_id} is not an active member of site {site_id}"
            raise InvalidInputError(message, fields={"assigneeIds": message})
