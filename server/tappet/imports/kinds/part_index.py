from collections import defaultdict
from dataclasses import dataclass, fields
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from tappet.imports.bulk_copy import generate_ids
from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.text import build_lookup_key, quote_value
from tappet.imports.queries import stream_rows
from tappet.models.inventory import Part


@dataclass(slots=True)
class IndexedPart:
    """The columns of an existing or planned part that imports read and write."""

    id: UUID
    name: str
    sku: str
    unit: str = "each"
    min_qty: Decimal = Decimal(0)
    unit_cost: Decimal | None = None
    erp_id: str | None = None
    is_archived: bool = False


COLUMN_NAMES = [field.name for field in fields(IndexedPart)]


def get_sku(row: ParsedRow) -> str | None:
    return row.values.get("sku") or row.values.get("external_id")


class PartIndex:
    """Finds the part that a row describes: by SKU, or by name if the row has none."""

    def __init__(self, context: ImportContext, rows: list[ParsedRow]) -> None:
        query = select(*(getattr(Part, name) for name in COLUMN_NAMES)).where(
            Part.org_id == context.job.org_id
        )
        parts = (IndexedPart(*values) for values in stream_rows(context.session, query))
        self._new_ids = generate_ids()
        self._parts_by_sku = {build_lookup_key(part.sku): part for part in parts}
        self._parts_by_name: defaultdict[str, list[IndexedPart]] = defaultdict(list)
        if not all(map(get_sku, rows)):
            self._index_names(rows)

    def _index_names(self, rows: list[ParsedRow]) -> None:
        # A part whose SKU is in the file belongs to that row.
        file_skus = {build_lookup_key(get_sku(row)) for row in rows}
        for sku_key, part in self._parts_by_sku.items():
            if sku_key not in file_skus:
                self._parts_by_name[build_lookup_key(part.name)].append(part)

    def find_part(self, row: ParsedRow) -> IndexedPart | None:
        if sku := get_sku(row):
            return self._parts_by_sku.get(build_lookup_key(sku))
        name = row.values["name"]
        parts = self._parts_by_name.get(build_lookup_key(name), [])
        if len(parts) > 1:
            raise InvalidRowError("name", f"{len(parts)} parts are named {quote_value(name)}. Add its SKU.")
        return parts[0] if parts else None

    def plan_part(self, row: ParsedRow) -> IndexedPart:
        part_id, sku = next(self._new_ids), get_sku(row)
        values = {name: row.values[name] for name in COLUMN_NAMES if name in row.values}
        values["sku"] = sku or f"P-{part_id.hex[-10:].upper()}"
        part = IndexedPart(part_id, **values)
        self._parts_by_sku[build_lookup_key(part.sku)] = part
        if sku is None:
            self._parts_by_name[build_lookup_key(part.name)].append(part)
        return part
