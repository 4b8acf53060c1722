import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from app.schemas.attachments import AttachmentIds, AttachmentKind, AttachmentRead
from app.schemas.base import EventSchema, Schema
from app.schemas.messages import MessageBody


def normalize_channel_name(name: str) -> str:
    """Convert "#Front Desk" to "front-desk"."""
    normalized_name = re.sub(r"[\s#-]+", "-", name.lower()).strip("-")
    if not normalized_name:
        raise ValueError("must contain a character other than #, - and whitespace")
    return normalized_name


ChannelName = Annotated[str, StringConstraints(min_length=1, max_length=40), AfterValidator(normalize_channel_name)]


class TeamChannelCreate(Schema):
    name: ChannelName


class TeamChannelUpdate(Schema):
    name: ChannelName | None = None
    archived: bool | None = None


class TeamMessagePreview(Schema):
    """body is truncated."""

    member_id: UUID
    body: str
    attachment_kind: AttachmentKind | None
    created_at: datetime


class TeamChannelRead(Schema):
    """last_read_sequence and unread_count belong to the requesting member."""

    id: UUID
    name: str
    archived: bool
    last_sequence: int
    last_read_sequence: int
    unread_count: int
    last_message: TeamMessagePreview | None


class TeamChannelCursorUpdate(Schema):
    last_read_sequence: int = Field(ge=0, lt=2**31)


class TeamMessageCreate(Schema):
    """Repeating a client_message_id returns the message that it created. mentions are member ids."""

    client_message_id: UUID = Field(default_factory=uuid4)
    body: MessageBody = ""
    attachment_ids: AttachmentIds = Field(default_factory=list)
    mentions: list[UUID] = Field(default_factory=list, max_length=50)

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not (self.body or self.attachment_ids):
            raise ValueError("one of body and attachmentIds is required")
        return self


class TeamMessageRead(Schema):
    id: UUID
    channel_id: UUID
    sequence: int
    member_id: UUID
    client_message_id: UUID | None
    body: str
    attachments: list[AttachmentRead]
    mentions: list[UUID]
    created_at: datetime


class ChannelMessageEvent(EventSchema):
    event_name = "channel:message"

    message: TeamMessageRead


class ChannelReadEvent(EventSchema):
    """Tells a member's devices that the member's read position has advanced."""

    event_name = "channel:read"

    channel_id: UUID
    last_read_sequence: int
