from typing import Any

from sqlalchemy import Select, select

from tappet.change_tracking.scope import build_site_scope
from tappet.exports.queries import (
    build_list_condition,
    build_period_condition,
    build_record_condition,
    convert_to_site_time,
    format_boolean,
    format_enumeration,
)
from tappet.exports.schemas import ExportFilters
from tappet.models.inventory import Part, StockLevel, StockMovement
from tappet.models.organisations import Member, Site


def select_parts(filters: ExportFilters) -> Select[*tuple[Any, ...]]:
    """Select one row per part and stocking site, and one row without a site for a part that has none."""
    # Stock at other sites is readable but cannot be imported again, so it is only exported on request.
    site_id = StockLevel.site_id
    site_condition = site_id.in_(filters.site_ids) if filters.site_ids else build_site_scope(site_id)
    level_condition = StockLevel.is_stocked & site_condition
    return (
        select(
            Part.name.label("Name"),
            Part.sku.label("SKU"),
            Site.name.label("Site"),
            StockLevel.qty.label("Quantity"),
            Part.unit.label("Unit"),
            Part.min_qty.label("Minimum quantity"),
            Part.unit_cost.label("Unit cost"),
            StockLevel.bin_location.label("Bin"),
            Part.erp_id.label("ERP ID"),
            format_boolean(Part.is_archived).label("Archived"),
        )
        .outerjoin_from(Part, StockLevel, (StockLevel.part_id == Part.id) & level_condition)
        .outerjoin(Site, Site.id == StockLevel.site_id)
        .where(build_record_condition(Part, filters))
        .order_by(Part.name, Part.sku, Site.name)
    )


def select_stock_movements(filters: ExportFilters) -> Select[*tuple[Any, ...]]:
    return (
        select(
            convert_to_site_time(StockMovement.occurred_at).label("Date"),
            Part.name.label("Part"),
            Part.sku.label("SKU"),
            Site.name.label("Site"),
            StockMovement.delta.label("Change"),
            StockMovement.balance.label("Balance"),
            Part.unit.label("Unit"),
            format_enumeration(StockMovement.reason).label("Reason"),
            StockMovement.note.label("Note"),
            StockMovement.work_order_number.label("Work order"),
            Member.display_name.label("By"),
        )
        .join_from(StockMovement, Part, Part.id == StockMovement.part_id)
        .join(Site, Site.id == StockMovement.site_id)
        .join(Member, Member.id == StockMovement.user_id)
        .where(
            build_record_condition(StockMovement, filters),
            build_list_condition(StockMovement.part_id, filters.part_ids),
            build_period_condition(StockMovement.occurred_at, filters),
        )
        .order_by(StockMovement.change_sequence)
    )
