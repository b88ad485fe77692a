"""The parts that export queries share. A query's column labels are the file's headers."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, and_, any_, case, func, literal, true
from sqlalchemy.dialects.postgresql import ARRAY

from tappet.change_tracking.scope import ACTOR_ORG_ID, build_site_scope
from tappet.exports.schemas import ExportFilters
from tappet.models.base import SiteRecord, SyncedRecord
from tappet.models.organisations import Site

Expression = SQLColumnExpression[Any]


def build_list_condition(column: Expression, accepted_values: Sequence[object]) -> ColumnElement[bool]:
    return column.in_(set(accepted_values)) if accepted_values else true()


def build_record_condition(model: type[SyncedRecord], filters: ExportFilters) -> ColumnElement[bool]:
    """Select the rows of model that the actor can read and that match filters.ids and filters.site_ids."""
    condition = model.org_id == ACTOR_ORG_ID
    if filters.ids is not None:
        condition &= model.id == any_(literal(filters.ids, ARRAY(Uuid())))
    if issubclass(model, SiteRecord):
        condition &= build_site_scope(model.site_id) & build_list_condition(model.site_id, filters.site_ids)
    return condition


def build_period_condition(timestamp: Expression, filters: ExportFilters) -> ColumnElement[bool]:
    return and_(
        timestamp >= filters.start_at if filters.start_at else true(),
        timestamp < filters.end_at if filters.end_at else true(),
    )


def convert_to_site_time(timestamp: Expression) -> ColumnElement[Any]:
    return func.timezone(Site.timezone, func.date_trunc("second", timestamp))


def format_enumeration(value: Expression) -> ColumnElement[Any]:
    """Format "in_progress" as "In Progress"."""
    return func.initcap(func.replace(value, "_", " "))


def format_boolean(value: Expression) -> ColumnElement[Any]:
    return case((value.is_(True), "Yes"), else_="No")
