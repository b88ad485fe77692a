from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tappet.models.base import Base, SiteRecord, build_sync_index
from tappet.models.work_order_copy import WorkOrderCopyMixin
from tappet.models.work_orders import Priority

IntervalUnit = Literal["day", "week", "month", "year"]
# "fixed" counts from first_due_at, and "completion" from the time that the last work order closed.
ScheduleBasis = Literal["fixed", "completion"]


class ScheduleTarget(Base):
    """One asset of a schedule, with the position of that asset in the recurrence."""

    __tablename__ = "schedule_targets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    schedule_id: Mapped[UUID] = mapped_column(ForeignKey("schedules.id", ondelete="CASCADE"), index=True)
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"), index=True)
    # None without a calendar interval, and while a from-completion work order is open.
    next_due_at: Mapped[datetime | None]
    # When the work order for next_due_at is to be created.
    next_release_at: Mapped[datetime | None] = mapped_column(index=True)
    # The latest generated work order.
    work_order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("work_orders.id", ondelete="SET NULL"), index=True
    )
    has_open_work_order: Mapped[bool] = mapped_column(default=False)
    last_due_at: Mapped[datetime | None]
    last_closed_at: Mapped[datetime | None]

    meter_id: Mapped[UUID | None] = mapped_column(ForeignKey("meters.id", ondelete="SET NULL"), index=True)
    usage_counted_from: Mapped[datetime]
    # The part of the meter's usage since usage_counted_from that already has an occurrence.
    consumed_usage: Mapped[Decimal] = mapped_column(default=Decimal(0))
    next_due_reading: Mapped[Decimal | None]


class Schedule(SiteRecord):
    """A work order template and the rule by which it repeats for each target."""

    __tablename__ = "schedules"
    __table_args__ = (build_sync_index(),)

    title: Mapped[str]
    description: Mapped[str]
    priority: Mapped[Priority]
    assignee_ids: Mapped[list[UUID]]
    estimated_minutes: Mapped[int | None]
    # Both lists are in wire format: {id, text, mandatory} and {partId, qty}.
    checklist: Mapped[list[dict[str, Any]]]
    expected_parts: Mapped[list[dict[str, Any]]]

    basis: Mapped[ScheduleBasis]
    # interval_count and first_due_at are None if the schedule repeats by meter only.
    interval_count: Mapped[int | None]
    interval_unit: Mapped[IntervalUnit]
    # 0 is Monday.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    first_due_at: Mapped[datetime | None]
    meter_interval: Mapped[Decimal | None]
    lead_days: Mapped[int]

    is_paused: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime]

    targets: Mapped[list[ScheduleTarget]] = relationship(cascade="all, delete-orphan", passive_deletes=True)


class ScheduleOccurrence(WorkOrderCopyMixin, Base):
    """One time that a schedule fell due for an asset. It has a work order unless is_missed."""

    __tablename__ = "schedule_occurrences"
    __table_args__ = (Index(None, "org_id", "due_at"), Index(None, "schedule_id", "due_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    schedule_id: Mapped[UUID | None] = mapped_column(ForeignKey("schedules.id", ondelete="SET NULL"))
    asset_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id", ondelete="SET NULL"), index=True)
    due_at: Mapped[datetime]
    # The nominal length of the calendar interval; None if the schedule repeats by meter only.
    interval_days: Mapped[int | None]
    is_missed: Mapped[bool]
    work_order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("work_orders.id", ondelete="CASCADE"), unique=True
    )
