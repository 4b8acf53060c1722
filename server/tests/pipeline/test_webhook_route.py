import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlmodel import delete, select

from app.core import task_queue
from app.core.database import open_transaction
from app.core.settings import get_settings
from app.models.webhooks import WebhookEvent
from app.services.inbound import webhook_queue
from tests.pipeline.bodies import EXAMPLE_DIRECTORY, build_whatsapp_body, build_whatsapp_item, read_example

EXAMPLE_NAMES = sorted(path.stem for path in EXAMPLE_DIRECTORY.glob("*.json"))
ENVELOPE_KEYS = st.sampled_from(["changes", "value", "metadata", "messages", "contacts", "messaging", "sender", "id"])
JSON_VALUES = st.recursive(
    st.none() | st.floats() | st.integers() | st.text(st.characters(), max_size=5),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(ENVELOPE_KEYS, values, max_size=4),
)


def request_handshake(client, token):
    return client.get(
        "/webhooks/meta", params={"hub.mode": "subscribe", "hub.verify_token": token, "hub.challenge": "42"}
    )


def test_handshake_returns_the_bare_challenge(anonymous_client):
    response = request_handshake(anonymous_client, get_settings().meta_verify_token.get_secret_value())

    assert (response.status_code, response.text) == (200, "42")


def test_handshake_with_a_wrong_token_is_refused(anonymous_client):
    assert request_handshake(anonymous_client, "wröng").status_code == 403


def test_every_example_is_refused_after_one_byte_changes(post_webhook, db):
    bodies = list(map(read_example, EXAMPLE_NAMES))

    responses = [post_webhook(body.replace(b"0", b"1", 1), signed_body=body) for body in bodies]

    assert {response.status_code for response in responses} == {403}
    assert db.exec(select(WebhookEvent)).all() == []


def test_unsigned_body_is_refused(anonymous_client):
    assert anonymous_client.post("/webhooks/meta", content=read_example("whatsapp_text")).status_code == 403


@pytest.mark.parametrize("body", [b"<html>", b"[]", b"[" * 100_000], ids=["html", "array", "nested"])
def test_signed_body_that_is_not_a_json_object_is_refused(body, post_webhook):
    assert post_webhook(body).status_code == 400


@settings(max_examples=60)
@given(object_name=st.sampled_from(["page", "whatsapp_business_account"]), entry=JSON_VALUES)
def test_envelope_of_any_shape_is_acknowledged(object_name, entry, post_webhook):
    assert post_webhook({"object": object_name, "entry": [entry]}).status_code == 200


@pytest.mark.parametrize("has_expired", [False, True], ids=["within retention", "after retention"])
def test_repeating_every_example_changes_nothing(
    has_expired, example_channels, receive_examples, list_inbox, list_thread
):
    receive_examples(*EXAMPLE_NAMES)
    expected_threads = [(conversation, list_thread(conversation["id"])) for conversation in list_inbox()]
    if has_expired:
        with open_transaction() as db:
            db.exec(delete(WebhookEvent))

    receive_examples(*EXAMPLE_NAMES)

    assert [(conversation, list_thread(conversation["id"])) for conversation in list_inbox()] == expected_threads


def test_event_is_acknowledged_and_later_processed_when_the_broker_is_down(
    example_channels, post_webhook, run_tasks, list_thread, monkeypatch
):
    def raise_connection_error(*args, **options):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(task_queue, "send_task", raise_connection_error)
        response = post_webhook(read_example("whatsapp_text"))
    run_tasks("enqueue_due_webhook_events")

    assert (response.status_code, len(list_thread())) == (200, 1)


@pytest.mark.parametrize(("backlog_count", "expected_task_count"), [(1, 1), (2, 0)])
def test_sweep_is_skipped_while_the_broker_has_a_backlog(
    example_channels, post_webhook, queued_tasks, monkeypatch, backlog_count, expected_task_count
):
    monkeypatch.setattr(webhook_queue, "MAX_QUEUED_TASKS_FOR_SWEEP", 1)
    post_webhook(read_example("whatsapp_text"))
    queued_tasks.clear()
    for _ in range(backlog_count):
        task_queue.get_celery_app().send_task("process_webhook_events", queue=task_queue.WEBHOOK_QUEUE)

    webhook_queue.enqueue_due_events()

    assert len(queued_tasks) == expected_task_count


def test_query_count_does_not_grow_with_the_batch(post_webhook, count_queries):
    items = [build_whatsapp_item(f"wamid.{index}", "text", {"body": "Hi"}) for index in range(50)]

    assert count_queries(lambda: post_webhook(build_whatsapp_body(*items))) == 1
