from datetime import timedelta

from tappet.change_tracking.events import WorkOrderCreated, WorkOrderFieldsChanged
from tappet.change_tracking.mutation import MutationType
from tappet.feature import Feature, Job
from tappet.notifications.collections import NOTIFICATIONS
from tappet.notifications.due_soon import notify_due_work_orders
from tappet.notifications.mutations import mark_notifications_read
from tappet.notifications.retention import delete_expired_notifications
from tappet.notifications.router import router
from tappet.notifications.schemas import MarkNotificationsReadPayload
from tappet.notifications.work_orders import notify_added_assignees, notify_initial_assignees

NOTIFICATIONS_FEATURE = Feature(
    routers=[router],
    collections=[NOTIFICATIONS],
    mutation_types=[
        MutationType("notification.mark_read", MarkNotificationsReadPayload, mark_notifications_read)
    ],
    subscriptions=[
        (WorkOrderCreated, notify_initial_assignees),
        (WorkOrderFieldsChanged, notify_added_assignees),
    ],
    jobs=[
        Job(notify_due_work_orders, timedelta(minutes=1)),
        Job(delete_expired_notifications, timedelta(hours=1)),
    ],
)
