"""Finds conversations by the text of their messages.

The GIN index suits a rare term. For a common one it reads every match, while the newest conversations fill a page.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, false, func, select, true
from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.search import match_search_query
from app.models.conversations import Conversation
from app.models.messages import Message
from app.services.inbox.conversation_reads import create_inbox_query
from app.services.inbox.message_reads import THREAD_ORDER
from app.services.pagination import PageRequest, Row, fetch_rows
from app.services.scoping import is_in_array, is_in_workspace, select_columns_in_workspace

SAMPLE_MESSAGE_COUNT = 3000
# At a million messages, the two methods take about the same time for a term with this share of the sample.
MIN_COMMON_MATCH_COUNT = 8
MAX_SCANNED_CONVERSATION_COUNT = 2000


def select_newest_match(query: str) -> Select[UUID, str, datetime]:
    """Select a conversation's newest matching message by reading its thread. coalesce hides the GIN index."""
    is_match = func.coalesce(match_search_query(col(Message.search_tokens), query), false())
    return (
        select(col(Message.id), col(Message.body), col(Message.created_at))
        .where(col(Message.conversation_id) == Conversation.id, is_match)
        .order_by(*(column.desc() for column in THREAD_ORDER))
        .limit(1)
    )


def is_scan_faster(db: DatabaseSession, query: str, *, workspace_id: UUID) -> bool:
    """Return whether the workspace is small, or query is common in its recent messages.

    The planner's statistics cover all workspaces and only the most frequent words, so it cannot tell.
    """
    messages = select_columns_in_workspace(Message, workspace_id, Message.search_tokens)
    sample = messages.order_by(col(Message.updated_at).desc()).limit(SAMPLE_MESSAGE_COUNT).subquery()
    match_count = func.count().filter(match_search_query(sample.c.search_tokens, query))
    statement = select((func.count() < SAMPLE_MESSAGE_COUNT) | (match_count >= MIN_COMMON_MATCH_COUNT))
    return bool(db.connection().scalar(statement))


def find_scan_end_time(db: DatabaseSession, workspace_id: UUID) -> datetime | None:
    """Return the last_message_at at which a scan gives up, or None if it can read every conversation."""
    times = select_columns_in_workspace(Conversation, workspace_id, Conversation.last_message_at)
    statement = times.order_by(col(Conversation.last_message_at).desc()).offset(MAX_SCANNED_CONVERSATION_COUNT)
    end_time: datetime | None = db.connection().scalar(statement.limit(1))
    return end_time


def fetch_text_page(
    db: DatabaseSession, statement: Select[Any], page: PageRequest, *, query: str, workspace_id: UUID
) -> tuple[list[Row], str | None]:
    """Return one page of statement's conversations that have a message matching query."""
    if is_scan_faster(db, query, workspace_id=workspace_id):
        end_time = find_scan_end_time(db, workspace_id)
        is_recent = col(Conversation.last_message_at) >= end_time if end_time else true()
        scan = statement.join(select_newest_match(query).lateral(), true()).where(is_recent)
        rows, next_cursor = create_inbox_query(scan).fetch_page(db, page)
        if next_cursor or end_time is None:
            return rows, next_cursor
    has_match = exists().where(
        col(Message.conversation_id) == Conversation.id,
        is_in_workspace(Message, workspace_id),
        match_search_query(col(Message.search_tokens), query),
    )
    return create_inbox_query(statement.where(has_match)).fetch_page(db, page)


def fetch_newest_matches(
    db: DatabaseSession, conversation_ids: list[UUID], *, query: str, workspace_id: UUID
) -> list[Row]:
    """Return the conversation_id, id, body and created_at of each conversation's newest matching message."""
    if not conversation_ids:
        return []
    match = select_newest_match(query).lateral()
    columns: tuple[Any, ...] = (col(Conversation.id).label("conversation_id"), *match.c)
    statement = select_columns_in_workspace(Conversation, workspace_id, *columns).join(match, true())
    return fetch_rows(db, statement.where(is_in_array(Conversation.id, "ids")), ids=conversation_ids)
