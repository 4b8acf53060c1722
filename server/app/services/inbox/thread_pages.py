"""Reads a thread in pages, from its end or around one message."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col

from app.core.database import DatabaseSession
from app.core.errors import InvalidFieldError, NotFoundError
from app.models.conversations import Conversation
from app.models.messages import Message
from app.schemas.messages import MessagePage
from app.services.inbox.message_reads import THREAD_ORDER, build_message_reads, select_messages
from app.services.pagination import PageQuery, PageRequest, Row, encode_cursor, fetch_rows
from app.services.scoping import WORKSPACE_ID, get_in_workspace

# The rows, newest first, with the cursors of the older and the newer page.
ThreadRows = tuple[list[Row], str | None, str | None]
# The workspace_id and conversation_id parameters of SELECT_THREAD.
ThreadKey = dict[str, UUID]

SELECT_THREAD = select_messages(WORKSPACE_ID).where(col(Message.conversation_id) == bindparam("conversation_id"))
OLDER_MESSAGES = PageQuery(SELECT_THREAD, THREAD_ORDER, descending=True)
NEWER_MESSAGES = PageQuery(SELECT_THREAD, THREAD_ORDER, descending=False)


def get_thread_message(db: DatabaseSession, conversation: Conversation, message_id: UUID) -> Message:
    message = get_in_workspace(db, Message, message_id, workspace_id=conversation.workspace_id)
    if message.conversation_id != conversation.id:
        raise NotFoundError(f"Message {message_id} is not in conversation {conversation.id}")
    return message


def encode_row_cursor(row: Row) -> str:
    return encode_cursor([row["created_at"], row["sequence"]])


def fetch_older_rows(db: DatabaseSession, thread: ThreadKey, page: PageRequest) -> ThreadRows:
    rows, older_cursor = OLDER_MESSAGES.fetch_page(db, page, **thread)
    return rows, older_cursor, encode_row_cursor(rows[0]) if rows and page.cursor else None


def fetch_newer_rows(db: DatabaseSession, thread: ThreadKey, page: PageRequest) -> ThreadRows:
    rows, newer_cursor = NEWER_MESSAGES.fetch_page(db, page, **thread)
    return rows[::-1], encode_row_cursor(rows[0]) if rows else None, newer_cursor


def fetch_rows_around(db: DatabaseSession, thread: ThreadKey, message_id: UUID, limit: int) -> ThreadRows:
    """Fetch the message with half of limit on each side."""
    center_rows = fetch_rows(db, SELECT_THREAD.where(col(Message.id) == message_id), **thread)
    if not center_rows:
        raise NotFoundError(f"Message {message_id} is not in this conversation")
    side_page = PageRequest(cursor=encode_row_cursor(center_rows[0]), limit=max(limit // 2, 1))
    newer_rows, _, newer_cursor = fetch_newer_rows(db, thread, side_page)
    older_rows, older_cursor, _ = fetch_older_rows(db, thread, side_page)
    return [*newer_rows, *center_rows, *older_rows], older_cursor, newer_cursor


def list_messages(
    db: DatabaseSession,
    *,
    workspace_id: UUID,
    conversation_id: UUID,
    page: PageRequest,
    around: UUID | None = None,
    after: str | None = None,
) -> MessagePage:
    if sum(value is not None for value in (page.cursor, around, after)) > 1:
        raise InvalidFieldError("cursor", "only one of cursor, around and after can be given")
    thread = {"workspace_id": workspace_id, "conversation_id": conversation_id}
    if around is not None:
        rows, older_cursor, newer_cursor = fetch_rows_around(db, thread, around, page.limit)
    elif after is not None:
        rows, older_cursor, newer_cursor = fetch_newer_rows(db, thread, PageRequest(after, page.limit))
    else:
        rows, older_cursor, newer_cursor = fetch_older_rows(db, thread, page)
    if not rows:
        # Any row proves that the conversation is in the workspace, so only an empty page costs this query.
        get_in_workspace(db, Conversation, conversation_id, workspace_id=workspace_id)
    items = build_message_reads(db, rows, workspace_id=workspace_id)
    return MessagePage(items=items, next_cursor=older_cursor, newer_cursor=newer_cursor)
