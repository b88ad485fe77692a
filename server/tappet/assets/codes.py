from urllib.parse import quote
from uuid import UUID

from sqlalchemy import exists, func, literal_column, or_, select

from tappet.assets.errors import DuplicateCodeError
from tappet.change_tracking.change_set import ChangeSet
from tappet.models.assets import Asset


def build_scan_link(org_id: UUID, code: str) -> str:
    return f"tappet://scan?orgId={org_id}&code={quote(code, safe='')}"


def derive_code(asset_id: UUID) -> str:
    """Derive a short code from asset_id, as a device does for an asset that it creates offline."""
    return f"{asset_id.hex[:4]}-{asset_id.hex[4:8]}".upper()


def generate_code(changes: ChangeSet, asset_id: UUID) -> str:
    """Return the derived code, extended with more of asset_id if another asset has it."""
    code = derive_code(asset_id)
    return f"{code}-{asset_id.hex[-4:].upper()}" if is_code_taken(changes, code, asset_id=asset_id) else code


def require_unused_code(changes: ChangeSet, code: str, *, asset_id: UUID) -> None:
    if is_code_taken(changes, code, asset_id=asset_id):
        message = f"Code {code!r} is the current or a previous code of another asset"
        raise DuplicateCodeError(message, fields={"code": message})


def is_code_taken(changes: ChangeSet, code: str, *, asset_id: UUID) -> bool:
    """Tell whether code, ignoring case, is a current or previous code of an asset other than asset_id."""
    other_asset = exists().where(Asset.org_id == changes.org_id, Asset.id != asset_id)
    previous_code = func.unnest(Asset.previous_codes).column_valued()
    is_current_code = other_asset.where(func.lower(Asset.code) == func.lower(code))
    is_previous_code = other_asset.where(
        # The literal lets a prepared statement use the partial index ix_assets_with_previous_codes.
        Asset.previous_codes != literal_column("'{}'"),
        select(previous_code).where(func.lower(previous_code) == func.lower(code)).exists(),
    )
    return bool(changes.session.scalar(select(or_(is_current_code, is_previous_code))))
