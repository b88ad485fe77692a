from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tappet.core.dependencies import DatabaseSession
from tappet.core.schemas import Schema

router = APIRouter(tags=["operations"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    session.execute(select(1))
    return HealthResponse(status="ok")
