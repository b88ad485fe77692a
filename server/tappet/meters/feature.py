from tappet.feature import Feature

METERS_FEATURE = Feature()
