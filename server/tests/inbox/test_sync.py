from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.services.inbox import sync
from tests.fixtures.messages import add_test_message


@pytest.fixture
def get_changes(staff_client):
    return lambda since=None: staff_client.get("/sync", params={"since": since} if since else {}).json()


def list_bodies(changes):
    return {message["body"] for message in changes["messages"]}


def test_first_sync_issues_a_timestamp_and_a_reset(get_changes):
    changes = get_changes()

    assert (changes["reset"], get_changes(changes["timestamp"])["reset"]) == (True, False)


def test_changes_committed_out_of_order_reach_a_reconnecting_client(get_changes, create_conversation, add_message):
    slow_conversation, fast_conversation = create_conversation(), create_conversation()
    timestamp = get_changes()["timestamp"]

    with open_transaction() as slow_db:
        add_test_message(slow_db, slow_conversation, "Written first")
        add_message(fast_conversation, "Committed first")
        first_changes = get_changes(timestamp)

    assert list_bodies(first_changes) == {"Committed first"}
    assert "Written first" in list_bodies(get_changes(first_changes["timestamp"]))


def test_changes_before_the_overlap_are_omitted(get_changes, conversation, add_message, advance_time):
    add_message(conversation)
    advance_time(minutes=3)

    changes = get_changes(get_changes()["timestamp"])

    assert (changes["conversations"], changes["messages"]) == ([], [])


def test_change_to_an_old_conversation_is_included(staff_client, get_changes, conversation, advance_time):
    advance_time(minutes=10)
    timestamp = get_changes()["timestamp"]

    staff_client.patch(f"/conversations/{conversation.id}", json={"status": "archived"})

    assert [item["status"] for item in get_changes(timestamp)["conversations"]] == ["archived"]


def test_cancelled_message_is_included_as_deleted(staff_client, get_changes, conversation, post_reply, advance_time):
    scheduled_at = (get_current_time() + timedelta(hours=1)).isoformat()
    message = post_reply(conversation.id, "Reminder", scheduledAt=scheduled_at)
    advance_time(minutes=10)
    timestamp = get_changes()["timestamp"]

    staff_client.post(f"/conversations/{conversation.id}/messages/{message['id']}/cancel")

    [change] = get_changes(timestamp)["messages"]
    assert change["deletedAt"] is not None
    assert change["revision"] > message["revision"]


def test_too_many_changes_give_a_reset(get_changes, conversation, add_message, monkeypatch):
    monkeypatch.setattr(sync, "MAX_CHANGE_COUNT", 1)
    timestamp = get_changes()["timestamp"]
    add_message(conversation)
    add_message(conversation)

    changes = get_changes(timestamp)

    assert (changes["reset"], changes["messages"]) == (True, [])


@pytest.mark.parametrize("since", ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"])
def test_distant_timestamp_gives_a_reset(get_changes, since):
    assert get_changes(since)["reset"] is True


def test_changes_exclude_other_workspaces(other_workspace_client, conversation, add_message):
    add_message(conversation)

    changes = other_workspace_client.get("/sync", params={"since": get_current_time().isoformat()}).json()

    assert (changes["conversations"], changes["messages"]) == ([], [])


@pytest.mark.parametrize("age", [timedelta(0), timedelta(days=30)])
def test_deleted_customers_of_the_workspace_are_counted(get_changes, create_customer, other_workspace, age):
    create_customer()
    create_customer(deleted_at=get_current_time())
    create_customer(deleted_at=get_current_time(), workspace_id=other_workspace.id)

    assert get_changes((get_current_time() - age).isoformat())["deletedCustomerCount"] == 1
