"""Routes that change or delete an existing account's credentials."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from tappet.accounts import credentials, deletion, password_resets
from tappet.accounts.schemas import (
    ChangePasswordRequest,
    DeleteAccountRequest,
    RequestResetCodeRequest,
    RequestResetCodeResponse,
    ResetCodeResponse,
    ResetPasswordRequest,
    SessionResponse,
)
from tappet.authentication.dependencies import CurrentActor, CurrentAdmin
from tappet.authentication.rate_limits import RateLimit, count_attempt, limit_failures
from tappet.core.actor import Actor
from tappet.core.dependencies import ClientAddress, CurrentRuntime, DatabaseSession
from tappet.core.runtime import Runtime
from tappet.mail.mailer import Mailer

router = APIRouter(tags=["accounts"])

MAX_PASSWORD_FAILURES_PER_ACCOUNT = 10
MAX_RESET_REQUESTS_PER_EMAIL = 3
MAX_RESET_ATTEMPTS_PER_ADDRESS = 30


@router.post("/auth/request-reset-code")
def request_reset_code(
    body: RequestResetCodeRequest, address: ClientAddress, runtime: CurrentRuntime, session: DatabaseSession
) -> RequestResetCodeResponse:
    """The response does not depend on whether email has an account."""
    count_attempt(
        runtime.session_factory, RateLimit(f"reset-request:{address}", MAX_RESET_ATTEMPTS_PER_ADDRESS)
    )
    count_attempt(
        runtime.session_factory, RateLimit(f"reset-mail:{body.email}", MAX_RESET_REQUESTS_PER_EMAIL)
    )
    is_mail_configured = runtime.services.get(Mailer).is_configured
    if is_mail_configured:
        password_resets.enqueue_reset_mail(session, body.email)
    return RequestResetCodeResponse(is_mail_configured=is_mail_configured)


@router.post("/auth/reset-password")
def reset_password(
    body: ResetPasswordRequest, address: ClientAddress, runtime: CurrentRuntime, session: DatabaseSession
) -> SessionResponse:
    address_limit = RateLimit(f"reset-password:{address}", MAX_RESET_ATTEMPTS_PER_ADDRESS)
    with limit_failures(runtime.session_factory, session, address_limit):
        member = password_resets.reset_password(session, body)
    return credentials.start_session(session, runtime.settings, member)


@router.post("/members/{user_id}/reset-code")
def issue_reset_code(user_id: UUID, actor: CurrentAdmin, session: DatabaseSession) -> ResetCodeResponse:
    return password_resets.issue_member_reset_code(session, actor, user_id)


@router.post("/auth/change-password", status_code=204)
def change_password(
    body: ChangePasswordRequest, actor: CurrentActor, runtime: CurrentRuntime, session: DatabaseSession
) -> None:
    confirm_password(runtime, session, actor, body.current_password)
    credentials.set_password(
        session, actor.user_id, body.new_password, except_session_id=actor.auth_session_id
    )


@router.post("/auth/delete-account", status_code=204)
def delete_account(
    body: DeleteAccountRequest, actor: CurrentActor, runtime: CurrentRuntime, session: DatabaseSession
) -> None:
    confirm_password(runtime, session, actor, body.password)
    deletion.delete_account(session, actor)


def confirm_password(runtime: Runtime, session: Session, actor: Actor, password: str) -> None:
    account_limit = RateLimit(f"confirm-password:{actor.user_id}", MAX_PASSWORD_FAILURES_PER_ACCOUNT)
    with limit_failures(runtime.session_factory, session, account_limit):
        credentials.require_password(session, actor.user_id, password)
