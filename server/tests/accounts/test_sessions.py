from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.api_client import PASSWORD
from tappet.accounts.retention import delete_expired_credentials
from tappet.accounts.router import MAX_FAILURES_PER_ACCOUNT
from tappet.models.accounts import AuthSession
from tests.accounts.factories import sign_in
from tests.support import get_error_code, is_signed_in


@pytest.fixture
def locked_out_email(http_client, admin):
    for _ in range(MAX_FAILURES_PER_ACCOUNT):
        sign_in(http_client, admin.email, "wrong password")
    return admin.email


def test_sign_up_creates_an_admin_manager(admin):
    member = admin.get_record("members", admin.user_id)

    assert (member["role"], member["isAdmin"]) == ("manager", True)


def test_sign_up_rejects_a_registered_email_in_another_case(http_client, admin):
    body = {"email": admin.email.upper(), "password": PASSWORD, "displayName": "A", "organisationName": "B"}

    response = http_client.post("/api/v1/auth/sign-up", json=body)

    assert get_error_code(response) == "email_taken"


def test_sign_in_ignores_email_case_and_surrounding_spaces(http_client, admin):
    response = sign_in(http_client, f"  {admin.email.upper()} ")

    assert response.json()["member"]["userId"] == admin.user_id


def test_sign_in_rejects_a_wrong_password(http_client, admin):
    response = sign_in(http_client, admin.email, "wrong password")

    assert (response.status_code, get_error_code(response)) == (401, "invalid_credentials")


def test_sign_in_answers_an_unknown_email_like_a_wrong_password(http_client, admin):
    wrong_password_response = sign_in(http_client, admin.email, "wrong password")

    assert sign_in(http_client, f"x{admin.email}").json() == wrong_password_response.json()


def test_sign_in_is_rate_limited_after_repeated_failures(http_client, locked_out_email):
    assert sign_in(http_client, locked_out_email).status_code == 429


def test_sign_in_rate_limit_expires(http_client, locked_out_email, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    assert sign_in(http_client, locked_out_email).status_code == 200


def test_successful_sign_ins_are_not_rate_limited(http_client, admin):
    statuses = {sign_in(http_client, admin.email).status_code for _ in range(MAX_FAILURES_PER_ACCOUNT + 1)}

    assert statuses == {200}


def test_sign_out_revokes_only_its_own_token(admin):
    second_device = admin.add_device()

    admin.send_request("POST", "/auth/sign-out")

    assert (is_signed_in(admin), is_signed_in(second_device)) == (False, True)


def test_unused_session_expires(admin, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=31))

    assert not is_signed_in(admin)


def test_using_a_session_renews_it(admin, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=20))
    admin.pull_changes()
    time_machine.move_to(datetime.now(UTC) + timedelta(days=20))

    assert is_signed_in(admin)


def test_job_deletes_only_expired_sessions(runtime, admin, time_machine):
    time_machine.move_to(datetime.now(UTC) - timedelta(days=31))
    admin.add_device()
    time_machine.shift(timedelta(days=31))

    delete_expired_credentials(runtime)

    with runtime.session_factory.begin() as session:
        assert session.scalar(select(func.count()).where(AuthSession.user_id == admin.user_id)) == 1
    assert is_signed_in(admin)
