from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tappet.asset_health.formulas import Completion, compute_health
from tappet.asset_health.jobs import refresh_expired_health
from tests.factories import SIGNATURE, create_work_order


def record_failure(client, asset, downtime_minutes, *, days_ago=0):
    """Complete a new work order from a new device, whose clock correction has no earlier mutation."""
    work_order = create_work_order(client, asset["siteId"], assetId=asset["id"])
    device = client.add_device() if days_ago else client
    occurred_at = datetime.now(UTC) - timedelta(days=days_ago)
    completion = {"signature": SIGNATURE, "isFailure": True, "downtimeMinutes": downtime_minutes}
    device.apply_mutation("work_order.start", {"id": work_order["id"]}, occurred_at=occurred_at)
    device.apply_mutation(
        "work_order.complete", {"id": work_order["id"], **completion}, occurred_at=occurred_at
    )
    return work_order


def get_health(client, asset):
    return client.get_record("assets", asset["id"])["health"]


def build_completion(downtime_minutes, *, completed_at="2027-01-06T12:00Z", is_failure=True):
    return Completion(uuid4(), datetime.fromisoformat(completed_at), downtime_minutes, is_failure)


@pytest.mark.parametrize(
    ("downtime_minutes", "expected_uptime", "expected_badge"),
    [
        (0, 100, "good"),
        (1, 99.9, "good"),
        (1296, 99, "good"),
        (2592, 98, "good"),
        (2593, 97.9, "warning"),
        (12_960, 90, "warning"),
        (12_961, 89.9, "poor"),
        (200_000, 0, "poor"),
    ],
)
def test_uptime_is_rounded_down_and_agrees_with_the_badge(downtime_minutes, expected_uptime, expected_badge):
    health = compute_health([build_completion(downtime_minutes)], ZoneInfo("UTC"))

    assert (health.uptime_percent, health.badge) == (expected_uptime, expected_badge)


def test_planned_downtime_reduces_uptime_without_counting_as_a_failure():
    health = compute_health([build_completion(1296, is_failure=False)], ZoneInfo("UTC"))

    assert (health.uptime_percent, health.failure_count, health.mtbf_days) == (99, 0, None)


def test_weeks_start_on_monday_in_the_site_timezone():
    completions = [
        build_completion(10, completed_at="2027-01-03T14:59Z"),
        build_completion(20, completed_at="2027-01-03T15:00Z"),
        build_completion(30, completed_at="2027-01-08T00:00Z"),
    ]

    health = compute_health(completions, ZoneInfo("Asia/Tokyo"))

    assert health.model_dump(mode="json")["weeklyDowntime"] == [
        {"weekStart": "2026-12-28", "minutes": 10},
        {"weekStart": "2027-01-04", "minutes": 50},
    ]


def test_new_asset_has_the_health_of_no_completions(asset):
    assert asset["health"] == compute_health([], ZoneInfo("UTC")).model_dump(mode="json")


def test_completions_update_the_synced_health(manager, asset):
    record_failure(manager, asset, 1000)
    record_failure(manager, asset, 296)

    health = get_health(manager, asset)

    assert (health["uptimePercent"], health["failureCount"], health["mtbfDays"]) == (99, 2, 45)


@pytest.mark.parametrize("mutation_type", ["work_order.reopen", "work_order.delete"])
def test_work_order_stops_counting_when_it_is_no_longer_done(manager, asset, mutation_type):
    work_order = record_failure(manager, asset, 5000)

    manager.apply_mutation(mutation_type, {"id": work_order["id"]})

    assert get_health(manager, asset) == asset["health"]


@pytest.mark.parametrize(("days_ago", "expected_count"), [(89, 1), (91, 0)])
def test_work_order_counts_by_its_completion_time(manager, asset, days_ago, expected_count):
    record_failure(manager, asset, 60, days_ago=days_ago)

    assert get_health(manager, asset)["failureCount"] == expected_count


def test_job_removes_a_completion_that_left_the_window(runtime, manager, asset):
    record_failure(manager, asset, 5000, days_ago=89)
    record_failure(manager, asset, 1296)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=2)):
        refresh_expired_health(runtime)

    assert get_health(manager, asset)["uptimePercent"] == 99


def test_job_syncs_nothing_while_health_is_current(runtime, manager, asset):
    record_failure(manager, asset, 60)
    cursor = manager.pull_changes().cursor

    refresh_expired_health(runtime)

    assert manager.pull_changes(cursor).records["assets"] == []
