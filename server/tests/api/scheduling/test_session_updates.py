from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.models.sessions import SessionStatus
from app.schemas.bookings import BookingCreate
from app.services.scheduling import bookings
from app.services.scheduling.schedule_locks import SessionClosedError
from tests.scheduling import (
    edit_session,
    get_error,
    get_monday_time,
    get_past_time,
    get_session,
    put_session,
)


def book_by_form(session, customer):
    with open_transaction() as db:
        payload = BookingCreate(customer_id=customer.id)
        bookings.create_booking(
            db, workspace_id=session.workspace_id, session_id=session.id, payload=payload, member_id=None
        )


def test_stale_version_is_rejected(staff_client, admin_client, create_session):
    opened = get_session(staff_client, create_session().id)
    put_session(admin_client, opened, title="Barre")

    assert get_error(put_session(staff_client, opened, title="Yoga")) == (409, "version_conflict")


def test_form_booking_made_while_the_editor_is_open_survives_the_save(staff_client, create_session, create_customer):
    session = create_session()
    opened = get_session(staff_client, session.id)
    book_by_form(session, create_customer(name="Sofia Reyes"))

    changes = {"add": [{"customerId": create_customer(name="Liam Walsh").id}]}
    saved = put_session(staff_client, opened, title="Barre", bookingChanges=changes).json()

    assert [(item["customerName"], item["source"]) for item in saved["bookings"]] == [
        ("Sofia Reyes", "form"),
        ("Liam Walsh", "staff"),
    ]


def test_form_cannot_book_a_session_that_has_started(create_session, customer):
    session = create_session(get_current_time() - timedelta(minutes=1))

    with pytest.raises(SessionClosedError):
        book_by_form(session, customer)


def test_saving_only_booking_changes_keeps_the_version(staff_client, create_session, customer):
    response = edit_session(staff_client, create_session().id, bookingChanges={"add": [{"customerId": customer.id}]})

    assert response.json()["version"] == 1


def test_capacity_cannot_fall_below_the_used_seats(staff_client, create_session, create_booking, customer):
    session = create_session()
    create_booking(session, customer, guest_count=2)

    response = edit_session(staff_client, session.id, capacity=2)

    assert (*get_error(response), response.json()["details"]["usedSeatCount"]) == (409, "capacity_below_bookings", 3)


def test_seats_freed_in_a_save_can_be_used_in_it(staff_client, create_session, create_booking, create_customer):
    session = create_session(capacity=5)
    cancelled, increased, reduced = (
        create_booking(session, create_customer(), guest_count=count) for count in (0, 0, 2)
    )
    changes = {
        "add": [{"customerId": create_customer().id}],
        "update": [{"bookingId": increased.id, "guestCount": 2}, {"bookingId": reduced.id, "guestCount": 0}],
        "cancel": [cancelled.id],
    }

    saved = edit_session(staff_client, session.id, bookingChanges=changes).json()

    assert [item["guestCount"] for item in saved["bookings"]] == [2, 0, 0]


def test_rejected_booking_change_stores_no_field(staff_client, create_session, customer):
    session = create_session(capacity=1)

    changes = {"add": [{"customerId": customer.id, "guestCount": 1}]}
    edit_session(staff_client, session.id, title="Barre", bookingChanges=changes)

    assert get_session(staff_client, session.id)["title"] == "Reformer Basics"


def test_booking_of_another_session_cannot_be_changed(staff_client, create_session, create_booking, customer):
    booking = create_booking(create_session(), customer)

    response = edit_session(staff_client, create_session().id, bookingChanges={"cancel": [booking.id]})

    assert get_error(response) == (409, "booking_changed")


def test_availability_is_not_checked_when_time_and_staff_are_unchanged(staff_client, staff, create_session):
    session = create_session(staff_ids=[staff.id])

    assert edit_session(staff_client, session.id, notes="Bring socks").json()["notes"] == "Bring socks"


def test_changed_time_is_checked_against_availability(staff_client, instructor, create_session):
    session = create_session(get_monday_time("16:00"), staff_ids=[instructor.id])

    assert get_error(edit_session(staff_client, session.id, end=get_monday_time("17:30"))) == (409, "staff_unavailable")


def test_added_staff_are_checked_against_availability(staff_client, staff, create_session):
    assert get_error(edit_session(staff_client, create_session().id, staffIds=[staff.id])) == (409, "staff_unavailable")


def test_moved_session_does_not_overlap_itself(staff_client, instructor, create_session):
    session = create_session(get_monday_time("10:00"), staff_ids=[instructor.id], location="Studio 1")

    assert edit_session(staff_client, session.id, start=get_monday_time("10:30")).status_code == 200


def test_completed_session_moved_to_the_future_is_scheduled(staff_client, create_session):
    session = create_session(get_past_time(), status=SessionStatus.COMPLETED)

    response = edit_session(staff_client, session.id, start=get_monday_time("10:00"), end=get_monday_time("11:00"))

    assert response.json()["status"] == "scheduled"


def test_cancelled_session_cannot_be_edited(staff_client, create_session):
    session = create_session(status=SessionStatus.CANCELLED)

    assert get_error(edit_session(staff_client, session.id, title="Barre")) == (409, "session_closed")


def test_removed_member_does_not_return_with_a_past_session_that_is_moved(admin_client, create_session, instructor):
    session = create_session(get_past_time(), staff_ids=[instructor.id])
    admin_client.delete(f"/members/{instructor.id}")

    response = edit_session(admin_client, session.id, start=get_monday_time("10:00"), end=get_monday_time("11:00"))

    assert get_error(response) == (409, "staff_unavailable")
