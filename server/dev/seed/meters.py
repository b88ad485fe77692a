from datetime import timedelta
from itertools import accumulate
from typing import Any
from uuid import UUID, uuid4

from dev.seed.plant import DemoPlant

READING_INTERVAL = timedelta(days=2)
RUN_HOURS = {"name": "Run hours", "unit": "h", "kind": "cumulative"}
TEMPERATURE = {"name": "Outlet temperature", "unit": "°C", "kind": "gauge", "minValue": 65, "maxValue": 95}
TEMPERATURES = [78, 80, 79, 82, 81, 83, 82, 86, 88, 91, 93, 97]
# The first reading and the usual increase per reading, by asset code.
COUNTERS = {"CMP-001": (12_140, 34), "FLT-002": (3_310, 13)}


def seed_meters(plant: DemoPlant) -> dict[str, UUID]:
    """Return the id of each run hours meter by asset code."""
    seed_meter(plant, "CMP-001", TEMPERATURE, TEMPERATURES)
    counter_ids = {}
    for code, (first_value, usual_increase) in COUNTERS.items():
        increases = [usual_increase + plant.random.randint(-9, 9) for _ in TEMPERATURES[1:]]
        counter_ids[code] = seed_meter(
            plant, code, RUN_HOURS, list(accumulate(increases, initial=first_value))
        )
    return counter_ids


def seed_meter(plant: DemoPlant, asset_code: str, fields: dict[str, Any], values: list[int]) -> UUID:
    meter_id = uuid4()
    plant.apply_mutation(
        "dana", "meter.create", {"id": meter_id, "assetId": plant.asset_ids[asset_code], **fields}
    )
    for number, value in enumerate(values, start=1):
        read_at = plant.now - (len(values) - number) * READING_INTERVAL - timedelta(hours=5)
        plant.apply_mutation(
            "priya", "meter_reading.add", {"id": uuid4(), "meterId": meter_id, "value": value}, read_at
        )
    return meter_id
