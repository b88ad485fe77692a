from datetime import UTC, datetime
from uuid import UUID

import structlog
from sqlalchemy import Select, select

from tappet.core.runtime import Runtime
from tappet.models.assets import Asset
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.schedules.generation import run_target_step
from tappet.schedules.target_scheduler import TargetScheduler

logger = structlog.get_logger()


def generate_scheduled_work(runtime: Runtime) -> None:
    now = datetime.now(UTC)
    with runtime.session_factory.begin() as session:
        due_targets = session.execute(select_due_targets(now)).all()
    for org_id, target_id in due_targets:
        try:
            run_target_step(
                runtime, TargetScheduler.generate_due_work, org_id=org_id, target_id=target_id, now=now
            )
        except Exception:
            # The next run retries this target; its failure must not block the others.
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
