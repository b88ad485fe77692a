from dev.api_client import generate_id, read_json
from tests.factories import build_checklist_item, complete_work_order
from tests.inventory.factories import build_count, create_part, get_stock_level


def test_work_order_copies_the_template(plant):
    template = {
        "description": "All six points",
        "priority": "high",
        "estimatedMinutes": 40,
        "assigneeIds": [plant.admin.user_id],
    }

    plant.create_schedule(
        leadDays=2, checklist=[build_checklist_item("Lock out", mandatory=True)], **template
    )

    [work_order] = plant.list_work_orders()
    assert work_order == {**work_order, **template, "type": "preventive"}
    assert [(item["text"], item["mandatory"]) for item in work_order["checklist"]] == [("Lock out", True)]


def test_work_order_starts_with_the_expected_parts(plant):
    part = {"id": generate_id(), "name": "Grease", "sku": "GRS-1", "unit": "kg", "minQty": 0}
    plant.admin.apply_mutation("part.create", part)

    plant.create_schedule(leadDays=2, expectedParts=[{"partId": part["id"], "qty": 0.25}])

    [usage] = plant.list_work_orders()[0]["partUsages"]
    assert (usage["partId"], usage["qty"]) == (part["id"], 0.25)


def test_count_before_the_work_starts_includes_its_expected_parts(plant):
    part = create_part(plant.admin)
    plant.create_schedule(leadDays=2, expectedParts=[{"partId": part["id"], "qty": 2}])
    plant.admin.apply_mutation("stock.count", build_count(part, plant.site_id, 5))

    complete_work_order(plant.admin, plant.list_work_orders()[0])

    assert get_stock_level(plant.admin, part, plant.site_id)["qty"] == 3


def test_deactivated_member_is_not_assigned(plant):
    operator = plant.admin.add_member("Luis Moreno", "operator", [plant.site_id])
    plant.create_schedule(assigneeIds=[operator.user_id, plant.admin.user_id])
    read_json(plant.admin.send_request("PATCH", f"/members/{operator.user_id}", json={"isActive": False}))

    plant.run_worker_at("2025-01-08T06:00")

    assert plant.list_work_orders()[0]["assigneeIds"] == [plant.admin.user_id]
