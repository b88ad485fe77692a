from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.models.organisations import Member, Organisation, Site
from tappet.organisations.events import DailyEditLimitChanged, SiteTimezoneChanged
from tappet.organisations.schemas import UpdateOrganisationRequest, UpdateSiteRequest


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


def update_organisation(session: Session, org_id: UUID, request: UpdateOrganisationRequest) -> None:
    fields = request.get_provided_fields()
    with track_changes(session, org_id) as changes:
        for name, value in fields.items():
            setattr(changes.organisation, name, value)
        changes.mark_changed(changes.organisation)
        if "daily_edit_limit" in fields:
            changes.publish_event(DailyEditLimitChanged())


def create_site(session: Session, actor: Actor, *, name: str, timezone: str) -> Site:
    """Create a site and add it to actor's sites."""
    with track_changes(session, actor.org_id) as changes:
        site = Site(name=name, timezone=timezone)
        changes.add_record(site)
        creator = session.get_one(Member, actor.user_id)
        creator.site_ids = [*creator.site_ids, site.id]
        changes.mark_changed(creator)
    return site


def update_site(session: Session, actor: Actor, site_id: UUID, request: UpdateSiteRequest) -> None:
    with track_changes(session, actor.org_id) as changes:
        site = get_scoped_record(session, actor, Site, site_id)
        previous_timezone = site.timezone
        for name, value in request.get_provided_fields().items():
            setattr(site, name, value)
        changes.mark_changed(site)
        if site.timezone != previous_timezone:
            changes.publish_event(SiteTimezoneChanged(site, previous_timezone))
