from datetime import UTC, datetime, timedelta

from tappet.change_tracking.change_set import ChangeSet
from tappet.core.runtime import Runtime
from tappet.models.notifications import Notification
from tappet.notifications.batches import process_in_batches

RETENTION_PERIOD = timedelta(days=90)


def delete_expired_notifications(runtime: Runtime) -> None:
    is_expired = Notification.created_at < datetime.now(UTC) - RETENTION_PERIOD
    process_in_batches(runtime, Notification, is_expired, ChangeSet.delete_record)
