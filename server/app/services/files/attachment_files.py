"""Writes, reads and deletes the stored files of attachments. No transaction is open during a storage call."""

import os
from datetime import timedelta
from typing import IO
from uuid import UUID

from sqlmodel import col, delete, or_, select, update

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.core.errors import NotFoundError
from app.integrations.storage import get_storage
from app.models.attachments import UNLINKED_CONDITION, Attachment, AttachmentKind, AttachmentStatus, FileVariant
from app.models.workspaces import Member, Workspace
from app.services.media.file_types import BINARY_MIME, build_stored_name, detect_mime, sanitize_name
from app.services.media.files import (
    ConversionInterruptedError,
    FileContent,
    ImageTooLargeError,
    PreparedFile,
    UnreadableFileError,
)
from app.services.media.preparation import prepare_file

# An outbox can hold an uploaded file for days while its phone is offline.
UNLINKED_RETENTION = timedelta(days=7)
DELETION_BATCH_SIZE = 500
VARIANT_MIME_TYPES = {FileVariant.THUMBNAIL: "image/webp", FileVariant.PLAYBACK: "audio/mp4"}


def write_files(attachment: Attachment, prepared: PreparedFile) -> None:
    """Store and close the files of prepared, and describe them in attachment."""
    is_sticker = attachment.kind == AttachmentKind.STICKER and prepared.kind == "image"
    attachment.sqlmodel_update(
        {
            "kind": AttachmentKind.STICKER if is_sticker else AttachmentKind(prepared.kind),
            "status": AttachmentStatus.READY,
            "source": None,
            "name": build_stored_name(attachment.name, prepared.mime),
            "mime": prepared.mime,
            "size_bytes": prepared.original.seek(0, os.SEEK_END),
            "width": prepared.width,
            "height": prepared.height,
            "duration_ms": prepared.duration_ms,
            "video_codec": prepared.video_codec,
            "has_thumbnail": prepared.thumbnail is not None,
            "has_playback_copy": prepared.playback_copy is not None,
        }
    )
    files = {
        FileVariant.ORIGINAL: prepared.original,
        FileVariant.THUMBNAIL: prepared.thumbnail,
        FileVariant.PLAYBACK: prepared.playback_copy,
    }
    for variant, file in files.items():
        if file is not None:
            with file:
                file.seek(0)
                get_storage().write_file(attachment.get_storage_key(variant), file)


def build_pending_upload(member: Member, name: str) -> Attachment:
    return Attachment(
        workspace_id=member.workspace_id,
        uploader_member_id=member.id,
        kind=AttachmentKind.DOCUMENT,
        status=AttachmentStatus.PENDING,
        name=sanitize_name(name),
        mime=BINARY_MIME,
    )


def store_upload(*, member: Member, file: IO[bytes], name: str) -> Attachment:
    """The row is committed before its files, so that delete_unlinked_attachments finds those of a failed upload."""
    prepared = prepare_file(file, name)
    attachment = build_pending_upload(member, name)
    with open_transaction() as db:
        db.add(attachment)
    write_files(attachment, prepared)
    with open_transaction() as db:
        db.add(attachment)
    return attachment


def prepare_download(attachment: Attachment, file: IO[bytes], *, can_retry: bool) -> PreparedFile:
    """Keep a file unchanged if the customer sent it as a document, such as a scan, or if it cannot be decoded."""
    if attachment.kind != AttachmentKind.DOCUMENT:
        try:
            return prepare_file(file, attachment.name)
        except (UnreadableFileError, ImageTooLargeError, ConversionInterruptedError) as error:
            if can_retry and isinstance(error, ConversionInterruptedError):
                raise
    return PreparedFile("document", detect_mime(file, attachment.name), file)


def store_downloaded_file(attachment_id: UUID, file: IO[bytes], *, can_retry: bool = False) -> None:
    """Complete a pending attachment. With can_retry, raise ConversionInterruptedError instead of keeping a document."""
    with open_transaction() as db:
        attachment = db.get(Attachment, attachment_id)
    if attachment is None or attachment.status == AttachmentStatus.READY:
        return
    write_files(attachment, prepare_download(attachment, file, can_retry=can_retry))
    values = attachment.model_dump(exclude={"id", "message_id", "team_message_id", "updated_at"})
    # The customer can unsend the message during the download.
    is_linked = col(Attachment.message_id).is_not(None)
    with open_transaction() as db:
        result = db.exec(update(Attachment).where(col(Attachment.id) == attachment_id, is_linked).values(values))
    if result.rowcount == 0:
        get_storage().delete_prefix(attachment.storage_prefix)


def mark_attachment_failed(attachment_id: UUID) -> None:
    """Record that a pending attachment cannot be downloaded."""
    is_pending = col(Attachment.status) == AttachmentStatus.PENDING
    statement = update(Attachment).where(col(Attachment.id) == attachment_id, is_pending)
    with open_transaction() as db:
        db.exec(statement.values(status=AttachmentStatus.FAILED, source=None))


def read_attachment_file(attachment: Attachment) -> FileContent:
    content = get_storage().read_file(attachment.get_storage_key(FileVariant.ORIGINAL))
    return FileContent(content=content, mime=attachment.mime, name=attachment.name)


def get_served_attachment(attachment_id: UUID) -> Attachment:
    """Return the attachment of a verified signed URL, which replaces the workspace check."""
    statement = (
        select(Attachment)
        .join(Workspace)
        .where(Attachment.id == attachment_id, Attachment.status == AttachmentStatus.READY)
        .where(col(Workspace.deleted_at).is_(None))
    )
    with open_transaction() as db:
        attachment = db.exec(statement).first()
    if attachment is None:
        raise NotFoundError(f"Attachment {attachment_id} has no file")
    return attachment


def delete_unlinked_attachments() -> None:
    """Delete the uploads that were never sent, and the attachments of deleted messages."""
    is_expired = col(Attachment.created_at) < get_current_time() - UNLINKED_RETENTION
    is_failed = col(Attachment.status) == AttachmentStatus.FAILED
    with open_transaction() as db:
        statement = select(Attachment).where(UNLINKED_CONDITION, or_(is_expired, is_failed))
        attachments = db.exec(statement.limit(DELETION_BATCH_SIZE).with_for_update(skip_locked=True)).all()
        # A failed attachment cannot be linked, so its files can be deleted after the lock is released.
        for attachment in attachments:
            attachment.status = AttachmentStatus.FAILED
    for attachment in attachments:
        get_storage().delete_prefix(attachment.storage_prefix)
    with open_transaction() as db:
        db.exec(delete(Attachment).where(col(Attachment.id).in_([attachment.id for attachment in attachments])))
