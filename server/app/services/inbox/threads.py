"""The write path of conversations and messages. Callers hold the conversation's row lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.phones import tokenize_phone
from app.core.search import tokenize_text
from app.models.connections import Platform
from app.models.conversations import Conversation, ConversationStatus
from app.models.customers import Customer
from app.models.messages import Direction, Message, MessageKind, MessageStatus
from app.schemas.messages import MessageDetails
from app.services.inbox.thread_changes import track_thread_changes
from app.services.scoping import get_in_workspace

SELECT_CLIENT_MESSAGE = select(Message).filter_by(
    conversation_id=bindparam("conversation_id"), client_message_id=bindparam("client_message_id")
)


def lock_conversation(db: DatabaseSession, conversation_id: UUID, *, workspace_id: UUID) -> Conversation:
    return get_in_workspace(db, Conversation, conversation_id, workspace_id=workspace_id, lock=True)


def find_client_message(db: DatabaseSession, conversation: Conversation, client_message_id: UUID) -> Message | None:
    params = {"conversation_id": conversation.id, "client_message_id": client_message_id}
    return db.exec(SELECT_CLIENT_MESSAGE, params=params).first()


def get_entry_time(conversation: Conversation) -> datetime:
    """Return the created_at that sorts an entry written now after the thread's messages and before later ones."""
    current_time = get_current_time()
    if conversation.platform == Platform.WHATSAPP:
        # WhatsApp timestamps are whole seconds, so an answer within the same second must tie with this entry.
        current_time = current_time.replace(microsecond=0)
    return max(current_time, conversation.last_message_at)


def tokenize_message(message: Message) -> list[str]:
    return [] if message.deleted_at else tokenize_text(message.body)


def tokenize_conversation(db: DatabaseSession, conversation: Conversation) -> list[str]:
    names = [conversation.contact_name, conversation.contact_username]
    phones = [conversation.contact_phone]
    if conversation.customer_id:
        customer = db.get_one(Customer, conversation.customer_id)
        if customer.deleted_at:
            return []
        names.append(customer.name)
        phones.extend(customer.phones)
    name_tokens = tokenize_text(" ".join(name for name in names if name))
    return sorted({*name_tokens, *(token for phone in phones if phone for token in tokenize_phone(phone))})


def save_conversation_change(db: DatabaseSession, conversation: Conversation) -> None:
    """Refresh the search tokens and publish at commit. Also call it after changing the linked customer's record."""
    conversation.search_tokens = tokenize_conversation(db, conversation)
    conversation.updated_at = get_current_time()
    track_thread_changes(db, conversation)


def add_message(db: DatabaseSession, *, conversation: Conversation, message: Message) -> None:
    """Store message. Attachments can be linked to it until the transaction commits."""
    if not conversation.search_tokens:
        save_conversation_change(db, conversation)
    if message.direction == Direction.IN:
        conversation.status = ConversationStatus.OPEN
        conversation.unread_count += 1
        conversation.last_inbound_at = max(message.created_at, conversation.last_inbound_at or message.created_at)
    message.search_tokens = tokenize_message(message)
    track_thread_changes(db, conversation).new_message_ids.add(message.id)
    db.add(message)
    db.flush()


def save_message_change(db: DatabaseSession, *, conversation: Conversation, message: Message) -> None:
    """Refresh the search tokens and publish at commit. Also call it after changing only the message's attachments."""
    message.search_tokens = tokenize_message(message)
    message.updated_at = get_current_time()
    db.add(message)
    track_thread_changes(db, conversation).changed_message_ids.add(message.id)


def add_internal_entry(
    db: DatabaseSession,
    *,
    conversation: Conversation,
    kind: MessageKind,
    body: str,
    details: MessageDetails,
    member_id: UUID | None,
    client_message_id: UUID | None = None,
) -> Message:
    message = Message(
        workspace_id=conversation.workspace_id,
        conversation_id=conversation.id,
        direction=Direction.INTERNAL,
        kind=kind,
        status=MessageStatus.SENT,
        sender_member_id=member_id,
        client_message_id=client_message_id,
        body=body,
        details=details.model_dump(mode="json", exclude_none=True),
        created_at=get_entry_time(conversation),
    )
    add_message(db, conversation=conversation, message=message)
    return message


def add_booking_event(
    db: DatabaseSession,
    *,
    conversation_id: UUID,
    workspace_id: UUID,
    text: str,
    session_id: UUID,
    member_id: UUID | None,
) -> None:
    """Lock the conversation and add a line that only the team sees."""
    add_internal_entry(
        db,
        conversation=lock_conversation(db, conversation_id, workspace_id=workspace_id),
        kind=MessageKind.BOOKING_EVENT,
        body=text,
        details=MessageDetails(session_id=session_id),
        member_id=member_id,
    )
