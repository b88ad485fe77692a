from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from tappet.imports.cell_parsers import CellParser, create_cell_parser
from tappet.imports.columns import MappedColumn
from tappet.imports.context import ImportContext
from tappet.imports.conventions import Conventions
from tappet.imports.errors import InvalidCellError
from tappet.imports.kinds.common_fields import SITE_FIELD
from tappet.imports.parsing.text import clean_line
from tappet.imports.reading.sheet import Cell, SheetRow
from tappet.imports.schemas import ImportValueGroup
from tappet.imports.value_formatting import format_value

# A field's name, the index of its column and its parser.
ColumnParser = tuple[str, int, CellParser]


@dataclass(slots=True)
class ParsedRow:
    number: int
    site_id: UUID
    # By ImportField.name. A blank cell has no entry.
    values: dict[str, Any]


class RowParser:
    """Converts the cells of a row to the types of their fields."""

    def __init__(
        self,
        context: ImportContext,
        columns: Sequence[MappedColumn],
        conventions: Conventions,
        value_groups: Sequence[ImportValueGroup],
    ) -> None:
        self._context = context
        self._columns = columns
        self._conventions = conventions
        self._column_count = max(column.index for column in columns) + 1
        self._site_index = next((column.index for column in columns if column.field is SITE_FIELD), None)
        self._options = {
            group.field: {value.text: value.option for value in group.values} for group in value_groups
        }
        self._option_labels = {
            (group.field, option.value): option.label for group in value_groups for option in group.options
        }
        # Dates are in the time zone of the row's site.
        self._parsers_by_timezone = {
            timezone: self._create_parsers(timezone) for timezone in set(context.site_timezones.values())
        }
        self._sites_by_cell: dict[Cell, tuple[UUID, list[ColumnParser]]] = {}

    def parse_row(self, sheet_row: SheetRow) -> tuple[ParsedRow, dict[str, str]]:
        """Return the row, and an error message for each field name whose cell is invalid."""
        cells = sheet_row.cells
        if len(cells) < self._column_count:
            cells = [*cells, *[""] * (self._column_count - len(cells))]
        site_cell = "" if self._site_index is None else cells[self._site_index]
        site_id, parsers = self._sites_by_cell.get(site_cell) or self._resolve_site(site_cell)
        values, errors = {}, {}
        for name, index, parse_cell in parsers:
            try:
                if (value := parse_cell(cells[index])) is not None:
                    values[name] = value
            except InvalidCellError as error:
                errors[name] = str(error)
        return ParsedRow(sheet_row.number, site_id, values), errors

    def describe_values(self, row: ParsedRow) -> list[str]:
        """Describe each value except the first, which is the record's name."""
        return [
            f"{column.field.label}: {self._format_cell(column, row)}"
            for column in self._columns[1:]
            if column.field.name in row.values
        ]

    def _create_parsers(self, timezone: ZoneInfo) -> list[ColumnParser]:
        return [
            (
                column.field.name,
                column.index,
                create_cell_parser(
                    column, self._conventions, self._options.get(column.field.wire_name, {}), timezone
                ),
            )
            for column in self._columns
        ]

    def _resolve_site(self, cell: Cell) -> tuple[UUID, list[ColumnParser]]:
        """A blank or unknown cell gives the job's site. The site column's parser rejects an unknown one."""
        option = self._options.get(SITE_FIELD.wire_name, {}).get(clean_line(cell))
        site_id = UUID(option) if option else self._context.job.site_id
        self._sites_by_cell[cell] = (
            site_id,
            self._parsers_by_timezone[self._context.site_timezones[site_id]],
        )
        return self._sites_by_cell[cell]

    def _format_cell(self, column: MappedColumn, row: ParsedRow) -> str:
        value = row.values[column.field.name]
        if column.field.type == "choice" and isinstance(value, str):
            return self._option_labels[column.field.wire_name, value]
        if isinstance(value, datetime):
            value = value.astimezone(self._context.site_timezones[row.site_id])
        return f"{value} min" if column.field.type == "duration" else format_value(value)
