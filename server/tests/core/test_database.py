from unittest.mock import Mock

from alembic import command

from dev.databases import get_alembic_config


def test_migrations_match_the_models():
    config = get_alembic_config()
    config.print_stdout = Mock()

    command.check(config)

    config.print_stdout.assert_called_once_with("No new upgrade operations detected.")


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
