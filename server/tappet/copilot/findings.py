"""Gathers the evidence for a question."""

from dataclasses import dataclass, replace

from tappet.copilot.context import CopilotContext
from tappet.copilot.questions import Intent, Question, parse_question
from tappet.copilot.retrieval import Passage, find_passages
from tappet.copilot.schemas import CreateCopilotRequest
from tappet.copilot.sections.guidance import find_earlier_checklist, get_instructions
from tappet.copilot.sections.parts import RelevantPart, find_named_parts, find_used_parts, merge_parts
from tappet.copilot.work_history import WorkHistory, find_work_history, list_recent_work
from tappet.search.analysis import extract_concepts
from tappet.search.passages import extract_heading, extract_matching_span
from tappet.search.query import SearchQuery, build_query

MAX_PASSAGE_COUNT = 2


@dataclass(frozen=True)
class Findings:
    question: Question
    # None if neither the conversation nor the work order names a subject.
    query: SearchQuery | None
    history: WorkHistory
    passages: list[Passage]
    parts: list[RelevantPart]

    @property
    def names_fault(self) -> bool:
        return self.query is not None and self.query.names_fault

    @property
    def exact_passages(self) -> list[Passage]:
        return [passage for passage in self.passages if is_exact_passage(passage, self.query)]

    @property
    def is_history_relevant(self) -> bool:
        """True if the question asks for history, only reports a fault, or has no passage to answer it."""
        intents = self.question.intents
        return (
            "history" in intents
            or (not intents and (self.names_fault or self.question.statement is not None))
            or (intents <= {"procedure"} and not self.passages)
        )


def is_exact_passage(passage: Passage, query: SearchQuery | None) -> bool:
    """Tell whether passage is about the component that query names, rather than only sharing a word."""
    if query is None or passage.source.type == "work_order":
        return True
    subjects = {clause.token.concept for clause in query.clauses if clause.token.role == "subject"}
    heading_concepts = extract_concepts(extract_heading(passage.text))
    return bool(subjects & heading_concepts) or subjects <= extract_concepts(passage.text)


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


def find_guidance(
    context: CopilotContext, intents: frozenset[Intent], query: SearchQuery | None, history: WorkHistory
) -> list[Passage]:
    """Find the passages that answer a question about a procedure, or a question of no particular kind."""
    if query is None:
        return get_instructions(context) if "procedure" in intents else []
    if not intents:
        concepts = {clause.token.concept for clause in query.clauses if clause.token.role != "qualifier"}
        return [
            replace(passage, text=extract_matching_span(passage.text, concepts))
            if passage.source.type == "document"
            else passage
            for passage in find_passages(context, query, ["instructions", "document", "safety"], limit=1)
        ]
    if "procedure" not in intents:
        return []
    passages = find_passages(context, query, ["instructions", "document"], limit=MAX_PASSAGE_COUNT)
    return passages or find_earlier_checklist(history.matches)


def collect_findings(context: CopilotContext, request: CreateCopilotRequest) -> Findings:
    question = parse_question(request.prompt)
    query = build_subject_query(context, request)
    if query is None:
        history = list_recent_work(context)
        parts = find_used_parts(context, history.matches)
    else:
        history = find_work_history(context, query, is_newest_first=question.asks_for_date)
        parts = find_used_parts(context, [match for match in history.matches if match.similarity == "same"])
        if "parts" in question.intents:
            parts = merge_parts(parts, find_named_parts(context, query))
    return Findings(question, query, history, find_guidance(context, question.intents, query, history), parts)
