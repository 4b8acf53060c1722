from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Enum, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.core.clock import get_current_time
from app.core.search import SearchVector

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

# Values for Field(sa_type=...). SQLAlchemy does not detect in-place changes to these columns: assign a new value.
TEXT_ARRAY_TYPE: Any = ARRAY(Text)
JSON_TYPE: Any = JSONB(none_as_null=True)
SEARCH_VECTOR_TYPE: Any = SearchVector()


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Return a Field(sa_type=...) that stores enum values as text, so a new value needs no migration."""
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda items: [item.value for item in items])


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_current_time)


class WorkspaceRecord(Record):
    """A row that belongs to one workspace. Read it through app.services.scoping."""

    workspace_id: UUID = Field(foreign_key="workspaces.id", ondelete="CASCADE", index=True)
    updated_at: datetime = Field(default_factory=get_current_time, sa_column_kwargs={"onupdate": get_current_time})
