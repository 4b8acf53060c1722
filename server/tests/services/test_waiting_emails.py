from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
from aiosmtplib import SMTPException

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.models.messages import Direction, Message, MessageStatus
from app.services.inbox import threads
from app.services.notifications import waiting_emails


@pytest.fixture(autouse=True)
def subscriber(create_member):
    return create_member(is_waiting_email_enabled=True)


@pytest.fixture
def add_entry(conversation):
    def add_past_message(direction, minutes_ago, conversation=conversation, **fields):
        with open_transaction() as db:
            locked = threads.lock_conversation(db, conversation.id, workspace_id=conversation.workspace_id)
            message = Message(
                workspace_id=locked.workspace_id,
                conversation_id=locked.id,
                direction=direction,
                status=MessageStatus.DELIVERED,
                body="Hello",
                created_at=get_current_time() - timedelta(minutes=minutes_ago),
                **fields,
            )
            threads.add_message(db, conversation=locked, message=message)

    return add_past_message


@pytest.fixture
def send_emails(run_tasks, received_mails):
    """Run the task and return the subjects of all mail so far."""

    def run_and_list_subjects():
        run_tasks("send_waiting_emails")
        return [mail.subject for mail in received_mails]

    return run_and_list_subjects


def test_only_the_subscribed_member_is_emailed_after_fifteen_minutes(add_entry, send_emails, staff):
    add_entry(Direction.IN, 16)

    assert send_emails() == ["Maya Tan is waiting for a reply"]


def test_no_email_before_fifteen_minutes(add_entry, send_emails):
    add_entry(Direction.IN, 14)

    assert send_emails() == []


def test_wait_counts_from_the_first_unanswered_message(add_entry, send_emails):
    add_entry(Direction.IN, 16)
    add_entry(Direction.IN, 1)

    assert len(send_emails()) == 1


def test_reply_restarts_the_wait(add_entry, send_emails):
    add_entry(Direction.IN, 30)
    add_entry(Direction.OUT, 20)
    add_entry(Direction.IN, 5)

    assert send_emails() == []


def test_automatic_notice_does_not_end_the_wait(add_entry, send_emails):
    add_entry(Direction.IN, 16)
    add_entry(Direction.OUT, 10, client_message_id=uuid4())

    assert len(send_emails()) == 1


def test_one_wait_is_emailed_once(add_entry, send_emails):
    add_entry(Direction.IN, 40)
    send_emails()

    add_entry(Direction.IN, 20)

    assert len(send_emails()) == 1


def test_conversation_of_a_colleague_is_not_emailed(add_entry, create_conversation, staff, send_emails):
    add_entry(Direction.IN, 16, create_conversation(assignee_id=staff.id))

    assert send_emails() == []


def test_several_waits_share_one_email(add_entry, create_conversation, send_emails):
    add_entry(Direction.IN, 16)
    add_entry(Direction.IN, 17, create_conversation())

    assert send_emails() == ["2 customers are waiting for a reply"]


def test_refused_email_is_sent_by_the_next_run(add_entry, send_emails, monkeypatch):
    add_entry(Direction.IN, 16)
    with monkeypatch.context() as patch:
        patch.setattr(waiting_emails, "send_mail", Mock(side_effect=SMTPException("refused")))
        send_emails()

    assert len(send_emails()) == 1
