"""The Send API that Messenger and Instagram share."""

from datetime import timedelta

from app.models.connections import Platform
from dev.environment import META_APP_ID
from dev.stand_ins.meta.contacts import find_contact, has_written_within
from dev.stand_ins.meta.errors import check_parameter
from dev.stand_ins.meta.media import resolve_attachment
from dev.stand_ins.meta.payloads import GraphRequest
from dev.stand_ins.meta.state import Account, JsonObject, SentMessage, build_media_url, edit_account
from dev.stand_ins.meta.webhooks import (
    convert_to_response_id,
    generate_message_id,
    queue_messaging_event,
    to_milliseconds,
)

MAX_MESSENGER_TEXT_LENGTH = 2000
MAX_INSTAGRAM_TEXT_BYTES = 1000
MAX_IMAGE_COUNTS = {Platform.MESSENGER: 30, Platform.INSTAGRAM: 10}
REPLY_WINDOW = timedelta(hours=24)
HUMAN_AGENT_WINDOW = timedelta(days=7)


def check_recipient(account: Account, body: JsonObject, recipient_id: str) -> None:
    is_instagram = account.platform == Platform.INSTAGRAM
    contact = find_contact(account, recipient_id)
    check_parameter(contact, "No matching user found", subcode=2534014 if is_instagram else 2018001)
    check_parameter(body.get("tag") in (None, "HUMAN_AGENT"), "The tag is not supported")
    check_parameter(("tag" in body) == (body.get("messaging_type") == "MESSAGE_TAG"), "tag requires MESSAGE_TAG")
    check_parameter(
        has_written_within(contact, HUMAN_AGENT_WINDOW if "tag" in body else REPLY_WINDOW),
        "This message is sent outside of allowed window",
        code=10,
        subcode=2534022 if is_instagram else 2018278,
    )


def parse_message(account: Account, request: GraphRequest, recipient_id: str) -> SentMessage:
    content = request.body.get("message") or {}
    text = content.get("text", "")
    attachments = content.get("attachments") or ([content["attachment"]] if "attachment" in content else [])
    check_parameter(bool(text) != bool(attachments), "message requires either text or attachments")
    if account.platform == Platform.INSTAGRAM:
        check_parameter(len(text.encode()) <= MAX_INSTAGRAM_TEXT_BYTES, "message.text is too long")
    check_parameter(len(text) <= MAX_MESSENGER_TEXT_LENGTH, "message.text is too long")
    image_count = sum(attachment["type"] == "image" for attachment in attachments)
    is_image_batch = len(attachments) == image_count <= MAX_IMAGE_COUNTS[account.platform]
    check_parameter(len(attachments) <= 1 or is_image_batch, "message.attachments has too many or non-image items")
    return SentMessage(
        id=generate_message_id(account, recipient_id),
        recipient_id=recipient_id,
        type=attachments[0]["type"] if attachments else "text",
        text=text,
        media=[resolve_attachment(account.id, attachment, request.upload) for attachment in attachments],
        request=request.body,
    )


def queue_send_events(account: Account, message: SentMessage) -> None:
    """Queue the echo, and on Messenger the delivery. An Instagram echo has no app id or metadata."""
    echo: JsonObject = {"mid": message.id, "is_echo": True}
    if message.text:
        echo["text"] = message.text
    else:
        urls = [build_media_url(account, media) for media in message.media]
        echo["attachments"] = [{"type": message.type, "payload": {"url": url}} for url in urls]
    if account.platform == Platform.INSTAGRAM:
        queue_messaging_event(account, "messages", message.recipient_id, {"message": echo})
        return
    echo["app_id"] = int(META_APP_ID)
    if metadata := message.request["message"].get("metadata"):
        echo["metadata"] = metadata
    queue_messaging_event(account, "message_echoes", message.recipient_id, {"message": echo})
    delivery = {"mids": [message.id], "watermark": to_milliseconds(message.created_at)}
    queue_messaging_event(account, "message_deliveries", message.recipient_id, {"delivery": delivery})


def accept_messenger_send(account: Account, request: GraphRequest) -> JsonObject:
    recipient_id = (request.body.get("recipient") or {}).get("id", "")
    check_parameter(recipient_id, "recipient.id is required")
    check_recipient(account, request.body, recipient_id)
    message = parse_message(account, request, recipient_id)
    with edit_account(account.id) as account:
        account.sent_messages.append(message)
        queue_send_events(account, message)
    message_id = convert_to_response_id(message.id) if account.platform == Platform.INSTAGRAM else message.id
    return {"recipient_id": recipient_id, "message_id": message_id}
