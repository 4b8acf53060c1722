"""Converts files for storage.

Both functions raise UnreadableFileError or ImageTooLargeError for bad media, and ConversionInterruptedError if another
attempt can succeed.
"""

from typing import IO

from app.services.media.conversion import convert_file
from app.services.media.file_types import DEMUXERS_BY_MIME, IMAGE_MIME_TYPES, detect_mime
from app.services.media.files import PreparedFile, StickerFiles


def prepare_file(file: IO[bytes], name: str) -> PreparedFile:
    mime = detect_mime(file, name)
    if mime in IMAGE_MIME_TYPES:
        return PreparedFile(**convert_file("app.services.media.images:prepare_image", file, mime))
    if mime in DEMUXERS_BY_MIME:
        return PreparedFile(**convert_file("app.services.media.recordings:prepare_recording", file, mime))
    return PreparedFile("document", mime, file)


def prepare_sticker(file: IO[bytes]) -> StickerFiles:
    return StickerFiles(**convert_file("app.services.media.animations:encode_sticker", file))
