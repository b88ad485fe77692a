from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base, SiteRecord, build_sync_index

InspectionItemType = Literal["pass_fail", "number", "text", "photo"]
InspectionResult = Literal["pass", "fail"]


class InspectionTemplate(SiteRecord):
    """Covers each of asset_ids separately, or the site itself when asset_ids is empty."""

    __tablename__ = "inspection_templates"
    __table_args__ = (build_sync_index(),)

    name: Mapped[str]
    items: Mapped[list[dict[str, Any]]]
    interval_days: Mapped[int | None]
    asset_ids: Mapped[list[UUID]]
    version: Mapped[int]
    is_archived: Mapped[bool]


class InspectionTemplateVersion(Base):
    """A superseded version of a template, against which an offline device can still submit a run."""

    __tablename__ = "inspection_template_versions"

    template_id: Mapped[UUID] = mapped_column(ForeignKey("inspection_templates.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    items: Mapped[list[dict[str, Any]]]
    asset_ids: Mapped[list[UUID]]


class InspectionTarget(SiteRecord):
    """The due state of one asset, or of the site when asset_id is None, under an active template."""

    __tablename__ = "inspection_targets"
    __table_args__ = (
        build_sync_index(),
        UniqueConstraint("template_id", "asset_id", postgresql_nulls_not_distinct=True),
    )

    template_id: Mapped[UUID] = mapped_column(ForeignKey("inspection_templates.id"))
    asset_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id", ondelete="CASCADE"), index=True)
    # The site's date on which the current interval_days took effect. Earlier misses are final.
    tracking_start_date: Mapped[date]
    last_run_id: Mapped[UUID | None]
    last_run_at: Mapped[datetime | None]
    last_result: Mapped[InspectionResult | None]
    due_soon_at: Mapped[datetime | None] = mapped_column(index=True)
    # The last millisecond of the due date in the site's timezone.
    next_due_at: Mapped[datetime | None]
    # The value of next_due_at for which the due-soon notification was sent.
    notified_due_at: Mapped[datetime | None]
    # The end of the current interval. It is later than next_due_at while the target is overdue.
    interval_ends_at: Mapped[datetime | None] = mapped_column(index=True)


class AssetSnapshot(Base):
    """An asset's name and code when it was deleted or left site_id, for a run that arrives later."""

    __tablename__ = "asset_snapshots"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    # The asset's id.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    code: Mapped[str]


class InspectionRun(SiteRecord):
    """Evidence with its own copy of the names and items. Only its follow-up and void fields change."""

    __tablename__ = "inspection_runs"
    __table_args__ = (
        build_sync_index(),
        Index(None, "org_id", "at"),
        Index(None, "template_id", "asset_id", "at"),
        Index(None, "asset_id", "at"),
    )

    template_id: Mapped[UUID] = mapped_column(ForeignKey("inspection_templates.id"))
    template_name: Mapped[str]
    template_version: Mapped[int]
    site_name: Mapped[str]
    # Not a foreign key, because the run outlives its asset.
    asset_id: Mapped[UUID | None]
    asset_name: Mapped[str | None]
    asset_code: Mapped[str | None]
    items: Mapped[list[dict[str, Any]]]
    # One entry per item, in the order of items.
    results: Mapped[list[dict[str, Any]]]
    result: Mapped[InspectionResult]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    by_user_name: Mapped[str]
    at: Mapped[datetime]
    received_at: Mapped[datetime]
    follow_up_work_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("work_orders.id"), index=True)
    voided_at: Mapped[datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    void_reason: Mapped[str | None]


class MissedInspection(SiteRecord):
    """An interval, from start_date to due_date in the site's timezone, that has no valid run."""

    __tablename__ = "missed_inspections"
    __table_args__ = (
        build_sync_index(),
        Index(None, "org_id", "due_at"),
        Index(None, "template_id", "due_date"),
    )

    template_id: Mapped[UUID] = mapped_column(ForeignKey("inspection_templates.id"))
    template_name: Mapped[str]
    site_name: Mapped[str]
    asset_id: Mapped[UUID | None]
    asset_name: Mapped[str | None]
    asset_code: Mapped[str | None]
    start_date: Mapped[date]
    due_date: Mapped[date]
    due_at: Mapped[datetime]
