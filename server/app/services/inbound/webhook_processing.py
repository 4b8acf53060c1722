"""Applies stored webhook events, each in its own transaction, so that one failure affects no other event."""

import json
import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, literal_column
from sqlalchemy.exc import OperationalError
from sqlmodel import and_, col, select

from app.core.advisory_locks import acquire_advisory_lock
from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.integrations.meta import events
from app.integrations.meta.account_updates import ACCOUNT_UPDATE_FIELD, parse_account_update
from app.integrations.meta.envelopes import parse_item
from app.models.connections import ChannelConnection, ConnectionStatus
from app.models.webhooks import WebhookEvent
from app.services.inbound import account_changes, identity_changes, inbound_changes, inbound_messages, receipts
from app.services.inbound.webhook_queue import Deferral

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_SECONDS = 60 * 60
# About four days, in which a corrected deployment recovers the event.
MAX_ATTEMPT_COUNT = 100

IS_EVENT_CONNECTION = and_(
    ChannelConnection.platform == WebhookEvent.platform,
    ChannelConnection.external_account_id == WebhookEvent.account_id,
    # A bound parameter would keep a prepared statement from using the partial index.
    ChannelConnection.status != literal_column(f"'{ConnectionStatus.DISCONNECTED}'"),
)
SELECT_DUE_EVENTS = (
    select(WebhookEvent, ChannelConnection)
    .outerjoin(ChannelConnection, IS_EVENT_CONNECTION)
    .where(WebhookEvent.thread_key == bindparam("thread_key"), col(WebhookEvent.payload).is_not(None))
    .where(col(WebhookEvent.due_at) <= bindparam("current_time"))
    .order_by(col(WebhookEvent.sequence))
    .limit(2)
)


def apply_platform_event(
    db: DatabaseSession, connection: ChannelConnection, event: events.PlatformEvent
) -> Deferral | None:
    match event:
        case events.MessageEvent():
            return inbound_messages.apply_message(db, connection, event)
        case events.StatusEvent():
            return receipts.apply_status(db, connection, event)
        case events.WatermarkEvent():
            receipts.apply_watermark(db, connection, event)
            return None
        case events.IdentityChangeEvent():
            return identity_changes.apply_identity_change(db, connection, event)
    return inbound_changes.apply_message_change(db, connection, event)


def apply_webhook_event(db: DatabaseSession, event: WebhookEvent, connection: ChannelConnection | None) -> None:
    payload = json.loads(str(event.payload))
    deferral = None
    if payload.get("field") == ACCOUNT_UPDATE_FIELD:
        if update := parse_account_update(payload, received_at=event.created_at):
            account_changes.apply_account_update(db, event.account_id, update)
    elif connection is None:
        db.delete(event)
        return
    elif platform_event := parse_item(
        payload, platform=event.platform, account_id=event.account_id, received_at=event.created_at
    ):
        deferral = apply_platform_event(db, connection, platform_event)
    if deferral:
        event.sqlmodel_update({"awaited_id": deferral.awaited_id, "due_at": deferral.due_at})
    else:
        event.sqlmodel_update({"awaited_id": None, "due_at": None, "payload": None})


def schedule_event_retry(event_id: UUID) -> None:
    with open_transaction() as db:
        event = db.get(WebhookEvent, event_id, with_for_update=True)
        if event is None or event.due_at is None:
            return
        event.attempt_count += 1
        delay = timedelta(seconds=min(2**event.attempt_count, MAX_RETRY_DELAY_SECONDS))
        event.due_at = get_current_time() + delay if event.attempt_count < MAX_ATTEMPT_COUNT else None


def process_next_event(thread_key: int) -> bool:
    """Apply the earliest due event of thread_key, and return whether another is due."""
    with DatabaseSession() as db:
        acquire_advisory_lock(db, thread_key)
        params = {"thread_key": thread_key, "current_time": get_current_time()}
        due_events = db.exec(SELECT_DUE_EVENTS, params=params).all()
        if not due_events:
            # A rollback would make psycopg discard the connection's prepared statements.
            db.commit()
            return False
        event, connection = due_events[0]
        event_id = event.id
        try:
            apply_webhook_event(db, event, connection)
            db.commit()
        except Exception as error:
            # An outage is not the event's fault: it stays due, ahead of the events that arrived after it.
            if isinstance(error, OperationalError) and error.connection_invalidated:
                raise
            db.rollback()
            logger.exception("webhook event %s failed", event_id)
            schedule_event_retry(event_id)
        return len(due_events) > 1


def process_thread_events(thread_key: int) -> None:
    while process_next_event(thread_key):
        pass
