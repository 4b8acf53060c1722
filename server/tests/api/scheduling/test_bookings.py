import pytest

from app.models.sessions import BookingStatus, SessionStatus
from tests.scheduling import (
    get_error,
    get_json,
    get_past_time,
    get_session,
    post_booking,
    post_json,
)


def put_attendance(client, booking, attendance):
    return client.put(f"/bookings/{booking.id}/attendance", json={"attendance": attendance})


def move_booking(client, booking, session):
    return post_json(client, f"/bookings/{booking.id}/move", sessionId=session.id)


def count_used_seats(client, *session_records):
    return [get_session(client, session.id)["usedSeatCount"] for session in session_records]


@pytest.mark.parametrize(("guest_count", "expected"), [(1, (201, None)), (2, (409, "session_full"))])
def test_guests_count_toward_capacity(
    staff_client, create_session, create_booking, create_customer, guest_count, expected
):
    session = create_session(capacity=5)
    create_booking(session, create_customer(), guest_count=2)

    assert get_error(post_booking(staff_client, session.id, create_customer(), guestCount=guest_count)) == expected


def test_booking_records_its_conversation_and_member(staff_client, staff, create_session, customer, conversation):
    booking = post_booking(staff_client, create_session().id, customer, conversationId=conversation.id).json()

    assert (booking["source"], booking["platform"], booking["bookedById"]) == (
        "conversation",
        "whatsapp",
        str(staff.id),
    )


def test_booking_without_a_conversation_links_to_the_customers_latest(
    staff_client, create_session, customer, create_conversation
):
    create_conversation(customer_id=customer.id, last_message_at=get_past_time())
    latest = create_conversation(customer_id=customer.id)

    assert post_booking(staff_client, create_session().id, customer).json()["contactConversationId"] == str(latest.id)


def test_customer_has_one_active_booking_per_session(staff_client, create_session, create_booking, customer):
    session = create_session()
    create_booking(session, customer)

    assert get_error(post_booking(staff_client, session.id, customer)) == (409, "already_booked")


def test_cancelled_booking_frees_its_seats_for_rebooking(staff_client, create_session, create_booking, customer):
    session = create_session(capacity=1)
    post_json(staff_client, f"/bookings/{create_booking(session, customer).id}/cancel")

    assert post_booking(staff_client, session.id, customer).status_code == 201


def test_repeated_cancellation_keeps_a_newer_booking(staff_client, create_session, create_booking, customer):
    session = create_session()
    cancelled = create_booking(session, customer, status=BookingStatus.CANCELLED)
    create_booking(session, customer)

    post_json(staff_client, f"/bookings/{cancelled.id}/cancel").raise_for_status()

    assert count_used_seats(staff_client, session) == [1]


def test_cancelled_session_cannot_be_booked(staff_client, create_session, customer):
    session = create_session(status=SessionStatus.CANCELLED)

    assert get_error(post_booking(staff_client, session.id, customer)) == (409, "session_closed")


def test_deleted_customer_cannot_be_booked(staff_client, create_session, create_customer):
    assert (
        post_booking(staff_client, create_session().id, create_customer(deleted_at=get_past_time())).status_code == 404
    )


@pytest.mark.parametrize(("guest_count", "expected"), [(2, (200, None)), (3, (409, "session_full"))])
def test_changing_guests_checks_capacity(staff_client, create_session, create_booking, customer, guest_count, expected):
    booking = create_booking(create_session(capacity=3), customer, guest_count=1)

    assert get_error(staff_client.patch(f"/bookings/{booking.id}", json={"guestCount": guest_count})) == expected


def test_moving_a_booking_moves_its_seats(staff_client, create_session, create_booking, customer):
    source, target = create_session(), create_session()

    move_booking(staff_client, create_booking(source, customer, guest_count=1), target)

    assert count_used_seats(staff_client, source, target) == [0, 2]


def test_move_to_a_full_session_keeps_the_booking(staff_client, create_session, create_booking, customer):
    source, target = create_session(), create_session(capacity=1)

    response = move_booking(staff_client, create_booking(source, customer, guest_count=1), target)

    assert (get_error(response), count_used_seats(staff_client, source, target)) == ((409, "session_full"), [2, 0])


def test_booking_can_move_out_of_a_cancelled_session(staff_client, create_session, create_booking, customer):
    booking = create_booking(create_session(status=SessionStatus.CANCELLED), customer)

    assert move_booking(staff_client, booking, create_session()).status_code == 200


def test_cancelled_booking_cannot_be_moved(staff_client, create_session, create_booking, customer):
    booking = create_booking(create_session(), customer, status=BookingStatus.CANCELLED)

    assert get_error(move_booking(staff_client, booking, create_session())) == (409, "booking_changed")


@pytest.mark.parametrize("attendance", ["checkedIn", "noShow", None])
def test_attendance_is_listed_on_the_session(staff_client, create_session, create_booking, customer, attendance):
    session = create_session(get_past_time(), status=SessionStatus.COMPLETED)

    put_attendance(staff_client, create_booking(session, customer, attendance="checkedIn"), attendance)

    assert get_json(staff_client, f"/sessions/{session.id}/bookings")["items"][0]["attendance"] == attendance


def test_no_show_is_rejected_before_the_start(staff_client, create_session, create_booking, customer):
    booking = create_booking(create_session(), customer)

    assert get_error(put_attendance(staff_client, booking, "noShow")) == (409, "session_not_started")


def test_booking_of_a_deleted_customer_cannot_be_moved(staff_client, create_session, create_booking, customer):
    booking = create_booking(create_session(status=SessionStatus.CANCELLED), customer)
    staff_client.delete(f"/customers/{customer.id}")

    response = post_json(staff_client, f"/bookings/{booking.id}/move", sessionId=create_session().id)

    assert response.status_code == 404
