from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate

from dev.demo_data import DATA_DIRECTORY, read_demo_json
from dev.seed.plant import DemoPlant
from tappet.media.service import store_media

ASSETS = read_demo_json("assets.json")
SITE_NAMES_BY_ASSET_CODE: dict[str, str] = {asset["code"]: asset["site"] for asset in ASSETS}


def seed_assets(plant: DemoPlant) -> None:
    for asset in ASSETS:
        plant.asset_ids[asset["code"]] = uuid4()
        payload = {
            "id": plant.asset_ids[asset["code"]],
            "siteId": plant.site_ids[asset["site"]],
            "parentId": plant.asset_ids.get(asset.get("parent")),
            **{name: value for name, value in asset.items() if name not in ("site", "parent")},
        }
        plant.apply_mutation("dana", "asset.create", payload, plant.now - timedelta(days=400))


def seed_asset_details(plant: DemoPlant) -> None:
    """Mark the leaking pump as down and give it a manual."""
    pump_id = plant.asset_ids["PMP-014"]
    status_change = {"id": pump_id, "fields": {"status": "down"}}
    plant.apply_mutation("dana", "asset.update", status_change, plant.now - timedelta(minutes=200))

    media_id = uuid4()
    uploader_id = plant.actors["dana"].user_id
    store_media(
        plant.runtime, render_pump_manual(), media_id=media_id, org_id=plant.org_id, uploaded_by=uploader_id
    )
    document = {"id": media_id, "assetId": pump_id, "name": "CW 65-160 service sheet.pdf", "kind": "pdf"}
    plant.apply_mutation("dana", "asset_document.add", document, plant.now - timedelta(days=200))


def render_pump_manual() -> bytes:
    title, *lines = (DATA_DIRECTORY / "pump_manual.txt").read_text(encoding="utf-8").splitlines()
    styles = getSampleStyleSheet()
    output = BytesIO()
    SimpleDocTemplate(output, title=title).build(
        [Paragraph(title, styles["Title"]), *(Paragraph(line, styles["BodyText"]) for line in lines)]
    )
    return output.getvalue()
