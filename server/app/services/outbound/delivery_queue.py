"""Decides which part of a conversation is sent next. Its parts are sent one at a time, in thread order."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.task_queue import enqueue_task
from app.models.conversations import Conversation
from app.models.delivery import FailureCode, MessagePart, PartStatus
from app.models.messages import Message
from app.services.inbox.threads import get_entry_time, save_message_change
from app.services.outbound.part_statuses import fail_part, list_parts

MAX_CONVERSATIONS_PER_SWEEP = 2000
# How long a worker may take to read and upload a part's file before another worker takes over.
PREPARATION_LEASE = timedelta(minutes=2)


def enqueue_delivery(db: DatabaseSession, conversation_id: UUID) -> None:
    enqueue_task(db, "deliver_messages", str(conversation_id))


def enqueue_due_deliveries() -> None:
    """Enqueue scheduled messages, retries, unconfirmed calls, and sends whose task the broker or a worker lost."""
    statement = select(MessagePart.conversation_id).where(col(MessagePart.due_at) <= get_current_time())
    with open_transaction() as db:
        for conversation_id in db.exec(statement.distinct().limit(MAX_CONVERSATIONS_PER_SWEEP)):
            enqueue_delivery(db, conversation_id)


def release_scheduled_messages(db: DatabaseSession, conversation: Conversation) -> None:
    """Move each message whose send time has come to the end of the thread, and so of the queue."""
    due_message_ids = select(MessagePart.message_id).where(
        MessagePart.conversation_id == conversation.id,
        MessagePart.status == PartStatus.SCHEDULED,
        col(MessagePart.due_at) <= get_current_time(),
    )
    statement = select(Message).where(col(Message.id).in_(due_message_ids))
    entry_time = get_entry_time(conversation)
    for index, message in enumerate(db.exec(statement.order_by(col(Message.scheduled_at), col(Message.sequence)))):
        # A tie is ordered by sequence, which was assigned when the message was written and not when it was due.
        message.sqlmodel_update({"created_at": entry_time + timedelta(microseconds=index + 1), "scheduled_at": None})
        save_message_change(db, conversation=conversation, message=message)
        for part in list_parts(db, message.id):
            part.status = PartStatus.PENDING


def find_queue_head(db: DatabaseSession, conversation: Conversation) -> MessagePart | None:
    """Return the part in flight, or else the first pending one."""
    statement = (
        select(MessagePart)
        .join(Message)
        .where(MessagePart.conversation_id == conversation.id, col(MessagePart.due_at).is_not(None))
        .where(MessagePart.status != PartStatus.SCHEDULED)
        .order_by(
            col(MessagePart.status) != PartStatus.IN_FLIGHT,
            col(Message.created_at),
            col(Message.sequence),
            col(MessagePart.position),
        )
    )
    return db.exec(statement.limit(1)).first()


def claim_next_part(db: DatabaseSession, conversation: Conversation) -> MessagePart | None:
    """Lease the next part of a locked conversation. While the head of the queue is not due, nothing behind it is."""
    release_scheduled_messages(db, conversation)
    while (part := find_queue_head(db, conversation)) and part.due_at and part.due_at <= get_current_time():
        if part.status == PartStatus.PENDING:
            part.attempt_count += 1
            part.due_at = get_current_time() + PREPARATION_LEASE
            return part
        # Meta has no idempotency key, so only a person can decide to send this part again.
        fail_part(db, conversation, part, FailureCode.UNCONFIRMED)
    return None
