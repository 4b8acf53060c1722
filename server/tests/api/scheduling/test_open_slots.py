from datetime import UTC, datetime

import pytest

from app.models.sessions import SessionStatus
from app.services.drafts.availability_summary import describe_open_slots
from tests.scheduling import (
    get_error,
    get_json,
    get_monday_time,
    list_starts,
    post_json,
)


@pytest.fixture
def therapist(create_member, create_roster_block):
    """A staff member who is bookable on Mondays from 9:00 to 12:00."""
    member = create_member()
    create_roster_block(member, end_time="12:00")
    create_roster_block(member, start_time="13:00", for_booking=False)
    return member


def list_monday_slots(client, **params):
    return get_json(client, "/open-slots", start=get_monday_time("00:00"), dayCount=1, **params)["items"]


def book_free_time(client, service, member, customer, **fields):
    ids = {"serviceId": service.id, "staffId": member.id, "customerId": customer.id}
    return post_json(client, "/open-slots/bookings", **ids, start=get_monday_time("09:00"), **fields)


def test_only_public_scheduled_sessions_with_seats_are_offered(
    staff_client, service, create_service, create_session, create_booking, customer
):
    private_service = create_service(name="Counselling", is_public=False)
    create_session(get_monday_time("08:00"), service_ids=[private_service.id])
    create_session(get_monday_time("09:00"), service_ids=[service.id, private_service.id])
    create_session(get_monday_time("10:00"), status=SessionStatus.CANCELLED)
    create_booking(create_session(get_monday_time("11:00"), capacity=1), customer)
    create_booking(create_session(get_monday_time("12:00"), capacity=3), customer)

    slots = list_monday_slots(staff_client)

    assert (list_starts(slots), slots[0]["availableSeatCount"]) == ([get_monday_time("12:00")], 2)


def test_slots_hold_no_title_or_attendee(staff_client, create_session, create_booking, customer):
    create_booking(create_session(get_monday_time("10:00"), title="Maya's rehab"), customer)

    [slot] = list_monday_slots(staff_client)

    assert "Maya" not in str(slot)


def test_free_times_fill_the_bookable_blocks(staff_client, service, therapist):
    slots = list_monday_slots(staff_client, serviceId=service.id)

    assert list_starts(slots) == [get_monday_time(time) for time in ("09:00", "09:30", "10:00", "10:30", "11:00")]


def test_free_times_avoid_sessions(staff_client, service, therapist, create_session, create_booking, customer):
    create_booking(create_session(get_monday_time("09:40"), capacity=1, staff_ids=[therapist.id]), customer)

    assert list_starts(list_monday_slots(staff_client, serviceId=service.id)) == [get_monday_time("10:45")]


def test_free_times_are_not_in_the_past(create_client, time_machine, service, therapist):
    expected_start = get_monday_time("11:00")
    day_start = get_monday_time("00:00")
    time_machine.move_to(get_monday_time("10:50"))

    page = get_json(create_client(therapist), "/open-slots", serviceId=service.id, start=day_start, dayCount=1)

    assert list_starts(page["items"]) == [expected_start]


def test_free_times_filter_by_staff(staff_client, service, therapist, instructor):
    slots = list_monday_slots(staff_client, serviceId=service.id, staffId=therapist.id)

    assert {tuple(slot["staffIds"]) for slot in slots} == {(str(therapist.id),)}


def test_private_service_has_no_free_times(staff_client, create_service, therapist):
    assert list_monday_slots(staff_client, serviceId=create_service(is_public=False).id) == []


def test_booking_a_free_time_creates_a_full_session(staff_client, service, therapist, customer):
    session = book_free_time(staff_client, service, therapist, customer, guestCount=1).json()

    assert (session["title"], session["capacity"], session["availableSeatCount"]) == ("Reformer", 2, 0)
    assert datetime.fromisoformat(session["end"]) == get_monday_time("10:00")


def test_free_time_cannot_be_booked_twice(staff_client, service, therapist, create_customer):
    book_free_time(staff_client, service, therapist, create_customer())

    assert get_error(book_free_time(staff_client, service, therapist, create_customer())) == (409, "staff_overlap")


def test_summary_offers_no_free_time_for_a_class_on_a_break(db, workspace, create_session, therapist):
    create_session(get_monday_time("10:00", week_offset=2))

    assert describe_open_slots(db, workspace_id=workspace.id) == []


def test_summary_offers_free_times_only_for_services_without_classes(
    db, time_machine, workspace, create_service, create_session, therapist
):
    time_machine.move_to(datetime(2027, 1, 13, tzinfo=UTC))
    create_service(name="Physio", duration_min=150)
    create_session(datetime(2027, 1, 15, 1, 30, tzinfo=UTC), title="Maya's rehab")

    assert describe_open_slots(db, workspace_id=workspace.id) == [
        "Fri 15 Jan, 9:30: Reformer, 5 places left",
        "Mon 18 Jan, 9:00: Physio, appointment available",
        "Mon 18 Jan, 9:30: Physio, appointment available",
    ]


def test_period_that_has_ended_has_no_slots(staff_client, service, therapist):
    params = {"serviceId": service.id, "start": get_monday_time("00:00", week_offset=-4), "dayCount": 1}

    assert get_json(staff_client, "/open-slots", **params)["items"] == []
