from tappet.feature import Feature
from tappet.inventory.collections import PARTS, STOCK_LEVELS, STOCK_MOVEMENTS

INVENTORY_FEATURE = Feature(collections=[PARTS, STOCK_LEVELS, STOCK_MOVEMENTS])
