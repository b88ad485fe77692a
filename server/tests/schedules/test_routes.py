import pytest

from dev.api_client import generate_id
from tests.factories import create_asset
from tests.meters.factories import create_meter


def post_schedule(client, body):
    return client.send_request("POST", "/schedules", json=body)


def test_preview_lists_the_next_dates(plant):
    body = {
        "siteId": plant.site_id,
        "intervalCount": 1,
        "intervalUnit": "month",
        "firstDueAt": "2025-01-31T15:00:00Z",
    }

    due_times = plant.admin.send_request("POST", "/schedules/preview", json=body).json()["dueTimes"]

    assert [due_at[5:10] for due_at in due_times] == ["01-31", "02-28", "03-31", "04-30", "05-31"]


@pytest.mark.parametrize(
    "fields",
    [
        {"intervalCount": 0},
        {"intervalCount": None, "firstDueAt": None},
        {"intervalCount": 21, "intervalUnit": "year"},
        {"weekdays": [7]},
        {"targets": []},
        {"basis": "completion", "meterInterval": 500},
    ],
)
def test_invalid_rule_is_rejected(plant, fields):
    assert post_schedule(plant.admin, plant.build_request(**fields)).status_code == 422


def test_assets_of_two_sites_are_rejected(plant):
    other_asset = create_asset(plant.admin, plant.admin.create_site("North depot"))
    body = plant.build_request(targets=[{"assetId": plant.asset["id"]}, {"assetId": other_asset["id"]}])

    assert post_schedule(plant.admin, body).status_code == 422


def test_meter_of_another_asset_is_rejected(plant):
    meter = create_meter(plant.admin, create_asset(plant.admin, plant.site_id))
    targets = [{"assetId": plant.asset["id"], "meterId": meter["id"]}]
    body = plant.build_request(basis="completion", meterInterval=500, targets=targets)

    assert post_schedule(plant.admin, body).status_code == 422


def test_unknown_expected_part_is_not_found(plant):
    body = plant.build_request(expectedParts=[{"partId": generate_id(), "qty": 1}])

    assert post_schedule(plant.admin, body).status_code == 404


def test_asset_of_another_organisation_is_not_found(plant, other_organisation_admin):
    assert post_schedule(other_organisation_admin, plant.build_request()).status_code == 404


@pytest.mark.parametrize(("role", "expected_status"), [("operator", 403), ("manager", 404)])
@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", ""), ("DELETE", ""), ("POST", "/pause"), ("POST", "/resume"), ("POST", "/work-orders")],
)
def test_changing_a_schedule_requires_a_manager_of_its_site(plant, role, expected_status, method, suffix):
    member = plant.admin.add_member("Nora North", role, [plant.admin.create_site("North depot")])
    path = f"/schedules/{plant.create_schedule()['id']}{suffix}"

    assert member.send_request(method, path, json=plant.build_request()).status_code == expected_status
