from tappet.feature import Feature

INSIGHTS_FEATURE = Feature()
