from collections import Counter
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings, strategies
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from dev.api_client import build_mutation, generate_id
from tappet.models.inventory import StockLevel
from tests.factories import SIGNATURE, create_work_order
from tests.inventory.factories import (
    add_usage,
    adjust_stock,
    build_adjustment,
    build_count,
    build_transfer,
    build_work_order_quantity,
    create_part,
    get_stock_level,
)
from tests.support import list_notifications

OPERATIONS = strategies.lists(
    strategies.tuples(
        strategies.sampled_from(
            ["receive", "damage", "count", "transfer", "use", "change_usage", "record_found"]
        ),
        strategies.integers(1, 9000).map(lambda thousandths: thousandths / 1000),
    ),
    min_size=4,
    max_size=10,
)


def test_adjustment_records_who_when_and_why(manager, part, site_id):
    payload = {**build_adjustment(part, site_id, -1, "damaged"), "note": "Dropped"}
    mutation = build_mutation("stock.adjust", payload)

    [movement] = manager.push_mutations([mutation])["records"]["stockMovements"]

    expected_fields = {**payload, "id": mutation["id"], "userId": manager.user_id, "balance": 4}
    assert expected_fields.items() <= movement.items()
    assert movement["occurredAt"][:19] == mutation["occurredAt"][:19]


def test_quantities_add_exactly(manager, site_id):
    oil = create_part(manager, unit="litre")
    adjust_stock(manager, oil, site_id, 0.1)

    adjust_stock(manager, oil, site_id, 0.2)

    assert get_stock_level(manager, oil, site_id)["qty"] == 0.3


@pytest.mark.parametrize(
    ("delta", "expected_code"),
    [
        (-5.001, "insufficient_stock"),
        (0, "validation_error"),
        (0.0001, "validation_error"),
        (1e12, "validation_error"),
        ("NaN", "validation_error"),
    ],
)
def test_invalid_adjustment_is_rejected(manager, part, site_id, delta, expected_code):
    assert manager.try_mutation("stock.adjust", build_adjustment(part, site_id, delta)) == expected_code


def test_database_refuses_a_negative_balance(runtime, part):
    statement = update(StockLevel).where(StockLevel.part_id == part["id"]).values(qty=-1)

    with pytest.raises(IntegrityError, match="qty_not_negative"), runtime.session_factory.begin() as session:
        session.execute(statement)


def test_transfer_moves_stock_to_another_site(manager, part, site_id, other_site_id):
    records = manager.apply_mutation("stock.transfer", build_transfer(part, site_id, other_site_id, 2))

    assert {level["siteId"]: level["qty"] for level in records["stockLevels"]} == {
        site_id: 3,
        other_site_id: 2,
    }


@pytest.mark.parametrize(
    ("deltas", "expected_count"),
    [([-1], 0), ([-2], 1), ([-2, -1], 1), ([-3, 1, -1], 1), ([-2, 1, -1], 2)],
    ids=["at minimum", "below minimum", "further decrease", "partial recovery", "full recovery"],
)
def test_low_stock_notifies_once_per_recovery(manager, part, site_id, deltas, expected_count):
    manager.push_mutations(
        [build_mutation("stock.adjust", build_adjustment(part, site_id, delta)) for delta in deltas]
    )

    assert len(list_notifications(manager, "low_stock")) == expected_count


def test_recovery_still_counts_after_min_qty_is_raised(manager, part, site_id):
    adjust_stock(manager, part, site_id, -2)
    adjust_stock(manager, part, site_id, 2)
    manager.apply_mutation("part.update", {"id": part["id"], "fields": {"minQty": 10}})

    adjust_stock(manager, part, site_id, -1)

    assert len(list_notifications(manager, "low_stock")) == 2


def test_low_stock_does_not_notify_another_site(manager, other_site_manager, part, site_id):
    adjust_stock(manager, part, site_id, -2)

    assert list_notifications(other_site_manager, "low_stock") == []


def build_operation_mutations(operation, qty, *, part, work_order, usage_id, other_site_id):
    site_id = work_order["siteId"]
    reference = {"id": work_order["id"]}
    quantity = build_work_order_quantity(work_order, part, qty)
    completion = [
        ("work_order.start", reference),
        ("work_order.complete", {**reference, "signature": SIGNATURE}),
        ("work_order.reopen", reference),
    ]
    inputs = {
        "receive": [("stock.adjust", build_adjustment(part, site_id, qty))],
        "damage": [("stock.adjust", build_adjustment(part, site_id, -qty))],
        "count": [("stock.count", build_count(part, site_id, qty))],
        "transfer": [("stock.transfer", build_transfer(part, site_id, other_site_id, qty))],
        "use": [("part_usage.add", {"id": generate_id(), **quantity}), *completion],
        "change_usage": [
            ("part_usage.update", {"id": usage_id, "workOrderId": work_order["id"], "qty": qty}),
            *completion,
        ],
        "record_found": [("stock.record_found", quantity)],
    }
    return [build_mutation(mutation_type, payload) for mutation_type, payload in inputs[operation]]


@settings(
    max_examples=15, deadline=None, database=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(operations=OPERATIONS)
def test_each_balance_equals_the_sum_of_its_ledger(admin, site_id, other_site_id, operations):
    part = create_part(admin)
    adjust_stock(admin, part, site_id, 5)
    work_order = create_work_order(admin, site_id)
    usage_id = add_usage(admin, work_order, part, 1)["id"]
    context = {"part": part, "work_order": work_order, "usage_id": usage_id, "other_site_id": other_site_id}

    admin.push_mutations(
        [
            mutation
            for operation in operations
            for mutation in build_operation_mutations(*operation, **context)
        ]
    )

    records = admin.pull_changes().records
    assert sum_by_stock_key(records["stockLevels"], "qty") == sum_by_stock_key(
        records["stockMovements"], "delta"
    )


def sum_by_stock_key(records, field):
    totals = Counter()
    for record in records:
        totals[record["partId"], record["siteId"]] += Decimal(str(record[field]))
    return totals
