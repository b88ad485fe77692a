from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tappet.core.schemas import IdList, RecordSchema, RequestSchema, Schema
from tappet.models.notifications import NotificationType


class NotificationRecord(RecordSchema):
    user_id: UUID
    type: NotificationType
    ref_id: UUID
    title: str
    body: str
    path: str
    read: bool
    created_at: datetime


class MarkNotificationsReadPayload(RequestSchema):
    ids: Annotated[IdList, Field(min_length=1)]


class UpdateNotificationPreferencesRequest(RequestSchema):
    email_types: set[NotificationType]


class NotificationPreferences(Schema):
    email_types: list[NotificationType]
    is_mail_configured: bool
