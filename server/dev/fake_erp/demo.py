"""The ERP of the demo organisation."""

import os
from decimal import Decimal

from dev.demo_data import read_demo_json
from dev.fake_erp.server import FakeErpServer
from tappet.erp.connectors.connector import ErpRow

WAREHOUSES_BY_SITE_NAME = {"Riverside": "Riverside stores", "North depot": "North depot stores"}

DEMO_ERP_ROWS = [
    *(
        ErpRow(part["sku"], WAREHOUSES_BY_SITE_NAME[site_name], Decimal(str(stock["erpQty"])))
        for part in read_demo_json("parts.json")
        for site_name, stock in part["stock"].items()
        if "erpQty" in stock
    ),
    ErpRow("CAP-28-BLU", "Packaging", Decimal(48_000)),
    ErpRow("FLM-500", "Packaging", Decimal(36)),
]


def get_demo_erp_port() -> int:
    """Return FAKE_ERP_PORT. Its default follows API_PORT, so that dev servers can run side by side."""
    return int(os.environ.get("FAKE_ERP_PORT") or int(os.environ.get("API_PORT", "8000")) + 1100)


def get_demo_erp_url() -> str:
    return f"http://127.0.0.1:{get_demo_erp_port()}"


def start_demo_erp(port: int) -> int:
    """Serve the demo rows until the process exits, and return the bound port."""
    try:
        server = FakeErpServer(DEMO_ERP_ROWS, port=port, max_page_size=10)
    except OSError:
        raise SystemExit(f"Port {port} is in use. Run: FAKE_ERP_PORT={port + 1} npm run dev") from None
    server.start_thread()
    return server.server_port
