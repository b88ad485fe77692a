"""Finds a fault or a part that recurs in an asset's latest repairs."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from itertools import chain
from uuid import UUID

from sqlalchemy import func, or_, select

from tappet.evidence.actions import build_schedule_check_action
from tappet.evidence.formatting import quote_text
from tappet.evidence.sources import build_work_order_source
from tappet.insights.schemas import Insight, InsightKind
from tappet.insights.scope import SOURCE_COLUMNS_ONLY, InsightScope
from tappet.models.inventory import Part, PartUsage
from tappet.models.work_orders import WorkOrder
from tappet.search.analysis import extract_concepts
from tappet.search.similarity import FaultDescription, is_same_fault, parse_fault

LOOKBACK = timedelta(days=180)
EXAMINED_REPAIR_COUNT = 8
MIN_OCCURRENCE_COUNT = 3


@dataclass(frozen=True)
class Repair:
    id: UUID
    title: str
    fault: FaultDescription
    part_ids: list[UUID]


@dataclass(frozen=True)
class Recurrence:
    kind: InsightKind
    subject: str
    evidence: str
    repairs: Sequence[Repair]


def load_latest_repairs(scope: InsightScope) -> dict[UUID, list[Repair]]:
    """Load the repairs, newest first, of each asset that has at least MIN_OCCURRENCE_COUNT."""
    is_repair = or_(WorkOrder.type == "corrective", WorkOrder.is_failure)
    repairs = scope.select_latest_work(
        is_repair, lookback=LOOKBACK, min_count=MIN_OCCURRENCE_COUNT, max_count=EXAMINED_REPAIR_COUNT
    )
    part_ids = select(func.array_agg(PartUsage.part_id.distinct())).where(
        PartUsage.work_order_id == repairs.c.id, PartUsage.qty > 0
    )
    rows_by_asset = defaultdict(list)
    for row in scope.session.execute(
        select(
            repairs.c.id,
            repairs.c.asset_id,
            repairs.c.asset_name,
            repairs.c.title,
            part_ids.label("part_ids"),
        ).order_by(repairs.c.completed_at.desc())
    ):
        rows_by_asset[row.asset_id].append(row)

    # Titles repeat across a plant, so each is parsed once per request.
    parse_title = cache(parse_fault)
    repairs_by_asset = {}
    for asset_id, rows in rows_by_asset.items():
        # The words of the asset's name do not identify a component.
        name_concepts = extract_concepts(rows[0].asset_name)
        repairs_by_asset[asset_id] = [
            Repair(
                row.id, row.title, parse_title(row.title).exclude_subjects(name_concepts), row.part_ids or []
            )
            for row in rows
        ]
    return repairs_by_asset


def find_recurring_fault(repairs: Sequence[Repair]) -> Recurrence | None:
    groups = [[other for other in repairs if is_same_fault(repair.fault, other.fault)] for repair in repairs]
    matches = max(groups, key=len)
    if len(matches) < MIN_OCCURRENCE_COUNT:
        return None
    title = matches[0].title
    evidence = f"{len(matches)} of the last {len(repairs)} repairs were for {quote_text(title)}."
    return Recurrence("recurring_fault", title, evidence, matches)


def load_part_names(scope: InsightScope, repairs: Iterable[Repair]) -> dict[UUID, str]:
    """Load the name of each part that repairs used often enough to recur."""
    usage_counts = Counter(part_id for repair in repairs for part_id in repair.part_ids)
    part_ids = [part_id for part_id, count in usage_counts.items() if count >= MIN_OCCURRENCE_COUNT]
    rows = scope.session.execute(select(Part.id, Part.name).where(Part.id == func.any(part_ids)))
    return {row.id: row.name for row in rows}


def find_recurring_part(repairs: Sequence[Repair], part_names: dict[UUID, str]) -> Recurrence | None:
    groups = {
        part_id: [other for other in repairs if part_id in other.part_ids]
        for repair in repairs
        for part_id in repair.part_ids
    }
    part_id = max(groups, key=lambda candidate: len(groups[candidate]), default=None)
    if part_id is None or len(groups[part_id]) < MIN_OCCURRENCE_COUNT:
        return None
    name = part_names[part_id]
    evidence = f"{len(groups[part_id])} of the last {len(repairs)} repairs used {quote_text(name)}."
    return Recurrence("recurring_part", name, evidence, groups[part_id])


def find_recurrences(scope: InsightScope) -> Iterator[Insight]:
    recurrences: list[tuple[UUID, Recurrence]] = []
    repairs_by_asset = load_latest_repairs(scope)
    part_names = load_part_names(scope, chain.from_iterable(repairs_by_asset.values()))
    for asset_id, repairs in repairs_by_asset.items():
        if fault := find_recurring_fault(repairs):
            recurrences.append((asset_id, fault))
        part = find_recurring_part(repairs, part_names)
        if part and not (fault and all(repair in fault.repairs for repair in part.repairs)):
            recurrences.append((asset_id, part))

    cited_ids = [repair.id for _, recurrence in recurrences for repair in recurrence.repairs]
    cited_work_orders = (
        select(WorkOrder).where(WorkOrder.id == func.any(cited_ids)).options(SOURCE_COLUMNS_ONLY)
    )
    sources = {
        work_order.id: build_work_order_source(work_order, scope.timezones[work_order.site_id])
        for work_order in scope.session.scalars(cited_work_orders)
    }
    for asset_id, recurrence in recurrences:
        yield Insight(
            kind=recurrence.kind,
            asset_id=asset_id,
            evidence=recurrence.evidence,
            sources=[sources[repair.id] for repair in recurrence.repairs if repair.id in sources],
            action=build_schedule_check_action(asset_id, recurrence.subject),
        )
