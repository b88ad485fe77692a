from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import build_mutation, generate_id
from tests.factories import build_checklist_item, create_work_order
from tests.support import get_past_time


def update_fields(client, work_order, fields, *, sent_at=None, **options):
    mutation = build_mutation("work_order.update", {"id": work_order["id"], "fields": fields}, **options)
    return client.push_mutations([mutation], sent_at=sent_at)["records"]["workOrders"][0]


def test_later_write_wins_when_it_arrives_first(admin, manager, work_order):
    update_fields(manager, work_order, {"title": "Later"})

    record = update_fields(admin, work_order, {"title": "Earlier"}, occurred_at=get_past_time(hours=1))

    assert record["title"] == "Later"


def test_writes_to_different_fields_merge(admin, manager, work_order):
    update_fields(manager, work_order, {"title": "Later"})

    record = update_fields(admin, work_order, {"priority": "urgent"}, occurred_at=get_past_time(hours=1))

    assert (record["title"], record["priority"]) == ("Later", "urgent")


def test_superseded_value_stays_in_the_activity(admin, manager, work_order):
    update_fields(manager, work_order, {"title": "Later"})

    record = update_fields(admin, work_order, {"title": "Earlier"}, occurred_at=get_past_time(hours=1))

    assert record["activity"][0]["details"]["changes"] == [
        {"field": "title", "previousValue": "Later", "value": "Earlier", "isSuperseded": True}
    ]


def test_toggles_of_different_items_merge(manager, operator, site_id):
    first_item, second_item = build_checklist_item(), build_checklist_item()
    work_order = create_work_order(manager, site_id, checklist=[first_item, second_item])
    toggle = {"workOrderId": work_order["id"], "done": True}
    manager.apply_mutation("checklist_item.set_done", {**toggle, "id": first_item["id"]})

    records = operator.apply_mutation(
        "checklist_item.set_done", {**toggle, "id": second_item["id"]}, occurred_at=get_past_time(hours=1)
    )

    assert [item["done"] for item in records["workOrders"][0]["checklist"]] == [True, True]


@pytest.mark.parametrize("clock_offset", [timedelta(days=1), timedelta(days=-1)], ids=["ahead", "behind"])
def test_wrong_device_clock_is_corrected(admin, work_order, clock_offset):
    device_time = datetime.now(UTC) + clock_offset

    record = update_fields(
        admin, work_order, {"title": "A"}, sent_at=device_time, occurred_at=device_time - timedelta(hours=1)
    )

    occurred_at = datetime.fromisoformat(record["activity"][0]["occurredAt"])
    assert abs(occurred_at - get_past_time(hours=1)) < timedelta(minutes=1)


def test_future_time_does_not_block_later_writes(admin, manager, work_order):
    update_fields(admin, work_order, {"title": "Future"}, occurred_at=datetime.now(UTC) + timedelta(days=9))

    assert update_fields(manager, work_order, {"title": "Now"})["title"] == "Now"


def test_clock_stepping_back_does_not_reverse_two_edits_of_one_device(manager, work_order):
    update_fields(manager, work_order, {"title": "First"})

    record = update_fields(manager, work_order, {"title": "Second"}, occurred_at=get_past_time(hours=1))

    assert record["title"] == "Second"


def test_retry_keeps_its_original_time(manager, work_order):
    update_fields(manager, work_order, {"title": "Newer"})

    record = update_fields(
        manager, work_order, {"title": "Retried"}, occurred_at=get_past_time(hours=1), retryOf=generate_id()
    )

    assert record["title"] == "Newer"
