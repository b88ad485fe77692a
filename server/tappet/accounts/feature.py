from tappet.accounts.router import router
from tappet.feature import Feature

ACCOUNTS_FEATURE = Feature(routers=[router])
