from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from tappet.core.actor import Role
from tappet.core.schemas import (
    IdList,
    Name,
    PatchSchema,
    Quantity,
    RecordSchema,
    RequestSchema,
    Schema,
    omit_by_default,
)
from tappet.organisations.reference_data import CurrencyCode, TimezoneName

MAX_DAILY_EDIT_LIMIT = 1_000_000


class OrganisationRecord(RecordSchema):
    name: str
    daily_edit_limit: int
    currency: str
    hourly_rate: Quantity | None
    created_at: datetime


class SiteRecord(RecordSchema):
    org_id: UUID
    name: str
    timezone: str


class MemberRecord(RecordSchema):
    user_id: UUID
    org_id: UUID
    display_name: str
    role: Role
    is_admin: bool
    is_active: bool
    site_ids: list[UUID]
    manager_id: UUID | None
    # None in an operator's copy, and after the account is deleted.
    email: str | None


class TeamRecord(RecordSchema):
    name: str
    member_ids: list[UUID]


class CreateSiteRequest(RequestSchema):
    name: Name
    timezone: TimezoneName


class UpdateSiteRequest(PatchSchema):
    name: Name = omit_by_default()
    timezone: TimezoneName = omit_by_default()


class UpdateOrganisationRequest(PatchSchema):
    name: Name = omit_by_default()
    daily_edit_limit: Annotated[StrictInt, Field(ge=1, le=MAX_DAILY_EDIT_LIMIT)] = omit_by_default()
    currency: CurrencyCode = omit_by_default()
    hourly_rate: Annotated[Quantity, Field(ge=0)] | None = omit_by_default()


class UpdateMemberRequest(PatchSchema):
    display_name: Name = omit_by_default()
    role: Role = omit_by_default()
    is_admin: bool = omit_by_default()
    is_active: bool = omit_by_default()
    site_ids: IdList = omit_by_default()
    manager_id: UUID | None = omit_by_default()


class TeamRequest(RequestSchema):
    name: Name
    member_ids: IdList


class ServerStatus(Schema):
    is_worker_running: bool
    is_mail_configured: bool
    failed_mail_count: int
    last_mail_error: str | None
