from datetime import datetime
from uuid import UUID

from app.models.messages import Direction, MessageKind, MessageStatus
from app.schemas.attachments import AttachmentKind, AttachmentRead
from app.schemas.base import EventSchema, Schema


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


class MessagePreview(Schema):
    """A message as a conversation row or a quote shows it. body is truncated."""

    id: UUID
    direction: Direction
    kind: MessageKind
    status: MessageStatus
    body: str
    attachment_kind: AttachmentKind | None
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
    failure_code: str | None
    client_message_id: UUID | None
    reply_to: MessagePreview | None
    reaction: str | None
    scheduled_at: datetime | None
    edited_at: datetime | None
    deleted_at: datetime | None
    created_at: datetime
    updated_at: datetime


class MessageNewEvent(EventSchema):
    event_name = "message:new"

    message: MessageRead


class MessageStatusEvent(EventSchema):
    """Any change to an existing message: its status, reaction, text or attachments."""

    event_name = "message:status"

    message: MessageRead
