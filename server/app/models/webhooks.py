from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import Record, WorkspaceRecord, create_enum_type
from app.models.connections import Platform


class WebhookEvent(Record, table=True):
    """One item of a webhook request. It is stored before the request is answered, so before it has a workspace."""

    __tablename__ = "webhook_events"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "thread_key", "sequence", postgresql_where=text("payload IS NOT NULL")),
        Index(None, "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index(None, "awaited_id", postgresql_where=text("awaited_id IS NOT NULL")),
    )

    # The order of arrival, assigned by the database.
    sequence: int = Field(default=None, sa_column=Column(BigInteger, Identity(), nullable=False))
    # A hash of the item, which discards Meta's repeated deliveries.
    digest: bytes = Field(unique=True)
    platform: Platform = Field(sa_type=create_enum_type(Platform))
    account_id: str
    # A hash of the account and contact. Events with the same key are processed one at a time, in sequence order.
    thread_key: int = Field(sa_type=BigInteger)
    # The item as JSON. It is erased once the event has been applied.
    payload: str | None
    # None once the event has been applied, awaits another event or has exhausted its attempts.
    due_at: datetime | None
    attempt_count: int = 0
    # The platform's id of the message or contact that must exist before this event can be applied.
    awaited_id: str | None = None


class ContactAlias(WorkspaceRecord, table=True):
    """An id of a conversation's contact other than its external_thread_id: a phone, or a WhatsApp user id."""

    __tablename__ = "contact_aliases"
    __table_args__ = (UniqueConstraint("connection_id", "external_id"),)

    connection_id: UUID = Field(foreign_key="channel_connections.id", ondelete="CASCADE")
    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE", index=True)
    external_id: str


class MediaDownload(WorkspaceRecord, table=True):
    """The schedule of a pending attachment's download. The row is deleted after the last attempt."""

    __tablename__ = "media_downloads"

    attachment_id: UUID = Field(foreign_key="attachments.id", ondelete="CASCADE", unique=True)
    due_at: datetime = Field(index=True)
    attempt_count: int = 0
