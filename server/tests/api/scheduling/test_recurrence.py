"""A series on several weekdays, and repeating a session that exists."""

from datetime import timedelta

import pytest

from app.models.sessions import SessionStatus
from tests.scheduling import (
    edit_session,
    get_error,
    get_invalid_fields,
    get_monday_date,
    get_monday_time,
    get_past_time,
    get_session,
    list_sessions,
    list_starts,
    post_json,
    post_session,
    put_session,
)

MONDAY, WEDNESDAY, FRIDAY = 0, 2, 4


@pytest.fixture
def session(create_session):
    return create_session(get_monday_time("10:00"))


def list_day_offsets(client):
    """Return the days from the first Monday at 10:00 to each session."""
    return [(start - get_monday_time("10:00")) / timedelta(days=1) for start in list_starts(list_sessions(client))]


def test_count_includes_the_dates_of_every_weekday(staff_client, service):
    post_session(staff_client, service, repeat={"count": 5, "weekdays": [MONDAY, WEDNESDAY, FRIDAY]})

    assert list_day_offsets(staff_client) == [0, 2, 4, 7, 9]


def test_series_begins_on_its_start_whatever_the_weekdays(staff_client, service):
    wednesday_start = get_monday_time("10:00") + timedelta(days=2)

    post_session(staff_client, service, wednesday_start, repeat={"endDate": get_monday_date(2), "weekdays": [MONDAY]})

    assert list_day_offsets(staff_client) == [2, 7, 9, 14]


def test_date_limit_counts_every_weekday(staff_client, service):
    response = post_session(staff_client, service, repeat={"endDate": get_monday_date(52), "weekdays": [FRIDAY]})

    assert get_invalid_fields(response) == ["repeat.endDate"]


def test_detail_lists_the_weekdays_of_the_following_sessions(staff_client, service):
    response = post_session(staff_client, service, repeat={"count": 3, "weekdays": [FRIDAY, WEDNESDAY]})

    assert response.json()["followingWeekdays"] == [WEDNESDAY, FRIDAY]


def test_following_edit_keeps_each_weekday(staff_client, service):
    first = post_session(staff_client, service, repeat={"count": 3, "weekdays": [FRIDAY]}).json()

    put_session(staff_client, first, start=get_monday_time("16:00"), end=get_monday_time("17:00"), scope="following")

    assert list_day_offsets(staff_client) == [0.25, 4.25, 7.25]


def test_single_session_becomes_the_first_of_a_series(staff_client, session):
    response = edit_session(staff_client, session.id, repeat={"count": 3})

    assert (response.json()["followingCount"], list_day_offsets(staff_client)) == (2, [0, 7, 14])


def test_added_dates_get_the_edited_fields(staff_client, session):
    edit_session(staff_client, session.id, title="Barre", repeat={"count": 2})

    assert [item["title"] for item in list_sessions(staff_client)] == ["Barre", "Barre"]


def test_added_dates_have_no_bookings(staff_client, session, create_booking, customer):
    create_booking(session, customer)

    edit_session(staff_client, session.id, repeat={"count": 2})

    assert [item["usedSeatCount"] for item in list_sessions(staff_client)] == [1, 0]


def test_last_session_extends_its_series(staff_client, service):
    post_session(staff_client, service, repeat={"count": 2})
    first, last = list_sessions(staff_client)

    edit_session(staff_client, last["id"], repeat={"count": 3})

    assert get_session(staff_client, first["id"])["followingCount"] == 3


def test_session_with_following_sessions_cannot_be_repeated(staff_client, service):
    first = post_session(staff_client, service, repeat={"count": 2}).json()

    assert get_invalid_fields(put_session(staff_client, first, repeat={"count": 2})) == ["repeat"]


def test_completed_session_cannot_be_repeated(staff_client, create_session):
    session = create_session(get_past_time(), status=SessionStatus.COMPLETED)

    assert get_invalid_fields(edit_session(staff_client, session.id, repeat={"count": 2})) == ["repeat"]


def test_second_identical_repeat_is_a_version_conflict(staff_client, session):
    opened = get_session(staff_client, session.id)
    put_session(staff_client, opened, repeat={"count": 2})

    assert get_error(put_session(staff_client, opened, repeat={"count": 2})) == (409, "version_conflict")


def test_conflict_on_an_added_date_saves_nothing(staff_client, session, create_session):
    create_session(get_monday_time("10:00", 1), location="Garden")

    response = edit_session(staff_client, session.id, location="Garden", repeat={"count": 3})

    assert get_error(response) == (409, "room_conflict")
    assert [item["location"] for item in list_sessions(staff_client)] == ["", "Garden"]


def test_preview_does_not_report_the_edited_session_as_a_conflict(staff_client, create_session):
    session = create_session(location="Garden")
    fields = session.model_dump(include={"start", "end", "location"})

    response = post_json(staff_client, "/series-previews", **fields, sessionId=session.id, repeat={"count": 2})

    assert [item["conflicts"] for item in response.json()["items"]] == [[], []]


def test_skipped_dates_are_not_added(staff_client, session):
    edit_session(staff_client, session.id, repeat={"count": 3}, skippedDates=[get_monday_date(1)])

    assert list_day_offsets(staff_client) == [0, 14]
