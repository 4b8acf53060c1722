from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from app.models.delivery import FailureCode
from app.models.messages import Direction, MessageKind, MessageStatus
from app.schemas.attachments import AttachmentIds, AttachmentKind, AttachmentRead
from app.schemas.base import EventSchema, Page, Schema

MessageBody = Annotated[str, StringConstraints(strip_whitespace=True, max_length=4096)]


class LocationDetails(Schema):
    latitude: float
    longitude: float
    name: str | None = None
    address: str | None = None


class ContactCardDetails(Schema):
    name: str
    phones: list[str]


class LinkDetails(Schema):
    title: str | None = None
    url: str | None = None


class MessageDetails(Schema):
    """The structured content of a message, beyond its body and attachments."""

    location: LocationDetails | None = None
    contact_cards: list[ContactCardDetails] | None = None
    # A story, reel, post or shared page.
    link: LinkDetails | None = None
    # The advertisement that started the conversation.
    referral: LinkDetails | None = None
    # The session of a bookingEvent.
    session_id: UUID | None = None
    # The members that an internalNote mentions.
    mentions: list[UUID] | None = None


class MessagePreview(Schema):
    """A message as a conversation row or a quote shows it. body is truncated."""

    id: UUID
    direction: Direction
    kind: MessageKind
    status: MessageStatus
    body: str
    attachment_kind: AttachmentKind | None
    attachment_name: str | None = None
    attachment_duration_ms: int | None = None
    is_deleted: bool


class MessageRead(Schema):
    id: UUID
    conversation_id: UUID
    sequence: int
    direction: Direction
    kind: MessageKind
    sender_member_id: UUID | None
    body: str
    attachments: list[AttachmentRead]
    gif_url: str | None
    details: MessageDetails | None
    status: MessageStatus
    failure_code: FailureCode | None
    is_undelivered: bool
    client_message_id: UUID | None
    reply_to: MessagePreview | None
    reaction: str | None
    scheduled_at: datetime | None
    edited_at: datetime | None
    deleted_at: datetime | None
    created_at: datetime
    updated_at: datetime
    revision: int


class MessagePage(Page[MessageRead]):
    """Newest first. next_cursor continues with older messages, and newer_cursor is passed as the after parameter."""

    newer_cursor: str | None = None


class MessageCreate(Schema):
    """Repeating a client_message_id returns the message that it created."""

    client_message_id: UUID = Field(default_factory=uuid4)
    body: MessageBody = ""
    attachment_ids: AttachmentIds = Field(default_factory=list)
    gif_url: str | None = Field(default=None, min_length=1, max_length=2000)
    reply_to_message_id: UUID | None = None
    scheduled_at: AwareDatetime | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not (self.body or self.attachment_ids or self.gif_url):
            raise ValueError("one of body, attachmentIds and gifUrl is required")
        return self


class InternalNoteCreate(Schema):
    client_message_id: UUID = Field(default_factory=uuid4)
    body: MessageBody = Field(min_length=1)
    mentions: list[UUID] = Field(default=[], max_length=50)


class MessageNewEvent(EventSchema):
    event_name = "message:new"

    message: MessageRead


class MessageStatusEvent(EventSchema):
    """Any change to an existing message: its status, reaction, text or attachments."""

    event_name = "message:status"

    message: MessageRead
