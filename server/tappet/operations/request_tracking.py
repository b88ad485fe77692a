import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tappet.operations.metrics import REQUEST_DURATION

logger = structlog.get_logger()


class RequestTrackingMiddleware:
    """Gives each request an id, a log line and a duration metric."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Not unbound afterwards, so that the server's log of an unhandled exception also carries the id.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        end_time: float | None = None
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status, end_time
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)
            end_time = time.perf_counter()

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            # Background tasks run after the last message and are not part of the response time.
            duration = (end_time or time.perf_counter()) - start_time
            # The route's name, because a path can contain a work request link's token.
            route = getattr(scope.get("route"), "name", None) or "other"
            REQUEST_DURATION.labels(scope["method"], route, status).observe(duration)
            logger.info(
                "request",
                method=scope["method"],
                route=route,
                status=status,
                duration_ms=round(duration * 1000, 1),
            )
