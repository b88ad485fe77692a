from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tappet.core.actor import Role
from tappet.models.base import Base, SyncedRecord, build_sync_index

DEFAULT_DAILY_EDIT_LIMIT = 50


class Organisation(SyncedRecord):
    """org_id equals id, so that the row syncs like any other record."""

    __tablename__ = "organisations"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    daily_edit_limit: Mapped[int] = mapped_column(default=DEFAULT_DAILY_EDIT_LIMIT)
    currency: Mapped[str] = mapped_column(default="USD")
    hourly_rate: Mapped[Decimal | None]
    created_at: Mapped[datetime]
    last_change_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    last_work_order_number: Mapped[int] = mapped_column(default=0)


class Site(SyncedRecord):
    __tablename__ = "sites"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    timezone: Mapped[str]


class Member(SyncedRecord):
    """id is the user id. The row outlives its Account, so that history keeps display_name."""

    __tablename__ = "members"
    __table_args__ = (build_sync_index(),)

    display_name: Mapped[str]
    role: Mapped[Role]
    is_admin: Mapped[bool] = mapped_column(default=False)
    is_active: Mapped[bool] = mapped_column(default=True)
    site_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Always an active manager.
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))


class Team(SyncedRecord):
    """A named group of members, who can belong to different sites."""

    __tablename__ = "teams"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    member_ids: Mapped[list[UUID]]


class WorkerHeartbeat(Base):
    """One row, which every worker updates while it runs."""

    __tablename__ = "worker_heartbeats"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    recorded_at: Mapped[datetime]
