from datetime import UTC, datetime

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.models.work_orders import TimeEntry, WorkOrder
from tappet.organisations.events import MemberChanged
from tappet.work_orders.timers import stop_timers


def stop_inaccessible_timers(changes: ChangeSet, event: MemberChanged) -> None:
    """Stop the member's running timers on work orders that the member can no longer open."""
    member = event.member
    query = select(TimeEntry, WorkOrder).join(WorkOrder)
    rows = changes.session.execute(query.where(TimeEntry.user_id == member.id, TimeEntry.ended_at.is_(None)))
    for time_entry, work_order in rows.all():
        if not member.is_active or not (member.is_admin or work_order.site_id in member.site_ids):
            stop_timers([time_entry], datetime.now(UTC))
            changes.mark_changed(work_order)
