import re
from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import generate_email, read_json
from tappet.accounts import issue_reset_code
from tappet.accounts.credential_router import MAX_RESET_REQUESTS_PER_EMAIL
from tappet.mail.mailer import Mailer
from tests.accounts.factories import NEW_PASSWORD, can_sign_in
from tests.support import deliver_mail_to, get_error_code, is_signed_in


def request_reset_code(http_client, email):
    return http_client.post("/api/v1/auth/request-reset-code", json={"email": email})


def reset_password(member, code):
    body = {"email": member.email, "code": code, "newPassword": NEW_PASSWORD}
    return member.http_client.post("/api/v1/auth/reset-password", json=body)


@pytest.fixture
def reset_code(admin, manager):
    return read_json(admin.send_request("POST", f"/members/{manager.user_id}/reset-code"))["code"]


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
