"""The current code cannot write to an earlier schema, so it populates a database at head and downgrades it.

Every migration after BASELINE_REVISION therefore needs a working downgrade.
"""

import subprocess
from typing import NamedTuple

import psycopg
import pytest
from alembic import command
from pydantic.alias_generators import to_camel
from sqlalchemy import MetaData, NullPool, create_engine, select

from dev.api_client import read_json
from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from tappet.core.database import parse_database_url
from tappet.registry import COLLECTIONS
from tests.api_contract.example import Id
from tests.api_contract.isolated_app import open_isolated_client
from tests.api_contract.route_examples import PERIOD
from tests.api_contract.seed import UNIT_COST, seed_organisation
from tests.factories import SIGNATURE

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


def dump_schema(database_url):
    dump = subprocess.run(
        ["pg_dump", "--schema-only", database_url], capture_output=True, text=True, check=True
    )
    # Lines that start with a backslash hold a random key.
    return [line for line in dump.stdout.splitlines() if not line.startswith("\\")]


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
def organisation(database_url, tmp_path_factory):
    with open_isolated_client(database_url, tmp_path_factory.mktemp("media")) as http_client:
        yield seed_organisation(http_client, ["Riverside"])


@pytest.fixture(scope="module")
def states(organisation, database_url):
    """The DatabaseState before and after an upgrade from BASELINE_REVISION. The database ends at head."""
    before = read_state_and_downgrade(organisation.admin, database_url)
    migrate_database(database_url)
    after = read_state_and_downgrade(organisation.admin, database_url)
    migrate_database(database_url)
    return before, after


def test_downgrade_restores_the_baseline_schema():
    with create_temporary_database(BASELINE_REVISION) as url:
        expected_schema = dump_schema(url)
        migrate_database(url)

        command.downgrade(create_alembic_config(url), BASELINE_REVISION)

        assert dump_schema(url) == expected_schema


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


@pytest.mark.usefixtures("states")
def test_upgrade_records_a_withdrawal_for_each_part_usage(database_url):
    with psycopg.connect(database_url) as connection:
        quantities = connection.execute("SELECT qty FROM part_withdrawals ORDER BY qty").fetchall()

    assert quantities == [(1,), (1,), (50,)]


@pytest.mark.usefixtures("states")
def test_work_started_before_an_upgrade_is_completed_after_it(organisation):
    (site,) = organisation.sites
    payload = {"id": site.values[Id.STARTED_WORK_ORDER], "signature": SIGNATURE}

    records = site.operator.apply_mutation("work_order.complete", payload)

    assert (records["workOrders"][0]["status"], records["stockLevels"][0]["qty"]) == ("done", 8)
