"""Webhook bodies: the synthetic examples in webhooks/, and builders for other cases."""

from datetime import UTC, datetime, timedelta
from pathlib import Path

from app.models.connections import Platform

EXAMPLE_DIRECTORY = Path(__file__).parent / "webhooks"
BASE_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)
ACCOUNT_IDS = {
    Platform.WHATSAPP: "100000000000001",
    Platform.MESSENGER: "200000000000001",
    Platform.INSTAGRAM: "300000000000001",
}
CONTACT_IDS = {
    Platform.WHATSAPP: "12025550101",
    Platform.MESSENGER: "6100000000000001",
    Platform.INSTAGRAM: "7100000000000001",
}


def read_example(name):
    return (EXAMPLE_DIRECTORY / f"{name}.json").read_bytes()


def format_time(seconds):
    """Return BASE_TIME plus seconds as the API writes it."""
    return (BASE_TIME + timedelta(seconds=seconds)).strftime("%Y-%m-%dT%H:%M:%SZ")


def get_unix_time(seconds):
    return int(BASE_TIME.timestamp()) + seconds


def build_whatsapp_body(*items, field="messages", contacts=(), account_id=ACCOUNT_IDS[Platform.WHATSAPP]):
    value = {"metadata": {"phone_number_id": account_id}, "contacts": list(contacts), field: list(items)}
    return {"object": "whatsapp_business_account", "entry": [{"changes": [{"field": "messages", "value": value}]}]}


def build_whatsapp_item(message_id, message_type, content, *, seconds=0, **fields):
    item = {"from": CONTACT_IDS[Platform.WHATSAPP], "id": message_id, "timestamp": str(get_unix_time(seconds))}
    return {**item, "type": message_type, message_type: content, **fields}


def build_whatsapp_message(message_id, message_type, content, **fields):
    return build_whatsapp_body(build_whatsapp_item(message_id, message_type, content, **fields))


def build_whatsapp_text(message_id, text, **fields):
    return build_whatsapp_message(message_id, "text", {"body": text}, **fields)


def build_whatsapp_status(message_id, status, *, seconds=0, **fields):
    item = {"id": message_id, "status": status, "timestamp": str(get_unix_time(seconds))}
    return build_whatsapp_body({**item, "recipient_id": CONTACT_IDS[Platform.WHATSAPP], **fields}, field="statuses")


def build_messaging_body(platform=Platform.MESSENGER, *, seconds=0, **event):
    account, contact = {"id": ACCOUNT_IDS[platform]}, {"id": CONTACT_IDS[platform]}
    sender, recipient = (account, contact) if event.get("message", {}).get("is_echo") else (contact, account)
    item = {"sender": sender, "recipient": recipient, "timestamp": get_unix_time(seconds) * 1000, **event}
    object_name = "page" if platform == Platform.MESSENGER else "instagram"
    return {"object": object_name, "entry": [{**account, "messaging": [item]}]}
