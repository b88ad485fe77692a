from tappet.feature import Feature

INVENTORY_FEATURE = Feature()
