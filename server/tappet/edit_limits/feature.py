from tappet.edit_limits.collections import EDIT_COUNTERS
from tappet.feature import Feature

EDIT_LIMITS_FEATURE = Feature(collections=[EDIT_COUNTERS])
