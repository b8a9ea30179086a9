from alembic import context
from sqlalchemy import NullPool, create_engine

from pasapas.database.schema import metadata
from pasapas.settings import DatabaseSettings

# A program passes the address as an attribute; Alembic's command line takes it from DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
