from tappet.change_tracking.collection import Collection
from tappet.change_tracking.scope import restrict_to_managers
from tappet.models.organisations import Member, Organisation, Site
from tappet.organisations.schemas import MemberRecord, OrganisationRecord, SiteRecord

ORGANISATIONS = Collection(
    Organisation,
    OrganisationRecord,
    computed_fields={"hourly_rate": restrict_to_managers(Organisation.hourly_rate)},
)

# Every member reads every site's name, because stock is visible across sites.
SITES = Collection(Site, SiteRecord)

MEMBERS = Collection(Member, MemberRecord, computed_fields={"user_id": Member.id})
