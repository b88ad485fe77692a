"""Removes what a member's role, sites or status no longer permit."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.models.accounts import AuthSession, Invite, PasswordResetCode
from tappet.models.organisations import Member


def is_active_manager(member: Member) -> bool:
    return member.is_active and member.role == "manager"


def revoke_lost_access(changes: ChangeSet, member: Member) -> None:
    revoke_unauthorised_invites(changes.session, member)
    if not is_active_manager(member):
        clear_manager_references(changes, member.id)
    if not member.is_active:
        revoke_credentials(changes.session, member.id)


def revoke_unauthorised_invites(session: Session, creator: Member) -> None:
    """Delete the unused invites that creator could no longer create, so that none restores their access."""
    statement = delete(Invite).where(Invite.created_by == creator.id, Invite.used_by.is_(None))
    if not is_active_manager(creator):
        session.execute(statement)
    elif not creator.is_admin:
        session.execute(statement.where(~Invite.site_ids.contained_by(creator.site_ids)))


def clear_manager_references(changes: ChangeSet, manager_id: UUID) -> None:
    changes.session.execute(update(Invite).where(Invite.manager_id == manager_id).values(manager_id=None))
    query = select(Member).where(Member.org_id == changes.org_id, Member.manager_id == manager_id)
    for member in changes.session.scalars(query).all():
        member.manager_id = None
        changes.mark_changed(member)


def revoke_credentials(session: Session, user_id: UUID, *, except_session_id: UUID | None = None) -> None:
    """Delete the sessions and the password reset codes of user_id."""
    session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_session_id)
    )
    session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
