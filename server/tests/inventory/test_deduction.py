from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.api_client import build_mutation, generate_id
from tests.factories import SIGNATURE, complete_work_order, create_work_order
from tests.inventory.factories import (
    add_usage,
    build_work_order_quantity,
    create_part,
    get_stock_level,
    list_movements,
)
from tests.support import list_notifications


def start_work_order_using(client, part, site_id, qty):
    """Create and start a work order that uses qty of part, and return its completion payload."""
    work_order = create_work_order(client, site_id)
    add_usage(client, work_order, part, qty)
    client.apply_mutation("work_order.start", {"id": work_order["id"]})
    return {"id": work_order["id"], "signature": SIGNATURE}


@pytest.fixture
def reopened_usage(manager, work_order, part):
    usage = add_usage(manager, work_order, part, 2)
    complete_work_order(manager, work_order)
    manager.apply_mutation("work_order.reopen", {"id": work_order["id"]})
    return usage


def test_adding_a_usage_moves_no_stock(operator, work_order, part, site_id):
    add_usage(operator, work_order, part, 2)

    assert get_stock_level(operator, part, site_id)["qty"] == 5


def test_completion_sent_three_times_deducts_once(manager, part, site_id):
    completion = build_mutation("work_order.complete", start_work_order_using(manager, part, site_id, 2))

    statuses = [manager.push_mutations([completion])["results"][0]["status"] for _ in range(3)]

    assert statuses == ["applied"] * 3
    assert get_stock_level(manager, part, site_id)["qty"] == 3


def test_concurrent_completions_for_the_last_units_give_one_success(manager, operator, part, site_id):
    completions = [start_work_order_using(manager, part, site_id, 5) for _ in range(2)]

    with ThreadPoolExecutor() as executor:
        codes = set(
            executor.map(
                lambda client, payload: client.try_mutation("work_order.complete", payload),
                [manager, operator],
                completions,
            )
        )

    assert codes == {None, "insufficient_stock"}
    assert get_stock_level(manager, part, site_id)["qty"] == 0


@pytest.mark.parametrize(
    ("qty", "expected_movements"), [(2, []), (3, [("used", -1)]), (0.5, [("returned", 1.5)])]
)
def test_second_completion_moves_only_the_difference(
    manager, work_order, reopened_usage, qty, expected_movements
):
    manager.apply_mutation("part_usage.update", {**reopened_usage, "qty": qty})

    movements = complete_work_order(manager, work_order)["stockMovements"]

    assert [(movement["reason"], movement["delta"]) for movement in movements] == expected_movements


def test_second_completion_returns_a_removed_usage(manager, work_order, reopened_usage):
    manager.apply_mutation("part_usage.remove", reopened_usage)

    records = complete_work_order(manager, work_order)

    assert records["stockLevels"][0]["qty"] == 5
    assert records["workOrders"][0]["partUsages"] == []


def test_deleting_a_completed_work_order_keeps_its_ledger_rows(manager, work_order, part):
    add_usage(manager, work_order, part, 2)
    complete_work_order(manager, work_order)

    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})

    movement = list_movements(manager)[-1]
    assert (movement["delta"], movement["workOrderNumber"]) == (-2, work_order["number"])


def test_rejected_completion_names_the_part_and_the_shortfall(manager, part, site_id):
    completion = build_mutation("work_order.complete", start_work_order_using(manager, part, site_id, 7))

    error = manager.push_mutations([completion])["results"][0]["error"]

    assert error == {
        "code": "insufficient_stock",
        "message": "Part 'Shaft seal' (SEA-035) has a shortfall of 2.000",
        "fields": {part["id"]: "2.000"},
    }


def test_rejected_completion_deducts_none_of_its_parts(manager, part, site_id):
    completion = start_work_order_using(manager, part, site_id, 2)
    add_usage(manager, {"id": completion["id"], "siteId": site_id}, create_part(manager), 1)

    manager.try_mutation("work_order.complete", completion)

    assert get_stock_level(manager, part, site_id)["qty"] == 5


@pytest.mark.parametrize(("used_qty", "claimed_qty", "expected_qty"), [(7, 2, 7), (7, 100, 7), (5, 2, 5)])
def test_found_stock_is_limited_to_the_shortfall(
    operator, work_order, part, site_id, used_qty, claimed_qty, expected_qty
):
    add_usage(operator, work_order, part, used_qty)

    operator.apply_mutation("stock.record_found", build_work_order_quantity(work_order, part, claimed_qty))

    assert get_stock_level(operator, part, site_id)["qty"] == expected_qty


def test_found_stock_notifies_the_site_manager(manager, operator, work_order, part):
    add_usage(operator, work_order, part, 7)

    operator.apply_mutation("stock.record_found", build_work_order_quantity(work_order, part, 2))

    assert [notification["refId"] for notification in list_notifications(manager, "found_stock")] == [
        part["id"]
    ]


def test_usage_keeps_the_unit_cost_at_the_time_of_use(manager, work_order, part):
    add_usage(manager, work_order, part, 1)
    manager.apply_mutation("part.update", {"id": part["id"], "fields": {"unitCost": 99}})

    [usage] = complete_work_order(manager, work_order)["workOrders"][0]["partUsages"]

    assert usage["unitCost"] == 86.5


def test_usages_of_a_done_work_order_are_locked(manager, work_order, part):
    usage = add_usage(manager, work_order, part, 1)
    complete_work_order(manager, work_order)

    assert manager.try_mutation("part_usage.remove", usage) == "invalid_transition"


def test_usage_added_in_the_same_push_is_deducted(manager, work_order, part, site_id):
    usage = {"id": generate_id(), **build_work_order_quantity(work_order, part, 1.125)}

    manager.push_mutations(
        [
            build_mutation("work_order.start", {"id": work_order["id"]}),
            build_mutation("part_usage.add", usage),
            build_mutation("work_order.complete", {"id": work_order["id"], "signature": SIGNATURE}),
        ]
    )

    assert get_stock_level(manager, part, site_id)["qty"] == 3.875
