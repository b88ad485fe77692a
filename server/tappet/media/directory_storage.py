import os
from collections.abc import AsyncIterator, Iterator
from pathlib import Path

import aiofiles

from tappet.media.storage import CHUNK_BYTES


class DirectoryMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, path: str, content: bytes) -> None:
        file_path = self._directory / path
        file_path.parent.mkdir(parents=True, exist_ok=True)
        with file_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())

    def read_file(self, path: str) -> Iterator[bytes]:
        return iter([(self._directory / path).read_bytes()])

    def stream_file(self, path: str, byte_range: range | None = None) -> AsyncIterator[bytes]:
        file_path = self._directory / path
        byte_count = file_path.stat().st_size
        return read_chunks(file_path, byte_range or range(byte_count))

    def delete_file(self, path: str) -> None:
        (self._directory / path).unlink(missing_ok=True)


async def read_chunks(file_path: Path, byte_range: range) -> AsyncIterator[bytes]:
    async with aiofiles.open(file_path, "rb") as file:
        await file.seek(byte_range.start)
        for offset in byte_range[::CHUNK_BYTES]:
            yield await file.read(min(CHUNK_BYTES, byte_range.stop - offset))
