"""Returns the changes that a client may have missed while its socket was disconnected."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.conversations import Conversation
from app.models.messages import Message
from app.schemas.conversations import ConversationRead
from app.schemas.sync import SyncRead
from app.services.customers.customers import count_deleted_customers
from app.services.inbox.conversation_reads import build_conversation_fields, select_conversations
from app.services.inbox.message_reads import build_message_reads, select_messages
from app.services.pagination import fetch_rows

# updated_at is set before its transaction commits, so a row can become visible after a later timestamp was issued.
SYNC_OVERLAP = timedelta(minutes=2)
MAX_SYNC_AGE = timedelta(days=7)
MAX_CHANGE_COUNT = 500


def list_changes(db: DatabaseSession, *, workspace_id: UUID, since: datetime | None) -> SyncRead:
    timestamp = get_current_time()
    deleted_customer_count = count_deleted_customers(db, workspace_id=workspace_id)
    reset_response = SyncRead(timestamp=timestamp, reset=True, deleted_customer_count=deleted_customer_count)
    if since is None or not timestamp - MAX_SYNC_AGE <= since <= timestamp + SYNC_OVERLAP:
        return reset_response
    start_time = since - SYNC_OVERLAP
    conversation_rows, message_rows = (
        fetch_rows(db, statement.where(updated_at >= start_time).order_by(updated_at).limit(MAX_CHANGE_COUNT + 1))
        for statement, updated_at in [
            (select_conversations(workspace_id), col(Conversation.updated_at)),
            (select_messages(workspace_id), col(Message.updated_at)),
        ]
    )
    if max(len(conversation_rows), len(message_rows)) > MAX_CHANGE_COUNT:
        return reset_response
    return SyncRead(
        timestamp=timestamp,
        reset=False,
        deleted_customer_count=deleted_customer_count,
        conversations=[ConversationRead.model_validate(build_conversation_fields(row)) for row in conversation_rows],
        messages=build_message_reads(db, message_rows, workspace_id=workspace_id),
    )
