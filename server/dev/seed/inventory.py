from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.demo_data import read_demo_json
from dev.seed.plant import DemoPlant, Json
from tappet.models.work_orders import WorkOrder

# Each part's "usage" maps a work order title to the quantity that such a work order uses.
PARTS: list[Json] = read_demo_json("parts.json")


def seed_parts(plant: DemoPlant) -> None:
    created_at = plant.now - timedelta(days=370)
    for part in PARTS:
        part_id = plant.part_ids[part["sku"]] = uuid4()
        fields = {name: part[name] for name in ("sku", "name", "unit", "minQty", "unitCost")}
        plant.apply_mutation("dana", "part.create", {"id": part_id, **fields}, created_at)
        for site_name, stock in part["stock"].items():
            key = {"partId": part_id, "siteId": plant.site_ids[site_name]}
            count = {**key, "qty": stock["qty"], "note": "Annual stocktake"}
            plant.apply_mutation("dana", "stock.count", count, created_at)
            plant.apply_mutation(
                "dana", "stock.set_bin_location", {**key, "binLocation": stock["bin"]}, created_at
            )


def add_used_parts(plant: DemoPlant, actor_key: str, work_order: Json, started_at: datetime) -> None:
    """Add the parts of work_order, each after a delivery of the same quantity."""
    for usage in build_usages(plant, work_order):
        delivery = {
            "partId": usage["partId"],
            "siteId": usage["siteId"],
            "delta": usage["qty"],
            "reason": "received",
            "note": f"PO-{started_at:%y%j}",
        }
        plant.apply_mutation("dana", "stock.adjust", delivery, started_at - timedelta(hours=21))
        plant.apply_mutation(actor_key, "part_usage.add", usage, started_at + timedelta(minutes=5))


def seed_part_usage(plant: DemoPlant) -> None:
    """Add parts to the work in progress, and take one part below its minimum."""
    query = select(WorkOrder).where(WorkOrder.org_id == plant.org_id, WorkOrder.status == "in_progress")
    with plant.runtime.session_factory.begin() as session:
        work_orders = [
            {"id": row.id, "siteId": row.site_id, "title": row.title} for row in session.scalars(query)
        ]
    for work_order in work_orders:
        for usage in build_usages(plant, work_order):
            plant.apply_mutation("dana", "part_usage.add", usage, plant.now - timedelta(minutes=25))
    damage = {
        "partId": plant.part_ids["SEA-035"],
        "siteId": plant.site_ids["Riverside"],
        "delta": -2,
        "reason": "damaged",
        "note": "Box was dropped, faces chipped",
    }
    plant.apply_mutation("dana", "stock.adjust", damage, plant.now - timedelta(hours=2))


def build_usages(plant: DemoPlant, work_order: Json) -> list[Json]:
    return [
        {
            "id": uuid4(),
            "workOrderId": work_order["id"],
            "partId": plant.part_ids[part["sku"]],
            "siteId": work_order["siteId"],
            "qty": part["usage"][work_order["title"]],
        }
        for part in PARTS
        if work_order["title"] in part["usage"]
    ]
