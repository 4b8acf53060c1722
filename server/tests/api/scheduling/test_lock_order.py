"""A request that changes two conversations locks them in id order, so two such requests cannot deadlock."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

import pytest
from sqlmodel import select

from app.core.clock import get_current_time
from app.models.conversations import Conversation
from tests.scheduling import edit_session, post_session
from tests.waiting import is_blocking_a_transaction, wait_until

FIRST_ID, SECOND_ID = UUID(int=1), UUID(int=2)


@pytest.fixture
def is_locked_in_order(db, create_conversation, staff):
    """Send a request while the first conversation is locked, and return whether it left the second one unlocked."""
    create_conversation(id=FIRST_ID, assignee_id=staff.id, last_message_at=get_current_time() - timedelta(hours=1))
    create_conversation(id=SECOND_ID, assignee_id=staff.id)

    def try_lock(conversation_id):
        statement = select(Conversation.id).where(Conversation.id == conversation_id)
        return db.exec(statement.with_for_update(key_share=True, skip_locked=True)).first() is not None

    def send_while_locked(send_request):
        try_lock(FIRST_ID)
        with ThreadPoolExecutor() as executor:
            request = executor.submit(send_request)
            wait_until(lambda: is_blocking_a_transaction(db))
            is_second_unlocked = try_lock(SECOND_ID)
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
