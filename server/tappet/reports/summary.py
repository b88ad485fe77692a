from sqlalchemy import func
from sqlalchemy.orm import Session

from tappet.reports import definitions
from tappet.reports.breakdown import read_breakdown
from tappet.reports.schemas import Comparison, CostGroup, ReportGroup, ReportResponse
from tappet.reports.scope import ReportScope
from tappet.reports.throughput import choose_interval_days, list_throughput
from tappet.reports.totals import compare_means, read_category_sums, read_sum


def build_report(session: Session, scope: ReportScope) -> ReportResponse:
    """A figure of the current period is the total of its chart or breakdown, which spares a second scan."""
    previous_period = scope.previous_period
    created = definitions.define_created(scope)
    completed = definitions.define_completed(scope)
    downtime = definitions.define_downtime(scope)
    cost = definitions.define_cost(scope)
    hours = definitions.define_hours(scope)

    interval_days = choose_interval_days(scope.day_count)
    throughput = list_throughput(session, scope, interval_days)
    downtime_by_asset = read_breakdown(session, scope, downtime)
    cost_by_asset = read_breakdown(
        session, scope, cost, parts_cost="parts", labour_cost="labour", imported_cost="imported"
    )
    hours_by_member = read_breakdown(session, scope, hours)
    hours_by_type = read_category_sums(session, scope, hours)
    previous_hours_by_type = read_category_sums(session, previous_period, hours)

    return ReportResponse(
        on_time_percent=compare_means(session, scope, definitions.define_on_time(scope)),
        planned_percent=Comparison(
            value=compute_planned_percent(hours_by_type),
            previous_value=compute_planned_percent(previous_hours_by_type),
        ),
        mean_repair_hours=compare_means(session, scope, definitions.define_repair_time(scope)),
        downtime_hours=Comparison(
            value=downtime_by_asset.total, previous_value=read_sum(session, previous_period, downtime)
        ),
        inspection_pass_percent=compare_means(session, scope, definitions.define_inspections(scope)),
        cost=Comparison(value=cost_by_asset.total, previous_value=read_sum(session, previous_period, cost)),
        worked_hours=Comparison(
            value=hours_by_member.total,
            previous_value=sum(previous_hours_by_type.values()) if previous_hours_by_type else None,
        ),
        created_count=Comparison(
            value=sum(interval.created_count for interval in throughput) or None,
            previous_value=read_sum(session, previous_period, created),
        ),
        completed_count=Comparison(
            value=sum(interval.completed_count for interval in throughput) or None,
            previous_value=read_sum(session, previous_period, completed),
        ),
        overdue_count=int(read_sum(session, scope, definitions.define_overdue(scope)) or 0),
        interval_days=interval_days,
        throughput=throughput,
        downtime_by_asset=[ReportGroup.model_validate(row) for row in downtime_by_asset.groups],
        cost_by_asset=[CostGroup.model_validate(row) for row in cost_by_asset.groups],
        hours_by_member=[ReportGroup.model_validate(row) for row in hours_by_member.groups],
        backlog_by_age=list_backlog_groups(session, scope),
    )


def compute_planned_percent(hours_by_type: dict[str, float]) -> float | None:
    total_hours = sum(hours_by_type.values())
    return 100 * hours_by_type.get(definitions.PLANNED_TYPE, 0) / total_hours if total_hours else None


def list_backlog_groups(session: Session, scope: ReportScope) -> list[ReportGroup]:
    backlog = definitions.define_backlog(scope)
    query = backlog.select_rows(scope, backlog.group_key.label("age"), func.count()).group_by("age")
    return [ReportGroup(key=age, name=None, value=count) for age, count in session.execute(query)]
