from datetime import UTC, datetime, timedelta

import pytest

from tests.scheduling import (
    edit_session,
    get_error,
    get_monday_date,
    get_monday_time,
    get_session,
    list_sessions,
    list_starts,
    post_booking,
    post_json,
    post_session,
)


@pytest.fixture
def series_ids(staff_client, service, instructor):
    """The ids of 4 weekly sessions on Monday from 10:00 to 11:00."""
    post_session(staff_client, service, staffIds=[instructor.id], repeat={"count": 4}).raise_for_status()
    return [session["id"] for session in list_sessions(staff_client)]


@pytest.fixture
def time_off_date(admin_client, instructor):
    """Gives the instructor the third Monday off."""
    period = {"start": get_monday_time("00:00", 2), "end": get_monday_time("24:00", 2)}
    post_json(admin_client, f"/members/{instructor.id}/availability-exceptions", kind="timeOff", **period)
    return get_monday_date(2).isoformat()


def list_values(client, field):
    return [session[field] for session in list_sessions(client, includeCancelled=True)]


def book_remaining(client, session_id, customer):
    return post_json(client, f"/sessions/{session_id}/series-bookings", customerId=customer.id)


def move_following(client, session_id, **fields):
    period = {"start": get_monday_time("14:00", 1), "end": get_monday_time("15:00", 1)}
    return edit_session(client, session_id, scope="following", **period, **fields)


def test_end_date_is_inclusive(staff_client, service):
    response = post_session(staff_client, service, repeat={"endDate": get_monday_date(2)})

    assert response.json()["followingCount"] == 2


@pytest.mark.parametrize(
    "repeat",
    [{}, {"count": 105}, {"count": 2, "endDate": "2099-01-01"}, {"endDate": "9999-12-31"}, {"endDate": "0001-01-01"}],
)
def test_invalid_recurrence_is_rejected(staff_client, service, repeat):
    assert post_session(staff_client, service, repeat=repeat).status_code == 422


def test_series_keeps_its_wall_clock_time_across_a_clock_change(staff_client, workspace, save_record, service):
    save_record(workspace.sqlmodel_update({"time_zone": "America/New_York"}))
    start = datetime(2027, 3, 7, 18, tzinfo=UTC)

    post_session(staff_client, service, start, repeat={"count": 2})

    items = list_sessions(staff_client, start=start, end=start + timedelta(days=10))
    assert [item["start"] for item in items] == ["2027-03-07T18:00:00Z", "2027-03-14T17:00:00Z"]


def test_preview_lists_the_dates_that_fail_availability(staff_client, instructor, time_off_date):
    period = {"start": get_monday_time("10:00"), "end": get_monday_time("11:00")}

    response = post_json(staff_client, "/series-previews", **period, staffIds=[instructor.id], repeat={"count": 4})

    assert [item["date"] for item in response.json()["items"] if item["conflicts"]] == [time_off_date]


def test_series_with_an_unavailable_date_is_not_created(staff_client, service, instructor, time_off_date):
    response = post_session(staff_client, service, staffIds=[instructor.id], repeat={"count": 4})

    assert [conflict["date"] for conflict in response.json()["details"]["conflicts"]] == [time_off_date]
    assert list_sessions(staff_client) == []


def test_skipped_dates_are_omitted(staff_client, service, instructor, time_off_date):
    post_session(staff_client, service, staffIds=[instructor.id], repeat={"count": 4}, skippedDates=[time_off_date])

    assert list_starts(list_sessions(staff_client)) == [get_monday_time("10:00", week) for week in (0, 1, 3)]


def test_attendees_of_a_new_series_are_booked_on_every_date(staff_client, service, customer):
    post_session(staff_client, service, repeat={"count": 3}, bookings=[{"customerId": customer.id}])

    assert list_values(staff_client, "usedSeatCount") == [1, 1, 1]


@pytest.mark.parametrize(("scope", "expected"), [("this", [5, 8, 5, 5]), ("following", [5, 8, 8, 8])])
def test_edit_applies_to_its_scope(staff_client, series_ids, scope, expected):
    edit_session(staff_client, series_ids[1], capacity=8, scope=scope)

    assert list_values(staff_client, "capacity") == expected


def test_following_edit_keeps_the_differences_that_it_does_not_change(staff_client, series_ids):
    edit_session(staff_client, series_ids[2], location="Garden")

    edit_session(staff_client, series_ids[0], title="Barre", scope="following")

    assert list_values(staff_client, "location") == ["", "", "Garden", ""]


def test_following_edit_moves_each_date_to_the_new_time(staff_client, series_ids):
    move_following(staff_client, series_ids[1])

    expected = [get_monday_time("10:00"), *(get_monday_time("14:00", week) for week in (1, 2, 3))]
    assert list_starts(list_sessions(staff_client)) == expected


def test_series_postponed_by_a_week_does_not_overlap_itself(staff_client, series_ids):
    period = {"start": get_monday_time("10:00", 1), "end": get_monday_time("11:00", 1)}

    assert edit_session(staff_client, series_ids[0], scope="following", **period).status_code == 200


def test_following_edit_lists_an_unavailable_date(staff_client, series_ids, time_off_date):
    response = move_following(staff_client, series_ids[1])

    assert [conflict["date"] for conflict in response.json()["details"]["conflicts"]] == [time_off_date]


def test_following_edit_leaves_skipped_dates_unchanged(staff_client, series_ids, time_off_date):
    move_following(staff_client, series_ids[1], skippedDates=[time_off_date])

    assert list_starts(list_sessions(staff_client))[2:] == [get_monday_time("10:00", 2), get_monday_time("14:00", 3)]


def test_following_edit_cannot_lower_capacity_below_a_later_dates_bookings(staff_client, series_ids, customer):
    post_booking(staff_client, series_ids[3], customer, guestCount=3)

    response = edit_session(staff_client, series_ids[0], capacity=2, scope="following")

    assert response.json()["details"]["sessionId"] == series_ids[3]


@pytest.mark.parametrize(("scope", "expected_indexes"), [("this", [1]), ("following", [1, 2, 3])])
def test_cancellation_applies_to_its_scope(staff_client, series_ids, scope, expected_indexes):
    post_json(staff_client, f"/sessions/{series_ids[1]}/cancel", scope=scope)

    statuses = list_values(staff_client, "status")
    assert [index for index, status in enumerate(statuses) if status == "cancelled"] == expected_indexes


def test_following_scope_of_a_single_session_affects_no_other(staff_client, create_session):
    session = create_session(get_monday_time("10:00"))
    create_session(get_monday_time("12:00"))

    post_json(staff_client, f"/sessions/{session.id}/cancel", scope="following")

    assert list_values(staff_client, "status") == ["cancelled", "scheduled"]


def test_booking_all_remaining_skips_full_and_booked_dates(staff_client, series_ids, customer, create_customer):
    post_booking(staff_client, series_ids[2], create_customer(), guestCount=4)
    post_booking(staff_client, series_ids[3], customer)

    result = book_remaining(staff_client, series_ids[1], customer).json()

    assert (result["bookedCount"], result["alreadyBookedCount"], len(result["fullSessionStarts"])) == (1, 1, 1)
    assert list_values(staff_client, "usedSeatCount") == [0, 1, 5, 1]


def test_booking_all_remaining_omits_a_cancelled_date(staff_client, series_ids, customer):
    post_json(staff_client, f"/sessions/{series_ids[1]}/cancel")

    book_remaining(staff_client, series_ids[1], customer)

    assert list_values(staff_client, "usedSeatCount") == [0, 0, 1, 1]


def test_booking_all_remaining_twice_is_rejected(staff_client, series_ids, customer):
    book_remaining(staff_client, series_ids[0], customer)

    assert get_error(book_remaining(staff_client, series_ids[0], customer)) == (409, "already_booked")


def test_session_counts_the_later_active_bookings_of_an_attendee(staff_client, series_ids, customer):
    book_remaining(staff_client, series_ids[0], customer)
    [last_booking] = get_session(staff_client, series_ids[3])["bookings"]
    post_json(staff_client, f"/bookings/{last_booking['id']}/cancel")

    session = get_session(staff_client, series_ids[1])

    assert session["followingBookingCounts"] == {str(customer.id): 1}


def test_following_bookings_can_be_cancelled_together(staff_client, series_ids, customer):
    book_remaining(staff_client, series_ids[0], customer)
    [booking] = get_session(staff_client, series_ids[2])["bookings"]

    post_json(staff_client, f"/bookings/{booking['id']}/cancel", scope="following")

    assert list_values(staff_client, "usedSeatCount") == [1, 1, 0, 0]
