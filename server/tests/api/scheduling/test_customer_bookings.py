from app.core.database import open_transaction
from app.models.sessions import BookingStatus, SessionStatus
from app.services.scheduling import customer_bookings
from tests.scheduling import (
    get_json,
    get_monday_time,
    get_past_time,
    get_session,
    list_starts,
    post_json,
)


def get_history(client, customer, period, **params):
    return get_json(client, f"/customers/{customer.id}/bookings", period=period, **params)


def list_history_starts(page):
    return list_starts(item["session"] for item in page["items"])


def transfer_bookings(source, target):
    with open_transaction() as db:
        customer_bookings.transfer_bookings(db, source=source, target=target)


def test_history_shows_every_service_and_the_attendance(
    staff_client, service, create_service, create_session, create_booking, customer
):
    session = create_session(get_past_time(), service_ids=[service.id, create_service(name="Stretch").id])
    create_booking(session, customer, attendance="noShow")

    [item] = get_history(staff_client, customer, "past")["items"]

    assert ([service["name"] for service in item["session"]["services"]], item["attendance"]) == (
        ["Reformer", "Stretch"],
        "noShow",
    )


def test_past_history_pages_from_the_latest(staff_client, create_session, create_booking, customer):
    starts = [get_monday_time("10:00", week_offset) for week_offset in (-2, -3, -4)]
    for start in starts:
        create_booking(create_session(start), customer)

    first_page = get_history(staff_client, customer, "past", limit=2)
    second_page = get_history(staff_client, customer, "past", cursor=first_page["nextCursor"])

    assert list_history_starts(first_page) + list_history_starts(second_page) == starts


def test_upcoming_history_omits_cancellations(staff_client, create_session, create_booking, customer):
    create_booking(create_session(get_monday_time("08:00")), customer, status=BookingStatus.CANCELLED)
    create_booking(create_session(get_monday_time("09:00"), status=SessionStatus.CANCELLED), customer)
    create_booking(create_session(get_monday_time("10:00")), customer)

    assert list_history_starts(get_history(staff_client, customer, "upcoming")) == [get_monday_time("10:00")]


def test_summary_has_the_soonest_booking_and_the_counts(staff_client, create_session, create_booking, customer):
    create_booking(create_session(get_past_time()), customer, attendance="noShow")
    create_booking(create_session(get_monday_time("12:00")), customer)
    soonest = create_booking(create_session(get_monday_time("10:00")), customer)

    summary = get_json(staff_client, f"/customers/{customer.id}/booking-summary")

    assert summary.pop("nextBooking")["id"] == str(soonest.id)
    assert summary == {"upcomingCount": 2, "pastCount": 1, "noShowCount": 1}


def test_cancelling_future_bookings_keeps_past_ones(staff_client, create_session, create_booking, customer):
    past, future = create_session(get_past_time()), create_session()
    for session in (past, future):
        create_booking(session, customer)

    with open_transaction() as db:
        customer_bookings.cancel_future_bookings(db, customer)

    assert [get_session(staff_client, session.id)["usedSeatCount"] for session in (past, future)] == [1, 0]


def test_transfer_keeps_the_larger_of_two_bookings_of_one_session(
    staff_client, create_session, create_booking, create_customer
):
    session, source, target = create_session(), create_customer(), create_customer()
    create_booking(session, source, guest_count=2)
    create_booking(session, target)

    transfer_bookings(source, target)

    [booking] = get_session(staff_client, session.id)["bookings"]
    assert (booking["customerId"], booking["guestCount"]) == (str(target.id), 2)


def test_transfer_leaves_one_waitlist_entry_per_session(staff_client, create_session, create_customer):
    session, source, target = create_session(), create_customer(), create_customer()
    for customer in (source, target):
        post_json(staff_client, f"/sessions/{session.id}/waitlist", customerId=customer.id)

    transfer_bookings(source, target)

    assert [entry["customerId"] for entry in get_session(staff_client, session.id)["waitlist"]] == [str(target.id)]


def test_transfer_removes_a_booked_customer_from_the_waitlist(
    staff_client, create_session, create_booking, create_customer
):
    session, source, target = create_session(), create_customer(), create_customer()
    create_booking(session, source)
    post_json(staff_client, f"/sessions/{session.id}/waitlist", customerId=target.id)

    transfer_bookings(source, target)

    assert get_session(staff_client, session.id)["waitlist"] == []
