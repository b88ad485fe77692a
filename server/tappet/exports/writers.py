import csv
from datetime import datetime
from decimal import Decimal
from io import TextIOWrapper
from typing import IO

from tappet.exports.formula_escaping import escape_formula
from tappet.exports.schemas import FileFormat
from tappet.exports.table import ExportTable, ExportValue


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


def write_table(table: ExportTable, file_format: FileFormat, output: IO[bytes]) -> None:
    if file_format == "csv":
        write_csv(table, output)
    else:
        # Imported on first use, so that an idle process does not hold openpyxl in memory.
        from tappet.exports.xlsx_writer import write_xlsx

        write_xlsx(table, output)
