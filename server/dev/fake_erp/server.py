import json
import threading
from collections.abc import Sequence
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit

from dev.fake_erp.formats import ROUTES, StockRequest
from tappet.erp.connectors.connector import ErpRow

FAKE_ERP_SECRET = "demo:erp-secret"
SHUTDOWN_POLL_SECONDS = 0.1


class FakeErpServer(ThreadingHTTPServer):
    """Serves rows in the format of every ERP kind, on a loopback port. Port 0 selects a free one."""

    def __init__(self, rows: Sequence[ErpRow], *, port: int = 0, max_page_size: int = 1000) -> None:
        super().__init__(("127.0.0.1", port), StockRequestHandler)
        self.rows = rows
        self.max_page_size = max_page_size
        self.url = f"http://127.0.0.1:{self.server_port}"

    def start_thread(self) -> None:
        threading.Thread(target=self.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()


class StockRequestHandler(BaseHTTPRequestHandler):
    server: FakeErpServer

    def do_GET(self) -> None:
        self.serve_stock({})

    def do_POST(self) -> None:
        self.serve_stock(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))

    def serve_stock(self, body: dict[str, Any]) -> None:
        url = urlsplit(self.path)
        route = ROUTES.get(url.path)
        if route is None or route.method != self.command:
            self.send_json(HTTPStatus.NOT_FOUND, {"error": "Not found"})
        elif not route.is_authorized(self.headers.get("Authorization", ""), FAKE_ERP_SECRET):
            self.send_json(HTTPStatus.UNAUTHORIZED, {"error": "Invalid credentials"})
        else:
            request = StockRequest(
                url=self.server.url + url.path,
                parameters=dict(parse_qsl(url.query)),
                body=body,
                rows=self.server.rows,
                max_page_size=self.server.max_page_size,
            )
            self.send_json(HTTPStatus.OK, route.serve_request(request))

    def send_json(self, status: HTTPStatus, value: object) -> None:
        content = json.dumps(value).encode()
        self.send_response_only(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)
