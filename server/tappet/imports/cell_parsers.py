"""Creates the function that converts a column's cells to the type of its field."""

from collections.abc import Callable, Mapping
from datetime import time, tzinfo
from functools import partial

from tappet.imports.columns import MappedColumn
from tappet.imports.conventions import Conventions
from tappet.imports.errors import InvalidCellError
from tappet.imports.fields import FieldType, ImportField
from tappet.imports.kinds.common_fields import BOOLEAN_CHOICES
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
from tappet.imports.reading.sheet import Cell

# Raises InvalidCellError.
CellParser = Callable[[Cell], object]
# The option that each text of a choice column stands for; None if it is not recognised.
OptionsByText = Mapping[str, str | None]

# Noon keeps a past event on its date for readers in nearby time zones.
DEFAULT_TIMES: dict[FieldType, time] = {"date": time(12), "due_date": time(23, 59)}
TEXT_PARSERS: dict[FieldType, CellParser] = {
    "line": parse_line,
    "text": parse_long_text,
    "code": parse_code,
    "checklist": parse_checklist,
}


def create_cell_parser(
    column: MappedColumn, conventions: Conventions, options: OptionsByText, timezone: tzinfo
) -> CellParser:
    """The parser returns None for a blank cell of an optional field."""
    field = column.field
    parse_value = select_value_parser(column, conventions, options, timezone)

    def parse_cell(cell: Cell) -> object:
        if not is_blank(cell):
            return parse_value(cell)
        if field.is_required:
            raise InvalidCellError(f"{field.label} is missing.")
        return None

    return parse_cell


def select_value_parser(
    column: MappedColumn, conventions: Conventions, options: OptionsByText, timezone: tzinfo
) -> CellParser:
    field, separator = column.field, conventions.decimal_separator
    match field.type:
        case "choice":
            return partial(parse_choice, field, options)
        case "date" | "due_date":
            default_time = DEFAULT_TIMES[field.type]
            return lambda cell: parse_timestamp(cell, conventions.date_order, timezone, default_time)
        case "quantity":
            return lambda cell: parse_non_negative_number(cell, separator)
        case "signed_number":
            return lambda cell: parse_number(cell, separator)
        case "duration":
            unit = split_unit(column.header)[1] or conventions.duration_unit
            return lambda cell: parse_duration_minutes(cell, unit, separator)
    return TEXT_PARSERS[field.type]


def parse_choice(field: ImportField, options: OptionsByText, cell: Cell) -> str | bool:
    if option := options[clean_line(cell)]:
        return option == "yes" if field.choices is BOOLEAN_CHOICES else option
    raise InvalidCellError(f"{quote_value(cell)} is not recognised. Match it in the Columns step.")
