from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base, FieldTimestampsMixin, SiteRecord, SyncedRecord, build_sync_index
from tappet.models.work_order_copy import WorkOrderCopyMixin

MovementReason = Literal["received", "counted", "damaged", "other", "found", "transfer", "used", "returned"]


class Part(FieldTimestampsMixin, SyncedRecord):
    __tablename__ = "parts"
    __table_args__ = (
        build_sync_index(),
        Index("uq_parts_org_id_sku", "org_id", text("lower(sku)"), unique=True),
    )

    name: Mapped[str]
    sku: Mapped[str]
    unit: Mapped[str]
    min_qty: Mapped[Decimal]
    unit_cost: Mapped[Decimal | None]
    erp_id: Mapped[str | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    # Lets devices suggest parts for an asset without reading closed work orders.
    used_on_asset_ids: Mapped[list[UUID]] = mapped_column(default=list)


class StockLevel(FieldTimestampsMixin, SyncedRecord):
    """The balance of a part at a site. qty equals the sum of delta over its stock movements."""

    __tablename__ = "stock_levels"
    __table_args__ = (
        build_sync_index(),
        UniqueConstraint("part_id", "site_id"),
        CheckConstraint("qty >= 0", name="qty_not_negative"),
    )

    part_id: Mapped[UUID] = mapped_column(ForeignKey("parts.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    qty: Mapped[Decimal] = mapped_column(default=Decimal(0))
    bin_location: Mapped[str | None]
    # False while the row exists only to hold erp_qty. Such a row is never low on stock.
    is_stocked: Mapped[bool] = mapped_column(default=True)
    is_low_stock_notified: Mapped[bool] = mapped_column(default=False)
    # The time of the latest count.
    counted_at: Mapped[datetime | None]
    erp_qty: Mapped[Decimal | None]
    # The time of the ERP sync that last changed erp_qty.
    erp_synced_at: Mapped[datetime | None]


class StockMovement(SiteRecord):
    """A ledger row. It is never changed or deleted."""

    __tablename__ = "stock_movements"
    __table_args__ = (build_sync_index(), Index(None, "part_id", "site_id", "occurred_at"))

    part_id: Mapped[UUID] = mapped_column(ForeignKey("parts.id"))
    delta: Mapped[Decimal]
    # StockLevel.qty after this movement.
    balance: Mapped[Decimal]
    reason: Mapped[MovementReason]
    note: Mapped[str | None]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    occurred_at: Mapped[datetime]
    # No foreign key: the row outlives its work order.
    work_order_id: Mapped[UUID | None]
    work_order_number: Mapped[int | None]
    # The other site of a transfer.
    transfer_site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))


class PartUsage(FieldTimestampsMixin, WorkOrderCopyMixin, Base):
    __tablename__ = "part_usages"
    __table_args__ = (
        Index(None, "part_id", "created_at"),
        Index(
            None,
            "work_order_site_id",
            "work_order_completed_at",
            postgresql_include=["qty", "unit_cost", "work_order_asset_id"],
        ),
    )

    work_order_id: Mapped[UUID] = mapped_column(
        ForeignKey("work_orders.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    part_id: Mapped[UUID] = mapped_column(ForeignKey("parts.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    # 0 if the usage was removed after a reopen; the next completion returns its stock and deletes it.
    qty: Mapped[Decimal]
    # The quantity that earlier completions have already deducted from stock.
    deducted_qty: Mapped[Decimal] = mapped_column(default=Decimal(0))
    # Part.unit_cost at the time of use.
    unit_cost: Mapped[Decimal | None]
    created_at: Mapped[datetime]
    # True while a part that a schedule added is still on the shelf, until the work starts.
    is_expected: Mapped[bool] = mapped_column(default=False, server_default=false())


class PartWithdrawal(Base):
    """A quantity that left the shelf for a work order, or returned to it if qty is negative."""

    __tablename__ = "part_withdrawals"
    __table_args__ = (Index(None, "part_id", "site_id", "occurred_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    part_id: Mapped[UUID] = mapped_column(ForeignKey("parts.id"))
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    qty: Mapped[Decimal]
    occurred_at: Mapped[datetime]
