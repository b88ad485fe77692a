from tappet.feature import Feature
from tappet.printouts.router import router

PRINTOUTS_FEATURE = Feature(routers=[router])
