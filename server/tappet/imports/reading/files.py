"""Chooses the reader by a file's content, since its extension is often wrong."""

import json
import zlib

import filetype
from pydantic_core import to_json

from tappet.imports.errors import UnreadableFileError
from tappet.imports.reading.csv_reader import check_csv_limits, read_csv_sheet
from tappet.imports.reading.sheet import HeaderScorer, Sheet, SheetRow
from tappet.imports.reading.xlsx_reader import check_xlsx_limits, read_xlsx_sheet

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
NON_SPREADSHEET_EXTENSIONS = ("pdf", "png", "jpg", "heic", "gz", "rtf")


def check_file(content: bytes, score_header: HeaderScorer) -> None:
    """Raise UnreadableFileError or ImportLimitError. It is fast enough to run during the upload request."""
    if not content or content.isspace():
        raise UnreadableFileError("This file is empty.")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise UnreadableFileError(
            "This is an old Excel file (.xls) or has a password. Save it as .xlsx or CSV, without a password."
        )
    if filetype.guess_extension(content) in NON_SPREADSHEET_EXTENSIONS:
        raise UnreadableFileError("This is not a spreadsheet. Choose an Excel (.xlsx) or CSV file.")
    if content.startswith(ZIP_SIGNATURE):
        check_xlsx_limits(content)
    else:
        check_csv_limits(content, score_header)


def read_sheet(content: bytes, sheet_name: str | None, score_header: HeaderScorer) -> Sheet:
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx_sheet(content, sheet_name, score_header)
    return read_csv_sheet(content, score_header)


def serialise_sheet(sheet: Sheet) -> bytes:
    rows = [(row.number, row.cells, row.has_unbalanced_quote) for row in sheet.rows]
    return zlib.compress(to_json([rows, sheet.name, sheet.workbook_sheet_names]), level=1)


def deserialise_sheet(data: bytes) -> Sheet:
    rows, name, workbook_sheet_names = json.loads(zlib.decompress(data))
    return Sheet([SheetRow(*row) for row in rows], name, workbook_sheet_names)
