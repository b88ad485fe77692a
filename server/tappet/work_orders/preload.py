"""Loads the work orders of a push together, so that its handlers need few queries of their own."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, selectinload

from tappet.change_tracking.change_set import ChangeSet
from tappet.core.id_conditions import build_id_condition
from tappet.models.organisations import Site
from tappet.models.work_orders import WorkOrder

SINGLE_QUERY = (
    select(WorkOrder, Site)
    .join(Site, Site.id == WorkOrder.site_id)
    .where(
        WorkOrder.org_id == bindparam("org_id"),
        build_id_condition(WorkOrder.id, "work_order_ids"),
    )
    .options(joinedload(WorkOrder.time_entries), joinedload(WorkOrder.part_usages))
)
BATCH_QUERY = SINGLE_QUERY.options(selectinload(WorkOrder.checklist))


def preload_work_orders(changes: ChangeSet, work_order_ids: Collection[UUID]) -> Sequence[object]:
    """Return the loaded rows. They stay in the session's weak identity map while the caller holds them."""
    if not work_order_ids:
        return []
    query = SINGLE_QUERY if len(work_order_ids) == 1 else BATCH_QUERY
    parameters = {"org_id": changes.org_id, "work_order_ids": list(work_order_ids)}
    return changes.session.execute(query, parameters).unique().all()
