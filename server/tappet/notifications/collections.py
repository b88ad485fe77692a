from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import ACTOR_USER_ID, build_site_scope
from tappet.models.notifications import Notification
from tappet.notifications.schemas import NotificationRecord

NOTIFICATIONS = Collection(
    Notification,
    NotificationRecord,
    scope=(Notification.user_id == ACTOR_USER_ID)
    & (Notification.site_id.is_(None) | build_site_scope(Notification.site_id)),
    history_condition=Notification.read.is_(True),
)
