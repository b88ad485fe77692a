from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import FieldTimestampsMixin, SiteRecord, build_sync_index

AssetStatus = Literal["running", "down", "retired"]


class Asset(FieldTimestampsMixin, SiteRecord):
    __tablename__ = "assets"
    __table_args__ = (build_sync_index(), UniqueConstraint("org_id", "code"))

    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id"), index=True)
    name: Mapped[str]
    code: Mapped[str]
    location: Mapped[str | None]
    model: Mapped[str | None]
    serial: Mapped[str | None]
    status: Mapped[AssetStatus] = mapped_column(default="running")
    instructions: Mapped[str] = mapped_column(default="")
    safety: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
