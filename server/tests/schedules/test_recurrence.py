from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from tappet.schedules.recurrence import Recurrence

PARIS = ZoneInfo("Europe/Paris")


def build_recurrence(first_due, interval_unit, *, interval_count=1, weekdays=(), basis="fixed"):
    first_due_at = datetime.fromisoformat(first_due).replace(tzinfo=PARIS).astimezone(UTC)
    return Recurrence(basis, first_due_at, interval_count, interval_unit, weekdays, PARIS)


def list_local_times(recurrence, limit, time_format="%Y-%m-%d"):
    due_times = recurrence.list_due_times(now=recurrence.first_due_at - timedelta(days=30), limit=limit)
    return [due_at.astimezone(PARIS).strftime(time_format) for due_at in due_times]


def test_weekly_time_in_paris_survives_both_clock_changes():
    recurrence = build_recurrence("2027-01-06T15:00", "week")

    assert set(list_local_times(recurrence, 52, "%a %H:%M %z")) == {"Wed 15:00 +0100", "Wed 15:00 +0200"}


def test_time_that_a_clock_change_skips_occurs_once_and_then_returns():
    recurrence = build_recurrence("2027-03-27T02:30", "day")

    assert list_local_times(recurrence, 3, "%d %H:%M") == ["27 02:30", "28 03:30", "29 02:30"]


def test_time_that_a_clock_change_repeats_occurs_once():
    assert list_local_times(build_recurrence("2027-10-30T02:30", "day"), 3, "%d") == ["30", "31", "01"]


@pytest.mark.parametrize(("year", "february_end"), [(2027, "02-28"), (2028, "02-29")])
def test_monthly_on_the_31st_returns_to_the_31st_after_february(year, february_end):
    recurrence = build_recurrence(f"{year}-01-31T09:00", "month")

    assert list_local_times(recurrence, 3, "%m-%d") == ["01-31", february_end, "03-31"]


def test_yearly_on_29_february_returns_in_the_next_leap_year():
    assert list_local_times(build_recurrence("2028-02-29T09:00", "year"), 5, "%d") == [
        "29",
        "28",
        "28",
        "28",
        "29",
    ]


def test_weekdays_repeat_in_every_second_week_from_the_first_due_date():
    recurrence = build_recurrence("2027-01-06T09:00", "week", interval_count=2, weekdays=(0, 3))

    assert list_local_times(recurrence, 4, "%a %d") == ["Thu 07", "Mon 18", "Thu 21", "Mon 01"]


def test_next_date_is_found_decades_after_the_first():
    recurrence = build_recurrence("1990-01-31T12:00", "month", interval_count=3)

    due_at = recurrence.find_fixed_due_time(after=datetime(2027, 2, 1, tzinfo=UTC))

    assert due_at == datetime(2027, 4, 30, 12, tzinfo=PARIS)


def test_interval_from_completion_counts_from_the_local_date():
    recurrence = build_recurrence("2027-01-06T15:00", "week", basis="completion")

    due_at = recurrence.add_interval(datetime(2027, 3, 24, 23, 30, tzinfo=UTC))

    assert due_at == datetime(2027, 4, 1, 15, tzinfo=PARIS)
