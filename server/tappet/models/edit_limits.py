import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import SyncedRecord, build_sync_index


class EditCounter(SyncedRecord):
    """One operator's work order edits on one date, across all sites."""

    __tablename__ = "edit_counters"
    __table_args__ = (build_sync_index(), UniqueConstraint("user_id", "date"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    date: Mapped[datetime.date]
    count: Mapped[int]
    alerted: Mapped[bool]
    # The site of the latest edit, and the midnight that ends date there.
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    resets_at: Mapped[datetime.datetime]
