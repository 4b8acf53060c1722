"""Notices that came due while their template was in review or their channel was disconnected."""

import pytest

from app.models.connections import ConnectionStatus
from tests.notices.texts import CONFIRMATION


@pytest.fixture
def blocked_booking(enable_notices, create_session, maya, schedule_actions, send_notices_after):
    enable_notices(template_status="PENDING")
    booking = schedule_actions.book_session(create_session(), maya)
    send_notices_after(minutes=3)
    return booking


@pytest.fixture
def approve_templates(whatsapp_channel, run_tasks):
    def review_and_check():
        whatsapp_channel.review_templates("APPROVED")
        run_tasks("enqueue_template_checks")

    return review_and_check


def test_notice_is_sent_once_after_approval(blocked_booking, approve_templates, send_notices_after):
    approve_templates()

    assert [send_notices_after(minutes=1) for _ in range(2)] == [[CONFIRMATION], []]


def test_customer_leaves_the_unreached_list_after_approval(
    blocked_booking, approve_templates, schedule_actions, send_notices_after
):
    approve_templates()

    send_notices_after(minutes=1)

    assert schedule_actions.list_unreached() == []


def test_approval_during_the_quiet_hours_sends_in_the_morning(blocked_booking, approve_templates, send_notices_after):
    send_notices_after(hours=18)

    approve_templates()

    assert [send_notices_after(hours=hours) for hours in (1, 4)] == [[], [CONFIRMATION]]


def test_blocked_confirmation_and_reminder_become_one_message(blocked_booking, approve_templates, send_notices_after):
    send_notices_after(hours=25)

    approve_templates()

    assert send_notices_after(minutes=1) == [CONFIRMATION]


def test_approval_after_the_start_sends_nothing(blocked_booking, approve_templates, send_notices_after):
    send_notices_after(hours=49)

    approve_templates()

    assert send_notices_after(minutes=1) == []


def test_approval_sends_nothing_for_a_cancelled_booking(
    blocked_booking, approve_templates, schedule_actions, send_notices_after
):
    schedule_actions.post(f"/bookings/{blocked_booking['id']}/cancel")

    approve_templates()

    assert send_notices_after(minutes=1) == []


def test_notice_is_sent_after_a_reconnection(
    session, maya, whatsapp_channel, save_record, schedule_actions, send_notices_after
):
    connection = whatsapp_channel.connection
    save_record(connection.sqlmodel_update({"status": ConnectionStatus.ERROR}))
    schedule_actions.book_session(session, maya)
    send_notices_after(minutes=3)

    save_record(connection.sqlmodel_update({"status": ConnectionStatus.CONNECTED}))

    assert send_notices_after(minutes=1) == [CONFIRMATION]
