"""Chooses the sections and the actions of an answer."""

from tappet.copilot.context import CopilotContext
from tappet.copilot.draft import AnswerDraft
from tappet.copilot.findings import Findings, collect_findings
from tappet.copilot.questions import Intent
from tappet.copilot.retrieval import find_passages
from tappet.copilot.schemas import CreateCopilotRequest
from tappet.copilot.sections.condition import write_health, write_last_service, write_next_service
from tappet.copilot.sections.guidance import write_passage, write_safety
from tappet.copilot.sections.history import write_history, write_recent_work
from tappet.copilot.sections.parts import write_parts
from tappet.copilot.suggestions import (
    choose_work_order_title,
    list_steps,
    suggest_checklist_items,
    suggest_new_work,
    suggest_parts,
)
from tappet.copilot.work_history import WorkHistory
from tappet.search.query import SearchQuery

NO_EVIDENCE_TEXT = (
    "I found nothing about this in the work orders, instructions, inspections or documents that you can see. "
    "Try naming the part and what is wrong with it."
)
INEXACT_STEPS_TEXT = (
    "I found no written steps for exactly this. **The closest match may be for a different job.**"
)


def write_past_work(
    context: CopilotContext, draft: AnswerDraft, query: SearchQuery | None, history: WorkHistory
) -> None:
    if history.matches and query:
        write_history(context, draft, query, history)
    elif history.matches:
        write_recent_work(context, draft, history)
    for finding in find_passages(context, query, ["inspection_run"], limit=1) if query else []:
        write_passage(draft, finding)


def write_condition(context: CopilotContext, draft: AnswerDraft, intents: frozenset[Intent]) -> None:
    if context.asset is None:
        draft.add_paragraph("This work order has no asset, so I have no service or health record for it.")
        return
    if "last_service" in intents:
        write_last_service(context, draft, context.asset)
        write_next_service(context, draft, context.asset)
    if "health" in intents:
        write_health(context, draft, context.asset)


def write_sections(context: CopilotContext, draft: AnswerDraft, findings: Findings) -> None:
    intents = findings.question.intents
    if intents & {"last_service", "health"}:
        write_condition(context, draft, intents)
    if "procedure" in intents and "safety" not in intents and not findings.exact_passages:
        draft.add_paragraph(INEXACT_STEPS_TEXT if findings.passages else "I found no written steps for this.")
    if findings.is_history_relevant:
        write_past_work(context, draft, findings.query, findings.history)
    for passage in findings.passages:
        write_passage(draft, passage)
    describes_repair = bool(draft.sources) and (
        (findings.names_fault and findings.is_history_relevant) or "procedure" in intents
    )
    if "parts" in intents:
        write_parts(context, draft, findings.parts)
    has_safety_text = context.asset is not None and bool(context.asset.safety.strip())
    is_safety_quoted = any(
        source.type == "safety" and context.is_current_asset(source.id) for source in draft.sources
    )
    if "safety" in intents or (describes_repair and has_safety_text and not is_safety_quoted):
        write_safety(context, draft)


def add_actions(context: CopilotContext, draft: AnswerDraft, findings: Findings) -> None:
    question, history = findings.question, findings.history
    procedures = findings.exact_passages if "procedure" in question.intents else []
    concerns_repair = findings.is_history_relevant or bool(procedures)
    if work_order := context.unfinished_work_order:
        if concerns_repair:
            draft.actions += suggest_checklist_items(work_order, list_steps(findings.exact_passages, history))
        if findings.is_history_relevant or "parts" in question.intents:
            draft.actions += suggest_parts(context, work_order, findings.parts)
    title = choose_work_order_title(question.statement, history, procedures)
    asks_only_for_date = question.asks_for_date and question.statement is None
    if concerns_repair and findings.query and title and not asks_only_for_date:
        draft.actions += suggest_new_work(context, history, title)


def compose_answer(context: CopilotContext, request: CreateCopilotRequest) -> AnswerDraft:
    findings = collect_findings(context, request)
    draft = AnswerDraft()
    write_sections(context, draft, findings)
    if draft.sources:
        add_actions(context, draft, findings)
    if not draft.paragraphs:
        draft.add_paragraph(NO_EVIDENCE_TEXT)
    return draft
