"""Queues, retries and cancels outbound messages. Callers hold the conversation's row lock."""

from typing import Any

from sqlmodel import col, delete

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError
from app.integrations.meta.text_limits import split_text
from app.models.conversations import Conversation
from app.models.delivery import MessagePart, PartStatus
from app.models.messages import Message
from app.services.files.attachments import delete_message_attachments, list_message_attachments
from app.services.inbox.threads import save_message_change
from app.services.outbound.delivery_queue import enqueue_delivery
from app.services.outbound.part_statuses import list_parts, update_message_status


class MessageNotScheduledError(ConflictError):
    code = "message_not_scheduled"


def list_part_contents(db: DatabaseSession, conversation: Conversation, message: Message) -> list[dict[str, Any]]:
    """The text is first, so that a file which the platform rejects does not withhold it."""
    return [
        *({"body": chunk} for chunk in split_text(message.body, conversation.platform)),
        *({"attachment_id": attachment.id} for attachment in list_message_attachments(db, message.id)),
        *([{"gif_url": message.gif_url}] if message.gif_url else []),
    ]


def queue_message(
    db: DatabaseSession, *, conversation: Conversation, message: Message, template: dict[str, Any] | None = None
) -> None:
    """Create the parts of a stored message whose attachments are linked. template is the Cloud API's object."""
    contents = [{"template": template}] if template else list_part_contents(db, conversation, message)
    db.add_all(
        MessagePart(
            workspace_id=message.workspace_id,
            conversation_id=conversation.id,
            message_id=message.id,
            position=position,
            status=PartStatus.SCHEDULED if message.scheduled_at else PartStatus.PENDING,
            due_at=message.scheduled_at or get_current_time(),
            **content,
        )
        for position, content in enumerate(contents)
    )
    if message.scheduled_at is None:
        enqueue_delivery(db, conversation.id)


def retry_message(db: DatabaseSession, *, conversation: Conversation, message: Message) -> None:
    """Queue the failed parts of a failed message again."""
    for part in list_parts(db, message.id):
        if part.status == PartStatus.FAILED:
            part.previous_external_id = part.external_id or part.previous_external_id
            part.sqlmodel_update({"external_id": None, "failure_code": None, "attempt_count": 0})
            part.sqlmodel_update({"status": PartStatus.PENDING, "due_at": get_current_time()})
    update_message_status(db, conversation, message.id)
    enqueue_delivery(db, conversation.id)


def erase_message(db: DatabaseSession, *, conversation: Conversation, message: Message) -> None:
    """Delete the content, files and parts of a message that was never delivered, and mark it deleted."""
    db.exec(delete(MessagePart).where(col(MessagePart.message_id) == message.id))
    delete_message_attachments(db, [message.id])
    message.sqlmodel_update({"body": "", "gif_url": None, "details": None})
    message.deleted_at = message.deleted_at or get_current_time()
    save_message_change(db, conversation=conversation, message=message)


def cancel_scheduled_message(db: DatabaseSession, *, conversation: Conversation, message: Message) -> None:
    """Mark message deleted. It keeps scheduled_at, which tells clients to hide it."""
    if message.scheduled_at is None:
        raise MessageNotScheduledError(f"message {message.id} is not waiting for its send time")
    erase_message(db, conversation=conversation, message=message)
