import hashlib
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tappet.accounts.codes import format_code, generate_code, normalise_code
from tappet.accounts.credentials import find_active_account, set_password
from tappet.accounts.errors import InvalidResetCodeError
from tappet.accounts.schemas import ResetCodeResponse, ResetPasswordRequest
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import ForbiddenError, InvalidInputError
from tappet.mail.outbox import enqueue_mail
from tappet.models.accounts import Account, PasswordResetCode
from tappet.models.organisations import Member

RESET_CODE_LIFETIME_MINUTES = 60
RESET_CODE_LIFETIME = timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)


def hash_code(code: str) -> str:
    return hashlib.sha256(normalise_code(code).encode()).hexdigest()


def issue_reset_code(session: Session, user_id: UUID) -> ResetCodeResponse:
    code = generate_code()
    expires_at = datetime.now(UTC) + RESET_CODE_LIFETIME
    session.add(PasswordResetCode(code_hash=hash_code(code), user_id=user_id, expires_at=expires_at))
    return ResetCodeResponse(code=code, expires_at=expires_at)


def issue_member_reset_code(session: Session, actor: Actor, user_id: UUID) -> ResetCodeResponse:
    member = get_scoped_record(session, actor, Member, user_id)
    if member.is_admin:
        raise ForbiddenError(f"Member {user_id} is an admin; only e-mail or the server command issues a code")
    if not member.is_active:
        raise InvalidInputError(f"Member {user_id} is not active")
    return issue_reset_code(session, user_id)


def enqueue_reset_mail(session: Session, email: str) -> None:
    """Queue a reset code for email, or do nothing if it has no active account."""
    account = find_active_account(session, email)
    if account is None:
        return
    code = issue_reset_code(session, account.user_id).code
    enqueue_mail(
        session,
        org_id=session.get_one(Member, account.user_id).org_id,
        recipient=email,
        subject="Reset your Tappet password",
        body=(
            f"Open the link below, or enter the reset code {format_code(code)} in the Tappet app. "
            f"It works once, within {RESET_CODE_LIFETIME_MINUTES} minutes.\n\n"
            "If you did not ask for it, ignore this e-mail. Your password has not changed."
        ),
        link_path=f"/reset-password?{urlencode({'email': email, 'code': code})}",
        lifetime=RESET_CODE_LIFETIME,
    )


def reset_password(session: Session, request: ResetPasswordRequest) -> Member:
    """Consume request.code, set the password and end all of the member's sessions."""
    owner_query = select(Account.user_id).join(Member).where(Account.email == request.email, Member.is_active)
    user_id = session.scalar(
        delete(PasswordResetCode)
        .where(PasswordResetCode.code_hash == hash_code(request.code))
        .where(PasswordResetCode.user_id.in_(owner_query), PasswordResetCode.expires_at > datetime.now(UTC))
        .returning(PasswordResetCode.user_id)
    )
    if user_id is None:
        raise InvalidResetCodeError("code is not an unused, unexpired reset code of email")
    set_password(session, user_id, request.new_password)
    return session.get_one(Member, user_id)
