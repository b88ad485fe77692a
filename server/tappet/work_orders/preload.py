from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from tappet.change_tracking.change_set import ChangeSet
from tappet.models.work_orders import WorkOrder


def preload_work_orders(changes: ChangeSet, work_order_ids: Collection[UUID]) -> None:
    """Load the work orders of a push together, so that its handlers need no query per mutation."""
    query = (
        select(WorkOrder)
        .where(WorkOrder.org_id == changes.org_id, WorkOrder.id.in_(work_order_ids))
        .options(
            selectinload(WorkOrder.checklist),
            selectinload(WorkOrder.time_entries),
            selectinload(WorkOrder.part_usages),
        )
    )
    changes.session.scalars(query).all()
