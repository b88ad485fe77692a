"""A local chat-completions server that replies with scripted content."""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any


@dataclass
class FakeModel:
    base_url: str = ""
    content: str = ""
    status_code: int = 200
    is_unresponsive: bool = False
    requests: list[dict[str, Any]] = field(default_factory=list)


@contextmanager
def run_fake_model_server() -> Iterator[FakeModel]:
    model = FakeModel()
    shutdown_event = threading.Event()

    class CompletionHandler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
            model.requests.append({"path": self.path, "authorization": self.headers["Authorization"], **body})
            if model.is_unresponsive:
                shutdown_event.wait()
            with suppress(ConnectionError):
                self.send_response_only(model.status_code)
                self.end_headers()
                self.wfile.write(json.dumps({"choices": [{"message": {"content": model.content}}]}).encode())

    with ThreadingHTTPServer(("127.0.0.1", 0), CompletionHandler) as server:
        model.base_url = f"http://127.0.0.1:{server.server_port}/v1"
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield model
        finally:
            shutdown_event.set()
            server.shutdown()
