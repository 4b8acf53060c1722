from datetime import datetime

from sqlalchemy import Index, text
from sqlmodel import Field

from app.models.base import JSON_TYPE, SEARCH_VECTOR_TYPE, TEXT_ARRAY_TYPE, WorkspaceRecord

UNKNOWN_CUSTOMER_NAME = "Unknown customer"


class Customer(WorkspaceRecord, table=True):
    """A deleted customer keeps an erased row, which past bookings reference."""

    __tablename__ = "customers"
    __table_args__ = (
        Index(None, "workspace_id", "normalized_name", "id", postgresql_where=text("deleted_at IS NULL")),
        Index("ix_customers_deleted", "workspace_id", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(None, "phones", postgresql_using="gin"),
        Index(None, "handles", postgresql_using="gin", postgresql_ops={"handles": "jsonb_path_ops"}),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    name: str
    # The name without case, accents or repeated spaces, for sorting and matching.
    normalized_name: str = ""
    # E.164. Not unique, because a parent and a child share a phone.
    phones: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)
    # Dumped schemas.customers.Handle values.
    handles: list[dict[str, str]] = Field(default_factory=list, sa_type=JSON_TYPE)
    notes: str = ""
    tags: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)
    # Excludes the customer from automatic confirmations, reminders and notices.
    is_opted_out: bool = False
    search_tokens: list[str] = Field(default_factory=list, sa_type=SEARCH_VECTOR_TYPE)
    deleted_at: datetime | None = None
    version: int = 1
