from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import JSON_TYPE, SEARCH_VECTOR_TYPE, WorkspaceRecord, create_enum_type
from app.models.connections import Platform


class ConversationStatus(StrEnum):
    OPEN = "open"
    ARCHIVED = "archived"


def create_partial_inbox_index(name: str, condition: str) -> Index:
    columns = ("workspace_id", "status", "last_message_at", "id")
    return Index(f"ix_conversations_{name}", *columns, postgresql_where=text(condition))


class Conversation(WorkspaceRecord, table=True):
    """The thread with one sender on one connection. Lock this row before changing it or its messages."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("connection_id", "external_thread_id"),
        Index(None, "workspace_id", "status", "last_message_at", "id"),
        Index(None, "workspace_id", "last_message_at", "id"),
        Index(None, "workspace_id", "platform", "last_message_at", "id"),
        Index(None, "assignee_id", "status", "last_message_at", "id"),
        create_partial_inbox_index("needs_reply", "needs_reply"),
        create_partial_inbox_index("unread", "unread_count > 0"),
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
    # A dumped schemas.messages.MessagePreview, so that listing the inbox reads no messages.
    last_message_preview: dict[str, Any] | None = Field(default=None, sa_type=JSON_TYPE)
    last_message_at: datetime
    last_inbound_at: datetime | None = None
    needs_reply: bool = False
    unread_count: int = 0
    # Incremented by every update. Clients ignore a copy older than the one that they hold.
    revision: int = Field(default=1, sa_column_kwargs={"onupdate": text("conversations.revision + 1")})
    search_tokens: list[str] = Field(default_factory=list, sa_type=SEARCH_VECTOR_TYPE)


class ReadCursor(WorkspaceRecord, table=True):
    """One member's position in one thread."""

    __tablename__ = "read_cursors"
    __table_args__ = (UniqueConstraint("conversation_id", "member_id"),)

    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE")
    member_id: UUID = Field(foreign_key="members.id", index=True)
    last_read_message_id: UUID | None = None
    # None while the member is at the end of the thread.
    scroll_message_id: UUID | None = None
