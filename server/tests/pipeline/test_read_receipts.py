import pytest

from app.models.connections import Platform


def test_reply_marks_the_last_whatsapp_message_as_read(open_conversation, post_reply, run_tasks):
    channel, conversation_id = open_conversation()
    last_message = channel.receive_message("Or Saturday?")
    run_tasks()

    post_reply(conversation_id, "Both work")
    run_tasks()

    assert [receipt["message_id"] for receipt in channel.account.read_receipts] == [last_message.id]


@pytest.mark.parametrize("platform", [Platform.MESSENGER, Platform.INSTAGRAM])
def test_reply_marks_the_thread_as_seen(open_conversation, post_reply, run_tasks, platform):
    channel, conversation_id = open_conversation(platform)

    post_reply(conversation_id, "Yes, at 9")
    run_tasks()

    recipient = {"id": channel.sent_messages[0].recipient_id}
    assert channel.account.read_receipts == [{"recipient": recipient, "sender_action": "mark_seen"}]


def test_consecutive_replies_send_one_receipt(open_conversation, post_reply, run_tasks):
    channel, conversation_id = open_conversation()

    post_reply(conversation_id, "Yes")
    post_reply(conversation_id, "At 9")
    run_tasks()

    assert len(channel.account.read_receipts) == 1


def test_reading_without_a_reply_sends_no_receipt(staff_client, open_conversation, list_thread, run_tasks):
    channel, conversation_id = open_conversation()

    staff_client.post(f"/conversations/{conversation_id}/read", json={"lastReadMessageId": list_thread()[0]["id"]})
    run_tasks()

    assert channel.account.read_receipts == []
