from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Uuid, any_, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tappet.asset_health.formulas import WINDOW, Completion, compute_health
from tappet.change_tracking.change_set import ChangeSet
from tappet.models.assets import Asset
from tappet.models.organisations import Site
from tappet.models.work_orders import WorkOrder


def refresh_health(changes: ChangeSet, asset_ids: Collection[UUID]) -> None:
    """Recompute the health of asset_ids with two queries, and sync the assets whose health changed."""
    any_asset_id = any_(literal(list(asset_ids), ARRAY(Uuid())))
    completions_by_asset = read_completions(changes.session, any_asset_id)
    query = (
        select(Asset, Site.timezone)
        .join(Site, Site.id == Asset.site_id)
        .where(Asset.org_id == changes.org_id, Asset.id == any_asset_id)
    )
    for asset, timezone in changes.session.execute(query).all():
        values = compute_health_columns(completions_by_asset[asset.id], ZoneInfo(timezone))
        asset.health_expires_at = values["health_expires_at"]
        if values["health"] != asset.health:
            asset.health = values["health"]
            changes.mark_changed(asset)


def compute_health_columns(completions: list[Completion], timezone: ZoneInfo) -> dict[str, Any]:
    return {
        "health": compute_health(completions, timezone).model_dump(mode="json"),
        "health_expires_at": completions[0].completed_at + WINDOW if completions else None,
    }


def read_completions(
    session: Session, any_asset_id: ColumnElement[Any]
) -> defaultdict[UUID, list[Completion]]:
    """Read the done work orders inside WINDOW that have downtime or a failure, oldest first."""
    query = (
        select(
            WorkOrder.id,
            WorkOrder.asset_id,
            WorkOrder.completed_at,
            WorkOrder.downtime_minutes,
            WorkOrder.is_failure,
        )
        .where(
            WorkOrder.asset_id == any_asset_id,
            WorkOrder.status == "done",
            WorkOrder.completed_at > datetime.now(UTC) - WINDOW,
            or_(WorkOrder.is_failure, WorkOrder.downtime_minutes > 0),
        )
        .order_by(WorkOrder.completed_at, WorkOrder.id)
    )
    completions_by_asset: defaultdict[UUID, list[Completion]] = defaultdict(list)
    for row in session.execute(query):
        completion = Completion(row.id, row.completed_at, row.downtime_minutes or 0, row.is_failure)
        completions_by_asset[row.asset_id].append(completion)
    return completions_by_asset
