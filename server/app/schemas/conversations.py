from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models.connections import Platform
from app.models.conversations import ConversationStatus
from app.schemas.base import EventSchema, Schema
from app.schemas.messages import MessagePreview


class ConversationRead(Schema):
    id: UUID
    connection_id: UUID
    platform: Platform
    external_thread_id: str
    display_name: str
    customer_name: str | None = Field(description="The linked customer's name, or else the platform profile's name.")
    customer_id: UUID | None
    contact_phone: str | None
    contact_username: str | None
    status: ConversationStatus
    assignee_id: UUID | None
    last_message: MessagePreview | None
    last_message_at: datetime
    last_inbound_at: datetime | None
    reply_window_ends_at: datetime | None
    human_agent_window_ends_at: datetime | None
    needs_reply: bool
    unread_count: int
    revision: int


class MessageMatch(Schema):
    """The newest message that matches a search, with the part of its body around the match."""

    id: UUID
    excerpt: str
    created_at: datetime


class ConversationListItem(ConversationRead):
    matched_message: MessageMatch | None = None


class ConversationUpdate(Schema):
    """An omitted field keeps its value. A null assignee_id unassigns, and a null customer_id unlinks."""

    status: ConversationStatus | None = None
    assignee_id: UUID | None = None
    customer_id: UUID | None = None


class ConversationReadMark(Schema):
    last_read_message_id: UUID


class ReadCursorRead(Schema):
    last_read_message_id: UUID | None = None
    scroll_message_id: UUID | None = None


class ReadPositionRead(ReadCursorRead):
    first_unread_message_id: UUID | None = Field(description="The oldest message that the team's unread count covers.")


class ReadCursorUpdate(Schema):
    """An omitted last_read_message_id keeps its value. A null scroll_message_id means the end of the thread."""

    last_read_message_id: UUID | None = None
    scroll_message_id: UUID | None = None


class InboxSummary(Schema):
    """The counts are of open conversations."""

    unread_count: int
    needs_reply_count: int
    has_conversations: bool
    has_connection: bool


class ConversationUpdateEvent(EventSchema):
    event_name = "conversation:update"

    conversation: ConversationRead


class ConversationTypingEvent(EventSchema):
    event_name = "conversation:typing"

    conversation_id: UUID
    member_id: UUID
