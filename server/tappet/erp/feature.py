from tappet.feature import Feature

ERP_FEATURE = Feature()
