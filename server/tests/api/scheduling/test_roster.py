import pytest

from app.models.sessions import SessionStatus
from app.services.scheduling import roster
from tests.scheduling import get_error, get_monday_time, post_json

BLOCK = {"weekday": 0, "startTime": "09:00", "endTime": "12:00", "forBooking": True, "forRostering": False}


def post_block(client, member, **fields):
    return client.post(f"/members/{member.id}/roster", json={**BLOCK, **fields})


def post_time_off(client, member):
    period = {"start": get_monday_time("00:00"), "end": get_monday_time("24:00")}
    return post_json(client, f"/members/{member.id}/availability-exceptions", kind="timeOff", **period)


def postpone_time_off(client, exception):
    """Move exception to the following Monday."""
    period = {"start": get_monday_time("00:00", 1).isoformat(), "end": get_monday_time("24:00", 1).isoformat()}
    return client.put(f"/availability-exceptions/{exception['id']}", json={"kind": "timeOff", **period})


def list_block_times(response):
    return [(block["weekday"], block["startTime"], block["endTime"]) for block in response.json()["blocks"]]


def list_affected_ids(response):
    return [session["id"] for session in response.json()["affectedSessions"]]


def test_staff_read_their_own_roster(admin_client, staff_client, staff):
    post_block(admin_client, staff)

    assert list_block_times(staff_client.get(f"/members/{staff.id}/roster")) == [(0, "09:00", "12:00")]


def test_staff_cannot_read_the_roster_of_a_colleague(staff_client, instructor):
    assert staff_client.get(f"/members/{instructor.id}/roster").status_code == 403


def test_staff_cannot_edit_their_own_roster(staff_client, staff):
    assert post_block(staff_client, staff).status_code == 403


@pytest.mark.parametrize(
    "fields", [{"endTime": "09:00"}, {"endTime": "24:01"}, {"startTime": "9"}, {"weekday": 7}, {"forBooking": False}]
)
def test_invalid_block_is_rejected(admin_client, staff, fields):
    assert post_block(admin_client, staff, **fields).status_code == 422


def test_overlapping_block_is_rejected_with_the_existing_times(admin_client, instructor):
    response = post_block(admin_client, instructor, startTime="16:00", endTime="18:00")

    assert get_error(response) == (409, "roster_block_overlap")
    assert response.json()["details"] == {"startTime": "09:00", "endTime": "17:00"}


def test_adjacent_block_is_accepted(admin_client, instructor):
    response = post_block(admin_client, instructor, startTime="17:00", endTime="24:00")

    assert list_block_times(response) == [(0, "09:00", "17:00"), (0, "17:00", "24:00")]


def test_copying_a_day_replaces_the_blocks_of_the_target_days(admin_client, instructor, create_roster_block):
    create_roster_block(instructor, weekday=1, start_time="07:00", end_time="08:00")

    response = post_json(
        admin_client, f"/members/{instructor.id}/roster/copy", sourceWeekday=0, targetWeekdays=[0, 1, 4]
    )

    assert list_block_times(response) == [(weekday, "09:00", "17:00") for weekday in (0, 1, 4)]


def test_shortening_a_block_lists_the_sessions_outside_it(admin_client, staff, create_roster_block, create_session):
    block = create_roster_block(staff)
    create_session(get_monday_time("10:00"), staff_ids=[staff.id])
    afternoon_session = create_session(get_monday_time("14:00"), staff_ids=[staff.id])

    response = admin_client.put(f"/roster-blocks/{block.id}", json=BLOCK)

    assert list_affected_ids(response) == [str(afternoon_session.id)]


def test_deleting_a_block_lists_only_future_scheduled_sessions(
    admin_client, staff, create_roster_block, create_session
):
    block = create_roster_block(staff)
    create_session(get_monday_time("10:00", week_offset=-2), staff_ids=[staff.id])
    create_session(get_monday_time("12:00"), staff_ids=[staff.id], status=SessionStatus.CANCELLED)
    session = create_session(get_monday_time("10:00"), staff_ids=[staff.id])

    assert list_affected_ids(admin_client.delete(f"/roster-blocks/{block.id}")) == [str(session.id)]


def test_time_off_lists_the_sessions_of_its_dates(admin_client, instructor, create_session):
    session = create_session(get_monday_time("10:00"), staff_ids=[instructor.id])
    create_session(get_monday_time("10:00", week_offset=1), staff_ids=[instructor.id])

    assert list_affected_ids(post_time_off(admin_client, instructor)) == [str(session.id)]


def test_deleting_time_off_clears_its_affected_sessions(admin_client, instructor, create_session):
    create_session(get_monday_time("10:00"), staff_ids=[instructor.id])
    [exception] = post_time_off(admin_client, instructor).json()["exceptions"]

    assert list_affected_ids(admin_client.delete(f"/availability-exceptions/{exception['id']}")) == []


def test_edited_time_off_lists_the_sessions_of_its_new_dates(admin_client, instructor, create_session):
    create_session(get_monday_time("10:00"), staff_ids=[instructor.id])
    session = create_session(get_monday_time("10:00", week_offset=1), staff_ids=[instructor.id])
    [exception] = post_time_off(admin_client, instructor).json()["exceptions"]

    assert list_affected_ids(postpone_time_off(admin_client, exception)) == [str(session.id)]


def test_time_off_cannot_be_added_at_the_limit(admin_client, instructor, monkeypatch):
    monkeypatch.setattr(roster, "MAX_EXCEPTION_COUNT", 1)
    post_time_off(admin_client, instructor)

    assert get_error(post_time_off(admin_client, instructor)) == (409, "roster_limit_reached")


def test_time_off_can_be_edited_at_the_limit(admin_client, instructor, monkeypatch):
    monkeypatch.setattr(roster, "MAX_EXCEPTION_COUNT", 1)
    [exception] = post_time_off(admin_client, instructor).json()["exceptions"]

    assert postpone_time_off(admin_client, exception).status_code == 200


def test_weekday_holds_at_most_12_blocks(admin_client, staff, create_roster_block):
    for hour in range(12, 24):
        create_roster_block(staff, start_time=f"{hour}:00", end_time=f"{hour}:30")

    assert get_error(post_block(admin_client, staff)) == (409, "roster_limit_reached")
