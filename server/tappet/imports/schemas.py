from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tappet.core.schemas import LongText, PatchSchema, Schema
from tappet.imports.parsing.dates import DateOrder
from tappet.imports.parsing.durations import DurationUnit
from tappet.imports.parsing.numbers import DecimalSeparator
from tappet.models.imports import ImportKind, ImportStatus

RowAction = Literal["create", "update", "skip"]


class ImportOptions(PatchSchema):
    """The user's corrections. A PATCH merges both mappings by key, and a null header unmaps its field."""

    sheet_name: LongText | None = None
    column_mapping: dict[LongText, LongText | None] = Field(default_factory=dict)
    # The option that each cell text stands for, by field.
    value_mapping: dict[LongText, dict[LongText, LongText]] = Field(default_factory=dict)
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    duration_unit: DurationUnit | None = None
    default_status: Literal["open", "done"] | None = None
    create_missing_assets: bool = True


class ImportOption(Schema):
    value: str
    label: str


class ImportQuestion(Schema):
    """An ambiguity in the file. name is the field of ImportOptions that resolves it."""

    name: Literal["dateOrder", "decimalSeparator", "durationUnit", "defaultStatus"]
    message: str
    options: list[ImportOption]
    answer: str | None


class ImportFieldSummary(Schema):
    name: str
    label: str
    is_required: bool


class ImportColumn(Schema):
    header: str
    example: str


class ImportValue(Schema):
    text: str
    row_count: int
    # None if the text is not recognised.
    option: str | None


class ImportValueGroup(Schema):
    field: str
    label: str
    options: list[ImportOption]
    values: list[ImportValue]


class ImportRowSample(Schema):
    row_number: int
    action: RowAction
    title: str
    details: list[str]


class ImportRowError(Schema):
    row_number: int
    # None if the error concerns the whole row.
    column_name: str | None
    message: str


class ImportPreview(Schema):
    """The four counts are of rows. samples and errors hold only the first rows of each."""

    sheet_name: str | None
    sheet_names: list[str]
    row_count: int
    fields: list[ImportFieldSummary]
    columns: list[ImportColumn]
    column_mapping: dict[str, str]
    value_groups: list[ImportValueGroup]
    questions: list[ImportQuestion]
    created_count: int
    updated_count: int
    skipped_count: int
    error_count: int
    notes: list[str]
    samples: list[ImportRowSample]
    errors: list[ImportRowError]


class ImportJobSummary(Schema):
    id: UUID
    kind: ImportKind
    site_id: UUID
    file_name: str
    created_at: datetime
    status: ImportStatus
    message: str | None
    progress: float


class ImportJobResponse(ImportJobSummary, ImportPreview):
    create_missing_assets: bool


def create_empty_preview() -> ImportPreview:
    return ImportPreview(
        sheet_name=None,
        sheet_names=[],
        row_count=0,
        fields=[],
        columns=[],
        column_mapping={},
        value_groups=[],
        questions=[],
        created_count=0,
        updated_count=0,
        skipped_count=0,
        error_count=0,
        notes=[],
        samples=[],
        errors=[],
    )
