"""Requests take their locks in one order, and those of two conversations in id order, so they cannot deadlock."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest
from sqlmodel import select

from app.core.clock import get_current_time
from app.models.conversations import Conversation
from app.models.sessions import Session
from app.services.scheduling.schedule_locks import lock_rooms
from tests.scheduling import edit_session, post_session
from tests.waiting import is_blocking_a_transaction, wait_until

FIRST_ID, SECOND_ID = UUID(int=1), UUID(int=2)


def try_lock(db, model, record_id):
    statement = select(model.id).where(model.id == record_id)
    return db.exec(statement.with_for_update(key_share=True, skip_locked=True)).first() is not None


@pytest.fixture
def is_locked_in_order(db, create_conversation, staff):
    """Send a request while the first conversation is locked, and return whether it left the second one unlocked."""
    create_conversation(id=FIRST_ID, assignee_id=staff.id, last_message_at=get_current_time() - timedelta(hours=1))
    create_conversation(id=SECOND_ID, assignee_id=staff.id)

    def send_while_locked(send_request):
        try_lock(db, Conversation, FIRST_ID)
        with ThreadPoolExecutor() as executor:
            request = executor.submit(send_request)
            wait_until(lambda: is_blocking_a_transaction(db))
            is_second_unlocked = try_lock(db, Conversation, SECOND_ID)
            db.rollback()
        request.result().raise_for_status()
        return is_second_unlocked

    return send_while_locked


def test_member_removal_locks_in_order(is_locked_in_order, owner_client, staff):
    assert is_locked_in_order(lambda: owner_client.delete(f"/members/{staff.id}"))


def test_session_creation_locks_in_order(is_locked_in_order, owner_client, service, create_customer):
    bookings = [{"customerId": create_customer().id, "conversationId": item} for item in (SECOND_ID, FIRST_ID)]

    assert is_locked_in_order(lambda: post_session(owner_client, service, bookings=bookings))


def test_session_update_locks_in_order(
    is_locked_in_order, owner_client, create_session, create_booking, create_customer
):
    session = create_session()
    booking = create_booking(session, create_customer(), conversation_id=SECOND_ID)
    changes = {"cancel": [booking.id], "add": [{"customerId": create_customer().id, "conversationId": FIRST_ID}]}

    assert is_locked_in_order(lambda: edit_session(owner_client, session.id, bookingChanges=changes))


def test_session_update_locks_the_rooms_before_its_session(db, owner_client, create_session):
    session = create_session()
    lock_rooms(db, workspace_id=session.workspace_id)

    with ThreadPoolExecutor() as executor:
        request = executor.submit(edit_session, owner_client, session.id, location="Studio 1")
        wait_until(lambda: is_blocking_a_transaction(db))
        is_session_unlocked = try_lock(db, Session, session.id)
        db.rollback()

    assert (request.result().status_code, is_session_unlocked) == (200, True)
