from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.attachments import AttachmentKind as AttachmentKind
from app.models.attachments import AttachmentStatus as AttachmentStatus
from app.models.connections import Platform
from app.schemas.base import Schema

MEGABYTE = 1024 * 1024
MAX_ATTACHMENT_BYTES = 25 * MEGABYTE
MAX_ATTACHMENT_COUNT = 10
MAX_STICKER_UPLOAD_BYTES = 8 * MEGABYTE

AttachmentIds = Annotated[list[UUID], Field(max_length=MAX_ATTACHMENT_COUNT)]


class AttachmentRead(Schema):
    """The URLs are signed and expire. They are null until an inbound file has been downloaded."""

    id: UUID
    kind: AttachmentKind
    status: AttachmentStatus
    name: str
    mime: str
    size_bytes: int
    url: str | None
    thumbnail_url: str | None = None
    playback_url: str | None = None
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None


class FileRule(Schema):
    """Files of one kind that a platform accepts. mime_types is null when it accepts every type."""

    kind: AttachmentKind
    mime_types: list[str] | None = None
    max_size_bytes: int = Field(default=MAX_ATTACHMENT_BYTES, le=MAX_ATTACHMENT_BYTES)


class PlatformFileRules(Schema):
    platform: Platform
    rules: list[FileRule]


class StickerRead(Schema):
    """url is the gifUrl of a message, and does not expire. id is null for a bundled sticker."""

    id: UUID | None = None
    name: str
    url: str
    is_removable: bool = False


class StickerList(Schema):
    items: list[StickerRead]
    max_upload_bytes: int = MAX_STICKER_UPLOAD_BYTES
