from unittest.mock import Mock

from alembic import command
from sqlalchemy import ForeignKeyConstraint
from sqlmodel import SQLModel

from dev.databases import get_alembic_config


def test_migrations_match_the_models():
    config = get_alembic_config()
    config.print_stdout = Mock()

    command.check(config)

    config.print_stdout.assert_called_once_with("No new upgrade operations detected.")


def list_leading_columns(table):
    """A partial index cannot serve the foreign key check that deleting a referenced row runs."""
    indexes = [index for index in table.indexes if index.dialect_options["postgresql"]["where"] is None]
    constraints = [item for item in table.constraints if item.columns and not isinstance(item, ForeignKeyConstraint)]
    return {item.columns[0] for item in [*indexes, *constraints]}


def test_every_foreign_key_is_indexed():
    columns = [key.parent for table in SQLModel.metadata.tables.values() for key in table.foreign_keys]

    assert [str(column) for column in columns if column not in list_leading_columns(column.table)] == []


def test_rollback_discards_after_commit_callbacks(db):
    callback = Mock()
    db.call_after_commit(callback)

    db.rollback()
    db.commit()

    callback.assert_not_called()


def test_failed_callback_does_not_stop_later_callbacks(db):
    later_callback = Mock()
    db.call_after_commit(Mock(side_effect=ConnectionError))
    db.call_after_commit(later_callback)

    db.commit()

    later_callback.assert_called_once()
