from datetime import timedelta

from dev.stand_ins.meta.contacts import find_contact, has_written_within
from dev.stand_ins.meta.errors import check_parameter
from dev.stand_ins.meta.media import MEDIA_LIMITS, fetch_upload, get_uploaded_media, store_upload
from dev.stand_ins.meta.state import Account, JsonObject, SentMessage, edit_account
from dev.stand_ins.meta.templates import render_sent_template
from dev.stand_ins.meta.webhooks import generate_message_id, queue_whatsapp_status

MAX_TEXT_LENGTH = 4096
MAX_CAPTION_LENGTH = 1024
MAX_CALLBACK_DATA_LENGTH = 512
REPLY_WINDOW = timedelta(hours=24)
WINDOW_CLOSED_CODE = 131047


def parse_content(account: Account, message: SentMessage) -> None:
    """Validate the request's content and copy its text and file to message."""
    content = message.request.get(message.type) or {}
    if message.type == "text":
        message.text = content.get("body", "")
        check_parameter(0 < len(message.text) <= MAX_TEXT_LENGTH, f"text.body must be 1 to {MAX_TEXT_LENGTH} long")
    elif message.type == "template":
        message.text = render_sent_template(account, content)
    else:
        check_parameter(message.type in MEDIA_LIMITS[account.platform], "Unsupported message type", code=131051)
        message.text = content.get("caption", "")
        max_caption_length = 0 if message.type in ("audio", "sticker") else MAX_CAPTION_LENGTH
        check_parameter(len(message.text) <= max_caption_length, f"caption exceeds {max_caption_length} characters")
        if "link" in content:
            message.media = [store_upload(account.id, message.type, fetch_upload(content["link"]))]
        else:
            message.media = [get_uploaded_media(account.id, message.type, content.get("id", ""))]


def accept_whatsapp_send(account: Account, body: JsonObject, *, failure_code: int | None) -> JsonObject:
    """Validate and record a send. A closed window is not refused: it fails later, by a status webhook."""
    check_parameter(body.get("messaging_product") == "whatsapp", "messaging_product is required")
    check_parameter(account.is_registered, "Account not registered", code=133010)
    check_parameter(len(body.get("biz_opaque_callback_data", "")) <= MAX_CALLBACK_DATA_LENGTH, "Callback data too long")
    address = body.get("to") or body.get("recipient") or ""
    check_parameter(address, "to or recipient is required")
    recipient_id = address.removeprefix("+")
    check_parameter(recipient_id.isdecimal() == ("to" in body), "to takes a phone number, recipient a user id")
    message_id = generate_message_id(account, recipient_id)
    message = SentMessage(id=message_id, recipient_id=recipient_id, type=body.get("type", "text"), request=body)
    parse_content(account, message)
    if message.type != "template" and not has_written_within(find_contact(account, recipient_id), REPLY_WINDOW):
        failure_code = WINDOW_CLOSED_CODE
    with edit_account(account.id) as account:
        if failure_code:
            queue_whatsapp_status(account, message, "failed", failure_code)
        else:
            account.sent_messages.append(message)
            queue_whatsapp_status(account, message, "sent")
            queue_whatsapp_status(account, message, "delivered")
    contact = {"input": address, "wa_id" if "to" in body else "user_id": recipient_id}
    return {"messaging_product": "whatsapp", "contacts": [contact], "messages": [{"id": message.id}]}
