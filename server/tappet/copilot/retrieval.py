"""Finds the records that are evidence for a question. Each is read again, within the member's scope."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import ColumnElement, false

from tappet.copilot.context import CopilotContext
from tappet.evidence.schemas import Source
from tappet.evidence.sources import build_inspection_source
from tappet.models.assets import Asset, AssetDocument
from tappet.models.inspections import InspectionRun
from tappet.models.search import EntryType, SearchEntry
from tappet.search.query import SearchQuery
from tappet.search.ranking import SearchHit, build_same_model_filter, search_entries

MAX_CANDIDATE_COUNT = 50
MIN_SAME_PROBLEM_COVERAGE = 0.6
MIN_PASSAGE_COVERAGE = 0.5
MIN_CURRENT_ASSET_PASSAGE_COVERAGE = 0.32
ASSET_TEXT_TITLES = {"instructions": "Repair instructions", "safety": "Safety protocols"}


@dataclass(frozen=True)
class Passage:
    text: str
    source: Source
    is_current_asset: bool


def build_current_asset_filter(context: CopilotContext) -> ColumnElement[bool]:
    return SearchEntry.asset_id == context.asset.id if context.asset else false()


def search_evidence(
    context: CopilotContext,
    query: SearchQuery,
    entry_types: list[EntryType],
    min_coverage: float,
    *conditions: ColumnElement[bool],
) -> list[SearchHit]:
    hits = search_entries(
        context.session,
        context.actor,
        query,
        entry_types=entry_types,
        preferred_asset=context.asset,
        min_coverage=min_coverage,
        limit=MAX_CANDIDATE_COUNT,
        conditions=conditions,
    )
    return [hit for hit in hits if hit.coverage >= min_coverage]


def build_asset_text_source(asset: Asset, text_type: Literal["instructions", "safety"]) -> Source:
    return Source(type=text_type, id=asset.id, title=ASSET_TEXT_TITLES[text_type], subtitle=asset.name)


def find_passage_source(context: CopilotContext, entry: SearchEntry) -> Source | None:
    if entry.type == "inspection_run":
        run = context.find_record(InspectionRun, entry.record_id)
        return build_inspection_source(run, context.timezones[run.site_id]) if run else None
    asset = context.find_record(Asset, entry.asset_id)
    if asset is None:
        return None
    if entry.type == "instructions" or entry.type == "safety":
        return build_asset_text_source(asset, entry.type)
    document = context.session.get(AssetDocument, entry.record_id)
    if document is None:
        return None
    return Source(
        type="document",
        id=document.id,
        title=document.name,
        subtitle=f"Page {entry.page_number} · {asset.name}",
        asset_id=asset.id,
        page_number=entry.page_number,
    )


def search_other_passages(
    context: CopilotContext, query: SearchQuery, entry_types: list[EntryType]
) -> list[SearchHit]:
    # Another asset's safety text names the wrong isolation points.
    other_types: list[EntryType] = [entry_type for entry_type in entry_types if entry_type != "safety"]
    conditions: list[ColumnElement[bool]] = [build_current_asset_filter(context).is_not(True)]
    # A fault without a component, such as "hot", matches the manuals of unrelated machines.
    if context.asset and not query.names_subject:
        conditions.append(build_same_model_filter(context.asset))
    hits = search_evidence(context, query, other_types, MIN_PASSAGE_COVERAGE, *conditions)
    return [hit for hit in hits if hit.matches_subject]


def find_passages(
    context: CopilotContext, query: SearchQuery, entry_types: list[EntryType], *, limit: int
) -> list[Passage]:
    """Find the best passage, and further ones only if they concern the same asset and match as fully."""
    is_current_asset = build_current_asset_filter(context)
    asset_hits = search_evidence(
        context, query, entry_types, MIN_CURRENT_ASSET_PASSAGE_COVERAGE, is_current_asset
    )
    other_hits = search_other_passages(context, query, entry_types)
    hits = sorted(asset_hits + other_hits, key=lambda hit: hit.score, reverse=True)
    return [
        Passage(hit.entry.excerpt, source, context.is_current_asset(hit.entry.asset_id))
        for hit in hits[:limit]
        if hit.entry.asset_id == hits[0].entry.asset_id
        and hit.coverage >= min(hits[0].coverage, MIN_SAME_PROBLEM_COVERAGE)
        and (source := find_passage_source(context, hit.entry))
    ]
