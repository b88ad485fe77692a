from dataclasses import dataclass, replace
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from tappet.copilot.context import CopilotContext
from tappet.copilot.draft import AnswerDraft
from tappet.copilot.retrieval import search_evidence
from tappet.copilot.work_history import PastWork
from tappet.evidence.formatting import format_quantity_with_unit
from tappet.evidence.sources import build_part_source
from tappet.inventory.formatting import format_quantity
from tappet.models.inventory import Part, PartUsage, StockLevel
from tappet.search.query import SearchQuery

MAX_PART_COUNT = 6
MAX_NAMED_PART_COUNT = 3
MIN_NAME_COVERAGE = 0.5


@dataclass(frozen=True)
class RelevantPart:
    part: Part
    qty: Decimal = Decimal(1)
    used_in: PastWork | None = None


def find_used_parts(context: CopilotContext, matches: list[PastWork]) -> list[RelevantPart]:
    """Find the parts that matches used, each with the best match that used it."""
    parts: dict[UUID, RelevantPart] = {}
    for match in matches:
        rows = context.session.execute(
            select(Part, func.sum(PartUsage.qty))
            .join(PartUsage)
            .where(PartUsage.work_order_id == match.work_order.id, PartUsage.qty > 0, ~Part.is_archived)
            .group_by(Part.id)
            .order_by(Part.name)
        )
        for part, qty in rows:
            parts.setdefault(part.id, RelevantPart(part, qty, match))
    return list(parts.values())


def find_named_parts(context: CopilotContext, query: SearchQuery) -> list[Part]:
    """Find the parts whose name or SKU best matches the components that query names."""
    subject_query = replace(
        query, clauses=[clause for clause in query.clauses if clause.token.role == "subject"]
    )
    hits = search_evidence(context, subject_query, ["part"], MIN_NAME_COVERAGE)
    best_coverage = max((hit.coverage for hit in hits), default=0)
    best_hits = [hit for hit in hits if hit.coverage == best_coverage]
    return [part for hit in best_hits if (part := context.find_record(Part, hit.entry.record_id))]


def merge_parts(used_parts: list[RelevantPart], named_parts: list[Part]) -> list[RelevantPart]:
    """List the used parts, named ones first. Other named parts are listed only if no used part is named."""
    if any(used.part in named_parts for used in used_parts):
        return sorted(used_parts, key=lambda used: used.part not in named_parts)
    return [*map(RelevantPart, named_parts[:MAX_NAMED_PART_COUNT]), *used_parts]


def describe_stock(context: CopilotContext, part: Part) -> str:
    levels = context.session.scalars(
        select(StockLevel).where(StockLevel.part_id == part.id, StockLevel.qty > 0)
    ).all()
    for level in levels:
        if level.site_id == context.site_id:
            location = f", in bin {level.bin_location}" if level.bin_location else ""
            return f"**{format_quantity_with_unit(level.qty, part.unit)} in stock** at this site{location}."
    if levels:
        total_qty = sum((level.qty for level in levels), Decimal(0))
        total_text = format_quantity_with_unit(total_qty, part.unit)
        return f"**none in stock** at this site, {total_text} at other sites."
    return "**none in stock**."


def write_parts(context: CopilotContext, draft: AnswerDraft, parts: list[RelevantPart]) -> None:
    if not parts:
        draft.add_paragraph("I found no part for this in the inventory or on earlier work orders.")
    for relevant in parts[:MAX_PART_COUNT]:
        part = relevant.part
        sentences = [
            f"{part.name}: {describe_stock(context, part)}",
            draft.cite_source(build_part_source(part)),
        ]
        if relevant.used_in:
            sentences += [
                f"#{relevant.used_in.work_order.number} used {format_quantity(relevant.qty)}.",
                draft.cite_source(relevant.used_in.source),
            ]
        draft.add_paragraph(*sentences)
