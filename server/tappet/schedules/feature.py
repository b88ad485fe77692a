from datetime import timedelta

from tappet.assets.events import AssetDeleting, AssetMoved, AssetStatusChanged
from tappet.change_tracking.events import WorkOrderDeleting, WorkOrderFieldsChanged, WorkOrderStatusChanged
from tappet.feature import Feature, Job
from tappet.meters.events import MeterDeleting, MeterReadingsChanged
from tappet.organisations.events import SiteTimezoneChanged
from tappet.schedules import asset_subscribers, subscribers
from tappet.schedules.collections import SCHEDULES
from tappet.schedules.jobs import generate_scheduled_work
from tappet.schedules.router import router
from tappet.schedules.timezones import apply_site_timezone

SCHEDULES_FEATURE = Feature(
    routers=[router],
    collections=[SCHEDULES],
    subscriptions=[
        (WorkOrderStatusChanged, subscribers.handle_status_change),
        (WorkOrderDeleting, subscribers.handle_work_order_deletion),
        (WorkOrderFieldsChanged, subscribers.handle_work_order_move),
        (MeterReadingsChanged, subscribers.generate_meter_work),
        (MeterDeleting, subscribers.reject_deleting_used_meter),
        (AssetDeleting, asset_subscribers.remove_deleted_asset),
        (AssetMoved, asset_subscribers.move_asset_schedules),
        (AssetStatusChanged, asset_subscribers.resume_reinstated_asset),
        (SiteTimezoneChanged, apply_site_timezone),
    ],
    jobs=[Job(generate_scheduled_work, timedelta(minutes=1))],
)
