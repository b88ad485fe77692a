from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from dev.demo_data import read_demo_json
from dev.sample_media import draw_gauge_photo
from dev.seed.plant import DemoPlant
from tappet.change_tracking.mutation import MutationContext
from tappet.inspections.jobs import record_missed_inspections
from tappet.inspections.payloads import (
    CreateInspectionTemplateRequest,
    InspectionAnswer,
    InspectionItemInput,
    SubmitInspectionRunPayload,
)
from tappet.inspections.runs import insert_run
from tappet.inspections.templates import create_template
from tappet.media.service import store_media
from tappet.models.inspections import InspectionTemplate

INSPECTIONS = read_demo_json("inspections.json")


def seed_inspections(plant: DemoPlant) -> None:
    for asset in INSPECTIONS["assets"]:
        plant.asset_ids[asset["code"]] = uuid4()
        payload = {"id": plant.asset_ids[asset["code"]], "siteId": plant.site_ids["Riverside"], **asset}
        plant.apply_mutation("dana", "asset.create", payload, plant.now - timedelta(days=400))
    for definition in INSPECTIONS["templates"]:
        template = seed_template(plant, definition)
        for asset_code, run_days_ago in definition["runDaysAgo"].items():
            for days_ago in run_days_ago:
                seed_run(plant, template, definition, asset_code=asset_code, days_ago=days_ago)
    record_missed_inspections(plant.runtime)


def seed_template(plant: DemoPlant, definition: dict[str, Any]) -> InspectionTemplate:
    request = CreateInspectionTemplateRequest(
        site_id=plant.site_ids[definition["site"]],
        name=definition["name"],
        interval_days=definition["intervalDays"],
        asset_ids=[plant.asset_ids[code] for code in definition["runDaysAgo"] if code != "site"],
        items=[
            InspectionItemInput.model_validate({"id": uuid4(), "type": "pass_fail", **item})
            for item in definition["items"]
        ],
    )
    created_at = plant.now - timedelta(days=definition["ageDays"])
    with plant.open_change_set() as changes:
        return create_template(changes, plant.actors["dana"], request, now=created_at)


def seed_run(
    plant: DemoPlant,
    template: InspectionTemplate,
    definition: dict[str, Any],
    *,
    asset_code: str,
    days_ago: int,
) -> None:
    actor = plant.actors[definition["inspector"]]
    occurred_at = plant.now - timedelta(days=days_ago)
    answers = [
        InspectionAnswer(item_id=item["id"], value=value)
        for item, value in zip(template.items, definition["values"], strict=True)
    ]
    failures = {(failure["asset"], failure["daysAgo"]): failure for failure in definition["failures"]}
    failure = failures.get((asset_code, days_ago))
    if failure:
        apply_failure(plant, answers[failure["itemIndex"]], failure, user_id=actor.user_id)
    payload = SubmitInspectionRunPayload(
        id=uuid4(),
        template_id=template.id,
        template_version=template.version,
        asset_id=plant.asset_ids.get(asset_code),
        results=answers,
    )
    with plant.open_change_set() as changes:
        insert_run(MutationContext(changes, actor, uuid4(), occurred_at), payload, received_at=occurred_at)
    if failure:
        follow_up = {
            "id": payload.id,
            "workOrderId": uuid4(),
            "title": f"Failed check: {template.items[failure['itemIndex']]['label']}",
            "description": failure["comment"],
            "photoIds": answers[failure["itemIndex"]].photo_ids,
        }
        plant.apply_mutation(
            definition["inspector"], "inspection_run.create_follow_up", follow_up, occurred_at
        )


def apply_failure(
    plant: DemoPlant, answer: InspectionAnswer, failure: dict[str, Any], *, user_id: UUID
) -> None:
    answer.value, answer.comment = failure["value"], failure["comment"]
    if failure.get("hasGaugePhoto"):
        photo_id = uuid4()
        store_media(
            plant.runtime, draw_gauge_photo(), media_id=photo_id, org_id=plant.org_id, uploaded_by=user_id
        )
        answer.photo_ids = [photo_id]
