"""stored_data/<revision>.jsonl holds rows of every table, as the release with that schema revision stored them."""

import json
from collections import defaultdict
from pathlib import Path

import psycopg
import pytest
from alembic import command
from sqlmodel import SQLModel, create_engine

from app.core.database import get_database_url
from app.core.settings import get_settings
from dev import databases
from dev.environment import replace_database_name

DATA_PATHS = sorted(Path(__file__).with_name("stored_data").glob("*.jsonl"))


def read_rows_by_table(path):
    rows_by_table = defaultdict(list)
    for record in map(json.loads, path.read_text().splitlines()):
        rows_by_table[record["table"]].append(record["row"])
    return rows_by_table


def insert_rows(connection, rows_by_table):
    # One statement, so that foreign keys are checked after every table is filled.
    inserts = ", ".join(
        f"{name}_insert AS (INSERT INTO {name} SELECT * FROM json_populate_recordset(NULL::{name}, %s))"
        for name in rows_by_table
    )
    connection.execute(f"WITH {inserts} SELECT 1", [json.dumps(rows) for rows in rows_by_table.values()])


@pytest.fixture
def connection(override_settings):
    """Connect to an empty database, which the migrations then use."""
    database_url = replace_database_name(get_settings().database_url, f"{get_database_url().database}_upgrade")
    databases.create_database(database_url)
    override_settings(database_url=database_url)
    with psycopg.connect(database_url, autocommit=True, options="-c timezone=UTC") as connection:
        yield connection
    databases.drop_database(database_url)


@pytest.fixture(params=DATA_PATHS, ids=lambda path: path.stem)
def stored_rows(request, connection):
    """Store a release's rows in its schema, upgrade to the current schema, and return the rows by table name."""
    rows_by_table = read_rows_by_table(request.param)
    command.upgrade(databases.get_alembic_config(), request.param.stem)
    insert_rows(connection, rows_by_table)
    databases.migrate_database()
    return rows_by_table


def test_upgrade_keeps_every_stored_value(connection, stored_rows):
    for name, rows in stored_rows.items():
        upgraded_rows = dict(connection.execute(f"SELECT id::text, to_json({name}) FROM {name}").fetchall())

        assert [{column: upgraded_rows[row["id"]][column] for column in row} for row in rows] == rows


def test_current_column_types_read_every_upgraded_row(stored_rows):
    engine = create_engine(get_database_url())

    with engine.connect() as connection:
        row_counts = {
            name: len(connection.execute(SQLModel.metadata.tables[name].select()).all()) for name in stored_rows
        }
    engine.dispose()

    assert row_counts == {name: len(rows) for name, rows in stored_rows.items()}
