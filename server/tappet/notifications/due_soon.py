from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Text, and_, cast, func, select

from tappet.change_tracking.change_set import ChangeSet
from tappet.core.runtime import Runtime
from tappet.models.notifications import Notification
from tappet.models.organisations import Member, Site
from tappet.models.work_orders import IS_CLOSED, WorkOrder
from tappet.notifications.batches import process_in_batches
from tappet.notifications.service import notify_members, notify_site_managers
from tappet.notifications.work_orders import build_work_order_content

DUE_SOON_WINDOW = timedelta(hours=24)

# A changed due time raises a new notification.
DEDUPLICATION_KEY = cast(WorkOrder.due_at, Text)

# The assignees who can still open the work order.
RECIPIENT_IDS = func.array(
    select(Member.id)
    .where(Member.id == WorkOrder.assignee_ids.any_(), Member.is_active)
    .where(Member.is_admin | (WorkOrder.site_id == Member.site_ids.any_()))
    .correlate(WorkOrder)
    .scalar_subquery(),
    type_=WorkOrder.assignee_ids.type,
)

# NULL until the first notification.
NOTIFIED_IDS = (
    select(func.array_agg(Notification.user_id))
    .where(Notification.ref_id == WorkOrder.id, Notification.type == "due_soon")
    .where(Notification.deduplication_key == DEDUPLICATION_KEY)
    .scalar_subquery()
)


def notify_due_work_orders(runtime: Runtime) -> None:
    """Notify the assignees of work due within DUE_SOON_WINDOW, or its site's managers if it has none."""
    process_in_batches(runtime, WorkOrder, build_pending_condition(datetime.now(UTC)), notify_due_work_order)


def build_pending_condition(now: datetime) -> ColumnElement[bool]:
    return and_(
        ~IS_CLOSED,
        WorkOrder.due_at.between(now, now + DUE_SOON_WINDOW),
        RECIPIENT_IDS.contained_by(NOTIFIED_IDS).is_not(True),
    )


def notify_due_work_order(changes: ChangeSet, work_order: WorkOrder) -> None:
    query = select(RECIPIENT_IDS, DEDUPLICATION_KEY, WorkOrder.due_at, Site.timezone)
    recipient_ids, deduplication_key, due_at, timezone = changes.session.execute(
        query.join_from(WorkOrder, Site).where(WorkOrder.id == work_order.id)
    ).one()
    local_due_at = due_at.astimezone(ZoneInfo(timezone))
    content = build_work_order_content(
        work_order,
        "due_soon",
        title="Work due soon" if recipient_ids else "Unassigned work due soon",
        detail=f"Due {local_due_at:%a} {local_due_at.day} {local_due_at:%b, %H:%M %Z}",
        deduplication_key=deduplication_key,
    )
    if recipient_ids:
        notify_members(changes, content, recipient_ids)
    else:
        notify_site_managers(changes, content)
