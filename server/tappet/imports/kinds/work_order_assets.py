import re
from collections.abc import Hashable

from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.kinds.asset_index import AssetIndex, IndexedAsset
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.text import quote_value

# In the order of preference for naming a new asset.
ASSET_FIELD_NAMES = ("asset", "asset_code", "asset_external_id")
CODE_PATTERN = re.compile(r"\S*\d\S*")


class WorkOrderAssets:
    """Finds the asset that a work order row names, or plans it."""

    def __init__(self, context: ImportContext) -> None:
        self.new_assets: list[IndexedAsset] = []
        self._index = AssetIndex(context)
        self._external_ids: dict[IndexedAsset, str] = {}
        self._found_assets: dict[Hashable, IndexedAsset | None] = {}
        self._can_create = context.options.create_missing_assets

    def resolve_asset(self, row: ParsedRow) -> IndexedAsset | None:
        """Returns None if row names no asset."""
        key = (row.site_id, *map(row.values.get, ASSET_FIELD_NAMES))
        if (asset := self._found_assets.get(key)) is None:
            asset = self._found_assets[key] = self._find_asset(row)
        return asset or self._plan_missing_asset(row)

    def _find_asset(self, row: ParsedRow) -> IndexedAsset | None:
        values, index = row.values, self._index
        if "asset_code" in values:
            return index.find_by_site_code(row.site_id, values["asset_code"], "asset_code")
        external_id = values.get("asset_external_id")
        asset = index.find_by_code(external_id) if external_id else None
        if asset and asset.site_id == row.site_id:
            return asset
        reference = values.get("asset", external_id)
        if reference is None:
            return None
        # Two rows with one name but different ids are different assets.
        if external_id:
            planned_ids = [
                self._external_ids.get(asset) for asset in index.list_by_name(row.site_id, reference)
            ]
            if any(planned_ids) and external_id not in planned_ids:
                return None
        return index.find_by_reference(row.site_id, reference, "asset")

    def _plan_missing_asset(self, row: ParsedRow) -> IndexedAsset | None:
        field_name = next((name for name in ASSET_FIELD_NAMES if name in row.values), None)
        if field_name is None:
            return None
        name = row.values[field_name]
        if not self._can_create:
            raise InvalidRowError(field_name, f"{quote_value(name)} is not an asset at this site.")
        external_id = row.values.get("asset_external_id")
        code = row.values.get("asset_code") or external_id or (name if CODE_PATTERN.fullmatch(name) else None)
        asset = self._index.plan_asset(row.site_id, name, code)
        if external_id:
            self._external_ids[asset] = external_id
        self.new_assets.append(asset)
        # Its name or code can change what an earlier reference means.
        self._found_assets.clear()
        return asset
