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
LONG_BODY = "A text that a notification truncates.\n" * 10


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


def select_source_values(row, column_names):
    """Omit search_tokens, which a migration can compute again from the other values."""
    return {name: row[name] for name in column_names if name != "search_tokens"}


@pytest.fixture
def connection(override_settings):
    """Connect to an empty database, which the migrations then use."""
    database_url = replace_database_name(get_settings().database_url, f"{get_database_url().database}_upgrade")
    databases.create_database(database_url)
    override_settings(database_url=database_url)
    with psycopg.connect(database_url, autocommit=True, options="-c timezone=UTC") as connection:
        yield connection
    databases.drop_database(database_url)


@pytest.fixture
def upgrade_rows(connection):
    def insert_and_upgrade(rows_by_table, revision="0001"):
        command.upgrade(databases.get_alembic_config(), revision)
        insert_rows(connection, rows_by_table)
        databases.migrate_database()

    return insert_and_upgrade


@pytest.fixture(params=DATA_PATHS, ids=lambda path: path.stem)
def stored_rows(request, upgrade_rows):
    """Store a release's rows in its schema, upgrade to the current schema, and return the rows by table name."""
    rows_by_table = read_rows_by_table(request.param)
    upgrade_rows(rows_by_table, request.param.stem)
    return rows_by_table


@pytest.fixture
def first_release_rows():
    return read_rows_by_table(DATA_PATHS[0])


def test_upgrade_keeps_every_stored_value(connection, stored_rows):
    for name, rows in stored_rows.items():
        upgraded_rows = dict(connection.execute(f"SELECT id::text, to_json({name}) FROM {name}").fetchall())

        assert [select_source_values(upgraded_rows[row["id"]], row) for row in rows] == [
            select_source_values(row, row) for row in rows
        ]


def test_current_column_types_read_every_upgraded_row(stored_rows):
    engine = create_engine(get_database_url())

    with engine.connect() as connection:
        row_counts = {
            name: len(connection.execute(SQLModel.metadata.tables[name].select()).all()) for name in stored_rows
        }
    engine.dispose()

    assert row_counts == {name: len(rows) for name, rows in stored_rows.items()}


@pytest.mark.parametrize(
    ("message_kind", "notification_kind", "text"),
    [
        ("standard", "message", LONG_BODY[:160]),
        ("internalNote", "mention", f"Jo Lim mentioned you: {LONG_BODY}"[:200]),
    ],
    ids=["message", "mention"],
)
def test_notification_gets_the_message_that_it_quotes(
    connection, first_release_rows, upgrade_rows, message_kind, notification_kind, text
):
    message = next(row for row in first_release_rows["messages"] if row["kind"] == message_kind)
    message["body"] = LONG_BODY
    notification = next(row for row in first_release_rows["notifications"] if row["kind"] == "message")
    notification.update(kind=notification_kind, target_id=message["conversation_id"], text=text)

    upgrade_rows(first_release_rows)

    links = connection.execute("SELECT id::text, message_id::text FROM notifications WHERE message_id IS NOT NULL")
    assert links.fetchall() == [(notification["id"], message["id"])]


def test_connection_in_error_gets_its_reason(connection, first_release_rows, upgrade_rows):
    first_release_rows["channel_connections"][0]["status"] = "error"

    upgrade_rows(first_release_rows)

    reasons = connection.execute("SELECT DISTINCT status, error_reason FROM channel_connections")
    assert dict(reasons.fetchall()) == {"connected": None, "error": "token_rejected"}


def test_name_of_a_stored_document_becomes_searchable(connection, first_release_rows, upgrade_rows):
    [document] = [row for row in first_release_rows["attachments"] if row["name"] == "Physio letter.pdf"]

    upgrade_rows(first_release_rows)

    matches = connection.execute("SELECT id::text FROM messages WHERE search_tokens @@ 'physio & letter'::tsquery")
    assert matches.fetchall() == [(document["message_id"],)]
