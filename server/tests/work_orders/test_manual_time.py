import pytest

from dev.api_client import generate_id


def build_time_entry(work_order, member):
    return {"id": generate_id(), "workOrderId": work_order["id"], "userId": member.user_id, "minutes": 30}


@pytest.mark.parametrize(
    ("author", "expected_code"),
    [
        ("operator", None),
        ("manager", None),
        ("second_operator", "forbidden"),
        ("other_site_manager", "not_found"),
    ],
)
class TestManualTimePermissions:
    def test_only_its_member_or_a_site_manager_adds_an_entry(
        self, request, operator, work_order, author, expected_code
    ):
        entry = build_time_entry(work_order, operator)

        assert request.getfixturevalue(author).try_mutation("time_entry.add", entry) == expected_code

    def test_only_its_member_or_a_site_manager_corrects_an_entry(
        self, request, operator, work_order, author, expected_code
    ):
        entry = build_time_entry(work_order, operator)
        operator.apply_mutation("time_entry.add", entry)
        correction = {"id": entry["id"], "workOrderId": work_order["id"], "minutes": 5}

        assert request.getfixturevalue(author).try_mutation("time_entry.correct", correction) == expected_code


def test_time_cannot_be_added_for_another_organisation(manager, other_organisation_admin, work_order):
    assert (
        manager.try_mutation("time_entry.add", build_time_entry(work_order, other_organisation_admin))
        == "not_found"
    )
