from concurrent.futures import ThreadPoolExecutor

import pytest

from tappet.schedules.jobs import generate_scheduled_work
from tests.factories import create_asset


@pytest.mark.parametrize(
    ("time", "expected_dates"), [("2025-01-06T23:58", []), ("2025-01-07T00:00", ["2025-01-08"])]
)
def test_work_order_appears_at_the_midnight_that_starts_the_lead_time(plant, time, expected_dates):
    plant.create_schedule(leadDays=1)

    plant.run_worker_at(time)

    assert plant.list_due_dates() == expected_dates


@pytest.mark.parametrize(("day", "expected_utc_time"), [("2025-04-02", "13:00"), ("2025-10-29", "14:00")])
def test_work_is_due_at_15_00_in_paris_after_each_clock_change(plant, day, expected_utc_time):
    asset = create_asset(plant.admin, plant.admin.create_site("Lyon", "Europe/Paris"))
    plant.create_schedule(targets=[{"assetId": asset["id"]}], firstDueAt="2025-03-26T15:00:00+01:00")

    plant.run_worker_at(f"{day}T06:00")

    assert plant.list_work_orders()[0]["dueAt"] == f"{day}T{expected_utc_time}:00.000Z"


def test_date_that_passes_while_the_last_work_order_is_open_is_missed(plant):
    plant.create_schedule(leadDays=2)

    plant.run_worker_at("2025-01-15T15:01")

    assert plant.list_outcomes() == ["open", "missed"]
    assert plant.list_due_dates() == ["2025-01-08"]


def test_completion_within_the_next_lead_time_releases_the_next_work_order(plant):
    plant.create_schedule(leadDays=2)
    plant.run_worker_at("2025-01-15T10:00")

    plant.complete_latest_work_order()

    assert plant.list_outcomes() == ["done", "open"]


def test_date_before_a_late_completion_is_missed_even_if_no_worker_ran(plant):
    plant.create_schedule(leadDays=2)
    plant.move_clock("2025-01-16T10:00")

    plant.complete_latest_work_order()

    assert plant.list_outcomes() == ["done", "missed"]


def test_two_workers_create_one_work_order_per_asset(plant):
    targets = plant.build_two_targets()
    plant.create_schedule(targets=targets)
    plant.move_clock("2025-01-08T06:00")

    with ThreadPoolExecutor() as executor:
        list(executor.map(generate_scheduled_work, [plant.runtime] * 2))

    asset_ids = [work_order["assetId"] for work_order in plant.list_work_orders()]
    assert sorted(asset_ids) == sorted(target["assetId"] for target in targets)


def test_worker_that_was_down_for_a_month_creates_one_work_order_per_asset(plant):
    plant.create_schedule(targets=plant.build_two_targets())

    plant.run_worker_at("2025-02-07T06:00")

    assert plant.list_due_dates() == ["2025-02-05", "2025-02-05"]
    assert plant.list_outcomes() == ["missed"] * 8 + ["open"] * 2


@pytest.mark.parametrize(("basis", "expected_date"), [("fixed", "2026-01-08"), ("completion", "2026-01-06")])
def test_yearly_work_done_two_days_early_is_next_due_a_year_later(plant, basis, expected_date):
    plant.create_schedule(basis=basis, intervalUnit="year", leadDays=7)
    plant.complete_latest_work_order()

    plant.run_worker_at("2025-01-09T06:00")

    assert plant.list_outcomes() == ["done"]
    assert plant.get_target()["nextDueAt"] == f"{expected_date}T15:00:00.000Z"


def test_first_due_date_in_the_past_records_nothing_as_missed(plant):
    plant.create_schedule(firstDueAt="2024-06-05T15:00:00Z")

    assert plant.list_outcomes() == []
    assert plant.get_target()["nextDueAt"] == "2025-01-08T15:00:00.000Z"
