from datetime import datetime
from uuid import UUID

from pydantic import Field

from tappet.core.schemas import (
    IdList,
    LongText,
    Name,
    RecordSchema,
    RequestSchema,
    RequiredText,
    Schema,
    ShortText,
    Timestamp,
)
from tappet.models.work_orders import Priority
from tappet.models.work_requests import WorkRequestStatus


class WorkRequestRecord(RecordSchema):
    site_id: UUID
    description: str
    location: str
    requester_name: str
    photo_id: UUID | None
    created_at: datetime
    status: WorkRequestStatus
    decided_by: UUID | None
    decided_at: datetime | None
    decline_reason: str | None
    work_order_id: UUID | None


class WorkRequestSubmission(RequestSchema):
    """The text fields of the public form. form_id differs each time that the form is rendered."""

    form_id: ShortText = ""
    description: RequiredText
    location: Name
    requester_name: Name


class ApprovalRequest(RequestSchema):
    title: Name
    asset_id: UUID | None = None
    priority: Priority = "medium"
    assignee_ids: IdList = Field(default_factory=list)
    due_at: Timestamp | None = None


class DeclineRequest(RequestSchema):
    reason: LongText | None = None


class WorkRequestLinkResponse(Schema):
    site_id: UUID
    url: str
