from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from tappet.core.actor import Role
from tappet.core.schemas import IdList, Name, NoNul, RequestSchema, Schema
from tappet.organisations.schemas import MemberRecord

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=256), NoNul]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=256), NoNul]


class SignInRequest(RequestSchema):
    email: Email
    password: Password


class NewAccount(RequestSchema):
    email: Email
    password: NewPassword
    display_name: Name


class SignUpRequest(NewAccount):
    organisation_name: Name


class RedeemInviteRequest(NewAccount):
    invite_code: Name


class SessionResponse(Schema):
    token: str
    member: MemberRecord


class CreateInviteRequest(RequestSchema):
    role: Role
    site_ids: Annotated[IdList, Field(min_length=1)]
    manager_id: UUID | None = None
    email: Email | None = None


class InviteFields(Schema):
    id: UUID
    code: str
    org_id: UUID
    role: Role
    site_ids: list[UUID]
    manager_id: UUID | None
    email: str | None
    expires_at: datetime
    used_by: UUID | None


class InviteResponse(InviteFields):
    url: str
    is_emailed: bool


class ChangePasswordRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class DeleteAccountRequest(RequestSchema):
    password: Password


class RequestResetCodeRequest(RequestSchema):
    email: Email


class RequestResetCodeResponse(Schema):
    is_mail_configured: bool


class ResetCodeResponse(Schema):
    code: str
    expires_at: datetime


class ResetPasswordRequest(RequestSchema):
    email: Email
    code: Name
    new_password: NewPassword
