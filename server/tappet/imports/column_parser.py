from collections.abc import Sequence
from typing import Any
from uuid import UUID

from tappet.imports.cell_parsers import DEFAULT_TIMES, CellParser, create_cell_parser
from tappet.imports.columns import MappedColumn
from tappet.imports.context import ImportContext
from tappet.imports.conventions import Conventions
from tappet.imports.encoded_column import EncodedColumn, encode_column
from tappet.imports.errors import InvalidCellError
from tappet.imports.kinds.common_fields import SITE_FIELD
from tappet.imports.parsed_sheet import RowError
from tappet.imports.parsing.text import clean_line
from tappet.imports.reading.sheet import Cell
from tappet.imports.schemas import ImportValueGroup


class ColumnParser:
    """Converts the cells of each column to the type of its field, once per distinct cell."""

    def __init__(
        self,
        context: ImportContext,
        columns: Sequence[MappedColumn],
        conventions: Conventions,
        value_groups: Sequence[ImportValueGroup],
    ) -> None:
        self._context = context
        self._conventions = conventions
        self._options = {
            group.field: {value.text: value.option for value in group.values} for group in value_groups
        }
        self.errors: list[RowError] = []
        self.site_ids = self._resolve_sites(columns)

    def parse_column(self, column: MappedColumn) -> EncodedColumn[Any]:
        """A blank cell becomes None. So does an invalid one, whose rows are added to errors."""
        cell_parser_pairs = self._pair_cells_with_parsers(column)
        values: list[Any] = []
        messages: dict[int, str] = {}
        for cell, parse_cell in cell_parser_pairs.values:
            try:
                values.append(parse_cell(cell))
            except InvalidCellError as error:
                messages[len(values)] = str(error)
                values.append(None)
        if messages:
            self.errors += [
                RowError(row_number, column.header, messages[index])
                for row_number, index in zip(column.row_numbers, cell_parser_pairs.value_indexes, strict=True)
                if index in messages
            ]
        return EncodedColumn(values, cell_parser_pairs.value_indexes)

    def _pair_cells_with_parsers(self, column: MappedColumn) -> EncodedColumn[tuple[Cell, CellParser]]:
        """Dates are in the time zone of the row's site, so equal cells can need different parsers."""
        options = self._options.get(column.field.wire_name, {})
        timezones = [self._context.site_timezones[site_id] for site_id in self.site_ids.values]
        parsers = {
            zone: create_cell_parser(column, self._conventions, options, zone) for zone in set(timezones)
        }
        if len(parsers) == 1 or column.field.type not in DEFAULT_TIMES:
            parse_cell = parsers[timezones[0]]
            return EncodedColumn(
                [(cell, parse_cell) for cell in column.cells.values], column.cells.value_indexes
            )
        row_parsers = EncodedColumn([parsers[zone] for zone in timezones], self.site_ids.value_indexes)
        return encode_column(
            zip(column.cells.iterate_row_values(), row_parsers.iterate_row_values(), strict=True)
        )

    def _resolve_sites(self, columns: Sequence[MappedColumn]) -> EncodedColumn[UUID]:
        """A blank or unknown cell gives the job's site. The site column's parser rejects an unknown one."""
        job_site_id = self._context.job.site_id
        cells = next((column.cells for column in columns if column.field is SITE_FIELD), None)
        if cells is None or not cells.values:
            return EncodedColumn([job_site_id], [0] * len(columns[0].row_numbers))
        options = map(self._options[SITE_FIELD.wire_name].get, map(clean_line, cells.values))
        return EncodedColumn(
            [UUID(option) if option else job_site_id for option in options], cells.value_indexes
        )
