from datetime import datetime
from uuid import UUID

from app.models.notifications import NotificationKind, TargetType
from app.schemas.base import EventSchema, Schema


class NotificationRead(Schema):
    id: UUID
    kind: NotificationKind
    target_type: TargetType
    target_id: UUID
    title: str
    text: str
    read: bool
    created_at: datetime


class UnreadNotificationCount(Schema):
    count: int


class NotificationNewEvent(EventSchema):
    """A new notification, or a conversation's unread notification with its latest message."""

    event_name = "notification:new"

    notification: NotificationRead


class SessionAlertRead(Schema):
    session_id: UUID
    alert_at: datetime
    title: str
    text: str
