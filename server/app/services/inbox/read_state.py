"""The team's unread count and each member's own position in a thread."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, literal, tuple_
from sqlmodel import col

from app.core.database import DatabaseSession
from app.models.conversations import Conversation, ReadCursor
from app.models.messages import Direction, Message
from app.models.workspaces import Member
from app.schemas.conversations import ConversationRead, ReadCursorRead, ReadCursorUpdate, ReadPositionRead
from app.services.inbox.conversation_reads import get_conversation_read
from app.services.inbox.message_reads import THREAD_ORDER
from app.services.inbox.thread_changes import IS_AUTOMATIC_MESSAGE, find_last_message, track_thread_changes
from app.services.inbox.thread_pages import get_thread_message
from app.services.inbox.threads import lock_conversation
from app.services.notifications.notifications import mark_target_read
from app.services.pagination import fetch_rows
from app.services.scoping import get_in_workspace, select_columns_in_workspace, select_in_workspace


def find_read_cursor(db: DatabaseSession, *, member: Member, conversation: Conversation) -> ReadCursor | None:
    statement = select_in_workspace(ReadCursor, member.workspace_id)
    return db.exec(statement.filter_by(conversation_id=conversation.id, member_id=member.id)).first()


def get_or_create_read_cursor(db: DatabaseSession, *, member: Member, conversation: Conversation) -> ReadCursor:
    """The caller holds the conversation lock."""
    cursor = find_read_cursor(db, member=member, conversation=conversation) or ReadCursor(
        workspace_id=member.workspace_id, conversation_id=conversation.id, member_id=member.id
    )
    db.add(cursor)
    return cursor


def advance_read_cursor(db: DatabaseSession, cursor: ReadCursor, message: Message) -> None:
    """Never move backwards, so a device that reports late cannot undo another device's progress."""
    current = db.get(Message, cursor.last_read_message_id) if cursor.last_read_message_id else None
    if current is None or (current.created_at, current.sequence) < (message.created_at, message.sequence):
        cursor.last_read_message_id = message.id


def select_inbound_messages(conversation: Conversation, column: Any) -> Select[Any]:
    return select_columns_in_workspace(Message, conversation.workspace_id, column).where(
        col(Message.conversation_id) == conversation.id, col(Message.direction) == Direction.IN
    )


def count_inbound_messages(db: DatabaseSession, conversation: Conversation, *, after: Message | None) -> int:
    statement = select_inbound_messages(conversation, func.count().label("count"))
    if after:
        statement = statement.where(tuple_(*THREAD_ORDER) > tuple_(literal(after.created_at), literal(after.sequence)))
    return int(fetch_rows(db, statement)[0]["count"])


def set_unread_count(db: DatabaseSession, conversation: Conversation, unread_count: int) -> ConversationRead:
    if unread_count != conversation.unread_count:
        conversation.unread_count = unread_count
        track_thread_changes(db, conversation)
    return get_conversation_read(db, conversation.id, workspace_id=conversation.workspace_id)


def mark_read(db: DatabaseSession, *, member: Member, conversation_id: UUID, message_id: UUID) -> ConversationRead:
    """Clear the unread count up to message_id. Messages that arrived after it stay unread."""
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    message = get_thread_message(db, conversation, message_id)
    advance_read_cursor(db, get_or_create_read_cursor(db, member=member, conversation=conversation), message)
    unread_count = min(conversation.unread_count, count_inbound_messages(db, conversation, after=message))
    if unread_count == 0:
        mark_target_read(db, member=member, target_id=conversation.id)
    return set_unread_count(db, conversation, unread_count)


def mark_unread(db: DatabaseSession, *, member: Member, conversation_id: UUID) -> ConversationRead:
    """Count the messages since the team's last reply as unread, and at least one."""
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    reply_row = find_last_message(db, conversation, col(Message.direction) == Direction.OUT, ~IS_AUTOMATIC_MESSAGE)
    last_reply = db.get_one(Message, reply_row["id"]) if reply_row else None
    unanswered_count = count_inbound_messages(db, conversation, after=last_reply)
    return set_unread_count(db, conversation, conversation.unread_count or max(unanswered_count, 1))


def find_first_unread_id(db: DatabaseSession, conversation: Conversation) -> UUID | None:
    if conversation.unread_count == 0:
        return None
    statement = select_inbound_messages(conversation, Message.id).order_by(*(column.desc() for column in THREAD_ORDER))
    message_id: UUID | None = db.connection().scalar(statement.offset(conversation.unread_count - 1).limit(1))
    return message_id


def get_read_position(db: DatabaseSession, *, member: Member, conversation_id: UUID) -> ReadPositionRead:
    conversation = get_in_workspace(db, Conversation, conversation_id, workspace_id=member.workspace_id)
    cursor = ReadCursorRead.model_validate(find_read_cursor(db, member=member, conversation=conversation) or {})
    return ReadPositionRead(**dict(cursor), first_unread_message_id=find_first_unread_id(db, conversation))


def update_read_cursor(
    db: DatabaseSession, *, member: Member, conversation_id: UUID, payload: ReadCursorUpdate
) -> ReadCursorRead:
    conversation = lock_conversation(db, conversation_id, workspace_id=member.workspace_id)
    cursor = get_or_create_read_cursor(db, member=member, conversation=conversation)
    if payload.last_read_message_id:
        advance_read_cursor(db, cursor, get_thread_message(db, conversation, payload.last_read_message_id))
    if payload.scroll_message_id:
        get_thread_message(db, conversation, payload.scroll_message_id)
    cursor.scroll_message_id = payload.scroll_message_id
    return ReadCursorRead.model_validate(cursor)
