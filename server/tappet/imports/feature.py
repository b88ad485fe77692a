from tappet.feature import Feature

IMPORTS_FEATURE = Feature()
