import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from itertools import islice
from typing import IO
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from tappet.core.body_limit import MEGABYTE
from tappet.imports.errors import ImportLimitError, UnreadableFileError
from tappet.imports.reading.sheet import (
    HEADER_SEARCH_ROW_COUNT,
    HeaderScorer,
    Sheet,
    check_cell_limit,
    check_row_limit,
    compute_header_score,
    iterate_within_limits,
)

MAX_UNPACKED_MEGABYTES = 250
MALFORMED_WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OverflowError,
    ParseError,
    RuntimeError,
    ValueError,
    zlib.error,
)


@contextmanager
def reject_malformed_workbook() -> Iterator[None]:
    try:
        yield
    except MALFORMED_WORKBOOK_ERRORS as error:
        message = "This file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV."
        raise UnreadableFileError(message) from error


def check_xlsx_limits(content: bytes) -> None:
    """Check the limits without parsing XML. ZipFile never inflates a member past its declared size."""
    with reject_malformed_workbook(), ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_MEGABYTES * MEGABYTE:
            raise ImportLimitError(
                f"This workbook unpacks to more than {MAX_UNPACKED_MEGABYTES} MB. Save the sheet as CSV."
            )
        for member_name in archive.namelist():
            if member_name.startswith("xl/worksheets/"):
                with archive.open(member_name) as worksheet_xml:
                    check_worksheet_limits(worksheet_xml)


def check_worksheet_limits(worksheet_xml: IO[bytes]) -> None:
    row_count = cell_count = 0
    partial_row = b""
    while chunk := worksheet_xml.read(MEGABYTE):
        *rows, partial_row = (partial_row[-MEGABYTE:] + chunk).split(b"</row>")
        row_count += sum(b"</c>" in row for row in rows)
        cell_count += chunk.count(b"</c>")
        check_row_limit(row_count)
        check_cell_limit(cell_count)


def read_xlsx_sheet(content: bytes, sheet_name: str | None, score_header: HeaderScorer) -> Sheet:
    """Read sheet_name, or the visible worksheet with the most known headers if it is None."""
    # Imported on first use, so that an idle process does not hold openpyxl in memory.
    from tappet.imports.reading.xlsx_workbook import XlsxWorkbook

    def score_worksheet(name: str) -> tuple[int, bool]:
        rows = list(islice(workbook.iterate_rows(name), HEADER_SEARCH_ROW_COUNT))
        return compute_header_score(rows, score_header), bool(rows)

    with reject_malformed_workbook(), ZipFile(BytesIO(content)) as archive:
        workbook = XlsxWorkbook(archive)
        sheet_name = sheet_name or max(workbook.visible_sheet_names, key=score_worksheet)
        rows = list(iterate_within_limits(workbook.iterate_rows(sheet_name)))
        return Sheet(rows, sheet_name, workbook.visible_sheet_names)
