import re
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.accounts.errors import ExpiredInviteError, InvalidInviteError, UsedInviteError
from tappet.accounts.schemas import CreateInviteRequest
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import InvalidInputError
from tappet.models.accounts import Invite
from tappet.models.organisations import Member, Site

INVITE_LIFETIME = timedelta(days=7)
CODE_LENGTH = 12
# Omits 0, 1, I, L and O, which are easily confused in print.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalise_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def create_invite(session: Session, actor: Actor, request: CreateInviteRequest) -> Invite:
    for site_id in request.site_ids:
        get_scoped_record(session, actor, Site, site_id)
    if request.manager_id is not None:
        manager = get_scoped_record(session, actor, Member, request.manager_id)
        if manager.role != "manager" or not manager.is_active:
            raise InvalidInputError(f"managerId {request.manager_id} is not an active manager")
    invite = Invite(
        code=generate_code(),
        org_id=actor.org_id,
        role=request.role,
        site_ids=request.site_ids,
        manager_id=request.manager_id,
        email=request.email,
        created_by=actor.user_id,
        expires_at=datetime.now(UTC) + INVITE_LIFETIME,
    )
    session.add(invite)
    session.flush()
    return invite


def lock_redeemable_invite(session: Session, code: str) -> Invite:
    invite = session.scalar(select(Invite).where(Invite.code == normalise_code(code)).with_for_update())
    if invite is None:
        raise InvalidInviteError("inviteCode does not match an invite")
    if invite.used_by is not None:
        raise UsedInviteError("inviteCode was already redeemed")
    if invite.expires_at <= datetime.now(UTC):
        raise ExpiredInviteError(f"inviteCode expired at {invite.expires_at.isoformat()}")
    return invite
