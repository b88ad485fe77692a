from datetime import UTC, datetime

from sqlalchemy import func, select

from tappet.asset_health.service import refresh_health
from tappet.change_tracking.change_set import track_changes
from tappet.core.runtime import Runtime
from tappet.models.assets import Asset

# Bounds how long one transaction holds the organisation lock.
BATCH_SIZE = 200


def refresh_expired_health(runtime: Runtime) -> None:
    """Recompute the assets whose health counts a work order that has left the 90-day window."""
    query = (
        select(Asset.org_id, func.array_agg(Asset.id))
        .where(Asset.health_expires_at <= datetime.now(UTC))
        .group_by(Asset.org_id)
    )
    with runtime.session_factory.begin() as session:
        expired_assets = session.execute(query).all()
    for org_id, asset_ids in expired_assets:
        for start_index in range(0, len(asset_ids), BATCH_SIZE):
            with runtime.session_factory.begin() as session, track_changes(session, org_id) as changes:
                refresh_health(changes, asset_ids[start_index : start_index + BATCH_SIZE])
