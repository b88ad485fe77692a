import re
import zlib
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import date, datetime, time, timedelta
from io import BytesIO
from itertools import islice
from typing import IO
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.worksheet.worksheet import Worksheet

from tappet.core.body_limit import MEGABYTE
from tappet.imports.errors import ImportLimitError, UnreadableFileError
from tappet.imports.reading.sheet import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    Cell,
    HeaderScorer,
    Sheet,
    SheetRow,
    check_row_limit,
    compute_header_score,
)

MAX_UNPACKED_MEGABYTES = 250
EXCEL_MAX_ROW_NUMBER = 1_048_576
ZERO_PADDED_FORMAT = re.compile(r"00+")
# openpyxl has no exception type of its own for malformed content.
MALFORMED_WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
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
                    check_worksheet_row_limit(worksheet_xml)


def check_worksheet_row_limit(worksheet_xml: IO[bytes]) -> None:
    row_count = 0
    partial_row = b""
    while chunk := worksheet_xml.read(MEGABYTE):
        *rows, partial_row = (partial_row[-MEGABYTE:] + chunk).split(b"</row>")
        row_count += sum(b"</c>" in row for row in rows)
        check_row_limit(row_count)


def read_xlsx_sheet(content: bytes, sheet_name: str | None, score_header: HeaderScorer) -> Sheet:
    """Read sheet_name, or the visible worksheet with the most known headers if it is None."""

    def score_worksheet(name: str) -> tuple[int, bool]:
        rows = list(islice(iterate_rows(worksheets[name]), HEADER_SEARCH_ROW_COUNT))
        return compute_header_score(rows, score_header), bool(rows)

    with (
        reject_malformed_workbook(),
        closing(
            load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        ) as workbook,
    ):
        worksheets = {sheet.title: sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"}
        sheet_name = sheet_name or max(worksheets, key=score_worksheet)
        rows = list(islice(iterate_rows(worksheets[sheet_name]), MAX_ROW_COUNT + 2))
    check_row_limit(len(rows))
    return Sheet(rows, sheet_name, list(worksheets))


def iterate_rows(worksheet: Worksheet) -> Iterator[SheetRow]:
    # Some programs declare a smaller range than they write.
    worksheet.reset_dimensions()
    for row_number, row in enumerate(islice(worksheet.iter_rows(), EXCEL_MAX_ROW_NUMBER), start=1):
        cells = [convert_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]
        while cells and cells[-1] == "":
            cells.pop()
        if cells:
            yield SheetRow(row_number, cells)


def convert_cell(cell: ReadOnlyCell) -> Cell:
    value = cell.value
    match value:
        case None:
            return ""
        case str() | bool():
            return str(value)
        case int() if ZERO_PADDED_FORMAT.fullmatch(cell.number_format):
            return str(value).zfill(len(cell.number_format))
        case int() | float():
            return value
        case datetime() if value.time() == time.min:
            return value.date().isoformat()
        case date() | time():
            return value.isoformat()
        case timedelta():
            hours, minutes = divmod(round(value.total_seconds() / 60), 60)
            return f"{hours}:{minutes:02}"
    return str(value)
