from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator

from tappet.core.schemas import (
    MAX_TEXT_LENGTH,
    IdList,
    IdPayload,
    LongText,
    Name,
    PatchSchema,
    RequestSchema,
    RequiredText,
    Timestamp,
    omit_by_default,
)
from tappet.models.work_orders import AttachmentKind, Priority, WorkOrderType

MAX_CHECKLIST_ITEM_COUNT = 200
MAX_DURATION_MINUTES = 366 * 24 * 60
MAX_VOICE_NOTE_SECONDS = 5 * 60
MAX_LEVEL_COUNT = 64

Percentage = Annotated[int, Field(ge=0, le=100)]
DurationMinutes = Annotated[int, Field(ge=0, le=MAX_DURATION_MINUTES)]
ItemOrder = Annotated[int, Field(ge=0, le=1_000_000)]
SvgPath = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH, pattern=r"^[MLQCZmlqcz0-9 ,.\-]*$")]


class NewChecklistItem(RequestSchema):
    id: UUID
    text: RequiredText
    mandatory: bool = False


class CreateWorkOrderPayload(IdPayload):
    site_id: UUID
    title: Name
    description: LongText = ""
    type: WorkOrderType = "corrective"
    asset_id: UUID | None = None
    priority: Priority = "medium"
    assignee_ids: IdList = Field(default_factory=list)
    due_at: Timestamp | None = None
    estimated_minutes: DurationMinutes | None = None
    checklist: list[NewChecklistItem] = Field(default_factory=list, max_length=MAX_CHECKLIST_ITEM_COUNT)

    @field_validator("checklist")
    @classmethod
    def reject_duplicate_item_ids(cls, checklist: list[NewChecklistItem]) -> list[NewChecklistItem]:
        if len({item.id for item in checklist}) != len(checklist):
            raise ValueError("checklist item ids must be unique")
        return checklist


class WorkOrderFields(PatchSchema):
    site_id: UUID = omit_by_default()
    title: Name = omit_by_default()
    description: LongText = omit_by_default()
    type: WorkOrderType = omit_by_default()
    asset_id: UUID | None = omit_by_default()
    priority: Priority = omit_by_default()
    assignee_ids: IdList = omit_by_default()
    due_at: Timestamp | None = omit_by_default()
    estimated_minutes: DurationMinutes | None = omit_by_default()


class UpdateWorkOrderPayload(IdPayload):
    fields: WorkOrderFields


class ReasonPayload(IdPayload):
    reason: LongText | None = None


class Signature(RequestSchema):
    """svg_path is drawn in a 300 by 100 view box."""

    signer_name: Name
    svg_path: SvgPath | None = None


class CompleteWorkOrderPayload(IdPayload):
    signature: Signature
    completion_notes: LongText | None = None
    is_failure: bool = False
    downtime_minutes: DurationMinutes | None = None


class WorkOrderChildPayload(IdPayload):
    work_order_id: UUID


class AddChecklistItemPayload(NewChecklistItem):
    work_order_id: UUID
    order: ItemOrder | None = None


class SetChecklistItemDonePayload(WorkOrderChildPayload):
    done: bool


class ChecklistItemFields(PatchSchema):
    text: RequiredText = omit_by_default()
    mandatory: bool = omit_by_default()
    order: ItemOrder = omit_by_default()


class UpdateChecklistItemPayload(WorkOrderChildPayload):
    fields: ChecklistItemFields


class AddCommentPayload(RequestSchema):
    work_order_id: UUID
    text: RequiredText
    mentioned_ids: IdList = Field(default_factory=list)


class AddAttachmentPayload(WorkOrderChildPayload):
    """id is also the id of the upload."""

    kind: AttachmentKind
    duration_sec: int | None = Field(default=None, ge=0, le=MAX_VOICE_NOTE_SECONDS)
    levels: list[Percentage] = Field(default_factory=list, max_length=MAX_LEVEL_COUNT)


class CorrectTimeEntryPayload(WorkOrderChildPayload):
    minutes: DurationMinutes


class AddTimeEntryPayload(CorrectTimeEntryPayload):
    user_id: UUID
