from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from app.models.base import SEARCH_VECTOR_TYPE, WorkspaceRecord, create_enum_type
from app.models.connections import Platform


class ConversationStatus(StrEnum):
    OPEN = "open"
    ARCHIVED = "archived"


class Conversation(WorkspaceRecord, table=True):
    """The thread with one sender on one connection. Lock this row before changing it or its messages."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("connection_id", "external_thread_id"),
        Index(None, "workspace_id", "status", "last_message_at", "id"),
        Index(None, "workspace_id", "updated_at"),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    connection_id: UUID = Field(foreign_key="channel_connections.id")
    platform: Platform = Field(sa_type=create_enum_type(Platform))
    # The id that replies are addressed to.
    external_thread_id: str
    # The sender as the platform describes them; contact_phone is E.164.
    contact_name: str | None = None
    contact_phone: str | None = None
    contact_username: str | None = None
    customer_id: UUID | None = Field(default=None, foreign_key="customers.id", index=True)
    status: ConversationStatus = Field(default=ConversationStatus.OPEN, sa_type=create_enum_type(ConversationStatus))
    assignee_id: UUID | None = Field(default=None, foreign_key="members.id")
    last_message_id: UUID | None = None
    last_message_at: datetime
    last_inbound_at: datetime | None = None
    needs_reply: bool = False
    unread_count: int = 0
    search_tokens: list[str] = Field(default_factory=list, sa_type=SEARCH_VECTOR_TYPE)
