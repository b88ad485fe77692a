from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, UniqueConstraint, literal_column, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, WriteOnlyMapped, mapped_column, relationship

from tappet.models.base import Base, FieldTimestampsMixin, SiteRecord, build_sync_index
from tappet.models.inventory import PartUsage
from tappet.models.work_order_copy import WorkOrderCopyMixin

Priority = Literal["low", "medium", "high", "urgent"]
WorkOrderStatus = Literal["open", "in_progress", "on_hold", "done", "cancelled"]
WorkOrderType = Literal["corrective", "preventive", "other"]
ActivityKind = Literal[
    "created",
    "updated",
    "started",
    "joined",
    "paused",
    "resumed",
    "completed",
    "cancelled",
    "reopened",
    "item_added",
    "item_updated",
    "item_removed",
    "item_checked",
    "item_unchecked",
    "commented",
    "photo_added",
    "photo_removed",
    "voice_added",
    "voice_removed",
    "time_added",
    "time_corrected",
    "part_added",
    "part_updated",
    "part_removed",
]
AttachmentKind = Literal["photo", "voice"]

CLOSED_STATUSES: tuple[WorkOrderStatus, ...] = ("done", "cancelled")


class ChecklistItem(FieldTimestampsMixin, Base):
    __tablename__ = "checklist_items"

    work_order_id: Mapped[UUID] = mapped_column(
        ForeignKey("work_orders.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    text: Mapped[str]
    mandatory: Mapped[bool]
    done: Mapped[bool]
    order: Mapped[int]


class ActivityEntry(Base):
    """One event in a work order's log. An entry made by a mutation has that mutation's id."""

    __tablename__ = "activity_entries"

    work_order_id: Mapped[UUID] = mapped_column(
        ForeignKey("work_orders.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The work order's change_sequence after this entry; it orders entries with equal occurred_at.
    sequence: Mapped[int] = mapped_column(BigInteger)
    kind: Mapped[ActivityKind]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    occurred_at: Mapped[datetime]
    details: Mapped[dict[str, Any]]


class Attachment(Base):
    """A photo or voice note. Its id is the id of its Media row."""

    __tablename__ = "attachments"

    work_order_id: Mapped[UUID] = mapped_column(
        ForeignKey("work_orders.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    # Orders attachments with equal created_at.
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    kind: Mapped[AttachmentKind]
    duration_sec: Mapped[int | None]
    # The waveform of a voice note, in percent of full scale.
    levels: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger), default=list)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime]


class TimeEntry(WorkOrderCopyMixin, Base):
    """A period that one member spent on a work order. ended_at is None while the timer runs."""

    __tablename__ = "time_entries"
    __table_args__ = (
        Index(None, "user_id", "started_at"),
        Index(
            None,
            "work_order_site_id",
            "started_at",
            postgresql_include=["ended_at", "user_id", "work_order_type"],
        ),
        Index(
            None,
            "work_order_site_id",
            "work_order_completed_at",
            postgresql_include=["started_at", "ended_at", "work_order_asset_id"],
        ),
    )

    work_order_id: Mapped[UUID] = mapped_column(
        ForeignKey("work_orders.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # True if a member entered or corrected the duration.
    is_manual: Mapped[bool] = mapped_column(default=False)


class WorkOrder(FieldTimestampsMixin, SiteRecord):
    __tablename__ = "work_orders"
    __table_args__ = (
        build_sync_index(),
        UniqueConstraint("org_id", "number"),
        Index(None, "asset_id", "completed_at"),
        Index(None, "org_id", "completed_at", postgresql_include=["site_id"]),
        Index(None, "org_id", "created_at", postgresql_include=["site_id"]),
        # Reports read downtime, repair time and imported cost from this index alone.
        Index(
            "ix_work_orders_with_failure_or_cost",
            "org_id",
            "completed_at",
            postgresql_include=[
                "site_id",
                "asset_id",
                "started_at",
                "is_failure",
                "downtime_minutes",
                "imported_cost",
            ],
            postgresql_where=text("is_failure OR downtime_minutes IS NOT NULL OR imported_cost IS NOT NULL"),
        ),
        Index(None, "org_id", "import_key", unique=True, postgresql_where=text("import_key IS NOT NULL")),
        Index(
            "ix_work_orders_active",
            "org_id",
            "change_sequence",
            postgresql_where=text("status NOT IN ('done', 'cancelled')"),
        ),
    )

    number: Mapped[int]
    asset_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id"))
    title: Mapped[str]
    description: Mapped[str]
    type: Mapped[WorkOrderType]
    priority: Mapped[Priority]
    status: Mapped[WorkOrderStatus]
    assignee_ids: Mapped[list[UUID]]
    due_at: Mapped[datetime | None]
    estimated_minutes: Mapped[int | None]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    completed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    completion_notes: Mapped[str | None]
    is_failure: Mapped[bool]
    downtime_minutes: Mapped[int | None]
    signature: Mapped[dict[str, Any] | None]
    # The failed inspection that this work order follows up.
    inspection_run_id: Mapped[UUID | None]
    # Identifies the spreadsheet row that created this work order, so that a repeated import finds it.
    import_key: Mapped[str | None]
    # The total cost that an imported history row states.
    imported_cost: Mapped[Decimal | None]

    checklist: Mapped[list[ChecklistItem]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=(ChecklistItem.order, ChecklistItem.id)
    )
    attachments: Mapped[list[Attachment]] = relationship(
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=(Attachment.created_at, Attachment.sequence),
    )
    time_entries: Mapped[list[TimeEntry]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=(TimeEntry.started_at, TimeEntry.id)
    )
    part_usages: Mapped[list[PartUsage]] = relationship(cascade="all, delete-orphan", passive_deletes=True)
    activity: WriteOnlyMapped[ActivityEntry] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )


# Literals let a prepared statement use the partial index ix_work_orders_active.
IS_CLOSED = WorkOrder.status.in_([literal_column(f"'{status}'") for status in CLOSED_STATUSES])


class WorkOrderDeletion(Base):
    """The audit row that a deleted work order leaves."""

    __tablename__ = "work_order_deletions"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    deleted_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    deleted_at: Mapped[datetime]
