"""Finds the messages and parts that a platform's ids refer to."""

from uuid import UUID

from sqlalchemy import union_all
from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.integrations.meta.events import PlatformEvent
from app.models.connections import ChannelConnection
from app.models.conversations import Conversation
from app.models.delivery import MessagePart
from app.models.messages import Message
from app.services.contacts import lock_contact_conversation
from app.services.threads import lock_conversation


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
        statement = (
            select(Conversation.id)
            .join(MessagePart)
            .where(MessagePart.id == part_id, Conversation.connection_id == connection.id)
        )
        if conversation_id := db.exec(statement).first():
            return lock_conversation(db, conversation_id, workspace_id=connection.workspace_id)
    return lock_contact_conversation(db, connection, event.contact)


def find_part(db: DatabaseSession, conversation: Conversation, event: PlatformEvent) -> MessagePart | None:
    parts = select(MessagePart).where(MessagePart.conversation_id == conversation.id)
    part_id = parse_correlation_id(event)
    correlated_part = db.exec(parts.where(MessagePart.id == part_id)).first() if part_id else None
    return correlated_part or db.exec(parts.where(MessagePart.external_id == event.external_id)).first()


def find_message(db: DatabaseSession, conversation: Conversation, external_id: str) -> Message | None:
    """Return the message with external_id, or the one that has a part with it."""
    message_ids = union_all(
        select(Message.id).where(Message.conversation_id == conversation.id, Message.external_id == external_id),
        select(MessagePart.message_id).where(
            MessagePart.conversation_id == conversation.id, MessagePart.external_id == external_id
        ),
    )
    return db.exec(select(Message).where(col(Message.id).in_(message_ids))).first()
