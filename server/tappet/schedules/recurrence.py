"""Calendar arithmetic. It works on local dates, so that a clock change never moves the time of day."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from tappet.models.schedules import IntervalUnit, ScheduleBasis

NOMINAL_DAYS: dict[IntervalUnit, int] = {"day": 1, "week": 7, "month": 30, "year": 365}
MAX_DAYS: dict[IntervalUnit, int] = {**NOMINAL_DAYS, "month": 31, "year": 366}


@dataclass(frozen=True)
class Recurrence:
    basis: ScheduleBasis
    first_due_at: datetime
    interval_count: int
    interval_unit: IntervalUnit
    # 0 is Monday. Empty means the weekday of first_due_at.
    weekdays: Sequence[int]
    timezone: ZoneInfo

    @property
    def interval_days(self) -> int:
        return self.interval_count * NOMINAL_DAYS[self.interval_unit]

    def find_fixed_due_time(self, *, after: datetime) -> datetime:
        """Find the first fixed date later than after.

        Each date is counted from first_due_at, so the 31st returns after a shorter month.
        """
        elapsed_days = (after - self.first_due_at).days
        first_index = max(0, elapsed_days // (self.interval_count * MAX_DAYS[self.interval_unit]) - 1)
        due_times = (
            self._build_due_time(day)
            for index in count(first_index)
            for day in self._list_interval_dates(index)
        )
        return next(due_at for due_at in due_times if due_at > after)

    def find_following_due_time(self, due_at: datetime) -> datetime:
        """Find the first fixed date on a later local day than due_at."""
        return self.find_fixed_due_time(after=self.get_day_end(due_at))

    def add_interval(self, instant: datetime) -> datetime:
        """Return the due time one interval after the local date of instant."""
        return self._build_due_time(self._shift_date(self._get_local_date(instant), 1))

    def list_due_times(self, *, now: datetime, limit: int) -> list[datetime]:
        """List the next due times, assuming that each work order is completed when it is due."""
        is_fixed = self.basis == "fixed"
        due_times = [self.find_fixed_due_time(after=now) if is_fixed else self.first_due_at]
        while len(due_times) < limit:
            previous = max(due_times[-1], now)
            due_times.append(
                self.find_fixed_due_time(after=previous) if is_fixed else self.add_interval(previous)
            )
        return due_times

    def get_day_start(self, instant: datetime, *, offset_days: int) -> datetime:
        day = self._get_local_date(instant) + timedelta(days=offset_days)
        return datetime.combine(day, time.min, self.timezone).astimezone(UTC)

    def get_day_end(self, instant: datetime) -> datetime:
        return self.get_day_start(instant, offset_days=1) - timedelta.resolution

    def _list_interval_dates(self, interval_index: int) -> list[date]:
        first_date = self._get_local_date(self.first_due_at)
        day = self._shift_date(first_date, interval_index)
        if not self.weekdays:
            return [day]
        week_dates = (day + timedelta(days=weekday - day.weekday()) for weekday in sorted(self.weekdays))
        return [week_date for week_date in week_dates if week_date >= first_date]

    def _shift_date(self, day: date, interval_index: int) -> date:
        offset = relativedelta(**{f"{self.interval_unit}s": self.interval_count * interval_index})
        shifted_date: date = day + offset
        return shifted_date

    def _get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.timezone).date()

    def _build_due_time(self, day: date) -> datetime:
        time_of_day = self.first_due_at.astimezone(self.timezone).time()
        return datetime.combine(day, time_of_day, self.timezone).astimezone(UTC)
