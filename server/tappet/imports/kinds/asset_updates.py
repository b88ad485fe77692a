from uuid import UUID

from sqlalchemy import ColumnElement, func, select, union

from tappet.assets.events import AssetStatusChanged
from tappet.assets.service import compute_outages
from tappet.change_tracking.change_set import ChangeSet
from tappet.core.schemas import format_timestamp
from tappet.imports.bulk_copy import ColumnValues
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.queries import build_membership_condition, stream_rows
from tappet.models.assets import Asset, AssetStatus
from tappet.models.inspections import InspectionTemplate
from tappet.models.schedules import ScheduleTarget


class AssetUpdates:
    """Writes the planned changes of existing assets. A status change also starts or ends an outage."""

    def __init__(self, context: ImportContext) -> None:
        self._context = context
        self._values_by_id: dict[UUID, ColumnValues] = {}
        self._planned_statuses: dict[UUID, AssetStatus] = {}
        # The status before the import, of each asset that it retires or reinstates.
        self._previous_statuses: dict[UUID, AssetStatus] = {}

    def add_values(self, asset_id: UUID, values: ColumnValues) -> None:
        if "status" in values:
            self._planned_statuses[asset_id] = values["status"]
        if values:
            self._values_by_id[asset_id] = values

    def stage_values(self, writer: BulkWriter) -> None:
        self._resolve_statuses(Asset.org_id == self._context.job.org_id)
        writer.stage_updates(Asset, self._values_by_id)

    def apply_values(self, writer: BulkWriter, changes: ChangeSet) -> None:
        stale_ids = self._resolve_statuses(writer.build_stale_condition(Asset))
        writer.discard_updates(Asset, stale_ids)
        writer.stage_updates(Asset, {asset_id: self._values_by_id[asset_id] for asset_id in stale_ids})
        writer.apply_updates()
        self._publish_status_changes(changes)

    def _resolve_statuses(self, condition: ColumnElement[bool]) -> list[UUID]:
        """Set the status and outages to write for the assets that match condition, and return their ids."""
        if not self._planned_statuses:
            return []
        now = self._context.now
        timestamp = format_timestamp(now)
        query = select(Asset.id, Asset.status, Asset.outages, Asset.field_timestamps["status"].astext)
        rows = stream_rows(self._context.session, query.where(condition))
        asset_ids = []
        for asset_id, current_status, outages, status_timestamp in rows:
            if (status := self._planned_statuses.get(asset_id)) is None:
                continue
            asset_ids.append(asset_id)
            values = self._values_by_id[asset_id]
            values.pop("status", None)
            values.pop("outages", None)
            self._previous_statuses.pop(asset_id, None)
            if status != current_status and timestamp >= (status_timestamp or timestamp):
                values.update(status=status, outages=compute_outages(outages, status, timestamp))
                if "retired" in (status, current_status):
                    self._previous_statuses[asset_id] = current_status
        return asset_ids

    def _publish_status_changes(self, changes: ChangeSet) -> None:
        """Subscribers only act on the retirement of an asset with a schedule or an inspection, or its end."""
        if not self._previous_statuses:
            return
        target_ids = union(
            select(ScheduleTarget.asset_id).join(Asset).where(Asset.org_id == changes.org_id),
            select(func.unnest(InspectionTemplate.asset_ids)).where(
                InspectionTemplate.org_id == changes.org_id
            ),
        )
        asset_ids = self._previous_statuses.keys() & changes.session.scalars(target_ids)
        for asset in changes.session.scalars(
            select(Asset).where(build_membership_condition(Asset.id, asset_ids))
        ).all():
            changes.publish_event(AssetStatusChanged(asset, self._previous_statuses[asset.id]))
