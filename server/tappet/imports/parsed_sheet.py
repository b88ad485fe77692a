"""The typed values of a sheet. They depend on no asset, part or work order, so a commit can reuse them."""

import zlib
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json

from tappet.imports.encoded_column import EncodedColumn
from tappet.imports.fields import FieldType, ImportField
from tappet.imports.parsing.checklists import ParsedChecklistItem
from tappet.imports.schemas import ImportPreview

# The field types whose values JSON does not restore by itself.
VALUE_DECODERS: dict[FieldType, Callable[[Any], object]] = {
    "quantity": Decimal,
    "signed_number": Decimal,
    "date": datetime.fromisoformat,
    "due_date": datetime.fromisoformat,
    "checklist": lambda items: list(map(ParsedChecklistItem._make, items)),
}


class RowError(NamedTuple):
    row_number: int
    column_name: str | None
    message: str


@dataclass(slots=True)
class ParsedRow:
    number: int
    site_id: UUID
    # By ImportField.name. A blank cell has no entry.
    values: dict[str, Any]


class ParsedSheet(BaseModel):
    # Describes the table. Its counts, samples and errors are empty.
    preview: ImportPreview
    row_numbers: list[int]
    site_ids: EncodedColumn[UUID]
    # By ImportField.name. A blank or invalid cell is None.
    columns: dict[str, EncodedColumn[Any]]
    errors: list[RowError]

    def iterate_valid_rows(self) -> Iterator[ParsedRow]:
        invalid_row_numbers = {error.row_number for error in self.errors}
        names = list(self.columns)
        rows = zip(*(column.iterate_row_values() for column in self.columns.values()), strict=True)
        for number, site_id, row in zip(
            self.row_numbers, self.site_ids.iterate_row_values(), rows, strict=True
        ):
            if number not in invalid_row_numbers:
                values = {name: value for name, value in zip(names, row, strict=False) if value is not None}
                yield ParsedRow(number, site_id, values)


def serialise_parsed_sheet(sheet: ParsedSheet) -> bytes:
    return zlib.compress(to_json(sheet), level=1)


def deserialise_parsed_sheet(data: bytes, fields: Sequence[ImportField]) -> ParsedSheet:
    sheet = ParsedSheet.model_validate_json(zlib.decompress(data))
    for field in fields:
        if (column := sheet.columns.get(field.name)) and (decode := VALUE_DECODERS.get(field.type)):
            column.values[:] = [None if value is None else decode(value) for value in column.values]
    return sheet
