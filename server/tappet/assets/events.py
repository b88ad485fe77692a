"""Domain events. Subscribers run in the publisher's transaction; an error rejects the whole change."""

from dataclasses import dataclass
from uuid import UUID

from tappet.models.assets import Asset, AssetStatus


@dataclass(frozen=True)
class AssetMoved:
    """asset.site_id changed. Published once for the edited asset and once for each descendant."""

    asset: Asset
    previous_site_id: UUID


@dataclass(frozen=True)
class AssetStatusChanged:
    asset: Asset
    previous_status: AssetStatus


@dataclass(frozen=True)
class AssetDeleting:
    """Published while the row exists. Subscribers remove the rows that reference it."""

    asset: Asset
