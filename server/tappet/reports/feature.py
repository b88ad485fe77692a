from tappet.feature import Feature

REPORTS_FEATURE = Feature()
