from datetime import datetime

import pytest

from app.models.sessions import SessionStatus
from tests.scheduling import (
    get_error,
    get_json,
    get_monday_time,
    post_json,
    post_session,
)


def list_conflict_kinds(response):
    return [conflict["kind"] for conflict in response.json()["details"]["conflicts"]]


def post_exception(client, member, kind, start_time, end_time):
    period = {"start": get_monday_time(start_time), "end": get_monday_time(end_time)}
    post_json(client, f"/members/{member.id}/availability-exceptions", kind=kind, **period).raise_for_status()


def test_rostering_only_block_rejects_assignment(owner_client, service, staff, create_roster_block):
    create_roster_block(staff, end_time="12:00", for_booking=False)

    response = post_session(owner_client, service, staffIds=[staff.id])

    assert (*get_error(response), list_conflict_kinds(response)) == (409, "staff_unavailable", ["rosteringOnly"])


def test_owner_cannot_override_availability(owner_client, service, instructor):
    response = post_session(
        owner_client, service, get_monday_time("16:30"), staffIds=[instructor.id], overrideOverlap=True
    )

    assert list_conflict_kinds(response) == ["notRostered"]


def test_adjacent_blocks_count_as_one(staff_client, service, instructor, create_roster_block):
    create_roster_block(instructor, start_time="17:00", end_time="19:00", for_rostering=False)

    assert post_session(staff_client, service, get_monday_time("16:30"), staffIds=[instructor.id]).status_code == 201


def test_session_can_cross_midnight_in_adjacent_blocks(staff_client, service, staff, create_roster_block):
    create_roster_block(staff, start_time="22:00", end_time="24:00")
    create_roster_block(staff, weekday=1, start_time="00:00", end_time="02:00")

    assert post_session(staff_client, service, get_monday_time("23:30"), staffIds=[staff.id]).status_code == 201


def test_time_off_rejects_assignment(admin_client, service, instructor):
    post_exception(admin_client, instructor, "timeOff", "10:30", "12:00")

    assert list_conflict_kinds(post_session(admin_client, service, staffIds=[instructor.id])) == ["timeOff"]


def test_extra_availability_allows_assignment(admin_client, service, staff):
    post_exception(admin_client, staff, "extra", "10:00", "11:00")

    assert post_session(admin_client, service, staffIds=[staff.id]).status_code == 201


@pytest.mark.parametrize(
    ("utc_start", "expected_status"), [("16:59", 409), ("17:00", 201), ("21:00", 201), ("21:01", 409)]
)
def test_block_follows_a_clock_change(
    staff_client, workspace, save_record, service, staff, create_roster_block, utc_start, expected_status
):
    save_record(workspace.sqlmodel_update({"time_zone": "America/New_York"}))
    create_roster_block(staff, weekday=6, start_time="13:00", end_time="18:00")

    response = post_session(
        staff_client, service, datetime.fromisoformat(f"2027-03-14T{utc_start}Z"), staffIds=[staff.id]
    )

    assert response.status_code == expected_status


def test_overlap_warning_names_the_other_session(admin_client, service, instructor, create_session):
    create_session(get_monday_time("10:30"), title="Barre", staff_ids=[instructor.id])

    response = post_session(admin_client, service, staffIds=[instructor.id])

    assert get_error(response) == (409, "staff_overlap")
    assert response.json()["details"]["conflicts"][0]["session"]["title"] == "Barre"


@pytest.mark.parametrize(("client_name", "expected_status"), [("admin_client", 201), ("staff_client", 409)])
def test_only_an_admin_overrides_an_overlap(request, service, instructor, create_session, client_name, expected_status):
    create_session(get_monday_time("10:30"), staff_ids=[instructor.id])

    response = post_session(
        request.getfixturevalue(client_name), service, staffIds=[instructor.id], overrideOverlap=True
    )

    assert response.status_code == expected_status


def test_adjacent_and_cancelled_sessions_are_not_overlaps(staff_client, service, instructor, create_session):
    create_session(get_monday_time("09:00"), staff_ids=[instructor.id], location="Studio 1")
    create_session(get_monday_time("10:00"), staff_ids=[instructor.id], status=SessionStatus.CANCELLED)

    assert post_session(staff_client, service, staffIds=[instructor.id], location="Studio 1").status_code == 201


def test_room_in_use_warns_regardless_of_case(staff_client, service, create_session):
    create_session(get_monday_time("10:30"), location="Studio 1")

    assert get_error(post_session(staff_client, service, location=" studio 1")) == (409, "room_conflict")


def test_staff_can_override_a_room_warning(staff_client, service, create_session):
    create_session(get_monday_time("10:30"), location="Studio 1")

    assert post_session(staff_client, service, location="Studio 1", overrideRoomConflict=True).status_code == 201


def test_staff_availability_gives_each_members_reason(
    staff_client, staff, admin, owner, instructor, create_roster_block, create_session
):
    create_roster_block(admin, for_booking=False)
    create_roster_block(owner)
    create_session(get_monday_time("10:00"), staff_ids=[instructor.id])
    edited_session = create_session(get_monday_time("10:00"), staff_ids=[owner.id])

    period = {"start": edited_session.start, "end": edited_session.end}
    items = get_json(staff_client, "/staff-availability", **period, sessionId=edited_session.id)["items"]

    assert [(item["name"], item["isBookable"], item["conflict"] and item["conflict"]["kind"]) for item in items] == [
        ("Ari Kumar", False, "rosteringOnly"),
        ("Jo Lim", True, None),
        ("Noor Aziz", False, "notRostered"),
        ("Tom Chen", True, "staffOverlap"),
    ]
