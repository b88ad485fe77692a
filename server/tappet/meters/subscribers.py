from collections.abc import Sequence

from sqlalchemy import select

from tappet.assets.events import AssetDeleting, AssetMoved
from tappet.change_tracking.change_set import ChangeSet
from tappet.models.assets import Asset
from tappet.models.meters import Meter


def delete_asset_meters(changes: ChangeSet, event: AssetDeleting) -> None:
    for meter in list_meters(changes, event.asset):
        changes.delete_record(meter)


def move_asset_meters(changes: ChangeSet, event: AssetMoved) -> None:
    for meter in list_meters(changes, event.asset):
        meter.site_id = event.asset.site_id
        changes.move_record(meter, previous_site_id=event.previous_site_id)


def list_meters(changes: ChangeSet, asset: Asset) -> Sequence[Meter]:
    return changes.session.scalars(select(Meter).where(Meter.asset_id == asset.id)).all()
