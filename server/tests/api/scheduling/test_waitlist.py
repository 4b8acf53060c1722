import pytest

from tests.scheduling import (
    edit_session,
    get_error,
    get_session,
    post_json,
)


@pytest.fixture
def full_session(create_session):
    return create_session(capacity=2)


@pytest.fixture
def booking(full_session, create_booking, customer):
    return create_booking(full_session, customer, guest_count=1)


@pytest.fixture
def add_to_waitlist(staff_client, full_session, booking, create_customer):
    def add_new_customer(name, guest_count=0):
        body = {"customerId": create_customer(name=name).id, "guestCount": guest_count}
        return post_json(staff_client, f"/sessions/{full_session.id}/waitlist", **body).json()["waitlist"][-1]

    return add_new_customer


def list_titles(entries):
    return [title for title, _ in entries]


def test_waitlist_marks_who_fits_the_freed_seats(staff_client, full_session, booking, add_to_waitlist):
    add_to_waitlist("Sofia Reyes", guest_count=1)
    add_to_waitlist("Liam Walsh")

    staff_client.patch(f"/bookings/{booking.id}", json={"guestCount": 0})

    waitlist = get_session(staff_client, full_session.id)["waitlist"]
    assert [(entry["customerName"], entry["fits"]) for entry in waitlist] == [
        ("Sofia Reyes", False),
        ("Liam Walsh", True),
    ]


def test_cancellation_tells_staff_who_fits(owner_client, owner, booking, add_to_waitlist, list_bell_entries):
    add_to_waitlist("Hana Sato", guest_count=2)
    add_to_waitlist("Sofia Reyes", guest_count=1)
    add_to_waitlist("Liam Walsh")

    post_json(owner_client, f"/bookings/{booking.id}/cancel")

    assert list_titles(list_bell_entries(owner)) == ["A place opened for Sofia Reyes or 1 other"]


def test_raising_capacity_tells_staff_who_fits(staff_client, owner, full_session, add_to_waitlist, list_bell_entries):
    add_to_waitlist("Liam Walsh")

    edit_session(staff_client, full_session.id, capacity=3)

    assert list_titles(list_bell_entries(owner)) == ["A place opened for Liam Walsh"]


def test_booking_a_waiting_customer_clears_their_notification(owner_client, full_session, add_to_waitlist):
    entry = add_to_waitlist("Liam Walsh")
    edit_session(owner_client, full_session.id, capacity=3)

    post_json(owner_client, f"/sessions/{full_session.id}/bookings", customerId=entry["customerId"])

    notifications = owner_client.get("/notifications").json()["items"]
    assert [(item["title"], item["read"]) for item in notifications] == [("A place opened for Liam Walsh", True)]


def test_nobody_is_notified_when_no_entry_fits(staff_client, owner, booking, add_to_waitlist, list_bell_entries):
    add_to_waitlist("Sofia Reyes", guest_count=1)

    staff_client.patch(f"/bookings/{booking.id}", json={"guestCount": 0})

    assert list_bell_entries(owner) == []


def test_booking_an_entry_replaces_it_with_a_booking(staff_client, full_session, booking, add_to_waitlist):
    entry = add_to_waitlist("Sofia Reyes", guest_count=1)
    post_json(staff_client, f"/bookings/{booking.id}/cancel")

    staff_client.post(f"/waitlist-entries/{entry['id']}/book")

    session = get_session(staff_client, full_session.id)
    assert (session["waitlist"], session["bookings"][0]["customerName"], session["usedSeatCount"]) == (
        [],
        "Sofia Reyes",
        2,
    )


def test_entry_that_does_not_fit_stays_on_the_waitlist(staff_client, full_session, add_to_waitlist):
    entry = add_to_waitlist("Sofia Reyes")

    response = staff_client.post(f"/waitlist-entries/{entry['id']}/book")

    assert (get_error(response), get_session(staff_client, full_session.id)["waitlist"]) == (
        (409, "session_full"),
        [entry],
    )


def test_repeated_entry_keeps_its_position(staff_client, full_session, add_to_waitlist):
    entry = add_to_waitlist("Sofia Reyes")
    add_to_waitlist("Liam Walsh")

    response = post_json(
        staff_client, f"/sessions/{full_session.id}/waitlist", customerId=entry["customerId"], guestCount=1
    )

    waitlist = response.json()["waitlist"]
    assert [(item["customerName"], item["guestCount"]) for item in waitlist] == [("Sofia Reyes", 1), ("Liam Walsh", 0)]


def test_booked_customer_cannot_join_the_waitlist(staff_client, full_session, booking, customer):
    response = post_json(staff_client, f"/sessions/{full_session.id}/waitlist", customerId=customer.id)

    assert get_error(response) == (409, "already_booked")


def test_entry_can_be_removed(staff_client, full_session, add_to_waitlist):
    staff_client.delete(f"/waitlist-entries/{add_to_waitlist('Sofia Reyes')['id']}")

    assert get_session(staff_client, full_session.id)["waitlist"] == []


def test_full_waitlist_rejects_an_entry(staff_client, full_session, add_to_waitlist, create_customer, monkeypatch):
    monkeypatch.setattr("app.services.scheduling.waitlist.MAX_WAITLIST_LENGTH", 1)
    add_to_waitlist("Sofia Reyes")

    response = post_json(staff_client, f"/sessions/{full_session.id}/waitlist", customerId=create_customer().id)

    assert get_error(response) == (409, "waitlist_full")
