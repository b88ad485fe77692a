"""Record part withdrawals"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

# A schedule adds its expected parts at the instant at which it creates the work order.
MARK_EXPECTED_USAGES = """
    UPDATE part_usages SET is_expected = true
    FROM work_orders JOIN schedule_occurrences ON schedule_occurrences.work_order_id = work_orders.id
    WHERE work_orders.id = part_usages.work_order_id
      AND work_orders.started_at IS NULL
      AND work_orders.created_at = part_usages.created_at
"""
INSERT_WITHDRAWALS = """
    INSERT INTO part_withdrawals (id, part_id, site_id, qty, occurred_at)
    SELECT gen_random_uuid(), part_id, part_usages.site_id, qty, part_usages.created_at
    FROM part_usages JOIN work_orders ON work_orders.id = part_usages.work_order_id
    WHERE NOT is_expected AND work_orders.status <> 'cancelled'
"""
SET_COUNT_TIMES = """
    UPDATE stock_levels SET counted_at = counts.occurred_at
    FROM (
        SELECT part_id, site_id, max(occurred_at) AS occurred_at
        FROM stock_movements WHERE reason = 'counted' GROUP BY part_id, site_id
    ) AS counts
    WHERE (counts.part_id, counts.site_id) = (stock_levels.part_id, stock_levels.site_id)
"""


def upgrade() -> None:
    op.create_table(
        "part_withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("part_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["part_id"], ["parts.id"], name=op.f("fk_part_withdrawals_part_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_part_withdrawals_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_part_withdrawals")),
    )
    op.create_index(
        op.f("ix_part_withdrawals_part_id_site_id_occurred_at"),
        "part_withdrawals",
        ["part_id", "site_id", "occurred_at"],
    )
    op.add_column(
        "part_usages", sa.Column("is_expected", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.add_column("stock_levels", sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True))
    op.execute(MARK_EXPECTED_USAGES)
    op.execute(INSERT_WITHDRAWALS)
    op.execute(SET_COUNT_TIMES)


def downgrade() -> None:
    op.drop_column("stock_levels", "counted_at")
    op.drop_column("part_usages", "is_expected")
    op.drop_table("part_withdrawals")
