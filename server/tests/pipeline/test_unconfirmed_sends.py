"""Calls whose outcome the worker does not learn, and events that overtake a call's response."""

from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock
from uuid import UUID

import pytest

from app.models.connections import Platform
from app.services.outbound import part_sending
from tests.pipeline.bodies import build_messaging_body


def list_replies(thread):
    return [(message["body"], message["status"]) for message in thread if message["direction"] == "out"]


@pytest.fixture
def run_before_response(monkeypatch):
    """Run a callback after the platform has accepted a call and before the worker has recorded the response."""
    send_content = part_sending.send_content

    def patch_send(callback):
        def send_and_run(*args):
            external_id = send_content(*args)
            callback()
            return external_id

        monkeypatch.setattr(part_sending, "send_content", send_and_run)

    return patch_send


@pytest.mark.parametrize("platform", Platform)
def test_lost_response_is_confirmed_by_a_webhook_and_duplicates_nothing(
    platform, open_conversation, post_reply, run_tasks, advance_time, list_thread
):
    channel, conversation_id = open_conversation(platform)
    channel.inject_fault("gateway_timeout")
    post_reply(conversation_id, "Hello")
    run_tasks()

    channel.deliver_webhooks()
    run_tasks()
    advance_time(seconds=61)

    expected_status = "sent" if platform == Platform.INSTAGRAM else "delivered"
    assert (list_replies(list_thread()), len(channel.sent_messages)) == ([("Hello", expected_status)], 1)


def test_unconfirmed_part_holds_the_queue_for_60_seconds_then_fails(
    open_conversation, post_reply, advance_time, list_thread
):
    channel, conversation_id = open_conversation()
    channel.inject_fault("gateway_timeout")
    post_reply(conversation_id, "First")
    post_reply(conversation_id, "Second")
    advance_time(seconds=0)
    advance_time(seconds=59)
    replies_while_waiting = list_replies(list_thread())

    advance_time(seconds=1)

    assert replies_while_waiting == [("First", "queued"), ("Second", "queued")]
    assert [message["failureCode"] for message in list_thread()[1:]] == ["unconfirmed", None]
    assert [message.text for message in channel.sent_messages] == ["First", "Second"]


@pytest.mark.parametrize("platform", Platform)
def test_late_event_corrects_an_unconfirmed_failure(
    platform, open_conversation, post_reply, run_tasks, advance_time, list_thread
):
    channel, conversation_id = open_conversation(platform)
    channel.inject_fault("gateway_timeout")
    post_reply(conversation_id, "Hello")
    run_tasks()
    advance_time(minutes=10)

    channel.mark_read()
    run_tasks()

    assert (list_replies(list_thread()), list_thread()[-1]["failureCode"]) == ([("Hello", "read")], None)


def test_late_confirmation_leaves_the_remaining_parts_to_retry(
    open_conversation, post_reply, gif_url, run_tasks, advance_time, list_thread
):
    channel, conversation_id = open_conversation()
    channel.inject_fault("gateway_timeout")
    post_reply(conversation_id, "Hello", gifUrl=gif_url)
    run_tasks()
    advance_time(minutes=10)

    channel.deliver_webhooks()
    run_tasks()

    assert (list_thread()[-1]["status"], list_thread()[-1]["failureCode"]) == ("failed", "partly_sent")


def test_worker_that_dies_during_a_call_causes_no_second_call(
    open_conversation, post_reply, run_before_response, run_tasks, advance_time, list_thread
):
    channel, conversation_id = open_conversation()
    run_before_response(Mock(side_effect=SystemExit))
    post_reply(conversation_id, "Hello")
    with pytest.raises(SystemExit):
        run_tasks()

    advance_time(seconds=91)

    assert (list_thread()[-1]["failureCode"], len(channel.sent_messages)) == ("unconfirmed", 1)


def test_part_of_a_worker_that_stalls_before_its_call_is_sent_once(open_conversation, post_reply, advance_time):
    channel, conversation_id = open_conversation()
    post_reply(conversation_id, "Hello")
    stalled_attempt = part_sending.start_attempt(UUID(conversation_id))

    advance_time(minutes=2)
    sent_count_after_takeover = len(channel.sent_messages)
    part_sending.send_part(stalled_attempt)

    assert (sent_count_after_takeover, len(channel.sent_messages)) == (1, 1)


@pytest.mark.parametrize("platform", Platform)
def test_events_that_overtake_the_response_add_no_message(
    platform, open_conversation, post_reply, run_before_response, run_tasks, list_thread
):
    channel, conversation_id = open_conversation(platform)
    run_before_response(lambda: (channel.mark_read(), run_tasks()))
    post_reply(conversation_id, "Hello")

    run_tasks()

    assert list_replies(list_thread()) == [("Hello", "read")]


def test_same_text_from_the_instagram_app_during_a_call_is_its_own_message(
    create_example_conversation, post_reply, run_before_response, receive_webhooks, advance_time, list_thread
):
    conversation = create_example_conversation(Platform.INSTAGRAM)
    echo = build_messaging_body(Platform.INSTAGRAM, seconds=900, message={"mid": "ig_1", "is_echo": True, "text": "Hi"})
    run_before_response(lambda: receive_webhooks(echo))
    post_reply(conversation.id, "Hi")
    advance_time(seconds=0)

    advance_time(seconds=30)

    assert list_replies(list_thread()) == [("Hi", "sent"), ("Hi", "sent")]


def test_concurrent_workers_send_each_message_once_and_in_order(open_conversation, post_reply):
    channel, conversation_id = open_conversation()
    texts = [str(index) for index in range(12)]
    for text in texts:
        post_reply(conversation_id, text)

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(part_sending.send_due_parts, [UUID(conversation_id)] * 12))

    assert [message.text for message in channel.sent_messages] == texts
