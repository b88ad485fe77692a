import json
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from dev.seed.assets import SITE_NAMES_BY_ASSET_CODE
from dev.seed.field_notes import seed_field_notes
from dev.seed.inventory import add_job_parts
from dev.seed.organisation import DEMO
from dev.seed.plant import DemoPlant

Json = dict[str, Any]

JOBS = json.loads((Path(__file__).parent / "data" / "work_orders.json").read_text(encoding="utf-8"))
OPERATORS = [account for account in DEMO["accounts"] if account["role"] == "operator"]


def seed_work_history(plant: DemoPlant) -> None:
    """Create a year of completed services and repairs, oldest first."""
    services = [
        (days_ago, {**job, "type": "preventive"})
        for job in JOBS["services"]
        for days_ago in range(job["intervalDays"] - 5, 365, job["intervalDays"])
    ]
    repairs = [
        (days_ago, {**job, "priority": "high", "minutes": job["downtimeMinutes"] // 5 + 20})
        for job in JOBS["repairs"]
        for days_ago in job["daysAgo"]
    ]
    for days_ago, job in sorted(services + repairs, key=lambda entry: -entry[0]):
        day = plant.now - timedelta(days=days_ago)
        seed_completed_job(
            plant, job, day.replace(hour=plant.random.randint(7, 13), minute=plant.random.randint(0, 59))
        )


def seed_completed_job(plant: DemoPlant, job: Json, started_at: datetime) -> None:
    site_name = SITE_NAMES_BY_ASSET_CODE[job["asset"]]
    operator = plant.random.choice([account for account in OPERATORS if site_name in account["sites"]])
    payload = create_job(
        plant,
        {**job, "assignees": [operator["key"]]},
        created_at=started_at - timedelta(hours=1),
        due_at=started_at.replace(hour=17, minute=0),
    )
    start_job(plant, operator["key"], payload, started_at=started_at, checked_count=len(payload["checklist"]))
    add_job_parts(plant, operator["key"], payload, started_at)
    completion = {
        "id": payload["id"],
        "signature": {"signerName": operator["displayName"]},
        "completionNotes": job["notes"],
        "isFailure": "downtimeMinutes" in job,
        "downtimeMinutes": job.get("downtimeMinutes"),
    }
    plant.apply_mutation(
        operator["key"], "work_order.complete", completion, started_at + timedelta(minutes=job["minutes"])
    )


def seed_open_work(plant: DemoPlant) -> None:
    for job in JOBS["open"]:
        due_at = (plant.now + timedelta(hours=job["dueInHours"])).replace(minute=30, second=0, microsecond=0)
        payload = create_job(
            plant, job, created_at=min(due_at, plant.now) - timedelta(hours=3), due_at=due_at
        )
        if "status" not in job:
            continue
        actor_key = job["assignees"][-1]
        started_at = plant.now - timedelta(minutes=47)
        start_job(plant, actor_key, payload, started_at=started_at, checked_count=job.get("checkedCount", 0))
        if job.get("hasFieldNotes"):
            seed_field_notes(plant, actor_key, payload["id"], started_at)
        if job["status"] == "on_hold":
            pause = {"id": payload["id"], "reason": "Waiting for parts"}
            plant.apply_mutation(actor_key, "work_order.pause", pause, started_at + timedelta(minutes=20))


def create_job(plant: DemoPlant, job: Json, *, created_at: datetime, due_at: datetime) -> Json:
    payload = {
        "id": uuid4(),
        "siteId": plant.site_ids[SITE_NAMES_BY_ASSET_CODE[job["asset"]]],
        "assetId": plant.asset_ids[job["asset"]],
        "title": job["title"],
        "description": job.get("description", ""),
        "type": job.get("type", "corrective"),
        "priority": job.get("priority", "medium"),
        "assigneeIds": [plant.actors[key].user_id for key in job["assignees"]],
        "dueAt": due_at,
        "estimatedMinutes": job["minutes"],
        "checklist": [{"id": uuid4(), "text": text, "mandatory": True} for text in job.get("checklist", [])],
    }
    plant.apply_mutation("dana", "work_order.create", payload, created_at)
    return payload


def start_job(
    plant: DemoPlant, actor_key: str, payload: Json, *, started_at: datetime, checked_count: int
) -> None:
    plant.apply_mutation(actor_key, "work_order.start", {"id": payload["id"]}, started_at)
    for step_number, item in enumerate(payload["checklist"][:checked_count], start=1):
        toggle = {"workOrderId": payload["id"], "id": item["id"], "done": True}
        plant.apply_mutation(
            actor_key, "checklist_item.set_done", toggle, started_at + timedelta(minutes=8 * step_number)
        )
