"""Builds the API representation of conversations from one query."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam
from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.errors import NotFoundError
from app.core.phones import format_phone
from app.models.conversations import Conversation
from app.models.customers import UNKNOWN_CUSTOMER_NAME, Customer
from app.schemas.conversations import ConversationRead
from app.services.outbound.reply_windows import get_reply_window
from app.services.pagination import PageQuery, Row, fetch_rows
from app.services.scoping import WORKSPACE_ID, WorkspaceKey, select_columns_in_workspace

ERASED_IDENTITY = dict.fromkeys(["customer_id", "linked_name", "contact_name", "contact_phone", "contact_username"])
INBOX_ORDER = (col(Conversation.last_message_at), col(Conversation.id))
CONVERSATION_COLUMNS: list[Any] = [
    *(getattr(Conversation, name) for name in ConversationRead.model_fields if name in Conversation.model_fields),
    Conversation.contact_name,
    col(Conversation.last_message_preview).label("last_message"),
    col(Customer.name).label("linked_name"),
    col(Customer.deleted_at).label("customer_deleted_at"),
]


def select_conversations(workspace_id: WorkspaceKey) -> Select[Any]:
    statement = select_columns_in_workspace(Conversation, workspace_id, *CONVERSATION_COLUMNS)
    return statement.outerjoin(Customer, col(Customer.id) == Conversation.customer_id)


SELECT_CONVERSATION = select_conversations(WORKSPACE_ID).where(col(Conversation.id) == bindparam("conversation_id"))


def create_inbox_query(statement: Select[Any]) -> PageQuery:
    return PageQuery(statement, INBOX_ORDER, descending=True)


def get_sort_key(row: Row) -> list[Any]:
    return [row["last_message_at"], row["id"]]


def get_fallback_name(row: Row) -> str:
    if row["contact_phone"]:
        return format_phone(row["contact_phone"])
    if row["contact_username"]:
        return f"@{row['contact_username']}"
    return UNKNOWN_CUSTOMER_NAME


def build_conversation_fields(row: Row) -> dict[str, Any]:
    """Return the fields of ConversationRead for a row of select_conversations."""
    if row["customer_deleted_at"]:
        row = {**row, **ERASED_IDENTITY}
    customer_name = row["linked_name"] or row["contact_name"]
    window = get_reply_window(row["platform"], row["last_inbound_at"])
    return {
        **row,
        "customer_name": customer_name,
        "display_name": customer_name or get_fallback_name(row),
        "reply_window_ends_at": window.ends_at,
        "human_agent_window_ends_at": window.human_agent_ends_at,
    }


def get_conversation_read(db: DatabaseSession, conversation_id: UUID, *, workspace_id: UUID) -> ConversationRead:
    rows = fetch_rows(db, SELECT_CONVERSATION, workspace_id=workspace_id, conversation_id=conversation_id)
    if not rows:
        raise NotFoundError(f"Conversation {conversation_id} does not exist in this workspace")
    return ConversationRead.model_validate(build_conversation_fields(rows[0]))
