from sqlalchemy import select

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import restrict_to_managers
from tappet.models.accounts import Account
from tappet.models.organisations import Member, Organisation, Site, Team
from tappet.organisations.schemas import MemberRecord, OrganisationRecord, SiteRecord, TeamRecord

ORGANISATIONS = Collection(
    Organisation,
    OrganisationRecord,
    computed_fields={"hourly_rate": restrict_to_managers(Organisation.hourly_rate)},
)

# Every member reads every site's name, because stock is visible across sites.
SITES = Collection(Site, SiteRecord)

MEMBER_EMAIL = select(Account.email).where(Account.user_id == Member.id).scalar_subquery()
MEMBERS = Collection(
    Member, MemberRecord, computed_fields={"user_id": Member.id, "email": restrict_to_managers(MEMBER_EMAIL)}
)

TEAMS = Collection(Team, TeamRecord)
