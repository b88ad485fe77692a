from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.accounts.errors import EmailTakenError, InvalidCredentialsError, WrongPasswordError
from tappet.accounts.invites import get_redeemable_invite
from tappet.accounts.passwords import hash_password, verify_password
from tappet.accounts.schemas import RedeemInviteRequest, SessionResponse, SignUpRequest
from tappet.authentication.sessions import authenticate_token, create_session_token
from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.actor import Actor
from tappet.core.settings import Settings
from tappet.models.accounts import Account, Invite
from tappet.models.mail import OutboxMessage
from tappet.models.organisations import Member
from tappet.organisations.collections import MEMBERS
from tappet.organisations.members import (
    has_active_member,
    require_active_admin,
    revoke_credentials,
    save_member,
)
from tappet.organisations.service import create_organisation


def sign_up(session: Session, request: SignUpRequest) -> Member:
    """Create an organisation with its first admin."""
    password_hash = hash_password(request.password)
    organisation = create_organisation(session, name=request.organisation_name)
    member = Member(display_name=request.display_name, role="manager", is_admin=True)
    with track_changes(session, organisation.id) as changes:
        register_member(changes, member, email=request.email, password_hash=password_hash)
    return member


def redeem_invite(session: Session, request: RedeemInviteRequest) -> Member:
    org_id = get_redeemable_invite(session, request.invite_code).org_id
    password_hash = hash_password(request.password)
    with track_changes(session, org_id) as changes:
        # Read again, because a member update changes and deletes invites under this lock.
        invite = get_redeemable_invite(session, request.invite_code, for_update=True)
        member = Member(
            display_name=request.display_name,
            role=invite.role,
            site_ids=invite.site_ids,
            manager_id=invite.manager_id,
        )
        register_member(changes, member, email=request.email, password_hash=password_hash)
        invite.used_by = member.id
    return member


def register_member(changes: ChangeSet, member: Member, *, email: str, password_hash: str) -> None:
    """Insert member and its account. Raises EmailTakenError if email is registered."""
    changes.add_record(member)
    inserted_user_id = changes.session.scalar(
        insert(Account)
        .values(user_id=member.id, email=email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(Account.user_id)
    )
    if inserted_user_id is None:
        raise EmailTakenError("An account with this email already exists")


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


def delete_account(session: Session, actor: Actor) -> None:
    """Delete actor's e-mail address and credentials. The inactive member keeps its name on records.

    Raises LastAdminError if that would leave other active members without an admin.
    """
    with track_changes(session, actor.org_id) as changes:
        member = session.get_one(Member, actor.user_id)
        member.is_active = False
        if has_active_member(changes):
            require_active_admin(changes)
        save_member(changes, member)
        account = session.get_one(Account, member.id)
        session.execute(update(Invite).where(Invite.used_by == member.id).values(email=None))
        session.execute(delete(OutboxMessage).filter_by(org_id=actor.org_id, recipient=account.email))
        session.delete(account)
