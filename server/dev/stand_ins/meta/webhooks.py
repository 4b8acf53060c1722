"""Builds, signs and posts webhook bodies."""

import base64
import hmac
import json
import os
import secrets
from datetime import datetime

from app.core.clock import get_current_time
from app.core.settings import get_settings
from app.integrations.meta.graph import get_http_client
from app.models.connections import Platform
from dev.stand_ins.meta.state import Account, JsonObject, SentMessage, edit_account, generate_id

INSTAGRAM_ID_ESCAPES = str.maketrans({"Z": "ZA", "/": "ZB", "+": "ZC", "=": "ZD"})
# Instagram reports one message under two ids, which differ in this prefix.
INSTAGRAM_RESPONSE_PREFIX = "new_ig_dm_item"
INSTAGRAM_WEBHOOK_PREFIX = "ig_dm_item"


def generate_message_id(account: Account, contact_id: str) -> str:
    """Return a message id as webhooks report it."""
    if account.platform == Platform.INSTAGRAM:
        return encode_instagram_id(
            f"{INSTAGRAM_WEBHOOK_PREFIX}:1:IGMessageID:{account.id}:{contact_id}:{generate_id()}"
        )
    return ("wamid." if account.platform == Platform.WHATSAPP else "m_") + secrets.token_urlsafe(24)


def encode_instagram_id(plain_id: str) -> str:
    return base64.b64encode(plain_id.encode()).decode().translate(INSTAGRAM_ID_ESCAPES)


def convert_to_response_id(instagram_id: str) -> str:
    unescaped_id = instagram_id.replace("ZB", "/").replace("ZC", "+").replace("ZD", "=").replace("ZA", "Z")
    plain_id = base64.b64decode(unescaped_id).decode()
    return encode_instagram_id(INSTAGRAM_RESPONSE_PREFIX + plain_id.removeprefix(INSTAGRAM_WEBHOOK_PREFIX))


def to_milliseconds(instant: datetime) -> int:
    return int(instant.timestamp() * 1000)


def queue_whatsapp_event(account: Account, value: JsonObject) -> None:
    if not account.subscribed_fields:
        return
    display_phone_number = "".join(filter(str.isdigit, account.phone))
    metadata = {"display_phone_number": display_phone_number, "phone_number_id": account.id}
    change = {"field": "messages", "value": {"messaging_product": "whatsapp", "metadata": metadata, **value}}
    entry = {"id": account.business_account_id, "changes": [change]}
    account.pending_webhooks.append({"object": "whatsapp_business_account", "entry": [entry]})


def queue_whatsapp_status(account: Account, message: SentMessage, status: str, error_code: int | None = None) -> None:
    recipient_key = "recipient_id" if message.recipient_id.isdecimal() else "recipient_user_id"
    timestamp = str(int(get_current_time().timestamp()))
    item: JsonObject = {"id": message.id, "status": status, "timestamp": timestamp, recipient_key: message.recipient_id}
    if "biz_opaque_callback_data" in message.request:
        item["biz_opaque_callback_data"] = message.request["biz_opaque_callback_data"]
    if error_code:
        item["errors"] = [{"code": error_code, "title": "Message not delivered", "message": "Message not delivered"}]
    queue_whatsapp_event(account, {"statuses": [item]})


def queue_messaging_event(
    account: Account, field: str, contact_id: str, event: JsonObject, *, occurred_at: datetime | None = None
) -> None:
    """Queue a Messenger or Instagram event, if the app is subscribed to field."""
    if field not in account.subscribed_fields:
        return
    is_echo = event.get("message", {}).get("is_echo", False)
    sender_id, recipient_id = (account.id, contact_id) if is_echo else (contact_id, account.id)
    timestamp = to_milliseconds(occurred_at or get_current_time())
    item = {"sender": {"id": sender_id}, "recipient": {"id": recipient_id}, "timestamp": timestamp, **event}
    entry = {"id": account.id, "time": to_milliseconds(get_current_time()), "messaging": [item]}
    object_name = "page" if account.platform == Platform.MESSENGER else "instagram"
    account.pending_webhooks.append({"object": object_name, "entry": [entry]})


def build_webhook_headers(content: bytes) -> dict[str, str]:
    signature = hmac.digest(get_settings().meta_app_secret.get_secret_value().encode(), content, "sha256").hex()
    return {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={signature}"}


def deliver_webhooks(account_id: str) -> None:
    """Post the account's pending webhooks to the local API, in order."""
    with edit_account(account_id) as account:
        bodies, account.pending_webhooks = account.pending_webhooks, []
    for body in bodies:
        content = json.dumps(body).encode()
        url = f"{os.environ['LOOPBACK_API_URL']}/webhooks/meta"
        get_http_client().post(
            url, content=content, headers=build_webhook_headers(content), timeout=30
        ).raise_for_status()
