"""Completes a transaction's changes to a thread: updates its last message, notifies and publishes, once each."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam
from sqlmodel import col

from app.core.database import DatabaseSession
from app.models.conversations import Conversation
from app.models.messages import Direction, Message, MessageStatus
from app.schemas.conversations import ConversationUpdateEvent
from app.schemas.messages import MessageNewEvent, MessageRead, MessageStatusEvent
from app.services.events import publish_to_workspace
from app.services.inbox.conversation_notifications import notify_inbound_message
from app.services.inbox.conversation_reads import get_conversation_read
from app.services.inbox.file_name_search import index_file_names
from app.services.inbox.message_reads import THREAD_ORDER, build_message_preview, build_message_reads, select_messages
from app.services.pagination import Row, fetch_rows
from app.services.scoping import WORKSPACE_ID, is_in_array, select_columns_in_workspace

# Excludes notes, booking events, messages that wait for their send time, and failed messages that were deleted.
IS_EXCHANGED_MESSAGE = and_(
    col(Message.direction) != Direction.INTERNAL,
    col(Message.scheduled_at).is_(None),
    col(Message.deleted_at).is_(None) | (col(Message.status) != MessageStatus.FAILED),
)
# A reply from the platform's own app also has no sender, but it has no client_message_id.
IS_AUTOMATIC_MESSAGE = col(Message.sender_member_id).is_(None) & col(Message.client_message_id).is_not(None)


SELECT_LAST_MESSAGE = (
    select_columns_in_workspace(Message, WORKSPACE_ID, Message.id, Message.direction)
    .where(col(Message.conversation_id) == bindparam("conversation_id"), IS_EXCHANGED_MESSAGE)
    .order_by(*(column.desc() for column in THREAD_ORDER))
    .limit(1)
)
IS_LAST_MESSAGE = (
    col(Message.id) == SELECT_LAST_MESSAGE.with_only_columns(col(Message.id)).correlate(None).scalar_subquery()
)
SELECT_CHANGED_AND_LAST_MESSAGES = (
    select_messages(WORKSPACE_ID)
    .add_columns(IS_LAST_MESSAGE.label("is_last"))
    .where(is_in_array(Message.id, "ids") | IS_LAST_MESSAGE)
    .order_by(*THREAD_ORDER)
)


def find_last_message(db: DatabaseSession, conversation: Conversation, *conditions: ColumnElement[bool]) -> Row | None:
    """Return the id and direction of the last exchanged message that meets conditions."""
    statement = SELECT_LAST_MESSAGE.where(*conditions)
    rows = fetch_rows(db, statement, workspace_id=conversation.workspace_id, conversation_id=conversation.id)
    return rows[0] if rows else None


def set_last_message(db: DatabaseSession, conversation: Conversation, message: MessageRead) -> None:
    if message.direction == Direction.OUT and message.sender_member_id is None:
        # An automatic notice answers nothing, so the message before it decides.
        last_personal_message = find_last_message(db, conversation, ~IS_AUTOMATIC_MESSAGE)
        conversation.needs_reply = bool(last_personal_message and last_personal_message["direction"] == Direction.IN)
    else:
        conversation.needs_reply = message.direction == Direction.IN
    conversation.last_message_id = message.id
    conversation.last_message_at = message.created_at
    conversation.last_message_preview = build_message_preview(message).model_dump(mode="json")


def clear_last_message(conversation: Conversation) -> None:
    conversation.sqlmodel_update({"last_message_id": None, "last_message_preview": None, "needs_reply": False})


@dataclass
class ThreadChanges:
    """A before-commit callback. It runs last, so its events include attachments linked after a message was added."""

    db: DatabaseSession
    conversation: Conversation
    new_message_ids: set[UUID] = field(default_factory=set)
    changed_message_ids: set[UUID] = field(default_factory=set)

    def __call__(self) -> None:
        # Rolling back a savepoint removes the conversations created in it from the session.
        if self.conversation not in self.db:
            return
        workspace_id = self.conversation.workspace_id
        messages = self.refresh_messages()
        conversation = get_conversation_read(self.db, self.conversation.id, workspace_id=workspace_id)
        for message in messages:
            index_file_names(self.db, message)
            event_class = MessageNewEvent if message.id in self.new_message_ids else MessageStatusEvent
            publish_to_workspace(self.db, workspace_id, event_class(message=message))
        publish_to_workspace(self.db, workspace_id, ConversationUpdateEvent(conversation=conversation))
        inbound_messages = [message for message in messages if self.is_new_inbound(message)]
        if inbound_messages and conversation.unread_count:
            preview = build_message_preview(inbound_messages[-1])
            notify_inbound_message(self.db, workspace_id=workspace_id, conversation=conversation, message=preview)

    def is_new_inbound(self, message: MessageRead) -> bool:
        return message.id in self.new_message_ids and message.direction == Direction.IN and not message.deleted_at

    def refresh_messages(self) -> list[MessageRead]:
        """Update the conversation's last message, and return the new and changed messages."""
        message_ids = self.new_message_ids | self.changed_message_ids
        if not message_ids:
            return []
        workspace_id = self.conversation.workspace_id
        params = {"workspace_id": workspace_id, "conversation_id": self.conversation.id, "ids": list(message_ids)}
        rows = fetch_rows(self.db, SELECT_CHANGED_AND_LAST_MESSAGES, **params)
        messages = build_message_reads(self.db, rows, workspace_id=workspace_id)
        last_message = next((message for row, message in zip(rows, messages, strict=True) if row["is_last"]), None)
        if last_message:
            set_last_message(self.db, self.conversation, last_message)
        else:
            clear_last_message(self.conversation)
        return [message for message in messages if message.id in message_ids]


def track_thread_changes(db: DatabaseSession, conversation: Conversation) -> ThreadChanges:
    db.add(conversation)
    return db.call_before_commit((ThreadChanges, conversation.id), ThreadChanges(db, conversation))
