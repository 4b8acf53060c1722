"""Applies what a platform reports about outbound messages: send responses, statuses and watermarks."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.integrations.meta.events import StatusEvent, WatermarkEvent
from app.integrations.meta.failures import classify_status_error
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.delivery import FailureCode, MessagePart, PartStatus, Watermark
from app.services.connections.connections import mark_connection_error
from app.services.inbound.contacts import add_aliases, list_contact_ids, lock_contact_conversation
from app.services.inbound.platform_ids import find_part, lock_event_conversation
from app.services.inbound.webhook_queue import Deferral, resume_deferred_events
from app.services.outbound.part_statuses import RECEIVED_STATUSES, advance_part, fail_part, update_message_status


def find_watermark(db: DatabaseSession, connection_id: UUID, external_thread_id: str) -> Watermark | None:
    statement = select(Watermark).where(
        Watermark.connection_id == connection_id, Watermark.external_thread_id == external_thread_id
    )
    return db.exec(statement).first()


def advance_to_watermark(part: MessagePart, watermark: Watermark) -> None:
    for status, reached_at in ((PartStatus.DELIVERED, watermark.delivered_at), (PartStatus.READ, watermark.read_at)):
        if part.sent_at and reached_at and part.sent_at <= reached_at:
            advance_part(part, status)


def adopt_external_id(db: DatabaseSession, part: MessagePart, external_id: str) -> bool:
    """Give part its id, and return whether it had none. The id of the call before a manual retry is not adopted."""
    if part.external_id is not None or external_id == part.previous_external_id:
        return False
    part.external_id = external_id
    resume_deferred_events(db, external_id)
    return True


def confirm_part(
    db: DatabaseSession,
    conversation: Conversation,
    part: MessagePart,
    *,
    external_id: str,
    sent_at: datetime | None = None,
) -> None:
    """Record that the platform accepted part. It does not replace a failure that the platform reported for that id."""
    if adopt_external_id(db, part, external_id):
        advance_part(part, PartStatus.SENT)
    elif external_id != part.external_id or sent_at is None:
        return
    part.sent_at = min(filter(None, (sent_at, part.sent_at)), default=None)
    has_watermarks = conversation.platform != Platform.WHATSAPP
    if has_watermarks and (
        watermark := find_watermark(db, conversation.connection_id, conversation.external_thread_id)
    ):
        advance_to_watermark(part, watermark)
    update_message_status(db, conversation, part.message_id)


def apply_watermark(db: DatabaseSession, connection: ChannelConnection, event: WatermarkEvent) -> None:
    conversation = lock_contact_conversation(db, connection, event.contact)
    thread_id = event.contact.routing_id
    watermark = find_watermark(db, connection.id, thread_id) or Watermark(
        workspace_id=connection.workspace_id, connection_id=connection.id, external_thread_id=thread_id
    )
    field = f"{event.status}_at"
    setattr(watermark, field, max(event.timestamp, getattr(watermark, field) or event.timestamp))
    db.add(watermark)
    if conversation is None:
        return
    statement = select(MessagePart).where(
        MessagePart.conversation_id == conversation.id,
        col(MessagePart.status).in_({PartStatus.SENT, PartStatus.DELIVERED} - {PartStatus(event.status)}),
        col(MessagePart.sent_at) <= event.timestamp,
    )
    parts = db.exec(statement).all()
    for part in parts:
        advance_to_watermark(part, watermark)
    for message_id in {part.message_id for part in parts}:
        update_message_status(db, conversation, message_id)


def apply_failed_status(db: DatabaseSession, conversation: Conversation, part: MessagePart, event: StatusEvent) -> None:
    is_first_report = adopt_external_id(db, part, event.external_id)
    is_after_acceptance = event.external_id == part.external_id and part.status == PartStatus.SENT
    if part.status in RECEIVED_STATUSES or not (is_first_report or is_after_acceptance):
        return
    failure_code = classify_status_error(event.error_code)
    fail_part(db, conversation, part, failure_code)
    if failure_code == FailureCode.CHANNEL_DISCONNECTED:
        mark_connection_error(db, conversation.connection_id)


def apply_status(db: DatabaseSession, connection: ChannelConnection, event: StatusEvent) -> Deferral | None:
    conversation = lock_event_conversation(db, connection, event)
    part = find_part(db, conversation, event) if conversation else None
    if conversation is None or part is None:
        return Deferral(event.external_id)
    status = PartStatus(event.status)
    if conversation.last_inbound_at is None:
        # A status is the first source of the ids under which a number that the business dialled will answer.
        add_aliases(db, conversation, list_contact_ids(event.contact))
    if status == PartStatus.FAILED:
        apply_failed_status(db, conversation, part, event)
    elif status == PartStatus.SENT:
        confirm_part(db, conversation, part, external_id=event.external_id)
    else:
        adopt_external_id(db, part, event.external_id)
        advance_part(part, status)
        update_message_status(db, conversation, part.message_id)
    if conversation.platform == Platform.INSTAGRAM and part.sent_at:
        # Instagram names only the last message that was read.
        watermark = WatermarkEvent(contact=event.contact, timestamp=part.sent_at, status=event.status)
        apply_watermark(db, connection, watermark)
    return None
