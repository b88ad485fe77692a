"""What a run or a missed interval keeps of its site and asset, whatever happens to them later."""

from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from tappet.assets.events import AssetDeleting, AssetMoved
from tappet.change_tracking.change_set import ChangeSet
from tappet.models.assets import Asset
from tappet.models.inspections import AssetSnapshot
from tappet.models.organisations import Site


def copy_subject_fields(site: Site, asset: Asset | AssetSnapshot | None) -> dict[str, Any]:
    return {
        "site_id": site.id,
        "site_name": site.name,
        "asset_id": asset.id if asset else None,
        "asset_name": asset.name if asset else None,
        "asset_code": asset.code if asset else None,
    }


def save_asset_snapshot(changes: ChangeSet, event: AssetDeleting | AssetMoved) -> None:
    asset = event.asset
    site_id = event.previous_site_id if isinstance(event, AssetMoved) else asset.site_id
    changes.session.merge(AssetSnapshot(site_id=site_id, id=asset.id, name=asset.name, code=asset.code))


def get_inspected_asset(session: Session, asset_id: UUID, site_id: UUID) -> Asset | AssetSnapshot:
    """Get an asset that a template of site_id covers, or its snapshot if it is no longer at site_id."""
    asset = session.get(Asset, asset_id)
    if asset is not None and asset.site_id == site_id:
        return asset
    return session.get_one(AssetSnapshot, {"site_id": site_id, "id": asset_id})
