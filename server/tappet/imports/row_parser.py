from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, time, tzinfo
from functools import lru_cache, partial
from typing import Any
from uuid import UUID

from tappet.imports.columns import MappedColumn
from tappet.imports.context import ImportContext
from tappet.imports.conventions import Conventions
from tappet.imports.errors import InvalidCellError
from tappet.imports.fields import FieldType
from tappet.imports.kinds.common_fields import BOOLEAN_CHOICES, SITE_FIELD
from tappet.imports.parsing.checklists import parse_checklist
from tappet.imports.parsing.dates import parse_timestamp
from tappet.imports.parsing.durations import parse_duration_minutes, split_unit
from tappet.imports.parsing.numbers import parse_non_negative_number, parse_number
from tappet.imports.parsing.text import (
    clean_line,
    is_blank,
    parse_code,
    parse_line,
    parse_long_text,
    quote_value,
)
from tappet.imports.reading.sheet import Cell, SheetRow
from tappet.imports.schemas import ImportValueGroup
from tappet.imports.value_formatting import format_value

# Most columns repeat a few thousand values.
CACHED_CELL_COUNT = 4096
# Noon keeps a past event on its date for readers in nearby time zones.
DEFAULT_TIMES: dict[FieldType, time] = {"date": time(12), "due_date": time(23, 59)}
TEXT_PARSERS: dict[FieldType, Callable[[Cell], object]] = {
    "line": parse_line,
    "text": parse_long_text,
    "code": parse_code,
    "checklist": parse_checklist,
}


@dataclass(slots=True)
class ParsedRow:
    number: int
    site_id: UUID
    # By ImportField.name. A blank cell has no entry.
    values: dict[str, Any]


class RowParser:
    """Converts cells to the types of their fields."""

    def __init__(
        self,
        context: ImportContext,
        columns: Sequence[MappedColumn],
        conventions: Conventions,
        value_groups: Sequence[ImportValueGroup],
    ) -> None:
        self._context = context
        self._conventions = conventions
        self._columns = columns
        # The site comes first, because dates are in its time zone.
        self._cell_parsers = [
            (column, lru_cache(CACHED_CELL_COUNT)(partial(self._parse_cell, column)))
            for column in sorted(columns, key=lambda column: column.field is not SITE_FIELD)
        ]
        self._options = {
            (group.field, value.text): value.option for group in value_groups for value in group.values
        }
        self._option_labels = {
            (group.field, option.value): option.label for group in value_groups for option in group.options
        }

    def parse_row(self, sheet_row: SheetRow) -> tuple[ParsedRow, dict[str, str]]:
        """Return the row, and an error message for each field name whose cell is invalid."""
        row = ParsedRow(sheet_row.number, self._context.job.site_id, {})
        errors: dict[str, str] = {}
        cells, timezone = sheet_row.cells, self._context.site_timezones[row.site_id]
        for column, parse_cell in self._cell_parsers:
            try:
                value = parse_cell(cells[column.index] if column.index < len(cells) else "", timezone)
            except InvalidCellError as error:
                errors[column.field.name] = str(error)
                continue
            if value is not None:
                row.values[column.field.name] = value
                if column.field is SITE_FIELD:
                    row.site_id = UUID(str(value))
                    timezone = self._context.site_timezones[row.site_id]
        return row, errors

    def describe_values(self, row: ParsedRow) -> list[str]:
        """Describe each value except the first, which is the record's name."""
        return [
            f"{column.field.label}: {self._format_cell(column, row)}"
            for column in self._columns[1:]
            if column.field.name in row.values
        ]

    def _format_cell(self, column: MappedColumn, row: ParsedRow) -> str:
        value = row.values[column.field.name]
        if column.field.type == "choice" and isinstance(value, str):
            return self._option_labels[column.field.wire_name, value]
        if isinstance(value, datetime):
            value = value.astimezone(self._context.site_timezones[row.site_id])
        return f"{value} min" if column.field.type == "duration" else format_value(value)

    def _parse_cell(self, column: MappedColumn, cell: Cell, timezone: tzinfo) -> object:
        """Return None for a blank cell of an optional field."""
        conventions, field = self._conventions, column.field
        if is_blank(cell):
            if field.is_required:
                raise InvalidCellError(f"{field.label} is missing.")
            return None
        match field.type:
            case "choice":
                if option := self._options[field.wire_name, clean_line(cell)]:
                    return option == "yes" if field.choices is BOOLEAN_CHOICES else option
                raise InvalidCellError(
                    f"{quote_value(cell)} is not recognised. Match it in the Columns step."
                )
            case "date" | "due_date":
                return parse_timestamp(cell, conventions.date_order, timezone, DEFAULT_TIMES[field.type])
            case "quantity":
                return parse_non_negative_number(cell, conventions.decimal_separator)
            case "signed_number":
                return parse_number(cell, conventions.decimal_separator)
            case "duration":
                unit = split_unit(column.header)[1] or conventions.duration_unit
                return parse_duration_minutes(cell, unit, conventions.decimal_separator)
        return TEXT_PARSERS[field.type](cell)
