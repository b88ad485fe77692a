"""Chooses the sections and the actions of an answer."""

from tappet.copilot.context import CopilotContext
from tappet.copilot.draft import AnswerDraft
from tappet.copilot.questions import Intent, parse_question
from tappet.copilot.retrieval import Passage, find_passages
from tappet.copilot.schemas import CreateCopilotRequest
from tappet.copilot.sections.condition import write_health, write_last_service, write_next_service
from tappet.copilot.sections.guidance import (
    find_earlier_checklist,
    get_instructions,
    write_passage,
    write_safety,
)
from tappet.copilot.sections.history import write_history, write_recent_work
from tappet.copilot.sections.parts import find_named_parts, find_used_parts, merge_parts, write_parts
from tappet.copilot.suggestions import (
    choose_work_order_title,
    list_steps,
    suggest_checklist_items,
    suggest_new_work,
    suggest_parts,
)
from tappet.copilot.work_history import WorkHistory, find_work_history, list_recent_work
from tappet.search.analysis import extract_concepts
from tappet.search.query import SearchQuery, build_query

NO_EVIDENCE_TEXT = (
    "I found nothing about this in the work orders, instructions, inspections or documents that you can see. "
    "Try naming the part and what is wrong with it."
)
MAX_PASSAGE_COUNT = 2


def build_subject_query(context: CopilotContext, request: CreateCopilotRequest) -> SearchQuery | None:
    """Build a query from the prompt or, if it names no subject, from an earlier prompt or the work order."""
    asset_concepts = extract_concepts(context.asset.name) if context.asset else set()
    subjects = [
        parse_question(prompt).subject for prompt in (request.prompt, *reversed(request.earlier_prompts))
    ]
    subject = next((subject for subject in subjects if extract_concepts(subject) - asset_concepts), None)
    if subject is None and context.work_order:
        subject = context.work_order.title
    if subject is None:
        return None
    return build_query(context.session, context.actor.org_id, subject, implied_concepts=asset_concepts)


def write_past_work(
    context: CopilotContext, draft: AnswerDraft, query: SearchQuery | None, history: WorkHistory
) -> None:
    if history.matches:
        write_matches = write_history if query else write_recent_work
        write_matches(context, draft, history)
    for finding in find_passages(context, query, ["inspection_run"], limit=1) if query else []:
        write_passage(draft, finding)


def find_guidance(
    context: CopilotContext, intents: frozenset[Intent], query: SearchQuery | None, history: WorkHistory
) -> list[Passage]:
    """Find the passages that answer a question about a procedure, or a question of no particular kind."""
    if query is None:
        return get_instructions(context) if "procedure" in intents else []
    if not intents:
        return find_passages(context, query, ["instructions", "document", "safety"], limit=1)
    if "procedure" not in intents:
        return []
    passages = find_passages(context, query, ["instructions", "document"], limit=MAX_PASSAGE_COUNT)
    return passages or find_earlier_checklist(history.matches)


def write_condition(context: CopilotContext, draft: AnswerDraft, intents: frozenset[Intent]) -> None:
    if context.asset is None:
        draft.add_paragraph("This work order has no asset, so I have no service or health record for it.")
        return
    if "last_service" in intents:
        write_last_service(context, draft, context.asset)
        write_next_service(context, draft, context.asset)
    if "health" in intents:
        write_health(context, draft, context.asset)


def compose_answer(context: CopilotContext, request: CreateCopilotRequest) -> AnswerDraft:
    question = parse_question(request.prompt)
    intents = question.intents
    query = build_subject_query(context, request)
    history = (
        find_work_history(context, query, is_newest_first=question.asks_for_date)
        if query
        else list_recent_work(context)
    )
    passages = find_guidance(context, intents, query, history)
    parts = find_used_parts(
        context, [match for match in history.matches if not query or match.similarity == "same"]
    )
    names_fault = query is not None and query.names_fault
    has_history_section = "history" in intents or (
        (names_fault and not intents) or (intents <= {"procedure"} and not passages)
    )

    draft = AnswerDraft()
    if intents & {"last_service", "health"}:
        write_condition(context, draft, intents)
    if "procedure" in intents and "safety" not in intents and not passages:
        draft.add_paragraph("I found no written steps for this.")
    if has_history_section:
        write_past_work(context, draft, query, history)
    for passage in passages:
        write_passage(draft, passage)
    describes_repair = bool(draft.sources) and (names_fault or "procedure" in intents)
    if "parts" in intents:
        parts = merge_parts(parts, find_named_parts(context, query) if query else [])
        write_parts(context, draft, parts)
    has_safety_text = context.asset is not None and bool(context.asset.safety.strip())
    is_safety_quoted = any(source.type == "safety" for source in draft.sources)
    if "safety" in intents or (describes_repair and has_safety_text and not is_safety_quoted):
        write_safety(context, draft)
    if not draft.paragraphs:
        draft.add_paragraph(NO_EVIDENCE_TEXT)

    has_repair_evidence = bool(draft.sources) and (has_history_section or bool(passages))
    if work_order := context.unfinished_work_order:
        if has_repair_evidence:
            draft.actions += suggest_checklist_items(work_order, list_steps(passages, history))
        if has_history_section or "parts" in intents:
            draft.actions += suggest_parts(context, work_order, parts)
    if (
        has_repair_evidence
        and query
        and (title := choose_work_order_title(question.statement, history, passages))
    ):
        draft.actions += suggest_new_work(context, history, title)
    return draft
