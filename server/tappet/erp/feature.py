from tappet.erp.collections import ERP_LINKS
from tappet.feature import Feature

ERP_FEATURE = Feature(collections=[ERP_LINKS])
