from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tappet.authentication.dependencies import CurrentActor
from tappet.core.dependencies import DatabaseSession
from tappet.insights.schemas import InsightListResponse
from tappet.insights.service import find_insights

router = APIRouter(tags=["insights"])


@router.get("/insights")
def list_insights(
    session: DatabaseSession,
    actor: CurrentActor,
    asset_id: Annotated[UUID | None, Query(alias="assetId")] = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> InsightListResponse:
    """Any member can read one asset's insights. The list across assets requires role manager."""
    if asset_id is None:
        actor.require_manager()
    return InsightListResponse(insights=find_insights(session, actor, asset_id=asset_id, site_id=site_id))
