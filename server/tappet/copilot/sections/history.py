from tappet.copilot.context import CopilotContext
from tappet.copilot.draft import AnswerDraft
from tappet.copilot.work_history import PastWork, WorkHistory
from tappet.evidence.formatting import format_count, format_date, quote_text, truncate_text
from tappet.search.query import SearchQuery

MAX_NOTES_LENGTH = 400


def describe_past_work(context: CopilotContext, draft: AnswerDraft, match: PastWork) -> str:
    work_order = match.work_order
    text = quote_text(work_order.title)
    if context.asset and work_order.asset_id and not match.is_current_asset:
        text += ", on another asset,"
    text += " was closed"
    if work_order.completed_at:
        text += f" on {format_date(work_order.completed_at, context.timezones[work_order.site_id])}"
    notes = (work_order.completion_notes or "").strip()
    text += (
        f" with the note: {quote_text(truncate_text(notes, MAX_NOTES_LENGTH))}"
        if notes
        else " without notes."
    )
    return f"{text} {draft.cite_source(match.source)}"


def summarise_matches(context: CopilotContext, history: WorkHistory) -> str:
    qualifier = "at least " if history.is_truncated else ""
    if same_count := history.asset_similarities.count("same"):
        frequency = "once" if same_count == 1 else f"{same_count} times"
        return f"This has come up **{qualifier}{frequency}** on this asset."
    if fault_count := history.asset_similarities.count("same_fault"):
        job_count = format_count(fault_count, "job")
        return f"This asset has had **{qualifier}{job_count}** for the same kind of fault."
    if any(match.similarity == "same" for match in history.matches):
        return (
            "I found this elsewhere, but not on this asset." if context.asset else "This has come up before."
        )
    return "I found no exact match, only related work."


def write_history(
    context: CopilotContext, draft: AnswerDraft, query: SearchQuery, history: WorkHistory
) -> None:
    """List every match as a source, and quote the best two whose notes differ."""
    for match in history.matches:
        draft.cite_source(match.source)
    similar_matches = [match for match in history.matches if match.similarity != "related"]
    # The summary is about the current asset, so that asset's best match follows it.
    first_match = max(similar_matches, key=lambda match: match.is_current_asset, default=history.matches[0])
    draft.add_paragraph(summarise_matches(context, history), describe_past_work(context, draft, first_match))
    # A job on another asset is a second precedent only if both its component and its fault were compared.
    is_specific = query.names_subject and query.names_fault
    for match in (match for match in history.matches if match.is_current_asset or is_specific):
        notes = match.work_order.completion_notes
        if match.similarity == "same" and notes and notes != first_match.work_order.completion_notes:
            draft.add_paragraph(describe_past_work(context, draft, match))
            break


def write_recent_work(context: CopilotContext, draft: AnswerDraft, history: WorkHistory) -> None:
    draft.add_paragraph(
        "Describe the fault and I will look for it. This is the latest work on this asset:",
        describe_past_work(context, draft, history.matches[0]),
    )
    for match in history.matches:
        draft.cite_source(match.source)
