from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from tappet.exports.queries import build_record_condition, format_enumeration
from tappet.exports.schemas import ExportFilters
from tappet.models.assets import Asset
from tappet.models.organisations import Site


def select_assets(filters: ExportFilters) -> Select[*tuple[Any, ...]]:
    parent = aliased(Asset)
    return (
        select(
            Asset.name.label("Name"),
            Asset.code.label("Code"),
            Site.name.label("Site"),
            parent.code.label("Parent"),
            Asset.location.label("Location"),
            Asset.model.label("Model"),
            Asset.serial.label("Serial number"),
            format_enumeration(Asset.status).label("Status"),
            Asset.instructions.label("Instructions"),
            Asset.safety.label("Safety"),
        )
        .join_from(Asset, Site, Site.id == Asset.site_id)
        .outerjoin(parent, parent.id == Asset.parent_id)
        .where(build_record_condition(Asset, filters))
        .order_by(Asset.name, Asset.code)
    )
