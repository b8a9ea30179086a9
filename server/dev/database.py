"""Creates, migrates and drops databases on the PostgreSQL server of a database URL."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from pasapas.database.engine import CONNECT_TIMEOUT_SECONDS


def _connect_to_server(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def _get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("the URL has no database name")
    return database_name


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    database_name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(database_name)))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(_get_database_name(database_url))))


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
