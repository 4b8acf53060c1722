import base64
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, literal, tuple_

from app.core.database import DatabaseSession
from app.core.errors import InvalidFieldError

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

Row = Mapping[str, Any]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


def fetch_rows(db: DatabaseSession, statement: Select[Any]) -> list[Row]:
    """Run a column select and return one dictionary per row, keyed by column name."""
    db.flush()
    result = db.connection().execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, sort_columns: Sequence[Any]) -> tuple[Any, ...]:
    sql_types = [getattr(column.type, "impl_instance", column.type) for column in sort_columns]
    adapter = get_cursor_adapter(tuple(sql_type.python_type for sql_type in sql_types))
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "must be the nextCursor of a previous page of this list") from error


def fetch_page(
    db: DatabaseSession, statement: Select[Any], page: PageRequest, *, sort_columns: Sequence[Any], descending: bool
) -> tuple[list[Row], str | None]:
    """Return one page of a column select and the cursor of the next page.

    sort_columns must be selected by statement, non-null and together unique.
    """
    if page.cursor is not None:
        values = decode_cursor(page.cursor, sort_columns)
        boundary = tuple_(*(literal(value, column.type) for value, column in zip(values, sort_columns, strict=True)))
        sort_key = tuple_(*sort_columns)
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)
    ordering = [column.desc() if descending else column for column in sort_columns]
    rows = fetch_rows(db, statement.order_by(*ordering).limit(page.limit + 1))
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor([rows[page.limit - 1][column.key] for column in sort_columns])
