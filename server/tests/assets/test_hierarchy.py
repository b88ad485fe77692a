import pytest

from dev.api_client import build_mutation, generate_id
from tappet.assets.hierarchy import MAX_HIERARCHY_DEPTH
from tests.factories import create_asset, create_work_order


def create_chain(client, site_id, length):
    """Create assets of which each is the parent of the next, and return their ids."""
    asset_ids = [generate_id() for _ in range(length)]
    client.push_mutations(
        [
            build_mutation(
                "asset.create", {"id": asset_id, "siteId": site_id, "name": "Unit", "parentId": parent_id}
            )
            for asset_id, parent_id in zip(asset_ids, [None, *asset_ids], strict=False)
        ]
    )
    return asset_ids


def try_update_asset(client, asset_id, **fields):
    return client.try_mutation("asset.update", {"id": asset_id, "fields": fields})


@pytest.mark.parametrize("cycle_length", [1, 2, 3])
def test_parent_cycle_is_rejected(admin, site_id, cycle_length):
    asset_ids = create_chain(admin, site_id, cycle_length)

    assert try_update_asset(admin, asset_ids[0], parentId=asset_ids[-1]) == "validation_error"


@pytest.mark.parametrize(("subtree_depth", "expected_code"), [(2, None), (3, "validation_error")])
def test_depth_limit_counts_the_moved_subtree(admin, site_id, subtree_depth, expected_code):
    ancestor_ids = create_chain(admin, site_id, MAX_HIERARCHY_DEPTH - 2)
    subtree_ids = create_chain(admin, site_id, subtree_depth)

    assert try_update_asset(admin, subtree_ids[0], parentId=ancestor_ids[-1]) == expected_code


def test_parent_at_another_site_is_rejected(admin, asset, other_site_id):
    parent = create_asset(admin, other_site_id)

    assert try_update_asset(admin, asset["id"], parentId=parent["id"]) == "validation_error"


def test_parent_outside_the_scope_is_not_found(admin, manager, asset, other_site_id):
    parent = create_asset(admin, other_site_id)

    assert try_update_asset(manager, asset["id"], parentId=parent["id"]) == "not_found"


def test_site_change_removes_the_subtree_from_devices_at_the_previous_site(
    admin, manager, site_id, other_site_id
):
    asset_ids = create_chain(admin, site_id, 3)
    cursor = manager.pull_changes().cursor

    try_update_asset(admin, asset_ids[0], siteId=other_site_id)

    assert {deletion["id"] for deletion in manager.pull_changes(cursor).deletions} == set(asset_ids)


def test_site_change_is_rejected_while_a_descendant_has_open_work(admin, site_id, other_site_id):
    parent_id, child_id = create_chain(admin, site_id, 2)
    create_work_order(admin, site_id, assetId=child_id)

    assert try_update_asset(admin, parent_id, siteId=other_site_id) == "asset_has_open_work_orders"
