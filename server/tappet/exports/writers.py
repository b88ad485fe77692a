import csv
import re
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import TextIOWrapper
from typing import IO

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from tappet.exports.formula_escaping import escape_formula
from tappet.exports.schemas import FileFormat

# A datetime is naive, in the time zone of its record's site.
ExportValue = str | int | Decimal | date | None

NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
COLUMN_WIDTH = 22


@dataclass(frozen=True)
class ExportTable:
    title: str
    headers: Sequence[str]
    rows: Iterable[Sequence[ExportValue]]


def format_csv_value(value: ExportValue) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_formula(value)
        case datetime():
            return value.isoformat(sep=" ", timespec="seconds")
        case Decimal():
            # A fourth decimal keeps 1.234 from reading as one thousand two hundred and thirty-four.
            number = value.normalize()
            return f"{number:.4f}" if number.as_tuple().exponent == -3 else f"{number:f}"
    return str(value)


def write_csv(table: ExportTable, output: IO[bytes]) -> None:
    # Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
    text_output = TextIOWrapper(output, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_output)
    writer.writerow(map(format_csv_value, table.headers))
    writer.writerows(map(format_csv_value, row) for row in table.rows)
    text_output.detach()


def write_xlsx(table: ExportTable, output: IO[bytes]) -> None:
    workbook = Workbook(write_only=True)
    worksheet = workbook.create_sheet(table.title)

    def create_text_cell(text: str) -> WriteOnlyCell:
        cell = WriteOnlyCell(worksheet, NON_XML_CHARACTERS.sub("", text))
        # openpyxl would otherwise store text that starts with "=" as a formula.
        cell.data_type = "s"
        return cell

    header_cells = [create_text_cell(header) for header in table.headers]
    for column_number, cell in enumerate(header_cells, start=1):
        cell.font = Font(bold=True)
        worksheet.column_dimensions[get_column_letter(column_number)].width = COLUMN_WIDTH
    worksheet.freeze_panes = "A2"
    worksheet.append(header_cells)
    for row in table.rows:
        worksheet.append([create_text_cell(value) if isinstance(value, str) else value for value in row])
    workbook.save(output)


TABLE_WRITERS: dict[FileFormat, Callable[[ExportTable, IO[bytes]], None]] = {
    "csv": write_csv,
    "xlsx": write_xlsx,
}
