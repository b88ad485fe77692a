"""Keeps a schedule's local dates and time of day when its time zone changes."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from tappet.change_tracking.change_set import ChangeSet
from tappet.models.organisations import Site
from tappet.models.schedules import Schedule
from tappet.organisations.events import SiteTimezoneChanged
from tappet.schedules.target_scheduler import TargetScheduler


def apply_site_timezone(changes: ChangeSet, event: SiteTimezoneChanged) -> None:
    query = select(Schedule).where(Schedule.org_id == changes.org_id, Schedule.site_id == event.site.id)
    for schedule in changes.session.scalars(query.options(selectinload(Schedule.targets))).all():
        preserve_local_times(changes, schedule, previous_timezone=event.previous_timezone)


def preserve_local_times(changes: ChangeSet, schedule: Schedule, *, previous_timezone: str) -> None:
    """Shift the due times of schedule, so that they read at its site as they did in previous_timezone."""
    site = changes.session.get_one(Site, schedule.site_id)

    def shift_instant(instant: datetime | None) -> datetime | None:
        if instant is None:
            return None
        local_time = instant.astimezone(ZoneInfo(previous_timezone))
        return local_time.replace(tzinfo=ZoneInfo(site.timezone)).astimezone(UTC)

    schedule.first_due_at = shift_instant(schedule.first_due_at)
    for target in schedule.targets:
        target.last_due_at = shift_instant(target.last_due_at)
        scheduler = TargetScheduler(changes, target, now=datetime.now(UTC))
        scheduler.set_due_time(shift_instant(target.next_due_at))
