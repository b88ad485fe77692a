"""Keeps schedules consistent with their assets."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import inspect, select

from tappet.assets.events import AssetDeleting, AssetMoved, AssetStatusChanged
from tappet.change_tracking.change_set import ChangeSet
from tappet.models.assets import Asset
from tappet.models.organisations import Site
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.schedules.target_scheduler import TargetScheduler
from tappet.schedules.timezones import preserve_local_times


def remove_deleted_asset(changes: ChangeSet, event: AssetDeleting) -> None:
    """Remove the asset from its schedules, and delete a schedule that has no other asset."""
    for target in list_targets(changes, event.asset):
        schedule = changes.session.get_one(Schedule, target.schedule_id)
        schedule.targets.remove(target)
        if schedule.targets:
            changes.mark_changed(schedule)
        else:
            changes.delete_record(schedule)


def move_asset_schedules(changes: ChangeSet, event: AssetMoved) -> None:
    """Move the asset's schedules to its new site. A schedule that has other assets is copied instead."""
    previous_site = changes.session.get_one(Site, event.previous_site_id)
    for target in list_targets(changes, event.asset):
        schedule = changes.session.get_one(Schedule, target.schedule_id)
        if len(schedule.targets) == 1:
            schedule.site_id = event.asset.site_id
            changes.move_record(schedule, previous_site_id=previous_site.id)
        else:
            schedule = split_schedule(changes, schedule, target, site_id=event.asset.site_id)
        preserve_local_times(changes, schedule, previous_timezone=previous_site.timezone)


def split_schedule(
    changes: ChangeSet, schedule: Schedule, target: ScheduleTarget, *, site_id: UUID
) -> Schedule:
    """Move target to a copy of schedule at site_id, and return the copy."""
    columns = {column.key: getattr(schedule, column.key) for column in inspect(Schedule).columns}
    copy = Schedule(**{**columns, "id": None, "site_id": site_id})
    changes.add_record(copy)
    schedule.targets.remove(target)
    with changes.session.no_autoflush:
        copy.targets.append(target)
    changes.mark_changed(schedule)
    changes.session.flush()
    return copy


def resume_reinstated_asset(changes: ChangeSet, event: AssetStatusChanged) -> None:
    if event.previous_status != "retired":
        return
    for target in list_targets(changes, event.asset):
        scheduler = TargetScheduler(changes, target, now=datetime.now(UTC))
        scheduler.skip_past_dates()
        scheduler.generate_due_work()


def list_targets(changes: ChangeSet, asset: Asset) -> Sequence[ScheduleTarget]:
    return changes.session.scalars(select(ScheduleTarget).where(ScheduleTarget.asset_id == asset.id)).all()
