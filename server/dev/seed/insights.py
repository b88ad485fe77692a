"""Adds the records behind the kinds of insight that the rest of the demo does not produce."""

from datetime import timedelta
from uuid import uuid4

from dev.seed.inspections import seed_template
from dev.seed.meters import seed_meter
from dev.seed.plant import DemoPlant
from dev.seed.schedules import build_schedule_request
from tappet.schedules.service import create_schedule

CHAIN_STRETCH = {"name": "Lift chain stretch", "unit": "mm", "kind": "gauge", "maxValue": 20}
CHAIN_STRETCH_VALUES = [8, 9, 9, 11, 12, 12, 14]
CELL_CHECK = {
    "name": "Palletiser guarding check",
    "site": "Riverside",
    "intervalDays": 30,
    "ageDays": 1,
    "runDaysAgo": {"PAL-001": []},
    "items": [{"label": "The light curtain stops the hoist"}, {"label": "Fence panels are secure"}],
}
BELT_SERVICE = {
    "assets": ["WRP-001"],
    "assignee": "tom",
    "firstDueInDays": 24,
    "parts": {"BLT-1250": 2},
    "fields": {
        "title": "Change the turntable belts",
        "intervalCount": 6,
        "intervalUnit": "month",
        "leadDays": 7,
    },
}


def seed_insights(plant: DemoPlant) -> None:
    seed_meter(plant, "FLT-001", CHAIN_STRETCH, CHAIN_STRETCH_VALUES)
    seed_unresolved_inspection(plant)
    with plant.open_change_set() as changes:
        create_schedule(
            changes, plant.actors["marta"], build_schedule_request(plant, BELT_SERVICE, {}), now=plant.now
        )


def seed_unresolved_inspection(plant: DemoPlant) -> None:
    template = seed_template(plant, CELL_CHECK)
    curtain_item, fence_item = template.items
    run = {
        "id": uuid4(),
        "templateId": template.id,
        "templateVersion": template.version,
        "assetId": plant.asset_ids["PAL-001"],
        "results": [
            {"itemId": curtain_item["id"], "value": True},
            {"itemId": fence_item["id"], "value": False, "comment": "Two bolts are missing beside the gate."},
        ],
    }
    plant.apply_mutation("luis", "inspection_run.submit", run, plant.now - timedelta(minutes=3))
