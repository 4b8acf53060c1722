"""Turns a part into the content of a send call, uploading its file where the platform needs that."""

from app.core.database import open_transaction
from app.integrations.meta import senders
from app.integrations.meta.json_values import JsonObject
from app.models.attachments import Attachment, AttachmentKind
from app.models.connections import Platform
from app.models.delivery import MessagePart
from app.services.files.attachment_files import read_attachment_file
from app.services.files.file_urls import build_public_url
from app.services.files.sticker_urls import rebase_sticker_url
from app.services.files.stickers import read_sticker_file
from app.services.media.files import FileContent


def upload_file(account: senders.Account, kind: AttachmentKind, file: FileContent) -> JsonObject:
    return senders.upload_whatsapp_content(account, kind, content=file.content, mime=file.mime, name=file.name)


def prepare_content(account: senders.Account, part: MessagePart) -> JsonObject:
    """WhatsApp files are uploaded, because it throttles fetching links and can reorder the messages that use them."""
    is_whatsapp = account.platform == Platform.WHATSAPP
    if part.template:
        return senders.build_template_content(part.template)
    if part.body:
        return senders.build_text_content(account.platform, part.body)
    if part.gif_url and is_whatsapp:
        sticker = read_sticker_file(workspace_id=part.workspace_id, gif_url=part.gif_url, platform=account.platform)
        return upload_file(account, AttachmentKind.STICKER, sticker)
    if part.gif_url:
        return senders.build_url_content(AttachmentKind.STICKER, rebase_sticker_url(part.gif_url))
    with open_transaction() as db:
        attachment = db.get_one(Attachment, part.attachment_id)
    if is_whatsapp:
        return upload_file(account, attachment.kind, read_attachment_file(attachment))
    return senders.build_url_content(attachment.kind, build_public_url(attachment))
