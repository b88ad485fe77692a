from tappet.feature import Feature

NOTIFICATIONS_FEATURE = Feature()
