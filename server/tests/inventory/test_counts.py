from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import build_mutation, generate_id
from tests.factories import SIGNATURE, complete_work_order, create_work_order
from tests.inventory.factories import (
    build_adjustment,
    build_count,
    build_work_order_quantity,
    get_stock_level,
)

IN_BOTH_SYNC_ORDERS = pytest.mark.parametrize("order_queues", [list, reversed])


def build_past_mutation(mutation_type, payload, *, hours_ago):
    return build_mutation(mutation_type, payload, occurred_at=datetime.now(UTC) - timedelta(hours=hours_ago))


def push_queues(queues):
    for client, mutations in queues:
        results = client.push_mutations(mutations)["results"]
        assert [result["error"] for result in results] == [None] * len(mutations)


@pytest.fixture
def part(manager, site_id):
    """A part with qty 5 at site_id. It is backdated, because a session's timestamps never decrease."""
    part = {"id": generate_id(), "name": "Shaft seal", "sku": "SEA-035", "unit": "each", "minQty": 0}
    mutations = [
        build_past_mutation("part.create", part, hours_ago=9),
        build_past_mutation("stock.adjust", build_adjustment(part, site_id, 5), hours_ago=9),
    ]
    push_queues([(manager, mutations)])
    return part


@pytest.fixture
def work_order(admin, site_id):
    return create_work_order(admin, site_id)


@IN_BOTH_SYNC_ORDERS
def test_later_of_two_offline_counts_sets_the_balance(admin, manager, part, site_id, order_queues):
    earlier_count = build_past_mutation("stock.count", build_count(part, site_id, 3), hours_ago=2)
    later_count = build_past_mutation("stock.count", build_count(part, site_id, 2), hours_ago=1)

    push_queues(order_queues([(admin, [earlier_count]), (manager, [later_count])]))

    assert get_stock_level(manager, part, site_id)["qty"] == 2


@IN_BOTH_SYNC_ORDERS
@pytest.mark.parametrize(
    ("delta", "hours_ago", "expected_qty"),
    [(10, 3, 1), (-4, 3, 1), (10, 1, 11)],
    ids=["earlier increase", "earlier decrease", "later increase"],
)
def test_count_includes_only_earlier_adjustments(
    admin, manager, part, site_id, order_queues, delta, hours_ago, expected_qty
):
    count = build_past_mutation("stock.count", build_count(part, site_id, 1), hours_ago=2)
    payload = build_adjustment(part, site_id, delta)
    adjustment = build_past_mutation("stock.adjust", payload, hours_ago=hours_ago)

    push_queues(order_queues([(admin, [adjustment]), (manager, [count])]))

    assert get_stock_level(manager, part, site_id)["qty"] == expected_qty


@IN_BOTH_SYNC_ORDERS
@pytest.mark.parametrize(
    ("hours_ago", "expected_qty"), [(3, 3), (1, 1)], ids=["earlier usage", "later usage"]
)
def test_usage_is_deducted_once_around_a_count(
    manager, operator, work_order, part, site_id, order_queues, hours_ago, expected_qty
):
    count = build_past_mutation("stock.count", build_count(part, site_id, 3), hours_ago=2)
    usage = {"id": generate_id(), **build_work_order_quantity(work_order, part, 2)}
    operator_queue = [
        build_past_mutation("part_usage.add", usage, hours_ago=hours_ago),
        build_mutation("work_order.start", {"id": work_order["id"]}),
        build_mutation("work_order.complete", {"id": work_order["id"], "signature": SIGNATURE}),
    ]

    push_queues(order_queues([(operator, operator_queue), (manager, [count])]))

    assert get_stock_level(manager, part, site_id)["qty"] == expected_qty


@pytest.mark.parametrize(
    ("mutation_type", "fields"), [("part_usage.update", {"qty": 1}), ("part_usage.remove", {})]
)
def test_count_includes_an_earlier_usage_edit_that_syncs_later(
    manager, operator, work_order, part, site_id, mutation_type, fields
):
    count = build_past_mutation("stock.count", build_count(part, site_id, 4), hours_ago=1)
    reference = {"id": generate_id(), "workOrderId": work_order["id"]}
    usage = {**reference, **build_work_order_quantity(work_order, part, 2)}
    operator_queue = [
        build_past_mutation("part_usage.add", usage, hours_ago=3),
        build_past_mutation(mutation_type, {**reference, **fields}, hours_ago=2),
    ]
    push_queues([(manager, [count]), (operator, operator_queue)])

    complete_work_order(manager, work_order)

    assert get_stock_level(manager, part, site_id)["qty"] == 4


@IN_BOTH_SYNC_ORDERS
def test_usage_edit_after_a_count_applies_on_top_of_it(
    manager, operator, work_order, part, site_id, order_queues
):
    count = build_past_mutation("stock.count", build_count(part, site_id, 4), hours_ago=2)
    reference = {"id": generate_id(), "workOrderId": work_order["id"]}
    usage = {**reference, **build_work_order_quantity(work_order, part, 1)}
    operator_queue = [
        build_past_mutation("part_usage.add", usage, hours_ago=3),
        build_past_mutation("part_usage.update", {**reference, "qty": 3}, hours_ago=1),
    ]
    push_queues(order_queues([(operator, operator_queue), (manager, [count])]))

    complete_work_order(manager, work_order)

    assert get_stock_level(manager, part, site_id)["qty"] == 2


@IN_BOTH_SYNC_ORDERS
@pytest.mark.parametrize(("hours_ago", "counted_qty"), [(3, 5), (1, 3)], ids=["earlier", "later"])
def test_cancellation_around_a_count_returns_the_parts_once(
    admin, manager, operator, part, site_id, order_queues, hours_ago, counted_qty
):
    work_order = create_work_order(admin.add_device(), site_id)
    usage = {"id": generate_id(), **build_work_order_quantity(work_order, part, 2)}
    push_queues([(operator, [build_past_mutation("part_usage.add", usage, hours_ago=4)])])
    count = build_past_mutation("stock.count", build_count(part, site_id, counted_qty), hours_ago=2)
    cancellation = build_past_mutation("work_order.cancel", {"id": work_order["id"]}, hours_ago=hours_ago)

    push_queues(order_queues([(admin.add_device(), [cancellation]), (manager, [count])]))

    assert get_stock_level(manager, part, site_id)["qty"] == 5


def add_usage_after_count(manager, operator, work_order, part, **answer):
    """Start the work, count 3, then add 2 of part."""
    count = build_past_mutation("stock.count", build_count(part, work_order["siteId"], 3), hours_ago=2)
    usage = {"id": generate_id(), **build_work_order_quantity(work_order, part, 2), **answer}
    operator_queue = [
        build_past_mutation("work_order.start", {"id": work_order["id"]}, hours_ago=3),
        build_past_mutation("part_usage.add", usage, hours_ago=1),
    ]
    push_queues([(manager, [count]), (operator, operator_queue)])


@pytest.mark.parametrize(("was_taken_before_count", "expected_qty"), [(True, 3), (False, 1)])
def test_usage_added_after_a_count_is_deducted_only_if_taken_after_it(
    manager, operator, work_order, part, site_id, was_taken_before_count, expected_qty
):
    add_usage_after_count(manager, operator, work_order, part, wasTakenBeforeCount=was_taken_before_count)

    complete_work_order(manager, work_order)

    assert get_stock_level(manager, part, site_id)["qty"] == expected_qty


@pytest.mark.parametrize(
    ("answer", "expected_titles"), [({}, ["Count again: Shaft seal"]), ({"wasTakenBeforeCount": False}, [])]
)
def test_managers_are_notified_if_the_order_of_a_usage_and_a_count_is_unknown(
    manager, operator, work_order, part, answer, expected_titles
):
    add_usage_after_count(manager, operator, work_order, part, **answer)

    assert [
        notification["title"] for notification in manager.list_records("notifications")
    ] == expected_titles


def test_adjustment_accepts_the_reason_counted(manager, part, site_id):
    manager.apply_mutation("stock.adjust", build_adjustment(part, site_id, -2, "counted"))

    assert get_stock_level(manager, part, site_id)["qty"] == 3
