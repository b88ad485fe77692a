"""Changes to a schedule. They create no work orders; the functions in generation.py do."""

from datetime import datetime
from typing import Any

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.database import retain_loaded_objects
from tappet.models.organisations import Site
from tappet.models.schedules import Schedule
from tappet.schedules.due_dates import build_recurrence
from tappet.schedules.references import validate_references
from tappet.schedules.restarts import is_restart, restart_target
from tappet.schedules.schemas import CreateScheduleRequest, ScheduleRequest
from tappet.schedules.target_scheduler import TargetScheduler
from tappet.schedules.targets import replace_targets


def create_schedule(
    changes: ChangeSet, actor: Actor, request: CreateScheduleRequest, *, now: datetime
) -> Schedule:
    if changes.session.get(Schedule, request.id):
        return get_scoped_record(changes.session, actor, Schedule, request.id)
    retain_loaded_objects(changes.session)
    schedule = Schedule(
        **convert_to_columns(request),
        site_id=validate_references(changes, actor, request),
        created_by=actor.user_id,
        created_at=now,
    )
    changes.add_record(schedule)
    replace_targets(changes.session, schedule, request.targets, now=now)
    for target in schedule.targets:
        TargetScheduler(changes, target, now=now).recompute_due_time()
    return schedule


def update_schedule(
    changes: ChangeSet, actor: Actor, schedule: Schedule, request: ScheduleRequest, *, now: datetime
) -> None:
    """Replace the template and the rule. Only a restart changes a work order that already exists."""
    retain_loaded_objects(changes.session)
    site_id = validate_references(changes, actor, request)
    previous_site = changes.session.get_one(Site, schedule.site_id)
    previous_recurrence = build_recurrence(schedule, previous_site)
    recurrence = build_recurrence(request, previous_site)
    for name, value in convert_to_columns(request).items():
        setattr(schedule, name, value)
    if site_id != previous_site.id:
        schedule.site_id = site_id
        changes.move_record(schedule, previous_site_id=previous_site.id)
    replace_targets(changes.session, schedule, request.targets, now=now)
    for target in schedule.targets:
        if recurrence and is_restart(previous_recurrence, recurrence, now=now):
            restart_target(changes, actor, target, recurrence, now=now)
        scheduler = TargetScheduler(changes, target, now=now)
        if recurrence != previous_recurrence or target.next_due_at is None:
            scheduler.recompute_due_time()
        else:
            scheduler.set_due_time(target.next_due_at)


def pause_schedule(changes: ChangeSet, schedule: Schedule) -> None:
    schedule.is_paused = True
    changes.mark_changed(schedule)


def resume_schedule(changes: ChangeSet, schedule: Schedule, *, now: datetime) -> None:
    """Resume at the next date. Fixed dates that passed during the pause are not missed."""
    if not schedule.is_paused:
        return
    schedule.is_paused = False
    retain_loaded_objects(changes.session)
    for target in schedule.targets:
        TargetScheduler(changes, target, now=now).skip_past_dates()


def convert_to_columns(request: ScheduleRequest) -> dict[str, Any]:
    return {
        **request.model_dump(by_alias=False, exclude={"targets"}),
        "checklist": [item.model_dump(mode="json") for item in request.checklist],
        "expected_parts": [part.model_dump(mode="json") for part in request.expected_parts],
    }
