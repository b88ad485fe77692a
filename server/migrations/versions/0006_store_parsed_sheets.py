"""Store the parsed sheet of an import job"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("import_jobs", sa.Column("parsed_sheet", sa.LargeBinary()))
    # PostgreSQL takes longer to compress a large CSV file than to write it.
    op.execute("ALTER TABLE import_jobs ALTER COLUMN content SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.execute("ALTER TABLE import_jobs ALTER COLUMN content SET STORAGE EXTENDED")
    op.drop_column("import_jobs", "parsed_sheet")
