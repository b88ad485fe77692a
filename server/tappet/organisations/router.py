from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentManager
from tappet.core.dependencies import DatabaseSession
from tappet.organisations import service
from tappet.organisations.collections import SITES
from tappet.organisations.schemas import CreateSiteRequest, SiteRecord, get_timezone_names

router = APIRouter(tags=["organisations"])


@router.post("/sites")
def create_site(body: CreateSiteRequest, actor: CurrentManager, session: DatabaseSession) -> SiteRecord:
    site = service.create_site(session, actor, name=body.name, timezone=body.timezone)
    return SITES.read_record(session, actor, site.id)


@router.get("/timezones")
def list_timezones(_actor: CurrentManager) -> list[str]:
    return sorted(
        name
        for name in get_timezone_names()
        if name == "UTC" or ("/" in name and not name.startswith("Etc/"))
    )
