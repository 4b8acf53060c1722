from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from app.models.sessions import SessionStatus
from app.services.notifications.session_alerts import send_due_alerts

START = datetime(2027, 1, 15, 4, 0, tzinfo=UTC)


@pytest.fixture
def run_alerts(time_machine, run_tasks):
    def run_before_start(minute_count):
        time_machine.move_to(START - timedelta(minutes=minute_count), tick=False)
        run_tasks("send_session_alerts")

    return run_before_start


@pytest.fixture
def list_alerts(create_client):
    return lambda member: [
        (item["title"], item["text"]) for item in create_client(member).get("/notifications").json()["items"]
    ]


@pytest.fixture
def session(create_session, staff):
    return create_session(start=START, title="Physio", location="Room 1", staff_ids=[staff.id])


def test_staff_are_alerted_thirty_minutes_before_in_the_workspace_zone(session, staff, run_alerts, list_alerts):
    run_alerts(30)

    assert list_alerts(staff) == [("Physio starts in 30 minutes", "12:00 · Room 1")]


@pytest.mark.parametrize("minute_count", [31, 0])
def test_no_alert_outside_the_lead_time(session, staff, run_alerts, list_alerts, minute_count):
    run_alerts(minute_count)

    assert list_alerts(staff) == []


def test_later_runs_do_not_repeat_the_alert(session, staff, run_alerts, list_alerts):
    run_alerts(30)

    run_alerts(20)

    assert [title for title, _ in list_alerts(staff)] == ["Physio starts in 30 minutes"]


def test_concurrent_runs_publish_one_alert(session, time_machine, published_events):
    time_machine.move_to(START - timedelta(minutes=30))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: send_due_alerts(), range(4)))

    assert [event.name for event in published_events] == ["notification:new"]


def test_moved_session_replaces_its_alert(session, staff, save_record, run_alerts, list_alerts):
    run_alerts(30)
    save_record(session.sqlmodel_update({"start": START + timedelta(hours=2), "end": START + timedelta(hours=3)}))

    run_alerts(-90)

    assert list_alerts(staff) == [("Physio starts in 30 minutes", "14:00 · Room 1")]


def test_cancelled_session_has_no_alert(create_session, staff, run_alerts, list_alerts):
    create_session(start=START, staff_ids=[staff.id], status=SessionStatus.CANCELLED)

    run_alerts(30)

    assert list_alerts(staff) == []


def test_admins_are_alerted_only_for_a_session_without_staff(session, create_session, admin, run_alerts, list_alerts):
    create_session(start=START, title="Barre")

    run_alerts(30)

    assert list_alerts(admin) == [("Barre starts in 30 minutes", "12:00")]


def test_upcoming_alerts_list_the_members_own_sessions(session, create_session, staff, create_client, time_machine):
    create_session(start=START, title="Barre")
    time_machine.move_to(START - timedelta(days=1))

    alerts = create_client(staff).get("/session-alerts").json()["items"]

    assert [(alert["sessionId"], alert["alertAt"]) for alert in alerts] == [(str(session.id), "2027-01-15T03:30:00Z")]


def test_cancelling_removes_the_alert_that_was_sent(session, staff, create_client, run_alerts, list_alerts):
    run_alerts(30)

    create_client(staff).post(f"/sessions/{session.id}/cancel", json={})

    assert list_alerts(staff) == []
