"""The platform-independent events that webhook items are parsed into."""

from datetime import UTC, datetime
from typing import Any

from pydantic import BaseModel

from app.integrations.meta.json_values import SHAPE_ERRORS
from app.models.attachments import AttachmentKind
from app.models.messages import MessageKind, MessageStatus
from app.schemas.messages import MessageDetails


class Contact(BaseModel):
    # A WhatsApp business-scoped user id, a Page-scoped id or an Instagram-scoped id.
    user_id: str | None = None
    # A WhatsApp wa_id: digits without a plus.
    phone: str | None = None
    name: str | None = None
    username: str | None = None

    @property
    def routing_id(self) -> str:
        """The id that replies are addressed to. It is empty if the item names no contact."""
        return self.phone or self.user_id or ""


class MediaReference(BaseModel):
    kind: AttachmentKind
    # A WhatsApp media id, or a Messenger or Instagram URL.
    source: str
    mime: str | None = None
    name: str | None = None


class MessageContent(BaseModel):
    kind: MessageKind = MessageKind.STANDARD
    body: str = ""
    media: list[MediaReference] = []
    details: MessageDetails = MessageDetails()
    reply_to_external_id: str | None = None


class PlatformEvent(BaseModel):
    contact: Contact
    timestamp: datetime
    # The message that the event creates or refers to.
    external_id: str = ""
    # The MessagePart id that the send call passed as correlation data.
    correlation_id: str | None = None


class MessageEvent(PlatformEvent):
    content: MessageContent
    # Sent by the business: through this server, or in the platform's own app.
    is_echo: bool = False


class EditEvent(PlatformEvent):
    body: str


class UnsendEvent(PlatformEvent):
    pass


class ReactionEvent(PlatformEvent):
    # None removes the reaction.
    emoji: str | None


class StatusEvent(PlatformEvent):
    status: MessageStatus
    error_code: int | None = None


class WatermarkEvent(PlatformEvent):
    """Every message sent up to timestamp has reached status."""

    status: MessageStatus


class IdentityChangeEvent(PlatformEvent):
    new_contact: Contact


def parse_timestamp(value: Any, *, units_per_second: int, received_at: datetime) -> datetime:
    """Parse a Unix time. A missing, invalid or future value becomes received_at."""
    try:
        return min(datetime.fromtimestamp(int(value) / units_per_second, UTC), received_at)
    except (*SHAPE_ERRORS, OverflowError, OSError):
        return received_at
