import pytest
from sqlmodel import select

from app.models.messages import Direction
from app.models.notifications import Notification


@pytest.fixture
def url(conversation):
    return f"/conversations/{conversation.id}"


def mark_read(client, url, message):
    return client.post(f"{url}/read", json={"lastReadMessageId": str(message.id)})


def test_reading_clears_the_unread_count_for_the_team(staff_client, owner_client, url, conversation, add_message):
    mark_read(staff_client, url, add_message(conversation))

    assert owner_client.get(url).json()["unreadCount"] == 0


def test_message_that_arrives_during_a_read_stays_unread(staff_client, url, conversation, add_message):
    seen_message = add_message(conversation)
    add_message(conversation)

    assert mark_read(staff_client, url, seen_message).json()["unreadCount"] == 1


def test_late_read_of_an_older_message_changes_nothing(staff_client, url, conversation, add_message):
    older_message, newer_message = add_message(conversation), add_message(conversation)
    mark_read(staff_client, url, newer_message)

    assert mark_read(staff_client, url, older_message).json()["unreadCount"] == 0
    assert staff_client.get(f"{url}/read-cursor").json()["lastReadMessageId"] == str(newer_message.id)


def test_reading_clears_the_message_notifications_of_the_team(db, staff_client, owner, url, conversation, add_message):
    mark_read(staff_client, url, add_message(conversation))

    assert db.exec(select(Notification.read)).all() == [True, True]


def test_mark_unread_restores_the_messages_since_the_last_reply(staff_client, url, conversation, add_message):
    add_message(conversation)
    add_message(conversation, direction=Direction.OUT)
    add_message(conversation)
    mark_read(staff_client, url, add_message(conversation))

    assert staff_client.post(f"{url}/unread").json()["unreadCount"] == 2


def test_mark_unread_after_a_reply_counts_one(staff_client, url, conversation, add_message):
    add_message(conversation, direction=Direction.OUT)

    assert staff_client.post(f"{url}/unread").json()["unreadCount"] == 1


def test_scroll_position_is_restored_on_another_device(staff, create_client, url, conversation, add_message):
    scroll_id, last_read_id = str(add_message(conversation).id), str(add_message(conversation).id)
    cursor = {"scrollMessageId": scroll_id, "lastReadMessageId": last_read_id}

    create_client(staff).put(f"{url}/read-cursor", json=cursor)

    assert create_client(staff).get(f"{url}/read-cursor").json().items() >= cursor.items()


def test_read_position_names_the_first_unread_message(staff_client, url, conversation, add_message):
    mark_read(staff_client, url, add_message(conversation))
    first_unread_message = add_message(conversation)
    add_message(conversation, direction=Direction.OUT)
    add_message(conversation)

    assert staff_client.get(f"{url}/read-cursor").json()["firstUnreadMessageId"] == str(first_unread_message.id)


def test_cursor_belongs_to_one_member(staff_client, owner_client, url, conversation, add_message):
    mark_read(staff_client, url, add_message(conversation))

    assert owner_client.get(f"{url}/read-cursor").json()["lastReadMessageId"] is None


@pytest.mark.parametrize("field", ["lastReadMessageId", "scrollMessageId"])
def test_cursor_rejects_a_message_of_another_conversation(staff_client, url, create_conversation, add_message, field):
    message = add_message(create_conversation())

    assert staff_client.put(f"{url}/read-cursor", json={field: str(message.id)}).status_code == 404
