from tappet.assets.records import AssetDocumentRecord, AssetRecord
from tappet.change_tracking.collection import Collection
from tappet.change_tracking.record_json import build_json_array
from tappet.change_tracking.scope import build_site_scope
from tappet.models.assets import Asset, AssetDocument

ASSETS = Collection(
    Asset,
    AssetRecord,
    scope=build_site_scope(Asset.site_id),
    computed_fields={
        "documents": build_json_array(
            AssetDocumentRecord,
            AssetDocument,
            where=AssetDocument.asset_id == Asset.id,
            order_by=[AssetDocument.created_at, AssetDocument.id],
        )
    },
)
