import json
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tappet.models.base import Base, FieldTimestampsMixin, SiteRecord, build_sync_index

AssetStatus = Literal["running", "down", "retired"]
DocumentKind = Literal["pdf", "image"]

# The health of an asset without done work orders.
INITIAL_HEALTH: dict[str, Any] = {
    "uptimePercent": 100,
    "failureCount": 0,
    "mtbfDays": None,
    "badge": "good",
    "downtimeMinutes": 0,
    "weeklyDowntime": [],
    "recentDowntime": [],
}


class AssetDocument(Base):
    """id is also the id of the document's media file, whose upload can arrive before or after this row."""

    __tablename__ = "asset_documents"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    asset_id: Mapped[UUID] = mapped_column(ForeignKey("assets.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    kind: Mapped[DocumentKind]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime]


class Asset(FieldTimestampsMixin, SiteRecord):
    __tablename__ = "assets"
    __table_args__ = (
        build_sync_index(),
        UniqueConstraint("org_id", "code"),
        Index("ix_assets_lowercase_code", "org_id", text("lower(code)")),
        Index("ix_assets_with_previous_codes", "org_id", postgresql_where=text("previous_codes <> '{}'")),
    )

    # The parent is at the same site.
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id"), index=True)
    name: Mapped[str]
    code: Mapped[str]
    # Codes that printed labels can still carry. No other asset can take them.
    previous_codes: Mapped[list[str]] = mapped_column(server_default="{}")
    location: Mapped[str | None]
    model: Mapped[str | None]
    serial: Mapped[str | None]
    photo_id: Mapped[UUID | None]
    status: Mapped[AssetStatus] = mapped_column(default="running")
    # The latest intervals with status "down", oldest first, in the wire format of Outage.
    outages: Mapped[list[dict[str, Any]]] = mapped_column(server_default="[]")
    instructions: Mapped[str] = mapped_column(default="")
    safety: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    # In the wire format of AssetHealth.
    health: Mapped[dict[str, Any]] = mapped_column(server_default=json.dumps(INITIAL_HEALTH))
    # When the oldest work order that health counts leaves the 90-day window.
    health_expires_at: Mapped[datetime | None] = mapped_column(index=True)

    documents: Mapped[list[AssetDocument]] = relationship(cascade="all, delete-orphan", passive_deletes=True)
