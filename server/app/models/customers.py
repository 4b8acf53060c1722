from datetime import datetime

from sqlalchemy import Index
from sqlmodel import Field

from app.models.base import SEARCH_VECTOR_TYPE, TEXT_ARRAY_TYPE, WorkspaceRecord


class Customer(WorkspaceRecord, table=True):
    __tablename__ = "customers"
    __table_args__ = (
        Index(None, "phones", postgresql_using="gin"),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    name: str
    # E.164. Not unique, because a parent and a child share a phone.
    phones: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)
    notes: str = ""
    tags: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)
    # Excludes the customer from automatic confirmations, reminders and notices.
    is_opted_out: bool = False
    search_tokens: list[str] = Field(default_factory=list, sa_type=SEARCH_VECTOR_TYPE)
    deleted_at: datetime | None = None
