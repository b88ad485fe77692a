from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from tappet.accounts.codes import format_code, generate_code, normalise_code
from tappet.accounts.errors import ExpiredInviteError, InvalidInviteError, UsedInviteError
from tappet.accounts.schemas import CreateInviteRequest, InviteFields, InviteResponse
from tappet.change_tracking.change_set import track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import NotFoundError
from tappet.core.runtime import Runtime
from tappet.mail.links import build_app_url
from tappet.mail.mailer import Mailer
from tappet.mail.outbox import enqueue_mail
from tappet.models.accounts import Invite
from tappet.models.organisations import Member, Organisation, Site
from tappet.organisations.members import validate_manager

INVITE_LIFETIME = timedelta(days=7)


def create_invite(session: Session, actor: Actor, request: CreateInviteRequest) -> Invite:
    # The lock keeps request.manager_id from being demoted between its validation and the insert.
    with track_changes(session, actor.org_id) as changes:
        for site_id in request.site_ids:
            get_scoped_record(session, actor, Site, site_id)
        if request.manager_id is not None:
            validate_manager(session, actor, request.manager_id)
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
        if request.email is not None:
            enqueue_invite_mail(session, changes.organisation, invite, recipient=request.email)
    return invite


def enqueue_invite_mail(
    session: Session, organisation: Organisation, invite: Invite, *, recipient: str
) -> None:
    creator = session.get_one(Member, invite.created_by)
    enqueue_mail(
        session,
        org_id=organisation.id,
        recipient=recipient,
        subject=f"Join {organisation.name} on Tappet",
        body=(
            f"{creator.display_name} has invited you to {organisation.name}.\n\n"
            f"Open the link below, or enter the invite code {format_code(invite.code)} in the Tappet app. "
            f"It works once, within {INVITE_LIFETIME.days} days."
        ),
        link_path=build_invite_path(invite),
    )


def build_invite_path(invite: Invite) -> str:
    return f"/join?code={invite.code}"


def build_invite_response(runtime: Runtime, invite: Invite) -> InviteResponse:
    return InviteResponse(
        **dict(InviteFields.model_validate(invite)),
        url=build_app_url(runtime.settings, build_invite_path(invite)),
        is_emailed=invite.email is not None and runtime.services.get(Mailer).is_configured,
    )


def build_open_invite_condition(actor: Actor) -> ColumnElement[bool]:
    """Match the unused invites that actor could have created. Another invite's code would widen access."""
    condition = (Invite.org_id == actor.org_id) & Invite.used_by.is_(None)
    return condition if actor.is_admin else condition & Invite.site_ids.contained_by(actor.site_ids)


def list_open_invites(session: Session, actor: Actor) -> Sequence[Invite]:
    query = select(Invite).where(build_open_invite_condition(actor), Invite.expires_at > datetime.now(UTC))
    return session.scalars(query.order_by(Invite.expires_at.desc())).all()


def revoke_invite(session: Session, actor: Actor, invite_id: UUID) -> None:
    statement = delete(Invite).where(Invite.id == invite_id, build_open_invite_condition(actor))
    if session.scalar(statement.returning(Invite.id)) is None:
        raise NotFoundError(f"Unused invite {invite_id} was not found")


def get_redeemable_invite(session: Session, code: str, *, for_update: bool = False) -> Invite:
    query = (
        select(Invite).where(Invite.code == normalise_code(code)).execution_options(populate_existing=True)
    )
    invite = session.scalar(query.with_for_update() if for_update else query)
    if invite is None:
        raise InvalidInviteError("inviteCode does not match an invite")
    if invite.used_by is not None:
        raise UsedInviteError("inviteCode was already redeemed")
    if invite.expires_at <= datetime.now(UTC):
        raise ExpiredInviteError(f"inviteCode expired at {invite.expires_at.isoformat()}")
    return invite
