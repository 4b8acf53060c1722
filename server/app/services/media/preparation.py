from typing import IO

from app.models.attachments import AttachmentKind
from app.services.media.file_types import detect_mime
from app.services.media.files import PreparedFile
from app.services.media.images import IMAGE_MIME_TYPES, prepare_image
from app.services.media.recordings import DEMUXERS_BY_MIME, prepare_recording


def prepare_file(file: IO[bytes], name: str) -> PreparedFile:
    """Convert file for storage by its detected type. Raise UnreadableFileError or ImageTooLargeError for bad media."""
    mime = detect_mime(file, name)
    if mime in IMAGE_MIME_TYPES:
        return prepare_image(file, mime)
    if mime in DEMUXERS_BY_MIME:
        return prepare_recording(file, mime)
    return PreparedFile(AttachmentKind.DOCUMENT, mime, file)
