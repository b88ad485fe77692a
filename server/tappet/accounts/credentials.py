from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.accounts.errors import InvalidCredentialsError, WrongPasswordError
from tappet.accounts.passwords import hash_password, verify_password
from tappet.accounts.schemas import SessionResponse
from tappet.authentication.sessions import authenticate_token, create_session_token
from tappet.core.settings import Settings
from tappet.models.accounts import Account
from tappet.models.organisations import Member
from tappet.organisations.collections import MEMBERS
from tappet.organisations.revocation import revoke_credentials


def find_active_account(session: Session, email: str) -> Account | None:
    return session.scalar(select(Account).join(Member).where(Account.email == email, Member.is_active))


def verify_credentials(session: Session, *, email: str, password: str) -> Member:
    account = find_active_account(session, email)
    is_valid = verify_password(password, account.password_hash if account else None)
    if account is None or not is_valid:
        raise InvalidCredentialsError("email and password do not match an active account")
    return session.get_one(Member, account.user_id)


def start_session(session: Session, settings: Settings, member: Member) -> SessionResponse:
    token = create_session_token(session, settings, user_id=member.id)
    actor = authenticate_token(session.connection(), settings, token)
    return SessionResponse(token=token, member=MEMBERS.read_record(session, actor, member.id))


def require_password(session: Session, user_id: UUID, password: str) -> None:
    if not verify_password(password, session.get_one(Account, user_id).password_hash):
        raise WrongPasswordError(f"password does not match the account of member {user_id}")


def set_password(
    session: Session, user_id: UUID, password: str, *, except_session_id: UUID | None = None
) -> None:
    """Set the password, and revoke every reset code and every session but except_session_id."""
    session.get_one(Account, user_id).password_hash = hash_password(password)
    revoke_credentials(session, user_id, except_session_id=except_session_id)
