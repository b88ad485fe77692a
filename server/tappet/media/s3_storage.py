from collections.abc import AsyncIterator, Iterator
from contextlib import closing
from typing import TYPE_CHECKING

from starlette.concurrency import iterate_in_threadpool

from tappet.media.storage import CHUNK_BYTES

if TYPE_CHECKING:
    from botocore.client import BaseClient
    from botocore.response import StreamingBody


class S3MediaStorage:
    def __init__(self, client: "BaseClient", bucket: str) -> None:
        self._client = client
        self._bucket = bucket

    def write_file(self, path: str, content: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=path, Body=content)

    def read_file(self, path: str, byte_range: range | None = None) -> Iterator[bytes]:
        options = {"Range": f"bytes={byte_range.start}-{byte_range[-1]}"} if byte_range else {}
        try:
            response = self._client.get_object(Bucket=self._bucket, Key=path, **options)
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(path) from error
        return read_chunks(response["Body"])

    def stream_file(self, path: str, byte_range: range | None = None) -> AsyncIterator[bytes]:
        return iterate_in_threadpool(self.read_file(path, byte_range))

    def delete_file(self, path: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=path)


def read_chunks(body: "StreamingBody") -> Iterator[bytes]:
    with closing(body):
        yield from body.iter_chunks(CHUNK_BYTES)
