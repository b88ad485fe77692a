from dev.api_client import PASSWORD
from tests.accounts.factories import NEW_PASSWORD, can_sign_in
from tests.support import get_error_code, is_signed_in


def change_password(member, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return member.send_request("POST", "/auth/change-password", json=body)


def test_password_change_replaces_the_password(admin):
    change_password(admin)

    assert (can_sign_in(admin, PASSWORD), can_sign_in(admin, NEW_PASSWORD)) == (False, True)


def test_password_change_ends_only_the_other_sessions(admin):
    other_device = admin.add_device()

    change_password(admin)

    assert (is_signed_in(admin), is_signed_in(other_device)) == (True, False)


def test_password_change_requires_the_current_password(admin):
    assert get_error_code(change_password(admin, "not the password")) == "wrong_password"
