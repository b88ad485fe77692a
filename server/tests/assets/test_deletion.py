import pytest

from tests.factories import complete_work_order, create_work_order


@pytest.fixture
def work_order(manager, site_id, asset):
    return create_work_order(manager, site_id, assetId=asset["id"])


def test_deletion_is_rejected_while_a_work_order_is_open(manager, asset, work_order):
    assert manager.try_mutation("asset.delete", {"id": asset["id"]}) == "asset_has_open_work_orders"


def test_deletion_keeps_and_syncs_closed_work_orders(manager, asset, work_order):
    complete_work_order(manager, work_order, completionNotes="New seal")
    cursor = manager.pull_changes().cursor

    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    [record] = manager.pull_changes(cursor).records["workOrders"]
    assert (record["status"], record["completionNotes"], record["assetId"]) == ("done", "New seal", None)


def test_closed_work_order_names_the_deleted_asset_in_its_activity(manager, asset, work_order):
    complete_work_order(manager, work_order)

    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    last_entry = manager.get_record("workOrders", work_order["id"])["activity"][-1]
    assert last_entry["details"]["text"] == f"Deleted the asset Cooling water pump 2 ({asset['code']})"


def test_each_closed_work_order_gets_its_own_change_sequence(manager, site_id, asset, work_order):
    complete_work_order(manager, work_order)
    complete_work_order(manager, create_work_order(manager, site_id, assetId=asset["id"]))
    cursor = manager.pull_changes().cursor

    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    records = manager.pull_changes(cursor).records["workOrders"]
    assert len({record["changeSequence"] for record in records}) == 2
