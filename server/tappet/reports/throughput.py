"""Counts created and completed work orders in each interval of the report's period."""

from datetime import date, timedelta
from math import ceil

from sqlalchemy import func
from sqlalchemy.orm import Session

from tappet.reports.definitions import define_completed, define_created
from tappet.reports.measure import Measure
from tappet.reports.schemas import ThroughputInterval
from tappet.reports.scope import ReportScope

MAX_INTERVAL_COUNT = 14


def choose_interval_days(day_count: int) -> int:
    """Choose one day, or the fewest whole weeks that give at most MAX_INTERVAL_COUNT intervals."""
    return 1 if day_count <= MAX_INTERVAL_COUNT else 7 * ceil(day_count / (7 * MAX_INTERVAL_COUNT))


def list_throughput(session: Session, scope: ReportScope, interval_days: int) -> list[ThroughputInterval]:
    """Intervals count back from scope.end_date, so only the first can be shorter."""
    offsets = reversed(range(interval_days - 1, scope.day_count + interval_days - 1, interval_days))
    start_dates = [max(scope.start_date, scope.end_date - timedelta(days=offset)) for offset in offsets]
    created_counts = count_by_interval(session, scope, define_created(scope), start_dates)
    completed_counts = count_by_interval(session, scope, define_completed(scope), start_dates)
    return [
        ThroughputInterval(
            start_date=start_date,
            created_count=created_counts.get(index, 0),
            completed_count=completed_counts.get(index, 0),
        )
        for index, start_date in enumerate(start_dates)
    ]


def count_by_interval(
    session: Session, scope: ReportScope, measure: Measure, start_dates: list[date]
) -> dict[int, int]:
    index = scope.build_interval_index(measure.site_id, measure.occurred_at, start_dates)
    query = measure.select_rows(scope, index.label("interval_index"), func.count()).group_by("interval_index")
    return dict(session.execute(query).all())
