from typing import Any

from sqlalchemy import Integer, Select, case, cast, column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB

from tappet.exports.queries import (
    build_period_condition,
    build_record_condition,
    convert_to_site_time,
    format_enumeration,
)
from tappet.exports.schemas import ExportFilters
from tappet.models.inspections import InspectionRun
from tappet.models.organisations import Site
from tappet.models.work_orders import WorkOrder


def select_inspection_runs(filters: ExportFilters) -> Select[*tuple[Any, ...]]:
    """Select one row per item of each run."""
    results = (
        func.jsonb_array_elements(InspectionRun.results)
        .table_valued(column("entry", JSONB), with_ordinality="position")
        .render_derived()
    )
    entry = results.c.entry
    item = InspectionRun.items[cast(results.c.position - 1, Integer)]
    return (
        select(
            convert_to_site_time(InspectionRun.at).label("Date"),
            InspectionRun.template_name.label("Inspection"),
            InspectionRun.site_name.label("Site"),
            InspectionRun.asset_name.label("Asset"),
            InspectionRun.asset_code.label("Asset code"),
            InspectionRun.by_user_name.label("Inspector"),
            format_enumeration(InspectionRun.result).label("Result"),
            item["label"].astext.label("Item"),
            case((item["type"].astext.in_(["number", "text"]), entry["value"])).label("Answer"),
            item["unit"].astext.label("Unit"),
            case((entry["isFailed"].as_boolean(), "Fail"), else_="Pass").label("Item result"),
            entry["comment"].astext.label("Comment"),
            WorkOrder.number.label("Follow-up work order"),
            convert_to_site_time(InspectionRun.voided_at).label("Voided on"),
            InspectionRun.void_reason.label("Void reason"),
        )
        .join_from(InspectionRun, Site, Site.id == InspectionRun.site_id)
        .join(results, true())
        .outerjoin(WorkOrder, WorkOrder.id == InspectionRun.follow_up_work_order_id)
        .where(
            build_record_condition(InspectionRun, filters), build_period_condition(InspectionRun.at, filters)
        )
        .order_by(InspectionRun.at, InspectionRun.id, results.c.position)
    )
