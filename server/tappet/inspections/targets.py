"""Keeps one target for each asset that an active template covers and that is in service at its site."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from tappet.assets.events import AssetDeleting, AssetMoved, AssetStatusChanged
from tappet.change_tracking.change_set import ChangeSet
from tappet.inspections.due_state import get_site_timezone, refresh_targets
from tappet.models.assets import Asset
from tappet.models.inspections import InspectionTarget, InspectionTemplate
from tappet.organisations.events import SiteTimezoneChanged


def reconcile_targets(
    changes: ChangeSet, template: InspectionTemplate, *, now: datetime, has_new_interval: bool = False
) -> None:
    asset_ids = list_covered_asset_ids(changes, template)
    today = now.astimezone(get_site_timezone(changes.session, template.site_id)).date()
    query = select(InspectionTarget).where(InspectionTarget.template_id == template.id)
    stored_targets = {target.asset_id: target for target in changes.session.scalars(query)}

    restarted_targets = []
    for asset_id, target in stored_targets.items():
        if asset_id not in asset_ids:
            changes.delete_record(target)
        elif has_new_interval:
            target.tracking_start_date = today
            restarted_targets.append(target)
    new_targets = [
        InspectionTarget(
            site_id=template.site_id, template_id=template.id, asset_id=asset_id, tracking_start_date=today
        )
        for asset_id in asset_ids - stored_targets.keys()
    ]
    changes.add_records(new_targets)
    refresh_targets(changes, template, restarted_targets + new_targets, since=now, now=now)


def record_pending_misses(changes: ChangeSet, template: InspectionTemplate, *, now: datetime) -> None:
    """Record the intervals that ended since the worker last ran, before a change discards their targets."""
    query = select(InspectionTarget).where(
        InspectionTarget.template_id == template.id, InspectionTarget.interval_ends_at < now
    )
    refresh_targets(changes, template, changes.session.scalars(query).all(), since=now, now=now)


def list_covered_asset_ids(changes: ChangeSet, template: InspectionTemplate) -> set[UUID | None]:
    if template.is_archived:
        return set()
    if not template.asset_ids:
        return {None}
    query = select(Asset.id).where(
        Asset.id.in_(template.asset_ids), Asset.site_id == template.site_id, Asset.status != "retired"
    )
    return set(changes.session.scalars(query))


def handle_asset_status_change(changes: ChangeSet, event: AssetStatusChanged) -> None:
    if "retired" in (event.previous_status, event.asset.status):
        reconcile_asset_targets(changes, event)


def reconcile_asset_targets(changes: ChangeSet, event: AssetMoved | AssetStatusChanged) -> None:
    query = select(InspectionTemplate).where(
        InspectionTemplate.org_id == changes.org_id, InspectionTemplate.asset_ids.contains([event.asset.id])
    )
    for template in changes.session.scalars(query).all():
        reconcile_targets(changes, template, now=datetime.now(UTC))


def refresh_site_targets(changes: ChangeSet, event: SiteTimezoneChanged) -> None:
    now = datetime.now(UTC)
    template_query = select(InspectionTemplate).where(InspectionTemplate.site_id == event.site.id)
    for template in changes.session.scalars(template_query).all():
        query = select(InspectionTarget).where(InspectionTarget.template_id == template.id)
        refresh_targets(changes, template, changes.session.scalars(query).all(), since=now, now=now)


def delete_asset_targets(changes: ChangeSet, event: AssetDeleting) -> None:
    """The id stays in asset_ids, so that a template of one asset does not become a template of its site."""
    query = select(InspectionTarget).where(InspectionTarget.asset_id == event.asset.id)
    for target in changes.session.scalars(query).all():
        changes.delete_record(target)
