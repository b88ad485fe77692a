import pytest

from tests.copilot.factories import create_asset_work_order, create_repair
from tests.insights.factories import (
    create_failures,
    create_repairs,
    create_service_schedule,
    create_weekly_readings,
    get_evidence_by_kind,
    list_insights,
)
from tests.inspections.factories import (
    create_follow_up,
    create_template,
    submit_failed_run,
    submit_run,
    void_run,
)
from tests.inventory.factories import adjust_stock, create_part
from tests.support import get_past_time


@pytest.fixture
def overdue_service(manager, asset):
    return create_asset_work_order(
        manager, asset, "Grease", type="preventive", dueAt=get_past_time(days=3).isoformat()
    )


@pytest.fixture
def template(manager, site_id, asset):
    return create_template(manager, site_id, assetIds=[asset["id"]])


def test_fault_in_different_words_recurs(manager, asset):
    repairs = create_repairs(manager, asset, "Pump seal leak", "Drip from the shaft seal", "Seal weeping")
    create_repair(manager, asset, "Hose leaking")

    [insight] = list_insights(manager)

    assert insight["evidence"] == "3 of the last 4 repairs were for “Seal weeping”."
    assert {source["id"] for source in insight["sources"]} == {repair["id"] for repair in repairs}


@pytest.mark.parametrize(
    "titles",
    [
        ["Seal leaking", "Seal leaking"],
        ["Pump seal leaking", "Pump hose leaking", "Pump valve leaking"],
        ["Bearing noisy", "Bearing hot", "Bearing loose"],
    ],
)
def test_too_few_similar_repairs_give_no_insight(manager, asset, titles):
    create_repairs(manager, asset, *titles)

    assert list_insights(manager) == []


def test_repeated_preventive_work_is_not_a_recurring_fault(manager, asset):
    create_repairs(manager, asset, *["Change the filter"] * 3, type="preventive")

    assert list_insights(manager) == []


def test_part_recurs_across_different_faults(manager, site_id, asset):
    part = create_part(manager)
    adjust_stock(manager, part, site_id, 10)
    create_repairs(manager, asset, "Puddle on floor", "Bearing noisy", "Motor trips", part=part)

    assert get_evidence_by_kind(manager) == {"recurring_part": "3 of the last 3 repairs used “Shaft seal”."}


def test_shrinking_intervals_are_a_failure_trend(manager, asset):
    create_failures(manager, asset, [331, 131, 61, 31, 16, 6, 1])

    assert get_evidence_by_kind(manager)["failure_trend"] == (
        "The last 4 failures were 10 days apart on average. Before that they were 100 days apart."
    )


@pytest.mark.parametrize(
    "days_ago",
    [[181, 151, 121, 91, 61, 31, 1], [300, 20, 5, 1], [701, 501, 431, 401, 386, 376, 371]],
    ids=["steady", "too few", "stopped"],
)
def test_other_failure_histories_are_no_trend(manager, asset, days_ago):
    create_failures(manager, asset, days_ago)

    assert list_insights(manager) == []


def test_rising_reading_is_projected_to_its_limit(manager, asset):
    create_weekly_readings(manager, asset, [83, 85, 87, 89, 91])

    assert get_evidence_by_kind(manager)["reading_trend"].endswith("limit of 95 °C in about 14 days.")


@pytest.mark.parametrize(
    "values",
    [[91, 89, 87, 85, 83], [80, 91, 79, 90, 84], [85, 88, 91], [40, 41, 42, 43, 44], [90] * 5],
    ids=["falling", "scattered", "too few", "distant", "constant"],
)
def test_other_readings_are_no_trend(manager, asset, values):
    create_weekly_readings(manager, asset, values)

    assert list_insights(manager) == []


def test_overdue_preventive_work_links_to_its_work_order(manager, overdue_service):
    [insight] = list_insights(manager)

    assert (insight["kind"], insight["action"]["payload"]["id"]) == (
        "overdue_preventive_work",
        overdue_service["id"],
    )


def test_failed_inspection_without_follow_up_names_the_item(manager, template):
    submit_failed_run(manager, template)

    assert "Hoses are free of leaks" in get_evidence_by_kind(manager)["unresolved_inspection"]


@pytest.mark.parametrize("resolve_run", [create_follow_up, void_run])
def test_resolved_inspection_gives_no_insight(manager, template, resolve_run):
    resolve_run(manager, submit_failed_run(manager, template))

    assert list_insights(manager) == []


def test_later_pass_supersedes_a_failed_inspection(manager, template):
    submit_failed_run(manager, template)
    submit_run(manager, template)

    assert list_insights(manager) == []


@pytest.mark.parametrize(("stock_qty", "expected_kinds"), [(3, ["part_shortage"]), (4, [])])
def test_next_service_is_checked_against_the_sites_stock(manager, site_id, asset, stock_qty, expected_kinds):
    part = create_part(manager)
    adjust_stock(manager, part, site_id, stock_qty)
    create_service_schedule(manager, asset, part)

    assert list(get_evidence_by_kind(manager)) == expected_kinds


def test_operator_reads_one_assets_insights(operator, asset, overdue_service):
    assert len(list_insights(operator, assetId=asset["id"])) == 1


def test_operator_cannot_list_insights_across_assets(operator):
    assert operator.send_request("GET", "/insights").status_code == 403


@pytest.mark.parametrize("outsider", ["other_site_manager", "other_organisation_admin"])
def test_list_omits_assets_outside_the_members_scope(request, overdue_service, outsider):
    assert list_insights(request.getfixturevalue(outsider)) == []


@pytest.mark.parametrize(("parameter", "field"), [("assetId", "id"), ("siteId", "siteId")])
def test_filter_outside_the_members_scope_is_not_found(other_site_manager, asset, parameter, field):
    assert (
        other_site_manager.send_request("GET", "/insights", params={parameter: asset[field]}).status_code
        == 404
    )
