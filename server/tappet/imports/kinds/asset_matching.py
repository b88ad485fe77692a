from collections import Counter
from collections.abc import Hashable
from functools import cached_property
from uuid import UUID

from tappet.imports.errors import InvalidRowError
from tappet.imports.kinds.asset_index import AssetIndex, IndexedAsset
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.text import build_lookup_key, quote_value

NO_PARENT_REFERENCES = ("0", "none")


def get_code_field_name(row: ParsedRow) -> str:
    return "code" if "code" in row.values else "external_id"


def build_identity(site_id: UUID, *texts: str | None) -> Hashable:
    return (site_id, *map(build_lookup_key, texts))


class AssetMatcher:
    """Decides which existing asset a row describes: by code, or else by its other values."""

    def __init__(self, index: AssetIndex, rows: list[ParsedRow]) -> None:
        self._index = index
        self._first_row_numbers: dict[Hashable, int] = {}
        self._rows = rows

    def match_row(self, row: ParsedRow) -> IndexedAsset | None:
        """Raises InvalidRowError if an earlier row describes the same asset."""
        field_name = get_code_field_name(row)
        if code := row.values.get(field_name):
            asset = self._index.find_by_site_code(row.site_id, code, field_name)
            self._claim_identity(row, build_lookup_key(asset.code if asset else code), field_name)
            return asset
        texts = [row.values.get(name) for name in ("name", "location", "serial", "parent")]
        identity = build_identity(row.site_id, *texts)
        exact_matches = self._candidates.get(identity, [])
        if len(exact_matches) > 1:
            raise InvalidRowError("name", f"This fits {len(exact_matches)} existing assets. Add its code.")
        asset = exact_matches[0] if exact_matches else self._find_by_unique_name(row)
        self._claim_identity(row, asset or identity, "name")
        return asset

    @cached_property
    def _name_counts(self) -> Counter[Hashable]:
        return Counter(build_identity(row.site_id, row.values["name"]) for row in self._rows)

    @cached_property
    def _candidates(self) -> dict[Hashable, list[IndexedAsset]]:
        """The assets that a row without a code can match. One whose code is in the file has its own row."""
        file_codes = {build_lookup_key(row.values.get(get_code_field_name(row))) for row in self._rows}
        candidates: dict[Hashable, list[IndexedAsset]] = {}
        for asset in self._index.existing_assets.values():
            if build_lookup_key(asset.code) not in file_codes:
                for identity in self._list_identities(asset):
                    candidates.setdefault(identity, []).append(asset)
        return candidates

    def _list_parent_references(self, asset: IndexedAsset) -> list[str]:
        parent = self._index.existing_assets[asset.parent_id] if asset.parent_id else None
        return [parent.name, parent.code] if parent else ["", *NO_PARENT_REFERENCES]

    def _list_identities(self, asset: IndexedAsset) -> set[Hashable]:
        return {build_identity(asset.site_id, asset.name)} | {
            build_identity(asset.site_id, asset.name, asset.location, asset.serial, reference)
            for reference in self._list_parent_references(asset)
        }

    def _find_by_unique_name(self, row: ParsedRow) -> IndexedAsset | None:
        """Find the only asset with the row's name, unless the row contradicts what identifies it."""
        name_identity = build_identity(row.site_id, row.values["name"])
        candidates = self._candidates.get(name_identity, [])
        if len(candidates) != 1 or self._name_counts[name_identity] != 1:
            return None
        [asset] = candidates
        known_texts = {
            "location": [asset.location] if asset.location else [],
            "serial": [asset.serial] if asset.serial else [],
            "parent": self._list_parent_references(asset) if asset.parent_id else [],
        }
        has_contradiction = any(
            texts
            and name in row.values
            and build_lookup_key(row.values[name]) not in map(build_lookup_key, texts)
            for name, texts in known_texts.items()
        )
        return None if has_contradiction else asset

    def _claim_identity(self, row: ParsedRow, identity: Hashable, field_name: str) -> None:
        first_row_number = self._first_row_numbers.setdefault(identity, row.number)
        if first_row_number != row.number:
            subject = "This asset" if field_name == "name" else f"Code {quote_value(row.values[field_name])}"
            message = f"{subject} is already in row {first_row_number}. Give each asset its own code."
            raise InvalidRowError(field_name, message)
