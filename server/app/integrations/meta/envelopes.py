"""Authenticates webhook requests and splits their bodies into items that can be processed independently."""

import hashlib
import hmac
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from app.core.settings import get_settings
from app.integrations.meta import messaging_events, whatsapp_events
from app.integrations.meta.account_updates import ACCOUNT_UPDATE_FIELD
from app.integrations.meta.events import PlatformEvent
from app.integrations.meta.json_values import JsonObject, get_object, list_objects, replace_unstorable_values
from app.models.connections import Platform

MESSAGING_PLATFORMS = {"page": Platform.MESSENGER, "instagram": Platform.INSTAGRAM}
WHATSAPP_ITEM_FIELDS = ("messages", "message_echoes", "statuses")


@dataclass(frozen=True)
class WebhookItem:
    platform: Platform
    # A connection's external_account_id, or its business_account_id for an account update.
    account_id: str
    contact_id: str
    payload: JsonObject


def is_signature_valid(body: bytes, signature: str) -> bool:
    secret = get_settings().meta_app_secret.get_secret_value().encode()
    expected_signature = f"sha256={hmac.new(secret, body, hashlib.sha256).hexdigest()}"
    return hmac.compare_digest(signature.encode(), expected_signature.encode())


def is_verify_token_valid(token: str) -> bool:
    return hmac.compare_digest(token.encode(), get_settings().meta_verify_token.get_secret_value().encode())


def find_sender_profile(value: JsonObject, *, phone: Any, user_id: Any) -> JsonObject:
    """Return the item of value's contacts that describes the sender with this phone or user_id."""
    for contact in list_objects(value, "contacts"):
        if (phone and contact.get("wa_id") == phone) or (user_id and contact.get("user_id") == user_id):
            return contact
    return {}


def split_whatsapp_change(change: JsonObject) -> Iterator[WebhookItem]:
    value = get_object(change, "value")
    account_id = str(get_object(value, "metadata").get("phone_number_id"))
    for field in WHATSAPP_ITEM_FIELDS:
        phone_key, user_id_key = whatsapp_events.CONTACT_KEYS[field]
        for item in list_objects(value, field):
            phone, user_id = item.get(phone_key), item.get(user_id_key)
            payload = {
                "field": field,
                "item": item,
                "contact": find_sender_profile(value, phone=phone, user_id=user_id),
            }
            yield WebhookItem(Platform.WHATSAPP, account_id, str(phone or user_id), payload)


def split_whatsapp_entry(entry: JsonObject) -> Iterator[WebhookItem]:
    for change in list_objects(entry, "changes"):
        if change.get("field") == ACCOUNT_UPDATE_FIELD:
            value = get_object(change, "value")
            # In the PARTNER_ events, the entry's id is that of the partner.
            business_account_id = str(get_object(value, "waba_info").get("waba_id") or entry.get("id"))
            payload = {"field": ACCOUNT_UPDATE_FIELD, "item": value, "time": entry.get("time")}
            yield WebhookItem(Platform.WHATSAPP, business_account_id, "", payload)
        else:
            yield from split_whatsapp_change(change)


def split_messaging_entry(platform: Platform, entry: JsonObject) -> Iterator[WebhookItem]:
    account_id = str(entry.get("id"))
    for item in [*list_objects(entry, "messaging"), *list_objects(entry, "standby")]:
        sender_id, recipient_id = (str(get_object(item, role).get("id")) for role in ("sender", "recipient"))
        yield WebhookItem(platform, account_id, recipient_id if sender_id == account_id else sender_id, item)


def split_webhook(envelope: JsonObject) -> Iterator[WebhookItem]:
    """Yield the items in array order. No shape raises, so a malformed item cannot cost the others their storage."""
    envelope = replace_unstorable_values(envelope)
    object_name = str(envelope.get("object"))
    for entry in list_objects(envelope, "entry"):
        if object_name == "whatsapp_business_account":
            yield from split_whatsapp_entry(entry)
        elif object_name in MESSAGING_PLATFORMS:
            yield from split_messaging_entry(MESSAGING_PLATFORMS[object_name], entry)


def parse_item(
    payload: JsonObject, *, platform: Platform, account_id: str, received_at: datetime
) -> PlatformEvent | None:
    """Return the event of a WebhookItem's payload, or None if the inbox has no use for it."""
    if platform == Platform.WHATSAPP:
        return whatsapp_events.parse_item(payload, received_at=received_at)
    return messaging_events.parse_item(payload, account_id=account_id, received_at=received_at)
