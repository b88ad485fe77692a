from dev.seed.meters import seed_meters
from dev.seed.plant import DemoPlant
from dev.seed.schedules import seed_schedules
from dev.seed.work_requests import seed_work_requests


def seed_planning(plant: DemoPlant) -> None:
    seed_schedules(plant, counter_ids=seed_meters(plant))
    seed_work_requests(plant)
