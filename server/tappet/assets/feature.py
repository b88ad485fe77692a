from tappet.assets import deletion, document_mutations, mutations, payloads
from tappet.assets.collections import ASSETS
from tappet.assets.problem_reports import notify_problem_reported
from tappet.assets.router import router
from tappet.change_tracking.events import WorkOrderCreated
from tappet.change_tracking.mutation import MutationType
from tappet.core.schemas import IdPayload
from tappet.feature import Feature

ASSETS_FEATURE = Feature(
    routers=[router],
    collections=[ASSETS],
    mutation_types=[
        MutationType("asset.create", payloads.CreateAssetPayload, mutations.create_asset),
        MutationType("asset.update", payloads.UpdateAssetPayload, mutations.update_asset),
        MutationType("asset.release_code", payloads.ReleaseCodePayload, mutations.release_code),
        MutationType("asset.delete", IdPayload, deletion.delete_asset),
        MutationType("asset_document.add", payloads.AddAssetDocumentPayload, document_mutations.add_document),
        MutationType(
            "asset_document.remove", payloads.AssetDocumentPayload, document_mutations.remove_document
        ),
    ],
    subscriptions=[(WorkOrderCreated, notify_problem_reported)],
)
