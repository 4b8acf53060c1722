import logging
from collections.abc import Callable, Hashable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import TypeVar, cast

from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

from app.core.settings import get_settings

logger = logging.getLogger(__name__)

CallbackT = TypeVar("CallbackT", bound=Callable[[], object])

# Requests hold at most database_pool_size connections; the overflow serves open_transaction() outside that limit.
POOL_OVERFLOW_SIZE = 10
CONNECTION_SETTINGS = {
    "timezone": "UTC",
    # A transaction must end well within the overlap that GET /sync reads.
    "statement_timeout": "30s",
    "idle_in_transaction_session_timeout": "30s",
    "jit": "off",
    # The default of 4 describes a spinning disk, and makes the planner scan whole tables for a large workspace.
    "random_page_cost": "1.1",
}
CONNECTION_OPTIONS = " ".join(f"-c {name}={value}" for name, value in CONNECTION_SETTINGS.items())


class DatabaseSession(Session):
    """A SQLModel session that defers side effects until its transaction has committed."""

    def __init__(self) -> None:
        super().__init__(get_engine(), expire_on_commit=False)
        self._commit_callbacks: list[Callable[[], object]] = []
        self._before_commit_callbacks: dict[Hashable, Callable[[], object]] = {}

    def call_before_commit(self, key: Hashable, callback: CallbackT) -> CallbackT:
        """Run callback as the last step of the transaction. Return the callback that was registered first for key."""
        return cast(CallbackT, self._before_commit_callbacks.setdefault(key, callback))

    def call_after_commit(self, callback: Callable[[], object]) -> None:
        """Run callback after the next commit. Its exception is logged, since the data is already stored."""
        self._commit_callbacks.append(callback)

    def commit(self) -> None:
        while self._before_commit_callbacks:
            self._before_commit_callbacks.pop(next(iter(self._before_commit_callbacks)))()
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        super().commit()
        for callback in callbacks:
            try:
                callback()
            except Exception:
                logger.exception("after-commit callback failed")

    def rollback(self) -> None:
        self._before_commit_callbacks.clear()
        self._commit_callbacks.clear()
        super().rollback()


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(
        get_database_url(),
        pool_size=get_settings().database_pool_size,
        max_overflow=POOL_OVERFLOW_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": CONNECTION_OPTIONS, "connect_timeout": 5},
    )


@contextmanager
def open_transaction() -> Iterator[DatabaseSession]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    with DatabaseSession() as db:
        yield db
        db.commit()
