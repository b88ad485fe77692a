from tappet.feature import Feature

SCHEDULES_FEATURE = Feature()
