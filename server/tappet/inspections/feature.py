from tappet.feature import Feature

INSPECTIONS_FEATURE = Feature()
