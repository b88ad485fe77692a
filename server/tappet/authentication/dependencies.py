from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tappet.authentication.sessions import authenticate_token
from tappet.core.actor import Actor
from tappet.core.database import connect_with_autocommit
from tappet.core.dependencies import CurrentRuntime
from tappet.core.errors import UnauthorizedError
from tappet.core.runtime import Runtime

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def resolve_actor(runtime: Runtime, token: str) -> Actor:
    """Authenticate outside the request's transaction, so that a waiting request holds no connection."""
    with connect_with_autocommit(runtime.engine) as connection:
        return authenticate_token(connection, runtime.settings, token)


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
