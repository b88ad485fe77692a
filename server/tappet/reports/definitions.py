"""The definition of each measure."""

from collections.abc import Callable
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import Double, case, cast, func, literal, select

from tappet.models.inspections import InspectionRun
from tappet.models.inventory import PartUsage
from tappet.models.schedules import Schedule, ScheduleOccurrence
from tappet.models.work_orders import CLOSED_STATUSES, TimeEntry, WorkOrder
from tappet.reports.measure import NO_ID, Measure, combine_measures
from tappet.reports.schemas import MeasureName
from tappet.reports.scope import Column, ReportScope

ON_TIME_TOLERANCE_PER_INTERVAL_DAY = timedelta(days=0.1)
PLANNED_TYPE = "preventive"
BACKLOG_AGE_LIMITS = {"week": timedelta(days=7), "month": timedelta(days=30), "quarter": timedelta(days=90)}


def convert_to_hours(interval: Column) -> Column:
    return func.date_part("epoch", interval, type_=Double) / 3600


ENTRY_HOURS = convert_to_hours(TimeEntry.ended_at - TimeEntry.started_at)


def define_created(scope: ReportScope) -> Measure:
    return Measure(literal(1), WorkOrder.created_at, [WorkOrder.org_id == scope.org_id])


def define_completed(scope: ReportScope) -> Measure:
    return Measure(literal(1), WorkOrder.completed_at, [WorkOrder.org_id == scope.org_id])


def define_downtime(scope: ReportScope) -> Measure:
    completed = define_completed(scope).restrict_rows(WorkOrder.downtime_minutes.is_not(None))
    return replace(completed, value=cast(WorkOrder.downtime_minutes, Double) / 60)


def define_repair_time(scope: ReportScope) -> Measure:
    """Imported history with one date has completed_at equal to started_at, so its duration is unknown."""
    failures = define_completed(scope).restrict_rows(
        WorkOrder.is_failure, WorkOrder.completed_at > WorkOrder.started_at
    )
    return replace(failures, value=convert_to_hours(WorkOrder.completed_at - WorkOrder.started_at))


def define_hours(_scope: ReportScope) -> Measure:
    return Measure(
        ENTRY_HOURS,
        TimeEntry.started_at,
        [TimeEntry.ended_at.is_not(None)],
        work_order_id=TimeEntry.work_order_id,
        site_id=TimeEntry.work_order_site_id,
        asset_id=TimeEntry.work_order_asset_id,
        member_id=TimeEntry.user_id,
        category=TimeEntry.work_order_type,
        group_key=TimeEntry.user_id,
    )


def define_planned_hours(scope: ReportScope) -> Measure:
    return define_hours(scope).restrict_rows(TimeEntry.work_order_type == PLANNED_TYPE)


def define_cost(scope: ReportScope) -> Measure:
    """There is one row per part usage, time entry and imported cost, unless its value is zero or unknown."""
    parts = Measure(
        cast(PartUsage.qty * PartUsage.unit_cost, Double),
        PartUsage.work_order_completed_at,
        [PartUsage.qty != 0, PartUsage.unit_cost != 0],
        work_order_id=PartUsage.work_order_id,
        site_id=PartUsage.work_order_site_id,
        asset_id=PartUsage.work_order_asset_id,
        category=literal("parts"),
    )
    imported = replace(
        define_completed(scope).restrict_rows(WorkOrder.imported_cost != 0),
        value=cast(WorkOrder.imported_cost, Double),
        category=literal("imported"),
    )
    if not scope.hourly_rate:
        return combine_measures(parts, imported)
    labour = replace(
        define_hours(scope).restrict_rows(TimeEntry.ended_at != TimeEntry.started_at),
        value=ENTRY_HOURS * float(scope.hourly_rate),
        occurred_at=TimeEntry.work_order_completed_at,
        category=literal("labour"),
    )
    return combine_measures(parts, labour, imported)


def define_backlog(scope: ReportScope) -> Measure:
    age = case(
        *((WorkOrder.created_at > scope.now - limit, key) for key, limit in BACKLOG_AGE_LIMITS.items()),
        else_="older",
    )
    unfinished = define_created(scope).restrict_rows(WorkOrder.status.not_in(CLOSED_STATUSES))
    return replace(unfinished, group_key=age, has_period=False)


def define_overdue(scope: ReportScope) -> Measure:
    return define_backlog(scope).restrict_rows(WorkOrder.due_at < scope.now)


def define_on_time(scope: ReportScope) -> Measure:
    """The value is 100 for an occurrence done by its deadline and 0 otherwise.

    An unfinished occurrence whose deadline has not passed is undecided, so it is left out.
    """
    tolerance = literal(ON_TIME_TOLERANCE_PER_INTERVAL_DAY).op("*")(ScheduleOccurrence.interval_days)
    deadline = ScheduleOccurrence.due_at + tolerance
    completed_at = ScheduleOccurrence.work_order_completed_at
    schedule_title = select(Schedule.title).where(Schedule.id == ScheduleOccurrence.schedule_id)
    return Measure(
        case((completed_at <= deadline, 100), else_=0),
        ScheduleOccurrence.due_at,
        [
            ScheduleOccurrence.org_id == scope.org_id,
            ScheduleOccurrence.interval_days.is_not(None),
            ScheduleOccurrence.is_missed | completed_at.is_not(None) | (deadline < scope.now),
        ],
        work_order_id=ScheduleOccurrence.work_order_id,
        site_id=ScheduleOccurrence.site_id,
        asset_id=ScheduleOccurrence.asset_id,
        group_key=ScheduleOccurrence.asset_id,
        own_title=func.coalesce(schedule_title.scalar_subquery(), "Deleted schedule"),
    )


def define_inspections(scope: ReportScope) -> Measure:
    return Measure(
        case((InspectionRun.result == "pass", 100), else_=0),
        InspectionRun.at,
        [InspectionRun.org_id == scope.org_id, InspectionRun.voided_at.is_(None)],
        work_order_id=NO_ID,
        site_id=InspectionRun.site_id,
        asset_id=InspectionRun.asset_id,
        member_id=InspectionRun.by_user_id,
        group_key=InspectionRun.asset_id,
        inspection_run_id=InspectionRun.id,
        own_title=InspectionRun.template_name,
    )


MEASURE_DEFINITIONS: dict[MeasureName, Callable[[ReportScope], Measure]] = {
    "on_time": define_on_time,
    "planned_hours": define_planned_hours,
    "hours": define_hours,
    "repair_time": define_repair_time,
    "downtime": define_downtime,
    "created": define_created,
    "completed": define_completed,
    "backlog": define_backlog,
    "overdue": define_overdue,
    "cost": define_cost,
    "inspections": define_inspections,
}
