"""Notifications about work orders."""

from collections.abc import Collection
from uuid import UUID

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderCreated, WorkOrderFieldsChanged
from tappet.models.notifications import NotificationType
from tappet.models.work_orders import WorkOrder
from tappet.notifications.service import NotificationContent, notify_members


def build_work_order_content(
    work_order: WorkOrder,
    notification_type: NotificationType,
    *,
    title: str,
    detail: str | None = None,
    deduplication_key: str = "",
) -> NotificationContent:
    """Build content that opens work_order. Its body names work_order, with detail on a second line."""
    label = f"#{work_order.number} {work_order.title}"
    return NotificationContent(
        type=notification_type,
        ref_id=work_order.id,
        site_id=work_order.site_id,
        title=title,
        body=f"{label}\n{detail}" if detail else label,
        path=f"/work-orders/{work_order.id}",
        deduplication_key=deduplication_key,
    )


def notify_initial_assignees(changes: ChangeSet, event: WorkOrderCreated) -> None:
    work_order = event.work_order
    notify_assignees(changes, work_order, work_order.assignee_ids, actor_id=work_order.created_by)


def notify_added_assignees(changes: ChangeSet, event: WorkOrderFieldsChanged) -> None:
    if "assignee_ids" in event.previous_values:
        added_ids = set(event.work_order.assignee_ids) - set(event.previous_values["assignee_ids"])
        notify_assignees(changes, event.work_order, added_ids, actor_id=event.actor.user_id)


def notify_assignees(
    changes: ChangeSet, work_order: WorkOrder, user_ids: Collection[UUID], *, actor_id: UUID | None
) -> None:
    content = build_work_order_content(
        work_order,
        "assigned",
        title="Urgent work assigned to you" if work_order.priority == "urgent" else "Work assigned to you",
        # A member who is unassigned and later assigned again gets a new notification.
        deduplication_key=str(work_order.change_sequence),
    )
    notify_members(changes, content, user_ids, actor_id=actor_id)
