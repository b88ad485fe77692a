from typing import Any

from sqlalchemy import ColumnElement, Select, and_, any_, case, func, literal, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tappet.exports.checklist_notation import DONE_PREFIX, MANDATORY_SUFFIX, PENDING_PREFIX
from tappet.exports.queries import (
    build_list_condition,
    build_period_condition,
    build_record_condition,
    convert_to_site_time,
    format_boolean,
    format_enumeration,
)
from tappet.exports.schemas import ExportFilters
from tappet.models.assets import Asset
from tappet.models.organisations import Member, Site
from tappet.models.work_orders import ChecklistItem, WorkOrder

ASSIGNEE_NAMES = select(
    func.string_agg(Member.display_name, aggregate_order_by(literal("; "), Member.display_name))
).where(Member.id == any_(WorkOrder.assignee_ids))
COMPLETED_BY_NAME = select(Member.display_name).where(Member.id == WorkOrder.completed_by)
CHECKLIST_LINE = func.concat(
    case((ChecklistItem.done, DONE_PREFIX), else_=PENDING_PREFIX),
    func.replace(ChecklistItem.text, "\n", " "),
    case((ChecklistItem.mandatory, MANDATORY_SUFFIX)),
)
CHECKLIST_TEXT = select(
    func.string_agg(CHECKLIST_LINE, aggregate_order_by(literal("\n"), ChecklistItem.order, ChecklistItem.id))
).where(ChecklistItem.work_order_id == WorkOrder.id)
SEARCH_TEXT = func.concat_ws(
    " ",
    func.concat("#", WorkOrder.number),
    WorkOrder.title,
    WorkOrder.description,
    WorkOrder.completion_notes,
    Asset.name,
    Asset.code,
)


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match every word of query, ignoring case and accents, as the app's list does."""
    text = func.lower(func.unaccent(SEARCH_TEXT))
    return and_(true(), *(func.strpos(text, func.lower(func.unaccent(term))) > 0 for term in query.split()))


def select_work_orders(filters: ExportFilters) -> Select[*tuple[Any, ...]]:
    return (
        select(
            WorkOrder.number.label("Number"),
            WorkOrder.title.label("Title"),
            format_enumeration(WorkOrder.status).label("Status"),
            format_enumeration(WorkOrder.priority).label("Priority"),
            format_enumeration(WorkOrder.type).label("Type"),
            Site.name.label("Site"),
            Asset.name.label("Asset"),
            Asset.code.label("Asset code"),
            WorkOrder.description.label("Description"),
            ASSIGNEE_NAMES.label("Assigned to"),
            convert_to_site_time(WorkOrder.created_at).label("Created on"),
            convert_to_site_time(WorkOrder.due_at).label("Due date"),
            convert_to_site_time(WorkOrder.started_at).label("Started on"),
            convert_to_site_time(WorkOrder.completed_at).label("Completed on"),
            COMPLETED_BY_NAME.label("Completed by"),
            WorkOrder.completion_notes.label("Completion notes"),
            format_boolean(WorkOrder.is_failure).label("Failure"),
            WorkOrder.downtime_minutes.label("Downtime (minutes)"),
            WorkOrder.estimated_minutes.label("Estimate (minutes)"),
            WorkOrder.imported_cost.label("Imported cost"),
            CHECKLIST_TEXT.label("Checklist"),
        )
        .join_from(WorkOrder, Site, Site.id == WorkOrder.site_id)
        .outerjoin(Asset, Asset.id == WorkOrder.asset_id)
        .where(
            build_record_condition(WorkOrder, filters),
            build_list_condition(WorkOrder.status, filters.statuses),
            build_list_condition(WorkOrder.priority, filters.priorities),
            WorkOrder.assignee_ids.overlap(filters.assignee_ids) if filters.assignee_ids else true(),
            build_period_condition(WorkOrder.created_at, filters)
            | build_period_condition(WorkOrder.completed_at, filters),
            build_search_condition(filters.query),
        )
        .order_by(WorkOrder.number)
    )
