from datetime import timedelta

from tappet.asset_health.jobs import refresh_expired_health
from tappet.asset_health.subscriptions import refresh_after_deletion, refresh_after_status_change
from tappet.change_tracking.events import WorkOrderDeleted, WorkOrderStatusChanged
from tappet.feature import Feature, Job

ASSET_HEALTH_FEATURE = Feature(
    subscriptions=[
        (WorkOrderStatusChanged, refresh_after_status_change),
        (WorkOrderDeleted, refresh_after_deletion),
    ],
    jobs=[Job(refresh_expired_health, timedelta(minutes=1))],
)
