from typing import Any
from uuid import UUID

from tappet.change_tracking.change_set import ChangeSet
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.importer import Importer, find_differences
from tappet.imports.kinds.part_fields import PART_FIELDS, PART_TEMPLATE
from tappet.imports.kinds.part_index import COLUMN_NAMES, IndexedPart, PartIndex, get_sku
from tappet.imports.kinds.stock import StockPlan
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.text import quote_value
from tappet.imports.report import ImportReport
from tappet.inventory.ledger import StockKey
from tappet.models.inventory import Part

UPDATED_FIELD_NAMES = ("name", "unit", "min_qty", "unit_cost", "erp_id", "is_archived")


class PartImporter(Importer):
    """A row describes a part and its stock at one site, so a part can have one row per site."""

    fields = PART_FIELDS
    template = PART_TEMPLATE
    records_per_row = 3

    def __init__(self, context: ImportContext, report: ImportReport) -> None:
        super().__init__(context, report)
        self._stock = StockPlan(context)
        self._row_numbers_by_part: dict[UUID, int] = {}
        self._row_numbers_by_stock_key: dict[StockKey, int] = {}
        self._new_parts: dict[UUID, IndexedPart] = {}
        self._part_updates: dict[UUID, dict[str, Any]] = {}

    def plan_rows(self, rows: list[ParsedRow]) -> None:
        index = PartIndex(self.context, rows)
        self.report.plan_each_row(rows, lambda row: self._plan_row(row, index))

    def stage_records(self, writer: BulkWriter) -> None:
        rows = ({name: getattr(part, name) for name in COLUMN_NAMES} for part in self._new_parts.values())
        writer.insert_records(Part, rows)
        writer.stage_updates(Part, self._part_updates)
        self._stock.stage_changes(writer)

    def update_records(self, writer: BulkWriter, changes: ChangeSet) -> None:
        self._stock.complete_changes(writer)
        writer.apply_updates()

    def _plan_row(self, row: ParsedRow, index: PartIndex) -> None:
        part = index.find_part(row)
        if part is None:
            part = index.plan_part(row)
            self._new_parts[part.id] = part
            if get_sku(row) is None:
                self.report.add_row_note("A part without a SKU gets a generated one")
        elif part.id in self._row_numbers_by_part:
            self._validate_repeated_part(row, part)
        self._row_numbers_by_part.setdefault(part.id, row.number)
        stock_key = StockKey(part.id, row.site_id)
        self._row_numbers_by_stock_key[stock_key] = row.number

        if part.id in self._new_parts:
            self._stock.plan_new_part(stock_key, row.values)
            self.report.add_action(row, "create")
        else:
            self._plan_update(row, part, stock_key)

    def _validate_repeated_part(self, row: ParsedRow, part: IndexedPart) -> None:
        sku = get_sku(row)
        subject = quote_value(sku or part.name)
        if same_site_row_number := self._row_numbers_by_stock_key.get(StockKey(part.id, row.site_id)):
            message = f"{subject} is already in row {same_site_row_number}. List a part once for each site."
            raise InvalidRowError("sku" if sku else "name", message)
        if differences := find_differences(part, row.values, UPDATED_FIELD_NAMES):
            message = f"Row {self._row_numbers_by_part[part.id]} has another value for {subject}."
            raise InvalidRowError(next(iter(differences)), message)

    def _plan_update(self, row: ParsedRow, part: IndexedPart, stock_key: StockKey) -> None:
        part_differences = find_differences(part, row.values, UPDATED_FIELD_NAMES)
        stock_differences = self._stock.plan_existing_part(stock_key, row.values)
        for name in part_differences:
            setattr(part, name, row.values[name])
            self._part_updates.setdefault(part.id, {})[name] = row.values[name]
        if "qty" in stock_differences:
            self.report.add_row_note("The quantity in the file replaces the quantity on hand")
            if self._stock.get_taken_qty(stock_key):
                self.report.add_row_note("Parts taken for unfinished work are added to the file’s quantity")
        self.report.add_match(row, part_differences | stock_differences)
