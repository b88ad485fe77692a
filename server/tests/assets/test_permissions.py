import pytest

from dev.api_client import generate_id
from tests.factories import create_asset
from tests.support import get_past_time


@pytest.mark.parametrize(
    ("initial_status", "fields", "expected_code"),
    [
        ("running", {"status": "down"}, None),
        ("down", {"status": "running"}, None),
        ("running", {"status": "retired"}, "forbidden"),
        ("retired", {"status": "running"}, "forbidden"),
        ("running", {"status": "down", "safety": ""}, "forbidden"),
    ],
)
def test_operator_can_only_switch_between_running_and_down(
    manager, operator, site_id, initial_status, fields, expected_code
):
    asset = create_asset(manager, site_id, status=initial_status)

    assert operator.try_mutation("asset.update", {"id": asset["id"], "fields": fields}) == expected_code


def test_operator_cannot_create_an_asset(operator, site_id):
    payload = {"id": generate_id(), "siteId": site_id, "name": "Fan"}

    assert operator.try_mutation("asset.create", payload) == "forbidden"


@pytest.mark.parametrize(
    ("client_name", "expected_code"),
    [
        ("operator", "forbidden"),
        ("other_site_manager", "not_found"),
        ("other_organisation_admin", "not_found"),
    ],
)
@pytest.mark.parametrize(
    ("mutation_type", "payload"),
    [
        ("asset.update", {"fields": {"name": "Fan"}}),
        ("asset.release_code", {"code": "A"}),
        ("asset.delete", {}),
    ],
)
def test_managing_an_asset_requires_a_manager_of_its_site(
    request, asset, client_name, expected_code, mutation_type, payload
):
    client = request.getfixturevalue(client_name)

    assert client.try_mutation(mutation_type, {"id": asset["id"], **payload}) == expected_code


def test_manager_cannot_move_an_asset_outside_the_scope(manager, asset, other_site_id):
    payload = {"id": asset["id"], "fields": {"siteId": other_site_id}}

    assert manager.try_mutation("asset.update", payload) == "not_found"


def test_superseded_status_change_starts_no_outage(manager, operator, asset):
    manager.apply_mutation("asset.update", {"id": asset["id"], "fields": {"status": "running"}})

    records = operator.apply_mutation(
        "asset.update",
        {"id": asset["id"], "fields": {"status": "down"}},
        occurred_at=get_past_time(hours=1),
    )

    assert (records["assets"][0]["status"], records["assets"][0]["outages"]) == ("running", [])
