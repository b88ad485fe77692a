from tappet.assets import deletion, mutations, payloads
from tappet.assets.collections import ASSETS
from tappet.assets.router import router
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
    ],
)
