from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderDeleting
from tappet.models.work_requests import WorkRequest


def detach_deleted_work_order(changes: ChangeSet, event: WorkOrderDeleting) -> None:
    request = changes.session.scalar(
        select(WorkRequest).where(WorkRequest.work_order_id == event.work_order.id)
    )
    if request:
        request.work_order_id = None
        changes.mark_changed(request)
