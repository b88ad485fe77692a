from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import track_changes
from tappet.core.actor import Actor
from tappet.models.organisations import Member, Organisation, Site


def create_organisation(session: Session, *, name: str) -> Organisation:
    org_id = uuid4()
    organisation = Organisation(
        id=org_id,
        org_id=org_id,
        name=name,
        created_at=datetime.now(UTC),
        change_sequence=1,
        last_change_sequence=1,
    )
    session.add(organisation)
    session.flush()
    return organisation


def create_site(session: Session, actor: Actor, *, name: str, timezone: str) -> Site:
    """Create a site and add it to actor's sites."""
    with track_changes(session, actor.org_id) as changes:
        site = Site(name=name, timezone=timezone)
        changes.add_record(site)
        creator = session.get_one(Member, actor.user_id)
        creator.site_ids = [*creator.site_ids, site.id]
        changes.mark_changed(creator)
    return site
