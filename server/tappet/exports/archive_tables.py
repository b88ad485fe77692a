"""The tables in an organisation's archive. Credentials and derived data are left out by not being listed."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, cast, func, select

from tappet.models.accounts import Account
from tappet.models.base import Base

ORGANISATION_TABLE_NAMES = (
    "organisations",
    "sites",
    "members",
    "teams",
    "assets",
    "work_orders",
    "work_order_deletions",
    "work_requests",
    "parts",
    "stock_levels",
    "stock_movements",
    "inspection_templates",
    "inspection_runs",
    "missed_inspections",
    "schedules",
    "schedule_occurrences",
    "meters",
)
PARENT_TABLE_NAMES = {
    "asset_documents": "assets",
    "checklist_items": "work_orders",
    "activity_entries": "work_orders",
    "attachments": "work_orders",
    "time_entries": "work_orders",
    "part_usages": "work_orders",
    "inspection_template_versions": "inspection_templates",
    "schedule_targets": "schedules",
    "meter_readings": "meters",
    "media_links": "media",
}
INTERNAL_COLUMN_NAMES = {
    "org_id",
    "change_sequence",
    "last_change_sequence",
    "field_timestamps",
    "import_key",
    "work_order_site_id",
    "work_order_asset_id",
    "work_order_type",
    "work_order_completed_at",
}


def select_json_rows(table_name: str, org_id: UUID) -> Select[str]:
    table = Base.metadata.tables[table_name]
    owner = Base.metadata.tables[PARENT_TABLE_NAMES.get(table_name, table_name)]
    columns: list[ColumnElement[Any]] = [
        column for column in table.c if column.name not in INTERNAL_COLUMN_NAMES
    ]
    if table_name == "members":
        columns.append(select(Account.email).where(Account.user_id == table.c.id).label("email"))
    source = table if owner is table else table.join(owner)
    rows = select(*columns).select_from(source).where(owner.c.org_id == org_id).subquery()
    return select(cast(func.row_to_json(rows.table_valued()), Text))


def iterate_table_queries(org_id: UUID) -> Iterator[tuple[str, Select[str]]]:
    for table_name in (*ORGANISATION_TABLE_NAMES, *PARENT_TABLE_NAMES):
        yield table_name, select_json_rows(table_name, org_id)
