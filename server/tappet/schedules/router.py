from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentManager
from tappet.change_tracking.change_set import track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.models.organisations import Site
from tappet.models.schedules import Schedule
from tappet.schedules import service
from tappet.schedules.collections import SCHEDULES
from tappet.schedules.due_dates import build_recurrence
from tappet.schedules.generation import generate_due_work, generate_work_early
from tappet.schedules.records import ScheduleRecord
from tappet.schedules.schemas import (
    CreatedWorkOrders,
    CreateScheduleRequest,
    SchedulePreview,
    SchedulePreviewRequest,
    ScheduleRequest,
)

PREVIEW_DATE_COUNT = 5

router = APIRouter(prefix="/schedules", tags=["schedules"])


@router.post("")
def create_schedule(
    body: CreateScheduleRequest, actor: CurrentManager, runtime: CurrentRuntime
) -> ScheduleRecord:
    with runtime.session_factory.begin() as session, track_changes(session, actor.org_id) as changes:
        schedule = service.create_schedule(changes, actor, body, now=datetime.now(UTC))
    generate_due_work(runtime, schedule, now=datetime.now(UTC))
    with runtime.session_factory.begin() as session:
        return SCHEDULES.read_record(session, actor, schedule.id)


@router.post("/preview")
def preview_schedule(
    body: SchedulePreviewRequest, actor: CurrentManager, session: DatabaseSession
) -> SchedulePreview:
    recurrence = build_recurrence(body, get_scoped_record(session, actor, Site, body.site_id))
    if recurrence is None:
        return SchedulePreview(due_times=[])
    return SchedulePreview(
        due_times=recurrence.list_due_times(now=datetime.now(UTC), limit=PREVIEW_DATE_COUNT)
    )


@router.put("/{schedule_id}")
def update_schedule(
    schedule_id: UUID, body: ScheduleRequest, actor: CurrentManager, runtime: CurrentRuntime
) -> ScheduleRecord:
    with runtime.session_factory.begin() as session, track_changes(session, actor.org_id) as changes:
        schedule = get_scoped_record(session, actor, Schedule, schedule_id)
        service.update_schedule(changes, actor, schedule, body, now=datetime.now(UTC))
    generate_due_work(runtime, schedule, now=datetime.now(UTC))
    with runtime.session_factory.begin() as session:
        return SCHEDULES.read_record(session, actor, schedule_id)


@router.post("/{schedule_id}/pause", status_code=204)
def pause_schedule(schedule_id: UUID, actor: CurrentManager, session: DatabaseSession) -> None:
    with track_changes(session, actor.org_id) as changes:
        service.pause_schedule(changes, get_scoped_record(session, actor, Schedule, schedule_id))


@router.post("/{schedule_id}/resume", status_code=204)
def resume_schedule(schedule_id: UUID, actor: CurrentManager, runtime: CurrentRuntime) -> None:
    with runtime.session_factory.begin() as session, track_changes(session, actor.org_id) as changes:
        schedule = get_scoped_record(session, actor, Schedule, schedule_id)
        service.resume_schedule(changes, schedule, now=datetime.now(UTC))
    generate_due_work(runtime, schedule, now=datetime.now(UTC))


@router.post("/{schedule_id}/work-orders")
def create_scheduled_work_now(
    schedule_id: UUID, actor: CurrentManager, runtime: CurrentRuntime
) -> CreatedWorkOrders:
    with runtime.session_factory.begin() as session:
        schedule = get_scoped_record(session, actor, Schedule, schedule_id)
    return CreatedWorkOrders(work_order_ids=generate_work_early(runtime, schedule, now=datetime.now(UTC)))


@router.delete("/{schedule_id}", status_code=204)
def delete_schedule(schedule_id: UUID, actor: CurrentManager, session: DatabaseSession) -> None:
    """Its work orders remain, and so do its occurrences in the reports."""
    with track_changes(session, actor.org_id) as changes:
        changes.delete_record(get_scoped_record(session, actor, Schedule, schedule_id))
