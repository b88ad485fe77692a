from datetime import UTC, datetime, timedelta

import pytest

from tappet.core.schemas import format_timestamp
from tests.factories import create_asset
from tests.inspections.factories import (
    build_item,
    build_run_payload,
    create_template,
    put_template,
    set_archived,
    submit_failed_run,
    submit_run,
    void_run,
)
from tests.support import list_notifications


@pytest.mark.parametrize(
    ("item", "value", "comment"),
    [(build_item(), False, ""), (build_item(), False, " \n"), (build_item("number", max=5), 6, "")],
    ids=["no comment", "blank comment", "number outside its limits"],
)
def test_failed_item_without_a_comment_is_rejected(admin, site_id, item, value, comment):
    payload = build_run_payload(create_template(admin, site_id, items=[item]), value, comment=comment)

    assert admin.try_mutation("inspection_run.submit", payload) == "failure_comment_required"


@pytest.mark.parametrize(
    ("value", "expected_result"), [(-25.001, "fail"), (-25, "pass"), (0, "pass"), (0.001, "fail")]
)
def test_number_fails_only_outside_its_limits(admin, site_id, value, expected_result):
    template = create_template(admin, site_id, items=[build_item("number", min=-25, max=0)])

    assert submit_run(admin, template, value, comment="Read twice")["result"] == expected_result


@pytest.mark.parametrize(
    ("item_type", "value"),
    [
        ("pass_fail", None),
        ("pass_fail", 1),
        ("number", "5"),
        ("number", True),
        ("text", " "),
        ("photo", None),
    ],
)
def test_item_without_an_answer_of_its_type_is_rejected(admin, site_id, item_type, value):
    payload = build_run_payload(create_template(admin, site_id, items=[build_item(item_type)]), value)

    assert admin.try_mutation("inspection_run.submit", payload) == "inspection_incomplete"


def test_run_that_omits_an_item_is_rejected(manager, template):
    payload = {**build_run_payload(template), "results": []}

    assert manager.try_mutation("inspection_run.submit", payload) == "inspection_incomplete"


def test_run_of_an_uncovered_asset_is_rejected(manager, template, site_id):
    payload = build_run_payload(template, asset_id=create_asset(manager, site_id)["id"])

    assert manager.try_mutation("inspection_run.submit", payload) == "validation_error"


def test_member_of_another_site_cannot_submit(other_site_manager, template):
    assert (
        other_site_manager.try_mutation("inspection_run.submit", build_run_payload(template)) == "not_found"
    )


@pytest.mark.parametrize("collection", ["inspectionTemplates", "inspectionTargets", "inspectionRuns"])
def test_member_of_another_site_pulls_no_records(manager, other_site_manager, template, collection):
    submit_run(manager, template)

    assert other_site_manager.list_records(collection) == []


def test_run_records_its_member_and_both_times(operator, template):
    sent_at = datetime.now(UTC)
    occurred_at = sent_at - timedelta(hours=6)

    run = submit_run(operator, template, occurred_at=occurred_at)

    assert (run["byUserId"], run["byUserName"]) == (operator.user_id, "Luis Moreno")
    assert run["at"] == format_timestamp(occurred_at)
    assert run["receivedAt"] >= format_timestamp(sent_at)


def test_offline_run_is_evaluated_against_the_version_that_it_used(admin, site_id):
    template = create_template(admin, site_id, items=[build_item("number", max=10)])
    put_template(admin, template, items=[{**template["items"][0], "max": 5}, build_item()])

    run = submit_run(admin, template, 8)

    assert (run["result"], run["items"]) == ("pass", template["items"])


def test_offline_run_of_an_archived_template_is_accepted(manager, template):
    set_archived(manager, template)

    assert submit_run(manager, template)["result"] == "pass"


def test_offline_run_of_a_deleted_asset_keeps_its_name_and_code(manager, operator, template, asset):
    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    run = submit_run(operator, template)

    assert (run["assetId"], run["assetName"], run["assetCode"]) == (asset["id"], asset["name"], asset["code"])


def test_offline_run_of_a_moved_asset_keeps_its_name_at_the_template_site(
    admin, operator, template, asset, other_site_id
):
    admin.apply_mutation("asset.update", {"id": asset["id"], "fields": {"siteId": other_site_id}})
    admin.apply_mutation("asset.update", {"id": asset["id"], "fields": {"name": "Renamed"}})

    assert submit_run(operator, template)["assetName"] == asset["name"]


def test_run_without_a_template_version_uses_the_current_version(manager, template):
    put_template(manager, template, name="Renamed")

    assert submit_run(manager, {**template, "version": None})["templateVersion"] == 2


def test_editing_the_template_does_not_alter_a_run(manager, template):
    run = submit_run(manager, template)

    put_template(manager, template, name="Renamed", items=[build_item("text")]).raise_for_status()

    assert manager.get_record("inspectionRuns", run["id"]) == run


@pytest.mark.parametrize(
    ("mutation_type", "payload"),
    [("asset.update", {"fields": {"name": "Renamed", "code": "NEW-1"}}), ("asset.delete", {})],
)
def test_changing_the_asset_does_not_alter_a_run(manager, template, asset, mutation_type, payload):
    run = submit_run(manager, template)

    manager.apply_mutation(mutation_type, {"id": asset["id"], **payload})

    assert manager.get_record("inspectionRuns", run["id"]) == run


def test_submitting_an_existing_id_does_not_replace_the_run(manager, template):
    run = submit_failed_run(manager, template)

    manager.try_mutation("inspection_run.submit", {**build_run_payload(template), "id": run["id"]})

    assert manager.list_records("inspectionRuns") == [run]


@pytest.mark.parametrize(("value", "expected_count"), [(False, 1), (True, 0)])
def test_only_a_failed_run_notifies_the_site_manager(manager, operator, template, value, expected_count):
    submit_run(operator, template, value, comment="Checked both sides")

    assert len(list_notifications(manager, "inspection_failed")) == expected_count


def test_voided_run_stays_visible_with_its_reason(manager, operator, template):
    void_run(manager, submit_failed_run(operator, template))

    [run] = operator.list_records("inspectionRuns")
    assert (run["result"], run["voidedBy"], run["voidReason"]) == ("fail", manager.user_id, "Wrong truck")


@pytest.mark.parametrize(
    ("member", "reason", "expected_code"),
    [
        ("operator", "Mistake", "forbidden"),
        ("other_site_manager", "Mistake", "not_found"),
        ("manager", " ", "validation_error"),
    ],
)
def test_voiding_needs_a_site_manager_and_a_reason(request, manager, template, member, reason, expected_code):
    payload = {"id": submit_run(manager, template)["id"], "reason": reason}

    assert request.getfixturevalue(member).try_mutation("inspection_run.void", payload) == expected_code


def test_void_reason_cannot_be_replaced(manager, template):
    run = void_run(manager, submit_run(manager, template))

    assert (
        manager.try_mutation("inspection_run.void", {"id": run["id"], "reason": "Other"})
        == "inspection_run_voided"
    )


def test_run_of_an_asset_that_the_template_no_longer_covers_is_accepted(manager, template, asset):
    edited_template = put_template(manager, template, assetIds=[]).json()

    run = submit_run(manager, edited_template, asset_id=asset["id"])

    assert run["assetName"] == asset["name"]
