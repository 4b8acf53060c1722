from datetime import datetime, timedelta

import pytest

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.models.sessions import BookingStatus, SessionStatus
from app.services.scheduling import sessions
from tests.scheduling import (
    get_error,
    get_invalid_fields,
    get_json,
    get_monday_time,
    get_past_time,
    get_session,
    list_sessions,
    list_starts,
    post_json,
    post_session,
)


def test_session_keeps_its_services_in_order(staff_client, service, create_service):
    stretch = create_service(name="Stretch")

    response = post_session(staff_client, service, serviceIds=[stretch.id, service.id, stretch.id])

    assert [item["name"] for item in response.json()["services"]] == ["Stretch", "Reformer"]


def test_instant_with_an_offset_is_returned_in_utc(staff_client, service):
    response = post_session(staff_client, service, datetime.fromisoformat("2027-06-01T09:30+08:00"))

    assert response.json()["start"] == "2027-06-01T01:30:00Z"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("end", "2020-01-01T00:00:00Z"),
        ("end", "2099-01-01T00:00:00Z"),
        ("end", "9999-12-31T23:59:59-12:00"),
        ("end", "2027-06-01T10:00:00"),
        ("capacity", 0),
        ("capacity", 2**40),
        ("serviceIds", []),
        ("title", "  "),
    ],
)
def test_invalid_field_is_rejected(staff_client, service, field, value):
    assert get_invalid_fields(post_session(staff_client, service, **{field: value})) == [field]


def test_session_is_not_created_when_its_attendees_exceed_capacity(staff_client, service, customer):
    response = post_session(staff_client, service, capacity=2, bookings=[{"customerId": customer.id, "guestCount": 2}])

    assert (get_error(response), list_sessions(staff_client)) == ((409, "session_full"), [])


def test_removed_member_cannot_be_assigned(staff_client, service, create_member):
    member = create_member(removed_at=get_past_time())

    assert post_session(staff_client, service, staffIds=[member.id]).status_code == 404


def test_list_has_the_sessions_that_overlap_the_range(staff_client, create_session):
    for start_time in ("09:00", "09:30", "11:30", "12:00"):
        create_session(get_monday_time(start_time))

    items = list_sessions(staff_client, start=get_monday_time("10:00"), end=get_monday_time("12:00"))

    assert list_starts(items) == [get_monday_time("09:30"), get_monday_time("11:30")]


def test_list_counts_the_seats_of_active_bookings(staff_client, create_session, create_booking, customer):
    session = create_session(get_monday_time("10:00"))
    create_booking(session, customer, guest_count=2)
    create_booking(session, customer, status=BookingStatus.CANCELLED)

    [item] = list_sessions(staff_client)

    assert (item["usedSeatCount"], item["availableSeatCount"]) == (3, 2)


def test_list_filters_by_staff(staff_client, staff, create_session):
    create_session(get_monday_time("09:00"))
    create_session(get_monday_time("10:00"), staff_ids=[staff.id])

    assert list_starts(list_sessions(staff_client, staffId=staff.id)) == [get_monday_time("10:00")]


def test_list_runs_a_constant_number_of_queries(staff_client, create_session, create_booking, customer, count_queries):
    create_session(get_monday_time("10:00"))
    expected_count = count_queries(lambda: list_sessions(staff_client))
    for _ in range(5):
        create_booking(create_session(get_monday_time("10:00")), customer)

    assert count_queries(lambda: list_sessions(staff_client)) == expected_count


def test_detail_runs_a_constant_number_of_queries(
    staff_client, create_session, create_booking, create_customer, count_queries
):
    session = create_session()
    expected_count = count_queries(lambda: get_session(staff_client, session.id))
    for _ in range(5):
        create_booking(session, create_customer())

    assert count_queries(lambda: get_session(staff_client, session.id)) == expected_count


def test_cancelled_session_leaves_the_list_unless_requested(staff_client, create_session):
    session = create_session(get_monday_time("10:00"))

    post_json(staff_client, f"/sessions/{session.id}/cancel")

    assert (len(list_sessions(staff_client)), len(list_sessions(staff_client, includeCancelled=True))) == (0, 1)


def test_cancelled_session_still_lists_who_was_booked(staff_client, create_session, create_booking, customer):
    session = create_session()
    create_booking(session, customer)

    detail = post_json(staff_client, f"/sessions/{session.id}/cancel").json()

    assert (detail["status"], detail["bookings"][0]["customerName"]) == ("cancelled", "Maya Tan")


def test_completed_session_cannot_be_cancelled(staff_client, create_session):
    session = create_session(get_past_time(), status=SessionStatus.COMPLETED)

    assert get_error(post_json(staff_client, f"/sessions/{session.id}/cancel")) == (409, "session_closed")


def test_periodic_task_completes_only_ended_scheduled_sessions(staff_client, create_session, run_tasks):
    ended = create_session(get_past_time())
    cancelled = create_session(get_past_time(), status=SessionStatus.CANCELLED)
    running = create_session(get_current_time() - timedelta(minutes=5))

    run_tasks("complete_ended_sessions")

    statuses = [get_session(staff_client, session.id)["status"] for session in (ended, cancelled, running)]
    assert statuses == ["completed", "cancelled", "scheduled"]


def test_member_sessions_are_the_future_ones(staff_client, staff, create_session):
    create_session(get_past_time(), staff_ids=[staff.id])
    future = create_session(staff_ids=[staff.id])

    assert list_starts(get_json(staff_client, f"/members/{staff.id}/sessions")["items"]) == [future.start]


def test_unassigning_a_member_keeps_past_sessions(staff_client, instructor, create_session):
    past, future = (create_session(start, staff_ids=[instructor.id]) for start in (get_past_time(), None))

    with open_transaction() as db:
        sessions.unassign_member(db, workspace_id=instructor.workspace_id, member_id=instructor.id)

    assert [get_session(staff_client, item.id)["staffIds"] for item in (past, future)] == [[str(instructor.id)], []]
