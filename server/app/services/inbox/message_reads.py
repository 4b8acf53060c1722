"""Builds the API representation of messages, in a constant number of queries."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select
from sqlmodel import col

from app.core.database import DatabaseSession
from app.models.attachments import Attachment
from app.models.messages import Message
from app.schemas.attachments import AttachmentKind
from app.schemas.messages import MessagePreview, MessageRead
from app.services.files.attachments import build_attachment_reads, select_attachments_json
from app.services.files.sticker_urls import rebase_sticker_url
from app.services.pagination import Row, fetch_rows
from app.services.scoping import WORKSPACE_ID, WorkspaceKey, is_in_array, select_columns_in_workspace

MAX_PREVIEW_LENGTH = 160
MESSAGE_COLUMNS = [
    *(getattr(Message, name) for name in MessageRead.model_fields if name in Message.model_fields),
    Message.reply_to_message_id,
    select_attachments_json(col(Attachment.message_id) == Message.id),
]
THREAD_ORDER = (col(Message.created_at), col(Message.sequence))
MESSAGE_LIST_ADAPTER = TypeAdapter(list[MessageRead])


def select_messages(workspace_id: WorkspaceKey) -> Select[Any]:
    return select_columns_in_workspace(Message, workspace_id, *MESSAGE_COLUMNS)


SELECT_MESSAGES_BY_ID = select_messages(WORKSPACE_ID).where(is_in_array(Message.id, "ids"))


def build_message_preview(message: MessageRead) -> MessagePreview:
    attachment = message.attachments[0] if message.attachments else None
    gif_kind = AttachmentKind.STICKER if message.gif_url else None
    return MessagePreview(
        id=message.id,
        direction=message.direction,
        kind=message.kind,
        status=message.status,
        body=message.body[:MAX_PREVIEW_LENGTH],
        attachment_kind=attachment.kind if attachment else gif_kind,
        attachment_name=attachment.name if attachment else None,
        attachment_duration_ms=attachment.duration_ms if attachment else None,
        is_deleted=message.deleted_at is not None,
    )


def build_message_reads(db: DatabaseSession, rows: Sequence[Row], *, workspace_id: UUID) -> list[MessageRead]:
    """Add the attachments and quoted messages to rows of select_messages."""
    if not rows:
        return []
    quoted_ids = {row["reply_to_message_id"] for row in rows if row["reply_to_message_id"]}
    all_rows = list(rows)
    if missing_ids := quoted_ids - {row["id"] for row in rows}:
        all_rows += fetch_rows(db, SELECT_MESSAGES_BY_ID, workspace_id=workspace_id, ids=list(missing_ids))
    messages = MESSAGE_LIST_ADAPTER.validate_python(
        [{**row, "attachments": build_attachment_reads(row), "reply_to": None} for row in all_rows]
    )
    previews = {message.id: build_message_preview(message) for message in messages if message.id in quoted_ids}
    for message, row in zip(messages, rows, strict=False):
        if row["gif_url"]:
            message.gif_url = rebase_sticker_url(row["gif_url"])
        if row["reply_to_message_id"]:
            message.reply_to = previews.get(row["reply_to_message_id"])
    return messages[: len(rows)]


def get_message_read(db: DatabaseSession, message: Message) -> MessageRead:
    rows = fetch_rows(db, SELECT_MESSAGES_BY_ID, workspace_id=message.workspace_id, ids=[message.id])
    return build_message_reads(db, rows, workspace_id=message.workspace_id)[0]
