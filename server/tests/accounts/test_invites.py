from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import PASSWORD, generate_email
from tappet.accounts.router import MAX_INVITE_FAILURES_PER_ADDRESS
from tests.support import deliver_mail_to, get_error_code


def redeem_invite(http_client, code):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Priya", "inviteCode": code}
    return http_client.post("/api/v1/auth/redeem-invite", json=body)


@pytest.fixture
def invite_code(admin, site_id):
    return admin.create_invite("operator", [site_id])["code"]


def test_redeeming_grants_the_invited_role_and_sites(http_client, admin, site_id, invite_code):
    member = redeem_invite(http_client, invite_code).json()["member"]

    assert (member["orgId"], member["role"], member["siteIds"]) == (admin.org_id, "operator", [site_id])


def test_code_ignores_case_spaces_and_hyphens(http_client, invite_code):
    typed_code = f" {invite_code[:4]}-{invite_code[4:8]} {invite_code[8:]}".lower()

    assert redeem_invite(http_client, typed_code).status_code == 200


def test_invite_is_single_use(http_client, invite_code):
    redeem_invite(http_client, invite_code)

    assert get_error_code(redeem_invite(http_client, invite_code)) == "invite_used"


def test_invite_expires(http_client, invite_code, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=8))

    assert get_error_code(redeem_invite(http_client, invite_code)) == "invite_expired"


def test_invite_guesses_are_rate_limited(http_client, invite_code):
    for _ in range(MAX_INVITE_FAILURES_PER_ADDRESS):
        redeem_invite(http_client, "WRONGCODE")

    assert redeem_invite(http_client, invite_code).status_code == 429


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("operator", 403), ("other_site_manager", 404), ("other_organisation_admin", 404)],
)
def test_invite_requires_a_manager_of_the_site(request, site_id, client_name, expected_status):
    client = request.getfixturevalue(client_name)

    response = client.send_request("POST", "/invites", json={"role": "operator", "siteIds": [site_id]})

    assert response.status_code == expected_status


def test_mail_contains_the_invite_link(runtime, admin, site_id):
    invite = admin.create_invite("operator", [site_id], email=generate_email())

    (message,) = deliver_mail_to(runtime, invite["email"])

    assert f"{runtime.settings.public_url}/join?code={invite['code']}" in message.get_content()


def test_revoked_invite_cannot_be_redeemed(http_client, admin, site_id):
    invite = admin.create_invite("operator", [site_id])

    admin.send_request("DELETE", f"/invites/{invite['id']}")

    assert get_error_code(redeem_invite(http_client, invite["code"])) == "invite_invalid"


def test_manager_lists_only_unused_invites_within_their_sites(
    admin, manager, site_id, other_site_id, invite_code
):
    admin.create_invite("manager", [site_id, other_site_id])

    assert [invite["code"] for invite in manager.send_request("GET", "/invites").json()] == [invite_code]


@pytest.mark.parametrize("client_name", ["other_site_manager", "other_organisation_admin"])
def test_invite_out_of_scope_cannot_be_revoked(request, admin, site_id, client_name):
    invite = admin.create_invite("operator", [site_id])

    response = request.getfixturevalue(client_name).send_request("DELETE", f"/invites/{invite['id']}")

    assert response.status_code == 404
