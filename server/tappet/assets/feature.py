from tappet.assets import mutations, schemas
from tappet.assets.collections import ASSETS
from tappet.change_tracking.mutation import MutationType
from tappet.feature import Feature

ASSETS_FEATURE = Feature(
    collections=[ASSETS],
    mutation_types=[MutationType("asset.create", schemas.CreateAssetPayload, mutations.create_asset)],
)
