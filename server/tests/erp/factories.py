from decimal import Decimal

import httpx
from pydantic import SecretStr

from dev.api_client import read_json
from dev.fake_erp.server import FAKE_ERP_SECRET
from tappet.erp.connectors.connector import ErpRow
from tappet.erp.fetch import fetch_rows

ENDPOINT = "https://erp.example"
PUBLIC_ADDRESS = "93.184.216.34"


def build_row(item_code, qty, warehouse="Main"):
    return ErpRow(item_code, warehouse, Decimal(str(qty)))


def build_page_response(qty=7, **fields):
    return httpx.Response(
        200, json={"items": [{"itemCode": "SEA-035", "warehouse": "Main", "qty": qty}], **fields}
    )


def build_connection(**fields):
    return {"kind": "tappet_json", "endpoint": ENDPOINT, "secret": FAKE_ERP_SECRET, **fields}


def save_link(admin, **fields):
    return admin.send_request("PUT", "/erp-link", json={"warehouseSites": {}, **build_connection(**fields)})


def sync_link(admin):
    return read_json(admin.send_request("POST", "/erp-link/sync"))


def check_connection(admin, **fields):
    return read_json(admin.send_request("POST", "/erp-link/test", json=build_connection(**fields)))


def fetch_endpoint_rows(app, kind="tappet_json"):
    """Read ENDPOINT without an organisation. Requires the network fixture."""
    return fetch_rows(app.state.runtime, kind=kind, endpoint=ENDPOINT, secret=SecretStr(FAKE_ERP_SECRET))


class FakeNetwork:
    """A resolver and a transport that open no socket."""

    def __init__(self):
        self.addresses = [PUBLIC_ADDRESS]
        self.requests = []
        # Consumed in order. Each is a response, or an exception to raise.
        self.responses = []

    async def resolve_host(self, _host):
        return self.addresses

    def create_transport(self):
        return httpx.MockTransport(self.handle_request)

    def handle_request(self, request):
        self.requests.append(request)
        response = self.responses.pop(0) if self.responses else build_page_response()
        if isinstance(response, Exception):
            raise response
        return response
