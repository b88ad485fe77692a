"""Creates, migrates and seeds the development database: `python -m dev.prepare_database`."""

import getpass
import sys

import psycopg
from sqlalchemy import make_url

from dev.databases import create_database_if_missing, migrate_database
from dev.seed.demo import seed_demo_once
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from tappet.registry import create_runtime


def describe_database_error(error: psycopg.Error, database_url: str) -> str:
    """Describe error in one line, with the command that fixes it."""
    role = make_url(database_url).username or getpass.getuser()
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        statement = f'ALTER ROLE "{role}" CREATEDB'
        return f"Role {role} may not create databases. Run: sudo -u postgres psql -c '{statement}'"
    if "does not exist" in str(error):
        return f"PostgreSQL has no role {role}. Run: sudo -u postgres createuser --createdb {role}"
    if "authentication" in str(error) or "password" in str(error):
        return "PostgreSQL refused the login. Run: export DATABASE_URL=postgresql://USER:PASSWORD@HOST/tappet_dev"
    return "PostgreSQL is not reachable at DATABASE_URL. Run: sudo service postgresql start"


def prepare_database() -> None:
    settings = load_dev_settings()
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        sys.exit(describe_database_error(error, settings.database_url))
    migrate_database(settings.database_url)
    seed_demo_once(create_runtime(settings, create_dev_services(settings)))


if __name__ == "__main__":
    prepare_database()
