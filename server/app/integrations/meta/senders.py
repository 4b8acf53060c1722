"""Builds and makes the send calls of the three platforms."""

from dataclasses import dataclass, field

from app.integrations.meta.graph import GraphOutcomeUnknownError, call_graph
from app.integrations.meta.json_values import SHAPE_ERRORS, JsonObject
from app.integrations.meta.message_ids import LOCAL_ID_PREFIX, normalize_message_id
from app.models.attachments import AttachmentKind
from app.models.connections import Platform

MESSAGING_ATTACHMENT_TYPES = {AttachmentKind.DOCUMENT: "file", AttachmentKind.STICKER: "image"}


@dataclass(frozen=True)
class Account:
    platform: Platform
    external_id: str
    access_token: str = field(repr=False)


@dataclass(frozen=True)
class SendOptions:
    recipient_id: str
    # Returned on WhatsApp statuses and Messenger echoes.
    correlation_id: str
    reply_to_external_id: str | None
    has_human_agent_tag: bool

    @property
    def quoted_id(self) -> str | None:
        is_local = (self.reply_to_external_id or "").startswith(LOCAL_ID_PREFIX)
        return None if is_local else self.reply_to_external_id


def build_text_content(platform: Platform, text: str) -> JsonObject:
    if platform == Platform.WHATSAPP:
        return {"type": "text", "text": {"body": text, "preview_url": True}}
    return {"text": text}


def build_template_content(template: JsonObject) -> JsonObject:
    return {"type": "template", "template": template}


def build_url_content(kind: AttachmentKind, url: str) -> JsonObject:
    """Return Messenger or Instagram content whose file Meta fetches from url."""
    return {"attachment": {"type": MESSAGING_ATTACHMENT_TYPES.get(kind, kind), "payload": {"url": url}}}


def upload_whatsapp_content(
    account: Account, kind: AttachmentKind, *, content: bytes, mime: str, name: str
) -> JsonObject:
    """Upload a file and return the message content that refers to it. Repeating an upload is safe."""
    response = call_graph(
        "POST",
        f"{account.external_id}/media",
        access_token=account.access_token,
        data={"messaging_product": "whatsapp", "type": mime},
        files={"file": (name, content, mime)},
    )
    media = {"id": response["id"], "filename": name} if kind == AttachmentKind.DOCUMENT else {"id": response["id"]}
    return {"type": kind, kind: media}


def build_whatsapp_body(content: JsonObject, options: SendOptions) -> JsonObject:
    body = {
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "biz_opaque_callback_data": options.correlation_id,
        **content,
    }
    # Meta accepts a user id in "to" and never delivers it. Without the plus, it can prepend a country code.
    if options.recipient_id.isdigit():
        body["to"] = f"+{options.recipient_id}"
    else:
        body["recipient"] = options.recipient_id
    if options.quoted_id:
        body["context"] = {"message_id": options.quoted_id}
    return body


def build_messaging_body(platform: Platform, content: JsonObject, options: SendOptions) -> JsonObject:
    body: JsonObject = {"recipient": {"id": options.recipient_id}, "message": content}
    if platform == Platform.MESSENGER:
        body |= {"messaging_type": "RESPONSE", "message": content | {"metadata": options.correlation_id}}
    if options.has_human_agent_tag:
        body |= {"messaging_type": "MESSAGE_TAG", "tag": "HUMAN_AGENT"}
    if options.quoted_id:
        body["reply_to"] = {"mid": options.quoted_id}
    return body


def send_read_receipt(account: Account, *, recipient_id: str, message_id: str) -> None:
    """WhatsApp marks the messages up to message_id as read, and the other platforms the whole thread."""
    body: JsonObject = (
        {"messaging_product": "whatsapp", "status": "read", "message_id": message_id}
        if account.platform == Platform.WHATSAPP
        else {"recipient": {"id": recipient_id}, "sender_action": "mark_seen"}
    )
    call_graph("POST", f"{account.external_id}/messages", access_token=account.access_token, json=body)


def send_content(account: Account, content: JsonObject, options: SendOptions) -> str:
    """Send one message and return its id."""
    is_whatsapp = account.platform == Platform.WHATSAPP
    body = (
        build_whatsapp_body(content, options)
        if is_whatsapp
        else build_messaging_body(account.platform, content, options)
    )
    response = call_graph("POST", f"{account.external_id}/messages", access_token=account.access_token, json=body)
    try:
        return normalize_message_id(response["messages"][0]["id"] if is_whatsapp else response["message_id"])
    except SHAPE_ERRORS as error:
        raise GraphOutcomeUnknownError("the send response has no message id") from error
