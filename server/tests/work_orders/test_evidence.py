import pytest
from sqlalchemy import select

from tappet.models.work_orders import WorkOrderDeletion
from tests.factories import build_checklist_item, complete_work_order, create_work_order


@pytest.fixture
def done_work_order(manager, site_id):
    work_order = create_work_order(manager, site_id, checklist=[build_checklist_item()])
    return complete_work_order(manager, work_order)["workOrders"][0]


def test_done_work_order_fields_are_locked(manager, done_work_order):
    payload = {"id": done_work_order["id"], "fields": {"title": "Changed"}}

    assert manager.try_mutation("work_order.update", payload) == "invalid_transition"


def test_done_work_order_checklist_is_locked(manager, done_work_order):
    payload = {
        "workOrderId": done_work_order["id"],
        "id": done_work_order["checklist"][0]["id"],
        "done": True,
    }

    assert manager.try_mutation("checklist_item.set_done", payload) == "invalid_transition"


def test_delete_leaves_an_audit_row(manager, work_order, runtime):
    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})

    with runtime.session_factory() as session:
        row = session.scalars(
            select(WorkOrderDeletion).where(WorkOrderDeletion.org_id == manager.org_id)
        ).one()
    assert (row.number, row.title, str(row.deleted_by)) == (1, work_order["title"], manager.user_id)
