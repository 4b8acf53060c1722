from uuid import uuid4

import pytest
from sqlmodel import select

from app.models.connections import Platform
from app.models.notifications import Notification

NOTE_BODY = "Owes us for two classes"


@pytest.fixture
def post_note(staff_client):
    return lambda conversation_id, **fields: staff_client.post(
        f"/conversations/{conversation_id}/notes", json={"body": NOTE_BODY, **fields}
    )


@pytest.mark.parametrize("platform", Platform)
def test_note_never_reaches_the_platform(
    staff_client, open_conversation, post_note, post_reply, advance_time, platform
):
    channel, conversation_id = open_conversation(platform)

    note_id = post_note(conversation_id).json()["id"]
    staff_client.post(f"/conversations/{conversation_id}/messages/{note_id}/retry")
    post_reply(conversation_id, "See you Friday")
    advance_time(hours=1)

    assert [message.text for message in channel.sent_messages] == ["See you Friday"]


def test_note_cannot_be_quoted_to_the_customer(staff_client, conversation, post_note):
    reply = {"body": "About this", "replyToMessageId": post_note(conversation.id).json()["id"]}

    assert staff_client.post(f"/conversations/{conversation.id}/messages", json=reply).status_code == 422


def test_note_does_not_answer_the_customer(conversation, add_message, post_note, list_inbox):
    add_message(conversation, "Friday?")

    post_note(conversation.id)

    [item] = list_inbox()
    assert (item["needsReply"], item["lastMessage"]["body"], item["unreadCount"]) == (True, "Friday?", 1)


def test_note_needs_no_reply_window(create_conversation, post_note):
    assert post_note(create_conversation(last_inbound_at=None).id).status_code == 201


def test_mention_notifies_the_mentioned_member_only(db, owner, admin, staff, conversation, post_note):
    post_note(conversation.id, mentions=[str(owner.id), str(staff.id)])

    [notification] = db.exec(select(Notification))

    assert (notification.member_id, notification.text) == (owner.id, f"Noor Aziz mentioned you: {NOTE_BODY}")


def test_repeated_note_is_stored_and_notified_once(db, owner, conversation, post_note, list_thread):
    fields = {"clientMessageId": str(uuid4()), "mentions": [str(owner.id)]}

    post_note(conversation.id, **fields)
    post_note(conversation.id, **fields)

    assert (len(list_thread()), len(db.exec(select(Notification)).all())) == (1, 1)


def test_member_of_another_workspace_cannot_be_mentioned(other_workspace_owner, conversation, post_note):
    assert post_note(conversation.id, mentions=[str(other_workspace_owner.id)]).status_code == 404
