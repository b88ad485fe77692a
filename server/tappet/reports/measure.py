from dataclasses import dataclass, replace
from typing import Any

from sqlalchemy import Select, Text, Uuid, cast, func, null, select, union_all

from tappet.models.work_orders import WorkOrder
from tappet.reports.scope import Column, ReportScope

NO_ID = cast(null(), Uuid)
NO_TEXT = cast(null(), Text)
NO_GROUP_KEY = "none"
COMBINED_COLUMN_NAMES = (
    "value",
    "occurred_at",
    "work_order_id",
    "site_id",
    "asset_id",
    "member_id",
    "category",
)


@dataclass(frozen=True)
class Measure:
    """The rows that contribute to a figure. The default columns describe a work order.

    A figure aggregates these rows and its record list shows them, so the two cannot disagree.
    """

    value: Column
    occurred_at: Column
    conditions: list[Column]
    work_order_id: Column = WorkOrder.id.expression
    site_id: Column = WorkOrder.site_id.expression
    asset_id: Column = WorkOrder.asset_id.expression
    member_id: Column = NO_ID
    category: Column = NO_TEXT
    group_key: Column = WorkOrder.asset_id.expression
    inspection_run_id: Column = NO_ID
    # The title of a row that has no work order.
    own_title: Column = NO_TEXT
    # False for a measure of the present state, which ignores the report's dates.
    has_period: bool = True

    def select_rows(self, scope: ReportScope, *columns: Column) -> Select[*tuple[Any, ...]]:
        """Select columns, or aggregates, from the rows within scope."""
        if self.has_period:
            scope_condition = scope.build_period_condition(self.site_id, self.occurred_at)
        else:
            scope_condition = self.site_id.in_(scope.site_ids)
        return select(*columns).where(scope_condition, *self.conditions)

    def restrict_rows(self, *conditions: Column) -> "Measure":
        return replace(self, conditions=[*self.conditions, *conditions])

    def label_columns(self, *names: str) -> list[Column]:
        return [getattr(self, name).label(name) for name in names]


def combine_measures(*measures: Measure) -> Measure:
    """Concatenate the rows of measures, grouped by asset."""
    rows = union_all(
        *(
            select(*measure.label_columns(*COMBINED_COLUMN_NAMES)).where(*measure.conditions)
            for measure in measures
        )
    ).subquery()
    columns: dict[str, Any] = dict(rows.c.items())
    return Measure(**columns, conditions=[], group_key=rows.c.asset_id)


def format_group_key(group_key: Column) -> Column:
    return func.coalesce(cast(group_key, Text), NO_GROUP_KEY)
