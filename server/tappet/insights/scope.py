from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Subquery, and_, func, select, text, true
from sqlalchemy.orm import Session, load_only

from tappet.models.assets import Asset
from tappet.models.base import SiteRecord
from tappet.models.work_orders import WorkOrder

# Literal values let PostgreSQL use the partial index of active work orders.
IS_UNFINISHED_WORK = text("work_orders.status NOT IN ('done', 'cancelled')")
# Loads what build_work_order_source and its time zone need.
SOURCE_COLUMNS_ONLY = load_only(
    WorkOrder.site_id, WorkOrder.number, WorkOrder.title, WorkOrder.due_at, WorkOrder.completed_at
)


@dataclass(frozen=True)
class InsightScope:
    """The assets and records that the rules examine."""

    session: Session
    org_id: UUID
    # The timezone of each site in scope, by site id.
    timezones: dict[UUID, str]
    asset_id: UUID | None
    now: datetime

    def convert_to_days(self, instant: datetime) -> float:
        """Convert instant to days relative to now, negative in the past."""
        return (instant - self.now) / timedelta(days=1)

    def build_asset_filter(self) -> ColumnElement[bool]:
        return and_(
            Asset.org_id == self.org_id,
            Asset.site_id.in_(self.timezones),
            Asset.status != "retired",
            Asset.id == self.asset_id if self.asset_id else true(),
        )

    def build_filter(
        self, model: type[SiteRecord], asset_id: SQLColumnExpression[Any]
    ) -> ColumnElement[bool]:
        """Build the condition that a row of model, and the asset that it refers to, are both in scope."""
        return and_(
            model.org_id == self.org_id,
            model.site_id.in_(self.timezones),
            asset_id.in_(select(Asset.id).where(self.build_asset_filter())),
        )

    def select_latest_work(
        self, condition: SQLColumnExpression[bool], *, lookback: timedelta, min_count: int, max_count: int
    ) -> Subquery:
        """Select the latest max_count done work orders that meet condition, of each asset with min_count."""
        recency_rank = func.row_number().over(
            partition_by=WorkOrder.asset_id, order_by=WorkOrder.completed_at.desc()
        )
        ranked_work = (
            select(
                WorkOrder.id,
                WorkOrder.asset_id,
                WorkOrder.title,
                WorkOrder.completed_at,
                Asset.name.label("asset_name"),
                recency_rank.label("recency_rank"),
                func.count().over(partition_by=WorkOrder.asset_id).label("work_order_count"),
            )
            .join_from(WorkOrder, Asset)
            .where(
                self.build_asset_filter(),
                WorkOrder.org_id == self.org_id,
                WorkOrder.site_id.in_(self.timezones),
                WorkOrder.status == "done",
                WorkOrder.completed_at >= self.now - lookback,
                condition,
            )
            .subquery()
        )
        return (
            select(ranked_work)
            .where(ranked_work.c.work_order_count >= min_count, ranked_work.c.recency_rank <= max_count)
            .subquery()
        )
