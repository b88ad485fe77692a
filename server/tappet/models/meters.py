from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, WriteOnlyMapped, mapped_column, relationship

from tappet.models.base import Base, FieldTimestampsMixin, SiteRecord, build_sync_index

MeterKind = Literal["cumulative", "gauge"]


class MeterReading(Base):
    __tablename__ = "meter_readings"
    __table_args__ = (Index(None, "meter_id", "read_at", "sequence"),)

    meter_id: Mapped[UUID] = mapped_column(ForeignKey("meters.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The meter's change_sequence when the reading arrived; it orders readings with equal read_at.
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    value: Mapped[Decimal]
    read_at: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The value as first entered, if a manager corrected it.
    original_value: Mapped[Decimal | None]
    corrected_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))


class Meter(FieldTimestampsMixin, SiteRecord):
    __tablename__ = "meters"
    __table_args__ = (build_sync_index(),)

    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id"), index=True)
    name: Mapped[str]
    unit: Mapped[str]
    kind: Mapped[MeterKind]
    min_value: Mapped[Decimal | None]
    max_value: Mapped[Decimal | None]
    # The latest work order that a reading outside the limits opened.
    work_order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("work_orders.id", ondelete="SET NULL"), index=True
    )

    readings: WriteOnlyMapped[MeterReading] = relationship(cascade="all, delete-orphan", passive_deletes=True)
