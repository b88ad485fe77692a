from datetime import UTC, datetime
from uuid import UUID

import structlog
from sqlalchemy import Select, select

from tappet.change_tracking.change_set import track_changes
from tappet.core.runtime import Runtime
from tappet.models.assets import Asset
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.schedules.target_scheduler import TargetScheduler

logger = structlog.get_logger()


def generate_scheduled_work(runtime: Runtime) -> None:
    """Advance each due target in its own transaction, so that saves never wait behind the whole run."""
    now = datetime.now(UTC)
    with runtime.session_factory.begin() as session:
        due_targets = session.execute(select_due_targets(now)).all()
    for org_id, target_id in due_targets:
        try:
            advance_target(runtime, org_id=org_id, target_id=target_id, now=now)
        except Exception:
            # The next run retries this target; it must not hold back the others.
            logger.exception("schedule_target_failed", target_id=str(target_id))


def select_due_targets(now: datetime) -> Select[UUID, UUID]:
    can_take_work = ~ScheduleTarget.has_open_work_order & (Asset.status != "retired")
    has_passed_fixed_date = (Schedule.basis == "fixed") & (ScheduleTarget.next_due_at <= now)
    return (
        select(Schedule.org_id, ScheduleTarget.id)
        .join(Schedule.targets)
        .join(Asset, Asset.id == ScheduleTarget.asset_id)
        .where(
            ScheduleTarget.next_release_at <= now, ~Schedule.is_paused, can_take_work | has_passed_fixed_date
        )
        .order_by(ScheduleTarget.next_due_at)
    )


def advance_target(runtime: Runtime, *, org_id: UUID, target_id: UUID, now: datetime) -> None:
    with runtime.session_factory.begin() as session, track_changes(session, org_id) as changes:
        # Read under the lock: another worker can have advanced the target since it was selected.
        if target := session.get(ScheduleTarget, target_id):
            TargetScheduler(changes, target, now=now).generate_due_work()
