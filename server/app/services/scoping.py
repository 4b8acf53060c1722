"""Restricts queries to one workspace. Every id from a path, query or body is resolved through this module."""

from collections.abc import Iterable
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, BindParameter, ColumnElement, Select, Uuid, any_, bindparam
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.core.database import DatabaseSession
from app.core.errors import NotFoundError
from app.models.base import WorkspaceRecord

RecordT = TypeVar("RecordT", bound=WorkspaceRecord)
WorkspaceKey = UUID | BindParameter[UUID]

# Building a statement takes longer than running it, so frequent ones are built once and get their values as parameters.
WORKSPACE_ID = bindparam("workspace_id", type_=Uuid())


def is_in_array(column: Any, parameter_name: str) -> ColumnElement[bool]:
    """Like in_(), for a list parameter. The SQL is the same for any length, so PostgreSQL can prepare it."""
    condition: ColumnElement[bool] = column == any_(bindparam(parameter_name, type_=ARRAY(column.type)))
    return condition


def is_in_workspace(model: type[WorkspaceRecord], workspace_id: WorkspaceKey) -> ColumnElement[bool]:
    return col(model.workspace_id) == workspace_id


def select_in_workspace(model: type[RecordT], workspace_id: WorkspaceKey) -> SelectOfScalar[RecordT]:
    return select(model).where(is_in_workspace(model, workspace_id))


def select_columns_in_workspace(model: type[WorkspaceRecord], workspace_id: WorkspaceKey, *columns: Any) -> Select[Any]:
    """Select only columns, which is several times faster than loading entities. Run it with fetch_rows."""
    statement: Select[Any] = Select(*columns)
    return statement.select_from(model).where(is_in_workspace(model, workspace_id))


@cache
def select_by_ids(model: type[WorkspaceRecord], *, lock: bool) -> SelectOfScalar[Any]:
    statement = select_in_workspace(model, WORKSPACE_ID).where(is_in_array(model.id, "ids")).order_by(col(model.id))
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True) if lock else statement


def get_many_in_workspace(
    db: DatabaseSession, model: type[RecordT], record_ids: Iterable[UUID], *, workspace_id: UUID, lock: bool = False
) -> list[RecordT]:
    """Return the records in id order, or raise NotFoundError if any is missing or in another workspace.

    lock=True locks the rows in id order until commit and reloads their attributes. It uses FOR NO KEY UPDATE, which
    excludes other lockers but cannot deadlock with inserts that reference the rows.
    """
    unique_ids = set(record_ids)
    params = {"workspace_id": workspace_id, "ids": list(unique_ids)}
    records: list[RecordT] = list(db.exec(select_by_ids(model, lock=lock), params=params))
    if missing_ids := unique_ids - {record.id for record in records}:
        raise NotFoundError(f"{model.__name__} {min(missing_ids)} does not exist in this workspace")
    return records


def get_in_workspace(
    db: DatabaseSession, model: type[RecordT], record_id: UUID, *, workspace_id: UUID, lock: bool = False
) -> RecordT:
    return get_many_in_workspace(db, model, [record_id], workspace_id=workspace_id, lock=lock)[0]
