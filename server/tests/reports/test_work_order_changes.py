"""Figures of time, parts and occurrences read copies of work order columns, which must follow every edit."""

from datetime import timedelta
from uuid import uuid4

import pytest

from dev.api_client import generate_id
from tappet.models.inventory import PartUsage
from tests.reports.factories import MID_JUNE, build_time_entry


@pytest.fixture
def open_work_order_id(add_work_order, operator):
    return add_work_order(type="corrective", time_entries=[build_time_entry(operator, 2)])


@pytest.fixture
def done_work_order_id(add_work_order, admin, operator, asset, site_id):
    """It costs 80 in labour and 10 in parts."""
    admin.send_request("PATCH", "/organisation", json={"hourlyRate": 40})
    part = {"id": generate_id(), "name": "Seal", "sku": "S", "unit": "each", "minQty": 0}
    admin.apply_mutation("part.create", part)
    usage = PartUsage(
        id=uuid4(), part_id=part["id"], site_id=site_id, qty=1, unit_cost=10, created_at=MID_JUNE
    )
    return add_work_order(
        asset_id=asset["id"],
        completed_at=MID_JUNE,
        part_usages=[usage],
        time_entries=[build_time_entry(operator, 2)],
    )


def test_changed_type_changes_the_planned_share(get_report, manager, open_work_order_id):
    manager.apply_mutation("work_order.update", {"id": open_work_order_id, "fields": {"type": "preventive"}})

    assert get_report()["plannedPercent"]["value"] == 100


def test_hours_move_to_the_new_site(get_report, admin, other_site_manager, other_site_id, open_work_order_id):
    admin.apply_mutation("work_order.update", {"id": open_work_order_id, "fields": {"siteId": other_site_id}})

    assert get_report()["workedHours"]["value"] is None
    assert get_report(client=other_site_manager)["workedHours"]["value"] == 2


def test_reopened_work_order_has_no_cost(get_report, manager, done_work_order_id):
    manager.apply_mutation("work_order.reopen", {"id": done_work_order_id})

    assert get_report()["cost"]["value"] is None


@pytest.mark.usefixtures("done_work_order_id")
def test_cost_of_a_deleted_asset_has_no_asset(get_report, manager, asset):
    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    assert [(group["key"], group["value"]) for group in get_report()["costByAsset"]] == [("none", 90)]


def test_reopened_occurrence_is_no_longer_on_time(get_report, manager, add_work_order, add_occurrence):
    work_order_id = add_work_order(completed_at=MID_JUNE + timedelta(days=1))
    add_occurrence(work_order_id)

    manager.apply_mutation("work_order.reopen", {"id": work_order_id})

    assert get_report()["onTimePercent"]["value"] == 0


@pytest.mark.parametrize("client_name", ["other_site_manager", "other_organisation_admin"])
@pytest.mark.parametrize("measure", ["hours", "cost"])
@pytest.mark.usefixtures("done_work_order_id")
def test_child_rows_of_other_sites_are_not_listed(request, get_report, client_name, measure):
    page = get_report("/records", client=request.getfixturevalue(client_name), measure=measure)

    assert page["totalCount"] == 0
