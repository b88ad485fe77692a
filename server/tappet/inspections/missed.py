from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.inspections.evidence import copy_subject_fields
from tappet.inspections.intervals import get_day_end
from tappet.models.assets import Asset
from tappet.models.inspections import InspectionRun, InspectionTarget, InspectionTemplate, MissedInspection
from tappet.models.organisations import Site


def delete_covered_misses(changes: ChangeSet, run: InspectionRun, timezone: ZoneInfo) -> None:
    """Delete the misses whose interval contains run.at, even if their target was removed or restarted."""
    run_date = run.at.astimezone(timezone).date()
    query = select(MissedInspection).where(
        MissedInspection.template_id == run.template_id,
        MissedInspection.asset_id == run.asset_id,
        MissedInspection.start_date <= run_date,
        MissedInspection.due_date >= run_date,
    )
    for miss in changes.session.scalars(query).all():
        changes.delete_record(miss)


def replace_missed_inspections(
    changes: ChangeSet,
    template: InspectionTemplate,
    due_dates_by_target: Mapping[InspectionTarget, Sequence[date]],
    *,
    since: date,
) -> None:
    """Make each target's stored misses from since onwards equal to its due dates."""
    if template.interval_days is None:
        return
    session = changes.session
    start_dates = {target.asset_id: target.tracking_start_date for target in due_dates_by_target}
    query = select(MissedInspection).where(
        MissedInspection.template_id == template.id, MissedInspection.due_date >= since
    )
    stored_misses = {
        (miss.asset_id, miss.due_date): miss
        for miss in session.scalars(query)
        if miss.asset_id in start_dates and miss.due_date >= start_dates[miss.asset_id]
    }
    expected_keys = {
        (target.asset_id, due_date)
        for target, due_dates in due_dates_by_target.items()
        for due_date in due_dates
    }
    for key in stored_misses.keys() - expected_keys:
        changes.delete_record(stored_misses[key])

    new_keys = expected_keys - stored_misses.keys()
    if not new_keys:
        return
    site = session.get_one(Site, template.site_id)
    asset_query = select(Asset).where(Asset.id.in_({asset_id for asset_id, _ in new_keys if asset_id}))
    assets = {asset.id: asset for asset in session.scalars(asset_query)}
    changes.add_records(
        [
            MissedInspection(
                **copy_subject_fields(site, assets[asset_id] if asset_id else None),
                template_id=template.id,
                template_name=template.name,
                start_date=due_date - timedelta(days=template.interval_days - 1),
                due_date=due_date,
                due_at=get_day_end(due_date, ZoneInfo(site.timezone)),
            )
            for asset_id, due_date in new_keys
        ]
    )
