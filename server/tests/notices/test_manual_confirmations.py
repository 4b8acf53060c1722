from uuid import uuid4

import pytest

from tests.notices.texts import CONFIRMATION

COMPOSER_TEXT = "Maya is booked for Reformer on Wed 13 Jan at 9:00. See you then!"


@pytest.fixture
def conversation_id(enable_notices, create_conversation, whatsapp_channel, maya):
    return str(create_conversation(connection=whatsapp_channel.connection, customer_id=maya.id).id)


@pytest.fixture
def send_reply(conversation_id, schedule_actions, run_tasks):
    def post_and_deliver(body):
        schedule_actions.post(f"/conversations/{conversation_id}/messages", clientMessageId=str(uuid4()), body=body)
        run_tasks()

    return post_and_deliver


def test_booking_from_a_conversation_is_confirmed_after_ten_minutes(
    session, maya, conversation_id, schedule_actions, send_notices_after
):
    schedule_actions.book_session(session, maya, conversationId=conversation_id)

    assert [send_notices_after(minutes=minutes) for minutes in (7, 4)] == [[], [CONFIRMATION]]


@pytest.mark.parametrize(
    "body",
    [
        COMPOSER_TEXT,
        "Confirmed: 09:00 on 13 January. Bring socks!",
        "No problem! Booked for 13 Jan at 9:00, don't be late. Any questions?",
    ],
)
def test_manual_confirmation_replaces_the_automatic_one(
    session, maya, conversation_id, schedule_actions, send_reply, send_notices_after, body
):
    schedule_actions.book_session(session, maya, conversationId=conversation_id)

    send_reply(body)

    assert send_notices_after(minutes=11) == []


@pytest.mark.parametrize(
    "body",
    [
        "Parking is behind the building.",
        "Open times for Reformer:\n• Wed 13 Jan: 9:00 (2 places left)",
        COMPOSER_TEXT.replace("9:00", "19:00"),
        COMPOSER_TEXT.replace("13 Jan", "20 Jan"),
        "Maya is not booked for 13 Jan at 9:00.",
        "13 Jan at 9:00 is not confirmed yet.",
        "We haven\u2019t booked 13 Jan at 9:00.",
        "13 Jan at 9:00 is fully booked.",
        "13 Jan at 9:00, to be confirmed.",
        "Have you booked 13 Jan at 9:00?",
    ],
)
def test_other_reply_keeps_the_automatic_confirmation(
    session, maya, conversation_id, schedule_actions, send_reply, send_notices_after, body
):
    schedule_actions.book_session(session, maya, conversationId=conversation_id)
    send_notices_after(minutes=1)

    send_reply(body)

    assert send_notices_after(minutes=10) == [CONFIRMATION]


def test_manual_confirmation_of_a_series_covers_every_date(
    series, maya, conversation_id, schedule_actions, send_reply, send_notices_after
):
    path = f"/sessions/{series[0].id}/series-bookings"
    schedule_actions.post(path, customerId=str(maya.id), conversationId=conversation_id)

    send_reply("Maya is booked for Reformer on Wednesdays at 9:00, 10 sessions from 13 Jan. See you then!")

    assert send_notices_after(minutes=11) == []
