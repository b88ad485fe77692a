from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo_data import read_demo_json
from dev.seed.plant import DemoPlant, Json
from dev.seed.work_orders import WORK_ORDER_DEFINITIONS
from tappet.change_tracking.change_set import ChangeSet
from tappet.models.schedules import Schedule, ScheduleOccurrence
from tappet.models.work_orders import WorkOrder
from tappet.schedules.generation import generate_due_work
from tappet.schedules.schemas import CreateScheduleRequest
from tappet.schedules.service import create_schedule

SCHEDULES = read_demo_json("schedules.json")
SERVICES_BY_TITLE = {service["title"]: service for service in WORK_ORDER_DEFINITIONS["services"]}
SCHEDULE_AGE = timedelta(days=9)


def seed_schedules(plant: DemoPlant, *, counter_ids: dict[str, UUID]) -> None:
    created_at = plant.now - SCHEDULE_AGE
    for entry in SCHEDULES:
        request = build_schedule_request(plant, entry, counter_ids)
        with plant.open_change_set() as changes:
            schedule = create_schedule(changes, plant.actors["dana"], request, now=created_at)
            add_past_occurrences(changes, schedule)
        generate_due_work(plant.runtime, schedule, now=created_at)
        generate_due_work(plant.runtime, schedule, now=plant.now)


def build_schedule_request(
    plant: DemoPlant, entry: Json, counter_ids: dict[str, UUID]
) -> CreateScheduleRequest:
    service = SERVICES_BY_TITLE.get(entry["fields"]["title"], {})
    return CreateScheduleRequest.model_validate(
        {
            "targets": [
                {"assetId": plant.asset_ids[code], "meterId": counter_ids.get(code)}
                for code in entry["assets"]
            ],
            "assigneeIds": [plant.actors[entry["assignee"]].user_id],
            "firstDueAt": (plant.now + timedelta(days=entry["firstDueInDays"])).replace(hour=17, minute=0),
            "estimatedMinutes": service.get("minutes"),
            "checklist": [
                {"id": uuid4(), "text": text, "mandatory": True} for text in service.get("checklist", [])
            ],
            "expectedParts": [
                {"partId": plant.part_ids[sku], "qty": qty} for sku, qty in entry.get("parts", {}).items()
            ],
            **entry["fields"],
        }
    )


def add_past_occurrences(changes: ChangeSet, schedule: Schedule) -> None:
    """Link the completed services that have the title of schedule."""
    query = select(WorkOrder).where(
        WorkOrder.org_id == changes.org_id, WorkOrder.title == schedule.title, WorkOrder.status == "done"
    )
    changes.session.add_all(
        ScheduleOccurrence(
            org_id=schedule.org_id,
            site_id=schedule.site_id,
            schedule_id=schedule.id,
            asset_id=work_order.asset_id,
            due_at=work_order.due_at,
            interval_days=SERVICES_BY_TITLE[schedule.title]["intervalDays"],
            is_missed=False,
            work_order_id=work_order.id,
        )
        for work_order in changes.session.scalars(query).all()
    )
