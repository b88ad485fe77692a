from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.accounts.errors import EmailTakenError
from tappet.accounts.invites import get_redeemable_invite
from tappet.accounts.passwords import hash_password
from tappet.accounts.schemas import RedeemInviteRequest, SignUpRequest
from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.models.accounts import Account
from tappet.models.organisations import Member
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
