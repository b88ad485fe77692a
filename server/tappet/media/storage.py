from collections.abc import Iterator
from typing import Protocol

CHUNK_BYTES = 256 * 1024


class MediaStorage(Protocol):
    """Immutable files under paths that the server generates."""

    def write_file(self, path: str, content: bytes) -> None:
        """Return only after content is durable."""

    def read_file(self, path: str, byte_range: range | None = None) -> Iterator[bytes]:
        """Open the file and return its chunks. Raises FileNotFoundError at once if it is missing."""

    def delete_file(self, path: str) -> None:
        """Do nothing if the file is missing."""
