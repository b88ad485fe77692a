import pytest

from tests.factories import build_checklist_item, complete_work_order, create_work_order
from tests.inspections.factories import (
    upload_photo,
)
from tests.inventory.factories import add_usage, create_part
from tests.printouts.factories import read_pages, read_text


def print_work_order(client, work_order):
    return client.send_request("GET", f"/work-orders/{work_order['id']}/pdf")


def test_work_order_printout_lists_its_checklist(admin, site_id):
    work_order = create_work_order(
        admin, site_id, checklist=[build_checklist_item("Close <valve> 2", mandatory=True)]
    )

    assert "Close <valve> 2 Yes ☐ Not done" in read_text(print_work_order(admin, work_order))


def test_work_order_printout_lists_its_parts(manager, work_order):
    add_usage(manager, work_order, create_part(manager, name="Gear oil", sku="OIL-1", unit="l"), 2.5)

    assert "Gear oil OIL-1 2.5 l" in read_text(print_work_order(manager, work_order))


def test_work_order_printout_contains_its_photo(manager, work_order):
    manager.apply_mutation(
        "attachment.add", {"id": upload_photo(manager), "workOrderId": work_order["id"], "kind": "photo"}
    )

    assert len(read_pages(print_work_order(manager, work_order))[0].images) == 1


@pytest.mark.parametrize("svg_path", [None, "M10,10L90,60M5,5", "M-.L..9 Zq"])
def test_work_order_printout_names_the_signer(manager, work_order, svg_path):
    complete_work_order(manager, work_order, signature={"signerName": "José Müller", "svgPath": svg_path})

    assert "Signature José Müller Signed on" in read_text(print_work_order(manager, work_order))


def test_work_order_printout_is_hidden_from_another_organisation(other_organisation_admin, work_order):
    assert print_work_order(other_organisation_admin, work_order).status_code == 404
