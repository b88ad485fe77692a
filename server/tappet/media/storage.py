from collections.abc import AsyncIterator, Iterator
from typing import Protocol

CHUNK_BYTES = 256 * 1024


class MediaStorage(Protocol):
    """Immutable files under paths that the server generates."""

    def write_file(self, path: str, content: bytes) -> None:
        """Return only after content is durable."""

    def read_file(self, path: str) -> Iterator[bytes]:
        """Open the file and return its chunks. Raises FileNotFoundError at once if it is missing."""

    def stream_file(self, path: str, byte_range: range | None = None) -> AsyncIterator[bytes]:
        """Like read_file, for a response body that the event loop sends."""

    def delete_file(self, path: str) -> None:
        """Do nothing if the file is missing."""
