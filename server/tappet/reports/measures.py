"""The definition of each measure, as a query with one row per contributing record.

A figure aggregates these rows and its record list shows them, so the two cannot disagree.
"""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from sqlalchemy import Double, Select, Text, Uuid, case, cast, func, literal, null, select

from tappet.models.inspections import InspectionRun
from tappet.models.inventory import PartUsage
from tappet.models.schedules import Schedule, ScheduleOccurrence
from tappet.models.work_orders import CLOSED_STATUSES, TimeEntry, WorkOrder
from tappet.reports.schemas import MeasureName
from tappet.reports.scope import Column, ReportScope

Measure = Select[*tuple[Any, ...]]

ON_TIME_TOLERANCE_PER_INTERVAL_DAY = timedelta(days=0.1)
BACKLOG_AGE_LIMITS = {"week": timedelta(days=7), "month": timedelta(days=30), "quarter": timedelta(days=90)}
NO_GROUP_KEY = "none"


def convert_to_hours(interval: Column) -> Column:
    return func.date_part("epoch", interval, type_=Double) / 3600


ENTRY_HOURS = convert_to_hours(TimeEntry.ended_at - TimeEntry.started_at)


def select_measure_columns(value: Column, occurred_at: Column, **overrides: Column) -> Measure:
    """Select the columns that every measure has. They describe a work order unless overridden."""
    columns: dict[str, Column] = {
        "record_id": WorkOrder.id,
        "number": WorkOrder.number,
        "title": WorkOrder.title,
        "site_id": WorkOrder.site_id,
        "asset_id": WorkOrder.asset_id,
        "member_id": cast(null(), Uuid),
        "group_key": WorkOrder.asset_id,
        "category": cast(null(), Text),
        "value": value,
        "occurred_at": occurred_at,
        **overrides,
    }
    return select(*(column.label(name) for name, column in columns.items()))


def select_work_orders(
    scope: ReportScope, value: Column, occurred_at: Column, **overrides: Column
) -> Measure:
    return select_measure_columns(value, occurred_at, **overrides).where(
        WorkOrder.org_id == scope.org_id, scope.build_period_condition(WorkOrder.site_id, occurred_at)
    )


def select_created(scope: ReportScope) -> Measure:
    return select_work_orders(scope, literal(1), WorkOrder.created_at)


def select_completed(scope: ReportScope) -> Measure:
    return select_work_orders(scope, literal(1), WorkOrder.completed_at)


def select_downtime(scope: ReportScope) -> Measure:
    hours = WorkOrder.downtime_minutes / 60.0
    return select_work_orders(scope, hours, WorkOrder.completed_at).where(
        WorkOrder.downtime_minutes.is_not(None)
    )


def select_repair_time(scope: ReportScope) -> Measure:
    """Imported history with one date has completed_at equal to started_at, so its duration is unknown."""
    hours = convert_to_hours(WorkOrder.completed_at - WorkOrder.started_at)
    return select_work_orders(scope, hours, WorkOrder.completed_at).where(
        WorkOrder.is_failure, WorkOrder.completed_at > WorkOrder.started_at
    )


def select_hours(scope: ReportScope) -> Measure:
    return (
        select_work_orders(
            scope,
            ENTRY_HOURS,
            TimeEntry.started_at,
            member_id=TimeEntry.user_id,
            group_key=TimeEntry.user_id,
            category=WorkOrder.type,
        )
        .join_from(WorkOrder, TimeEntry)
        .where(TimeEntry.ended_at.is_not(None))
    )


def select_planned_hours(scope: ReportScope) -> Measure:
    return select_hours(scope).where(WorkOrder.type == "preventive")


def select_cost(scope: ReportScope) -> Measure:
    """There is one row per part usage, time entry and imported cost."""
    labour_cost = ENTRY_HOURS * cast(literal(scope.hourly_rate), Double)
    parts = select_work_orders(
        scope, PartUsage.qty * PartUsage.unit_cost, WorkOrder.completed_at, category=literal("parts")
    )
    labour = select_work_orders(
        scope, labour_cost, WorkOrder.completed_at, member_id=TimeEntry.user_id, category=literal("labour")
    )
    imported = select_work_orders(
        scope, WorkOrder.imported_cost, WorkOrder.completed_at, category=literal("imported")
    )
    costs = (
        parts.join_from(WorkOrder, PartUsage)
        .union_all(labour.join_from(WorkOrder, TimeEntry), imported)
        .subquery()
    )
    return select(costs).where(costs.c.value != 0)


def select_backlog(scope: ReportScope) -> Measure:
    age = case(
        *((WorkOrder.created_at > scope.now - limit, key) for key, limit in BACKLOG_AGE_LIMITS.items()),
        else_="older",
    )
    return select_measure_columns(literal(1), WorkOrder.created_at, group_key=age).where(
        WorkOrder.org_id == scope.org_id,
        WorkOrder.site_id.in_(scope.site_ids),
        WorkOrder.status.not_in(CLOSED_STATUSES),
    )


def select_overdue(scope: ReportScope) -> Measure:
    return select_backlog(scope).where(WorkOrder.due_at < scope.now)


def select_on_time(scope: ReportScope) -> Measure:
    """The value is 100 for an occurrence done by its deadline and 0 otherwise.

    An unfinished occurrence whose deadline has not passed is undecided, so it is left out.
    """
    tolerance = literal(ON_TIME_TOLERANCE_PER_INTERVAL_DAY).op("*")(ScheduleOccurrence.interval_days)
    deadline = ScheduleOccurrence.due_at + tolerance
    return (
        select_measure_columns(
            case((WorkOrder.completed_at <= deadline, 100), else_=0),
            ScheduleOccurrence.due_at,
            title=func.coalesce(WorkOrder.title, Schedule.title, "Deleted schedule"),
            site_id=ScheduleOccurrence.site_id,
            asset_id=ScheduleOccurrence.asset_id,
        )
        .outerjoin_from(ScheduleOccurrence, WorkOrder, WorkOrder.id == ScheduleOccurrence.work_order_id)
        .outerjoin(Schedule, Schedule.id == ScheduleOccurrence.schedule_id)
        .where(
            ScheduleOccurrence.org_id == scope.org_id,
            scope.build_period_condition(ScheduleOccurrence.site_id, ScheduleOccurrence.due_at),
            ScheduleOccurrence.interval_days.is_not(None),
            ScheduleOccurrence.is_missed | WorkOrder.completed_at.is_not(None) | (deadline < scope.now),
        )
    )


def select_inspections(scope: ReportScope) -> Measure:
    return select_measure_columns(
        case((InspectionRun.result == "pass", 100), else_=0),
        InspectionRun.at,
        record_id=InspectionRun.id,
        number=null(),
        title=InspectionRun.template_name,
        site_id=InspectionRun.site_id,
        asset_id=InspectionRun.asset_id,
        member_id=InspectionRun.by_user_id,
        group_key=InspectionRun.asset_id,
    ).where(
        InspectionRun.org_id == scope.org_id,
        scope.build_period_condition(InspectionRun.site_id, InspectionRun.at),
        InspectionRun.voided_at.is_(None),
    )


def format_group_key(group_key: Column) -> Column:
    return func.coalesce(cast(group_key, Text), NO_GROUP_KEY)


MEASURES: dict[MeasureName, Callable[[ReportScope], Measure]] = {
    "on_time": select_on_time,
    "planned_hours": select_planned_hours,
    "hours": select_hours,
    "repair_time": select_repair_time,
    "downtime": select_downtime,
    "created": select_created,
    "completed": select_completed,
    "backlog": select_backlog,
    "overdue": select_overdue,
    "cost": select_cost,
    "inspections": select_inspections,
}
