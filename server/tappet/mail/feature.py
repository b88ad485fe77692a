from tappet.feature import Feature

MAIL_FEATURE = Feature()
