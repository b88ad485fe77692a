from datetime import datetime
from uuid import UUID

from tappet.asset_health.schemas import AssetHealth
from tappet.core.schemas import RecordSchema, Schema
from tappet.models.assets import AssetStatus, DocumentKind


class Outage(Schema):
    """An interval with status "down". ended_at is null while it lasts."""

    started_at: datetime
    ended_at: datetime | None


class AssetDocumentRecord(Schema):
    id: UUID
    name: str
    kind: DocumentKind
    created_by: UUID
    created_at: datetime


class AssetRecord(RecordSchema):
    org_id: UUID
    site_id: UUID
    parent_id: UUID | None
    name: str
    code: str
    previous_codes: list[str]
    location: str | None
    model: str | None
    serial: str | None
    photo_id: UUID | None
    status: AssetStatus
    outages: list[Outage]
    instructions: str
    safety: str
    created_at: datetime
    health: AssetHealth
    documents: list[AssetDocumentRecord]
