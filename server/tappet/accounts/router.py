from fastapi import APIRouter

from tappet.accounts import credentials, registration
from tappet.accounts.errors import SignUpClosedError
from tappet.accounts.schemas import (
    RedeemInviteRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from tappet.authentication.dependencies import CurrentActor
from tappet.authentication.rate_limits import RateLimit, limit_failures
from tappet.authentication.sessions import revoke_session
from tappet.core.dependencies import ClientAddress, CurrentRuntime, DatabaseSession

router = APIRouter(tags=["accounts"])

MAX_FAILURES_PER_ACCOUNT = 10
# A whole plant can share one address.
MAX_FAILURES_PER_ADDRESS = 200
MAX_INVITE_FAILURES_PER_ADDRESS = 20


@router.post("/auth/sign-up")
def sign_up(body: SignUpRequest, runtime: CurrentRuntime, session: DatabaseSession) -> SessionResponse:
    if not runtime.settings.allow_sign_up:
        raise SignUpClosedError("This server accepts new members only by invite")
    return credentials.start_session(session, runtime.settings, registration.sign_up(session, body))


@router.post("/auth/redeem-invite")
def redeem_invite(
    body: RedeemInviteRequest, address: ClientAddress, runtime: CurrentRuntime, session: DatabaseSession
) -> SessionResponse:
    address_limit = RateLimit(f"invite:{address}", MAX_INVITE_FAILURES_PER_ADDRESS)
    with limit_failures(runtime.session_factory, session, address_limit):
        member = registration.redeem_invite(session, body)
    return credentials.start_session(session, runtime.settings, member)


@router.post("/auth/sign-in")
def sign_in(
    body: SignInRequest, address: ClientAddress, runtime: CurrentRuntime, session: DatabaseSession
) -> SessionResponse:
    account_limit = RateLimit(f"sign-in-account:{body.email}", MAX_FAILURES_PER_ACCOUNT)
    address_limit = RateLimit(f"sign-in-address:{address}", MAX_FAILURES_PER_ADDRESS)
    with limit_failures(runtime.session_factory, session, account_limit, address_limit):
        member = credentials.verify_credentials(session, email=body.email, password=body.password)
    return credentials.start_session(session, runtime.settings, member)


@router.post("/auth/sign-out", status_code=204)
def sign_out(actor: CurrentActor, session: DatabaseSession) -> None:
    revoke_session(session, auth_session_id=actor.auth_session_id)
