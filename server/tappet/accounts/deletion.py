from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import track_changes
from tappet.core.actor import Actor
from tappet.models.accounts import Account, Invite
from tappet.models.mail import OutboxMessage
from tappet.models.organisations import Member
from tappet.organisations.members import (
    has_active_member,
    require_active_admin,
    save_member,
)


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
