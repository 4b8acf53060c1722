"""Determines a file's type from its content, and its stored name."""

import unicodedata
from pathlib import PurePosixPath
from typing import IO

import filetype

BINARY_MIME = "application/octet-stream"
MAX_NAME_LENGTH = 120
HEADER_BYTES = 8192
OLE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
ZIP_SIGNATURE = b"PK\x03\x04"

# Office formats share two containers, and text has no signature, so the extension selects within each group.
OLE_TYPES = {".doc": "application/msword", ".xls": "application/vnd.ms-excel", ".ppt": "application/vnd.ms-powerpoint"}
ZIP_TYPES = {
    ".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
}
TEXT_TYPES = {".txt": "text/plain", ".csv": "text/csv"}
EXTENSIONS_BY_MIME = {"image/jpeg": ".jpg", "image/png": ".png", "video/mp4": ".mp4", "audio/mp4": ".m4a"}

IMAGE_MIME_TYPES = {"image/jpeg", "image/png", "image/apng", "image/gif", "image/webp", "image/heic", "image/avif"}
# The demuxer is always named, because FFmpeg's own detection includes playlist formats that open other URLs.
DEMUXERS_BY_MIME = {
    "video/mp4": "mp4",
    "video/quicktime": "mp4",
    "video/x-m4v": "mp4",
    "video/3gpp": "mp4",
    "video/webm": "webm",
    "audio/mp4": "mp4",
    "audio/aac": "aac",
    "audio/amr": "amr",
    "audio/mpeg": "mp3",
    "audio/ogg": "ogg",
    "audio/x-wav": "wav",
}


def detect_mime(file: IO[bytes], name: str) -> str:
    """Return the MIME type of file's content. It is never a type that a browser executes, such as HTML or SVG."""
    file.seek(0)
    header = file.read(HEADER_BYTES)
    file.seek(0)
    extension = PurePosixPath(name).suffix.lower()
    if header.startswith(OLE_SIGNATURE) and extension in OLE_TYPES:
        return OLE_TYPES[extension]
    if header.startswith(ZIP_SIGNATURE) and extension in ZIP_TYPES:
        return ZIP_TYPES[extension]
    if extension in TEXT_TYPES and b"\0" not in header:
        return TEXT_TYPES[extension]
    return filetype.guess_mime(header) or BINARY_MIME


def sanitize_name(name: str) -> str:
    """Remove directories and control characters from name, and shorten it without losing its extension."""
    printable_name = "".join(character for character in name if not unicodedata.category(character).startswith("C"))
    base_name = printable_name.replace("\\", "/").rpartition("/")[2].strip(". ") or "file"
    extension = PurePosixPath(base_name).suffix[:10] if len(base_name) > MAX_NAME_LENGTH else ""
    return base_name[: MAX_NAME_LENGTH - len(extension)] + extension


def build_stored_name(name: str, mime: str) -> str:
    """Return name with the extension of mime, if conversion can produce that type or name has no extension."""
    path = PurePosixPath(sanitize_name(name))
    if mime in EXTENSIONS_BY_MIME:
        return path.stem + EXTENSIONS_BY_MIME[mime]
    file_type = filetype.get_type(mime=mime)
    if not path.suffix and file_type and mime != BINARY_MIME:
        return f"{path.name}.{file_type.extension}"
    return path.name
