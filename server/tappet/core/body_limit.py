from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
MAX_JSON_MEGABYTES = 2
MAX_FILE_MEGABYTES = 50
MULTIPART_OVERHEAD_BYTES = 64 * 1024
UPLOAD_PATH_PREFIXES = ("/api/v1/media", "/api/v1/imports", "/request/")


class BodyLimitMiddleware:
    """Answers 413 as soon as a request body is known to exceed its limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = scope["path"].startswith(UPLOAD_PATH_PREFIXES) and headers.get(
            "content-type", ""
        ).startswith("multipart/form-data")
        max_megabytes = MAX_FILE_MEGABYTES if is_multipart else MAX_JSON_MEGABYTES
        max_bytes = max_megabytes * MEGABYTE + (MULTIPART_OVERHEAD_BYTES if is_multipart else 0)
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body exceeds the limit of {max_megabytes} MB")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
