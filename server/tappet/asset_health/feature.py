from tappet.feature import Feature

ASSET_HEALTH_FEATURE = Feature()
