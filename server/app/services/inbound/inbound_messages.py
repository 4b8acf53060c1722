"""Stores customers' messages, and the echoes of messages that the business sent in a platform's own app."""

from datetime import timedelta

from sqlmodel import col, or_, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.settings import get_settings
from app.integrations.meta.events import MessageEvent
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.delivery import FailureCode, MessagePart, PartStatus
from app.models.messages import Direction, Message, MessageStatus
from app.services.inbound.contact_profiles import enqueue_profile_lookup
from app.services.inbound.contacts import create_conversation, update_contact
from app.services.inbound.media_downloads import queue_downloads
from app.services.inbound.platform_ids import find_message, find_part, lock_event_conversation
from app.services.inbound.receipts import confirm_part
from app.services.inbound.webhook_queue import Deferral, resume_deferred_events
from app.services.inbox.threads import add_message, save_message_change
from app.services.notices.opt_out_replies import record_opt_out_reply

# How far an echo's timestamp can be from the start of the call that caused it.
ECHO_MATCH_TOLERANCE = timedelta(minutes=2)


def store_message(db: DatabaseSession, conversation: Conversation, event: MessageEvent) -> Message:
    content = event.content
    message = Message(
        workspace_id=conversation.workspace_id,
        conversation_id=conversation.id,
        direction=Direction.OUT if event.is_echo else Direction.IN,
        status=MessageStatus.SENT if event.is_echo else MessageStatus.DELIVERED,
        kind=content.kind,
        body=content.body,
        details=content.details.model_dump(mode="json", exclude_none=True) or None,
        external_id=event.external_id,
        created_at=event.timestamp,
    )
    add_message(db, conversation=conversation, message=message)
    queue_downloads(db, message, content.media)
    if event.is_echo:
        part = MessagePart(
            workspace_id=message.workspace_id,
            conversation_id=conversation.id,
            message_id=message.id,
            status=PartStatus.SENT,
        )
        db.add(part)
        confirm_part(db, conversation, part, external_id=event.external_id, sent_at=event.timestamp)
    else:
        resume_deferred_events(db, event.external_id)
        record_opt_out_reply(db, conversation, message)
    enqueue_profile_lookup(db, conversation)
    return message


def link_quoted_message(
    db: DatabaseSession, conversation: Conversation, message: Message, quoted_external_id: str | None
) -> Deferral | None:
    if quoted_external_id is None or message.reply_to_message_id is not None:
        return None
    quoted_message = find_message(db, conversation, quoted_external_id)
    if quoted_message is None:
        return Deferral(quoted_external_id)
    message.reply_to_message_id = quoted_message.id
    save_message_change(db, conversation=conversation, message=message)
    return None


def find_unconfirmed_part(db: DatabaseSession, conversation: Conversation, echo: MessageEvent) -> MessagePart | None:
    """Match by content and time, because an Instagram echo has no correlation data."""
    statement = select(MessagePart).where(
        MessagePart.conversation_id == conversation.id,
        col(MessagePart.external_id).is_(None),
        or_(MessagePart.status == PartStatus.IN_FLIGHT, MessagePart.failure_code == FailureCode.UNCONFIRMED),
        col(MessagePart.sent_at).between(echo.timestamp - ECHO_MATCH_TOLERANCE, echo.timestamp + ECHO_MATCH_TOLERANCE),
        col(MessagePart.body).is_not_distinct_from(echo.content.body or None),
    )
    return db.exec(statement.order_by(col(MessagePart.sent_at).desc())).first()


def apply_own_echo(
    db: DatabaseSession, conversation: Conversation, part: MessagePart, echo: MessageEvent
) -> Deferral | None:
    if part.status == PartStatus.IN_FLIGHT and part.sent_at and conversation.platform == Platform.INSTAGRAM:
        # The response of a running call tells whether this echo is the part or a similar message from Instagram's app.
        call_deadline = part.sent_at + timedelta(seconds=get_settings().meta_timeout_seconds)
        if get_current_time() < call_deadline:
            return Deferral(echo.external_id, due_at=call_deadline)
    confirm_part(db, conversation, part, external_id=echo.external_id, sent_at=echo.timestamp)
    return None


def apply_message(db: DatabaseSession, connection: ChannelConnection, event: MessageEvent) -> Deferral | None:
    conversation = lock_event_conversation(db, connection, event)
    if conversation is None:
        conversation = create_conversation(db, connection, event.contact, started_at=event.timestamp)
        message = store_message(db, conversation, event)
        return link_quoted_message(db, conversation, message, event.content.reply_to_external_id)
    if event.is_echo:
        part = find_part(db, conversation, event)
        if part is None and conversation.platform == Platform.INSTAGRAM:
            part = find_unconfirmed_part(db, conversation, event)
        if part and part.has_content:
            return apply_own_echo(db, conversation, part, event)
    stored_message = find_message(db, conversation, event.external_id)
    if stored_message is None:
        update_contact(db, conversation, event)
        stored_message = store_message(db, conversation, event)
    return link_quoted_message(db, conversation, stored_message, event.content.reply_to_external_id)
