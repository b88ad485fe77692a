from typing import Any

from tappet.models.assets import Asset
from tappet.models.organisations import Site


def copy_subject_fields(site: Site, asset: Asset | None) -> dict[str, Any]:
    """Copy what a run or a missed interval keeps of its site and asset, whatever happens to them later."""
    return {
        "site_id": site.id,
        "site_name": site.name,
        "asset_id": asset.id if asset else None,
        "asset_name": asset.name if asset else None,
        "asset_code": asset.code if asset else None,
    }
