"""Each member's timer on a work order, which the status commands start and stop."""

from collections.abc import Iterable
from datetime import UTC, datetime
from uuid import UUID

from tappet.change_tracking.mutation import MutationContext
from tappet.models.work_orders import TimeEntry, WorkOrder


def list_running_timers(work_order: WorkOrder) -> list[TimeEntry]:
    return [entry for entry in work_order.time_entries if entry.ended_at is None]


def start_timer(context: MutationContext, work_order: WorkOrder) -> None:
    user_id = context.actor.user_id
    if all(entry.user_id != user_id for entry in list_running_timers(work_order)):
        work_order.time_entries.append(
            TimeEntry(
                id=context.mutation_id, user_id=user_id, started_at=context.occurred_at, is_manual=False
            )
        )


def stop_timers(entries: Iterable[TimeEntry], stopped_at: datetime) -> None:
    """A timer that started after stopped_at ran while the command was queued offline, so it ends now."""
    for entry in entries:
        entry.ended_at = stopped_at if stopped_at >= entry.started_at else datetime.now(UTC)


def find_timer_running_at(work_order: WorkOrder, user_id: UUID, instant: datetime) -> TimeEntry | None:
    """Find user_id's running timer, or one that was running at instant and has been stopped since."""
    for entry in work_order.time_entries:
        if entry.user_id != user_id:
            continue
        if entry.ended_at is None or (not entry.is_manual and entry.started_at <= instant < entry.ended_at):
            return entry
    return None
