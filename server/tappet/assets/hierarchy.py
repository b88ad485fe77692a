from typing import NoReturn
from uuid import UUID

from sqlalchemy import Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tappet.core.errors import InvalidInputError
from tappet.models.assets import Asset

MAX_HIERARCHY_DEPTH = 20


def list_descendant_levels(session: Session, asset_id: UUID) -> list[list[Asset]]:
    """List the children of asset_id, then its grandchildren, and so on."""
    levels: list[list[Asset]] = []
    parent_ids = [asset_id]
    while children := list_children(session, parent_ids):
        levels.append(children)
        parent_ids = [child.id for child in children]
    return levels


def list_children(session: Session, parent_ids: list[UUID]) -> list[Asset]:
    query = select(Asset).where(Asset.parent_id == any_(literal(parent_ids, ARRAY(Uuid()))))
    return list(session.scalars(query))


def validate_parent(session: Session, asset: Asset) -> None:
    """Require asset.parent_id to be at the same site, to form no cycle and to keep the depth limit."""
    ancestor_count = 0
    ancestor_id = asset.parent_id
    while ancestor_id is not None:
        if ancestor_id == asset.id:
            reject_parent(f"parentId {asset.parent_id} makes asset {asset.id} its own ancestor")
        ancestor = session.get_one(Asset, ancestor_id)
        if ancestor.site_id != asset.site_id:
            reject_parent(f"parentId {asset.parent_id} is not at site {asset.site_id}")
        ancestor_count += 1
        ancestor_id = ancestor.parent_id
    if ancestor_count == 0:
        return
    depth = ancestor_count + 1 + len(list_descendant_levels(session, asset.id))
    if depth > MAX_HIERARCHY_DEPTH:
        reject_parent(f"The hierarchy would have {depth} levels; the limit is {MAX_HIERARCHY_DEPTH}")


def reject_parent(message: str) -> NoReturn:
    raise InvalidInputError(message, fields={"parentId": message})
