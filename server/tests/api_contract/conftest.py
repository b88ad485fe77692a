import psycopg
import pytest

from dev.databases import create_temporary_database
from tests.api_contract.isolated_app import open_isolated_client
from tests.api_contract.seeded_api import SeededApi


@pytest.fixture(scope="session")
def api(tmp_path_factory):
    """It has its own database, because it restores every table between requests."""
    with (
        create_temporary_database() as database_url,
        open_isolated_client(database_url, tmp_path_factory.mktemp("media")) as http_client,
        psycopg.connect(database_url, autocommit=True) as connection,
    ):
        yield SeededApi(http_client, connection)
