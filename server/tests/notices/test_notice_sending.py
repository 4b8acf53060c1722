from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from app.core.clock import get_current_time
from app.models.connections import Platform
from app.workers.tasks.notices import send_customer_notices
from tests.notices.texts import CONFIRMATION


def test_nothing_is_sent_by_default(create_session, maya, schedule_actions, send_notices_after):
    schedule_actions.book_session(create_session(), maya)

    assert send_notices_after(hours=30) == []


def test_confirmation_is_sent_once(session, maya, schedule_actions, send_notices_after):
    schedule_actions.book_session(session, maya)

    assert [send_notices_after(minutes=minutes) for minutes in (1, 2, 5)] == [[], [CONFIRMATION], []]


def test_notice_shows_in_the_customers_thread(session, maya, schedule_actions, send_notices_after, staff_client):
    schedule_actions.book_session(session, maya)

    send_notices_after(minutes=3)

    [conversation] = staff_client.get("/conversations", params={"customerId": str(maya.id)}).json()["items"]
    assert conversation["lastMessage"]["body"] == CONFIRMATION


def test_notice_does_not_count_as_a_reply(
    session, maya, whatsapp_channel, schedule_actions, send_notices_after, staff_client
):
    whatsapp_channel.receive_message("Is there parking?", phone=maya.phones[0])
    schedule_actions.book_session(session, maya)
    send_notices_after(minutes=1)

    assert send_notices_after(minutes=2) == [CONFIRMATION]
    assert staff_client.get("/conversations").json()["items"][0]["needsReply"]


def test_concurrent_workers_send_one_message(session, maya, schedule_actions, send_notices_after, time_machine):
    schedule_actions.book_session(session, maya)
    time_machine.shift(timedelta(minutes=3))

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_customer_notices.run, [str(maya.id)] * 6))

    assert send_notices_after(minutes=0) == [CONFIRMATION]


def test_booking_cancelled_in_time_is_not_confirmed(session, maya, schedule_actions, send_notices_after):
    booking = schedule_actions.book_session(session, maya)

    schedule_actions.post(f"/bookings/{booking['id']}/cancel")

    assert send_notices_after(hours=30) == []


def test_customer_who_has_checked_in_is_not_confirmed(
    create_client, staff, session, maya, schedule_actions, send_notices_after
):
    booking = schedule_actions.book_session(session, maya)

    create_client(staff).put(f"/bookings/{booking['id']}/attendance", json={"attendance": "checkedIn"})

    assert send_notices_after(minutes=3) == []


def test_booked_series_is_one_message(series, maya, schedule_actions, send_notices_after):
    schedule_actions.post(f"/sessions/{series[0].id}/series-bookings", customerId=str(maya.id))

    [text] = send_notices_after(minutes=3)

    assert "Wed 3 Feb, 9:00, plus 6 more until Wed 17 Mar, 9:00" in text


def test_moved_series_is_one_message(series, maya, create_booking, schedule_actions, send_notices_after):
    for session in series:
        create_booking(session, maya)

    schedule_actions.move_session(series[0], hours=1, scope="following")

    [text] = send_notices_after(minutes=3)
    assert "has moved. It is now Reformer on Wed 13 Jan, 10:00 and Wed 20 Jan, 10:00" in text


def test_cancelled_series_is_one_message_and_has_no_reminder(
    series, maya, create_booking, schedule_actions, send_notices_after
):
    for session in series:
        create_booking(session, maya)

    schedule_actions.cancel_session(series[0], "following")

    [text] = send_notices_after(hours=30)
    assert "Oak Studio has had to cancel Reformer on Wed 13 Jan, 9:00" in text


def test_move_before_the_confirmation_only_changes_its_time(session, maya, schedule_actions, send_notices_after):
    schedule_actions.book_session(session, maya)

    schedule_actions.move_session(session, hours=1)

    assert send_notices_after(minutes=3) == [CONFIRMATION.replace("9:00", "10:00")]


def test_move_that_is_undone_is_not_announced(session, maya, schedule_actions, send_notices_after):
    schedule_actions.book_session(session, maya)
    send_notices_after(minutes=3)

    schedule_actions.move_session(session, hours=1)
    schedule_actions.move_session(session, hours=-1)

    assert send_notices_after(minutes=3) == []


def test_booking_moved_out_of_a_cancelled_session_gets_only_the_move(
    session, maya, create_booking, create_session, schedule_actions, send_notices_after
):
    booking = create_booking(session, maya)
    schedule_actions.cancel_session(session)

    target = create_session(session.start + timedelta(days=1))
    schedule_actions.post(f"/bookings/{booking.id}/move", sessionId=str(target.id))

    [text] = send_notices_after(minutes=3)
    assert "It is now Reformer on Thu 14 Jan, 9:00" in text


def test_customer_without_whatsapp_is_told_in_an_open_conversation(
    session, create_customer, create_conversation, connect_channel, schedule_actions, send_notices_after
):
    customer = create_customer(name="Maya Tan", phones=[])
    channel = connect_channel(Platform.INSTAGRAM)
    create_conversation(connection=channel.connection, customer_id=customer.id)
    schedule_actions.book_session(session, customer)

    send_notices_after(minutes=3)

    assert [message.text for message in channel.sent_messages] == [CONFIRMATION]


def test_turning_a_kind_off_drops_its_pending_notices(
    session, maya, enable_notices, schedule_actions, send_notices_after
):
    schedule_actions.book_session(session, maya)

    enable_notices("reminder")

    assert send_notices_after(minutes=3) == []


def test_deleted_workspace_contacts_nobody(session, maya, workspace, save_record, schedule_actions, send_notices_after):
    schedule_actions.book_session(session, maya)
    workspace.deleted_at = get_current_time()
    save_record(workspace)

    assert send_notices_after(hours=30) == []
