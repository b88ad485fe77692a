from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import ForbiddenError, InvalidInputError, NotFoundError
from tappet.models.accounts import Account
from tappet.models.organisations import Member, Site
from tappet.organisations.errors import LastAdminError
from tappet.organisations.events import MemberChanged
from tappet.organisations.revocation import is_active_manager, revoke_lost_access
from tappet.organisations.schemas import UpdateMemberRequest


def update_member(session: Session, actor: Actor, user_id: UUID, request: UpdateMemberRequest) -> None:
    fields = request.get_provided_fields()
    with track_changes(session, actor.org_id) as changes:
        member = get_scoped_member(session, actor, user_id)
        require_editable_fields(actor, member, fields)
        for site_id in fields.get("site_ids", []):
            get_scoped_record(session, actor, Site, site_id)
        if fields.get("manager_id") is not None:
            validate_manager(session, actor, fields["manager_id"])
        if fields.get("role") == "operator":
            fields.setdefault("is_admin", False)
        for name, value in fields.items():
            setattr(member, name, value)
        validate_member(session, member)
        require_active_admin(changes)
        save_member(changes, member)


def get_scoped_member(session: Session, actor: Actor, user_id: UUID) -> Member:
    """Get a member who shares a site with actor or reports to actor. An admin can get any member."""
    member = get_scoped_record(session, actor, Member, user_id)
    shares_site = member.is_admin or any(map(actor.can_access_site, member.site_ids))
    if not (actor.is_admin or shares_site or actor.user_id in (member.id, member.manager_id)):
        raise NotFoundError(f"Member {user_id} was not found")
    return member


def require_editable_fields(actor: Actor, member: Member, fields: Mapping[str, Any]) -> None:
    if actor.is_admin:
        return
    editable_names = {"display_name"} if member.id == actor.user_id else set()
    # A role applies at every site of member, so actor must manage all of them.
    if actor.is_manager and not member.is_admin and all(map(actor.can_access_site, member.site_ids)):
        editable_names.add("role")
    if restricted_names := sorted(map(to_camel, fields.keys() - editable_names)):
        raise ForbiddenError(f"Changing {', '.join(restricted_names)} of member {member.id} requires isAdmin")


def validate_manager(session: Session, actor: Actor, manager_id: UUID) -> None:
    manager = get_scoped_record(session, actor, Member, manager_id)
    if not is_active_manager(manager):
        raise InvalidInputError(f"managerId {manager_id} is not an active manager")


def validate_member(session: Session, member: Member) -> None:
    if member.is_admin and member.role != "manager":
        raise InvalidInputError(f"isAdmin requires role manager; member {member.id} has role {member.role}")
    if member.manager_id == member.id:
        raise InvalidInputError(f"managerId must differ from userId {member.id}")
    if member.is_active and session.get(Account, member.id) is None:
        raise InvalidInputError(f"isActive must stay false: the account of member {member.id} was deleted")


def has_active_member(changes: ChangeSet, *conditions: ColumnElement[bool]) -> bool:
    query = select(exists().where(Member.org_id == changes.org_id, Member.is_active, *conditions))
    return changes.session.scalars(query).one()


def require_active_admin(changes: ChangeSet) -> None:
    if not has_active_member(changes, Member.is_admin.is_(True)):
        raise LastAdminError(f"Organisation {changes.org_id} must keep at least one active admin")


def save_member(changes: ChangeSet, member: Member) -> None:
    """Mark member as changed, and remove what its new role, sites or status no longer permit."""
    changes.mark_changed(member)
    revoke_lost_access(changes, member)
    changes.publish_event(MemberChanged(member))
