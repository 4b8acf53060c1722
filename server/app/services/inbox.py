"""Lists and counts a workspace's conversations."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, literal_column, true
from sqlmodel import col

from app.core.database import DatabaseSession
from app.models.connections import ChannelConnection, ConnectionStatus, Platform
from app.models.conversations import Conversation, ConversationStatus
from app.models.workspaces import Member
from app.schemas.base import Page
from app.schemas.conversations import ConversationListItem, InboxSummary
from app.services.conversation_reads import build_conversation_fields, fetch_conversation_page, select_conversations
from app.services.conversation_search import search_conversations
from app.services.pagination import PageRequest, fetch_rows
from app.services.scoping import is_in_workspace, select_columns_in_workspace

# A bound parameter would keep a prepared statement from using the partial index.
IS_UNREAD = col(Conversation.unread_count) > literal_column("0")
NEEDS_REPLY = col(Conversation.needs_reply) == true()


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


def build_filter_conditions(filters: ConversationFilters, member: Member) -> Iterator[ColumnElement[bool]]:
    if filters.platform:
        yield col(Conversation.platform) == filters.platform
    if filters.status:
        yield col(Conversation.status) == filters.status
    if filters.assignee == "unassigned":
        yield col(Conversation.assignee_id).is_(None)
    elif filters.assignee:
        yield col(Conversation.assignee_id) == (member.id if filters.assignee == "me" else filters.assignee)
    if filters.customer_id:
        yield col(Conversation.customer_id) == filters.customer_id
    if filters.unread:
        yield IS_UNREAD
    if filters.needs_reply:
        yield NEEDS_REPLY


def list_conversations(
    db: DatabaseSession, *, member: Member, filters: ConversationFilters, page: PageRequest
) -> Page[ConversationListItem]:
    statement = select_conversations(member.workspace_id).where(*build_filter_conditions(filters, member))
    if query := filters.q.strip():
        rows, next_cursor = search_conversations(db, statement, page, query=query, workspace_id=member.workspace_id)
    else:
        rows, next_cursor = fetch_conversation_page(db, statement, page)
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
