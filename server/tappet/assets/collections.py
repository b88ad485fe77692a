from tappet.assets.schemas import AssetRecord
from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import build_site_scope
from tappet.models.assets import Asset

ASSETS = Collection(Asset, AssetRecord, scope=build_site_scope(Asset.site_id))
