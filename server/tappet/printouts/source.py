from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.core.runtime import Runtime
from tappet.models.organisations import Member, Organisation, Site


class PrintoutSource:
    """What every printout reads of one organisation."""

    def __init__(self, runtime: Runtime, session: Session, org_id: UUID) -> None:
        self.runtime = runtime
        self.session = session
        self.organisation_name = session.get_one(Organisation, org_id).name
        self.sites = {site.id: site for site in session.scalars(select(Site).where(Site.org_id == org_id))}
        members = session.scalars(select(Member).where(Member.org_id == org_id))
        self._member_names = {member.id: member.display_name for member in members}

    def get_member_name(self, user_id: UUID | None) -> str:
        return self._member_names[user_id] if user_id else ""
