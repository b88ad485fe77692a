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


def is_restart(previous: Recurrence | None, current: Recurrence | None, *, now: datetime) -> bool:
    """Tell whether an edit moved first_due_at to another day that is still to come."""
    if current is None or current.first_due_at <= now:
        return False
    return previous is None or current.get_day_end(previous.first_due_at) != current.get_day_end(
        current.first_due_at
    )


def compute_next_due_time(
    recurrence: Recurrence, target: ScheduleTarget, *, lead_days: int, now: datetime
) -> datetime | None:
    """Compute where target joins recurrence, without repeating work that it already has."""
    if recurrence.basis == "completion":
        return compute_due_time_from_completion(recurrence, target)
    if target.last_due_at is None:
        return recurrence.find_fixed_due_time(after=now)
    # A work order that was created far ahead under another rule covers at most one interval of this one.
    horizon = now + timedelta(days=lead_days + recurrence.interval_days + 1)
    covered_until = recurrence.get_day_end(min(target.last_due_at, horizon))
    return recurrence.find_fixed_due_time(after=max(now, covered_until))


def compute_due_time_from_completion(recurrence: Recurrence, target: ScheduleTarget) -> datetime | None:
    if target.has_open_work_order:
        return None
    if target.last_closed_at is None:
        return recurrence.first_due_at
    return recurrence.add_interval(target.last_closed_at)
