"""Finds the messages and parts that a platform's ids refer to."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, union_all
from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.integrations.meta.events import PlatformEvent
from app.models.connections import ChannelConnection
from app.models.conversations import Conversation
from app.models.delivery import MessagePart
from app.models.messages import Message
from app.services.inbound.contacts import lock_contact_conversation

EXTERNAL_KEY: dict[str, Any] = {name: bindparam(name) for name in ("conversation_id", "external_id")}
LOCK_PART_CONVERSATION = (
    select(Conversation)
    .join(MessagePart)
    .where(MessagePart.id == bindparam("part_id"), Conversation.connection_id == bindparam("connection_id"))
    .with_for_update(of=Conversation, key_share=True)
    .execution_options(populate_existing=True)
)
SELECT_PART_BY_ID = select(MessagePart).filter_by(conversation_id=bindparam("conversation_id"), id=bindparam("part_id"))
SELECT_PART_BY_EXTERNAL_ID = select(MessagePart).filter_by(**EXTERNAL_KEY)
SELECT_MESSAGE_BY_EXTERNAL_ID = select(Message).where(
    col(Message.id).in_(
        union_all(
            select(Message.id).filter_by(**EXTERNAL_KEY), select(MessagePart.message_id).filter_by(**EXTERNAL_KEY)
        )
    )
)


def parse_correlation_id(event: PlatformEvent) -> UUID | None:
    """Return None for the correlation data of another app that sends through the same account."""
    try:
        return UUID(event.correlation_id or "")
    except ValueError:
        return None


def lock_event_conversation(
    db: DatabaseSession, connection: ChannelConnection, event: PlatformEvent
) -> Conversation | None:
    """Prefer the correlated part's conversation, since WhatsApp can report another form of the dialled number."""
    if part_id := parse_correlation_id(event):
        params = {"part_id": part_id, "connection_id": connection.id}
        if conversation := db.exec(LOCK_PART_CONVERSATION, params=params).first():
            return conversation
    return lock_contact_conversation(db, connection, event.contact)


def find_part(db: DatabaseSession, conversation: Conversation, event: PlatformEvent) -> MessagePart | None:
    part_id = parse_correlation_id(event)
    params = {"conversation_id": conversation.id, "part_id": part_id, "external_id": event.external_id}
    correlated_part = db.exec(SELECT_PART_BY_ID, params=params).first() if part_id else None
    return correlated_part or db.exec(SELECT_PART_BY_EXTERNAL_ID, params=params).first()


def find_message(db: DatabaseSession, conversation: Conversation, external_id: str) -> Message | None:
    """Return the message with external_id, or the one that has a part with it."""
    params = {"conversation_id": conversation.id, "external_id": external_id}
    return db.exec(SELECT_MESSAGE_BY_EXTERNAL_ID, params=params).first()
