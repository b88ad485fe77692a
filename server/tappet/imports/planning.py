"""Turns a sheet and the user's options into a plan: what happens to each row."""

from collections.abc import Callable
from dataclasses import dataclass

from tappet.imports.choices import build_value_group
from tappet.imports.columns import MappedColumn, create_header_scorer, iterate_distinct_cells, map_columns
from tappet.imports.context import ImportContext
from tappet.imports.conventions import detect_conventions
from tappet.imports.errors import UnreadableFileError
from tappet.imports.importer import Importer
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.parsing.dates import list_date_readings
from tappet.imports.parsing.text import clean_line
from tappet.imports.reading.sheet import Sheet
from tappet.imports.reading.table import Table, extract_table
from tappet.imports.report import ImportReport, RowError
from tappet.imports.row_parser import ParsedRow, RowParser
from tappet.imports.schemas import (
    ImportColumn,
    ImportFieldSummary,
    ImportPreview,
    ImportRowError,
    create_empty_preview,
)
from tappet.imports.value_formatting import format_value

MAX_LISTED_ERROR_COUNT = 1000
MAX_LISTED_VALUE_COUNT = 40
EXAMPLE_SEARCH_ROW_COUNT = 100
PROGRESS_INTERVAL_ROW_COUNT = 10_000

ProgressCallback = Callable[[float], None]


@dataclass(frozen=True)
class IncompletePlan:
    preview: ImportPreview
    # What the user has to decide.
    message: str


@dataclass(frozen=True)
class Plan:
    preview: ImportPreview
    importer: Importer
    digest: str
    errors: list[RowError]


def build_plan(
    context: ImportContext, load_sheet: Callable[[], Sheet], on_progress: ProgressCallback
) -> Plan | IncompletePlan:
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
        return IncompletePlan(preview, f"{error} Choose another sheet.")

    columns = map_columns(table, fields, context.options.column_mapping)
    mapped_names = {column.field.name for column in columns}
    conventions = detect_conventions(table, columns, context.options)
    value_groups = [
        build_value_group(context, table, column) for column in columns if column.field.type == "choice"
    ]
    add_table_summary(preview, table, columns)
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
            return IncompletePlan(preview, f"Choose the column that holds the {field.label.lower()}.")
    for question in preview.questions:
        if question.answer is None:
            return IncompletePlan(preview, question.message)

    parser = RowParser(context, columns, conventions, value_groups)
    report = ImportReport(fields, columns, parser.describe_values)
    # Once table holds the only reference to each row, parse_rows frees the cells as it goes.
    del sheet
    rows = parse_rows(table, parser, report, on_progress)
    # The cache holds cells, and one surviving object keeps a whole arena of the allocator in use.
    list_date_readings.cache_clear()
    importer = importer_class(context, report)
    importer.plan_rows(rows)
    add_report_summary(preview, report)
    return Plan(preview, importer, report.compute_digest(), report.errors)


def parse_rows(
    table: Table, parser: RowParser, report: ImportReport, on_progress: ProgressCallback
) -> list[ParsedRow]:
    """Empty table.rows. Return the rows whose cells are all valid, and report the others."""
    for sheet_row, message in table.malformed_rows:
        report.add_error(sheet_row.number, None, message)
    rows = []
    total_row_count = len(table.rows)
    table.rows.reverse()
    for row_count in range(1, total_row_count + 1):
        row, errors = parser.parse_row(table.rows.pop())
        for field_name, message in errors.items():
            report.add_error(row.number, field_name, message)
        if not errors:
            rows.append(row)
        if row_count % PROGRESS_INTERVAL_ROW_COUNT == 0:
            on_progress(row_count / total_row_count)
    return rows


def add_table_summary(preview: ImportPreview, table: Table, columns: list[MappedColumn]) -> None:
    preview.row_count = len(table.rows) + len(table.malformed_rows)
    preview.column_mapping = {column.field.wire_name: column.header for column in columns}
    for index, header in enumerate(table.headers):
        cells = iterate_distinct_cells(table.rows[:EXAMPLE_SEARCH_ROW_COUNT], index)
        example = next((format_value(clean_line(cell)) for _, cell in cells), "")
        preview.columns.append(ImportColumn(header=header, example=example))


def add_report_summary(preview: ImportPreview, report: ImportReport) -> None:
    errors = sorted(report.errors, key=lambda error: error.row_number)
    preview.created_count = report.action_counts["create"]
    preview.updated_count = report.action_counts["update"]
    preview.skipped_count = report.action_counts["skip"]
    preview.error_count = len({error.row_number for error in errors})
    preview.errors = [ImportRowError(**error._asdict()) for error in errors[:MAX_LISTED_ERROR_COUNT]]
    preview.samples = report.samples
    preview.notes = report.list_notes()
