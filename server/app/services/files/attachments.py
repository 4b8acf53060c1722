"""Links attachments to messages and lists them."""

from collections.abc import Collection, Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Label, literal_column
from sqlmodel import col, func, select, update

from app.core.database import DatabaseSession
from app.core.errors import ConflictError, InvalidFieldError
from app.core.task_queue import enqueue_task
from app.models.attachments import Attachment, AttachmentKind, AttachmentStatus, FileVariant
from app.models.connections import Platform
from app.models.messages import Message
from app.models.workspaces import Member
from app.schemas.attachments import AttachmentRead
from app.services.files.file_rules import check_file_rules
from app.services.files.file_urls import build_file_url
from app.services.media.file_types import BINARY_MIME, sanitize_name
from app.services.pagination import Row
from app.services.scoping import get_many_in_workspace

READ_COLUMNS: list[Any] = [
    *(getattr(Attachment, name) for name in AttachmentRead.model_fields if name in Attachment.model_fields),
    Attachment.has_thumbnail,
    Attachment.has_playback_copy,
]


class AttachmentUnavailableError(ConflictError):
    code = "attachment_unavailable"


def build_attachment_read(row: Row) -> AttachmentRead:
    """row has the keys of READ_COLUMNS."""
    is_ready = row["status"] == AttachmentStatus.READY

    def build_url(variant: FileVariant, *, exists: bool) -> str | None:
        return build_file_url(row["id"], variant) if is_ready and exists else None

    return AttachmentRead(
        **row,
        url=build_url(FileVariant.ORIGINAL, exists=True),
        thumbnail_url=build_url(FileVariant.THUMBNAIL, exists=row["has_thumbnail"]),
        playback_url=build_url(FileVariant.PLAYBACK, exists=row["has_playback_copy"]),
    )


def select_attachments_json(is_linked: ColumnElement[bool]) -> Label[Any]:
    """Return a column named "attachments" for a select of messages, so that reading them needs no second query."""
    fields: list[tuple[Any, Any]] = [(literal_column(f"'{column.key}'"), column) for column in READ_COLUMNS]
    items = func.json_agg(func.json_build_object(*chain.from_iterable(fields)), type_=JSON)
    return select(items.aggregate_order_by(col(Attachment.position))).where(is_linked).label("attachments")


def build_attachment_reads(row: Row) -> list[AttachmentRead]:
    """row has the column of select_attachments_json, which is null for a message without attachments."""
    return [build_attachment_read(item) for item in row["attachments"] or ()]


def list_message_attachments(db: DatabaseSession, message_id: UUID) -> list[Attachment]:
    return list(
        db.exec(select(Attachment).where(Attachment.message_id == message_id).order_by(col(Attachment.position)))
    )


def link_attachments(
    db: DatabaseSession,
    *,
    member: Member,
    attachment_ids: Sequence[UUID],
    message_id: UUID | None = None,
    team_message_id: UUID | None = None,
    platform: Platform | None = None,
) -> list[Attachment]:
    """Link member's uploads to a flushed message, and return them in the order of attachment_ids."""
    if not attachment_ids:
        return []
    if len(set(attachment_ids)) < len(attachment_ids):
        raise InvalidFieldError("attachmentIds", "must not repeat an id")
    attachments = get_many_in_workspace(db, Attachment, attachment_ids, workspace_id=member.workspace_id, lock=True)
    attachments.sort(key=lambda attachment: attachment_ids.index(attachment.id))
    for position, attachment in enumerate(attachments):
        is_linked = attachment.message_id is not None or attachment.team_message_id is not None
        if is_linked or attachment.uploader_member_id != member.id or attachment.status != AttachmentStatus.READY:
            raise AttachmentUnavailableError(f"Attachment {attachment.id} is not an unsent upload of this member")
        if platform is not None:
            check_file_rules(attachment, platform)
        attachment.sqlmodel_update({"message_id": message_id, "team_message_id": team_message_id, "position": position})
    return attachments


def create_pending_attachment(
    db: DatabaseSession,
    *,
    message: Message,
    kind: AttachmentKind,
    source: str,
    position: int = 0,
    name: str | None = None,
    mime: str | None = None,
) -> Attachment:
    """Add an inbound file to a flushed message. source is the platform's media id or URL."""
    attachment = Attachment(
        workspace_id=message.workspace_id,
        message_id=message.id,
        position=position,
        source=source,
        kind=kind,
        status=AttachmentStatus.PENDING,
        name=sanitize_name(name or kind),
        mime=mime or BINARY_MIME,
    )
    db.add(attachment)
    return attachment


def delete_message_attachments(db: DatabaseSession, message_ids: Collection[UUID]) -> None:
    """End access to the attachments of message_ids at commit. A task then deletes their rows and files."""
    statement = update(Attachment).where(col(Attachment.message_id).in_(message_ids))
    if db.exec(statement.values(message_id=None, status=AttachmentStatus.FAILED, source=None)).rowcount:
        enqueue_task(db, "delete_unlinked_attachments")
