from tappet.feature import Feature

EXPORTS_FEATURE = Feature()
