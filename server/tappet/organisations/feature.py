from tappet.feature import Feature
from tappet.organisations.collections import MEMBERS, ORGANISATIONS, SITES, TEAMS
from tappet.organisations.router import router

ORGANISATIONS_FEATURE = Feature(routers=[router], collections=[ORGANISATIONS, SITES, MEMBERS, TEAMS])
