"""Any order and duplication of events with distinct timestamps gives the same thread."""

import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlmodel import delete

from app.core.database import open_transaction
from app.models.connections import Platform
from app.models.conversations import Conversation
from app.models.delivery import Watermark
from app.models.webhooks import WebhookEvent
from app.services.inbound.webhook_queue import store_webhook
from tests.pipeline.bodies import (
    CONTACT_IDS,
    build_messaging_body,
    build_whatsapp_body,
    build_whatsapp_item,
    build_whatsapp_message,
    build_whatsapp_status,
    build_whatsapp_text,
    get_unix_time,
)

COMMON_ACTIONS = ["write", "write", "quote", "edit", "unsend", "react", "unreact", "echo", "echo", "read"]
ACTIONS = {
    Platform.WHATSAPP: [*COMMON_ACTIONS, "sent", "delivered", "failed"],
    Platform.MESSENGER: [*COMMON_ACTIONS, "delivered"],
    Platform.INSTAGRAM: COMMON_ACTIONS,
}
CREATING_ACTIONS = ("write", "quote", "echo")
MESSAGE_FIELDS = ("createdAt", "direction", "body", "status", "failureCode", "reaction", "editedAt", "deletedAt")
CONVERSATION_FIELDS = ("lastMessageAt", "lastInboundAt", "needsReply", "unreadCount")


def build_whatsapp_event(action, seconds, target_seconds):
    message_id, target_id, text = f"id{seconds}", f"id{target_seconds}", f"Text {seconds}"
    changes = {
        "edit": ("edit", {"original_message_id": target_id, "message": {"type": "text", "text": {"body": text}}}),
        "unsend": ("revoke", {"original_message_id": target_id}),
        "react": ("reaction", {"message_id": target_id, "emoji": chr(0x1F600 + seconds)}),
        "unreact": ("reaction", {"message_id": target_id}),
    }
    if action in changes:
        return build_whatsapp_message(message_id, *changes[action], seconds=seconds)
    if action == "echo":
        item = build_whatsapp_item(message_id, "text", {"body": text}, seconds=seconds, to=CONTACT_IDS["whatsapp"])
        return build_whatsapp_body(item, field="message_echoes")
    if action in CREATING_ACTIONS:
        context = {"id": target_id} if action == "quote" else {}
        return build_whatsapp_text(message_id, text, seconds=seconds, context=context)
    return build_whatsapp_status(target_id, action, seconds=seconds)


def build_messaging_event(platform, action, seconds, target_seconds):
    message = {"mid": f"id{seconds}", "text": f"Text {seconds}"}
    target, watermark = {"mid": f"id{target_seconds}"}, {"watermark": get_unix_time(target_seconds) * 1000}
    events = {
        "write": {"message": message},
        "quote": {"message": {**message, "reply_to": target}},
        "echo": {"message": {**message, "is_echo": True}},
        "edit": {"message_edit": {**message, **target, "num_edit": seconds}},
        "unsend": {"message": {**target, "is_deleted": True}},
        "react": {"reaction": {**target, "action": "react", "emoji": chr(0x1F600 + seconds)}},
        "unreact": {"reaction": {**target, "action": "unreact"}},
        "delivered": {"delivery": watermark},
        "read": {"read": watermark if platform == Platform.MESSENGER else target},
    }
    return build_messaging_body(platform, seconds=seconds, **events[action])


@st.composite
def generate_history(draw, platform):
    """Return bodies in timestamp order. Each change targets an earlier message, which is unsent at most once."""
    actions = ["write", "echo", *draw(st.lists(st.sampled_from(ACTIONS[platform]), min_size=4, max_size=10))]
    bodies, unsent_targets = [], set()
    for seconds, action in enumerate(actions):
        target_actions = ("echo",) if action in ("sent", "delivered", "read", "failed") else CREATING_ACTIONS
        target = draw(st.sampled_from([index for index in range(seconds) if actions[index] in target_actions] or [0]))
        if action == "unsend":
            if target in unsent_targets:
                continue
            unsent_targets.add(target)
        if platform == Platform.WHATSAPP:
            bodies.append(build_whatsapp_event(action, seconds, target))
        else:
            bodies.append(build_messaging_event(platform, action, seconds, target))
    return bodies


@pytest.fixture
def replay_from_empty(example_channels, run_tasks, list_inbox, list_thread):
    """Apply bodies to an empty inbox and return what the team sees, without the ids that differ between runs."""

    def replay_bodies(bodies):
        with open_transaction() as db:
            for model in (Conversation, Watermark, WebhookEvent):
                db.exec(delete(model))
        for index, body in enumerate(bodies):
            # An extra field defeats the digest, so that a duplicate reaches the rules.
            content = json.dumps(body).replace('"timestamp"', f'"delivery_index": {index}, "timestamp"')
            with open_transaction() as db:
                store_webhook(db, content.encode())
            run_tasks()
        [conversation] = list_inbox()
        messages = list_thread(conversation["id"])
        indexes = {message["id"]: index for index, message in enumerate(messages)}
        return {
            "conversation": {field: conversation[field] for field in CONVERSATION_FIELDS},
            "last_message": (indexes[conversation["lastMessage"]["id"]], conversation["lastMessage"]["body"]),
            "messages": [{field: message[field] for field in MESSAGE_FIELDS} for message in messages],
            "quotes": [message["replyTo"] and indexes[message["replyTo"]["id"]] for message in messages],
        }

    return replay_bodies


@pytest.mark.parametrize("platform", Platform)
@settings(max_examples=15)
@given(data=st.data())
def test_order_and_duplication_do_not_change_the_thread(platform, data, replay_from_empty):
    bodies = data.draw(generate_history(platform))
    duplicates = data.draw(st.lists(st.sampled_from(bodies), max_size=4))
    arrivals = data.draw(st.permutations(bodies + duplicates))

    assert replay_from_empty(arrivals) == replay_from_empty(bodies)
