"""Parses an upload as it streams, so that a file of the wrong type or size is refused early."""

from collections.abc import AsyncIterator
from typing import IO
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header

from tappet.core.errors import InvalidInputError
from tappet.media.file_types import SIGNATURE_BYTES, FileType, detect_file_type

MAX_ID_BYTES = 64


class UploadParser:
    """Writes the multipart field "file" to output_file and collects the field "id"."""

    def __init__(self, output_file: IO[bytes]) -> None:
        self._output_file = output_file
        self._header_value = b""
        self._field_name = b""
        self._finished_fields: set[bytes] = set()
        self._raw_id = b""
        self._signature = b""
        self._file_type: FileType | None = None

    async def parse_body(self, content_type: str, chunks: AsyncIterator[bytes]) -> UUID:
        """Consume the request body and return the media id."""
        boundary = parse_options_header(content_type)[1].get(b"boundary")
        if not boundary:
            raise InvalidInputError("The body must be multipart/form-data with the fields id and file")
        try:
            parser = MultipartParser(
                boundary,
                {
                    "on_header_value": self._add_header_data,
                    "on_header_end": self._finish_header,
                    "on_part_data": self._add_part_data,
                    "on_part_end": self._finish_part,
                },
            )
            async for chunk in chunks:
                await run_in_threadpool(parser.write, chunk)
        except FormParserError as error:
            raise InvalidInputError(f"The multipart body is malformed: {error}") from error
        if b"file" not in self._finished_fields:
            raise InvalidInputError("file is missing or incomplete", fields={"file": "Field required"})
        try:
            return UUID(self._raw_id.decode())
        except ValueError as error:
            raise InvalidInputError("id must be a UUID", fields={"id": "Expected a UUID"}) from error

    def _add_header_data(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _finish_header(self) -> None:
        value, options = parse_options_header(self._header_value)
        self._header_value = b""
        if value == b"form-data":
            self._field_name = options.get(b"name", b"")

    def _add_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._field_name == b"id":
            self._raw_id = (self._raw_id + data[start:end])[:MAX_ID_BYTES]
        elif self._field_name == b"file":
            self._add_file_data(data[start:end])

    def _add_file_data(self, data: bytes) -> None:
        self._output_file.write(data)
        if self._file_type is None:
            self._signature += data[:SIGNATURE_BYTES]
            if len(self._signature) >= SIGNATURE_BYTES:
                self._file_type = detect_file_type(self._signature)
        if self._file_type is not None:
            self._file_type.check_size(self._output_file.tell())

    def _finish_part(self) -> None:
        if self._field_name in self._finished_fields:
            raise InvalidInputError("Each multipart field must appear once")
        self._finished_fields.add(self._field_name)
        self._field_name = b""
