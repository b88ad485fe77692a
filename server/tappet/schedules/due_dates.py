"""Positions a target in its schedule's calendar."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from tappet.models.organisations import Site
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.schedules.recurrence import Recurrence
from tappet.schedules.schemas import ScheduleTiming


def build_recurrence(timing: Schedule | ScheduleTiming, site: Site) -> Recurrence | None:
    """Build the calendar rule of timing, or return None if it repeats by meter only."""
    if timing.interval_count is None or timing.first_due_at is None:
        return None
    return Recurrence(
        basis=timing.basis,
        first_due_at=timing.first_due_at,
        interval_count=timing.interval_count,
        interval_unit=timing.interval_unit,
        weekdays=tuple(timing.weekdays),
        timezone=ZoneInfo(site.timezone),
    )


def compute_next_due_time(
    recurrence: Recurrence, target: ScheduleTarget, *, lead_days: int, now: datetime
) -> datetime | None:
    """Compute where target joins recurrence, without repeating work that it already has."""
    if recurrence.basis == "completion":
        return None if target.has_open_work_order else compute_due_time_from_completion(recurrence, target)
    if target.last_due_at is None:
        return recurrence.find_fixed_due_time(after=now)
    # A work order that was created far ahead under another rule covers at most one interval of this one.
    horizon = max(now, recurrence.first_due_at) + timedelta(days=lead_days + recurrence.interval_days + 1)
    covered_until = recurrence.get_day_end(min(target.last_due_at, horizon))
    return recurrence.find_fixed_due_time(after=max(now, covered_until))


def compute_due_time_from_completion(recurrence: Recurrence, target: ScheduleTarget) -> datetime:
    if target.last_closed_at is None:
        return recurrence.first_due_at
    return recurrence.add_interval(target.last_closed_at)


def skip_cancelled_date(recurrence: Recurrence, target: ScheduleTarget, *, cancelled_at: datetime) -> None:
    """Start the next interval at the cancelled work's date, unless the calendar gives a later one."""
    skipped_at = max(cancelled_at, target.last_due_at or cancelled_at)
    if compute_due_time_from_completion(recurrence, target) <= recurrence.get_day_end(skipped_at):
        target.last_closed_at = skipped_at
