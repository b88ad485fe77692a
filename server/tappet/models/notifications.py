from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import SyncedRecord, build_sync_index

NotificationType = Literal[
    "assigned",
    "due_soon",
    "edit_limit",
    "mention",
    "low_stock",
    "found_stock",
    "problem_reported",
    "inspection_due",
    "inspection_failed",
    "work_request",
    "erp_failure",
]


class Notification(SyncedRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        build_sync_index(),
        Index(None, "user_id", "change_sequence"),
        UniqueConstraint("ref_id", "type", "deduplication_key", "user_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    type: Mapped[NotificationType]
    ref_id: Mapped[UUID]
    deduplication_key: Mapped[str] = mapped_column(default="")
    title: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)
