"""Makes the names of documents searchable. They join their message's tokens, so a search reads no other table."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, func, select, update

from app.core.database import DatabaseSession
from app.core.search import tokenize_text
from app.models.attachments import Attachment, AttachmentKind
from app.models.messages import Message
from app.schemas.messages import MessageRead


def index_file_names(db: DatabaseSession, message: MessageRead) -> None:
    """Keep the revision, because message is published as it is and clients never see the tokens."""
    if names := [attachment.name for attachment in message.attachments if attachment.kind == AttachmentKind.DOCUMENT]:
        tokens = tokenize_text(" ".join([message.body, *names]))
        statement = update(Message).where(col(Message.id) == message.id)
        db.connection().execute(statement.values(search_tokens=tokens, revision=Message.revision))


def fetch_file_names(db: DatabaseSession, message_ids: Collection[UUID]) -> dict[UUID | None, str]:
    """Return the comma-separated document names by message id."""
    if not message_ids:
        return {}
    statement = select(Attachment.message_id, func.string_agg(Attachment.name, ", ")).where(
        col(Attachment.message_id).in_(message_ids), Attachment.kind == AttachmentKind.DOCUMENT
    )
    return dict(db.exec(statement.group_by(col(Attachment.message_id))).all())
