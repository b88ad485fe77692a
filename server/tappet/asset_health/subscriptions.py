from tappet.asset_health.service import refresh_health
from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderDeleted, WorkOrderStatusChanged


def refresh_after_status_change(changes: ChangeSet, event: WorkOrderStatusChanged) -> None:
    work_order = event.work_order
    affects_health = work_order.is_failure or work_order.downtime_minutes or event.previous_status == "done"
    if work_order.asset_id is not None and affects_health:
        refresh_health(changes, [work_order.asset_id])


def refresh_after_deletion(changes: ChangeSet, event: WorkOrderDeleted) -> None:
    work_order = event.work_order
    if work_order.asset_id is not None and work_order.status == "done":
        refresh_health(changes, [work_order.asset_id])
