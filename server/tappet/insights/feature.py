from tappet.feature import Feature
from tappet.insights.router import router

INSIGHTS_FEATURE = Feature(routers=[router])
