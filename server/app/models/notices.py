from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import JSON_TYPE, TEXT_ARRAY_TYPE, WorkspaceRecord, create_enum_type

DEFAULT_REMINDER_LEAD_HOURS = 24


class NoticeKind(StrEnum):
    """In the order of sending, so that a confirmation with the new time makes a move notice unnecessary."""

    CANCELLATION = "cancellation"
    CONFIRMATION = "confirmation"
    MOVE = "move"
    REMINDER = "reminder"


class NoticeStatus(StrEnum):
    PENDING = "pending"
    # Handed to delivery; the message has the further status.
    SENT = "sent"
    SKIPPED = "skipped"
    UNREACHABLE = "unreachable"


class UnreachableReason(StrEnum):
    OPTED_OUT = "optedOut"
    NO_PHONE = "noPhone"
    CHANNEL_DISCONNECTED = "channelDisconnected"
    TEMPLATE_NOT_APPROVED = "templateNotApproved"
    NOT_DELIVERED = "notDelivered"


class NoticeSettings(WorkspaceRecord, table=True):
    """Which automatic messages a workspace sends. Without a row, it sends none."""

    __tablename__ = "notice_settings"
    __table_args__ = (UniqueConstraint("workspace_id"),)

    connection_id: UUID = Field(foreign_key="channel_connections.id", index=True)
    enabled_kinds: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)
    reminder_lead_hours: int = DEFAULT_REMINDER_LEAD_HOURS
    # Meta's review status of each kind's template.
    template_statuses: dict[str, str] = Field(default_factory=dict, sa_type=JSON_TYPE)


class CustomerNotice(WorkspaceRecord, table=True):
    """An automatic message that is due for one booking. Lock the booking's customer before sending it."""

    __tablename__ = "customer_notices"
    __table_args__ = (
        Index(None, "due_at", postgresql_where=text("status = 'pending'")),
        Index("ix_customer_notices_unreachable", "workspace_id", postgresql_where=text("status = 'unreachable'")),
        Index(None, "booking_id", "announced_start", unique=True, postgresql_where=text("kind = 'reminder'")),
    )

    booking_id: UUID = Field(foreign_key="bookings.id", ondelete="CASCADE", index=True)
    kind: NoticeKind = Field(sa_type=create_enum_type(NoticeKind))
    due_at: datetime
    status: NoticeStatus = Field(default=NoticeStatus.PENDING, sa_type=create_enum_type(NoticeStatus))
    unreachable_reason: UnreachableReason | None = Field(default=None, sa_type=create_enum_type(UnreachableReason))
    # The session and time that the message states. A reminder has announced_start from its creation.
    announced_session_id: UUID | None = None
    announced_start: datetime | None = None
    message_id: UUID | None = Field(default=None, foreign_key="messages.id", ondelete="SET NULL", index=True)


class OptOutReply(WorkspaceRecord, table=True):
    """The latest STOP or START of a conversation. Lock the conversation before changing it."""

    __tablename__ = "opt_out_replies"
    __table_args__ = (
        UniqueConstraint("conversation_id"),
        Index("ix_opt_out_replies_pending", "id", postgresql_where=text("is_pending")),
    )

    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE")
    is_opted_out: bool
    sent_at: datetime
    # True until the customers' records have been updated.
    is_pending: bool
