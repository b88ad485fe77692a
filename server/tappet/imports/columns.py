"""Matches a table's headers to fields."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from dataclasses import dataclass

from tappet.imports.fields import ImportField
from tappet.imports.parsing.text import is_blank, normalise_label
from tappet.imports.reading.sheet import Cell, HeaderScorer, SheetRow
from tappet.imports.reading.table import Table


@dataclass(frozen=True)
class MappedColumn:
    field: ImportField
    header: str
    index: int


def list_column_cells(rows: Sequence[SheetRow], column_index: int) -> list[Cell]:
    return [cells[column_index] if column_index < len(cells) else "" for _, cells, _ in rows]


def iterate_distinct_cells(
    rows: Sequence[SheetRow], column_index: int, get_key: Callable[[Cell], Cell] | None = None
) -> Iterator[tuple[int, Cell]]:
    """Yield the row number and value of the first cell with each value, or each key, unless it is blank."""
    cells = list_column_cells(rows, column_index)
    seen_keys = set()
    for row, cell, key in zip(rows, cells, map(get_key, cells) if get_key else cells, strict=True):
        if key not in seen_keys:
            seen_keys.add(key)
            if not is_blank(cell):
                yield row.number, cell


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
    return [
        MappedColumn(field, header, table.headers.index(header))
        for field in fields
        if (header := headers.get(field.wire_name))
    ]
