from tappet.feature import Feature
from tappet.reports.router import router

REPORTS_FEATURE = Feature(routers=[router])
