from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.accounts.errors import EmailTakenError, InvalidCredentialsError
from tappet.accounts.invites import lock_redeemable_invite
from tappet.accounts.passwords import hash_password, verify_password
from tappet.accounts.schemas import NewAccount, RedeemInviteRequest, SessionResponse, SignUpRequest
from tappet.authentication.sessions import authenticate_token, create_session_token
from tappet.change_tracking.change_set import track_changes
from tappet.core.settings import Settings
from tappet.models.accounts import Account
from tappet.models.organisations import Member
from tappet.organisations.collections import MEMBERS
from tappet.organisations.service import create_organisation


def sign_up(session: Session, request: SignUpRequest) -> Member:
    """Create an organisation with its first admin."""
    organisation = create_organisation(session, name=request.organisation_name)
    member = Member(org_id=organisation.id, display_name=request.display_name, role="manager", is_admin=True)
    register_member(session, member, request)
    return member


def redeem_invite(session: Session, request: RedeemInviteRequest) -> Member:
    invite = lock_redeemable_invite(session, request.invite_code)
    member = Member(
        org_id=invite.org_id,
        display_name=request.display_name,
        role=invite.role,
        site_ids=invite.site_ids,
        manager_id=invite.manager_id,
    )
    register_member(session, member, request)
    invite.used_by = member.id
    return member


def register_member(session: Session, member: Member, account: NewAccount) -> None:
    """Insert member and its account. Raises EmailTakenError if account.email is registered."""
    password_hash = hash_password(account.password)
    with track_changes(session, member.org_id) as changes:
        changes.add_record(member)
    inserted_user_id = session.scalar(
        insert(Account)
        .values(user_id=member.id, email=account.email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(Account.user_id)
    )
    if inserted_user_id is None:
        raise EmailTakenError("An account with this email already exists")


def verify_credentials(session: Session, *, email: str, password: str) -> Member:
    account = session.scalar(select(Account).join(Member).where(Account.email == email, Member.is_active))
    is_valid = verify_password(password, account.password_hash if account else None)
    if account is None or not is_valid:
        raise InvalidCredentialsError("email and password do not match an active account")
    return session.get_one(Member, account.user_id)


def start_session(session: Session, settings: Settings, member: Member) -> SessionResponse:
    token = create_session_token(session, settings, user_id=member.id)
    actor = authenticate_token(session, settings, token)
    return SessionResponse(token=token, member=MEMBERS.read_record(session, actor, member.id))
