"""Deletes the entries of a thread that the customer has not received. Callers hold the conversation's row lock."""

from uuid import UUID

from app.core.database import DatabaseSession
from app.core.errors import ConflictError, ForbiddenError
from app.models.conversations import Conversation
from app.models.messages import Message, MessageKind
from app.models.workspaces import Member
from app.services.inbox.conversation_notifications import match_message_notifications
from app.services.inbox.thread_pages import get_thread_message
from app.services.notifications.notifications import delete_notifications
from app.services.outbound.delivery import erase_message


class MessageNotDeletableError(ConflictError):
    code = "message_not_deletable"


def delete_message(db: DatabaseSession, *, conversation: Conversation, member: Member, message_id: UUID) -> Message:
    """Erase a note or an undelivered message. The row stays, so that GET /sync reports the deletion."""
    message = get_thread_message(db, conversation, message_id)
    if message.sender_member_id != member.id and not member.is_admin:
        raise ForbiddenError(f"only the author or an admin can delete message {message.id}")
    if message.kind != MessageKind.INTERNAL_NOTE and not message.is_undelivered:
        raise MessageNotDeletableError(f"message {message.id} is neither a note nor certainly undelivered")
    if message.deleted_at is None:
        delete_notifications(db, match_message_notifications(message), workspace_id=message.workspace_id)
        erase_message(db, conversation=conversation, message=message)
    return message
