from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.core.actor import Actor
from tappet.models.organisations import Site


def load_site_timezones(session: Session, actor: Actor) -> dict[UUID, str]:
    """Load the timezone of each site that actor can read, by site id."""
    sites = session.scalars(select(Site).where(Site.org_id == actor.org_id))
    return {site.id: site.timezone for site in sites if actor.can_access_site(site.id)}
