from datetime import datetime
from typing import Literal
from uuid import UUID

from tappet.core.schemas import Quantity, RecordSchema, Schema
from tappet.models.work_orders import ActivityKind, AttachmentKind, Priority, WorkOrderStatus, WorkOrderType
from tappet.work_orders.payloads import Signature

FieldValue = str | bool | int | list[str] | None


class ChecklistItemRecord(Schema):
    id: UUID
    text: str
    mandatory: bool
    done: bool
    order: int


class AttachmentRecord(Schema):
    """Only the device that sends the file knows of a failed attempt, so upload_state is never "failed"."""

    id: UUID
    work_order_id: UUID
    kind: AttachmentKind
    storage_path: str | None
    duration_sec: int | None
    levels: list[int]
    upload_state: Literal["pending", "uploaded"]
    created_by: UUID
    created_at: datetime


class TimeEntryRecord(Schema):
    id: UUID
    user_id: UUID
    started_at: datetime
    ended_at: datetime | None
    is_manual: bool


class PartUsageRecord(Schema):
    """unit_cost is null for operators. qty is 0 for a removed usage whose stock is not returned yet."""

    id: UUID
    work_order_id: UUID
    part_id: UUID
    site_id: UUID
    qty: Quantity
    deducted_qty: Quantity
    is_expected: bool
    unit_cost: Quantity | None


class FieldChange(Schema):
    """If is_superseded, a later write had set the field, so previous_value was kept instead of value."""

    field: str
    previous_value: FieldValue
    value: FieldValue
    is_superseded: bool


class ActivityDetails(Schema):
    """The fields that are present depend on the entry's kind."""

    text: str | None = None
    changes: list[FieldChange] | None = None
    is_superseded: bool | None = None
    signature: Signature | None = None
    is_failure: bool | None = None
    downtime_minutes: int | None = None
    mentioned_ids: list[UUID] | None = None
    member_id: UUID | None = None
    minutes: int | None = None
    previous_minutes: int | None = None


class ActivityEntryRecord(Schema):
    id: UUID
    kind: ActivityKind
    user_id: UUID | None
    occurred_at: datetime
    details: ActivityDetails


class WorkOrderRecord(RecordSchema):
    org_id: UUID
    site_id: UUID
    number: int
    asset_id: UUID | None
    title: str
    description: str
    type: WorkOrderType
    priority: Priority
    status: WorkOrderStatus
    assignee_ids: list[UUID]
    due_at: datetime | None
    estimated_minutes: int | None
    created_by: UUID | None
    created_at: datetime
    updated_at: datetime
    started_at: datetime | None
    completed_at: datetime | None
    completed_by: UUID | None
    completion_notes: str | None
    is_failure: bool
    downtime_minutes: int | None
    signature: Signature | None
    inspection_run_id: UUID | None
    checklist: list[ChecklistItemRecord]
    attachments: list[AttachmentRecord]
    time_entries: list[TimeEntryRecord]
    part_usages: list[PartUsageRecord]
    activity: list[ActivityEntryRecord]
