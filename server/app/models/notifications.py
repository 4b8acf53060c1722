from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.models.base import WorkspaceRecord, create_enum_type


class NotificationKind(StrEnum):
    MESSAGE = "message"
    MENTION = "mention"
    BOOKING = "booking"
    CANCELLATION = "cancellation"
    SUBMISSION = "submission"
    SESSION_ALERT = "sessionAlert"


class TargetType(StrEnum):
    CONVERSATION = "conversation"
    FORM = "form"
    SESSION = "session"
    TEAM_CHANNEL = "teamChannel"


UNREAD_MESSAGE_CONDITION = text("kind = 'message' AND NOT read")


class Notification(WorkspaceRecord, table=True):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index(None, "member_id", "read"),
        Index(None, "created_at"),
        Index(None, "target_id", "member_id", unique=True, postgresql_where=UNREAD_MESSAGE_CONDITION),
    )

    member_id: UUID = Field(foreign_key="members.id")
    kind: NotificationKind = Field(sa_type=create_enum_type(NotificationKind))
    target_type: TargetType = Field(sa_type=create_enum_type(TargetType))
    # No foreign key: a notification outlives its target.
    target_id: UUID = Field(index=True)
    # The customer that title or text names, so that deleting the customer can delete the notification.
    customer_id: UUID | None = Field(default=None, index=True)
    # The message that text quotes, so that editing or deleting the message can do the same to the notification.
    message_id: UUID | None = None
    title: str
    text: str
    read: bool = False


class SessionAlert(WorkspaceRecord, table=True):
    """Records that the alert for one start time of a session was sent."""

    __tablename__ = "session_alerts"
    __table_args__ = (Index(None, "session_id", "session_start", unique=True),)

    session_id: UUID = Field(foreign_key="sessions.id", ondelete="CASCADE")
    session_start: datetime


class WaitingEmail(WorkspaceRecord, table=True):
    """Records that a member was emailed about the first unanswered message of a conversation."""

    __tablename__ = "waiting_emails"
    __table_args__ = (Index(None, "message_id", "member_id", unique=True),)

    member_id: UUID = Field(foreign_key="members.id", index=True)
    message_id: UUID = Field(foreign_key="messages.id", ondelete="CASCADE")
