from enum import StrEnum
from uuid import UUID

from app.schemas.base import Schema


class AttachmentKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    AUDIO = "audio"
    DOCUMENT = "document"
    STICKER = "sticker"


class AttachmentStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class AttachmentRead(Schema):
    """url and thumbnail_url are signed and expire. They are null until an inbound file has been downloaded."""

    id: UUID
    kind: AttachmentKind
    status: AttachmentStatus
    name: str
    mime: str
    size_bytes: int
    url: str | None
    thumbnail_url: str | None = None
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
