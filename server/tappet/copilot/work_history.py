"""Finds the completed work orders that resemble a question."""

from dataclasses import dataclass
from typing import Literal

from sqlalchemy import ColumnElement, false, true

from tappet.copilot.context import CopilotContext
from tappet.copilot.retrieval import MAX_CANDIDATE_COUNT, MIN_SAME_PROBLEM_COVERAGE, search_evidence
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
MIN_COVERAGE = 0.3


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
    if hit.matches_fault and hit.coverage >= MIN_SAME_PROBLEM_COVERAGE:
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
    context: CopilotContext, query: SearchQuery, asset_filter: ColumnElement[bool]
) -> list[SearchHit]:
    is_other_record = SearchEntry.record_id != context.work_order.id if context.work_order else true()
    return search_evidence(context, query, ["work_order"], MIN_COVERAGE, asset_filter, is_other_record)


def find_work_history(context: CopilotContext, query: SearchQuery, *, is_newest_first: bool) -> WorkHistory:
    """Find the same problem on the current asset, then fill up with the best of all other matches."""
    is_current_asset = SearchEntry.asset_id == context.asset.id if context.asset else false()
    asset_hits = search_work_orders(context, query, is_current_asset)
    hits = [hit for hit in asset_hits if classify_hit(query, hit) == "same"]
    if is_newest_first:
        hits.sort(
            key=lambda hit: hit.entry.occurred_at.timestamp() if hit.entry.occurred_at else 0, reverse=True
        )
    if len(hits) < MAX_MATCH_COUNT:
        other_hits = search_work_orders(context, query, is_current_asset.is_not(True))
        same_hits = [hit for hit in other_hits if classify_hit(query, hit) == "same"]
        # A partial match on another asset is listed only when there is no full match.
        candidates = [hit for hit in asset_hits if hit not in hits] + (
            same_hits if hits or same_hits else other_hits
        )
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
