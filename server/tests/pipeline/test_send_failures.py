from unittest.mock import Mock

import pytest

from app.core.clock import get_current_time
from app.models.connections import ChannelConnection, Platform
from app.services.outbound import part_contents
from tests.media import create_image


def list_sent_texts(channel):
    return [message.text for message in channel.sent_messages]


@pytest.fixture
def retry_message(staff_client, run_tasks):
    def post_retry(message):
        staff_client.post(
            f"/conversations/{message['conversationId']}/messages/{message['id']}/retry"
        ).raise_for_status()
        run_tasks()

    return post_retry


@pytest.fixture
def exhaust_retries(run_tasks, advance_time):
    def run_every_attempt():
        run_tasks()
        for seconds in (1, 4, 16):
            advance_time(seconds=seconds)

    return run_every_attempt


@pytest.mark.parametrize("platform", Platform)
def test_failure_on_part_2_of_4_resends_no_delivered_part(
    platform, open_conversation, staff_client, upload_attachment, post_reply, run_tasks, retry_message, list_thread
):
    channel, conversation_id = open_conversation(platform)
    attachments = [upload_attachment(staff_client, create_image(size=(size, size))) for size in (20, 200, 400)]
    channel.inject_fault("error", call_number=2)
    message = post_reply(conversation_id, "Photos", attachmentIds=[attachment["id"] for attachment in attachments])
    run_tasks()
    state_before_retry = (list_thread()[-1]["status"], len(channel.sent_messages))

    retry_message(message)

    text, *photos = channel.sent_messages
    assert (state_before_retry, list_thread()[-1]["status"], text.text) == (("failed", 1), "sent", "Photos")
    assert [photo.media[0].size_bytes for photo in photos] == [attachment["sizeBytes"] for attachment in attachments]


@pytest.mark.parametrize("fault", ["rate_limit", "server_error"])
def test_refused_call_is_retried_three_times_before_later_messages(
    fault, open_conversation, post_reply, exhaust_retries
):
    channel, conversation_id = open_conversation()
    channel.inject_fault(fault, count=3)
    post_reply(conversation_id, "First")
    post_reply(conversation_id, "Second")

    exhaust_retries()

    assert list_sent_texts(channel) == ["First", "Second"]


@pytest.mark.parametrize(
    ("fault", "failure_code"), [("rate_limit", "rate_limited"), ("server_error", "platform_unavailable")]
)
def test_fourth_refusal_fails_the_message_and_releases_the_next(
    fault, failure_code, open_conversation, post_reply, exhaust_retries, list_thread
):
    channel, conversation_id = open_conversation()
    channel.inject_fault(fault, count=4)
    post_reply(conversation_id, "First")
    post_reply(conversation_id, "Second")

    exhaust_retries()

    assert (list_thread()[1]["failureCode"], list_sent_texts(channel)) == (failure_code, ["Second"])


def test_waiting_retry_does_not_delay_another_conversation(open_conversation, post_reply, run_tasks, list_inbox):
    channel, conversation_id = open_conversation()
    channel.receive_message("Hello", name="Liam Walsh")
    run_tasks()
    [other_conversation_id] = {item["id"] for item in list_inbox()} - {conversation_id}
    channel.inject_fault("rate_limit")

    post_reply(conversation_id, "For Maya")
    post_reply(other_conversation_id, "For Liam")
    run_tasks()

    assert list_sent_texts(channel) == ["For Liam"]


@pytest.mark.parametrize(
    ("platform", "code", "subcode", "failure_code"),
    [
        ("whatsapp", 131047, None, "reply_window_closed"),
        ("whatsapp", 131026, None, "recipient_unavailable"),
        ("whatsapp", 131042, None, "account_restricted"),
        ("whatsapp", 132001, None, "template_rejected"),
        ("whatsapp", 100, None, "content_rejected"),
        ("messenger", 10, 2018300, "controlled_by_other_app"),
        ("messenger", 200, 1545041, "recipient_unavailable"),
        ("instagram", 100, 2018109, "media_rejected"),
    ],
)
def test_permanent_error_fails_at_once_and_keeps_the_connection(
    platform, code, subcode, failure_code, open_conversation, post_reply, run_tasks, list_thread, db
):
    channel, conversation_id = open_conversation(Platform(platform))
    channel.inject_fault("error", code=code, subcode=subcode)

    post_reply(conversation_id, "Hello")
    run_tasks()

    assert (list_thread()[-1]["status"], list_thread()[-1]["failureCode"]) == ("failed", failure_code)
    assert db.get_one(ChannelConnection, channel.connection.id).status == "connected"


def test_revoked_token_fails_the_message_and_marks_the_connection(
    open_conversation, post_reply, run_tasks, list_thread, db
):
    channel, conversation_id = open_conversation()
    channel.inject_fault("revoked_token")

    post_reply(conversation_id, "Hello")
    run_tasks()

    assert list_thread()[-1]["failureCode"] == "channel_disconnected"
    assert db.get_one(ChannelConnection, channel.connection.id).status == "error"


def test_queued_message_fails_when_the_channel_is_disconnected(
    open_conversation, post_reply, owner_client, run_tasks, list_thread
):
    channel, conversation_id = open_conversation()
    post_reply(conversation_id, "Hello")

    owner_client.delete(f"/connections/{channel.connection.id}").raise_for_status()
    run_tasks()

    assert (list_thread()[-1]["failureCode"], channel.sent_messages) == ("channel_disconnected", [])


def test_deleted_workspace_sends_nothing(open_conversation, post_reply, workspace, save_record, run_tasks):
    channel, conversation_id = open_conversation()
    post_reply(conversation_id, "Hello")

    workspace.deleted_at = get_current_time()
    save_record(workspace)
    run_tasks()

    assert channel.sent_messages == []


def test_failed_upload_is_retried(open_conversation, post_reply, gif_url, exhaust_retries):
    channel, conversation_id = open_conversation()
    channel.inject_fault("server_error", operation="upload")
    post_reply(conversation_id, gifUrl=gif_url)

    exhaust_retries()

    assert [message.type for message in channel.sent_messages] == ["sticker"]


def test_file_that_meta_could_not_fetch_is_retried(open_conversation, post_reply, gif_url, exhaust_retries):
    channel, conversation_id = open_conversation(Platform.MESSENGER)
    channel.inject_fault("error", code=100, subcode=2018008)
    post_reply(conversation_id, gifUrl=gif_url)

    exhaust_retries()

    assert [message.type for message in channel.sent_messages] == ["image"]


def test_storage_outage_fails_the_message_and_leaves_nothing_queued(
    open_conversation, post_reply, gif_url, exhaust_retries, list_thread, monkeypatch
):
    _, conversation_id = open_conversation()
    monkeypatch.setattr(part_contents, "read_sticker_file", Mock(side_effect=OSError))
    post_reply(conversation_id, gifUrl=gif_url)

    exhaust_retries()

    assert list_thread()[-1]["status"] == "failed"


def test_failed_status_replaces_sent(open_conversation, post_reply, run_tasks, list_thread):
    channel, conversation_id = open_conversation()
    channel.inject_fault("failed_status")
    post_reply(conversation_id, "Hello")
    run_tasks()

    channel.deliver_webhooks()
    run_tasks()

    assert (list_thread()[-1]["status"], list_thread()[-1]["failureCode"]) == ("failed", "recipient_unavailable")


@pytest.mark.parametrize("refusal_count", [0, 1], ids=["retry sent", "retry waiting"])
def test_late_failure_of_the_first_call_does_not_fail_a_retry(
    refusal_count, open_conversation, post_reply, run_tasks, retry_message, receive_webhooks, advance_time, list_thread
):
    channel, conversation_id = open_conversation()
    channel.inject_fault("failed_status")
    message = post_reply(conversation_id, "Hello")
    run_tasks()
    [failed_status] = channel.account.pending_webhooks
    receive_webhooks(failed_status)
    if refusal_count:
        channel.inject_fault("rate_limit", count=refusal_count)
    retry_message(message)
    failed_status["entry"][0]["changes"][0]["value"]["statuses"][0]["timestamp"] = "0"

    receive_webhooks(failed_status)
    advance_time(seconds=1)

    assert (list_thread()[-1]["status"], list_sent_texts(channel)) == ("sent", ["Hello"])


def test_log_of_a_failed_attempt_omits_the_error_text(open_conversation, post_reply, run_tasks, monkeypatch, caplog):
    _, conversation_id = open_conversation()
    monkeypatch.setattr(
        "app.services.outbound.part_sending.prepare_content", Mock(side_effect=ValueError("Private text"))
    )
    post_reply(conversation_id, "Private text")

    run_tasks()

    [message] = [
        record.getMessage() for record in caplog.records if record.name == "app.services.outbound.part_sending"
    ]
    assert "Private text" not in message
