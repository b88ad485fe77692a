from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tappet.assets.errors import AssetHasOpenWorkOrdersError
from tappet.assets.events import AssetMoved, AssetStatusChanged
from tappet.assets.hierarchy import list_descendant_levels
from tappet.change_tracking.change_set import ChangeSet
from tappet.core.schemas import format_timestamp
from tappet.models.assets import Asset, AssetStatus
from tappet.models.work_orders import IS_CLOSED, WorkOrder

MAX_OUTAGE_COUNT = 20


def record_status_change(
    changes: ChangeSet, asset: Asset, *, previous_status: AssetStatus, occurred_at: datetime
) -> None:
    """Start or end an outage after asset.status changed from previous_status."""
    asset.outages = compute_outages(asset.outages, asset.status, format_timestamp(occurred_at))
    changes.publish_event(AssetStatusChanged(asset, previous_status))


def compute_outages(
    outages: list[dict[str, Any]], status: AssetStatus, timestamp: str
) -> list[dict[str, Any]]:
    """Return the outages after a change to status at timestamp."""
    outages = [{**outage, "endedAt": outage["endedAt"] or timestamp} for outage in outages]
    if status == "down":
        outages.append({"startedAt": timestamp, "endedAt": None})
    return outages[-MAX_OUTAGE_COUNT:]


def move_subtree(changes: ChangeSet, root: Asset, *, previous_site_id: UUID) -> None:
    """Move the descendants of root to root.site_id. Closed work orders stay at the site that did them."""
    levels = list_descendant_levels(changes.session, root.id)
    assets = [root, *(asset for level in levels for asset in level)]
    require_no_open_work_orders(changes.session, assets)
    for asset in assets:
        asset.site_id = root.site_id
        changes.move_record(asset, previous_site_id=previous_site_id)
        changes.publish_event(AssetMoved(asset, previous_site_id))


def require_no_open_work_orders(session: Session, assets: Sequence[Asset]) -> None:
    open_count = session.scalar(
        select(func.count()).where(
            WorkOrder.asset_id == any_(literal([asset.id for asset in assets], ARRAY(Uuid()))),
            ~IS_CLOSED,
        )
    )
    if open_count:
        raise AssetHasOpenWorkOrdersError(f"Asset {assets[0].id} has {open_count} open work orders")
