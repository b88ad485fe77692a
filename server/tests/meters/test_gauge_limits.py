import pytest

from tests.factories import complete_work_order
from tests.meters.factories import add_readings, create_meter
from tests.support import get_past_time


@pytest.fixture
def gauge(admin, asset):
    return create_meter(
        admin, asset, name="Bearing temperature", unit="°C", kind="gauge", minValue=-5, maxValue=80
    )


def test_repeated_readings_outside_limits_open_one_work_order(operator, gauge):
    add_readings(operator, gauge, 90, 95, 70, 99)

    [work_order] = operator.list_records("workOrders")
    assert work_order["assetId"] == gauge["assetId"]
    assert work_order["description"] == "Bearing temperature read 90 °C. The upper limit is 80 °C."


@pytest.mark.parametrize(("value", "expected_count"), [(-5.001, 1), (-5, 0), (80, 0)])
def test_limits_are_inclusive(admin, gauge, value, expected_count):
    add_readings(admin, gauge, value)

    assert len(admin.list_records("workOrders")) == expected_count


def test_reading_outside_limits_after_the_repair_opens_another_work_order(admin, gauge):
    add_readings(admin, gauge, 90)
    complete_work_order(admin, admin.list_records("workOrders")[0])

    add_readings(admin, gauge, 91)

    assert len(admin.list_records("workOrders")) == 2


def test_offline_reading_from_before_the_repair_opens_no_work_order(admin, operator, gauge):
    add_readings(admin, gauge, 90)
    complete_work_order(admin, admin.list_records("workOrders")[0])

    add_readings(operator, gauge, 91, occurred_at=get_past_time(hours=2))

    assert len(admin.list_records("workOrders")) == 1


def test_gauge_of_a_retired_asset_opens_no_work_order(admin, gauge):
    admin.apply_mutation("asset.update", {"id": gauge["assetId"], "fields": {"status": "retired"}})

    add_readings(admin, gauge, 90)

    assert admin.list_records("workOrders") == []


def test_lower_limit_above_upper_limit_is_rejected(admin, gauge):
    assert (
        admin.try_mutation("meter.update", {"id": gauge["id"], "fields": {"minValue": 81}})
        == "validation_error"
    )
