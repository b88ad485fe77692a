from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy import delete, select

from tappet.authentication.dependencies import CurrentManager
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.core.errors import NotFoundError
from tappet.models.organisations import Site
from tappet.models.work_requests import WorkRequestLink
from tappet.work_requests.links import build_link_url, enable_link
from tappet.work_requests.poster import render_poster
from tappet.work_requests.schemas import WorkRequestLinkResponse

router = APIRouter(prefix="/work-request-links", tags=["work requests"])


async def get_server_url(request: Request, runtime: CurrentRuntime) -> str:
    """PUBLIC_URL is the web app's address, so it reaches this server only if this server hosts the app."""
    settings = runtime.settings
    is_public_url_served = settings.web_directory and "public_url" in settings.model_fields_set
    return settings.public_url if is_public_url_served else str(request.base_url)


ServerUrl = Annotated[str, Depends(get_server_url)]


@router.get("")
def list_work_request_links(
    actor: CurrentManager, session: DatabaseSession, server_url: ServerUrl
) -> list[WorkRequestLinkResponse]:
    return [
        WorkRequestLinkResponse(site_id=link.site_id, url=build_link_url(server_url, link))
        for link in session.scalars(select(WorkRequestLink).join(Site).where(Site.org_id == actor.org_id))
        if actor.can_access_site(link.site_id)
    ]


@router.put("/{site_id}")
def enable_work_request_link(
    site_id: UUID, actor: CurrentManager, session: DatabaseSession, server_url: ServerUrl
) -> WorkRequestLinkResponse:
    link = enable_link(session, get_scoped_record(session, actor, Site, site_id).id)
    return WorkRequestLinkResponse(site_id=site_id, url=build_link_url(server_url, link))


@router.delete("/{site_id}", status_code=204)
def revoke_work_request_link(site_id: UUID, actor: CurrentManager, session: DatabaseSession) -> None:
    site = get_scoped_record(session, actor, Site, site_id)
    session.execute(delete(WorkRequestLink).where(WorkRequestLink.site_id == site.id))


@router.get("/{site_id}/poster", response_class=Response)
def download_work_request_poster(
    site_id: UUID, actor: CurrentManager, session: DatabaseSession, server_url: ServerUrl
) -> Response:
    site = get_scoped_record(session, actor, Site, site_id)
    link = session.get(WorkRequestLink, site_id)
    if link is None:
        raise NotFoundError(f"Site {site_id} has no work request link")
    poster = render_poster(site_name=site.name, url=build_link_url(server_url, link))
    return Response(poster, media_type="application/pdf")
