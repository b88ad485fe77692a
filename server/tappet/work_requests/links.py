import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.models.organisations import Site
from tappet.models.work_requests import WorkRequestLink

PAGE_PREFIX = "/request"
TOKEN_BYTES = 12


def enable_link(session: Session, site_id: UUID) -> WorkRequestLink:
    """Create the link of site_id. An existing link keeps its token, so printed posters stay valid."""
    session.execute(
        insert(WorkRequestLink)
        .values(site_id=site_id, token=secrets.token_hex(TOKEN_BYTES))
        .on_conflict_do_nothing(index_elements=[WorkRequestLink.site_id])
    )
    return session.get_one(WorkRequestLink, site_id)


def find_link_site(session: Session, token: str) -> Site | None:
    if not token.isalnum():
        return None
    return session.scalar(select(Site).join(WorkRequestLink).where(WorkRequestLink.token == token))


def build_link_url(public_url: str, link: WorkRequestLink) -> str:
    return f"{public_url.rstrip('/')}{PAGE_PREFIX}/{link.token}"
