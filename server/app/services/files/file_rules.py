"""The file types and sizes that each platform accepts. The app reads the same table from GET /file-rules."""

from app.core.errors import ApiError
from app.models.attachments import Attachment, AttachmentKind
from app.models.connections import Platform
from app.schemas.attachments import MEGABYTE, FileRule
from app.services.media.file_types import OLE_TYPES, ZIP_TYPES

PHOTO_TYPES = ["image/jpeg", "image/png"]
PDF_TYPE = "application/pdf"
WHATSAPP_VIDEO_CODEC = "h264"

FILE_RULES = {
    Platform.WHATSAPP: [
        FileRule(kind=AttachmentKind.IMAGE, mime_types=PHOTO_TYPES, max_size_bytes=5 * MEGABYTE),
        FileRule(kind=AttachmentKind.VIDEO, mime_types=["video/mp4", "video/3gpp"], max_size_bytes=16 * MEGABYTE),
        FileRule(
            kind=AttachmentKind.AUDIO,
            mime_types=["audio/aac", "audio/amr", "audio/mpeg", "audio/mp4", "audio/ogg"],
            max_size_bytes=16 * MEGABYTE,
        ),
        FileRule(
            kind=AttachmentKind.DOCUMENT, mime_types=[PDF_TYPE, "text/plain", *OLE_TYPES.values(), *ZIP_TYPES.values()]
        ),
    ],
    Platform.INSTAGRAM: [
        FileRule(kind=AttachmentKind.IMAGE, mime_types=[*PHOTO_TYPES, "image/gif"], max_size_bytes=8 * MEGABYTE),
        FileRule(kind=AttachmentKind.VIDEO, mime_types=["video/mp4", "video/quicktime", "video/webm"]),
        FileRule(kind=AttachmentKind.AUDIO, mime_types=["audio/aac", "audio/mp4", "audio/x-wav"]),
        FileRule(kind=AttachmentKind.DOCUMENT, mime_types=[PDF_TYPE]),
    ],
    Platform.MESSENGER: [
        FileRule(kind=AttachmentKind.IMAGE, max_size_bytes=8 * MEGABYTE),
        FileRule(kind=AttachmentKind.VIDEO),
        FileRule(kind=AttachmentKind.AUDIO),
        FileRule(kind=AttachmentKind.DOCUMENT),
    ],
}


class FileTypeNotAcceptedError(ApiError):
    status_code = 422
    code = "file_type_not_accepted"


class FileSizeNotAcceptedError(ApiError):
    status_code = 422
    code = "file_size_not_accepted"


class VideoCodecNotAcceptedError(ApiError):
    status_code = 422
    code = "video_codec_not_accepted"


def check_file_rules(attachment: Attachment, platform: Platform) -> None:
    rule = next(rule for rule in FILE_RULES[platform] if rule.kind == attachment.kind)
    details = {"name": attachment.name, "platform": platform, "maxSizeBytes": rule.max_size_bytes}
    if rule.mime_types is not None and attachment.mime not in rule.mime_types:
        raise FileTypeNotAcceptedError(f"{platform} does not accept {attachment.mime}", details=details)
    if platform == Platform.WHATSAPP and attachment.video_codec not in (None, WHATSAPP_VIDEO_CODEC):
        raise VideoCodecNotAcceptedError(f"{platform} does not accept {attachment.video_codec} video", details=details)
    if attachment.size_bytes > rule.max_size_bytes:
        message = f"{platform} limits {attachment.kind} files to {rule.max_size_bytes} bytes"
        raise FileSizeNotAcceptedError(message, details=details)
