import asyncio

import httpx
from pydantic import SecretStr

from tappet.core.runtime import Runtime
from tappet.erp.address_guard import resolve_permitted_addresses
from tappet.erp.client import ErpClient
from tappet.erp.connectors import erpnext, odoo, sap_odata, tappet_json
from tappet.erp.connectors.connector import Connector, ErpRow
from tappet.erp.errors import ErpError
from tappet.erp.network import ErpNetwork
from tappet.models.erp import ErpKind

REQUEST_TIMEOUT = httpx.Timeout(30, connect=10)
FETCH_TIMEOUT_SECONDS = 120.0
MAX_ROW_COUNT = 250_000

CONNECTORS: dict[ErpKind, Connector] = {
    "tappet_json": tappet_json.CONNECTOR,
    "sap_odata": sap_odata.CONNECTOR,
    "erpnext": erpnext.CONNECTOR,
    "odoo": odoo.CONNECTOR,
}


def fetch_rows(runtime: Runtime, *, kind: ErpKind, endpoint: str, secret: SecretStr) -> list[ErpRow]:
    """Read every stock row, or raise ErpError. A partial result is never returned."""
    # httpx limits each read separately; only cancellation bounds a response that keeps trickling in.
    fetch = asyncio.wait_for(
        read_all_rows(runtime, CONNECTORS[kind], httpx.URL(endpoint), secret), FETCH_TIMEOUT_SECONDS
    )
    try:
        return asyncio.run(fetch)
    except (TimeoutError, httpx.TimeoutException):
        raise ErpError("timeout") from None
    except (httpx.RemoteProtocolError, httpx.ReadError):
        raise ErpError("truncated_response") from None
    except (httpx.InvalidURL, ValueError):
        raise ErpError("malformed_response") from None
    except (httpx.HTTPError, OSError):
        raise ErpError("unreachable") from None


async def read_all_rows(
    runtime: Runtime, connector: Connector, endpoint: httpx.URL, secret: SecretStr
) -> list[ErpRow]:
    network = runtime.services.get(ErpNetwork)
    addresses = await resolve_permitted_addresses(network, endpoint, runtime.settings.erp_allowed_endpoints)
    headers = {
        "Accept": "application/json",
        "User-Agent": "Tappet",
        **connector.build_headers(endpoint, secret.get_secret_value()),
    }
    rows = []
    async with httpx.AsyncClient(
        transport=network.create_transport(), headers=headers, timeout=REQUEST_TIMEOUT, trust_env=False
    ) as http_client:
        async for row in connector.read_rows(ErpClient(http_client, endpoint, addresses)):
            rows.append(row)
            if len(rows) > MAX_ROW_COUNT:
                raise ErpError("response_too_large", f"over {MAX_ROW_COUNT:,} rows")
    if not rows:
        raise ErpError("empty_response")
    return rows
