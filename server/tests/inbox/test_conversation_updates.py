import pytest
from sqlmodel import select

from app.core.clock import get_current_time
from app.models.notifications import Notification
from tests.waiting import wait_until


def patch_conversation(client, conversation, **fields):
    body = {name: value and str(value) for name, value in fields.items()}
    return client.patch(f"/conversations/{conversation.id}", json=body)


def list_notifications(db):
    return {(item.member_id, item.text) for item in db.exec(select(Notification).filter_by(read=False))}


def test_inbound_message_reopens_an_archived_conversation(staff_client, conversation, add_message):
    assert patch_conversation(staff_client, conversation, status="archived").json()["status"] == "archived"

    add_message(conversation)

    assert staff_client.get(f"/conversations/{conversation.id}").json()["status"] == "open"


def test_update_keeps_omitted_fields(staff_client, staff, create_conversation):
    conversation = create_conversation(assignee_id=staff.id)

    assert patch_conversation(staff_client, conversation, status="archived").json()["assigneeId"] == str(staff.id)


def test_null_assignee_unassigns(staff_client, staff, create_conversation):
    conversation = create_conversation(assignee_id=staff.id)

    assert patch_conversation(staff_client, conversation, assigneeId=None).json()["assigneeId"] is None


def test_linking_shows_the_customer_name(staff_client, conversation, create_customer):
    customer = create_customer(name="Grace Wong")

    assert patch_conversation(staff_client, conversation, customerId=customer.id).json()["displayName"] == "Grace Wong"


def test_removed_member_cannot_be_assigned(staff_client, conversation, create_member):
    member = create_member(removed_at=get_current_time())

    assert patch_conversation(staff_client, conversation, assigneeId=member.id).status_code == 404


def test_deleted_customer_cannot_be_linked(staff_client, conversation, create_customer):
    customer = create_customer(deleted_at=get_current_time())

    assert patch_conversation(staff_client, conversation, customerId=customer.id).status_code == 404


def test_member_of_another_workspace_cannot_be_assigned(staff_client, conversation, other_workspace_owner):
    assert patch_conversation(staff_client, conversation, assigneeId=other_workspace_owner.id).status_code == 404


def test_customer_of_another_workspace_cannot_be_linked(staff_client, conversation, create_customer, other_workspace):
    customer = create_customer(workspace_id=other_workspace.id)

    assert patch_conversation(staff_client, conversation, customerId=customer.id).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("GET", "/messages"),
        ("GET", "/messages?around={message_id}"),
        ("POST", "/messages"),
        ("POST", "/messages/{message_id}/retry"),
        ("POST", "/messages/{message_id}/cancel"),
        ("POST", "/notes"),
        ("POST", "/read"),
        ("POST", "/unread"),
        ("GET", "/read-cursor"),
        ("PUT", "/read-cursor"),
        ("POST", "/typing"),
        ("POST", "/draft"),
    ],
)
def test_conversation_of_another_workspace_is_not_found(
    other_workspace_client, conversation, add_message, method, path
):
    message_id = str(add_message(conversation).id)
    url = f"/conversations/{conversation.id}{path.format(message_id=message_id)}"

    response = other_workspace_client.request(method, url, json={"body": "Hello", "lastReadMessageId": message_id})

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_each_change_is_published_with_a_higher_revision(staff_client, conversation, published_events):
    patch_conversation(staff_client, conversation, status="archived")
    patch_conversation(staff_client, conversation, status="open")

    first, second = (event.data["conversation"] for event in published_events)

    assert (first["status"], second["status"]) == ("archived", "open")
    assert first["revision"] < second["revision"]


def test_inbound_message_notifies_everyone_once_while_unassigned(db, owner, staff, conversation, add_message):
    add_message(conversation, "Hello")
    add_message(conversation, "Anyone there?")

    assert list_notifications(db) == {(owner.id, "Anyone there?"), (staff.id, "Anyone there?")}


def test_inbound_message_notifies_only_the_assignee(db, owner, staff, create_conversation, add_message):
    add_message(create_conversation(assignee_id=staff.id), "Hello")

    assert list_notifications(db) == {(staff.id, "Hello")}


def test_assignment_notifies_the_assignee(db, owner_client, staff, conversation):
    patch_conversation(owner_client, conversation, assigneeId=staff.id)

    assert list_notifications(db) == {(staff.id, "Jo Lim assigned this conversation to you")}


def test_self_assignment_notifies_nobody(db, staff_client, staff, conversation):
    patch_conversation(staff_client, conversation, assigneeId=staff.id)

    assert list_notifications(db) == set()


def test_typing_reaches_a_colleague(staff_client, staff, owner_client, conversation, connect_socket):
    socket = connect_socket(owner_client)

    staff_client.post(f"/conversations/{conversation.id}/typing")

    wait_until(lambda: socket.events)
    payload = {"conversationId": str(conversation.id), "memberId": str(staff.id)}
    assert socket.events == [("conversation:typing", payload)]
