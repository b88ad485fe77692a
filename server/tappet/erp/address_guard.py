"""Keeps an admin's ERP endpoint from reaching the server's own network."""

from collections.abc import Sequence
from ipaddress import IPv4Address, IPv6Address, IPv6Network, ip_address

import httpx

from tappet.erp.errors import ErpError
from tappet.erp.network import ErpNetwork

# Excludes the IPv4-mapped, IPv4-compatible, NAT64 and site-local ranges.
GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")


def has_same_origin(left: httpx.URL, right: httpx.URL) -> bool:
    return (left.scheme, left.raw_host, left.port) == (right.scheme, right.raw_host, right.port)


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address) and (address not in GLOBAL_UNICAST_NETWORK or address.sixtofour):
        return False
    return address.is_global and not address.is_multicast


async def resolve_permitted_addresses(
    network: ErpNetwork, endpoint: httpx.URL, allowed_endpoints: Sequence[str]
) -> list[str]:
    """Resolve endpoint's host. Connect only to the returned addresses: a second lookup could differ.

    Raises ErpError unless endpoint uses https on public addresses or has an origin in allowed_endpoints.
    """
    is_allowed = any(has_same_origin(endpoint, httpx.URL(allowed)) for allowed in allowed_endpoints)
    if not is_allowed and endpoint.scheme != "https":
        raise ErpError("address_refused")
    addresses = await resolve_addresses(network, endpoint.raw_host.decode("ascii"))
    if not is_allowed and not all(is_public_address(ip_address(address)) for address in addresses):
        raise ErpError("address_refused")
    return addresses


async def resolve_addresses(network: ErpNetwork, host: str) -> list[str]:
    if is_ip_literal(host):
        return [host]
    try:
        return await network.resolve_host(host)
    except OSError:
        raise ErpError("unreachable") from None


def is_ip_literal(host: str) -> bool:
    try:
        ip_address(host)
    except ValueError:
        return False
    return True
