import pytest

from dev.api_client import read_json
from tests.support import get_error_code


@pytest.fixture
def team(admin, operator, other_site_manager):
    body = {"name": "Mechanical", "memberIds": [operator.user_id, other_site_manager.user_id]}
    return read_json(admin.send_request("POST", "/teams", json=body))


def test_replaced_team_syncs_to_members(admin, operator, team):
    cursor = operator.pull_changes().cursor

    admin.send_request(
        "PUT", f"/teams/{team['id']}", json={"name": "Mechanical", "memberIds": [admin.user_id]}
    )

    assert operator.pull_changes(cursor).records["teams"][0]["memberIds"] == [admin.user_id]


def test_deleted_team_syncs_as_a_deletion(admin, operator, team):
    cursor = operator.pull_changes().cursor

    admin.send_request("DELETE", f"/teams/{team['id']}")

    assert [deletion["id"] for deletion in operator.pull_changes(cursor).deletions] == [team["id"]]


@pytest.mark.usefixtures("team")
def test_team_name_is_unique_ignoring_case(admin):
    response = admin.send_request("POST", "/teams", json={"name": "MECHANICAL", "memberIds": []})

    assert get_error_code(response) == "team_name_taken"


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("manager", 200), ("operator", 403), ("other_site_manager", 404), ("other_organisation_admin", 404)],
)
def test_creating_a_team_requires_a_manager_of_its_members(request, operator, client_name, expected_status):
    body = {"name": "Electrical", "memberIds": [operator.user_id]}

    response = request.getfixturevalue(client_name).send_request("POST", "/teams", json=body)

    assert response.status_code == expected_status


@pytest.mark.parametrize("client_name", ["manager", "other_organisation_admin"])
def test_team_with_a_member_out_of_scope_cannot_be_deleted(request, team, client_name):
    assert (
        request.getfixturevalue(client_name).send_request("DELETE", f"/teams/{team['id']}").status_code == 404
    )
