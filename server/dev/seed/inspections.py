import json
from datetime import timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from dev.seed.plant import DemoPlant
from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.change_tracking.mutation import MutationContext
from tappet.inspections.follow_ups import create_follow_up
from tappet.inspections.jobs import record_missed_inspections
from tappet.inspections.payloads import (
    CreateFollowUpPayload,
    CreateInspectionTemplateRequest,
    InspectionAnswer,
    InspectionItemInput,
    SubmitInspectionRunPayload,
)
from tappet.inspections.runs import insert_run
from tappet.inspections.templates import create_template
from tappet.models.inspections import InspectionTemplate

INSPECTIONS = json.loads((Path(__file__).parent / "data" / "inspections.json").read_text(encoding="utf-8"))


def seed_inspections(plant: DemoPlant) -> None:
    for asset in INSPECTIONS["assets"]:
        plant.asset_ids[asset["code"]] = uuid4()
        payload = {"id": plant.asset_ids[asset["code"]], "siteId": plant.site_ids["Riverside"], **asset}
        plant.apply_mutation("dana", "asset.create", payload, plant.now - timedelta(days=400))
    with plant.runtime.session_factory.begin() as session, track_changes(session, plant.org_id) as changes:
        for definition in INSPECTIONS["templates"]:
            template = seed_template(plant, changes, definition)
            for asset_code, run_days_ago in definition["runDaysAgo"].items():
                for days_ago in run_days_ago:
                    seed_run(plant, changes, template, definition, asset_code=asset_code, days_ago=days_ago)
    record_missed_inspections(plant.runtime)


def seed_template(plant: DemoPlant, changes: ChangeSet, definition: dict[str, Any]) -> InspectionTemplate:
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
    return create_template(
        changes, plant.actors["dana"], request, now=plant.now - timedelta(days=definition["ageDays"])
    )


def seed_run(
    plant: DemoPlant,
    changes: ChangeSet,
    template: InspectionTemplate,
    definition: dict[str, Any],
    *,
    asset_code: str,
    days_ago: int,
) -> None:
    answers = [
        InspectionAnswer(item_id=item["id"], value=value)
        for item, value in zip(template.items, definition["values"], strict=True)
    ]
    failures = {(failure["asset"], failure["daysAgo"]): failure for failure in definition["failures"]}
    failure = failures.get((asset_code, days_ago))
    if failure:
        answers[failure["itemIndex"]].value = failure["value"]
        answers[failure["itemIndex"]].comment = failure["comment"]
    payload = SubmitInspectionRunPayload(
        id=uuid4(),
        template_id=template.id,
        template_version=template.version,
        asset_id=plant.asset_ids.get(asset_code),
        results=answers,
    )
    received_at = plant.now - timedelta(days=days_ago)
    context = MutationContext(changes, plant.actors[definition["inspector"]], uuid4(), received_at)
    insert_run(context, payload, received_at=received_at)
    if failure:
        title = f"Failed check: {template.items[failure['itemIndex']]['label']}"
        create_follow_up(
            context,
            CreateFollowUpPayload(
                id=payload.id, work_order_id=uuid4(), title=title, description=failure["comment"]
            ),
        )
