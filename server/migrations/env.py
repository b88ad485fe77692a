from alembic import context
from sqlalchemy import NullPool, create_engine

from tappet.core.database import parse_database_url
from tappet.core.settings import DatabaseSettings
from tappet.models import import_all_models
from tappet.models.base import Base

import_all_models()

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
