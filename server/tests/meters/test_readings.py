import pytest

from dev.api_client import build_mutation, generate_id
from tappet.meters.collections import SYNCED_READING_COUNT
from tests.meters.factories import add_readings, build_meter_payload, create_meter
from tests.support import get_past_time


@pytest.fixture
def meter(admin, asset):
    return create_meter(admin, asset)


def list_values(client, meter):
    return [reading["value"] for reading in client.get_record("meters", meter["id"])["readings"]]


def test_offline_reading_is_ordered_by_when_it_was_taken(admin, operator, meter):
    add_readings(admin, meter, 120)

    add_readings(operator, meter, 118, occurred_at=get_past_time(hours=2))

    assert list_values(admin, meter) == [120, 118]


def test_record_holds_only_the_most_recent_readings(admin, meter):
    payloads = [
        {"id": generate_id(), "meterId": meter["id"], "value": value}
        for value in range(SYNCED_READING_COUNT + 1)
    ]

    admin.push_mutations([build_mutation("meter_reading.add", payload) for payload in payloads])

    assert list_values(admin, meter) == list(range(SYNCED_READING_COUNT, 0, -1))


def test_negative_cumulative_reading_is_rejected(admin, meter):
    payload = {"id": generate_id(), "meterId": meter["id"], "value": -1}

    assert admin.try_mutation("meter_reading.add", payload) == "validation_error"


def test_operator_cannot_correct_a_reading(operator, meter):
    reading = add_readings(operator, meter, 120)

    assert operator.try_mutation("meter_reading.correct", {**reading, "value": 12}) == "forbidden"


def test_operator_cannot_create_a_meter(operator, asset):
    assert operator.try_mutation("meter.create", build_meter_payload(asset)) == "forbidden"


def test_member_of_another_site_cannot_add_a_reading(other_site_manager, meter):
    payload = {"id": generate_id(), "meterId": meter["id"], "value": 1}

    assert other_site_manager.try_mutation("meter_reading.add", payload) == "not_found"


def test_meter_moves_with_its_asset(admin, manager, other_site_manager, other_site_id, meter):
    admin.apply_mutation("asset.update", {"id": meter["assetId"], "fields": {"siteId": other_site_id}})

    assert manager.list_records("meters") == []
    assert [record["id"] for record in other_site_manager.list_records("meters")] == [meter["id"]]
