from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from tappet.asset_health.formulas import WINDOW
from tappet.asset_health.service import compute_health_columns, read_completions, refresh_health
from tappet.change_tracking.change_set import ChangeSet
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.kinds.asset_index import IndexedAsset
from tappet.models.assets import Asset


class HealthUpdates:
    """Recomputes the health of the assets that get recent history."""

    def __init__(self, context: ImportContext) -> None:
        self._context = context
        self._window_start = context.now - WINDOW
        self._timezones_by_asset_id: dict[UUID, ZoneInfo] = {}

    def add_completion(self, asset: IndexedAsset, completed_at: datetime) -> None:
        if completed_at > self._window_start:
            self._timezones_by_asset_id[asset.id] = self._context.site_timezones[asset.site_id]

    def stage_values(self, writer: BulkWriter) -> None:
        """Call it after the work orders are inserted."""
        any_asset_id = any_(literal(list(self._timezones_by_asset_id), ARRAY(Uuid())))
        updates = {
            asset_id: compute_health_columns(completions, self._timezones_by_asset_id[asset_id])
            for asset_id, completions in read_completions(self._context.session, any_asset_id).items()
        }
        writer.stage_updates(Asset, updates)

    def apply_values(self, writer: BulkWriter, changes: ChangeSet) -> None:
        stale_query = select(Asset.id).where(writer.build_stale_condition(Asset))
        stale_ids = self._timezones_by_asset_id.keys() & changes.session.scalars(stale_query)
        writer.apply_updates()
        refresh_health(changes, stale_ids)
