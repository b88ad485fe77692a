import pytest

from dev.api_client import PASSWORD
from tests.accounts.factories import can_sign_in
from tests.factories import complete_work_order
from tests.support import get_error_code, is_signed_in, patch_member


def delete_account(member, password=PASSWORD):
    return member.send_request("POST", "/auth/delete-account", json={"password": password})


def test_deleted_account_cannot_be_used(manager):
    delete_account(manager)

    assert (is_signed_in(manager), can_sign_in(manager, PASSWORD)) == (False, False)


def test_deleted_account_keeps_its_name_on_signed_records(admin, operator, work_order):
    complete_work_order(operator, work_order)

    delete_account(operator)

    signer = admin.get_record("members", admin.get_record("workOrders", work_order["id"])["completedBy"])
    assert (signer["displayName"], signer["email"]) == ("Luis Moreno", None)


def test_deleted_account_cannot_be_reactivated(admin, manager):
    delete_account(manager)

    assert patch_member(admin, manager, isActive=True).status_code == 422


@pytest.mark.usefixtures("manager")
def test_last_admin_cannot_leave_other_members_without_an_admin(admin):
    assert get_error_code(delete_account(admin)) == "last_admin"


def test_only_member_can_delete_their_account(admin):
    assert delete_account(admin).status_code == 204


def test_deletion_requires_the_current_password(admin):
    assert get_error_code(delete_account(admin, "not the password")) == "wrong_password"
