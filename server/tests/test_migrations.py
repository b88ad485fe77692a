"""The current code cannot write to an earlier schema, so it populates a database at head and downgrades it.

Every migration after BASELINE_REVISION therefore needs a working downgrade.
"""

from typing import NamedTuple

import pytest
from alembic import command
from pydantic.alias_generators import to_camel
from sqlalchemy import MetaData, NullPool, create_engine, select

from dev.api_client import read_json
from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from tappet.core.database import parse_database_url
from tappet.registry import COLLECTIONS
from tests.api_contract.isolated_app import open_isolated_client
from tests.api_contract.route_examples import PERIOD
from tests.api_contract.seed import UNIT_COST, seed_organisation

BASELINE_REVISION = "0002"


class DatabaseState(NamedTuple):
    # What an admin pulls at head, by collection name.
    records: dict
    # The admin's report at head.
    report: dict
    # The rows at BASELINE_REVISION, by table name.
    rows: dict


def downgrade_to_baseline(database_url):
    """Return the rows of every populated table at BASELINE_REVISION, by table name."""
    command.downgrade(create_alembic_config(database_url), BASELINE_REVISION)
    metadata = MetaData()
    with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
        metadata.reflect(connection)
        return {
            name: rows
            for name, table in metadata.tables.items()
            if (rows := connection.execute(select(table).order_by(*table.primary_key)).mappings().all())
        }


def select_baseline_fields(records, baseline_rows):
    """Omit from records the collections and fields whose tables and columns a later migration adds."""
    selected_records = {}
    for collection in COLLECTIONS:
        table = collection.model.__table__
        if rows := baseline_rows.get(table.name):
            later_fields = {to_camel(column.name) for column in table.columns if column.name not in rows[0]}
            selected_records[collection.name] = [
                {name: value for name, value in record.items() if name not in later_fields}
                for record in records[collection.name]
            ]
    return selected_records


def read_state_and_downgrade(admin, database_url):
    report = read_json(admin.send_request("GET", "/reports", params=PERIOD))
    return DatabaseState(admin.pull_changes().records, report, downgrade_to_baseline(database_url))


@pytest.fixture(scope="module")
def states(tmp_path_factory):
    """The DatabaseState before and after an upgrade from BASELINE_REVISION to head."""
    with (
        create_temporary_database() as database_url,
        open_isolated_client(database_url, tmp_path_factory.mktemp("media")) as http_client,
    ):
        admin = seed_organisation(http_client, ["Riverside"]).admin
        before = read_state_and_downgrade(admin, database_url)
        migrate_database(database_url)
        return before, read_state_and_downgrade(admin, database_url)


def test_migrations_match_the_models(settings):
    command.check(create_alembic_config(settings.database_url))


def test_upgrade_keeps_every_row(states):
    before, after = states

    assert len(after.rows["work_orders"]) == 3
    assert after.rows == before.rows


def test_existing_session_pulls_the_same_records_after_an_upgrade(states):
    before, after = states

    records = select_baseline_fields(after.records, before.rows)

    assert len(records["workOrders"]) == 3
    assert records == select_baseline_fields(before.records, before.rows)


def test_report_is_the_same_after_an_upgrade(states):
    before, after = states

    assert after.report["costByAsset"][0]["partsCost"] == UNIT_COST
    assert after.report == before.report
