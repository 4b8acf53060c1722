"""Lists and counts a workspace's conversations."""

from dataclasses import dataclass
from functools import cache
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, exists, func, literal_column, true
from sqlmodel import col

from app.core.database import DatabaseSession
from app.models.connections import ChannelConnection, ConnectionStatus, Platform
from app.models.conversations import Conversation, ConversationStatus
from app.schemas.base import Page
from app.schemas.conversations import ConversationListItem, InboxSummary
from app.services.inbox.conversation_reads import build_conversation_fields, create_inbox_query, select_conversations
from app.services.inbox.conversation_search import search_conversations
from app.services.pagination import PageQuery, PageRequest, fetch_rows
from app.services.scoping import WORKSPACE_ID, is_in_workspace, select_columns_in_workspace

# A bound parameter would keep a prepared statement from using the partial index.
IS_UNREAD = col(Conversation.unread_count) > literal_column("0")
NEEDS_REPLY = col(Conversation.needs_reply) == true()
FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "platform": col(Conversation.platform) == bindparam("platform"),
    "status": col(Conversation.status) == bindparam("status"),
    "assignee": col(Conversation.assignee_id) == bindparam("assignee"),
    "unassigned": col(Conversation.assignee_id).is_(None),
    "customer_id": col(Conversation.customer_id) == bindparam("customer_id"),
    "unread": IS_UNREAD,
    "needs_reply": NEEDS_REPLY,
}


@dataclass(frozen=True)
class ConversationFilters:
    """A filter with its default value matches every conversation."""

    q: str = ""
    platform: Platform | None = None
    status: ConversationStatus | None = None
    assignee: Literal["me", "unassigned"] | UUID | None = None
    customer_id: UUID | None = None
    unread: bool = False
    needs_reply: bool = False


def get_filter_values(filters: ConversationFilters, member_id: UUID) -> dict[str, Any]:
    """Return the values of the active filters, by their keys in FILTER_CONDITIONS."""
    values = dict(vars(filters))
    if filters.assignee == "unassigned":
        values |= {"assignee": None, "unassigned": True}
    elif filters.assignee == "me":
        values["assignee"] = member_id
    return {name: values[name] for name in FILTER_CONDITIONS if values.get(name)}


@cache
def get_filtered_query(*filter_names: str) -> PageQuery:
    conditions = [FILTER_CONDITIONS[name] for name in filter_names]
    return create_inbox_query(select_conversations(WORKSPACE_ID).where(*conditions))


def list_conversations(
    db: DatabaseSession, *, workspace_id: UUID, member_id: UUID, filters: ConversationFilters, page: PageRequest
) -> Page[ConversationListItem]:
    filter_values = get_filter_values(filters, member_id)
    page_query = get_filtered_query(*filter_values)
    if query := filters.q.strip():
        statement = page_query.statement.params(workspace_id=workspace_id, **filter_values)
        rows, next_cursor = search_conversations(db, statement, page, query=query, workspace_id=workspace_id)
    else:
        rows, next_cursor = page_query.fetch_page(db, page, workspace_id=workspace_id, **filter_values)
    items = [build_conversation_fields(row) for row in rows]
    return Page[ConversationListItem].model_validate({"items": items, "next_cursor": next_cursor})


def get_inbox_summary(db: DatabaseSession, *, workspace_id: UUID) -> InboxSummary:
    open_count = select_columns_in_workspace(Conversation, workspace_id, func.count()).where(
        col(Conversation.status) == ConversationStatus.OPEN
    )
    has_connection = exists().where(
        is_in_workspace(ChannelConnection, workspace_id), col(ChannelConnection.status) != ConnectionStatus.DISCONNECTED
    )
    statement: Select[Any] = Select(
        open_count.where(IS_UNREAD).label("unread_count"),
        open_count.where(NEEDS_REPLY).label("needs_reply_count"),
        exists().where(is_in_workspace(Conversation, workspace_id)).label("has_conversations"),
        has_connection.label("has_connection"),
    )
    return InboxSummary.model_validate(fetch_rows(db, statement)[0])
