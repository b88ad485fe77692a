from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base, SiteRecord, build_sync_index

WorkRequestStatus = Literal["pending", "approved", "declined"]


class WorkRequestLink(Base):
    """The public link of one site. Deleting the row revokes it."""

    __tablename__ = "work_request_links"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)


class WorkRequest(SiteRecord):
    """A problem that a person without an account reported through a WorkRequestLink."""

    __tablename__ = "work_requests"
    __table_args__ = (build_sync_index(),)

    description: Mapped[str]
    location: Mapped[str]
    requester_name: Mapped[str]
    photo_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    status: Mapped[WorkRequestStatus] = mapped_column(default="pending")
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    decided_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]
    work_order_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("work_orders.id", ondelete="SET NULL"), index=True
    )
