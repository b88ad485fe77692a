from collections.abc import Iterator, Sequence
from datetime import timedelta

from sqlalchemy import func, select

from tappet.evidence.actions import build_create_work_order_action
from tappet.evidence.formatting import format_count
from tappet.evidence.sources import build_work_order_source
from tappet.insights.schemas import Insight
from tappet.insights.scope import InsightScope
from tappet.insights.trends import MIN_FAILURE_COUNT, is_failure_rate_increasing
from tappet.models.assets import Asset
from tappet.models.work_orders import WorkOrder

LOOKBACK = timedelta(days=730)
MAX_FAILURE_COUNT = 250
SOURCE_COUNT = 5
# Work orders completed within this many days of each other record one failure.
MIN_INTERVAL_DAYS = 0.1


def merge_simultaneous_failures(failure_times: Sequence[float]) -> list[float]:
    merged_times: list[float] = []
    for time in sorted(failure_times):
        if not merged_times or time - merged_times[-1] >= MIN_INTERVAL_DAYS:
            merged_times.append(time)
    return merged_times


def format_mean_interval(times: Sequence[float]) -> str:
    days = (times[-1] - times[0]) / (len(times) - 1)
    return format_count(round(days), "day") if days >= 2 else format_count(round(days * 24), "hour")


def describe_failure_trend(failure_times: Sequence[float]) -> str | None:
    """Describe a rising failure rate, or return None. failure_times are in days relative to now."""
    times = merge_simultaneous_failures(failure_times)
    if not is_failure_rate_increasing(times, now=0):
        return None
    middle_index = (len(times) - 1) // 2
    recent_times = times[middle_index:]
    return (
        f"The last {len(recent_times)} failures were {format_mean_interval(recent_times)} apart on average. "
        f"Before that they were {format_mean_interval(times[: middle_index + 1])} apart."
    )


def find_failure_trends(scope: InsightScope) -> Iterator[Insight]:
    failures = scope.select_latest_work(
        WorkOrder.is_failure, lookback=LOOKBACK, min_count=MIN_FAILURE_COUNT, max_count=MAX_FAILURE_COUNT
    )
    rows = scope.session.execute(
        select(failures.c.asset_id, func.array_agg(failures.c.completed_at)).group_by(failures.c.asset_id)
    )
    for asset_id, completion_times in rows.all():
        if evidence := describe_failure_trend([scope.convert_to_days(time) for time in completion_times]):
            yield build_insight(scope, scope.session.get_one(Asset, asset_id), evidence)


def build_insight(scope: InsightScope, asset: Asset, evidence: str) -> Insight:
    failures = scope.session.scalars(
        select(WorkOrder)
        .where(
            WorkOrder.asset_id == asset.id,
            WorkOrder.site_id.in_(scope.timezones),
            WorkOrder.status == "done",
            WorkOrder.completed_at <= scope.now,
            WorkOrder.is_failure,
        )
        .order_by(WorkOrder.completed_at.desc())
        .limit(SOURCE_COUNT)
    )
    return Insight(
        kind="failure_trend",
        asset_id=asset.id,
        evidence=evidence,
        sources=[build_work_order_source(failure, scope.timezones[failure.site_id]) for failure in failures],
        action=build_create_work_order_action(
            site_id=asset.site_id,
            asset_id=asset.id,
            title="Find the root cause of repeated failures",
            description=evidence,
        ),
    )
