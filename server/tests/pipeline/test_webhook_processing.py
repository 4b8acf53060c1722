from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from app.models.connections import ConnectionStatus, Platform
from app.models.webhooks import WebhookEvent
from app.services.inbound import inbound_messages
from app.workers.main import celery
from tests.pipeline.bodies import (
    build_whatsapp_body,
    build_whatsapp_item,
    build_whatsapp_message,
    build_whatsapp_text,
)

pytestmark = pytest.mark.usefixtures("example_channels")


def build_text_items(*texts, **fields):
    return [build_whatsapp_item(f"wamid.{text}", "text", {"body": text}, **fields) for text in texts]


@pytest.fixture
def run_tasks_concurrently(queued_tasks):
    def run_in_threads():
        with ThreadPoolExecutor(8) as executor:
            list(executor.map(lambda task: celery.tasks[task[0]](*task[1]), list(queued_tasks)))

    return run_in_threads


@pytest.fixture
def break_message_storage(monkeypatch):
    """Make storing the message with a given body raise after its insert."""
    add_message = inbound_messages.add_message

    def fail_for_body(body):
        def add_and_raise(db, *, conversation, message):
            add_message(db, conversation=conversation, message=message)
            if message.body == body:
                raise RuntimeError("injected failure")

        monkeypatch.setattr(inbound_messages, "add_message", add_and_raise)

    return fail_for_body


def test_failing_event_does_not_block_its_batch(break_message_storage, receive_webhooks, list_thread, list_inbox):
    break_message_storage("b")

    receive_webhooks(build_whatsapp_body("not an object", {"type": "text"}, *build_text_items("a", "b", "c")))

    assert ([message["body"] for message in list_thread()], list_inbox()[0]["unreadCount"]) == (["a", "c"], 2)


def test_failed_event_is_applied_by_a_later_attempt(break_message_storage, receive_webhooks, advance_time, list_thread):
    break_message_storage("Hi")
    receive_webhooks(build_whatsapp_text("wamid.1", "Hi"))
    break_message_storage(None)

    advance_time(seconds=2)

    assert [message["body"] for message in list_thread()] == ["Hi"]


def test_concurrent_first_messages_make_one_conversation(post_webhook, run_tasks_concurrently, list_inbox):
    # Each form of the sender has its own thread key, so only the conversation's creation can serialize them.
    for sender_index in range(5):
        user_id = f"BR.{sender_index}"
        for phone in (f"55118765000{sender_index}", f"551198765000{sender_index}", None):
            items = build_text_items(f"{user_id} {phone}", from_user_id=user_id, **{"from": phone})
            post_webhook(build_whatsapp_body(*items))

    run_tasks_concurrently()

    assert [conversation["unreadCount"] for conversation in list_inbox()] == [3] * 5


def test_concurrent_workers_keep_the_arrival_order_of_equal_timestamps(
    post_webhook, run_tasks_concurrently, list_thread
):
    texts = [str(index) for index in range(20)]
    for item in build_text_items(*texts):
        post_webhook(build_whatsapp_body(item))

    run_tasks_concurrently()

    assert [message["body"] for message in list_thread()] == texts


def test_one_request_reaches_each_accounts_own_workspace(
    connect_channel, other_workspace, other_workspace_client, receive_webhooks, list_thread
):
    other_account_id = connect_channel(workspace=other_workspace).account_id
    body = build_whatsapp_text("wamid.1", "For Oak")
    body["entry"] += build_whatsapp_body(*build_text_items("For Elm"), account_id=other_account_id)["entry"]

    receive_webhooks(body)

    [other_conversation] = other_workspace_client.get("/conversations").json()["items"]
    assert ([item["body"] for item in list_thread()], other_conversation["lastMessage"]["body"]) == (
        ["For Oak"],
        "For Elm",
    )


@pytest.mark.parametrize(
    ("status", "conversation_count"), [(ConnectionStatus.ERROR, 1), (ConnectionStatus.DISCONNECTED, 0)]
)
def test_only_a_disconnected_account_stops_receiving(
    status, conversation_count, example_channels, save_record, receive_webhooks, list_inbox
):
    connection = example_channels[Platform.WHATSAPP].connection
    connection.status = status
    save_record(connection)

    receive_webhooks(build_whatsapp_text("wamid.1", "Hi"))

    assert len(list_inbox()) == conversation_count


def test_applied_event_keeps_no_payload(receive_webhooks, db):
    receive_webhooks(build_whatsapp_text("wamid.1", "Hi"))

    assert db.exec(select(WebhookEvent.payload)).all() == [None]


def test_repeated_reaction_does_not_undo_a_removal_in_the_same_second(receive_webhooks, list_thread):
    reaction = build_whatsapp_message("wamid.2", "reaction", {"message_id": "wamid.1", "emoji": "👍"})
    removal = build_whatsapp_message("wamid.3", "reaction", {"message_id": "wamid.1"})

    receive_webhooks(build_whatsapp_text("wamid.1", "Hi"), reaction, removal, reaction)

    assert list_thread()[0]["reaction"] is None


def test_retention_deletes_old_events_except_unprocessed_ones(
    receive_webhooks, post_webhook, queued_tasks, time_machine, run_tasks, db
):
    unmatched_edit = build_whatsapp_message("wamid.2", "revoke", {"original_message_id": "wamid.0"})
    receive_webhooks(build_whatsapp_text("wamid.1", "Applied"), unmatched_edit)
    post_webhook(build_whatsapp_text("wamid.3", "Unprocessed"))
    queued_tasks.clear()
    time_machine.shift(8 * 86_400)

    run_tasks("delete_expired_webhook_events")

    [payload] = db.exec(select(WebhookEvent.payload)).all()
    assert "Unprocessed" in payload
