"""Parses the messages, echoes and statuses of WhatsApp webhooks."""

from datetime import datetime
from typing import Any

from app.integrations.meta.events import (
    Contact,
    EditEvent,
    IdentityChangeEvent,
    MediaReference,
    MessageContent,
    MessageEvent,
    PlatformEvent,
    ReactionEvent,
    StatusEvent,
    UnsendEvent,
    parse_timestamp,
)
from app.integrations.meta.json_values import SHAPE_ERRORS, JsonObject, get_object, get_string, list_objects
from app.models.attachments import AttachmentKind
from app.models.messages import MessageKind, MessageStatus
from app.schemas.messages import ContactCardDetails, LinkDetails, LocationDetails, MessageDetails

# The keys of the contact's phone and user id, by the array that holds the item.
CONTACT_KEYS = {
    "messages": ("from", "from_user_id"),
    "message_echoes": ("to", "to_user_id"),
    "statuses": ("recipient_id", "recipient_user_id"),
}
STATUSES = {
    "sent": MessageStatus.SENT,
    "delivered": MessageStatus.DELIVERED,
    "read": MessageStatus.READ,
    "played": MessageStatus.READ,
    "failed": MessageStatus.FAILED,
}


def parse_item(payload: JsonObject, *, received_at: datetime) -> PlatformEvent | None:
    field, item = payload["field"], payload["item"]
    common_fields = {
        "contact": parse_contact(payload),
        "timestamp": parse_timestamp(item.get("timestamp"), units_per_second=1, received_at=received_at),
    }
    if field == "statuses":
        return parse_status(item, common_fields)
    is_echo = field == "message_echoes"
    try:
        if item["type"] in ("reaction", "edit", "revoke", "system"):
            return parse_change(item, common_fields, is_echo=is_echo)
        content = parse_content(item)
    except SHAPE_ERRORS:
        content = MessageContent(kind=MessageKind.UNSUPPORTED)
    return MessageEvent(**common_fields, external_id=item["id"], content=content, is_echo=is_echo)


def parse_contact(payload: JsonObject) -> Contact:
    item, contact = payload["item"], payload["contact"]
    phone_key, user_id_key = CONTACT_KEYS[payload["field"]]
    profile = get_object(contact, "profile")
    return Contact(
        phone=get_string(item, phone_key) or get_string(contact, "wa_id"),
        user_id=get_string(item, user_id_key) or get_string(contact, "user_id"),
        name=get_string(profile, "name"),
        username=get_string(profile, "username"),
    )


def parse_status(item: JsonObject, common_fields: dict[str, Any]) -> StatusEvent | None:
    if item.get("status") not in STATUSES or item.get("recipient_type") == "group":
        return None
    return StatusEvent(
        **common_fields,
        external_id=item["id"],
        correlation_id=item.get("biz_opaque_callback_data"),
        status=STATUSES[item["status"]],
        error_code=next((error.get("code") for error in list_objects(item, "errors")), None),
    )


def parse_change(item: JsonObject, common_fields: dict[str, Any], *, is_echo: bool) -> PlatformEvent | None:
    """Parse an item that changes an existing message or contact."""
    match item:
        case {"type": "reaction"} if is_echo:
            # A message holds only the customer's reaction.
            return None
        case {"type": "reaction", "reaction": reaction}:
            emoji = reaction.get("emoji") or None
            return ReactionEvent(**common_fields, external_id=reaction["message_id"], emoji=emoji)
        case {"type": "edit", "edit": edit}:
            body = parse_text(edit["message"])
            return EditEvent(**common_fields, external_id=edit["original_message_id"], body=body)
        case {"type": "revoke", "revoke": revoke}:
            return UnsendEvent(**common_fields, external_id=revoke["original_message_id"])
        case {"type": "system", "system": system}:
            return parse_identity_change(system, **common_fields)
    raise ValueError(f"item of type {item['type']} has no object of that name")


def parse_identity_change(system: JsonObject, *, contact: Contact, timestamp: datetime) -> IdentityChangeEvent | None:
    new_contact = Contact(phone=system.get("wa_id") or system.get("new_wa_id"), user_id=system.get("user_id"))
    if not new_contact.routing_id:
        return None
    previous_contact = Contact(phone=contact.phone, user_id=system.get("previous_user_id") or contact.user_id)
    return IdentityChangeEvent(contact=previous_contact, timestamp=timestamp, new_contact=new_contact)


def parse_text(item: JsonObject) -> Any:
    """Return the text, caption or button title of a message."""
    content = item[item["type"]]
    match item["type"]:
        case "text":
            return content["body"]
        case "button":
            return content["text"]
        case "interactive":
            reply = content[content["type"]]
            return reply.get("title") or reply["body"]
    return content.get("caption") or ""


def parse_contact_card(card: JsonObject) -> ContactCardDetails:
    phones = [phone.get("phone") or f"+{phone['wa_id']}" for phone in list_objects(card, "phones")]
    return ContactCardDetails(name=card["name"]["formatted_name"], phones=phones)


def parse_typed_content(item: JsonObject) -> MessageContent:
    content = item.get(item["type"], {})
    match item["type"]:
        case "text" | "button" | "interactive":
            return MessageContent(body=parse_text(item))
        case "image" | "video" | "audio" | "document" | "sticker":
            media = MediaReference(
                kind=AttachmentKind(item["type"]),
                source=content["id"],
                mime=content.get("mime_type"),
                name=content.get("filename"),
            )
            return MessageContent(body=parse_text(item), media=[media])
        case "location":
            details = MessageDetails(location=LocationDetails.model_validate(content))
            return MessageContent(kind=MessageKind.LOCATION, details=details)
        case "contacts":
            details = MessageDetails(contact_cards=[parse_contact_card(card) for card in content])
            return MessageContent(kind=MessageKind.CONTACT_CARD, details=details)
        case "order":
            return MessageContent(kind=MessageKind.UNSUPPORTED, body=content.get("text") or "")
    return MessageContent(kind=MessageKind.UNSUPPORTED)


def parse_content(item: JsonObject) -> MessageContent:
    content = parse_typed_content(item)
    # The context of a forwarded message has no id.
    content.reply_to_external_id = get_string(get_object(item, "context"), "id")
    if referral := get_object(item, "referral"):
        content.details.referral = LinkDetails(
            title=get_string(referral, "headline"), url=get_string(referral, "source_url")
        )
    return content
