from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import JSON_TYPE, SEARCH_VECTOR_TYPE, WorkspaceRecord, create_enum_type


class Direction(StrEnum):
    IN = "in"
    OUT = "out"
    # Visible to the team only: never delivered to a platform or included in an AI prompt.
    INTERNAL = "internal"


class MessageKind(StrEnum):
    # Any combination of body, attachments and gif_url.
    STANDARD = "standard"
    TEMPLATE = "template"
    LOCATION = "location"
    CONTACT_CARD = "contactCard"
    STORY_MENTION = "storyMention"
    STORY_REPLY = "storyReply"
    UNSUPPORTED = "unsupported"
    INTERNAL_NOTE = "internalNote"
    BOOKING_EVENT = "bookingEvent"
    OPT_OUT_EVENT = "optOutEvent"


class MessageStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    READ = "read"
    FAILED = "failed"


FAILED_NOTICE_CONDITION = text("messages.status = 'failed' AND messages.sender_member_id IS NULL")


class Message(WorkspaceRecord, table=True):
    """An entry of a thread, ordered by (created_at, sequence). An inbound created_at is the platform's timestamp."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "external_id"),
        UniqueConstraint("conversation_id", "client_message_id"),
        Index(None, "conversation_id", "created_at", "sequence"),
        Index(None, "workspace_id", "updated_at"),
        Index("ix_messages_failed_notices", "workspace_id", postgresql_where=FAILED_NOTICE_CONDITION),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE")
    # The order of arrival, assigned by the database.
    sequence: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    direction: Direction = Field(sa_type=create_enum_type(Direction))
    kind: MessageKind = Field(default=MessageKind.STANDARD, sa_type=create_enum_type(MessageKind))
    sender_member_id: UUID | None = Field(default=None, foreign_key="members.id", index=True)
    body: str = ""
    gif_url: str | None = None
    # A dumped schemas.messages.MessageDetails.
    details: dict[str, Any] | None = Field(default=None, sa_type=JSON_TYPE)
    status: MessageStatus = Field(sa_type=create_enum_type(MessageStatus))
    failure_code: str | None = None
    # True if the message failed and the customer certainly has no part of it.
    is_undelivered: bool = False
    external_id: str | None = None
    client_message_id: UUID | None = None
    reply_to_message_id: UUID | None = None
    # The customer's emoji.
    reaction: str | None = None
    # The time of the latest reaction or removal, against which a late event is compared.
    reacted_at: datetime | None = None
    # Set while a queued message waits for its send time.
    scheduled_at: datetime | None = None
    edited_at: datetime | None = None
    deleted_at: datetime | None = None
    # Incremented by every update. Clients ignore a copy older than the one that they hold.
    revision: int = Field(default=1, sa_column_kwargs={"onupdate": text("messages.revision + 1")})
    search_tokens: list[str] = Field(default_factory=list, sa_type=SEARCH_VECTOR_TYPE)
