from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from sqlalchemy import delete, select

from tappet.authentication.dependencies import CurrentManager
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.core.errors import NotFoundError
from tappet.models.organisations import Site
from tappet.models.work_requests import WorkRequestLink
from tappet.work_requests.links import build_link_url, enable_link
from tappet.work_requests.schemas import WorkRequestLinkResponse

router = APIRouter(prefix="/work-request-links", tags=["work requests"])


async def get_public_url(runtime: CurrentRuntime) -> str:
    return runtime.settings.public_url


PublicUrl = Annotated[str, Depends(get_public_url)]


@router.get("")
def list_work_request_links(
    actor: CurrentManager, session: DatabaseSession, public_url: PublicUrl
) -> list[WorkRequestLinkResponse]:
    return [
        WorkRequestLinkResponse(site_id=link.site_id, url=build_link_url(public_url, link))
        for link in session.scalars(select(WorkRequestLink).join(Site).where(Site.org_id == actor.org_id))
        if actor.can_access_site(link.site_id)
    ]


@router.put("/{site_id}")
def enable_work_request_link(
    site_id: UUID, actor: CurrentManager, session: DatabaseSession, public_url: PublicUrl
) -> WorkRequestLinkResponse:
    link = enable_link(session, get_scoped_record(session, actor, Site, site_id).id)
    return WorkRequestLinkResponse(site_id=site_id, url=build_link_url(public_url, link))


@router.delete("/{site_id}", status_code=204)
def revoke_work_request_link(site_id: UUID, actor: CurrentManager, session: DatabaseSession) -> None:
    site = get_scoped_record(session, actor, Site, site_id)
    session.execute(delete(WorkRequestLink).where(WorkRequestLink.site_id == site.id))


@router.get("/{site_id}/poster", response_class=Response)
def download_work_request_poster(
    site_id: UUID, actor: CurrentManager, session: DatabaseSession, public_url: PublicUrl
) -> Response:
    # Imported on first use, so that a process that prints nothing does not hold ReportLab in memory.
    from tappet.work_requests.poster import render_poster

    site = get_scoped_record(session, actor, Site, site_id)
    link = session.get(WorkRequestLink, site_id)
    if link is None:
        raise NotFoundError(f"Site {site_id} has no work request link")
    poster = render_poster(site_name=site.name, url=build_link_url(public_url, link))
    return Response(poster, media_type="application/pdf")
