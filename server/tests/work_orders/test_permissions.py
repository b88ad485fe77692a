import pytest

from tests.factories import build_checklist_item, build_work_order_payload, create_asset, create_work_order


@pytest.fixture(params=["other_site_manager", "other_organisation_admin"])
def out_of_scope_client(request):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize("collection", ["workOrders", "assets"])
def test_records_are_hidden_outside_their_site(work_order, asset, out_of_scope_client, collection):
    assert out_of_scope_client.list_records(collection) == []


def test_work_order_cannot_be_changed_from_outside_its_site(work_order, out_of_scope_client):
    assert out_of_scope_client.try_mutation("work_order.start", {"id": work_order["id"]}) == "not_found"


def test_work_order_cannot_be_created_from_outside_its_site(site_id, out_of_scope_client):
    assert (
        out_of_scope_client.try_mutation("work_order.create", build_work_order_payload(site_id))
        == "not_found"
    )


def test_work_order_cannot_be_moved_to_an_inaccessible_site(manager, work_order, other_site_id):
    payload = {"id": work_order["id"], "fields": {"siteId": other_site_id}}

    assert manager.try_mutation("work_order.update", payload) == "not_found"


def test_asset_must_be_at_the_work_order_site(admin, site_id, other_site_id):
    payload = build_work_order_payload(site_id, assetId=create_asset(admin, other_site_id)["id"])

    assert admin.try_mutation("work_order.create", payload) == "validation_error"


def test_assignee_must_belong_to_the_site(manager, site_id, other_site_manager):
    payload = build_work_order_payload(site_id, assigneeIds=[other_site_manager.user_id])

    assert manager.try_mutation("work_order.create", payload) == "validation_error"


def test_assignee_must_belong_to_the_organisation(manager, site_id, other_organisation_admin):
    payload = build_work_order_payload(site_id, assigneeIds=[other_organisation_admin.user_id])

    assert manager.try_mutation("work_order.create", payload) == "not_found"


def test_operator_cannot_create_work_for_another_member(manager, operator, site_id):
    payload = build_work_order_payload(site_id, assigneeIds=[manager.user_id])

    assert operator.try_mutation("work_order.create", payload) == "forbidden"


@pytest.mark.parametrize("fields", [{"assigneeIds": []}, {"priority": "low"}, {"dueAt": None}])
def test_operator_cannot_change_planning_fields(operator, work_order, fields):
    assert (
        operator.try_mutation("work_order.update", {"id": work_order["id"], "fields": fields}) == "forbidden"
    )


def test_operator_cannot_remove_a_checklist_item(manager, operator, site_id):
    item = build_checklist_item(mandatory=True)
    work_order = create_work_order(manager, site_id, checklist=[item])

    assert (
        operator.try_mutation("checklist_item.remove", {"workOrderId": work_order["id"], "id": item["id"]})
        == "forbidden"
    )
