"""Validates, stores and queues outbound messages. Callers hold the conversation's row lock."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.errors import ConflictError, InvalidFieldError
from app.models.connections import ChannelConnection, ConnectionStatus
from app.models.conversations import Conversation
from app.models.messages import Direction, Message, MessageKind, MessageStatus
from app.models.workspaces import Member
from app.schemas.messages import MessageCreate
from app.services.files.attachments import link_attachments
from app.services.files.stickers import check_gif_url
from app.services.inbox.thread_pages import get_thread_message
from app.services.inbox.threads import add_message, find_client_message, get_entry_time
from app.services.outbound import delivery
from app.services.outbound.read_receipts import enqueue_read_receipt
from app.services.outbound.reply_windows import check_reply_window
from app.services.scoping import get_in_workspace

MAX_SCHEDULE_DELAY = timedelta(days=30)


class ConnectionUnavailableError(ConflictError):
    code = "connection_unavailable"


def check_connection(db: DatabaseSession, conversation: Conversation) -> None:
    connection = get_in_workspace(
        db, ChannelConnection, conversation.connection_id, workspace_id=conversation.workspace_id
    )
    if connection.status != ConnectionStatus.CONNECTED:
        raise ConnectionUnavailableError(f"connection {connection.id} has status {connection.status}")


def resolve_scheduled_time(scheduled_at: datetime | None) -> datetime | None:
    """Return None for a time that has passed, so a message that waited offline is sent at once."""
    current_time = get_current_time()
    if scheduled_at is None or scheduled_at <= current_time:
        return None
    if scheduled_at > current_time + MAX_SCHEDULE_DELAY:
        raise InvalidFieldError("scheduledAt", f"must be within {MAX_SCHEDULE_DELAY.days} days")
    return scheduled_at


def check_quoted_message(db: DatabaseSession, conversation: Conversation, message_id: UUID) -> None:
    if get_thread_message(db, conversation, message_id).direction == Direction.INTERNAL:
        raise InvalidFieldError("replyToMessageId", "must not be a note or a booking event")


def send_message(
    db: DatabaseSession,
    *,
    conversation: Conversation,
    member: Member | None,
    payload: MessageCreate,
    template: dict[str, Any] | None = None,
) -> Message:
    """Store and queue payload, or return the message that its client_message_id already created.

    member is None for an automatic message, which has no attachments. template is the Cloud API's template object:
    it needs no reply window, and payload.body is its rendered text.
    """
    if existing_message := find_client_message(db, conversation, payload.client_message_id):
        return existing_message
    scheduled_at = resolve_scheduled_time(payload.scheduled_at)
    check_connection(db, conversation)
    if template is None:
        check_reply_window(conversation, at=scheduled_at, is_automated=member is None)
    if payload.reply_to_message_id:
        check_quoted_message(db, conversation, payload.reply_to_message_id)
    if payload.gif_url:
        check_gif_url(db, workspace_id=conversation.workspace_id, gif_url=payload.gif_url)

    message = Message(
        **payload.model_dump(include={"client_message_id", "body", "gif_url", "reply_to_message_id"}),
        workspace_id=conversation.workspace_id,
        conversation_id=conversation.id,
        direction=Direction.OUT,
        kind=MessageKind.STANDARD if template is None else MessageKind.TEMPLATE,
        status=MessageStatus.QUEUED,
        sender_member_id=member.id if member else None,
        scheduled_at=scheduled_at,
        created_at=get_entry_time(conversation),
    )
    add_message(db, conversation=conversation, message=message)
    if member:
        attachment_ids, platform = payload.attachment_ids, conversation.platform
        link_attachments(db, member=member, attachment_ids=attachment_ids, message_id=message.id, platform=platform)
    delivery.queue_message(db, conversation=conversation, message=message, template=template)
    if member and conversation.needs_reply and scheduled_at is None:
        enqueue_read_receipt(db, message)
    return message


def retry_failed_message(db: DatabaseSession, *, conversation: Conversation, message_id: UUID) -> Message:
    """Return a message that is deleted or no longer failed unchanged, since a colleague may have acted first."""
    message = get_thread_message(db, conversation, message_id)
    if message.status == MessageStatus.FAILED and message.deleted_at is None:
        check_connection(db, conversation)
        if message.kind != MessageKind.TEMPLATE:
            check_reply_window(conversation, is_automated=message.sender_member_id is None)
        delivery.retry_message(db, conversation=conversation, message=message)
    return message


def cancel_message(db: DatabaseSession, *, conversation: Conversation, message_id: UUID) -> Message:
    message = get_thread_message(db, conversation, message_id)
    delivery.cancel_scheduled_message(db, conversation=conversation, message=message)
    return message
