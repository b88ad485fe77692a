from typing import Any
from uuid import UUID

from tappet.change_tracking.change_set import ChangeSet
from tappet.core.schemas import MAX_NAME_LENGTH
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.importer import Importer, find_differences
from tappet.imports.kinds.asset_fields import ASSET_FIELDS, ASSET_TEMPLATE
from tappet.imports.kinds.asset_hierarchy import find_hierarchy_errors, list_ancestry
from tappet.imports.kinds.asset_index import AssetIndex, IndexedAsset, insert_assets
from tappet.imports.kinds.asset_matching import NO_PARENT_REFERENCES, AssetMatcher, get_code_field_name
from tappet.imports.kinds.asset_updates import AssetUpdates
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.text import build_lookup_key, quote_value
from tappet.imports.report import ImportReport

COPIED_FIELD_NAMES = ("name", "location", "model", "serial", "status", "instructions", "safety")


class AssetImporter(Importer):
    fields = ASSET_FIELDS
    template = ASSET_TEMPLATE

    def __init__(self, context: ImportContext, report: ImportReport) -> None:
        super().__init__(context, report)
        self._index = AssetIndex(context)
        self._assets_by_row_number: dict[int, IndexedAsset] = {}
        self._assets_by_external_id: dict[tuple[UUID, str], IndexedAsset] = {}
        # The parent of each new asset, and of each existing asset whose parent changes.
        self._planned_parent_ids: dict[UUID, UUID | None] = {}
        self._new_assets: list[IndexedAsset] = []
        self._updates = AssetUpdates(context)

    def plan_rows(self, rows: list[ParsedRow]) -> None:
        matcher = AssetMatcher(self._index, rows)
        rows = self.report.plan_each_row(rows, lambda row: self._identify_asset(row, matcher))
        rows = self.report.plan_each_row(rows, self._resolve_parent)
        existing_parent_ids = {asset.id: asset.parent_id for asset in self._index.existing_assets.values()}
        hierarchy_errors = find_hierarchy_errors(existing_parent_ids, self._planned_parent_ids)
        for row in rows:
            asset = self._assets_by_row_number[row.number]
            if asset.id in hierarchy_errors:
                self.report.add_error(row.number, "parent", hierarchy_errors[asset.id])
            elif asset.id in existing_parent_ids:
                self._plan_update(row, asset)
            else:
                self._plan_creation(row, asset)

    def stage_records(self, writer: BulkWriter) -> None:
        self._new_assets.sort(key=lambda asset: len(list_ancestry(self._planned_parent_ids, asset.id)))
        insert_assets(writer, self._new_assets, self.context.now)
        self._updates.stage_values(writer)

    def update_records(self, writer: BulkWriter, changes: ChangeSet) -> None:
        self._updates.apply_values(writer, changes)

    def _identify_asset(self, row: ParsedRow, matcher: AssetMatcher) -> None:
        values = row.values
        merge_manufacturer_into_model(values)
        asset = matcher.match_row(row)
        if asset is None:
            asset = self._index.plan_asset(row.site_id, values["name"], values.get(get_code_field_name(row)))
        elif build_lookup_key(asset.name) != build_lookup_key(values["name"]):
            self._index.add_name(asset, values["name"])
        self._assets_by_row_number[row.number] = asset
        if "external_id" in values:
            self._assets_by_external_id[row.site_id, values["external_id"]] = asset

    def _resolve_parent(self, row: ParsedRow) -> None:
        asset = self._assets_by_row_number[row.number]
        parent = None
        if reference := row.values.get("parent"):
            parent = self._assets_by_external_id.get((row.site_id, reference))
            parent = parent or self._index.find_by_reference(row.site_id, reference, "parent")
            if parent is None and reference.lower() not in NO_PARENT_REFERENCES:
                message = (
                    f"{quote_value(reference)} is not an asset at this site or a valid row of this file."
                )
                raise InvalidRowError("parent", message)
        if asset.id not in self._index.existing_assets or (parent and parent.id != asset.parent_id):
            self._planned_parent_ids[asset.id] = parent.id if parent else None

    def _plan_creation(self, row: ParsedRow, asset: IndexedAsset) -> None:
        for name in row.values.keys() & COPIED_FIELD_NAMES:
            setattr(asset, name, row.values[name])
        asset.parent_id = self._planned_parent_ids[asset.id]
        self._new_assets.append(asset)
        self.report.add_action(row, "create")

    def _plan_update(self, row: ParsedRow, asset: IndexedAsset) -> None:
        differences = find_differences(asset, row.values, COPIED_FIELD_NAMES)
        values = {name: row.values[name] for name in differences}
        if asset.id in self._planned_parent_ids:
            old_parent_name = asset.parent_id and self._index.existing_assets[asset.parent_id].name
            differences["parent"] = (old_parent_name, row.values["parent"])
            values["parent_id"] = self._planned_parent_ids[asset.id]
        self._updates.add_values(asset.id, values)
        self.report.add_match(row, differences)


def merge_manufacturer_into_model(values: dict[str, Any]) -> None:
    """An asset has no manufacturer column, so "Grundfos" and "CR 32" become the model "Grundfos CR 32"."""
    manufacturer, model = values.pop("manufacturer", ""), values.get("model", "")
    if not model.lower().startswith(manufacturer.lower()):
        values["model"] = f"{manufacturer} {model}".strip()
        if len(values["model"]) > MAX_NAME_LENGTH:
            message = f"Manufacturer and model together can have at most {MAX_NAME_LENGTH} characters."
            raise InvalidRowError("manufacturer", message)
