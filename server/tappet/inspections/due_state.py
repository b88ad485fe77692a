"""Derives each target's due date and missed intervals from its valid runs."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.inspections import intervals
from tappet.inspections.missed import replace_missed_inspections
from tappet.models.inspections import InspectionResult, InspectionRun, InspectionTarget, InspectionTemplate
from tappet.models.organisations import Site


class RunSummary(NamedTuple):
    id: UUID
    at: datetime
    result: InspectionResult


def get_site_timezone(session: Session, site_id: UUID) -> ZoneInfo:
    return ZoneInfo(session.get_one(Site, site_id).timezone)


def refresh_targets(
    changes: ChangeSet,
    template: InspectionTemplate,
    targets: Sequence[InspectionTarget],
    *,
    since: datetime,
    now: datetime,
) -> None:
    """Recompute targets of template. Stored misses that ended before since stay as they are."""
    if not targets:
        return
    timezone = get_site_timezone(changes.session, template.site_id)
    today = now.astimezone(timezone).date()
    # An interval can have ended since the worker last ran.
    interval_ends = [target.interval_ends_at for target in targets if target.interval_ends_at]
    since_date = min([since, *interval_ends]).astimezone(timezone).date()
    runs_by_target_id = read_valid_runs(
        changes.session, targets, since=intervals.get_day_start(since_date, timezone)
    )
    missed_due_dates = {}
    for target in targets:
        runs = runs_by_target_id[target.id]
        run_dates = [run.at.astimezone(timezone).date() for run in runs]
        if not run_dates or run_dates[0] >= max(since_date, target.tracking_start_date):
            # Without an earlier run, the first interval starts on tracking_start_date.
            run_dates.insert(0, target.tracking_start_date - timedelta(days=1))
        target.last_run_id, target.last_run_at, target.last_result = runs[-1] if runs else (None, None, None)
        if template.interval_days is None:
            target.due_soon_at = target.next_due_at = target.interval_ends_at = None
        else:
            set_due_times(target, run_dates[-1], template.interval_days, today=today, timezone=timezone)
            missed_due_dates[target] = intervals.list_missed_due_dates(
                run_dates,
                template.interval_days,
                since=max(since_date, target.tracking_start_date),
                today=today,
            )
        changes.mark_changed(target)
    replace_missed_inspections(changes, template, missed_due_dates, since=since_date)


def set_due_times(
    target: InspectionTarget, last_run_date: date, interval_days: int, *, today: date, timezone: ZoneInfo
) -> None:
    due_date = last_run_date + timedelta(days=interval_days)
    interval_end = intervals.get_interval_end(last_run_date, interval_days, containing=today)
    target.due_soon_at = intervals.get_day_start(
        intervals.get_due_soon_date(due_date, interval_days), timezone
    )
    target.next_due_at = intervals.get_day_end(due_date, timezone)
    target.interval_ends_at = intervals.get_day_end(interval_end, timezone)


def read_valid_runs(
    session: Session, targets: Sequence[InspectionTarget], *, since: datetime
) -> dict[UUID, list[RunSummary]]:
    """Read, by target id and oldest first, the last unvoided run before since and all later ones."""
    is_valid_run = build_valid_run_condition(is_site_target=targets[0].asset_id is None)
    previous_run_at = select(func.max(InspectionRun.at)).where(is_valid_run, InspectionRun.at < since)
    first_run_at = func.coalesce(previous_run_at.correlate(InspectionTarget).scalar_subquery(), since)
    # The ordered lateral subquery makes PostgreSQL read one index range per target.
    runs = (
        select(InspectionRun.id, InspectionRun.at, InspectionRun.result)
        .where(is_valid_run, InspectionRun.at >= first_run_at)
        .order_by(InspectionRun.at)
        .correlate(InspectionTarget)
        .lateral()
    )
    query = (
        select(InspectionTarget.id, runs.c.id, runs.c.at, runs.c.result)
        .join(runs, InspectionTarget.id.in_([target.id for target in targets]))
        .order_by(runs.c.at)
    )
    runs_by_target_id = defaultdict(list)
    for target_id, run_id, at, result in session.execute(query):
        runs_by_target_id[target_id].append(RunSummary(run_id, at, result))
    return runs_by_target_id


def build_valid_run_condition(*, is_site_target: bool) -> ColumnElement[bool]:
    has_same_asset = (
        InspectionRun.asset_id.is_(None)
        if is_site_target
        else InspectionRun.asset_id == InspectionTarget.asset_id
    )
    has_same_template = InspectionRun.template_id == InspectionTarget.template_id
    return has_same_template & has_same_asset & InspectionRun.voided_at.is_(None)
