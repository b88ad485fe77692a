from uuid import UUID

from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentActor, CurrentManager
from tappet.core.dependencies import DatabaseSession
from tappet.organisations import members, teams
from tappet.organisations.collections import MEMBERS, TEAMS
from tappet.organisations.schemas import MemberRecord, TeamRecord, TeamRequest, UpdateMemberRequest

router = APIRouter(tags=["members"])


@router.patch("/members/{user_id}")
def update_member(
    user_id: UUID, body: UpdateMemberRequest, actor: CurrentActor, session: DatabaseSession
) -> MemberRecord:
    members.update_member(session, actor, user_id, body)
    return MEMBERS.read_record(session, actor, user_id)


@router.post("/teams")
def create_team(body: TeamRequest, actor: CurrentManager, session: DatabaseSession) -> TeamRecord:
    return TEAMS.read_record(session, actor, teams.create_team(session, actor, body).id)


@router.put("/teams/{team_id}")
def replace_team(
    team_id: UUID, body: TeamRequest, actor: CurrentManager, session: DatabaseSession
) -> TeamRecord:
    teams.replace_team(session, actor, team_id, body)
    return TEAMS.read_record(session, actor, team_id)


@router.delete("/teams/{team_id}", status_code=204)
def delete_team(team_id: UUID, actor: CurrentManager, session: DatabaseSession) -> None:
    teams.delete_team(session, actor, team_id)
