"""Fetches the files of inbound messages. A message is stored and shown whether or not its files can be fetched."""

import logging
from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID

from sqlmodel import col, delete, select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession, open_transaction
from app.core.task_queue import enqueue_task
from app.integrations.meta import downloads
from app.integrations.meta.events import MediaReference
from app.models.attachments import Attachment
from app.models.connections import ChannelConnection, Platform
from app.models.conversations import Conversation
from app.models.messages import Message
from app.models.webhooks import MediaDownload
from app.services.connections.connections import get_access_token
from app.services.files.attachment_files import mark_attachment_failed, store_downloaded_file
from app.services.files.attachments import create_pending_attachment
from app.services.inbox.threads import lock_conversation, save_message_change

logger = logging.getLogger(__name__)

# The last attempt is about a day after the first, which leaves time to reconnect a channel.
RETRY_DELAYS_SECONDS = (5, 30, 5 * 60, 60 * 60, 24 * 60 * 60)
# An interrupted conversion gets only the short delays. After them, the file is kept as a document.
MAX_CONVERSION_ATTEMPT_COUNT = 4
# After this time, the download of a worker that died is due again.
LEASE = timedelta(seconds=downloads.MAX_DOWNLOAD_SECONDS + 120)
MAX_DOWNLOADS_PER_SWEEP = 200


def queue_downloads(db: DatabaseSession, message: Message, references: list[MediaReference]) -> None:
    for position, reference in enumerate(references):
        attachment = create_pending_attachment(db, message=message, position=position, **dict(reference))
        db.flush()
        download = MediaDownload(
            workspace_id=message.workspace_id, attachment_id=attachment.id, due_at=get_current_time()
        )
        db.add(download)
        enqueue_task(db, "download_media", str(download.id))


def enqueue_due_downloads() -> None:
    statement = select(MediaDownload.id).where(MediaDownload.due_at <= get_current_time())
    with open_transaction() as db:
        for download_id in db.exec(statement.order_by(col(MediaDownload.due_at)).limit(MAX_DOWNLOADS_PER_SWEEP)):
            enqueue_task(db, "download_media", str(download_id))


def claim_download(download_id: UUID) -> MediaDownload | None:
    statement = select(MediaDownload).where(MediaDownload.id == download_id, MediaDownload.due_at <= get_current_time())
    with open_transaction() as db:
        if download := db.exec(statement.with_for_update(skip_locked=True)).first():
            download.attempt_count += 1
            download.due_at = get_current_time() + LEASE
    return download


def fetch_attachment(download: MediaDownload) -> None:
    attachment_id = download.attachment_id
    statement = (
        select(Attachment.source, ChannelConnection)
        .join(Message, col(Message.id) == Attachment.message_id)
        .join(Conversation, col(Conversation.id) == Message.conversation_id)
        .join(ChannelConnection, col(ChannelConnection.id) == Conversation.connection_id)
        .where(Attachment.id == attachment_id, col(Attachment.source).is_not(None))
    )
    with open_transaction() as db:
        row = db.exec(statement).first()
    # The message was unsent, or an earlier attempt stored the file.
    if row is None:
        return
    source, connection = row
    with TemporaryFile() as file:
        if connection.platform == Platform.WHATSAPP:
            downloads.download_whatsapp_media(str(source), file, access_token=get_access_token(connection))
        else:
            downloads.download_url(str(source), file)
        store_downloaded_file(attachment_id, file, can_retry=download.attempt_count < MAX_CONVERSION_ATTEMPT_COUNT)


def schedule_download_retry(download: MediaDownload) -> None:
    delay = timedelta(seconds=RETRY_DELAYS_SECONDS[download.attempt_count - 1])
    with open_transaction() as db:
        if stored_download := db.get(MediaDownload, download.id):
            stored_download.due_at = get_current_time() + delay


def finish_download(download: MediaDownload) -> None:
    statement = select(Message).join(Attachment).where(Attachment.id == download.attachment_id)
    with open_transaction() as db:
        if message := db.exec(statement).first():
            conversation = lock_conversation(db, message.conversation_id, workspace_id=message.workspace_id)
            db.refresh(message)
            save_message_change(db, conversation=conversation, message=message)
        db.exec(delete(MediaDownload).where(col(MediaDownload.id) == download.id))


def download_media(download_id: UUID) -> None:
    download = claim_download(download_id)
    if download is None:
        return
    try:
        fetch_attachment(download)
    except Exception as error:
        # The error's text is not logged, because it can contain a signed URL.
        logger.warning("download of attachment %s failed: %s", download.attachment_id, type(error).__name__)
        if not isinstance(error, downloads.MediaRefusedError) and download.attempt_count <= len(RETRY_DELAYS_SECONDS):
            schedule_download_retry(download)
            return
        mark_attachment_failed(download.attachment_id)
    finish_download(download)
