from tappet.feature import Feature, Job
from tappet.organisations.collections import MEMBERS, ORGANISATIONS, SITES, TEAMS
from tappet.organisations.member_router import router as member_router
from tappet.organisations.router import router
from tappet.organisations.server_status import HEARTBEAT_INTERVAL, record_heartbeat

ORGANISATIONS_FEATURE = Feature(
    routers=[router, member_router],
    collections=[ORGANISATIONS, SITES, MEMBERS, TEAMS],
    jobs=[Job(record_heartbeat, HEARTBEAT_INTERVAL)],
)
