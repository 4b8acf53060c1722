"""What a customer does: write, react and read. Each action posts its webhook before it returns."""

import hashlib
import io
from datetime import datetime, timedelta

from PIL import Image, ImageOps
from pydantic import Base64Bytes

from app.core.clock import get_current_time
from app.models.connections import Platform
from app.schemas.base import Schema
from dev.stand_ins.meta.media import get_media_type
from dev.stand_ins.meta.state import Account, Contact, JsonObject, MediaFile, build_media_url, edit_account, store_media
from dev.stand_ins.meta.webhooks import (
    deliver_webhooks,
    generate_message_id,
    queue_messaging_event,
    queue_whatsapp_event,
    queue_whatsapp_status,
    to_milliseconds,
)


class InboundMedia(Schema):
    """A file of the customer. Without content it is a generated photo."""

    content: Base64Bytes | None = None
    mime_type: str = "image/jpeg"
    filename: str = "photo.jpg"


class InboundMessage(Schema):
    """Without phone or sender_id, the sender's id is derived from name."""

    text: str = ""
    name: str = "Maya Tan"
    phone: str | None = None
    sender_id: str | None = None
    seconds_ago: float = 0
    media: InboundMedia | None = None


class ReceivedMessage(Schema):
    id: str
    sender_id: str


def draw_photo() -> bytes:
    output = io.BytesIO()
    ImageOps.colorize(Image.radial_gradient("L"), "#ffd9a0", "#1f6f8b").resize((800, 600)).save(output, "JPEG")
    return output.getvalue()


def get_sender_id(account: Account, message: InboundMessage) -> str:
    is_whatsapp = account.platform == Platform.WHATSAPP
    if is_whatsapp and message.phone:
        return "".join(filter(str.isdigit, message.phone))
    name_hash = int.from_bytes(hashlib.sha256(message.name.encode()).digest())
    return message.sender_id or (f"6581{name_hash % 10**6:06d}" if is_whatsapp else f"61{name_hash % 10**14:014d}")


def queue_whatsapp_message(account: Account, contact: Contact, item: JsonObject, sent_at: datetime) -> None:
    contact_key, sender_key = ("wa_id", "from") if contact.id.isdecimal() else ("user_id", "from_user_id")
    message = {sender_key: contact.id, "timestamp": str(int(sent_at.timestamp())), **item}
    sender = {"profile": {"name": contact.name}, contact_key: contact.id}
    queue_whatsapp_event(account, {"contacts": [sender], "messages": [message]})


def build_whatsapp_content(text: str, media: MediaFile | None) -> JsonObject:
    if media is None:
        return {"type": "text", "text": {"body": text}}
    media_type = get_media_type(Platform.WHATSAPP, media.mime_type) or "document"
    content = {"id": media.id, "mime_type": media.mime_type} | ({"caption": text} if text else {})
    if media_type == "document":
        content["filename"] = media.filename
    return {"type": media_type, media_type: content}


def build_messenger_content(account: Account, text: str, media: MediaFile | None) -> JsonObject:
    content: JsonObject = {"text": text} if text else {}
    if media:
        media_type = get_media_type(Platform.MESSENGER, media.mime_type)
        content["attachments"] = [{"type": media_type, "payload": {"url": build_media_url(account, media)}}]
    return content


def receive_message(account_id: str, message: InboundMessage) -> ReceivedMessage:
    sent_at = get_current_time() - timedelta(seconds=message.seconds_ago)
    with edit_account(account_id) as account:
        sender_id = get_sender_id(account, message)
        contact = account.contacts.setdefault(sender_id, Contact(id=sender_id, name=message.name))
        contact.last_inbound_at = max(sent_at, contact.last_inbound_at or sent_at)
        message_id = generate_message_id(account, sender_id)
        media = None
        if file := message.media:
            media = store_media(account, file.content or draw_photo(), mime_type=file.mime_type, filename=file.filename)
        if account.platform == Platform.WHATSAPP:
            item = {"id": message_id, **build_whatsapp_content(message.text, media)}
            queue_whatsapp_message(account, contact, item, sent_at)
        else:
            item = {"mid": message_id, **build_messenger_content(account, message.text, media)}
            queue_messaging_event(account, "messages", sender_id, {"message": item}, occurred_at=sent_at)
    deliver_webhooks(account_id)
    return ReceivedMessage(id=message_id, sender_id=sender_id)


def react_to_message(account_id: str, *, message_id: str, emoji: str) -> None:
    """React to a message that the business sent. An empty emoji removes the reaction."""
    with edit_account(account_id) as account:
        contact_id = next(message.recipient_id for message in account.sent_messages if message.id == message_id)
        if account.platform == Platform.WHATSAPP:
            contact = account.contacts.get(contact_id, Contact(id=contact_id, name=""))
            reaction = {"message_id": message_id, "emoji": emoji}
            item = {"id": generate_message_id(account, contact_id), "type": "reaction", "reaction": reaction}
            queue_whatsapp_message(account, contact, item, get_current_time())
        else:
            reaction = {"mid": message_id, **({"action": "react", "emoji": emoji} if emoji else {"action": "unreact"})}
            queue_messaging_event(account, "message_reactions", contact_id, {"reaction": reaction})
    deliver_webhooks(account_id)


def mark_read(account_id: str, *, sender_id: str | None = None) -> None:
    """Read everything that the business sent to sender_id, or to anyone."""
    with edit_account(account_id) as account:
        messages = [message for message in account.sent_messages if sender_id in (None, message.recipient_id)]
        if account.platform == Platform.WHATSAPP:
            for message in messages:
                queue_whatsapp_status(account, message, "read")
        for contact_id, last_message in {message.recipient_id: message for message in messages}.items():
            if account.platform == Platform.MESSENGER:
                watermark = to_milliseconds(get_current_time())
                queue_messaging_event(account, "message_reads", contact_id, {"read": {"watermark": watermark}})
            elif account.platform == Platform.INSTAGRAM:
                queue_messaging_event(account, "messaging_seen", contact_id, {"read": {"mid": last_message.id}})
    deliver_webhooks(account_id)
