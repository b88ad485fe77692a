from tappet.feature import Feature

WORK_REQUESTS_FEATURE = Feature()
