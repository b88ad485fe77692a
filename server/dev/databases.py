"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
DEFAULT_DATABASE_URL = "postgresql:///tappet_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)


def create_database_if_missing(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str | None = "head") -> Iterator[str]:
    """Yield the URL of a new database at revision (empty if None), and drop it afterwards."""
    database_name = f"tappet_temporary_{uuid4().hex[:12]}"
    database_url = replace_database_name(get_database_url(), database_name)
    create_database_if_missing(database_url)
    try:
        if revision is not None:
            migrate_database(database_url, revision)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            # WITH (FORCE) would also need permission to terminate an autovacuum process.
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = %s AND usename = current_user",
                [database_name],
            )
            connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(database_name)))
