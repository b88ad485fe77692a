"""The typed values of a sheet. They depend on no asset, part or work order, so a commit can reuse them."""

import zlib
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import from_json, to_json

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

    def take_valid_rows(self) -> list[ParsedRow]:
        """Clear self.columns, so that the values are not in memory twice."""
        row_values: list[dict[str, Any]] = [{} for _ in self.row_numbers]
        for name in list(self.columns):
            for values, value in zip(row_values, self.columns.pop(name).iterate_row_values(), strict=True):
                if value is not None:
                    values[name] = value
        rows = map(ParsedRow, self.row_numbers, self.site_ids.iterate_row_values(), row_values)
        invalid_row_numbers = {error.row_number for error in self.errors}
        return [row for row in rows if row.number not in invalid_row_numbers]


def serialise_parsed_sheet(sheet: ParsedSheet) -> bytes:
    return zlib.compress(to_json(sheet), level=1)


def deserialise_parsed_sheet(data: bytes, fields: Sequence[ImportField]) -> ParsedSheet:
    sheet = ParsedSheet.model_validate(from_json(zlib.decompress(data), cache_strings=False))
    for field in fields:
        if (column := sheet.columns.get(field.name)) and (decode := VALUE_DECODERS.get(field.type)):
            column.values[:] = [None if value is None else decode(value) for value in column.values]
    return sheet
