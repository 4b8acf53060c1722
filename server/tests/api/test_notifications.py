from datetime import timedelta
from uuid import uuid4

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.models.notifications import NotificationKind, TargetType
from app.services.notifications.notifications import NotificationContent, notify_members

TARGET_ID = uuid4()


@pytest.fixture
def notify(workspace):
    def notify_workspace(kind=NotificationKind.MESSAGE, text="Hello", **options):
        content = NotificationContent(kind, TargetType.CONVERSATION, TARGET_ID, title="Maya Tan", text=text)
        with open_transaction() as db:
            notify_members(db, content, workspace_id=workspace.id, **{"member_ids": None, **options})

    return notify_workspace


def list_texts(client):
    return [item["text"] for item in client.get("/notifications").json()["items"]]


def count_unread(client):
    return client.get("/notifications/unread-count").json()["count"]


def test_feed_is_newest_first(staff_client, notify):
    notify(NotificationKind.MENTION, "First")
    notify(NotificationKind.MENTION, "Second")

    assert list_texts(staff_client) == ["Second", "First"]


def test_conversation_has_one_unread_entry_with_its_latest_message(staff_client, notify):
    notify(text="First")
    notify(text="Second")

    assert list_texts(staff_client) == ["Second"]


def test_message_after_reading_adds_an_entry(staff_client, notify):
    notify(text="First")
    staff_client.post("/notifications/read")

    notify(text="Second")

    assert (list_texts(staff_client), count_unread(staff_client)) == (["Second", "First"], 1)


def test_actor_is_not_notified(staff_client, owner_client, staff, notify):
    notify(actor_id=staff.id)

    assert (count_unread(staff_client), count_unread(owner_client)) == (0, 1)


@pytest.mark.parametrize("muted_kind", NotificationKind)
def test_muted_kind_is_the_only_one_skipped(staff_client, notify, muted_kind):
    staff_client.patch("/me", json={"mutedNotificationKinds": [muted_kind]})

    for kind in NotificationKind:
        notify(kind, text=kind)

    assert set(list_texts(staff_client)) == set(NotificationKind) - {muted_kind}


def test_mark_all_read_clears_only_the_members_count(staff_client, owner_client, notify):
    notify()

    staff_client.post("/notifications/read")

    assert (count_unread(staff_client), count_unread(owner_client)) == (0, 1)


def test_marking_one_notification_leaves_the_others_unread(staff_client, notify):
    notify(NotificationKind.MENTION)
    notify(NotificationKind.BOOKING)
    notification_id = staff_client.get("/notifications").json()["items"][0]["id"]

    staff_client.post(f"/notifications/{notification_id}/read")

    assert count_unread(staff_client) == 1


def test_member_cannot_mark_a_colleagues_notification(staff_client, owner_client, notify):
    notify()
    notification_id = owner_client.get("/notifications").json()["items"][0]["id"]

    staff_client.post(f"/notifications/{notification_id}/read")

    assert count_unread(owner_client) == 1


def test_notifications_are_deleted_after_the_retention_period(staff, create_client, notify, run_tasks, time_machine):
    notify()
    time_machine.move_to(get_current_time() + timedelta(days=91))

    run_tasks("delete_old_notifications")

    assert list_texts(create_client(staff)) == []
