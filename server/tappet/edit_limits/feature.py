from datetime import timedelta

from tappet.change_tracking.events import WorkOrderEdited
from tappet.edit_limits.collections import EDIT_COUNTERS
from tappet.edit_limits.service import check_current_counters, count_edit, delete_expired_counters
from tappet.feature import Feature, Job
from tappet.organisations.events import DailyEditLimitChanged

EDIT_LIMITS_FEATURE = Feature(
    collections=[EDIT_COUNTERS],
    subscriptions=[(WorkOrderEdited, count_edit), (DailyEditLimitChanged, check_current_counters)],
    jobs=[Job(delete_expired_counters, timedelta(hours=1))],
)
