from datetime import datetime, timedelta
from uuid import uuid4

from dev.demo_data import read_demo_json
from dev.seed.assets import SITE_NAMES_BY_ASSET_CODE
from dev.seed.field_notes import seed_field_notes
from dev.seed.inventory import add_used_parts
from dev.seed.organisation import DEMO
from dev.seed.plant import DemoPlant, Json

WORK_ORDER_DEFINITIONS = read_demo_json("work_orders.json")
OPERATORS = [account for account in DEMO["accounts"] if account["role"] == "operator"]


def seed_work_history(plant: DemoPlant) -> None:
    """Create a year of completed services and repairs, oldest first."""
    services = [
        (days_ago, {**definition, "type": "preventive"})
        for definition in WORK_ORDER_DEFINITIONS["services"]
        for days_ago in range(definition["intervalDays"] - 5, 365, definition["intervalDays"])
    ]
    repairs = [
        (days_ago, {**definition, "priority": "high", "minutes": definition["downtimeMinutes"] // 5 + 20})
        for definition in WORK_ORDER_DEFINITIONS["repairs"]
        for days_ago in definition["daysAgo"]
    ]
    for days_ago, definition in sorted(services + repairs, key=lambda entry: -entry[0]):
        day = plant.now - timedelta(days=days_ago)
        seed_completed_work_order(
            plant,
            definition,
            day.replace(hour=plant.random.randint(7, 13), minute=plant.random.randint(0, 59)),
        )


def seed_completed_work_order(plant: DemoPlant, definition: Json, started_at: datetime) -> None:
    site_name = SITE_NAMES_BY_ASSET_CODE[definition["asset"]]
    operator = plant.random.choice([account for account in OPERATORS if site_name in account["sites"]])
    payload = create_work_order(
        plant,
        {**definition, "assignees": [operator["key"]]},
        created_at=started_at - timedelta(hours=1),
        due_at=started_at.replace(hour=17, minute=0),
    )
    start_work_order(
        plant, operator["key"], payload, started_at=started_at, checked_count=len(payload["checklist"])
    )
    add_used_parts(plant, operator["key"], payload, started_at)
    completion = {
        "id": payload["id"],
        "signature": {"signerName": operator["displayName"]},
        "completionNotes": definition["notes"],
        "isFailure": "downtimeMinutes" in definition,
        "downtimeMinutes": definition.get("downtimeMinutes"),
    }
    plant.apply_mutation(
        operator["key"],
        "work_order.complete",
        completion,
        started_at + timedelta(minutes=definition["minutes"]),
    )


def seed_open_work(plant: DemoPlant) -> None:
    for definition in WORK_ORDER_DEFINITIONS["open"]:
        due_at = (plant.now + timedelta(hours=definition["dueInHours"])).replace(
            minute=30, second=0, microsecond=0
        )
        payload = create_work_order(
            plant, definition, created_at=min(due_at, plant.now) - timedelta(hours=3), due_at=due_at
        )
        if "status" not in definition:
            continue
        actor_key = definition["assignees"][-1]
        started_at = plant.now - timedelta(minutes=47)
        start_work_order(
            plant, actor_key, payload, started_at=started_at, checked_count=definition.get("checkedCount", 0)
        )
        if definition.get("hasFieldNotes"):
            seed_field_notes(plant, actor_key, payload["id"], started_at)
        if definition["status"] == "on_hold":
            pause = {"id": payload["id"], "reason": "Waiting for parts"}
            plant.apply_mutation(actor_key, "work_order.pause", pause, started_at + timedelta(minutes=20))


def create_work_order(plant: DemoPlant, definition: Json, *, created_at: datetime, due_at: datetime) -> Json:
    payload = {
        "id": uuid4(),
        "siteId": plant.site_ids[SITE_NAMES_BY_ASSET_CODE[definition["asset"]]],
        "assetId": plant.asset_ids[definition["asset"]],
        "title": definition["title"],
        "description": definition.get("description", ""),
        "type": definition.get("type", "corrective"),
        "priority": definition.get("priority", "medium"),
        "assigneeIds": [plant.actors[key].user_id for key in definition["assignees"]],
        "dueAt": due_at,
        "estimatedMinutes": definition["minutes"],
        "checklist": [
            {"id": uuid4(), "text": text, "mandatory": True} for text in definition.get("checklist", [])
        ],
    }
    plant.apply_mutation("dana", "work_order.create", payload, created_at)
    return payload


def start_work_order(
    plant: DemoPlant, actor_key: str, payload: Json, *, started_at: datetime, checked_count: int
) -> None:
    plant.apply_mutation(actor_key, "work_order.start", {"id": payload["id"]}, started_at)
    for step_number, item in enumerate(payload["checklist"][:checked_count], start=1):
        toggle = {"workOrderId": payload["id"], "id": item["id"], "done": True}
        plant.apply_mutation(
            actor_key, "checklist_item.set_done", toggle, started_at + timedelta(minutes=8 * step_number)
        )
