"""Turns a sheet and the user's options into typed values, or into a question for the user."""

from collections.abc import Callable
from dataclasses import dataclass
from hashlib import sha256

from pydantic_core import to_json

from tappet.imports.choices import build_value_group
from tappet.imports.column_parser import ColumnParser
from tappet.imports.columns import MappedColumn, create_header_scorer, list_column_cells, map_columns
from tappet.imports.context import ImportContext
from tappet.imports.conventions import detect_conventions
from tappet.imports.errors import UnreadableFileError
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.parsed_sheet import ParsedSheet, RowError
from tappet.imports.parsing.dates import list_date_readings
from tappet.imports.parsing.text import clean_line, is_blank
from tappet.imports.reading.sheet import Sheet
from tappet.imports.reading.table import Table, extract_table
from tappet.imports.schemas import ImportColumn, ImportFieldSummary, ImportPreview, create_empty_preview
from tappet.imports.value_formatting import format_value

# Raise it with any change to ParsedSheet or to a parser, so that a stored sheet is parsed again.
PARSED_SHEET_VERSION = 1
MAX_LISTED_VALUE_COUNT = 40
EXAMPLE_SEARCH_ROW_COUNT = 100


@dataclass(frozen=True)
class MissingInput:
    preview: ImportPreview
    # What the user has to decide.
    message: str


def compute_parse_digest(context: ImportContext) -> bytes:
    """Hash every input of parse_sheet that can change during a job."""
    fields = [(field.name, field.type) for field in IMPORTERS[context.job.kind].fields]
    sites = [
        (site_id, name, str(context.site_timezones.get(site_id)))
        for site_id, name in context.site_names.items()
    ]
    return sha256(to_json([PARSED_SHEET_VERSION, context.options, fields, sites])).digest()


def parse_sheet(
    context: ImportContext, load_sheet: Callable[[], Sheet], on_progress: Callable[[float], None]
) -> ParsedSheet | MissingInput:
    importer_class = IMPORTERS[context.job.kind]
    fields = importer_class.fields
    sheet = load_sheet()
    preview = create_empty_preview()
    preview.sheet_name, preview.sheet_names = sheet.name, list(sheet.workbook_sheet_names)
    try:
        table = extract_table(sheet, create_header_scorer(fields))
    except UnreadableFileError as error:
        if len(preview.sheet_names) <= 1:
            raise
        return MissingInput(preview, f"{error} Choose another sheet.")

    columns = map_columns(table, fields, context.options.column_mapping)
    structure_errors = [RowError(row.number, None, message) for row, message in table.malformed_rows]
    add_table_summary(preview, table, columns)
    # Frees the repeated cells and the unmapped columns.
    del sheet, table

    mapped_names = {column.field.name for column in columns}
    conventions = detect_conventions(columns, context.options)
    value_groups = [build_value_group(context, column) for column in columns if column.field.type == "choice"]
    preview.fields = [
        ImportFieldSummary(name=field.wire_name, label=field.label, is_required=field.is_required)
        for field in fields
    ]
    preview.questions = conventions.questions + importer_class.list_questions(mapped_names, context.options)
    preview.value_groups = [
        group.model_copy(update={"values": group.values[:MAX_LISTED_VALUE_COUNT]})
        for group in value_groups
        if group.values
    ]

    for field in fields:
        if field.is_required and field.name not in mapped_names:
            return MissingInput(preview, f"Choose the column that holds the {field.label.lower()}.")
    for question in preview.questions:
        if question.answer is None:
            return MissingInput(preview, question.message)

    parser = ColumnParser(context, columns, conventions, value_groups)
    parsed_columns = {}
    for column in columns:
        parsed_columns[column.field.name] = parser.parse_column(column)
        on_progress(len(parsed_columns) / len(columns))
    # The cache holds cells, and one surviving object keeps a whole arena of the allocator in use.
    list_date_readings.cache_clear()
    return ParsedSheet(
        preview=preview,
        row_numbers=columns[0].row_numbers,
        site_ids=parser.site_ids,
        columns=parsed_columns,
        errors=structure_errors + parser.errors,
    )


def add_table_summary(preview: ImportPreview, table: Table, columns: list[MappedColumn]) -> None:
    preview.row_count = len(table.rows) + len(table.malformed_rows)
    preview.column_mapping = {column.field.wire_name: column.header for column in columns}
    for index, header in enumerate(table.headers):
        cells = list_column_cells(table.rows[:EXAMPLE_SEARCH_ROW_COUNT], index)
        example = next((format_value(clean_line(cell)) for cell in cells if not is_blank(cell)), "")
        preview.columns.append(ImportColumn(header=header, example=example))
