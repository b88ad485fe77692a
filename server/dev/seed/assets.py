import json
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from dev.seed.plant import DemoPlant

ASSETS = json.loads((Path(__file__).parent / "data" / "assets.json").read_text(encoding="utf-8"))
SITE_NAMES_BY_ASSET_CODE: dict[str, str] = {asset["code"]: asset["site"] for asset in ASSETS}


def seed_assets(plant: DemoPlant) -> None:
    for asset in ASSETS:
        plant.asset_ids[asset["code"]] = uuid4()
        fields = {name: value for name, value in asset.items() if name != "site"}
        payload = {"id": plant.asset_ids[asset["code"]], "siteId": plant.site_ids[asset["site"]], **fields}
        plant.apply_mutation("dana", "asset.create", payload, plant.now - timedelta(days=400))


def seed_asset_details(plant: DemoPlant) -> None:
    pass
