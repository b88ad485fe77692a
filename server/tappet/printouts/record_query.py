"""Selects the runs and missed intervals of a records printout."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, false, literal, or_, select
from sqlalchemy.orm import Session

from tappet.core.errors import InvalidInputError
from tappet.inspections.intervals import get_day_start
from tappet.models.inspections import InspectionRun, MissedInspection
from tappet.models.organisations import Site
from tappet.printouts.schemas import InspectionRecordFilters

InspectionRecord = InspectionRun | MissedInspection

MAX_RECORD_COUNT = 1000
MAX_ITEM_COUNT = 20_000
MAX_PHOTO_COUNT = 500


class PrintoutTooLargeError(InvalidInputError):
    code = "printout_too_large"


def read_records(
    session: Session, filters: InspectionRecordFilters, sites: Sequence[Site]
) -> list[InspectionRecord]:
    """Read the records of sites that match filters, oldest first."""
    run_outcome = case((InspectionRun.voided_at.is_(None), InspectionRun.result), else_="voided")
    run_condition = build_condition(InspectionRun, InspectionRun.at, run_outcome, filters, sites)
    miss_condition = build_condition(
        MissedInspection, MissedInspection.due_at, literal("missed"), filters, sites
    )
    runs = session.scalars(select(InspectionRun).where(run_condition).limit(MAX_RECORD_COUNT + 1)).all()
    misses = session.scalars(select(MissedInspection).where(miss_condition).limit(MAX_RECORD_COUNT + 1)).all()

    results = [result for run in runs for result in run.results]
    enforce_limit("records", len(runs) + len(misses), MAX_RECORD_COUNT)
    enforce_limit("items", len(results), MAX_ITEM_COUNT)
    enforce_limit("photos", sum(len(result["photoIds"]) for result in results), MAX_PHOTO_COUNT)
    records: list[InspectionRecord] = [*runs, *misses]
    return sorted(records, key=lambda record: (get_record_time(record), record.asset_code or ""))


def get_record_time(record: InspectionRecord) -> datetime:
    return record.at if isinstance(record, InspectionRun) else record.due_at


def enforce_limit(noun: str, count: int, max_count: int) -> None:
    if count > max_count:
        raise PrintoutTooLargeError(f"The filters select more than {max_count} {noun}")


def build_condition(
    model: type[InspectionRecord],
    time: SQLColumnExpression[datetime],
    outcome: SQLColumnExpression[str],
    filters: InspectionRecordFilters,
    sites: Sequence[Site],
) -> ColumnElement[bool]:
    site_conditions = [
        and_(model.site_id == site.id, *list_period_conditions(time, filters, ZoneInfo(site.timezone)))
        for site in sites
    ]
    conditions = [model.org_id.in_({site.org_id for site in sites}), or_(false(), *site_conditions)]
    if filters.asset_ids:
        conditions.append(model.asset_id.in_(filters.asset_ids))
    if filters.template_ids:
        conditions.append(model.template_id.in_(filters.template_ids))
    if filters.outcomes:
        conditions.append(outcome.in_(filters.outcomes))
    return and_(*conditions)


def list_period_conditions(
    time: SQLColumnExpression[datetime], filters: InspectionRecordFilters, timezone: ZoneInfo
) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.start_date:
        conditions.append(time >= get_day_start(filters.start_date, timezone))
    if filters.end_date:
        conditions.append(time < get_day_start(filters.end_date + timedelta(days=1), timezone))
    return conditions
