from tappet.feature import Feature

MEDIA_FEATURE = Feature()
