from datetime import timedelta
from uuid import uuid4

import pytest

from app.core.clock import get_current_time
from app.models.connections import ConnectionStatus, Platform
from app.models.conversations import ConversationStatus
from app.models.messages import Direction


def list_names(client, **params):
    return [item["displayName"] for item in client.get("/conversations", params=params).json()["items"]]


def test_row_shows_the_last_message_and_unread_count(staff_client, conversation, add_message):
    add_message(conversation, "Hello")
    add_message(conversation, "Any slots Friday?")

    [item] = staff_client.get("/conversations").json()["items"]

    assert (item["lastMessage"]["body"], item["unreadCount"], item["needsReply"]) == ("Any slots Friday?", 2, True)


def test_late_message_with_an_earlier_timestamp_is_unread_but_not_last(staff_client, conversation, add_message):
    add_message(conversation, "Second")
    add_message(conversation, "First", created_at=get_current_time() - timedelta(minutes=5))

    [item] = staff_client.get("/conversations").json()["items"]

    assert (item["lastMessage"]["body"], item["unreadCount"]) == ("Second", 2)


def test_reply_clears_needs_reply(staff_client, conversation, add_message):
    add_message(conversation)
    add_message(conversation, "Yes", direction=Direction.OUT)

    assert list_names(staff_client, needsReply=True) == []


def test_automatic_notice_does_not_clear_needs_reply(staff_client, conversation, add_message):
    add_message(conversation)
    add_message(conversation, "Reminder", direction=Direction.OUT, client_message_id=uuid4())

    assert list_names(staff_client, needsReply=True) == ["Maya Tan"]


def test_pages_list_every_conversation_once_newest_first(staff_client, create_conversation):
    current_time = get_current_time()
    for index in range(5):
        create_conversation(contact_name=str(index), last_message_at=current_time - timedelta(hours=index))

    first_page = staff_client.get("/conversations", params={"limit": 3}).json()

    assert [item["displayName"] for item in first_page["items"]] == ["0", "1", "2"]
    assert list_names(staff_client, cursor=first_page["nextCursor"]) == ["3", "4"]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"platform": "instagram"}, {"Instagram"}),
        ({"status": "archived"}, {"Archived"}),
        ({"status": "open"}, {"Instagram", "Mine", "Unread"}),
        ({"assignee": "me"}, {"Mine"}),
        ({"assignee": "unassigned"}, {"Instagram", "Unread"}),
        ({"unread": True}, {"Unread"}),
        ({"needsReply": True}, {"Instagram", "Unread"}),
        ({"needsReply": True, "platform": "whatsapp"}, {"Unread"}),
    ],
)
def test_filters_select_conversations(staff_client, staff, owner, create_conversation, params, expected_names):
    create_conversation(contact_name="Instagram", platform=Platform.INSTAGRAM, needs_reply=True)
    create_conversation(contact_name="Archived", status=ConversationStatus.ARCHIVED, assignee_id=owner.id)
    create_conversation(contact_name="Mine", assignee_id=staff.id)
    create_conversation(contact_name="Unread", unread_count=1, needs_reply=True)

    assert set(list_names(staff_client, **params)) == expected_names


def test_customer_filter_lists_the_linked_conversations(staff_client, create_conversation, create_customer):
    customer = create_customer(name="Sofia Reyes")
    create_conversation(customer_id=customer.id)
    create_conversation()

    assert list_names(staff_client, customerId=customer.id) == ["Sofia Reyes"]


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"contact_phone": "+6585550142"}, "+65 8555 0142"),
        ({"contact_username": "maya.t"}, "@maya.t"),
        ({}, "Unknown customer"),
    ],
)
def test_sender_without_a_name_is_shown_by_phone_or_username(staff_client, create_conversation, fields, expected_name):
    create_conversation(contact_name=None, **fields)

    assert list_names(staff_client) == [expected_name]


def test_conversation_of_a_deleted_customer_shows_unknown_customer(staff_client, create_conversation, create_customer):
    customer = create_customer(deleted_at=get_current_time())
    create_conversation(customer_id=customer.id, contact_phone="+6585550142")

    [item] = staff_client.get("/conversations").json()["items"]

    assert (item["displayName"], item["customerId"], item["contactPhone"]) == ("Unknown customer", None, None)


def test_list_excludes_other_workspaces(other_workspace_client, conversation):
    assert list_names(other_workspace_client) == []


def test_list_runs_one_query_after_authentication(staff_client, create_conversation, add_message, count_queries):
    for _ in range(3):
        add_message(create_conversation())

    assert count_queries(lambda: staff_client.get("/conversations")) == 2


def test_summary_counts_open_conversations(staff_client, create_conversation):
    create_conversation(unread_count=3, needs_reply=True)
    create_conversation(needs_reply=True)
    create_conversation(unread_count=1, needs_reply=True, status=ConversationStatus.ARCHIVED)

    summary = staff_client.get("/conversations/summary").json()

    assert summary == {"unreadCount": 1, "needsReplyCount": 2, "hasConversations": True, "hasConnection": True}


def test_summary_does_not_count_a_disconnected_account_as_a_connection(staff_client, create_connection):
    create_connection(status=ConnectionStatus.DISCONNECTED)

    summary = staff_client.get("/conversations/summary").json()

    assert (summary["hasConversations"], summary["hasConnection"]) == (False, False)
