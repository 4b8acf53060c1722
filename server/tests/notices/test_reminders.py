"""The clock starts on Monday 11 January at 9:00, and the session fixture starts two days later."""

from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from app.core.clock import get_current_time
from tests.notices.texts import CONFIRMATION

ZONE = ZoneInfo("Asia/Singapore")


@pytest.fixture
def list_send_times(send_notices_after):
    """Run the notice task every hour for two and a half days, and return the local time of each message."""

    def run_hourly():
        return [
            f"{get_current_time().astimezone(ZONE):%a %H:00}" for _ in range(60) for _ in send_notices_after(hours=1)
        ]

    return run_hourly


def test_reminder_is_sent_once_at_the_lead_time(session, maya, create_booking, send_notices_after):
    create_booking(session, maya)

    assert [len(send_notices_after(hours=hours)) for hours in (23, 1, 1)] == [0, 1, 0]


def test_reminder_follows_a_moved_session(session, maya, create_booking, schedule_actions, send_notices_after):
    create_booking(session, maya)
    schedule_actions.move_session(session, hours=24)
    send_notices_after(minutes=3)

    assert send_notices_after(hours=25) == []
    [text] = send_notices_after(hours=24)
    assert "a reminder of your booking at Oak Studio: Reformer on Thu 14 Jan, 9:00" in text


@pytest.mark.parametrize("elapsed_hours", [23.5, 30])
def test_late_booking_gets_no_reminder(session, maya, schedule_actions, send_notices_after, elapsed_hours):
    send_notices_after(hours=elapsed_hours)

    schedule_actions.book_session(session, maya)

    assert send_notices_after(minutes=3) + send_notices_after(hours=1) == [CONFIRMATION]


@pytest.mark.parametrize(
    ("lead_hours", "start_hour", "expected_time"),
    [
        (3, 7, "Tue 20:00"),
        (3, 9, "Tue 20:00"),
        (3, 10, "Wed 08:00"),
        (3, 12, "Wed 09:00"),
        (24, 7, "Tue 08:00"),
        (24, 22, "Wed 08:00"),
    ],
)
def test_reminder_avoids_the_quiet_hours(
    enable_notices, create_session, create_booking, maya, list_send_times, lead_hours, start_hour, expected_time
):
    enable_notices(reminder_lead_hours=lead_hours)
    create_booking(create_session(datetime(2027, 1, 13, start_hour, tzinfo=ZONE)), maya)

    assert list_send_times() == [expected_time]


def test_evening_reminder_does_not_follow_a_recent_booking(
    enable_notices, create_session, maya, schedule_actions, send_notices_after
):
    enable_notices("reminder", reminder_lead_hours=3)
    session = create_session(datetime(2027, 1, 12, 7, tzinfo=ZONE))
    send_notices_after(hours=11)

    schedule_actions.book_session(session, maya)

    assert send_notices_after(minutes=30) == []


def test_cancellation_is_sent_during_the_quiet_hours(
    enable_notices, create_session, create_booking, maya, schedule_actions, send_notices_after
):
    enable_notices("cancellation")
    session = create_session(datetime(2027, 1, 12, 7, tzinfo=ZONE))
    create_booking(session, maya)
    send_notices_after(hours=20)

    schedule_actions.cancel_session(session)

    assert len(send_notices_after(minutes=3)) == 1
