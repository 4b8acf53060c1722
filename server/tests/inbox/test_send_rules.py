from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.core.clock import get_current_time
from app.models.connections import ConnectionStatus, Platform
from app.models.conversations import Conversation
from app.models.messages import Direction, MessageStatus
from app.services.outbound.reply_windows import WindowState, get_window_state


@pytest.fixture
def post_message(staff_client):
    return lambda conversation_id, **fields: staff_client.post(
        f"/conversations/{conversation_id}/messages", json={"body": "See you Friday", **fields}
    )


def build_timestamp(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def test_concurrent_sends_with_one_client_id_reach_the_customer_once(open_conversation, post_message, run_tasks):
    channel, conversation_id = open_conversation()
    client_id = str(uuid4())

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_message(conversation_id, clientMessageId=client_id), range(8)))
    run_tasks()

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(channel.sent_messages) == 1


def test_repeated_send_succeeds_after_the_window_has_closed(conversation, post_message, advance_time):
    client_id = str(uuid4())
    message_id = post_message(conversation.id, clientMessageId=client_id, scheduledAt=build_timestamp(hours=1)).json()[
        "id"
    ]
    advance_time(hours=25)

    assert post_message(conversation.id, clientMessageId=client_id).json()["id"] == message_id


@pytest.mark.parametrize(
    ("platform", "age_hours", "is_human_agent_enabled", "expected_status"),
    [
        (Platform.WHATSAPP, 23, True, 201),
        (Platform.WHATSAPP, 25, True, 409),
        (Platform.MESSENGER, 25, True, 201),
        (Platform.MESSENGER, 25, False, 409),
        (Platform.INSTAGRAM, 167, True, 201),
        (Platform.INSTAGRAM, 169, True, 409),
    ],
)
def test_reply_window_is_enforced(
    create_conversation, post_message, override_settings, platform, age_hours, is_human_agent_enabled, expected_status
):
    override_settings(meta_human_agent_enabled=is_human_agent_enabled)
    conversation = create_conversation(
        platform=platform, last_inbound_at=get_current_time() - timedelta(hours=age_hours)
    )

    assert post_message(conversation.id).status_code == expected_status


@given(platform=st.sampled_from(Platform), age=st.timedeltas(timedelta(0), timedelta(days=10)))
def test_automated_message_has_24_hours_on_every_platform(platform, age):
    conversation = Conversation(platform=platform, last_inbound_at=get_current_time())

    state = get_window_state(conversation, at=conversation.last_inbound_at + age, is_automated=True)

    assert state == (WindowState.OPEN if age < timedelta(hours=24) else WindowState.CLOSED)


@pytest.mark.parametrize(
    "fields",
    [
        {"body": " \n"},
        {"body": "a" * 4097},
        {"body": "a\x00"},
        {"attachmentIds": [str(uuid4()) for _ in range(11)]},
        {"gifUrl": "https://gifs.example/cat.gif"},
        {"scheduledAt": "2030-01-01T10:00:00"},
        {"scheduledAt": "9999-12-31T23:59:59-12:00"},
    ],
    ids=["empty", "long", "nul", "eleven files", "foreign gif", "time without a zone", "distant time"],
)
def test_invalid_message_is_rejected_and_not_stored(conversation, post_message, list_thread, fields):
    assert post_message(conversation.id, **fields).status_code == 422
    assert list_thread() == []


def test_send_on_a_disconnected_account_is_rejected(create_connection, create_conversation, post_message):
    conversation = create_conversation(create_connection(status=ConnectionStatus.DISCONNECTED))

    assert post_message(conversation.id).json()["code"] == "connection_unavailable"


def test_new_message_event_includes_its_attachments(
    staff_client, conversation, post_message, upload_attachment, published_events
):
    attachment_id = upload_attachment(staff_client)["id"]

    post_message(conversation.id, attachmentIds=[attachment_id])

    [message] = [event.data["message"] for event in published_events if event.name == "message:new"]
    assert [attachment["id"] for attachment in message["attachments"]] == [attachment_id]


def test_reply_quotes_a_message(conversation, add_message, post_message):
    question = add_message(conversation, "Friday?")

    assert post_message(conversation.id, replyToMessageId=str(question.id)).json()["replyTo"]["body"] == "Friday?"


def test_reply_cannot_quote_another_conversation(conversation, create_conversation, add_message, post_message):
    question = add_message(create_conversation())

    assert post_message(conversation.id, replyToMessageId=str(question.id)).status_code == 404


def test_retry_is_rejected_after_the_window_has_closed(staff_client, create_conversation, add_message):
    conversation = create_conversation(last_inbound_at=get_current_time() - timedelta(hours=25))
    message = add_message(conversation, direction=Direction.OUT, status=MessageStatus.FAILED)

    response = staff_client.post(f"/conversations/{conversation.id}/messages/{message.id}/retry")

    assert response.json()["code"] == "reply_window_closed"


def test_send_later_is_rejected_beyond_the_window(conversation, post_message):
    assert post_message(conversation.id, scheduledAt=build_timestamp(hours=25)).json()["code"] == "reply_window_closed"


def test_send_later_with_a_past_time_sends_now(conversation, post_message):
    assert post_message(conversation.id, scheduledAt=build_timestamp(hours=-1)).json()["scheduledAt"] is None


def test_scheduled_message_answers_the_customer_only_once_it_is_due(
    open_conversation, post_message, list_inbox, advance_time
):
    channel, conversation_id = open_conversation()
    post_message(conversation_id, scheduledAt=build_timestamp(hours=2))

    advance_time(hours=1)
    assert (len(channel.sent_messages), list_inbox()[0]["needsReply"]) == (0, True)
    advance_time(hours=2)
    assert (len(channel.sent_messages), list_inbox()[0]["needsReply"]) == (1, False)


def test_cancelled_message_is_never_sent(staff_client, open_conversation, post_message, advance_time):
    channel, conversation_id = open_conversation()
    message_id = post_message(conversation_id, scheduledAt=build_timestamp(hours=2)).json()["id"]

    staff_client.post(f"/conversations/{conversation_id}/messages/{message_id}/cancel").raise_for_status()
    advance_time(hours=3)

    assert channel.sent_messages == []
