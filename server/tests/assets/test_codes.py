import pytest

from dev.api_client import generate_id
from tests.factories import create_asset
from tests.support import get_past_time


def try_create_asset(client, site_id, code):
    return client.try_mutation(
        "asset.create", {"id": generate_id(), "siteId": site_id, "name": "Fan", "code": code}
    )


def change_code(client, asset, code):
    return client.apply_mutation("asset.update", {"id": asset["id"], "fields": {"code": code}})["assets"][0]


@pytest.fixture
def asset(admin, site_id):
    return create_asset(admin, site_id, code="PMP-014")


@pytest.mark.parametrize("code", ["Pump 2", "L1/PMP/2", "Kühlpumpe-é"])
def test_code_is_stored_unchanged(admin, site_id, code):
    assert create_asset(admin, site_id, code=code)["code"] == code


@pytest.mark.parametrize("code", ["PMP-014", "pmp-014", " PMP-014 "])
def test_duplicate_code_is_rejected_at_any_site(admin, asset, other_site_id, code):
    assert try_create_asset(admin, other_site_id, code) == "duplicate_code"


def test_update_rejects_the_code_of_another_asset(admin, site_id, asset):
    other_asset = create_asset(admin, site_id)

    payload = {"id": other_asset["id"], "fields": {"code": asset["code"]}}

    assert admin.try_mutation("asset.update", payload) == "duplicate_code"


def test_another_organisation_can_use_the_same_code(other_organisation_admin, asset):
    site_id = other_organisation_admin.create_site("Elsewhere")

    assert try_create_asset(other_organisation_admin, site_id, asset["code"]) is None


def test_generated_code_is_extended_on_a_collision(admin, site_id):
    first_asset = create_asset(admin, site_id)

    second_asset = create_asset(admin, site_id, id=first_asset["id"][:8] + generate_id()[8:])

    assert second_asset["code"].startswith(first_asset["code"] + "-")


def test_previous_code_stays_reserved(admin, site_id, asset):
    change_code(admin, asset, "CWP-2")

    assert try_create_asset(admin, site_id, "pmp-014") == "duplicate_code"


def test_superseded_offline_code_becomes_a_previous_code(admin, manager, asset):
    change_code(admin, asset, "CWP-2")

    [record] = manager.apply_mutation(
        "asset.update",
        {"id": asset["id"], "fields": {"code": "P2"}},
        occurred_at=get_past_time(hours=1),
    )["assets"]

    assert (record["code"], record["previousCodes"]) == ("CWP-2", ["PMP-014", "P2"])


def test_released_code_can_be_reused(admin, site_id, asset):
    change_code(admin, asset, "CWP-2")

    admin.apply_mutation("asset.release_code", {"id": asset["id"], "code": "PMP-014"})

    assert try_create_asset(admin, site_id, "PMP-014") is None
