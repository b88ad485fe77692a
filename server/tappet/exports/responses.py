from collections.abc import Callable, Iterator
from contextlib import ExitStack
from functools import partial
from tempfile import TemporaryFile
from typing import IO

from fastapi.responses import StreamingResponse

from tappet.core.body_limit import MEGABYTE
from tappet.exports.schemas import FileFormat
from tappet.exports.table import ExportTable
from tappet.exports.writers import write_table

MEDIA_TYPES = {
    "csv": "text/csv; charset=utf-8",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "zip": "application/zip",
}


def build_file_response(
    file_stem: str, extension: str, write_content: Callable[[IO[bytes]], object]
) -> StreamingResponse:
    """Write the whole file to disk first, so that a slow download holds no database connection."""
    with ExitStack() as cleanup_stack:
        output = cleanup_stack.enter_context(TemporaryFile())
        write_content(output)
        cleanup_stack.pop_all()

    def iterate_chunks() -> Iterator[bytes]:
        with output:
            output.seek(0)
            yield from iter(partial(output.read, MEGABYTE), b"")

    headers = {
        "Content-Disposition": f'attachment; filename="{file_stem}.{extension}"',
        "Content-Length": str(output.tell()),
    }
    return StreamingResponse(iterate_chunks(), media_type=MEDIA_TYPES[extension], headers=headers)


def build_table_response(file_stem: str, file_format: FileFormat, table: ExportTable) -> StreamingResponse:
    return build_file_response(file_stem, file_format, partial(write_table, table, file_format))
