from tappet.feature import Feature

EDIT_LIMITS_FEATURE = Feature()
