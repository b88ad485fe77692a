import pytest

from dev.api_client import generate_id
from tests.factories import create_work_order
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

STOCK_MUTATION_TYPES = ["stock.adjust", "stock.count", "stock.transfer", "stock.set_bin_location"]
WORK_ORDER_MUTATION_TYPES = ["part_usage.add", "stock.record_found"]


@pytest.fixture
def payloads(part, work_order, site_id, other_site_id):
    quantity = build_work_order_quantity(work_order, part, 1)
    return {
        "part.create": {"id": generate_id(), "name": "Belt", "sku": "BLT-1", "unit": "each", "minQty": 0},
        "part.update": {"id": part["id"], "fields": {"minQty": 1}},
        "stock.adjust": build_adjustment(part, site_id, 1),
        "stock.count": build_count(part, site_id, 1),
        "stock.transfer": build_transfer(part, site_id, other_site_id, 1),
        "stock.set_bin_location": {"partId": part["id"], "siteId": site_id, "binLocation": "A-03"},
        "stock.record_found": quantity,
        "part_usage.add": {"id": generate_id(), **quantity},
    }


@pytest.mark.parametrize("mutation_type", ["part.create", "part.update", *STOCK_MUTATION_TYPES])
def test_operator_cannot_manage_parts_or_stock(operator, payloads, mutation_type):
    assert operator.try_mutation(mutation_type, payloads[mutation_type]) == "forbidden"


@pytest.mark.parametrize("mutation_type", [*STOCK_MUTATION_TYPES, *WORK_ORDER_MUTATION_TYPES])
def test_manager_cannot_change_stock_of_another_site(other_site_manager, payloads, mutation_type):
    assert other_site_manager.try_mutation(mutation_type, payloads[mutation_type]) == "not_found"


@pytest.mark.parametrize("mutation_type", WORK_ORDER_MUTATION_TYPES)
def test_work_order_cannot_use_stock_outside_the_member_sites(
    operator, payloads, other_site_id, mutation_type
):
    assert (
        operator.try_mutation(mutation_type, {**payloads[mutation_type], "siteId": other_site_id})
        == "not_found"
    )


def test_part_of_another_organisation_cannot_be_updated(other_organisation_admin, payloads):
    assert other_organisation_admin.try_mutation("part.update", payloads["part.update"]) == "not_found"


def test_part_of_another_organisation_cannot_be_used(other_organisation_admin, part):
    work_order = create_work_order(
        other_organisation_admin, other_organisation_admin.create_site("Elsewhere")
    )
    payload = {"id": generate_id(), **build_work_order_quantity(work_order, part, 1)}

    assert other_organisation_admin.try_mutation("part_usage.add", payload) == "not_found"


def test_stock_cannot_be_transferred_to_another_organisation(
    manager, other_organisation_admin, part, site_id
):
    payload = build_transfer(part, site_id, other_organisation_admin.create_site("Elsewhere"), 1)

    assert manager.try_mutation("stock.transfer", payload) == "not_found"


def test_operator_receives_no_costs(operator, work_order, part):
    add_usage(operator, work_order, part, 1)

    records = operator.pull_changes().records

    assert records["parts"][0]["unitCost"] is None
    assert records["workOrders"][0]["partUsages"][0]["unitCost"] is None


def test_operator_reads_the_stock_of_other_sites(admin, operator, part, other_site_id):
    adjust_stock(admin, part, other_site_id, 12)

    assert get_stock_level(operator, part, other_site_id)["qty"] == 12


def test_sku_is_unique_ignoring_case(manager, part):
    payload = {"id": create_part(manager)["id"], "fields": {"sku": part["sku"].lower()}}

    assert manager.try_mutation("part.update", payload) == "duplicate_code"
