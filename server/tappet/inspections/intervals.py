"""Date arithmetic of repeat intervals. A run on day D makes the next one due on day D + interval_days."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

MAX_DUE_SOON_DAYS = 7


def get_day_start(day: date, timezone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, timezone).astimezone(UTC)


def get_day_end(day: date, timezone: ZoneInfo) -> datetime:
    return get_day_start(day + timedelta(days=1), timezone) - timedelta(milliseconds=1)


def get_due_soon_date(due_date: date, interval_days: int) -> date:
    """Return the date a quarter of the interval, and at most MAX_DUE_SOON_DAYS, before due_date."""
    return due_date - timedelta(days=min(interval_days // 4, MAX_DUE_SOON_DAYS))


def get_interval_end(run_date: date, interval_days: int, *, containing: date) -> date:
    """Return the first due date after run_date that is not before containing."""
    interval_count = max(1, ((containing - run_date).days - 1) // interval_days + 1)
    return run_date + timedelta(days=interval_count * interval_days)


def list_missed_due_dates(
    run_dates: Sequence[date], interval_days: int, *, since: date, today: date
) -> list[date]:
    """List the due dates from since until yesterday that passed without a run. run_dates is ascending."""
    due_dates = []
    for run_date, next_run_date in pairwise([*run_dates, today]):
        due_date = get_interval_end(run_date, interval_days, containing=since)
        while due_date < min(next_run_date, today):
            due_dates.append(due_date)
            due_date += timedelta(days=interval_days)
    return due_dates
