from uuid import UUID

from tappet.core.schemas import IdPayload, LongText, Name, PatchSchema, ShortText, omit_by_default
from tappet.models.assets import AssetStatus, DocumentKind


class CreateAssetPayload(IdPayload):
    site_id: UUID
    name: Name
    code: Name | None = None
    parent_id: UUID | None = None
    location: ShortText | None = None
    model: ShortText | None = None
    serial: ShortText | None = None
    photo_id: UUID | None = None
    status: AssetStatus = "running"
    instructions: LongText = ""
    safety: LongText = ""


class AssetFields(PatchSchema):
    site_id: UUID = omit_by_default()
    name: Name = omit_by_default()
    code: Name = omit_by_default()
    parent_id: UUID | None = omit_by_default()
    location: ShortText | None = omit_by_default()
    model: ShortText | None = omit_by_default()
    serial: ShortText | None = omit_by_default()
    photo_id: UUID | None = omit_by_default()
    status: AssetStatus = omit_by_default()
    instructions: LongText = omit_by_default()
    safety: LongText = omit_by_default()


class UpdateAssetPayload(IdPayload):
    fields: AssetFields


class ReleaseCodePayload(IdPayload):
    code: Name


class AssetDocumentPayload(IdPayload):
    asset_id: UUID


class AddAssetDocumentPayload(AssetDocumentPayload):
    name: Name
    kind: DocumentKind
