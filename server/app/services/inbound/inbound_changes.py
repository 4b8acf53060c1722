"""Applies edits, unsends and reactions. Each compares timestamps, so the order of arrival does not matter."""

from app.core.database import DatabaseSession
from app.integrations.meta.events import EditEvent, PlatformEvent, ReactionEvent, UnsendEvent
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.messages import Message
from app.services.files.attachments import delete_message_attachments
from app.services.inbound.contacts import lock_contact_conversation
from app.services.inbound.duplicate_conversations import lock_previous_conversations
from app.services.inbound.platform_ids import find_message
from app.services.inbound.webhook_queue import Deferral
from app.services.inbox.conversation_notifications import match_message_notifications, replace_notified_body
from app.services.inbox.threads import save_message_change
from app.services.notifications.notifications import delete_notifications


def apply_edit(db: DatabaseSession, conversation: Conversation, message: Message, event: EditEvent) -> None:
    if message.deleted_at or (message.edited_at and event.timestamp < message.edited_at):
        return
    replace_notified_body(db, message, event.body)
    message.sqlmodel_update({"body": event.body, "edited_at": event.timestamp})
    if db.is_modified(message):
        save_message_change(db, conversation=conversation, message=message)


def apply_unsend(db: DatabaseSession, conversation: Conversation, message: Message, event: UnsendEvent) -> None:
    if message.deleted_at:
        return
    delete_notifications(db, match_message_notifications(message), workspace_id=conversation.workspace_id)
    delete_message_attachments(db, [message.id])
    message.sqlmodel_update(
        {"deleted_at": event.timestamp, "body": "", "gif_url": None, "details": None, "edited_at": None}
    )
    save_message_change(db, conversation=conversation, message=message)


def apply_reaction(db: DatabaseSession, conversation: Conversation, message: Message, event: ReactionEvent) -> None:
    if message.reacted_at is None or event.timestamp >= message.reacted_at:
        message.sqlmodel_update({"reaction": event.emoji, "reacted_at": event.timestamp})
    # Meta documents that a reaction opens the reply window for Messenger and Instagram only.
    if event.emoji and conversation.platform != Platform.WHATSAPP:
        conversation.last_inbound_at = max(event.timestamp, conversation.last_inbound_at or event.timestamp)
    if db.is_modified(message) or db.is_modified(conversation):
        save_message_change(db, conversation=conversation, message=message)


def find_changed_message(
    db: DatabaseSession, connection: ChannelConnection, event: PlatformEvent
) -> tuple[Conversation, Message] | None:
    """Return the message that event refers to, with its locked conversation."""
    conversation = lock_contact_conversation(db, connection, event.contact)
    if conversation is None:
        return None
    for candidate in (conversation, *lock_previous_conversations(db, conversation)):
        if message := find_message(db, candidate, event.external_id):
            return candidate, message
    return None


def apply_message_change(db: DatabaseSession, connection: ChannelConnection, event: PlatformEvent) -> Deferral | None:
    target = find_changed_message(db, connection, event)
    if target is None:
        return Deferral(event.external_id)
    conversation, message = target
    match event:
        case EditEvent():
            apply_edit(db, conversation, message, event)
        case UnsendEvent():
            apply_unsend(db, conversation, message, event)
        case ReactionEvent():
            apply_reaction(db, conversation, message, event)
    return None
