"""Copy work order columns to child rows, and index the rows that reports read"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CHILD_TABLE_NAMES = ("time_entries", "part_usages", "schedule_occurrences")
COPIED_COLUMN_TYPES = {
    "work_order_site_id": sa.Uuid(),
    "work_order_asset_id": sa.Uuid(),
    "work_order_type": sa.Text(),
    "work_order_completed_at": sa.DateTime(timezone=True),
}
# The table, the time column and the included columns of each index.
CHILD_INDEXES = (
    ("time_entries", "started_at", ["ended_at", "user_id", "work_order_type"]),
    ("time_entries", "work_order_completed_at", ["started_at", "ended_at", "work_order_asset_id"]),
    ("part_usages", "work_order_completed_at", ["qty", "unit_cost", "work_order_asset_id"]),
)
WORK_ORDER_TIME_COLUMNS = ("created_at", "completed_at")

CREATE_FUNCTIONS = """
CREATE FUNCTION copy_from_work_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT site_id, asset_id, type, completed_at
    INTO NEW.work_order_site_id, NEW.work_order_asset_id, NEW.work_order_type, NEW.work_order_completed_at
    FROM work_orders WHERE id = NEW.work_order_id;
    RETURN NEW;
END $$;

CREATE FUNCTION copy_to_child_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE time_entries
    SET (work_order_site_id, work_order_asset_id, work_order_type, work_order_completed_at)
        = (NEW.site_id, NEW.asset_id, NEW.type, NEW.completed_at)
    WHERE work_order_id = NEW.id;
    UPDATE part_usages
    SET (work_order_site_id, work_order_asset_id, work_order_type, work_order_completed_at)
        = (NEW.site_id, NEW.asset_id, NEW.type, NEW.completed_at)
    WHERE work_order_id = NEW.id;
    UPDATE schedule_occurrences
    SET (work_order_site_id, work_order_asset_id, work_order_type, work_order_completed_at)
        = (NEW.site_id, NEW.asset_id, NEW.type, NEW.completed_at)
    WHERE work_order_id = NEW.id;
    RETURN NULL;
END $$
"""
CREATE_WORK_ORDER_TRIGGER = """
CREATE TRIGGER copy_to_child_rows AFTER UPDATE OF site_id, asset_id, type, completed_at ON work_orders
FOR EACH ROW
WHEN ((OLD.site_id, OLD.asset_id, OLD.type, OLD.completed_at)
      IS DISTINCT FROM (NEW.site_id, NEW.asset_id, NEW.type, NEW.completed_at))
EXECUTE FUNCTION copy_to_child_rows()
"""
CREATE_CHILD_TRIGGER = """
CREATE TRIGGER copy_from_work_order BEFORE INSERT ON {table_name}
FOR EACH ROW WHEN (NEW.work_order_site_id IS NULL)
EXECUTE FUNCTION copy_from_work_order()
"""
FILL_CHILD_ROWS = """
UPDATE {table_name}
SET (work_order_site_id, work_order_asset_id, work_order_type, work_order_completed_at)
    = (work_orders.site_id, work_orders.asset_id, work_orders.type, work_orders.completed_at)
FROM work_orders WHERE work_orders.id = work_order_id
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTIONS)
    op.execute(CREATE_WORK_ORDER_TRIGGER)
    for table_name in CHILD_TABLE_NAMES:
        for column_name, column_type in COPIED_COLUMN_TYPES.items():
            op.add_column(table_name, sa.Column(column_name, column_type))
        op.execute(FILL_CHILD_ROWS.format(table_name=table_name))
        op.execute(CREATE_CHILD_TRIGGER.format(table_name=table_name))
        op.execute(f"ANALYZE {table_name}")
    for table_name, column_name, included_columns in CHILD_INDEXES:
        op.create_index(
            None, table_name, ["work_order_site_id", column_name], postgresql_include=included_columns
        )
    replace_work_order_time_indexes(included_columns=["site_id"])
    op.create_index(
        "ix_work_orders_with_failure_or_cost",
        "work_orders",
        ["org_id", "completed_at"],
        postgresql_include=[
            "site_id",
            "asset_id",
            "started_at",
            "is_failure",
            "downtime_minutes",
            "imported_cost",
        ],
        postgresql_where="is_failure OR downtime_minutes IS NOT NULL OR imported_cost IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index("ix_work_orders_with_failure_or_cost")
    replace_work_order_time_indexes(included_columns=[])
    # CASCADE drops the triggers, and dropping a column drops its indexes.
    op.execute("DROP FUNCTION copy_from_work_order, copy_to_child_rows CASCADE")
    for table_name in CHILD_TABLE_NAMES:
        for column_name in COPIED_COLUMN_TYPES:
            op.drop_column(table_name, column_name)


def replace_work_order_time_indexes(*, included_columns: list[str]) -> None:
    for column_name in WORK_ORDER_TIME_COLUMNS:
        index_name = f"ix_work_orders_org_id_{column_name}"
        op.drop_index(index_name)
        op.create_index(
            index_name, "work_orders", ["org_id", column_name], postgresql_include=included_columns
        )
