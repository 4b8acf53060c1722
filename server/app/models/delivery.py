from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import JSON_TYPE, WorkspaceRecord, create_enum_type


class FailureCode(StrEnum):
    """The values of Message.failure_code. The app maps each to the user's words."""

    REPLY_WINDOW_CLOSED = "reply_window_closed"
    CHANNEL_DISCONNECTED = "channel_disconnected"
    ACCOUNT_RESTRICTED = "account_restricted"
    RECIPIENT_UNAVAILABLE = "recipient_unavailable"
    CONTROLLED_BY_OTHER_APP = "controlled_by_other_app"
    MEDIA_REJECTED = "media_rejected"
    TEMPLATE_REJECTED = "template_rejected"
    CONTENT_REJECTED = "content_rejected"
    RATE_LIMITED = "rate_limited"
    PLATFORM_UNAVAILABLE = "platform_unavailable"
    # The platform never answered, so the message may have been delivered.
    UNCONFIRMED = "unconfirmed"
    # An earlier part failed and was delivered after all; the remaining parts need a retry.
    PARTLY_SENT = "partly_sent"


class PartStatus(StrEnum):
    SCHEDULED = "scheduled"
    PENDING = "pending"
    IN_FLIGHT = "inFlight"
    FAILED = "failed"
    SENT = "sent"
    DELIVERED = "delivered"
    READ = "read"


class MessagePart(WorkspaceRecord, table=True):
    """One platform call of an outbound message. Change it only while holding its conversation's row lock."""

    __tablename__ = "message_parts"
    __table_args__ = (
        UniqueConstraint("message_id", "position"),
        Index(None, "conversation_id", "external_id"),
        Index("ix_message_parts_queue", "conversation_id", postgresql_where=text("due_at IS NOT NULL")),
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE")
    message_id: UUID = Field(foreign_key="messages.id", ondelete="CASCADE")
    position: int = 0
    # The content is one of these four. The part of an echo has none, since it is never sent.
    body: str | None = None
    attachment_id: UUID | None = None
    gif_url: str | None = None
    template: dict[str, Any] | None = Field(default=None, sa_type=JSON_TYPE)
    status: PartStatus = Field(sa_type=create_enum_type(PartStatus))
    failure_code: FailureCode | None = Field(default=None, sa_type=create_enum_type(FailureCode))
    # When a scheduled or pending part may start, or an in-flight one fails as unconfirmed. None in other statuses.
    due_at: datetime | None = None
    attempt_count: int = 0
    # The start of the latest call, or its echo's timestamp if that is earlier. Watermarks are compared with it.
    sent_at: datetime | None = None
    external_id: str | None = None
    # The id of the failed call before a manual retry. Its repeated events must not fail the retry.
    previous_external_id: str | None = None

    @property
    def has_content(self) -> bool:
        return bool(self.body or self.attachment_id or self.gif_url or self.template)


class Watermark(WorkspaceRecord, table=True):
    """The times up to which a Messenger or Instagram contact has received and read the account's messages."""

    __tablename__ = "watermarks"
    # Not keyed by conversation, because a watermark can arrive before the message that creates one.
    __table_args__ = (UniqueConstraint("connection_id", "external_thread_id"),)

    connection_id: UUID = Field(foreign_key="channel_connections.id", ondelete="CASCADE")
    external_thread_id: str
    delivered_at: datetime | None = None
    read_at: datetime | None = None
