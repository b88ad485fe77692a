from datetime import timedelta

from tappet.accounts.credential_router import router as credential_router
from tappet.accounts.invite_router import router as invite_router
from tappet.accounts.retention import delete_expired_credentials
from tappet.accounts.router import router
from tappet.accounts.timers import stop_inaccessible_timers
from tappet.feature import Feature, Job
from tappet.organisations.events import MemberChanged

ACCOUNTS_FEATURE = Feature(
    routers=[router, credential_router, invite_router],
    subscriptions=[(MemberChanged, stop_inaccessible_timers)],
    jobs=[Job(delete_expired_credentials, timedelta(hours=1))],
)
