from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from tappet.accounts import invites
from tappet.accounts.schemas import CreateInviteRequest, InviteResponse
from tappet.authentication.dependencies import CurrentManager
from tappet.authentication.rate_limits import RateLimit, count_attempt
from tappet.core.dependencies import CurrentRuntime, DatabaseSession

router = APIRouter(tags=["invites"])

MAX_INVITE_MAILS_PER_HOUR = 200


@router.post("/invites")
def create_invite(
    body: CreateInviteRequest, actor: CurrentManager, runtime: CurrentRuntime, session: DatabaseSession
) -> InviteResponse:
    if body.email is not None:
        limit = RateLimit(f"invite-mail:{actor.org_id}", MAX_INVITE_MAILS_PER_HOUR, timedelta(hours=1))
        count_attempt(runtime.session_factory, limit)
    return invites.build_invite_response(runtime, invites.create_invite(session, actor, body))


@router.get("/invites")
def list_invites(
    actor: CurrentManager, runtime: CurrentRuntime, session: DatabaseSession
) -> list[InviteResponse]:
    return [
        invites.build_invite_response(runtime, invite) for invite in invites.list_open_invites(session, actor)
    ]


@router.delete("/invites/{invite_id}", status_code=204)
def revoke_invite(invite_id: UUID, actor: CurrentManager, session: DatabaseSession) -> None:
    invites.revoke_invite(session, actor, invite_id)
