"""Finds the completed work orders that resemble a question."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import ColumnElement, true

from tappet.copilot.context import CopilotContext
from tappet.copilot.retrieval import (
    MAX_CANDIDATE_COUNT,
    MIN_SAME_PROBLEM_COVERAGE,
    build_current_asset_filter,
    search_evidence,
)
from tappet.evidence.schemas import Source
from tappet.evidence.sources import build_work_order_source
from tappet.models.assets import Asset
from tappet.models.search import SearchEntry
from tappet.models.work_orders import WorkOrder
from tappet.search.query import SearchQuery
from tappet.search.ranking import SearchHit

# "same": the component and the fault match. "same_fault": only the kind of fault does.
Similarity = Literal["same", "same_fault", "related"]

MAX_MATCH_COUNT = 5
MIN_RELATED_COVERAGE = 0.33
MIN_CURRENT_ASSET_COVERAGE = 0.21


@dataclass(frozen=True)
class PastWork:
    work_order: WorkOrder
    source: Source
    similarity: Similarity
    is_current_asset: bool


@dataclass(frozen=True)
class WorkHistory:
    # Best first.
    matches: list[PastWork]
    # The similarity of each match on the current asset, including those beyond MAX_MATCH_COUNT.
    asset_similarities: list[Similarity]

    @property
    def is_truncated(self) -> bool:
        return len(self.asset_similarities) == MAX_CANDIDATE_COUNT


def classify_hit(query: SearchQuery, hit: SearchHit) -> Similarity:
    if hit.matches_fault and hit.matches_subject and hit.coverage >= MIN_SAME_PROBLEM_COVERAGE:
        return "same"
    return "same_fault" if query.names_fault and hit.matches_fault else "related"


def build_past_work(context: CopilotContext, work_order: WorkOrder, similarity: Similarity) -> PastWork:
    is_current_asset = context.is_current_asset(work_order.asset_id)
    other_asset = None if is_current_asset else context.find_record(Asset, work_order.asset_id)
    source = build_work_order_source(
        work_order,
        context.timezones[work_order.site_id],
        asset_name=other_asset.name if other_asset else None,
    )
    return PastWork(work_order, source, similarity, is_current_asset)


def search_work_orders(
    context: CopilotContext, query: SearchQuery, min_coverage: float, asset_filter: ColumnElement[bool]
) -> list[SearchHit]:
    is_other_record = SearchEntry.record_id != context.work_order.id if context.work_order else true()
    return search_evidence(context, query, ["work_order"], min_coverage, asset_filter, is_other_record)


def search_other_assets(
    context: CopilotContext, query: SearchQuery, *, has_asset_match: bool
) -> list[SearchHit]:
    """Search for full matches, and for partial ones only if there are too few, because that is slower."""
    is_elsewhere = build_current_asset_filter(context).is_not(True)
    full_hits = search_work_orders(context, query, MIN_SAME_PROBLEM_COVERAGE, is_elsewhere)
    if has_asset_match or len(full_hits) >= MAX_MATCH_COUNT:
        return full_hits
    hits = search_work_orders(context, query, MIN_RELATED_COVERAGE, is_elsewhere)
    return [hit for hit in hits if hit.matches_subject or hit in full_hits]


def find_work_history(context: CopilotContext, query: SearchQuery, *, is_newest_first: bool) -> WorkHistory:
    """Find the same problem on the current asset, then fill up with the best of all other matches."""
    is_current_asset = build_current_asset_filter(context)
    asset_hits = search_work_orders(context, query, MIN_CURRENT_ASSET_COVERAGE, is_current_asset)
    hits = [hit for hit in asset_hits if classify_hit(query, hit) == "same"]
    if is_newest_first:
        hits.sort(
            key=lambda hit: hit.entry.occurred_at.timestamp() if hit.entry.occurred_at else 0, reverse=True
        )
    if len(hits) < MAX_MATCH_COUNT:
        other_hits = search_other_assets(context, query, has_asset_match=bool(hits))
        candidates = [hit for hit in asset_hits if hit not in hits] + other_hits
        hits += sorted(candidates, key=lambda hit: hit.score, reverse=True)
    matches = [
        build_past_work(context, work_order, classify_hit(query, hit))
        for hit in hits[:MAX_MATCH_COUNT]
        if (work_order := context.find_record(WorkOrder, hit.entry.record_id))
    ]
    return WorkHistory(matches, [classify_hit(query, hit) for hit in asset_hits])


def list_recent_work(context: CopilotContext) -> WorkHistory:
    if context.asset is None:
        return WorkHistory([], [])
    work_orders = context.session.scalars(context.select_asset_history(context.asset).limit(MAX_MATCH_COUNT))
    return WorkHistory([build_past_work(context, work_order, "related") for work_order in work_orders], [])
