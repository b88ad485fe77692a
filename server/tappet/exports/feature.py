from tappet.exports.router import router
from tappet.feature import Feature

EXPORTS_FEATURE = Feature(routers=[router])
