import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.api_client import PASSWORD, generate_email, read_json
from tappet.accounts import issue_reset_code
from tappet.accounts.credential_router import MAX_RESET_REQUESTS_PER_EMAIL
from tappet.accounts.retention import delete_expired_credentials
from tappet.mail.mailer import Mailer
from tappet.models.accounts import AuthSession
from tests.factories import complete_work_order
from tests.support import deliver_mail_to, get_error_code, is_signed_in, patch_member

NEW_PASSWORD = "a different password"


def request_reset_code(http_client, email):
    return http_client.post("/api/v1/auth/request-reset-code", json={"email": email})


def reset_password(member, code):
    body = {"email": member.email, "code": code, "newPassword": NEW_PASSWORD}
    return member.http_client.post("/api/v1/auth/reset-password", json=body)


def change_password(member, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return member.send_request("POST", "/auth/change-password", json=body)


def delete_account(member, password=PASSWORD):
    return member.send_request("POST", "/auth/delete-account", json={"password": password})


def can_sign_in(member, password):
    body = {"email": member.email, "password": password}
    return member.http_client.post("/api/v1/auth/sign-in", json=body).is_success


@pytest.fixture
def reset_code(admin, manager):
    return read_json(admin.send_request("POST", f"/members/{manager.user_id}/reset-code"))["code"]


def test_password_change_replaces_the_password(admin):
    change_password(admin)

    assert (can_sign_in(admin, PASSWORD), can_sign_in(admin, NEW_PASSWORD)) == (False, True)


def test_password_change_ends_only_the_other_sessions(admin):
    other_device = admin.add_device()

    change_password(admin)

    assert (is_signed_in(admin), is_signed_in(other_device)) == (True, False)


@pytest.mark.parametrize("send_request", [change_password, delete_account])
def test_current_password_is_required(admin, send_request):
    assert get_error_code(send_request(admin, "not the password")) == "wrong_password"


def test_mailed_code_resets_the_password(runtime, http_client, admin):
    request_reset_code(http_client, admin.email)
    (message,) = deliver_mail_to(runtime, admin.email)

    reset_password(admin, re.search(r"code=(\w+)", message.get_content())[1])

    assert can_sign_in(admin, NEW_PASSWORD)


def test_reset_request_answers_the_same_for_an_unknown_address(http_client, admin):
    responses = [request_reset_code(http_client, email) for email in (admin.email, generate_email())]

    assert [response.json() for response in responses] == [{"isMailConfigured": True}] * 2


def test_reset_request_reports_a_server_without_smtp(runtime, http_client, admin, monkeypatch):
    monkeypatch.setattr(runtime.services.get(Mailer), "is_configured", False)

    assert request_reset_code(http_client, admin.email).json() == {"isMailConfigured": False}


def test_reset_requests_are_rate_limited(http_client):
    email = generate_email()
    for _ in range(MAX_RESET_REQUESTS_PER_EMAIL):
        request_reset_code(http_client, email)

    assert request_reset_code(http_client, email).status_code == 429


def test_reset_ends_existing_sessions(manager, reset_code):
    reset_password(manager, reset_code)

    assert not is_signed_in(manager)


def test_reset_code_is_single_use(manager, reset_code):
    reset_password(manager, reset_code)

    assert get_error_code(reset_password(manager, reset_code)) == "reset_code_invalid"


def test_reset_code_expires(manager, reset_code, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=61))

    assert get_error_code(reset_password(manager, reset_code)) == "reset_code_invalid"


def test_reset_code_belongs_to_one_account(admin, reset_code):
    assert get_error_code(reset_password(admin, reset_code)) == "reset_code_invalid"


@pytest.mark.parametrize(
    ("client_name", "member_name", "expected_status"),
    [("manager", "operator", 403), ("admin", "admin", 403), ("other_organisation_admin", "manager", 404)],
)
def test_only_an_admin_issues_a_code_and_never_for_an_admin(
    request, client_name, member_name, expected_status
):
    client, member = map(request.getfixturevalue, (client_name, member_name))

    assert client.send_request("POST", f"/members/{member.user_id}/reset-code").status_code == expected_status


def test_server_command_issues_the_code_of_an_admin(settings, admin, monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setattr("sys.argv", ["issue_reset_code", admin.email])

    issue_reset_code.main()

    assert reset_password(admin, capsys.readouterr().out).is_success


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


def test_job_deletes_only_expired_sessions(runtime, admin, time_machine):
    time_machine.move_to(datetime.now(UTC) - timedelta(days=31))
    admin.add_device()
    time_machine.shift(timedelta(days=31))

    delete_expired_credentials(runtime)

    with runtime.session_factory.begin() as session:
        assert session.scalar(select(func.count()).where(AuthSession.user_id == admin.user_id)) == 1
    assert is_signed_in(admin)
