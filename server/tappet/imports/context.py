from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.core.errors import ForbiddenError
from tappet.imports.schemas import ImportOptions
from tappet.models.imports import ImportJob
from tappet.models.organisations import Member, Organisation, Site


@dataclass(frozen=True)
class ImportContext:
    session: Session
    job: ImportJob
    options: ImportOptions
    # Every site of the organisation.
    site_names: dict[UUID, str]
    # Only the sites that the job's creator can write to.
    site_timezones: dict[UUID, ZoneInfo]
    now: datetime
    # The organisation's last change sequence before planning reads any record.
    planning_sequence: int


def load_context(session: Session, job: ImportJob) -> ImportContext:
    """Raises ForbiddenError if the job's creator has lost the role or the site since the upload."""
    member = session.get_one(Member, job.created_by)
    sites = session.scalars(select(Site).where(Site.org_id == job.org_id).order_by(Site.name)).all()
    site_timezones = {
        site.id: ZoneInfo(site.timezone) for site in sites if member.is_admin or site.id in member.site_ids
    }
    if not member.is_active or member.role != "manager" or job.site_id not in site_timezones:
        raise ForbiddenError("You no longer manage this site.")
    return ImportContext(
        session=session,
        job=job,
        options=ImportOptions.model_validate(job.options),
        site_names={site.id: site.name for site in sites},
        site_timezones=site_timezones,
        now=datetime.now(UTC),
        planning_sequence=read_last_sequence(session, job.org_id),
    )


def read_last_sequence(session: Session, org_id: UUID) -> int:
    return session.scalars(select(Organisation.last_change_sequence).where(Organisation.id == org_id)).one()
