import re

from fastapi import Response
from fastapi.responses import StreamingResponse

from tappet.media.storage import MediaStorage

RANGE_PATTERN = re.compile(r"bytes=(?:([0-9]{1,18})-([0-9]{1,18})?|-([0-9]{1,18}))")

# Devices keep their own copy per member, so a shared browser's HTTP cache must hold none.
FILE_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


def parse_byte_range(range_header: str | None, byte_count: int) -> range | None:
    """Return None to send the whole file, and an empty range if range_header cannot be satisfied."""
    match = RANGE_PATTERN.fullmatch(range_header or "")
    if match is None:
        return None
    first, last, suffix_length = match.groups()
    if suffix_length:
        return range(max(0, byte_count - int(suffix_length)), byte_count)
    return range(int(first), min(int(last) + 1, byte_count) if last else byte_count)


def build_file_response(
    storage: MediaStorage, path: str, *, content_type: str | None, byte_count: int, range_header: str | None
) -> Response:
    byte_range = parse_byte_range(range_header, byte_count)
    headers = {**FILE_HEADERS, "Accept-Ranges": "bytes", "Content-Length": str(byte_count)}
    if byte_range is None:
        return StreamingResponse(storage.stream_file(path), 200, headers, content_type)
    if len(byte_range) == 0:
        return Response(status_code=416, headers={"Content-Range": f"bytes */{byte_count}"})
    headers["Content-Length"] = str(len(byte_range))
    headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range[-1]}/{byte_count}"
    return StreamingResponse(storage.stream_file(path, byte_range), 206, headers, content_type)
