from datetime import datetime
from uuid import UUID

from tappet.core.schemas import LongText, Name, RecordSchema, RequestSchema, ShortText
from tappet.models.assets import AssetStatus


class AssetRecord(RecordSchema):
    org_id: UUID
    site_id: UUID
    parent_id: UUID | None
    name: str
    code: str
    location: str | None
    model: str | None
    serial: str | None
    status: AssetStatus
    instructions: str
    safety: str
    created_at: datetime


class CreateAssetPayload(RequestSchema):
    id: UUID
    site_id: UUID
    name: Name
    code: Name | None = None
    location: ShortText | None = None
    model: ShortText | None = None
    serial: ShortText | None = None
    instructions: LongText = ""
    safety: LongText = ""
