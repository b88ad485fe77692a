from datetime import UTC, datetime, time, timedelta
from uuid import uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderEdited
from tappet.core.database import WITHOUT_AUTOFLUSH
from tappet.core.errors import ConflictError
from tappet.core.runtime import Runtime
from tappet.core.schemas import format_timestamp
from tappet.models.edit_limits import EditCounter
from tappet.models.organisations import Member, Site
from tappet.notifications.batches import process_in_batches
from tappet.notifications.service import NotificationContent, list_site_manager_ids, notify_members
from tappet.organisations.events import DailyEditLimitChanged

# Longer than the 26 hours between the first and the last time zone to end a date.
COUNTER_RETENTION_PERIOD = timedelta(days=2)


class EditLimitReachedError(ConflictError):
    code = "edit_limit_reached"


def count_edit(changes: ChangeSet, event: WorkOrderEdited) -> None:
    """Count an operator's edit on the current date at the work order's site.

    Raises EditLimitReachedError if that date's count has already reached daily_edit_limit.
    """
    if event.actor.is_manager:
        return
    site = changes.session.get_one(Site, event.work_order.site_id, execution_options=WITHOUT_AUTOFLUSH)
    timezone = ZoneInfo(site.timezone)
    site_date = datetime.now(timezone).date()
    resets_at = datetime.combine(site_date + timedelta(days=1), time.min, timezone).astimezone(UTC)
    counter_id = uuid5(event.actor.user_id, site_date.isoformat())
    counter = changes.session.get(EditCounter, counter_id, execution_options=WITHOUT_AUTOFLUSH)
    if counter is None:
        counter = EditCounter(
            id=counter_id,
            user_id=event.actor.user_id,
            site_id=site.id,
            date=site_date,
            count=0,
            alerted=False,
            resets_at=resets_at,
        )
        changes.add_record(counter)
    if counter.count >= changes.organisation.daily_edit_limit:
        raise EditLimitReachedError(
            "Daily edit limit reached", fields={"resetsAt": format_timestamp(resets_at)}
        )
    counter.count += 1
    counter.site_id = site.id
    counter.resets_at = resets_at
    changes.mark_changed(counter)
    notify_if_limit_reached(changes, counter)


def check_current_counters(changes: ChangeSet, _event: DailyEditLimitChanged) -> None:
    """Notify for counters that a lowered limit has stopped. A rejected edit is rolled back and cannot."""
    query = (
        select(EditCounter)
        .join(Member, Member.id == EditCounter.user_id)
        .where(EditCounter.org_id == changes.org_id, EditCounter.resets_at > datetime.now(UTC))
        .where(Member.role == "operator", Member.is_active)
    )
    for counter in changes.session.scalars(query).all():
        notify_if_limit_reached(changes, counter)


def notify_if_limit_reached(changes: ChangeSet, counter: EditCounter) -> None:
    limit = changes.organisation.daily_edit_limit
    if counter.alerted or counter.count < limit:
        return
    counter.alerted = True
    changes.mark_changed(counter)
    operator = changes.session.get_one(Member, counter.user_id)
    content = NotificationContent(
        type="edit_limit",
        ref_id=operator.id,
        # The operator's manager can belong to other sites.
        site_id=None,
        title=f"{operator.display_name} reached the daily edit limit",
        body=f"Further edits are refused until midnight, or until an admin raises the limit of {limit}.",
        path=f"/team/members/{operator.id}",
        deduplication_key=counter.date.isoformat(),
    )
    recipient_ids = (
        [operator.manager_id] if operator.manager_id else list_site_manager_ids(changes, counter.site_id)
    )
    notify_members(changes, content, recipient_ids)


def delete_expired_counters(runtime: Runtime) -> None:
    is_expired = EditCounter.resets_at < datetime.now(UTC) - COUNTER_RETENTION_PERIOD
    process_in_batches(runtime, EditCounter, is_expired, ChangeSet.delete_record)
