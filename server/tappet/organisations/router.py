from uuid import UUID

from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentAdmin, CurrentManager
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.mail.mailer import Mailer
from tappet.organisations import server_status, service
from tappet.organisations.collections import ORGANISATIONS, SITES
from tappet.organisations.reference_data import get_currency_names, get_timezone_names
from tappet.organisations.schemas import (
    CreateSiteRequest,
    OrganisationRecord,
    ServerStatus,
    SiteRecord,
    UpdateOrganisationRequest,
    UpdateSiteRequest,
)

router = APIRouter(tags=["organisations"])


@router.patch("/organisation")
def update_organisation(
    body: UpdateOrganisationRequest, actor: CurrentAdmin, session: DatabaseSession
) -> OrganisationRecord:
    service.update_organisation(session, actor.org_id, body)
    return ORGANISATIONS.read_record(session, actor, actor.org_id)


@router.get("/organisation/server-status")
def get_server_status(actor: CurrentAdmin, runtime: CurrentRuntime, session: DatabaseSession) -> ServerStatus:
    return server_status.get_server_status(session, runtime.services.get(Mailer), org_id=actor.org_id)


@router.post("/sites")
def create_site(body: CreateSiteRequest, actor: CurrentManager, session: DatabaseSession) -> SiteRecord:
    site = service.create_site(session, actor, name=body.name, timezone=body.timezone)
    return SITES.read_record(session, actor, site.id)


@router.patch("/sites/{site_id}")
def update_site(
    site_id: UUID, body: UpdateSiteRequest, actor: CurrentManager, session: DatabaseSession
) -> SiteRecord:
    service.update_site(session, actor, site_id, body)
    return SITES.read_record(session, actor, site_id)


@router.get("/timezones")
def list_timezones(_actor: CurrentManager) -> list[str]:
    return sorted(
        name
        for name in get_timezone_names()
        if name == "UTC" or ("/" in name and not name.startswith("Etc/"))
    )


@router.get("/currencies")
def list_currencies(_actor: CurrentAdmin) -> dict[str, str]:
    return get_currency_names()
