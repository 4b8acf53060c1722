from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.models.connections import Platform
from app.schemas.messages import MessageCreate
from app.services.inbound.contacts import get_or_create_whatsapp_conversation
from app.services.outbound.sending import send_message
from tests.media import PDF_CONTENT

SECONDS_PER_HOUR = 3600
TEMPLATE = {"name": "greeting", "language": {"code": "en"}}


@pytest.mark.parametrize(
    ("platform", "expected_statuses"),
    [
        (Platform.WHATSAPP, ["queued", "sent", "delivered", "read"]),
        (Platform.MESSENGER, ["queued", "sent", "delivered", "read"]),
        (Platform.INSTAGRAM, ["queued", "sent", "sent", "read"]),
    ],
)
def test_send_with_files_and_a_gif_is_one_message_whose_status_rises(
    platform,
    expected_statuses,
    open_conversation,
    staff_client,
    upload_attachment,
    gif_url,
    post_reply,
    run_tasks,
    list_thread,
):
    channel, conversation_id = open_conversation(platform)
    attachment_ids = [upload_attachment(staff_client)["id"] for _ in range(3)]
    statuses = [post_reply(conversation_id, "Here you go", attachmentIds=attachment_ids, gifUrl=gif_url)["status"]]

    for step in (run_tasks, channel.deliver_webhooks, channel.mark_read):
        step()
        run_tasks()
        [_, reply] = list_thread()
        statuses.append(reply["status"])

    assert statuses == expected_statuses
    sticker_type = "sticker" if platform == Platform.WHATSAPP else "image"
    assert [message.type for message in channel.sent_messages] == ["text", "image", "image", "image", sticker_type]


def test_whatsapp_document_keeps_its_filename(
    open_conversation, staff_client, upload_attachment, post_reply, run_tasks
):
    channel, conversation_id = open_conversation()
    attachment = upload_attachment(staff_client, PDF_CONTENT, "Price list.pdf")

    post_reply(conversation_id, attachmentIds=[attachment["id"]])
    run_tasks()

    assert channel.sent_messages[0].request["document"]["filename"] == "Price list.pdf"


@pytest.mark.parametrize(("platform", "part_count"), [("whatsapp", 1), ("messenger", 2), ("instagram", 5)])
def test_long_text_is_split_to_the_platform_limit(platform, part_count, open_conversation, post_reply, run_tasks):
    channel, conversation_id = open_conversation(Platform(platform))
    text = " ".join(["café"] * 700)

    post_reply(conversation_id, text)
    run_tasks()

    assert len(channel.sent_messages) == part_count
    assert " ".join(message.text for message in channel.sent_messages) == text


@pytest.mark.parametrize(
    ("platform", "field"), [("whatsapp", "context"), ("messenger", "reply_to"), ("instagram", "reply_to")]
)
def test_only_the_first_part_quotes(platform, field, open_conversation, post_reply, gif_url, run_tasks, list_thread):
    channel, conversation_id = open_conversation(Platform(platform))
    question = channel.receive_message("And Saturday?")
    run_tasks()

    post_reply(conversation_id, "Yes", gifUrl=gif_url, replyToMessageId=list_thread()[-1]["id"])
    run_tasks()

    assert [list(message.request.get(field, {}).values()) for message in channel.sent_messages] == [[question.id], []]


@pytest.mark.parametrize(("hours_ago", "expected_tag"), [(1, None), (48, "HUMAN_AGENT")])
@pytest.mark.parametrize("platform", [Platform.MESSENGER, Platform.INSTAGRAM])
def test_human_agent_tag_is_used_only_after_24_hours(
    platform, hours_ago, expected_tag, open_conversation, post_reply, run_tasks
):
    channel, conversation_id = open_conversation(platform, seconds_ago=hours_ago * SECONDS_PER_HOUR)

    post_reply(conversation_id, "Sorry for the wait")
    run_tasks()

    assert channel.sent_messages[0].request.get("tag") == expected_tag


def test_template_is_sent_without_a_reply_window(connect_channel, run_tasks, list_thread):
    channel = connect_channel(templates=[{"name": "greeting", "components": [{"type": "BODY", "text": "Hello"}]}])

    with open_transaction() as db:
        conversation = get_or_create_whatsapp_conversation(db, connection=channel.connection, phone="+6585550117")
        send_message(db, conversation=conversation, member=None, payload=MessageCreate(body="Hello"), template=TEMPLATE)
    run_tasks()

    assert [(message.request["to"], message.type) for message in channel.sent_messages] == [("+6585550117", "template")]
    assert list_thread()[0]["status"] == "sent"


def test_send_whose_task_was_lost_is_delivered_periodically(open_conversation, post_reply, queued_tasks, run_tasks):
    channel, conversation_id = open_conversation()
    post_reply(conversation_id, "Yes")
    queued_tasks.clear()

    run_tasks("enqueue_due_deliveries")

    assert [message.text for message in channel.sent_messages] == ["Yes"]


def format_future_time(**duration):
    return (get_current_time() + timedelta(**duration)).isoformat()


def test_scheduled_message_blocks_no_other_and_moves_to_its_send_time(
    open_conversation, post_reply, advance_time, list_thread, list_inbox
):
    channel, conversation_id = open_conversation()
    post_reply(conversation_id, "Later", scheduledAt=format_future_time(hours=1))
    post_reply(conversation_id, "Now")
    advance_time(minutes=59)
    texts_before_send_time = [message.text for message in channel.sent_messages]

    advance_time(minutes=1)

    assert (texts_before_send_time, channel.sent_messages[-1].text) == (["Now"], "Later")
    last_message = list_thread()[-1]
    assert (last_message["body"], last_message["status"], last_message["scheduledAt"]) == ("Later", "sent", None)
    assert list_inbox()[0]["lastMessage"]["body"] == "Later"


def test_overdue_scheduled_messages_are_sent_in_order_of_send_time(open_conversation, post_reply, advance_time):
    channel, conversation_id = open_conversation()
    post_reply(conversation_id, "Second", scheduledAt=format_future_time(hours=2))
    post_reply(conversation_id, "First", scheduledAt=format_future_time(hours=1))

    advance_time(hours=3)

    assert [message.text for message in channel.sent_messages] == ["First", "Second"]


def test_scheduled_message_fails_if_the_window_has_closed_when_it_is_due(
    open_conversation, post_reply, advance_time, list_thread
):
    channel, conversation_id = open_conversation()
    post_reply(conversation_id, "Later", scheduledAt=format_future_time(hours=23))

    advance_time(hours=25)

    assert (channel.sent_messages, list_thread()[-1]["failureCode"]) == ([], "reply_window_closed")


def test_cancelled_message_is_not_sent(open_conversation, post_reply, staff_client, advance_time):
    channel, conversation_id = open_conversation()
    message = post_reply(conversation_id, "Later", scheduledAt=format_future_time(hours=1))

    staff_client.post(f"/conversations/{conversation_id}/messages/{message['id']}/cancel").raise_for_status()
    advance_time(hours=2)

    assert channel.sent_messages == []


def test_message_cannot_be_cancelled_after_it_was_sent(open_conversation, post_reply, staff_client, advance_time):
    _, conversation_id = open_conversation()
    message = post_reply(conversation_id, "Later", scheduledAt=format_future_time(hours=1))
    advance_time(hours=1)

    response = staff_client.post(f"/conversations/{conversation_id}/messages/{message['id']}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "message_not_scheduled")
