import pytest

from tests.meters.factories import add_readings, create_meter

METER_ONLY = {"intervalCount": None, "firstDueAt": None}


def create_meter_schedule(plant, **fields):
    """Create a schedule for every 500 h on a meter that stands at 1,000 h, and return the meter."""
    meter = create_meter(plant.admin, plant.asset)
    add_readings(plant.admin, meter, 1000)
    targets = [{"assetId": plant.asset["id"], "meterId": meter["id"]}]
    plant.create_schedule(basis="completion", meterInterval=500, targets=targets, **fields)
    return meter


@pytest.fixture
def meter(plant):
    return create_meter_schedule(plant, **METER_ONLY)


@pytest.mark.parametrize(
    ("values", "expected_outcomes"),
    [([1499.9], []), ([1500, 1600], ["open"]), ([4000], ["open"]), ([1500, 2000, 2100], ["missed", "open"])],
)
def test_readings_create_at_most_one_work_order(plant, meter, values, expected_outcomes):
    add_readings(plant.admin, meter, *values)

    assert sorted(plant.list_outcomes()) == expected_outcomes


def test_next_interval_counts_from_the_reading_at_completion(plant, meter):
    add_readings(plant.admin, meter, 1500, 1540)

    plant.complete_latest_work_order()

    assert plant.get_target()["nextDueReading"] == 2040


def test_usage_before_a_counter_reset_still_counts(plant, meter):
    add_readings(plant.admin, meter, 1300, 0)

    assert plant.get_target()["nextDueReading"] == 200


def test_cancelling_the_work_of_a_corrected_reading_keeps_the_due_reading(plant, meter):
    reading = add_readings(plant.admin, meter, 12480)
    plant.admin.apply_mutation("meter_reading.correct", {**reading, "value": 1248})

    plant.mutate_latest_work_order("work_order.cancel")

    assert plant.get_target()["nextDueReading"] == 1500


def test_cancelling_the_work_of_a_corrected_reading_keeps_the_due_date(plant):
    meter = create_meter_schedule(plant, intervalUnit="year", firstDueAt="2025-01-20T15:00:00Z")
    reading = add_readings(plant.admin, meter, 12480)
    plant.admin.apply_mutation("meter_reading.correct", {**reading, "value": 1248})

    plant.mutate_latest_work_order("work_order.cancel")

    assert plant.get_target()["nextDueAt"] == "2025-01-20T15:00:00.000Z"


def test_cancelling_due_work_waits_for_another_interval(plant, meter):
    add_readings(plant.admin, meter, 1510)

    plant.mutate_latest_work_order("work_order.cancel")

    assert plant.get_target()["nextDueReading"] == 2010


def test_meter_that_comes_first_restarts_the_calendar(plant):
    add_readings(plant.admin, create_meter_schedule(plant), 1500)
    plant.complete_latest_work_order()

    plant.run_worker_at("2025-01-09T06:00")

    assert plant.list_outcomes() == ["done"]
    assert plant.get_target()["nextDueAt"] == "2025-01-13T15:00:00.000Z"


def test_date_that_comes_first_restarts_the_meter_count(plant):
    add_readings(plant.admin, create_meter_schedule(plant), 1200)
    plant.run_worker_at("2025-01-08T06:00")

    plant.complete_latest_work_order()

    assert plant.get_target()["nextDueReading"] == 1700


def test_meter_of_a_schedule_cannot_be_deleted(plant, meter):
    assert plant.admin.try_mutation("meter.delete", {"id": meter["id"]}) == "meter_in_use"


def test_deleting_the_asset_deletes_its_meter_and_schedule(plant, meter):
    plant.admin.apply_mutation("asset.delete", {"id": meter["assetId"]})

    assert plant.admin.list_records("meters") == plant.admin.list_records("schedules") == []
