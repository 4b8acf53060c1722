"""Parses the messaging events of Messenger and Instagram webhooks, which share one format."""

from datetime import datetime, timedelta
from typing import Any

from app.integrations.meta.events import (
    Contact,
    EditEvent,
    MediaReference,
    MessageContent,
    MessageEvent,
    PlatformEvent,
    ReactionEvent,
    StatusEvent,
    UnsendEvent,
    WatermarkEvent,
    parse_timestamp,
)
from app.integrations.meta.json_values import SHAPE_ERRORS, JsonObject, get_object, get_string
from app.integrations.meta.message_ids import LOCAL_ID_PREFIX, normalize_message_id
from app.models.attachments import AttachmentKind
from app.models.messages import MessageKind, MessageStatus
from app.schemas.messages import LinkDetails, LocationDetails, MessageDetails

MILLISECONDS_PER_SECOND = 1000
# For a reaction event that carries a name but no emoji.
DEFAULT_REACTION = "❤️"
MEDIA_KINDS = {
    "image": AttachmentKind.IMAGE,
    "video": AttachmentKind.VIDEO,
    "audio": AttachmentKind.AUDIO,
    "file": AttachmentKind.DOCUMENT,
    "sticker": AttachmentKind.STICKER,
}


def parse_item(item: JsonObject, *, account_id: str, received_at: datetime) -> PlatformEvent | None:
    def parse_milliseconds(value: Any) -> datetime:
        return parse_timestamp(value, units_per_second=MILLISECONDS_PER_SECOND, received_at=received_at)

    is_echo = str(item["sender"]["id"]) == account_id
    contact = Contact(user_id=str(item["recipient" if is_echo else "sender"]["id"]))
    timestamp = parse_milliseconds(item.get("timestamp"))
    common_fields: dict[str, Any] = {"contact": contact, "timestamp": timestamp}
    match item:
        case {"message": {"mid": str(mid), "is_deleted": True}}:
            return UnsendEvent(**common_fields, external_id=normalize_message_id(mid))
        case {"message": {"mid": str(mid)} as message}:
            return MessageEvent(
                **common_fields,
                external_id=normalize_message_id(mid),
                correlation_id=get_string(message, "metadata"),
                content=parse_content(message),
                is_echo=is_echo,
            )
        case {"message_edit": {"mid": str(mid), "text": str(text)} as edit}:
            # The offset makes the highest num_edit win among edits with equal timestamps.
            edited_at = timestamp + timedelta(microseconds=int(edit.get("num_edit", 0)))
            return EditEvent(contact=contact, timestamp=edited_at, external_id=normalize_message_id(mid), body=text)
        case _ if is_echo:
            return None
        case {"reaction": {"mid": str(mid)} as reaction}:
            emoji = None if reaction.get("action") == "unreact" else reaction.get("emoji") or DEFAULT_REACTION
            return ReactionEvent(**common_fields, external_id=normalize_message_id(mid), emoji=emoji)
        case {"read": {"mid": str(mid)}}:
            return StatusEvent(**common_fields, external_id=normalize_message_id(mid), status=MessageStatus.READ)
        case {"read": {"watermark": watermark}}:
            return WatermarkEvent(contact=contact, timestamp=parse_milliseconds(watermark), status=MessageStatus.READ)
        case {"delivery": {"watermark": watermark}}:
            delivered_at = parse_milliseconds(watermark)
            return WatermarkEvent(contact=contact, timestamp=delivered_at, status=MessageStatus.DELIVERED)
        case {"postback": _} | {"referral": _}:
            return parse_action(item, contact=contact, timestamp=timestamp)
    return None


def parse_action(item: JsonObject, *, contact: Contact, timestamp: datetime) -> MessageEvent:
    """Parse a button press or an opened referral link as a message, since each opens the reply window."""
    postback = get_object(item, "postback")
    referral = parse_referral(item.get("referral") or postback.get("referral"))
    return MessageEvent(
        contact=contact,
        timestamp=timestamp,
        external_id=normalize_message_id(postback.get("mid") or f"{LOCAL_ID_PREFIX}{item.get('timestamp')}"),
        content=MessageContent(body=postback.get("title") or "", details=MessageDetails(referral=referral)),
    )


def parse_referral(referral: JsonObject | None) -> LinkDetails | None:
    if not referral:
        return None
    title = get_object(referral, "ads_context_data").get("ad_title") or referral.get("ref")
    return LinkDetails(title=title, url=referral.get("referer_uri"))


def add_attachment(content: MessageContent, attachment: JsonObject) -> None:
    payload = get_object(attachment, "payload")
    match attachment.get("type"), payload:
        case "location", {"coordinates": coordinates}:
            content.kind = MessageKind.LOCATION
            content.details.location = LocationDetails(latitude=coordinates["lat"], longitude=coordinates["long"])
        case "story_mention", _:
            # Meta forbids storing a story's media.
            content.kind = MessageKind.STORY_MENTION
            content.details.link = LinkDetails(url=payload.get("url"))
        case media_type, {"url": str(url)} if media_type in MEDIA_KINDS:
            kind = AttachmentKind.STICKER if "sticker_id" in payload else MEDIA_KINDS[media_type]
            # A sticker can be paired with an image copy of itself.
            if all(media.source != url for media in content.media):
                content.media.append(MediaReference(kind=kind, source=url))
        case _ if link_url := payload.get("url") or attachment.get("url"):
            content.details.link = LinkDetails(title=payload.get("title") or attachment.get("title"), url=link_url)


def add_context(content: MessageContent, message: JsonObject) -> None:
    reply_to = get_object(message, "reply_to")
    if mid := reply_to.get("mid"):
        content.reply_to_external_id = normalize_message_id(mid)
    if story := reply_to.get("story"):
        content.kind = MessageKind.STORY_REPLY
        content.details.link = LinkDetails(url=story.get("url"))
    content.details.referral = parse_referral(message.get("referral"))


def parse_content(message: JsonObject) -> MessageContent:
    """Return a placeholder, with whatever was readable, if message has an unknown shape or no displayable content."""
    content = MessageContent(body=get_string(message, "text") or "")
    try:
        for attachment in message.get("attachments") or []:
            add_attachment(content, attachment)
        add_context(content, message)
    except SHAPE_ERRORS:
        content.kind = MessageKind.UNSUPPORTED
    if not (content.body or content.media or content.details.link or content.details.location):
        content.kind = MessageKind.UNSUPPORTED
    return content
