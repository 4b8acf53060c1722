import base64
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache, cached_property
from typing import Annotated, Any

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, Select, bindparam, tuple_

from app.core.database import DatabaseSession
from app.core.errors import InvalidFieldError

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

Row = Mapping[str, Any]
# The database driver converts it to UTC, which overflows outside these bounds.
CursorInstant = Annotated[
    AwareDatetime, Field(ge=datetime.min.replace(tzinfo=UTC), le=datetime.max.replace(tzinfo=UTC))
]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


def fetch_rows(db: DatabaseSession, statement: Select[Any], **params: Any) -> list[Row]:
    """Run a column select and return one dictionary per row, keyed by column name."""
    db.flush()
    result = db.connection().execute(statement, params)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CursorInstant if value_type is datetime else value_type for value_type in value_types)
    return TypeAdapter(tuple[item_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, sort_columns: Sequence[Any]) -> tuple[Any, ...]:
    sql_types = [getattr(column.type, "impl_instance", column.type) for column in sort_columns]
    adapter = get_cursor_adapter(tuple(sql_type.python_type for sql_type in sql_types))
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "must be the nextCursor of a previous page of this list") from error


@dataclass(frozen=True)
class PageQuery:
    """A column select that is read in pages. sort_columns must be selected, non-null and together unique."""

    statement: Select[Any]
    sort_columns: Sequence[Any]
    descending: bool

    @cached_property
    def first_page_statement(self) -> Select[Any]:
        ordering = [column.desc() if self.descending else column for column in self.sort_columns]
        return self.statement.order_by(*ordering).limit(bindparam("row_limit", type_=Integer))

    @cached_property
    def next_page_statement(self) -> Select[Any]:
        sort_key = tuple_(*self.sort_columns)
        boundary = tuple_(*(bindparam(f"cursor_{column.key}", type_=column.type) for column in self.sort_columns))
        return self.first_page_statement.where(sort_key < boundary if self.descending else sort_key > boundary)

    def fetch_page(self, db: DatabaseSession, page: PageRequest, **params: Any) -> tuple[list[Row], str | None]:
        """Return one page and the cursor of the next. params are the values of the statement's bound parameters."""
        statement = self.first_page_statement
        if page.cursor is not None:
            statement = self.next_page_statement
            values = decode_cursor(page.cursor, self.sort_columns)
            params |= {f"cursor_{column.key}": value for column, value in zip(self.sort_columns, values, strict=True)}
        rows = fetch_rows(db, statement, row_limit=page.limit + 1, **params)
        if len(rows) <= page.limit:
            return rows, None
        return rows[: page.limit], encode_cursor([rows[page.limit - 1][column.key] for column in self.sort_columns])


def fetch_page(
    db: DatabaseSession, statement: Select[Any], page: PageRequest, *, sort_columns: Sequence[Any], descending: bool
) -> tuple[list[Row], str | None]:
    """Read a page of a statement that was built for this request."""
    return PageQuery(statement, sort_columns, descending).fetch_page(db, page)
