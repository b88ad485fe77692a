from tappet.feature import Feature

PRINTOUTS_FEATURE = Feature()
