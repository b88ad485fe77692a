"""Signal changes by trigger"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION signal_organisation_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify('tappet_changes', NEW.id::text);
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER signal_change AFTER UPDATE OF last_change_sequence ON organisations
        FOR EACH ROW EXECUTE FUNCTION signal_organisation_change()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION signal_organisation_change CASCADE")
