"""Matches a table's headers to fields."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from tappet.imports.encoded_column import EncodedColumn, encode_column
from tappet.imports.fields import ImportField
from tappet.imports.parsing.text import normalise_label
from tappet.imports.reading.sheet import Cell, HeaderScorer, SheetRow
from tappet.imports.reading.table import Table


@dataclass(frozen=True)
class MappedColumn:
    field: ImportField
    header: str
    cells: EncodedColumn[Cell]
    row_numbers: list[int]

    def find_row_number(self, cell: Cell) -> int:
        """Find the first row that has cell."""
        return self.row_numbers[self.cells.value_indexes.index(self.cells.values.index(cell))]


def list_column_cells(rows: Sequence[SheetRow], column_index: int) -> list[Cell]:
    return [row.cells[column_index] if column_index < len(row.cells) else "" for row in rows]


def create_header_scorer(fields: Sequence[ImportField]) -> HeaderScorer:
    known_keys = {key for field in fields for key in field.header_keys}
    return lambda cells: len(known_keys & {normalise_label(str(cell)) for cell in cells})


def map_columns(
    table: Table, fields: Sequence[ImportField], overrides: Mapping[str, str | None]
) -> list[MappedColumn]:
    """Give each field its header from overrides, or else the unused header with its best alias."""
    headers = {name: header for name, header in overrides.items() if header and header in table.headers}
    for field in fields:
        if field.wire_name in overrides:
            continue
        unused_headers = {
            normalise_label(header): header
            for header in reversed(table.headers)
            if header not in headers.values()
        }
        if matching_keys := [key for key in field.header_keys if key in unused_headers]:
            headers[field.wire_name] = unused_headers[matching_keys[0]]
    row_numbers = [row.number for row in table.rows]
    return [
        MappedColumn(
            field,
            header,
            encode_column(list_column_cells(table.rows, table.headers.index(header))),
            row_numbers,
        )
        for field in fields
        if (header := headers.get(field.wire_name))
    ]
