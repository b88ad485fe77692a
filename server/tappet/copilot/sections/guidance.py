"""Quotes instructions, documents, inspection findings and safety text."""

from sqlalchemy import func, select

from tappet.copilot.context import CopilotContext
from tappet.copilot.draft import AnswerDraft
from tappet.copilot.retrieval import Passage, build_asset_text_source
from tappet.copilot.work_history import PastWork
from tappet.evidence.formatting import MAX_QUOTATION_LENGTH, quote_text
from tappet.models.assets import Asset


def format_passage_introduction(passage: Passage) -> str:
    owner = "" if passage.is_current_asset else " for another asset"
    match passage.source.type:
        case "document":
            return f"Page {passage.source.page_number} of {quote_text(passage.source.title)}{owner} says:"
        case "inspection_run":
            return "An inspection found:" if passage.is_current_asset else "An inspection elsewhere found:"
        case "work_order":
            return f"The checklist of an earlier job{owner} was:"
        case "safety":
            return f"The safety protocols{owner} say:"
        case _:
            return f"The instructions{owner} say:"


def write_passage(draft: AnswerDraft, passage: Passage) -> None:
    sentences = [
        format_passage_introduction(passage),
        quote_text(passage.text),
        draft.cite_source(passage.source),
    ]
    if len(passage.text.strip()) > MAX_QUOTATION_LENGTH:
        sentences.append("**Open the source to read the rest.**")
    draft.add_paragraph(*sentences)


def get_instructions(context: CopilotContext) -> list[Passage]:
    asset = context.asset
    if asset is None or not asset.instructions.strip():
        return []
    return [
        Passage(asset.instructions, build_asset_text_source(asset, "instructions"), is_current_asset=True)
    ]


def find_earlier_checklist(matches: list[PastWork]) -> list[Passage]:
    for match in matches:
        if match.similarity == "same" and match.work_order.checklist:
            steps = "\n".join(
                f"{number}. {item.text}" for number, item in enumerate(match.work_order.checklist, 1)
            )
            return [Passage(steps, match.source, match.is_current_asset)]
    return []


def find_safety_asset(context: CopilotContext) -> Asset | None:
    """Find the current asset if it has safety text, or else one of the same model that has."""
    asset = context.asset
    if asset is None or asset.safety.strip():
        return asset
    if not asset.model:
        return None
    return context.session.scalar(
        select(Asset)
        .where(
            Asset.org_id == asset.org_id,
            Asset.site_id.in_(context.timezones),
            func.lower(Asset.model) == func.lower(asset.model),
            Asset.safety.regexp_match(r"\S"),
        )
        .order_by(Asset.code)
        .limit(1)
    )


def write_safety(context: CopilotContext, draft: AnswerDraft) -> None:
    asset = find_safety_asset(context)
    if asset is None or asset is not context.asset:
        draft.add_paragraph(
            "No safety protocols are recorded for this equipment. Ask your manager before you start."
        )
    if asset:
        write_passage(
            draft, Passage(asset.safety, build_asset_text_source(asset, "safety"), asset is context.asset)
        )
