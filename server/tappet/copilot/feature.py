from tappet.feature import Feature

COPILOT_FEATURE = Feature()
