import pytest

from app.models.connections import Platform
from app.workers.main import celery

PHONE = "+6585550117"


@pytest.fixture
def receive_reply(whatsapp_channel, run_tasks):
    def receive_and_process(text, **fields):
        whatsapp_channel.receive_message(text, phone=PHONE, **fields)
        run_tasks()

    return receive_and_process


@pytest.fixture
def is_opted_out(staff_client):
    return lambda customer: staff_client.get(f"/customers/{customer.id}").json()["isOptedOut"]


@pytest.mark.parametrize("text", ["STOP", "stop", " Stop! ", "Unsubscribe"])
def test_stop_opts_the_customer_out(maya, receive_reply, is_opted_out, text):
    receive_reply(text)

    assert is_opted_out(maya)


@pytest.mark.parametrize("text", ["Can I stop by at 5?", "Stop?", "bus stop"])
def test_keyword_in_a_sentence_or_question_changes_nothing(maya, receive_reply, is_opted_out, text):
    receive_reply(text)

    assert not is_opted_out(maya)


def test_stop_prevents_a_pending_notice(session, maya, receive_reply, schedule_actions, send_notices_after):
    schedule_actions.book_session(session, maya)

    receive_reply("STOP")

    assert send_notices_after(minutes=3) == []


def test_start_undoes_stop(maya, receive_reply, is_opted_out):
    receive_reply("STOP")

    receive_reply("START")

    assert not is_opted_out(maya)


def test_older_start_that_arrives_late_is_ignored(maya, receive_reply, is_opted_out):
    receive_reply("STOP")

    receive_reply("START", seconds_ago=60)

    assert is_opted_out(maya)


def test_thread_shows_each_change_once(maya, receive_reply, list_thread):
    for text in ("STOP", "STOP", "START"):
        receive_reply(text)

    assert [message["body"] for message in list_thread() if message["kind"] == "optOutEvent"] == [
        "The customer turned automatic messages off",
        "The customer turned automatic messages on",
    ]


def test_stop_covers_every_customer_with_the_phone(maya, create_customer, receive_reply, is_opted_out):
    child = create_customer(name="Leo Tan", phones=[PHONE])
    stranger = create_customer(name="Liam Walsh", phones=["+6585550118"])

    receive_reply("STOP")

    assert [is_opted_out(customer) for customer in (maya, child, stranger)] == [True, True, False]


def test_stop_on_instagram_opts_out_the_linked_customer(maya, open_conversation, staff_client, run_tasks, is_opted_out):
    channel, conversation_id = open_conversation(Platform.INSTAGRAM)
    staff_client.patch(f"/conversations/{conversation_id}", json={"customerId": str(maya.id)}).raise_for_status()

    channel.receive_message("STOP")
    run_tasks()

    assert is_opted_out(maya)


def test_stop_from_an_unknown_sender_is_an_ordinary_message(receive_reply, list_thread):
    receive_reply("STOP")

    assert [message["body"] for message in list_thread()] == ["STOP"]


def test_stop_is_applied_after_its_task_is_lost(maya, whatsapp_channel, queued_tasks, run_tasks, is_opted_out):
    whatsapp_channel.receive_message("STOP", phone=PHONE)
    name, args = queued_tasks.popleft()
    celery.tasks[name](*args)
    queued_tasks.clear()

    run_tasks("enqueue_due_notices")

    assert is_opted_out(maya)
