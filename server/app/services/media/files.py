from dataclasses import dataclass
from typing import IO, Literal

from app.core.errors import ApiError


class UnreadableFileError(ApiError):
    status_code = 422
    code = "file_unreadable"


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


class ImageTooLargeError(ApiError):
    status_code = 422
    code = "image_too_large"


class ConversionInterruptedError(ApiError):
    """The converter timed out or was killed. A busy machine causes both, so the file may be intact."""

    status_code = 503
    code = "unavailable"


@dataclass(frozen=True)
class FileContent:
    content: bytes
    mime: str
    name: str


@dataclass(frozen=True)
class PreparedFile:
    """A file in the form in which it is stored, with its derived files."""

    # A value of AttachmentKind, which the converter process does not import.
    kind: Literal["image", "video", "audio", "document"]
    mime: str
    original: IO[bytes]
    thumbnail: IO[bytes] | None = None
    playback_copy: IO[bytes] | None = None
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    video_codec: str | None = None


@dataclass(frozen=True)
class StickerFiles:
    """Each field is named after its file extension."""

    gif: IO[bytes]
    webp: IO[bytes]
