import json
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from dev.seed.plant import DemoPlant
from tappet.accounts.invites import create_invite
from tappet.accounts.registration import redeem_invite, sign_up
from tappet.accounts.schemas import CreateInviteRequest, RedeemInviteRequest, SignUpRequest
from tappet.authentication.sessions import authenticate_token, create_session_token
from tappet.core.actor import Actor
from tappet.core.runtime import Runtime
from tappet.core.settings import Settings
from tappet.models.organisations import Organisation
from tappet.organisations.service import create_site

DEMO = json.loads((Path(__file__).parents[3] / "dev" / "demo-accounts.json").read_text())
TIMEZONE = "Europe/London"


def create_actor(session: Session, settings: Settings, user_id: UUID) -> Actor:
    return authenticate_token(
        session.connection(), settings, create_session_token(session, settings, user_id=user_id)
    )


def seed_organisation(runtime: Runtime) -> DemoPlant:
    admin_account, *invited_accounts = DEMO["accounts"]
    with runtime.session_factory.begin() as session:
        sign_up_request = SignUpRequest(
            email=admin_account["email"],
            password=DEMO["password"],
            display_name=admin_account["displayName"],
            organisation_name=DEMO["organisationName"],
        )
        admin = create_actor(session, runtime.settings, sign_up(session, sign_up_request).id)
        # A year of edits reaches the server today. seed_team restores the default limit.
        session.get_one(Organisation, admin.org_id).daily_edit_limit = 1_000_000
        site_ids = {
            name: create_site(session, admin, name=name, timezone=TIMEZONE).id for name in DEMO["sites"]
        }
        actors = {admin_account["key"]: admin}
        for account in invited_accounts:
            invite_request = CreateInviteRequest(
                role=account["role"],
                site_ids=[site_ids[name] for name in account["sites"]],
                manager_id=actors[account["manager"]].user_id if "manager" in account else None,
            )
            redeem_request = RedeemInviteRequest(
                email=account["email"],
                password=DEMO["password"],
                display_name=account["displayName"],
                invite_code=create_invite(session, admin, invite_request).code,
            )
            actors[account["key"]] = create_actor(
                session, runtime.settings, redeem_invite(session, redeem_request).id
            )
    return DemoPlant(runtime=runtime, org_id=admin.org_id, site_ids=site_ids, actors=actors)
