from collections.abc import Callable
from datetime import date, timedelta
from math import ceil
from typing import Any, TypeVar

from sqlalchemy import func, null, select
from sqlalchemy.orm import Session

from tappet.models.assets import Asset
from tappet.models.organisations import Member
from tappet.reports.measures import MEASURES, format_group_key
from tappet.reports.schemas import (
    Comparison,
    CostGroup,
    MeasureName,
    ReportGroup,
    ReportResponse,
    ThroughputInterval,
)
from tappet.reports.scope import Column, ReportScope

GroupT = TypeVar("GroupT", bound=ReportGroup)

MAX_GROUP_COUNT = 50
MAX_INTERVAL_COUNT = 14
COST_KINDS = ("parts", "labour", "imported")


def build_report(session: Session, scope: ReportScope) -> ReportResponse:
    def compare_periods(measure: MeasureName, aggregate: Callable[[Any], Column]) -> Comparison:
        values = [
            session.scalar(select(aggregate(MEASURES[measure](period).subquery().c.value)))
            for period in (scope, scope.get_previous_period())
        ]
        return Comparison(value=values[0], previous_value=values[1])

    worked_hours = compare_periods("hours", func.sum)
    planned_hours = compare_periods("planned_hours", func.sum)
    interval_days = choose_interval_days(scope.day_count)
    return ReportResponse(
        on_time_percent=compare_periods("on_time", func.avg),
        planned_percent=Comparison(
            value=compute_percent(planned_hours.value, worked_hours.value),
            previous_value=compute_percent(planned_hours.previous_value, worked_hours.previous_value),
        ),
        mean_repair_hours=compare_periods("repair_time", func.avg),
        downtime_hours=compare_periods("downtime", func.sum),
        inspection_pass_percent=compare_periods("inspections", func.avg),
        cost=compare_periods("cost", func.sum),
        worked_hours=worked_hours,
        created_count=compare_periods("created", func.sum),
        completed_count=compare_periods("completed", func.sum),
        overdue_count=session.scalars(
            select(func.count()).select_from(MEASURES["overdue"](scope).subquery())
        ).one(),
        interval_days=interval_days,
        throughput=list_throughput(session, scope, interval_days),
        downtime_by_asset=list_groups(session, scope, "downtime", ReportGroup),
        cost_by_asset=list_groups(session, scope, "cost", CostGroup),
        hours_by_member=list_groups(session, scope, "hours", ReportGroup),
        backlog_by_age=list_groups(session, scope, "backlog", ReportGroup),
    )


def compute_percent(part: float | None, total: float | None) -> float | None:
    return 100 * (part or 0) / total if total else None


def choose_interval_days(day_count: int) -> int:
    """Choose one day, or the fewest whole weeks that give at most MAX_INTERVAL_COUNT intervals."""
    return 1 if day_count <= MAX_INTERVAL_COUNT else 7 * ceil(day_count / (7 * MAX_INTERVAL_COUNT))


def list_throughput(session: Session, scope: ReportScope, interval_days: int) -> list[ThroughputInterval]:
    """Intervals count back from scope.end_date, so only the first can be shorter."""
    offsets = reversed(range(interval_days - 1, scope.day_count + interval_days - 1, interval_days))
    start_dates = [max(scope.start_date, scope.end_date - timedelta(days=offset)) for offset in offsets]
    created_counts = count_by_interval(session, scope, "created", start_dates)
    completed_counts = count_by_interval(session, scope, "completed", start_dates)
    return [
        ThroughputInterval(
            start_date=start_date,
            created_count=created_counts.get(index, 0),
            completed_count=completed_counts.get(index, 0),
        )
        for index, start_date in enumerate(start_dates)
    ]


def count_by_interval(
    session: Session, scope: ReportScope, measure: MeasureName, start_dates: list[date]
) -> dict[int, int]:
    rows = MEASURES[measure](scope).subquery()
    index = scope.build_interval_index(rows.c.site_id, rows.c.occurred_at, start_dates).label(
        "interval_index"
    )
    query = select(index, func.count()).select_from(rows).group_by("interval_index")
    return dict(session.execute(query).all())


def select_group_name(measure: MeasureName, group_key: Column) -> Column:
    if measure == "backlog":
        return null()
    if measure == "hours":
        return select(Member.display_name).where(Member.id == group_key).scalar_subquery()
    return select(Asset.name).where(Asset.id == group_key).scalar_subquery()


def list_groups(
    session: Session, scope: ReportScope, measure: MeasureName, schema: type[GroupT]
) -> list[GroupT]:
    """List the largest group totals of measure."""
    rows = MEASURES[measure](scope).subquery()
    total = func.sum(rows.c.value)
    kind_totals = [
        total.filter(rows.c.cost_kind == kind).label(f"{kind}_cost")
        for kind in COST_KINDS
        if measure == "cost"
    ]
    groups = (
        select(rows.c.group_key, total.label("value"), *kind_totals)
        .group_by(rows.c.group_key)
        .having(total != 0)
        .order_by(total.desc(), rows.c.group_key)
        .limit(MAX_GROUP_COUNT)
        .subquery()
    )
    query = select(
        groups,
        format_group_key(groups.c.group_key).label("key"),
        select_group_name(measure, groups.c.group_key).label("name"),
    )
    return [schema.model_validate(row) for row in session.execute(query.order_by(groups.c.value.desc()))]
