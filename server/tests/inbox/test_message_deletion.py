import pytest

from app.core.clock import get_current_time

RECIPIENT_UNAVAILABLE_CODE = 131026


def delete_message(client, message):
    return client.delete(f"/conversations/{message['conversationId']}/messages/{message['id']}")


@pytest.fixture
def post_note(staff_client, conversation):
    def post_as_author(client=staff_client, **fields):
        payload = {"body": "Owes us for two classes", **fields}
        return client.post(f"/conversations/{conversation.id}/notes", json=payload).raise_for_status().json()

    return post_as_author


@pytest.fixture
def send_with_fault(open_conversation, post_reply, run_tasks):
    def inject_and_send(kind="error", *, call_number=1, **message_fields):
        channel, conversation_id = open_conversation()
        channel.inject_fault(kind, code=RECIPIENT_UNAVAILABLE_CODE, call_number=call_number)
        message = post_reply(conversation_id, "See you Friday", **message_fields)
        run_tasks()
        return message

    return inject_and_send


def test_deleted_note_reaches_other_devices_without_its_text(staff_client, owner_client, post_note):
    delete_message(staff_client, post_note())

    [note] = owner_client.get("/sync", params={"since": get_current_time().isoformat()}).json()["messages"]

    assert (note["body"], note["deletedAt"] is not None) == ("", True)


def test_deleted_note_is_not_searched(staff_client, post_note):
    delete_message(staff_client, post_note())

    assert staff_client.get("/conversations", params={"q": "owes"}).json()["items"] == []


def test_deleting_one_of_two_equal_notes_deletes_only_its_mention(staff_client, owner, owner_client, post_note):
    post_note(mentions=[str(owner.id)])

    delete_message(staff_client, post_note(mentions=[str(owner.id)]))

    assert len(owner_client.get("/notifications").json()["items"]) == 1


def test_admin_can_delete_the_note_of_another_member(admin, create_client, post_note):
    assert delete_message(create_client(admin), post_note()).status_code == 200


def test_staff_cannot_delete_the_note_of_another_member(staff_client, owner_client, post_note):
    assert delete_message(staff_client, post_note(owner_client)).status_code == 403


def test_repeated_deletion_changes_nothing(staff_client, send_with_fault):
    message = send_with_fault()

    assert delete_message(staff_client, message).json() == delete_message(staff_client, message).json()


def test_deleting_a_failed_reply_restores_the_previous_last_message(staff_client, send_with_fault, list_inbox):
    delete_message(staff_client, send_with_fault())

    [item] = list_inbox()
    assert (item["lastMessage"]["body"], item["needsReply"]) == ("Hi, any slots Friday?", True)


def test_deleting_the_only_message_clears_the_last_message(staff_client, conversation, post_reply, run_tasks):
    # The simulator rejects the token of this conversation's connection.
    message = post_reply(conversation.id, "See you Friday")
    run_tasks()

    delete_message(staff_client, message)

    assert staff_client.get(f"/conversations/{conversation.id}").json()["lastMessage"] is None


def test_deleted_reply_is_not_retried(staff_client, send_with_fault):
    message = send_with_fault()
    delete_message(staff_client, message)

    response = staff_client.post(f"/conversations/{message['conversationId']}/messages/{message['id']}/retry")

    assert response.json()["status"] == "failed"


def test_partly_sent_reply_cannot_be_deleted(staff_client, send_with_fault, upload_attachment):
    message = send_with_fault(call_number=2, attachmentIds=[upload_attachment(staff_client)["id"]])

    assert delete_message(staff_client, message).json()["code"] == "message_not_deletable"


@pytest.mark.parametrize(("failing_call_number", "is_undelivered"), [(1, True), (2, False)])
def test_failed_reply_is_undelivered_only_if_no_part_was_sent(
    failing_call_number, is_undelivered, staff_client, send_with_fault, upload_attachment, list_thread
):
    send_with_fault(call_number=failing_call_number, attachmentIds=[upload_attachment(staff_client)["id"]])

    assert list_thread()[-1]["isUndelivered"] is is_undelivered


def test_unconfirmed_reply_cannot_be_deleted(staff_client, send_with_fault, advance_time):
    message = send_with_fault("gateway_timeout")
    advance_time(minutes=2)

    assert delete_message(staff_client, message).json()["code"] == "message_not_deletable"


def test_inbound_message_cannot_be_deleted(owner_client, conversation, add_message):
    message = {"conversationId": conversation.id, "id": add_message(conversation).id}

    assert delete_message(owner_client, message).json()["code"] == "message_not_deletable"
