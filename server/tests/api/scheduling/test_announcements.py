from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from app.models.messages import Message, MessageKind
from tests.scheduling import (
    edit_session,
    post_booking,
    post_json,
    post_session,
)

START = datetime(2027, 1, 15, 1, 30, tzinfo=UTC)


@pytest.fixture
def list_thread_events(db):
    statement = select(Message.body).where(Message.kind == MessageKind.BOOKING_EVENT).order_by(Message.sequence)
    return lambda: db.exec(statement).all()


@pytest.fixture
def linked_conversation(create_conversation, customer):
    return create_conversation(customer_id=customer.id)


def test_booking_notifies_the_session_staff_and_admins_but_not_the_actor(
    admin_client, admin, owner, staff, instructor, create_session, customer, list_bell_entries
):
    session = create_session(START, staff_ids=[instructor.id])

    post_booking(admin_client, session.id, customer, guestCount=1)

    expected = [("Maya Tan booked", "Reformer Basics, Fri 15 Jan, 9:30 · +1 guest")]
    assert [list_bell_entries(member) for member in (owner, instructor, admin, staff)] == [expected, expected, [], []]


def test_repeated_booking_cancellation_notifies_once(
    staff_client, owner, create_session, create_booking, customer, list_bell_entries
):
    booking = create_booking(create_session(START), customer)

    for _ in range(2):
        post_json(staff_client, f"/bookings/{booking.id}/cancel")

    assert list_bell_entries(owner) == [("Maya Tan cancelled", "Reformer Basics, Fri 15 Jan, 9:30")]


def test_series_booking_notifies_once(staff_client, owner, service, customer, list_bell_entries):
    post_session(staff_client, service, START, repeat={"count": 3}, bookings=[{"customerId": customer.id}])

    assert list_bell_entries(owner) == [("Maya Tan booked", "Reformer Basics, Fri 15 Jan, 9:30 and 2 more dates")]


def test_series_cancellation_notifies_once(staff_client, owner, service, list_bell_entries):
    session_id = post_session(staff_client, service, repeat={"count": 3}).json()["id"]

    post_json(staff_client, f"/sessions/{session_id}/cancel", scope="following")

    assert [title for title, _ in list_bell_entries(owner)] == ["Session cancelled"]


def test_booking_appears_in_its_conversation(
    staff_client, create_session, customer, linked_conversation, list_thread_events
):
    post_booking(staff_client, create_session(START).id, customer, conversationId=linked_conversation.id)

    assert list_thread_events() == ["Booked: Reformer Basics, Fri 15 Jan, 9:30"]


def test_booking_for_another_customer_names_them_in_the_conversation(
    staff_client, create_session, create_customer, linked_conversation, list_thread_events
):
    child = create_customer(name="Ethan Tan")

    post_booking(staff_client, create_session(START).id, child, conversationId=linked_conversation.id)

    assert list_thread_events() == ["Booked for Ethan Tan: Reformer Basics, Fri 15 Jan, 9:30"]


def test_moved_session_appears_in_the_conversations_of_its_bookings(
    staff_client, create_session, create_booking, customer, linked_conversation, list_thread_events
):
    session = create_session(START)
    create_booking(session, customer, conversation_id=linked_conversation.id)

    edit_session(staff_client, session.id, start=START + timedelta(minutes=30))

    assert list_thread_events() == ["Session moved: Reformer Basics, Fri 15 Jan, 10:00"]


def test_move_is_not_announced_to_a_customer_that_the_same_save_removes(
    staff_client, create_session, create_booking, customer, linked_conversation, list_thread_events
):
    session = create_session(START)
    booking = create_booking(session, customer, conversation_id=linked_conversation.id)

    edit_session(staff_client, session.id, start=START + timedelta(minutes=30), bookingChanges={"cancel": [booking.id]})

    assert [event.split(":")[0] for event in list_thread_events()] == ["Booking cancelled"]


def test_booking_publishes_the_new_seat_count(staff_client, create_session, customer, published_events):
    post_booking(staff_client, create_session().id, customer, guestCount=1)

    [event] = [event for event in published_events if event.name == "session:update"]
    assert [session["usedSeatCount"] for session in event.data["sessions"]] == [2]


def test_rejected_save_publishes_nothing(staff_client, owner, service, create_customer, published_events):
    attendees = [{"customerId": create_customer().id} for _ in range(2)]

    post_session(staff_client, service, capacity=1, bookings=attendees)

    assert published_events == []
