import pytest

from dev.api_client import read_json
from tests.factories import complete_work_order, create_work_order
from tests.support import get_error_code, is_signed_in, patch_member


def sync_work_order_ids(client, cursor):
    """Sync as a device does after its visibility has changed."""
    assert client.pull_changes(cursor).reset_required
    return {record["id"] for record in client.list_records("workOrders")}


@pytest.mark.usefixtures("work_order")
def test_member_removed_from_a_site_loses_its_records(admin, operator, other_site_id):
    cursor = operator.pull_changes().cursor

    patch_member(admin, operator, siteIds=[other_site_id])

    assert sync_work_order_ids(operator, cursor) == set()


def test_member_added_to_a_site_gains_its_open_and_closed_records(admin, operator, site_id, other_site_id):
    work_orders = [create_work_order(admin, other_site_id) for _ in range(2)]
    complete_work_order(admin, work_orders[0])
    cursor = operator.pull_changes().cursor

    patch_member(admin, operator, siteIds=[site_id, other_site_id])

    assert sync_work_order_ids(operator, cursor) == {work_order["id"] for work_order in work_orders}


@pytest.mark.parametrize(
    ("client_name", "member_name", "fields", "expected_status"),
    [
        ("operator", "operator", {"displayName": "Luis M."}, 200),
        ("operator", "operator", {"role": "manager"}, 403),
        ("operator", "manager", {"displayName": "Other"}, 403),
        ("manager", "operator", {"role": "manager"}, 200),
        ("manager", "operator", {"isActive": False}, 403),
        ("manager", "manager", {"isAdmin": True}, 403),
        ("manager", "manager", {"siteIds": []}, 403),
        ("manager", "admin", {"role": "operator"}, 403),
        ("other_site_manager", "operator", {"role": "manager"}, 404),
        ("other_organisation_admin", "operator", {"role": "manager"}, 404),
        ("admin", "manager", {"isAdmin": True}, 200),
        ("admin", "operator", {"isAdmin": True}, 422),
    ],
)
def test_member_update_permissions(request, client_name, member_name, fields, expected_status):
    client, member = map(request.getfixturevalue, (client_name, member_name))

    assert patch_member(client, member, **fields).status_code == expected_status


def test_manager_cannot_promote_a_member_who_also_has_another_site(admin, manager, site_id, other_site_id):
    member = admin.add_member("Priya Nair", "operator", [site_id, other_site_id])

    assert patch_member(manager, member, role="manager").status_code == 403


def test_site_of_another_organisation_is_not_found(admin, operator, other_organisation_admin):
    foreign_site_id = other_organisation_admin.create_site("Elsewhere")

    assert patch_member(admin, operator, siteIds=[foreign_site_id]).status_code == 404


@pytest.mark.parametrize(
    ("manager_name", "expected_status"),
    [("operator", 422), ("manager", 422), ("other_organisation_admin", 404)],
)
def test_manager_id_must_name_another_manager_of_the_organisation(
    request, admin, manager, manager_name, expected_status
):
    manager_id = request.getfixturevalue(manager_name).user_id

    assert patch_member(admin, manager, managerId=manager_id).status_code == expected_status


@pytest.mark.parametrize("fields", [{"isAdmin": False}, {"role": "operator"}, {"isActive": False}])
def test_last_admin_cannot_be_removed(admin, fields):
    assert get_error_code(patch_member(admin, admin, **fields)) == "last_admin"


def test_admin_can_be_demoted_once_there_is_another(admin, manager):
    patch_member(admin, manager, isAdmin=True)

    assert read_json(patch_member(admin, admin, role="operator"))["isAdmin"] is False


def test_deactivation_ends_sessions_permanently(admin, operator):
    patch_member(admin, operator, isActive=False)

    patch_member(admin, operator, isActive=True)

    assert (is_signed_in(operator), is_signed_in(operator.add_device())) == (False, True)


def test_deactivated_member_is_told_to_sign_out(admin, operator):
    patch_member(admin, operator, isActive=False)

    response = operator.send_request("GET", "/sync/pull")

    assert (response.status_code, response.json()["error"]["code"]) == (401, "member_deactivated")


def test_deactivated_member_cannot_sign_in(admin, operator):
    patch_member(admin, operator, isActive=False)

    with pytest.raises(RuntimeError, match="invalid_credentials"):
        operator.add_device()


@pytest.mark.parametrize("fields", [{"isActive": False}, {"role": "operator"}, {"siteIds": []}])
def test_lost_access_revokes_the_invites_that_the_member_created(admin, manager, site_id, fields):
    manager.create_invite("manager", [site_id])

    patch_member(admin, manager, **fields)

    assert admin.send_request("GET", "/invites").json() == []


def test_operator_cannot_read_email_addresses(manager, operator):
    assert manager.get_record("members", operator.user_id)["email"] == operator.email
    assert operator.get_record("members", manager.user_id)["email"] is None


@pytest.mark.parametrize(
    ("fields", "expected_running"),
    [({"isActive": False}, False), ({"siteIds": []}, False), ({"role": "manager"}, True)],
)
def test_timer_stops_only_when_its_member_loses_access(admin, operator, work_order, fields, expected_running):
    operator.apply_mutation("work_order.start", {"id": work_order["id"]})

    patch_member(admin, operator, **fields)

    (time_entry,) = admin.get_record("workOrders", work_order["id"])["timeEntries"]
    assert (time_entry["endedAt"] is None) is expected_running
