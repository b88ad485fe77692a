import pytest

from dev.api_client import generate_id
from tests.factories import create_asset
from tests.inspections.factories import build_item, create_template, post_template, put_template, set_archived
from tests.support import get_error_code


def list_target_asset_ids(client):
    return {target["assetId"] for target in client.list_records("inspectionTargets")}


def test_template_has_one_target_per_asset(admin, site_id):
    asset_ids = [create_asset(admin, site_id)["id"] for _ in range(3)]

    create_template(admin, site_id, assetIds=asset_ids)

    assert list_target_asset_ids(admin) == set(asset_ids)


def test_asset_id_alone_sets_the_asset_and_its_site(manager, site_id, asset):
    template = create_template(manager, None, assetId=asset["id"])

    assert (template["siteId"], template["assetIds"]) == (site_id, [asset["id"]])


def test_template_of_one_asset_has_its_asset_id(template, asset):
    assert template["assetId"] == asset["id"]


@pytest.mark.parametrize("asset_count", [0, 2])
def test_template_of_a_site_or_several_assets_has_no_asset_id(admin, site_id, asset_count):
    asset_ids = [create_asset(admin, site_id)["id"] for _ in range(asset_count)]

    assert create_template(admin, site_id, assetIds=asset_ids)["assetId"] is None


def test_asset_id_outside_the_scope_is_not_found(other_site_manager, asset):
    assert post_template(other_site_manager, None, assetId=asset["id"]).status_code == 404


def test_template_without_assets_targets_its_site(admin, site_id):
    create_template(admin, site_id)

    assert list_target_asset_ids(admin) == {None}


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"items": []}, id="no items"),
        pytest.param({"items": [build_item() for _ in range(201)]}, id="too many items"),
        pytest.param({"items": [build_item()] * 2}, id="repeated id"),
        pytest.param({"items": [build_item("number", min=5, max=4)]}, id="reversed limits"),
        pytest.param({"items": [build_item("text", max=4)]}, id="limit on text"),
        pytest.param({"intervalDays": 0}, id="zero interval"),
        pytest.param({"siteId": None}, id="no site or asset"),
        pytest.param({"assetId": generate_id(), "assetIds": [generate_id()]}, id="conflicting asset fields"),
    ],
)
def test_invalid_template_is_rejected(admin, site_id, fields):
    assert post_template(admin, site_id, **fields).status_code == 422


def test_operator_cannot_create_a_template(operator, site_id):
    assert post_template(operator, site_id).status_code == 403


def test_template_cannot_cover_an_asset_of_another_site(admin, other_site_id, asset):
    assert post_template(admin, other_site_id, assetIds=[asset["id"]]).status_code == 404


@pytest.mark.parametrize("send_change", [put_template, set_archived])
def test_manager_of_another_site_cannot_change_a_template(other_site_manager, template, send_change):
    assert send_change(other_site_manager, template).status_code == 404


def test_update_of_a_superseded_version_is_rejected(manager, template):
    put_template(manager, template, name="First edit")

    response = put_template(manager, template, name="Second edit")

    assert get_error_code(response) == "inspection_template_changed"


def test_archived_template_has_no_targets(manager, template):
    set_archived(manager, template)

    assert list_target_asset_ids(manager) == set()


def test_restored_template_has_its_targets_again(manager, template, asset):
    set_archived(manager, template)

    set_archived(manager, template, False)

    assert list_target_asset_ids(manager) == {asset["id"]}


def test_retired_asset_has_no_target(manager, template, asset):
    manager.apply_mutation("asset.update", {"id": asset["id"], "fields": {"status": "retired"}})

    assert list_target_asset_ids(manager) == set()


def test_asset_that_left_the_site_has_no_target(admin, template, asset, other_site_id):
    admin.apply_mutation("asset.update", {"id": asset["id"], "fields": {"siteId": other_site_id}})

    assert list_target_asset_ids(admin) == set()


def test_deleting_an_asset_removes_its_target_from_devices(manager, template, asset):
    cursor = manager.pull_changes().cursor

    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    assert "inspectionTargets" in [
        deletion["collection"] for deletion in manager.pull_changes(cursor).deletions
    ]
