from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import build_mutation, generate_id
from tappet.edit_limits.service import delete_expired_counters
from tests.edit_limits.factories import NOON, build_edit, push_edits
from tests.factories import SIGNATURE, build_checklist_item, create_work_order
from tests.inventory.factories import add_usage, create_part
from tests.support import list_notifications, set_edit_limit


def get_counts_by_date(client):
    return {counter["date"]: counter["count"] for counter in client.list_records("editCounters")}


def test_edit_that_reaches_the_limit_is_applied_and_the_next_is_rejected(admin, operator, work_order):
    set_edit_limit(admin, 3)

    assert push_edits(operator, work_order, 4) == ["applied", "applied", "applied", "rejected"]


def test_rejected_edit_changes_nothing(admin, operator, work_order):
    set_edit_limit(admin, 1)
    push_edits(operator, work_order)

    assert operator.try_mutation("work_order.start", {"id": work_order["id"]}) == "edit_limit_reached"
    assert operator.get_record("workOrders", work_order["id"])["status"] == "open"


def test_field_checklist_and_status_mutations_count_one_each(manager, operator, site_id):
    item = build_checklist_item()
    work_order = create_work_order(manager, site_id, checklist=[item])

    push_edits(operator, work_order)
    operator.apply_mutation("work_order.start", {"id": work_order["id"]})
    operator.apply_mutation(
        "checklist_item.set_done", {"workOrderId": work_order["id"], "id": item["id"], "done": True}
    )

    assert get_counts_by_date(operator) == {"2026-06-10": 3}


def test_creating_a_work_order_does_not_count(operator, site_id):
    create_work_order(operator, site_id)

    assert get_counts_by_date(operator) == {}


def test_comments_attachments_and_parts_do_not_count(manager, operator, work_order):
    part = create_part(manager)
    parent = {"workOrderId": work_order["id"]}

    operator.apply_mutation("comment.add", {**parent, "text": "Seal is worn"})
    operator.apply_mutation("attachment.add", {**parent, "id": generate_id(), "kind": "photo"})
    add_usage(operator, work_order, part, 1)

    assert get_counts_by_date(operator) == {}


def test_mutation_rejected_for_another_reason_does_not_count(operator, work_order):
    invalid_pause = build_mutation("work_order.pause", {"id": work_order["id"]})

    operator.push_mutations([build_edit(work_order), invalid_pause])

    assert get_counts_by_date(operator) == {"2026-06-10": 1}


def test_replayed_push_does_not_count_again(admin, operator, work_order):
    set_edit_limit(admin, 1)
    mutations = [build_edit(work_order)]
    operator.push_mutations(mutations)

    assert operator.push_mutations(mutations)["results"][0]["status"] == "applied"
    assert get_counts_by_date(operator) == {"2026-06-10": 1}


def test_managers_are_not_limited(admin, manager, work_order):
    set_edit_limit(admin, 1)

    assert push_edits(manager, work_order, 2) == ["applied", "applied"]


def test_offline_edit_counts_on_the_day_that_it_arrives(operator, work_order):
    operator.push_mutations([build_edit(work_order, occurred_at=NOON - timedelta(days=2))])

    assert get_counts_by_date(operator) == {"2026-06-10": 1}


def test_counter_resets_at_the_midnight_of_the_site(admin, time_machine):
    site_id = admin.create_site("Osaka", "Asia/Tokyo")
    operator = admin.add_member("Ren Sato", "operator", [site_id])
    work_order = create_work_order(admin, site_id)
    set_edit_limit(admin, 1)

    time_machine.move_to(datetime(2026, 6, 10, 14, 59, 59, tzinfo=UTC), tick=False)
    statuses = push_edits(operator, work_order, 2)
    time_machine.shift(timedelta(seconds=1))
    statuses += push_edits(operator, work_order)

    assert statuses == ["applied", "rejected", "applied"]


@pytest.mark.parametrize(
    ("day_start", "expected_reset"),
    [
        pytest.param("2026-03-29T00:00:00Z", "2026-03-29T23:00:00.000Z", id="23-hour day"),
        pytest.param("2025-10-25T23:00:00Z", "2025-10-27T00:00:00.000Z", id="25-hour day"),
    ],
)
def test_one_counter_spans_a_daylight_saving_day(
    operator, work_order, time_machine, day_start, expected_reset
):
    time_machine.move_to(datetime.fromisoformat(day_start), tick=False)
    push_edits(operator, work_order)
    time_machine.move_to(datetime.fromisoformat(expected_reset) - timedelta(seconds=1))
    push_edits(operator, work_order)

    (counter,) = operator.list_records("editCounters")
    assert (counter["count"], counter["resetsAt"]) == (2, expected_reset)


def test_one_of_two_racing_devices_gets_the_last_edit(admin, manager, operator, work_order):
    set_edit_limit(admin, 1)
    devices = [operator, operator.add_device()]

    with ThreadPoolExecutor(2) as executor:
        statuses = list(executor.map(lambda device: push_edits(device, work_order)[0], devices))

    assert sorted(statuses) == ["applied", "rejected"]
    assert len(list_notifications(manager, "edit_limit")) == 1


def test_completion_retried_after_midnight_keeps_its_original_time(admin, operator, work_order, time_machine):
    set_edit_limit(admin, 1)
    operator.apply_mutation("work_order.start", {"id": work_order["id"]})
    time_machine.move_to(NOON + timedelta(hours=1), tick=False)
    completion = build_mutation("work_order.complete", {"id": work_order["id"], "signature": SIGNATURE})
    operator.push_mutations([completion])
    time_machine.shift(timedelta(days=1))
    create_work_order(operator, work_order["siteId"])

    records = operator.apply_mutation(
        "work_order.complete",
        completion["payload"],
        occurred_at=NOON + timedelta(hours=1),
        retryOf=completion["id"],
    )

    assert records["workOrders"][0]["completedAt"] == "2026-06-10T13:00:00.000Z"


@pytest.mark.parametrize(
    ("client_name", "expected_count"), [("manager", 1), ("admin", 1), ("other_site_manager", 0)]
)
def test_counter_is_visible_to_supervisors_only(request, operator, work_order, client_name, expected_count):
    push_edits(operator, work_order)

    assert len(request.getfixturevalue(client_name).list_records("editCounters")) == expected_count


def test_job_deletes_only_expired_counters(runtime, operator, work_order, time_machine):
    push_edits(operator, work_order)
    time_machine.shift(timedelta(days=3))
    push_edits(operator, work_order)

    delete_expired_counters(runtime)

    assert get_counts_by_date(operator) == {"2026-06-13": 1}
