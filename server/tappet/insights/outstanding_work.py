"""Finds work that should have happened by now."""

from collections.abc import Iterator
from datetime import timedelta
from itertools import groupby

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from tappet.evidence.actions import build_open_source_action
from tappet.evidence.formatting import format_date, quote_text
from tappet.evidence.sources import build_inspection_source, build_work_order_source
from tappet.insights.schemas import Insight
from tappet.insights.scope import IS_UNFINISHED_WORK, SOURCE_COLUMNS_ONLY, InsightScope
from tappet.models.inspections import InspectionRun
from tappet.models.work_orders import WorkOrder

INSPECTION_LOOKBACK = timedelta(days=400)
MAX_SOURCE_COUNT = 10


def find_overdue_preventive_work(scope: InsightScope) -> Iterator[Insight]:
    rows = scope.session.execute(
        select(WorkOrder, WorkOrder.asset_id, WorkOrder.due_at)
        .where(
            scope.build_filter(WorkOrder, WorkOrder.asset_id),
            IS_UNFINISHED_WORK,
            WorkOrder.type == "preventive",
            WorkOrder.due_at < scope.now,
        )
        .order_by(WorkOrder.asset_id, WorkOrder.due_at)
        .options(SOURCE_COLUMNS_ONLY)
    )
    for asset_id, group in groupby(rows, key=lambda row: row.asset_id):
        overdue = list(group)
        oldest = overdue[0]
        timezone = scope.timezones[oldest.WorkOrder.site_id]
        sources = [build_work_order_source(row.WorkOrder, timezone) for row in overdue[:MAX_SOURCE_COUNT]]
        evidence = f"{quote_text(oldest.WorkOrder.title)} was due on {format_date(oldest.due_at, timezone)}."
        if len(overdue) > 1:
            evidence += f" It is the oldest of {len(overdue)} overdue jobs."
        yield Insight(
            kind="overdue_preventive_work",
            asset_id=asset_id,
            evidence=evidence,
            sources=sources,
            action=build_open_source_action("Open the work order", sources[0]),
        )


def find_unresolved_inspections(scope: InsightScope) -> Iterator[Insight]:
    """Find failed runs that have neither a follow-up nor a later run of the same template."""
    later_run = aliased(InspectionRun)
    has_later_run = exists().where(
        later_run.template_id == InspectionRun.template_id,
        later_run.asset_id == InspectionRun.asset_id,
        later_run.at > InspectionRun.at,
        later_run.voided_at.is_(None),
    )
    rows = scope.session.execute(
        select(InspectionRun, InspectionRun.asset_id)
        .where(
            scope.build_filter(InspectionRun, InspectionRun.asset_id),
            InspectionRun.at >= scope.now - INSPECTION_LOOKBACK,
            InspectionRun.result == "fail",
            InspectionRun.follow_up_work_order_id.is_(None),
            InspectionRun.voided_at.is_(None),
            ~has_later_run,
        )
        .order_by(InspectionRun.at)
    )
    for row in rows:
        run = row.InspectionRun
        timezone = scope.timezones[run.site_id]
        source = build_inspection_source(run, timezone)
        failed_labels = [
            item["label"] for item, result in zip(run.items, run.results, strict=True) if result["isFailed"]
        ]
        yield Insight(
            kind="unresolved_inspection",
            asset_id=row.asset_id,
            evidence=(
                f"{run.template_name} failed on {format_date(run.at, timezone)} "
                f"at {quote_text('; '.join(failed_labels))}."
            ),
            sources=[source],
            action=build_open_source_action("Review and follow up", source),
        )
