from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from tappet.core.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


def open_transaction(runtime: CurrentRuntime) -> Iterator[Session]:
    with runtime.session_factory.begin() as session:
        yield session


# scope="function" commits the transaction before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_transaction, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
