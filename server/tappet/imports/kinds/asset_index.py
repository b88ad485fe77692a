from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, fields
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from tappet.assets.codes import derive_code
from tappet.assets.service import compute_outages
from tappet.core.schemas import format_timestamp
from tappet.imports.bulk_copy import generate_ids
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.parsing.text import build_lookup_key, quote_value
from tappet.imports.queries import stream_rows
from tappet.models.assets import Asset, AssetStatus


@dataclass(slots=True, eq=False)
class IndexedAsset:
    """The columns of an existing or planned asset that imports read and write."""

    id: UUID
    site_id: UUID
    name: str
    code: str
    parent_id: UUID | None = None
    location: str | None = None
    model: str | None = None
    serial: str | None = None
    status: AssetStatus = "running"
    instructions: str = ""
    safety: str = ""


COLUMN_NAMES = [field.name for field in fields(IndexedAsset)]


class AssetIndex:
    """Finds the organisation's assets, and those that an import plans, by code or by name."""

    def __init__(self, context: ImportContext) -> None:
        self.existing_assets: dict[UUID, IndexedAsset] = {}
        self._new_ids = generate_ids()
        self._assets_by_code: dict[str, IndexedAsset] = {}
        self._assets_by_name: defaultdict[tuple[UUID, str], list[IndexedAsset]] = defaultdict(list)
        query = select(Asset.previous_codes, *(getattr(Asset, name) for name in COLUMN_NAMES))
        for previous_codes, *values in stream_rows(
            context.session, query.where(Asset.org_id == context.job.org_id)
        ):
            asset = IndexedAsset(*values)
            self.existing_assets[asset.id] = asset
            self.add_asset(asset)
            for code in previous_codes:
                self._assets_by_code[build_lookup_key(code)] = asset

    def add_asset(self, asset: IndexedAsset) -> None:
        self._assets_by_code[build_lookup_key(asset.code)] = asset
        self.add_name(asset, asset.name)

    def add_name(self, asset: IndexedAsset, name: str) -> None:
        self._assets_by_name[asset.site_id, build_lookup_key(name)].append(asset)

    def plan_asset(self, site_id: UUID, name: str, code: str | None) -> IndexedAsset:
        """Add a new asset. It gets a generated code if code is None or taken."""
        while code is None or self.find_by_code(code):
            code = derive_code(uuid4())
        asset = IndexedAsset(next(self._new_ids), site_id, name, code)
        self.add_asset(asset)
        return asset

    def find_by_code(self, code: str) -> IndexedAsset | None:
        return self._assets_by_code.get(build_lookup_key(code))

    def list_by_name(self, site_id: UUID, name: str) -> list[IndexedAsset]:
        return self._assets_by_name.get((site_id, build_lookup_key(name)), [])

    def find_by_site_code(self, site_id: UUID, code: str, field_name: str) -> IndexedAsset | None:
        """Raises InvalidRowError for field_name if code belongs to an asset at another site."""
        asset = self.find_by_code(code)
        if asset and asset.site_id != site_id:
            raise InvalidRowError(field_name, f"{quote_value(code)} is the code of an asset at another site.")
        return asset

    def find_by_reference(self, site_id: UUID, reference: str, field_name: str) -> IndexedAsset | None:
        """Find an asset at site_id by code, then by name. Raises InvalidRowError if it is ambiguous."""
        asset = self.find_by_code(reference)
        if asset and asset.site_id == site_id:
            return asset
        named_assets = self.list_by_name(site_id, reference)
        if len(named_assets) > 1:
            message = f"{len(named_assets)} assets are named {quote_value(reference)}. Use its code instead."
            raise InvalidRowError(field_name, message)
        return named_assets[0] if named_assets else self.find_by_site_code(site_id, reference, field_name)


def insert_assets(writer: BulkWriter, assets: Iterable[IndexedAsset], now: datetime) -> None:
    """Insert assets, in which every parent precedes its children."""
    timestamp = format_timestamp(now)
    rows = (
        {
            **{name: getattr(asset, name) for name in COLUMN_NAMES},
            "outages": compute_outages([], asset.status, timestamp),
        }
        for asset in assets
    )
    writer.insert_records(Asset, rows, created_at=now)
