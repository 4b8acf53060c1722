"""Creates, migrates and drops the databases of development and test stacks."""

from typing import Any

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from app.core.redis import build_redis_key, get_redis
from dev.environment import SERVER_DIRECTORY, replace_database_name

# A server that was installed without a locale defaults to SQL_ASCII, from which psycopg reads text as bytes.
CREATE_DATABASE = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")


def connect_to_server(database_url: str) -> psycopg.Connection[Any]:
    server_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5, client_encoding="utf8")


def create_database(database_url: str) -> None:
    """Create the database of database_url if it does not exist."""
    database_name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            connection.execute(CREATE_DATABASE.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    database_name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name))


def get_alembic_config() -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini")


def migrate_database() -> None:
    command.upgrade(get_alembic_config(), "head")


def create_revision(message: str) -> None:
    revision_count = len(list((SERVER_DIRECTORY / "migrations" / "versions").glob("*.py")))
    command.revision(get_alembic_config(), message, autogenerate=True, rev_id=f"{revision_count + 1:04d}")


def delete_redis_keys(pattern: str = "*") -> None:
    """Delete the keys that match pattern within this stack's Redis namespace."""
    if keys := list(get_redis().scan_iter(build_redis_key(pattern), count=1000)):
        get_redis().delete(*keys)
