"""The site is in New York, where the clocks go forward on 8 March 2026."""

from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from tappet.inspections.jobs import notify_due_inspections, record_missed_inspections
from tests.factories import create_asset
from tests.inspections.factories import create_template, put_template, set_archived, submit_run, void_run
from tests.support import list_notifications

# 22:00 on 1 March at the site.
START_TIME = datetime(2026, 3, 2, 3, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(START_TIME)
    return time_machine


@pytest.fixture
def site_id(admin):
    return admin.create_site("Riverside", "America/New_York")


@pytest.fixture
def template(admin, site_id):
    return create_template(admin, site_id, intervalDays=7)


def get_next_due_at(client):
    [target] = client.list_records("inspectionTargets")
    return target["nextDueAt"]


def list_missed_intervals(client):
    return sorted((miss["startDate"], miss["dueDate"]) for miss in client.list_records("missedInspections"))


def test_first_run_is_due_at_the_end_of_the_first_interval(admin, template):
    assert get_next_due_at(admin) == "2026-03-08T04:59:59.999Z"


def test_next_run_is_due_at_the_end_of_a_site_day_across_a_clock_change(admin, template):
    submit_run(admin, template)

    assert get_next_due_at(admin) == "2026-03-09T03:59:59.999Z"


def test_due_time_follows_a_corrected_timezone(admin, site_id, template):
    admin.send_request("PATCH", f"/sites/{site_id}", json={"timezone": "America/Chicago"})

    assert get_next_due_at(admin) == "2026-03-08T05:59:59.999Z"


def test_template_without_an_interval_is_never_due(admin, site_id):
    submit_run(admin, create_template(admin, site_id))

    assert get_next_due_at(admin) is None


def test_each_asset_is_due_separately(admin, site_id):
    inspected_id, other_id = (create_asset(admin, site_id)["id"] for _ in range(2))
    template = create_template(admin, site_id, intervalDays=1, assetIds=[inspected_id, other_id])

    submit_run(admin, template, asset_id=inspected_id)

    assert {target["assetId"]: target["nextDueAt"] for target in admin.list_records("inspectionTargets")} == {
        inspected_id: "2026-03-03T04:59:59.999Z",
        other_id: "2026-03-02T04:59:59.999Z",
    }


def test_older_run_that_arrives_late_keeps_the_due_date(admin, template, clock):
    clock.shift(timedelta(days=2))
    submit_run(admin, template)

    submit_run(admin, template, occurred_at=START_TIME)

    assert get_next_due_at(admin) == "2026-03-11T03:59:59.999Z"


def test_voiding_the_latest_run_restores_the_previous_due_date(admin, template, clock):
    submit_run(admin, template)
    clock.shift(timedelta(days=2))

    void_run(admin, submit_run(admin, template))

    assert get_next_due_at(admin) == "2026-03-09T03:59:59.999Z"


def test_job_records_each_missed_interval_once(runtime, admin, template, clock):
    clock.shift(timedelta(days=8))
    record_missed_inspections(runtime)
    clock.shift(timedelta(days=7))

    record_missed_inspections(runtime)
    record_missed_inspections(runtime)

    assert list_missed_intervals(admin) == [("2026-03-01", "2026-03-07"), ("2026-03-08", "2026-03-14")]


@pytest.mark.parametrize(("delay_days", "expected_intervals"), [(6, []), (7, [("2026-03-01", "2026-03-07")])])
def test_only_a_run_after_the_due_date_leaves_a_miss(admin, template, clock, delay_days, expected_intervals):
    clock.shift(timedelta(days=delay_days))

    submit_run(admin, template)

    assert list_missed_intervals(admin) == expected_intervals


def test_run_done_offline_in_time_removes_the_miss(runtime, admin, template, clock):
    clock.shift(timedelta(days=8))
    record_missed_inspections(runtime)

    submit_run(admin, template, occurred_at=START_TIME + timedelta(days=6))

    assert list_missed_intervals(admin) == []


@pytest.mark.parametrize(
    "change_template",
    [set_archived, partial(put_template, intervalDays=30)],
    ids=["archived", "new interval"],
)
def test_offline_run_removes_only_its_miss_after_a_template_change(
    runtime, admin, template, clock, change_template
):
    clock.shift(timedelta(days=15))
    record_missed_inspections(runtime)
    change_template(admin, template).raise_for_status()

    submit_run(admin, template, occurred_at=START_TIME + timedelta(days=13))

    assert list_missed_intervals(admin) == [("2026-03-01", "2026-03-07")]


def test_archiving_records_a_miss_that_the_worker_has_not_processed(admin, template, clock):
    clock.shift(timedelta(days=8))

    set_archived(admin, template)

    assert list_missed_intervals(admin) == [("2026-03-01", "2026-03-07")]


def test_interval_change_records_a_miss_that_the_worker_has_not_processed(admin, template, clock):
    clock.shift(timedelta(days=8))

    put_template(admin, template, intervalDays=30)

    assert list_missed_intervals(admin) == [("2026-03-01", "2026-03-07")]


def test_voiding_the_only_run_of_an_interval_makes_it_missed(admin, template, clock):
    clock.shift(timedelta(days=5))
    run = submit_run(admin, template)
    clock.shift(timedelta(days=5))
    submit_run(admin, template)

    void_run(admin, run)

    assert list_missed_intervals(admin) == [("2026-03-01", "2026-03-07")]


def test_shortening_the_interval_adds_no_past_misses(admin, template, clock):
    submit_run(admin, template)
    clock.shift(timedelta(days=5))

    put_template(admin, template, intervalDays=1).raise_for_status()

    assert list_missed_intervals(admin) == []


def test_lengthening_the_interval_keeps_past_misses(runtime, admin, template, clock):
    clock.shift(timedelta(days=8))
    record_missed_inspections(runtime)

    put_template(admin, template, intervalDays=30).raise_for_status()

    assert list_missed_intervals(admin) == [("2026-03-01", "2026-03-07")]


def test_archived_period_has_no_misses(runtime, admin, template, clock):
    set_archived(admin, template)
    clock.shift(timedelta(days=15))

    set_archived(admin, template, False).raise_for_status()
    record_missed_inspections(runtime)

    assert list_missed_intervals(admin) == []


@pytest.mark.parametrize(
    ("elapsed_days", "expected_bodies"), [(4, []), (5, ["2 assets at Riverside, due Sat 7 Mar"])]
)
def test_site_members_get_one_due_soon_notification(
    runtime, admin, operator, site_id, clock, elapsed_days, expected_bodies
):
    create_template(
        admin, site_id, intervalDays=7, assetIds=[create_asset(admin, site_id)["id"] for _ in range(2)]
    )
    clock.shift(timedelta(days=elapsed_days))

    notify_due_inspections(runtime)
    notify_due_inspections(runtime)

    assert [record["body"] for record in list_notifications(operator, "inspection_due")] == expected_bodies
