from datetime import datetime, timedelta
from decimal import Decimal
from functools import cached_property
from uuid import UUID

from tappet.change_tracking.change_set import ChangeSet
from tappet.core.database import WITHOUT_AUTOFLUSH
from tappet.meters.readings import compute_usage, find_latest_reading
from tappet.models.assets import Asset
from tappet.models.organisations import Site
from tappet.models.schedules import Schedule, ScheduleOccurrence, ScheduleTarget
from tappet.schedules.due_dates import build_recurrence, compute_next_due_time, skip_cancelled_date
from tappet.schedules.recurrence import Recurrence
from tappet.schedules.template import insert_scheduled_work_order


class TargetScheduler:
    """Moves one asset through its schedule. The organisation lock makes every step happen once."""

    def __init__(self, changes: ChangeSet, target: ScheduleTarget, *, now: datetime) -> None:
        self._changes = changes
        self._session = changes.session
        self._target = target
        self._now = now
        self._schedule = self._session.get_one(Schedule, target.schedule_id)
        self._recurrence = build_recurrence(
            self._schedule, self._session.get_one(Site, self._schedule.site_id)
        )
        self._fixed_recurrence = self._recurrence if self._schedule.basis == "fixed" else None
        changes.mark_changed(self._schedule)

    @cached_property
    def _is_retired(self) -> bool:
        asset = self._session.get_one(Asset, self._target.asset_id, execution_options=WITHOUT_AUTOFLUSH)
        return asset.status == "retired"

    def generate_due_work(self) -> None:
        """Record what was missed, and create at most one work order."""
        if self._is_retired:
            self.skip_past_dates()
        elif not self._schedule.is_paused:
            self._generate_by_calendar()
            self._generate_by_meter()
        self._update_next_due_reading()

    def generate_early(self) -> UUID | None:
        """Create the next work order ahead of its lead time. Returns None if the target cannot take one."""
        if self._is_retired or self._target.has_open_work_order:
            return None
        self._create_work_order(self._target.next_due_at or self._compute_meter_due_time())
        self._update_next_due_reading()
        return self._target.work_order_id

    def recompute_due_time(self) -> None:
        """Rejoin the calendar after its rule, or the completion that it counts from, has changed."""
        recurrence, lead_days = self._recurrence, self._schedule.lead_days
        if recurrence is None:
            self.set_due_time(None)
        else:
            self.set_due_time(
                compute_next_due_time(recurrence, self._target, lead_days=lead_days, now=self._now)
            )

    def set_due_time(self, due_at: datetime | None) -> None:
        """Set the next due time. Its work order is released at a local midnight, leadDays earlier."""
        self._target.next_due_at = due_at
        self._target.next_release_at = (
            self._recurrence.get_day_start(due_at, offset_days=-self._schedule.lead_days)
            if self._recurrence and due_at
            else None
        )

    def skip_past_dates(self) -> None:
        """Drop the fixed dates that have passed, without recording them as missed."""
        due_at = self._target.next_due_at
        if self._fixed_recurrence and due_at and due_at <= self._now:
            self.set_due_time(self._fixed_recurrence.find_fixed_due_time(after=self._now))

    def close_work_order(self, closed_at: datetime, *, is_completed: bool) -> None:
        """Handle the completion, cancellation or deletion of the target's open work order."""
        target = self._target
        if self._fixed_recurrence and not (self._is_retired or self._schedule.is_paused):
            self._record_missed_dates(self._fixed_recurrence, until=closed_at)
        # Cancelling work that the meter does not require, as after a corrected reading, keeps the count.
        if is_completed or self._compute_usage() >= (self._schedule.meter_interval or 0):
            target.usage_counted_from = closed_at
        target.consumed_usage = Decimal(0)
        target.has_open_work_order = False
        if is_completed:
            target.last_closed_at = closed_at
        elif self._recurrence:
            skip_cancelled_date(self._recurrence, target, cancelled_at=closed_at)
        if not self._fixed_recurrence:
            self.recompute_due_time()
        self.generate_due_work()

    def reopen_work_order(self) -> None:
        self._target.has_open_work_order = True
        if not self._fixed_recurrence:
            self.recompute_due_time()
        self._update_next_due_reading()

    def _generate_by_calendar(self) -> None:
        if self._fixed_recurrence:
            self._record_missed_dates(self._fixed_recurrence, until=self._now)
        due_at, release_at = self._target.next_due_at, self._target.next_release_at
        if due_at and release_at and release_at <= self._now and not self._target.has_open_work_order:
            self._create_work_order(due_at)

    def _record_missed_dates(self, recurrence: Recurrence, *, until: datetime) -> None:
        """Record each date up to until as missed, except the latest one if it can still get a work order."""
        while (due_at := self._target.next_due_at) and due_at <= until:
            following_due_at = recurrence.find_following_due_time(due_at)
            if not self._target.has_open_work_order and following_due_at > recurrence.get_day_end(until):
                return
            self._add_occurrence(due_at, work_order_id=None)
            self.set_due_time(following_due_at)

    def _generate_by_meter(self) -> None:
        interval = self._schedule.meter_interval
        usage = self._compute_usage()
        if interval is None or usage - self._target.consumed_usage < interval:
            return
        if self._target.has_open_work_order:
            self._target.consumed_usage = usage
            self._add_occurrence(self._now, work_order_id=None)
        else:
            due_at = self._compute_meter_due_time()
            self._create_work_order(min(due_at, self._target.next_due_at or due_at))

    def _compute_meter_due_time(self) -> datetime:
        """A reading cannot be predicted, so the work is due lead_days (at least 1) after it."""
        return self._now + timedelta(days=max(1, self._schedule.lead_days))

    def _compute_usage(self) -> Decimal:
        if self._target.meter_id is None:
            return Decimal(0)
        return compute_usage(self._session, self._target.meter_id, since=self._target.usage_counted_from)

    def _update_next_due_reading(self) -> None:
        target, interval = self._target, self._schedule.meter_interval
        reading = find_latest_reading(self._session, target.meter_id) if target.meter_id else None
        if reading is None or interval is None or target.has_open_work_order:
            target.next_due_reading = None
        else:
            target.next_due_reading = reading.value + interval - self._compute_usage()

    def _create_work_order(self, due_at: datetime) -> None:
        target = self._target
        work_order = insert_scheduled_work_order(
            self._changes, self._schedule, asset_id=target.asset_id, due_at=due_at, now=self._now
        )
        self._add_occurrence(due_at, work_order_id=work_order.id)
        target.work_order_id = work_order.id
        self._session.flush()
        target.has_open_work_order = True
        target.consumed_usage = self._compute_usage()
        recurrence = self._fixed_recurrence
        self.set_due_time(recurrence.find_following_due_time(due_at) if recurrence else None)

    def _add_occurrence(self, due_at: datetime, *, work_order_id: UUID | None) -> None:
        self._target.last_due_at = due_at
        self._session.add(
            ScheduleOccurrence(
                org_id=self._schedule.org_id,
                site_id=self._schedule.site_id,
                schedule_id=self._schedule.id,
                asset_id=self._target.asset_id,
                due_at=due_at,
                interval_days=self._recurrence.interval_days if self._recurrence else None,
                is_missed=work_order_id is None,
                work_order_id=work_order_id,
            )
        )
