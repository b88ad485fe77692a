from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator

from tappet.core.actor import Role
from tappet.core.schemas import Name, Quantity, RecordSchema, RequestSchema

get_timezone_names = cache(available_timezones)


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError(f"{name!r} is not an IANA time zone name")
    return name


TimezoneName = Annotated[Name, AfterValidator(validate_timezone)]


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
