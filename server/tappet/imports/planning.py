"""Matches a parsed sheet against the current records, which gives a plan: what happens to each row."""

from dataclasses import dataclass

from tappet.imports.context import ImportContext
from tappet.imports.importer import Importer
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.parsed_sheet import ParsedSheet, RowError
from tappet.imports.report import ImportReport
from tappet.imports.row_description import RowDescriber
from tappet.imports.schemas import ImportPreview, ImportRowError

MAX_LISTED_ERROR_COUNT = 1000


@dataclass(frozen=True)
class Plan:
    preview: ImportPreview
    importer: Importer
    digest: str
    errors: list[RowError]


def build_plan(context: ImportContext, sheet: ParsedSheet) -> Plan:
    importer_class = IMPORTERS[context.job.kind]
    fields, preview = importer_class.fields, sheet.preview
    mapped_fields = [field for field in fields if field.name in sheet.columns]
    report = ImportReport(
        fields, preview.column_mapping, RowDescriber(context, mapped_fields).describe_values
    )
    report.errors += sheet.errors
    importer = importer_class(context, report)
    importer.plan_rows(sheet.take_valid_rows())
    add_report_summary(preview, report)
    return Plan(preview, importer, report.compute_digest(), report.errors)


def add_report_summary(preview: ImportPreview, report: ImportReport) -> None:
    errors = sorted(report.errors, key=lambda error: error.row_number)
    preview.created_count = report.action_counts["create"]
    preview.updated_count = report.action_counts["update"]
    preview.skipped_count = report.action_counts["skip"]
    preview.error_count = len({error.row_number for error in errors})
    preview.errors = [ImportRowError(**error._asdict()) for error in errors[:MAX_LISTED_ERROR_COUNT]]
    preview.samples = report.samples
    preview.notes = report.list_notes()
