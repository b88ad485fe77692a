from sqlalchemy import select

from tappet.change_tracking.mutation import MutationContext
from tappet.models.notifications import Notification
from tappet.notifications.schemas import MarkNotificationsReadPayload


def mark_notifications_read(context: MutationContext, payload: MarkNotificationsReadPayload) -> None:
    """Ignore ids that are not the actor's notifications, since one can expire while a device is offline."""
    query = select(Notification).where(
        Notification.id.in_(payload.ids), Notification.user_id == context.actor.user_id, ~Notification.read
    )
    for notification in context.session.scalars(query).all():
        notification.read = True
        context.changes.mark_changed(notification)
