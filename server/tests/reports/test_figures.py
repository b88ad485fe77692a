from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from dev.api_client import generate_id
from tappet.models.inventory import PartUsage
from tests.reports.factories import MID_JUNE, MID_MAY, build_time_entry


def list_totals(groups):
    return [(group["name"], group["value"]) for group in groups]


@pytest.mark.parametrize(
    "figure",
    ["onTimePercent", "plannedPercent", "meanRepairHours", "downtimeHours", "inspectionPassPercent", "cost"],
)
def test_figure_without_data_is_null(get_report, figure):
    assert get_report()[figure] == {"value": None, "previousValue": None}


@pytest.mark.parametrize(
    ("delay", "expected_percent"), [(timedelta(days=3), 100), (timedelta(days=3, seconds=1), 0)]
)
def test_monthly_job_is_on_time_for_three_days(
    get_report, add_work_order, add_occurrence, delay, expected_percent
):
    add_occurrence(add_work_order(completed_at=MID_JUNE + delay))

    assert get_report()["onTimePercent"]["value"] == expected_percent


def test_missed_cancelled_and_overdue_occurrences_count_as_late(get_report, add_work_order, add_occurrence):
    add_occurrence(add_work_order(completed_at=MID_JUNE))
    add_occurrence(None)
    add_occurrence(add_work_order(status="cancelled"))
    add_occurrence(add_work_order())

    assert get_report()["onTimePercent"]["value"] == 25


def test_occurrence_that_can_still_be_on_time_is_left_out(
    get_report, add_work_order, add_occurrence, time_machine
):
    add_occurrence(add_work_order())
    time_machine.move_to(MID_JUNE + timedelta(days=2))

    assert get_report()["onTimePercent"]["value"] is None


def test_planned_share_weighs_hours_not_work_orders(get_report, add_work_order, operator):
    add_work_order(type="preventive", time_entries=[build_time_entry(operator, 6)])
    add_work_order(type="corrective", time_entries=[build_time_entry(operator, 2)])

    assert get_report()["plannedPercent"]["value"] == 75


def test_mean_time_to_repair_covers_only_failures(get_report, add_work_order):
    add_work_order(is_failure=True, started_at=MID_JUNE - timedelta(hours=1), completed_at=MID_JUNE)
    add_work_order(is_failure=True, started_at=MID_JUNE - timedelta(hours=4), completed_at=MID_JUNE)
    add_work_order(is_failure=False, started_at=MID_JUNE - timedelta(hours=50), completed_at=MID_JUNE)

    assert get_report()["meanRepairHours"]["value"] == 2.5


def test_mean_time_to_repair_leaves_out_history_with_one_date(get_report, add_work_order):
    add_work_order(is_failure=True, started_at=MID_JUNE - timedelta(hours=4), completed_at=MID_JUNE)
    add_work_order(is_failure=True, started_at=MID_JUNE, completed_at=MID_JUNE)

    assert get_report()["meanRepairHours"]["value"] == 4


def test_downtime_is_compared_with_the_period_before(get_report, add_work_order):
    add_work_order(downtime_minutes=90, completed_at=MID_JUNE)
    add_work_order(downtime_minutes=240, completed_at=MID_MAY)

    assert get_report()["downtimeHours"] == {"value": 1.5, "previousValue": 4}


def test_downtime_is_ranked_by_asset(get_report, add_work_order, asset):
    add_work_order(downtime_minutes=120, completed_at=MID_JUNE)
    add_work_order(asset_id=asset["id"], downtime_minutes=90, completed_at=MID_JUNE)
    add_work_order(asset_id=asset["id"], downtime_minutes=60, completed_at=MID_JUNE)

    assert list_totals(get_report()["downtimeByAsset"]) == [(asset["name"], 2.5), (None, 2)]


def test_throughput_counts_whole_weeks_back_from_the_last_day(get_report, add_work_order):
    add_work_order(created_at=datetime(2026, 6, 2, 12, tzinfo=UTC), completed_at=MID_JUNE)
    add_work_order(created_at=MID_JUNE)

    assert [tuple(interval.values()) for interval in get_report()["throughput"]] == [
        ("2026-06-01", 1, 0),
        ("2026-06-03", 0, 0),
        ("2026-06-10", 1, 1),
        ("2026-06-17", 0, 0),
        ("2026-06-24", 0, 0),
    ]


@pytest.mark.parametrize(
    ("age_days", "expected_key"), [(6, "week"), (7, "month"), (30, "quarter"), (90, "older")]
)
def test_backlog_groups_open_work_by_age(get_report, add_work_order, age_days, expected_key):
    add_work_order(created_at=datetime.now(UTC) - timedelta(days=age_days))
    add_work_order(status="cancelled")

    assert get_report()["backlogByAge"] == [{"key": expected_key, "name": None, "value": 1}]


def test_overdue_count_covers_only_unfinished_work(get_report, add_work_order):
    add_work_order(due_at=MID_MAY)
    add_work_order(due_at=MID_MAY, completed_at=MID_JUNE)
    add_work_order(due_at=datetime.now(UTC) + timedelta(hours=1))

    assert get_report()["overdueCount"] == 1


def test_cost_adds_parts_and_labour(get_report, add_work_order, admin, operator, asset, site_id):
    admin.send_request("PATCH", "/organisation", json={"hourlyRate": 40})
    part_id = generate_id()
    admin.apply_mutation(
        "part.create", {"id": part_id, "name": "Seal", "sku": "S", "unit": "each", "minQty": 0}
    )
    usage = PartUsage(
        id=uuid4(), part_id=part_id, site_id=site_id, qty=2, unit_cost=Decimal("12.25"), created_at=MID_JUNE
    )
    add_work_order(
        asset_id=asset["id"],
        completed_at=MID_JUNE,
        part_usages=[usage],
        time_entries=[build_time_entry(operator, 1.5)],
    )

    (group,) = get_report()["costByAsset"]

    assert (group["partsCost"], group["labourCost"], group["value"]) == (24.5, 60, 84.5)


def test_hours_by_member_leave_out_running_timers(get_report, add_work_order, manager, operator):
    add_work_order(time_entries=[build_time_entry(operator, 2), build_time_entry(manager, 1)])
    add_work_order(time_entries=[build_time_entry(operator, 0.5), build_time_entry(manager, None)])

    assert list_totals(get_report()["hoursByMember"]) == [("Luis Moreno", 2.5), ("Dana Okafor", 1)]


def test_worked_hours_count_in_the_period_in_which_they_started(get_report, add_work_order, operator):
    entries = [build_time_entry(operator, 2), build_time_entry(operator, 5, started_at=MID_MAY)]
    add_work_order(time_entries=entries)

    assert get_report()["workedHours"] == {"value": 2, "previousValue": 5}


def test_planned_share_is_compared_with_the_period_before(get_report, add_work_order, operator):
    add_work_order(type="preventive", time_entries=[build_time_entry(operator, 1, started_at=MID_MAY)])
    add_work_order(type="other", time_entries=[build_time_entry(operator, 4, started_at=MID_MAY)])
    add_work_order(type="corrective", time_entries=[build_time_entry(operator, 2)])

    assert get_report()["plannedPercent"] == {"value": 0, "previousValue": 20}


def test_created_count_includes_cancelled_work(get_report, add_work_order):
    add_work_order(created_at=MID_JUNE)
    add_work_order(created_at=MID_JUNE, status="cancelled")
    add_work_order(created_at=MID_MAY, completed_at=MID_JUNE)

    assert get_report()["createdCount"] == {"value": 2, "previousValue": 1}


def test_completed_count_is_compared_with_the_period_before(get_report, add_work_order):
    add_work_order(completed_at=MID_JUNE)
    add_work_order(completed_at=MID_MAY)
    add_work_order(completed_at=MID_MAY)

    assert get_report()["completedCount"] == {"value": 1, "previousValue": 2}


def test_cost_counts_in_the_period_of_the_completion(get_report, add_work_order, admin, operator):
    admin.send_request("PATCH", "/organisation", json={"hourlyRate": 40})
    add_work_order(completed_at=MID_JUNE, time_entries=[build_time_entry(operator, 2, started_at=MID_MAY)])
    add_work_order(completed_at=MID_MAY, imported_cost=Decimal("310.5"))

    assert get_report()["cost"] == {"value": 80, "previousValue": 310.5}


def test_cost_without_an_hourly_rate_has_no_labour(get_report, add_work_order, operator):
    add_work_order(completed_at=MID_JUNE, imported_cost=12, time_entries=[build_time_entry(operator, 2)])

    (group,) = get_report()["costByAsset"]

    assert (group["labourCost"], group["importedCost"], group["value"]) == (None, 12, 12)


def test_total_includes_the_groups_past_the_largest(get_report, add_work_order, asset, monkeypatch):
    monkeypatch.setattr("tappet.reports.breakdown.MAX_GROUP_COUNT", 1)
    add_work_order(asset_id=asset["id"], downtime_minutes=120, completed_at=MID_JUNE)
    add_work_order(downtime_minutes=30, completed_at=MID_JUNE)

    report = get_report()

    assert list_totals(report["downtimeByAsset"]) == [(asset["name"], 2)]
    assert report["downtimeHours"]["value"] == 2.5


def test_recorded_downtime_of_zero_is_zero_with_no_group(get_report, add_work_order):
    add_work_order(downtime_minutes=0, completed_at=MID_JUNE)

    report = get_report()

    assert (report["downtimeHours"]["value"], report["downtimeByAsset"]) == (0, [])
