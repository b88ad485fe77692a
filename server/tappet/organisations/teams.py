from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.models.organisations import Team
from tappet.organisations.errors import TeamNameTakenError
from tappet.organisations.members import get_scoped_member
from tappet.organisations.schemas import TeamRequest


def create_team(session: Session, actor: Actor, request: TeamRequest) -> Team:
    with track_changes(session, actor.org_id) as changes:
        require_scoped_members(session, actor, request.member_ids)
        require_unique_name(changes, request.name)
        team = Team(name=request.name, member_ids=request.member_ids)
        changes.add_record(team)
    return team


def replace_team(session: Session, actor: Actor, team_id: UUID, request: TeamRequest) -> None:
    with track_changes(session, actor.org_id) as changes:
        team = get_scoped_record(session, actor, Team, team_id)
        require_scoped_members(session, actor, {*team.member_ids, *request.member_ids})
        require_unique_name(changes, request.name, except_team_id=team.id)
        team.name = request.name
        team.member_ids = request.member_ids
        changes.mark_changed(team)


def delete_team(session: Session, actor: Actor, team_id: UUID) -> None:
    with track_changes(session, actor.org_id) as changes:
        team = get_scoped_record(session, actor, Team, team_id)
        require_scoped_members(session, actor, team.member_ids)
        changes.delete_record(team)


def require_scoped_members(session: Session, actor: Actor, user_ids: Iterable[UUID]) -> None:
    for user_id in user_ids:
        get_scoped_member(session, actor, user_id)


def require_unique_name(changes: ChangeSet, name: str, *, except_team_id: UUID | None = None) -> None:
    query = select(Team.id).where(
        Team.org_id == changes.org_id, func.lower(Team.name) == func.lower(name), Team.id != except_team_id
    )
    if changes.session.scalar(query) is not None:
        raise TeamNameTakenError(f"A team with name {name!r} already exists")
