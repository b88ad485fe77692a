"""Derives actions from the evidence. The server only suggests them; the app runs one after a confirmation."""

from collections.abc import Iterator

from sqlalchemy import select

from tappet.copilot.context import CopilotContext
from tappet.copilot.retrieval import Passage
from tappet.copilot.sections.parts import RelevantPart
from tappet.copilot.work_history import WorkHistory
from tappet.evidence.actions import build_create_work_order_action, build_schedule_check_action
from tappet.evidence.formatting import truncate_text
from tappet.evidence.schemas import (
    AddChecklistItemAction,
    AddPartAction,
    SuggestedAction,
    SuggestedChecklistItem,
    SuggestedPartUsage,
)
from tappet.inventory.formatting import format_quantity
from tappet.models.inventory import PartUsage
from tappet.models.work_orders import WorkOrder
from tappet.search.analysis import extract_concepts
from tappet.search.passages import LIST_ITEM_PATTERN, extract_heading

MAX_CHECKLIST_ACTION_COUNT = 2
MAX_PART_ACTION_COUNT = 2
MIN_RECURRENCE_COUNT = 2
MAX_STEP_LENGTH = 300
MAX_LABEL_LENGTH = 90
MAX_DESCRIPTION_LENGTH = 1000


def list_steps(passages: list[Passage], history: WorkHistory) -> list[str]:
    """List the steps of passages and of the same job's earlier checklists, or else that job's notes."""
    earlier_jobs = [match.work_order for match in history.matches if match.similarity == "same"]
    steps = [step for passage in passages for step in LIST_ITEM_PATTERN.findall(passage.text)]
    steps += [item.text for job in earlier_jobs for item in job.checklist]
    notes = [
        f"Check what #{job.number} found: {job.completion_notes}"
        for job in earlier_jobs
        if job.completion_notes
    ]
    return [" ".join(step.split()) for step in steps or notes[:1] if len(step) <= MAX_STEP_LENGTH]


def suggest_checklist_items(work_order: WorkOrder, steps: list[str]) -> list[SuggestedAction]:
    """Suggest the first of steps that no item of the checklist already covers."""
    covered_concepts = [extract_concepts(item.text) for item in work_order.checklist]
    actions: list[SuggestedAction] = []
    for step in steps:
        concepts = extract_concepts(step)
        if not any(concepts <= covered for covered in covered_concepts):
            covered_concepts.append(concepts)
            label = truncate_text(f"Add checklist item: {step}", MAX_LABEL_LENGTH)
            payload = SuggestedChecklistItem(work_order_id=work_order.id, text=step)
            actions.append(AddChecklistItemAction(kind="add_checklist_item", label=label, payload=payload))
    return actions[:MAX_CHECKLIST_ACTION_COUNT]


def suggest_parts(
    context: CopilotContext, work_order: WorkOrder, parts: list[RelevantPart]
) -> list[SuggestedAction]:
    added_ids = context.session.scalars(
        select(PartUsage.part_id).where(PartUsage.work_order_id == work_order.id, PartUsage.qty > 0)
    ).all()
    new_parts = [relevant for relevant in parts if relevant.part.id not in added_ids]
    return [
        AddPartAction(
            kind="add_part",
            label=f"Add part: {format_quantity(relevant.qty)} × {relevant.part.name}",
            payload=SuggestedPartUsage(
                work_order_id=work_order.id,
                part_id=relevant.part.id,
                site_id=work_order.site_id,
                qty=relevant.qty,
            ),
        )
        for relevant in new_parts[:MAX_PART_ACTION_COUNT]
    ]


def suggest_new_work(context: CopilotContext, history: WorkHistory, title: str) -> Iterator[SuggestedAction]:
    """Suggest a work order, unless the member is already in one, and a schedule if the problem recurs."""
    asset = context.asset
    earlier_job = next((match.work_order for match in history.matches if match.similarity == "same"), None)
    if context.unfinished_work_order is None:
        description = ""
        if earlier_job:
            description = (
                f"Similar to #{earlier_job.number} {earlier_job.title}. {earlier_job.completion_notes or ''}"
            )
        yield build_create_work_order_action(
            site_id=asset.site_id if asset else context.site_id,
            asset_id=asset.id if asset else None,
            title=title,
            description=truncate_text(description.strip(), MAX_DESCRIPTION_LENGTH),
        )
    is_recurring = history.asset_similarities.count("same") >= MIN_RECURRENCE_COUNT
    if asset and earlier_job and earlier_job.type != "preventive" and is_recurring:
        yield build_schedule_check_action(asset.id, earlier_job.title)


def choose_work_order_title(
    statement: str | None, history: WorkHistory, passages: list[Passage]
) -> str | None:
    """Choose the member's own words, or else the title of the closest job or procedure."""
    titles = [match.work_order.title for match in history.matches if match.similarity != "related"]
    headings = [heading for passage in passages if (heading := extract_heading(passage.text))]
    return statement or next(iter(headings + titles), None)
