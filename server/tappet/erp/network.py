import asyncio
import socket
from typing import Protocol

import httpx


class ErpNetwork(Protocol):
    """The resolver and the transport of every ERP request."""

    async def resolve_host(self, host: str) -> list[str]:
        """Return the IP addresses of host. Raises OSError if it has none."""

    def create_transport(self) -> httpx.AsyncBaseTransport: ...


class SystemNetwork:
    async def resolve_host(self, host: str) -> list[str]:
        address_infos = await asyncio.get_running_loop().getaddrinfo(
            host.encode(), None, type=socket.SOCK_STREAM
        )
        return [str(socket_address[0]) for *_, socket_address in address_infos]

    def create_transport(self) -> httpx.AsyncBaseTransport:
        return httpx.AsyncHTTPTransport()
