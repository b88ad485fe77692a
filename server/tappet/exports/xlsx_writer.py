"""openpyxl builds the workbook and its styles. It is too slow for the rows, which are streamed as XML."""

import re
from collections.abc import Iterator
from datetime import date, datetime
from io import BytesIO, TextIOWrapper
from typing import IO, NamedTuple
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.utils.datetime import to_excel

from tappet.exports.table import ExportTable, ExportValue

NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
WORKSHEET_PATH = "xl/worksheets/sheet1.xml"
WORKSHEET_START = (
    '<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">'
    '<sheetViews><sheetView workbookViewId="0">'
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>'
    "</sheetView></sheetViews>"
    '<cols><col min="1" max="{column_count}" width="22" customWidth="1"/></cols>'
    "<sheetData>"
)
WORKSHEET_END = "</sheetData></worksheet>"


class StyleIds(NamedTuple):
    header: int
    date: int
    datetime: int


def write_xlsx(table: ExportTable, output: IO[bytes]) -> None:
    template_file = BytesIO()
    style_ids = write_template(table.title, template_file)
    with ZipFile(template_file) as template, ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for path in template.namelist():
            if path != WORKSHEET_PATH:
                archive.writestr(path, template.read(path))
        with TextIOWrapper(archive.open(WORKSHEET_PATH, "w"), encoding="utf-8", newline="") as worksheet:
            worksheet.writelines(iterate_worksheet_xml(table, style_ids))


def write_template(title: str, output: IO[bytes]) -> StyleIds:
    """Write a workbook whose only worksheet has one cell of each style."""
    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.title = title
    worksheet["A1"].font = Font(bold=True)
    worksheet["B1"].number_format = "yyyy-mm-dd"
    worksheet["C1"].number_format = "yyyy-mm-dd h:mm:ss"
    workbook.save(output)
    return StyleIds(*(cell.style_id for cell in worksheet[1]))


def iterate_worksheet_xml(table: ExportTable, style_ids: StyleIds) -> Iterator[str]:
    letters = [get_column_letter(index + 1) for index in range(len(table.headers))]
    header_cells = "".join(
        build_text_cell(f"{letter}1", header, style_ids.header)
        for letter, header in zip(letters, table.headers, strict=True)
    )
    yield WORKSHEET_START.format(column_count=len(letters))
    yield f'<row r="1">{header_cells}</row>'
    for row_number, row in enumerate(table.rows, start=2):
        cells = "".join(
            build_cell(f"{letter}{row_number}", value, style_ids)
            for letter, value in zip(letters, row, strict=True)
        )
        yield f'<row r="{row_number}">{cells}</row>'
    yield WORKSHEET_END


def build_cell(reference: str, value: ExportValue, style_ids: StyleIds) -> str:
    match value:
        case None | "":
            return ""
        case str():
            return build_text_cell(reference, value)
        case date():
            style_id = style_ids.datetime if isinstance(value, datetime) else style_ids.date
            return f'<c r="{reference}" s="{style_id}"><v>{to_excel(value)}</v></c>'
    return f'<c r="{reference}"><v>{value}</v></c>'


def build_text_cell(reference: str, text: str, style_id: int = 0) -> str:
    """An inline string is never evaluated, even if text starts with "="."""
    content = escape(NON_XML_CHARACTERS.sub("", text))
    return (
        f'<c r="{reference}" s="{style_id}" t="inlineStr"><is><t xml:space="preserve">{content}</t></is></c>'
    )
