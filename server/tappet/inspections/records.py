from datetime import date, datetime
from uuid import UUID

from tappet.core.schemas import RecordSchema, Schema
from tappet.models.inspections import InspectionItemType, InspectionResult


class InspectionItem(Schema):
    id: UUID
    label: str
    type: InspectionItemType
    unit: str
    min: float | None
    max: float | None


class InspectionItemResult(Schema):
    item_id: UUID
    value: bool | float | str | None
    comment: str
    photo_ids: list[UUID]
    is_failed: bool


class InspectionTemplateRecord(RecordSchema):
    org_id: UUID
    site_id: UUID
    name: str
    items: list[InspectionItem]
    interval_days: int | None
    asset_ids: list[UUID]
    # Set only if asset_ids has exactly one entry.
    asset_id: UUID | None
    version: int
    is_archived: bool


class InspectionTargetRecord(RecordSchema):
    site_id: UUID
    template_id: UUID
    asset_id: UUID | None
    last_run_id: UUID | None
    last_run_at: datetime | None
    last_result: InspectionResult | None
    due_soon_at: datetime | None
    next_due_at: datetime | None


class InspectionEvidenceRecord(RecordSchema):
    site_id: UUID
    site_name: str
    template_id: UUID
    template_name: str
    asset_id: UUID | None
    asset_name: str | None
    asset_code: str | None


class InspectionRunRecord(InspectionEvidenceRecord):
    template_version: int
    items: list[InspectionItem]
    results: list[InspectionItemResult]
    result: InspectionResult
    by_user_id: UUID
    by_user_name: str
    at: datetime
    # Null only on a device, until the server has the run.
    received_at: datetime | None
    follow_up_work_order_id: UUID | None
    voided_at: datetime | None
    voided_by: UUID | None
    void_reason: str | None


class MissedInspectionRecord(InspectionEvidenceRecord):
    start_date: date
    due_date: date
    due_at: datetime
