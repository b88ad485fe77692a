from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tappet.authentication.sessions import authenticate_token
from tappet.core.actor import Actor
from tappet.core.dependencies import CurrentRuntime
from tappet.core.errors import UnauthorizedError
from tappet.core.runtime import Runtime

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def resolve_actor(runtime: Runtime, token: str) -> Actor:
    """Authenticate in a separate session, so that a waiting request holds no connection."""
    with runtime.session_factory.begin() as session:
        session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        return authenticate_token(session, runtime.settings, token)


def get_actor(runtime: CurrentRuntime, credentials: BearerCredentials) -> Actor:
    if credentials is None:
        raise UnauthorizedError("The Authorization header must carry a bearer token")
    return resolve_actor(runtime, credentials.credentials)


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def get_manager(actor: CurrentActor) -> Actor:
    actor.require_manager()
    return actor


async def get_admin(actor: CurrentActor) -> Actor:
    actor.require_admin()
    return actor


CurrentManager = Annotated[Actor, Depends(get_manager)]
CurrentAdmin = Annotated[Actor, Depends(get_admin)]
