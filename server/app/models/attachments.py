from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.models.base import WorkspaceRecord, create_enum_type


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


class FileVariant(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"
    # An M4A copy of Ogg audio, which iOS cannot play.
    PLAYBACK = "playback"


UNLINKED_CONDITION = text("message_id IS NULL AND team_message_id IS NULL")


class Attachment(WorkspaceRecord, table=True):
    """A file of a message or team message. An upload belongs to neither until it is sent."""

    __tablename__ = "attachments"
    __table_args__ = (Index(None, "created_at", postgresql_where=UNLINKED_CONDITION),)

    message_id: UUID | None = Field(default=None, foreign_key="messages.id", ondelete="SET NULL", index=True)
    team_message_id: UUID | None = Field(default=None, foreign_key="team_messages.id", ondelete="SET NULL", index=True)
    position: int = 0
    uploader_member_id: UUID | None = Field(default=None, foreign_key="members.id", index=True)
    # The platform's media id or URL, while the status is pending.
    source: str | None = None
    kind: AttachmentKind = Field(sa_type=create_enum_type(AttachmentKind))
    status: AttachmentStatus = Field(sa_type=create_enum_type(AttachmentStatus))
    name: str
    mime: str
    size_bytes: int = 0
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    # FFmpeg's name, such as h264. None for other kinds, and for a video that was stored without it.
    video_codec: str | None = None
    has_thumbnail: bool = False
    has_playback_copy: bool = False

    @property
    def storage_prefix(self) -> str:
        return f"{self.workspace_id}/attachments/{self.id}/"

    def get_storage_key(self, variant: FileVariant) -> str:
        return self.storage_prefix + variant


class Sticker(WorkspaceRecord, table=True):
    """A workspace's own sticker. A removed one keeps its row and files, since old messages show it."""

    __tablename__ = "stickers"

    uploader_member_id: UUID = Field(foreign_key="members.id", index=True)
    name: str
    # True until both files are stored.
    is_pending: bool = False
    removed_at: datetime | None = None
