from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.models.notifications import NotificationKind
from app.models.workspaces import Role, Theme
from app.schemas.base import Name, Schema

# A member becomes the owner only through a transfer.
AssignableRole = Literal[Role.ADMIN, Role.STAFF]


class MemberRead(Schema):
    id: UUID
    name: str
    email: str
    role: Role
    removed_at: datetime | None


class CurrentMemberRead(Schema):
    id: UUID
    name: str
    role: Role
    theme: Theme
    calendar_span: int
    calendar_anchor: date | None
    muted_notification_kinds: list[NotificationKind]
    is_waiting_email_enabled: bool


class CurrentMemberUpdate(Schema):
    """An omitted or null field keeps its value, except that a null calendarAnchor means the current date."""

    name: Name | None = None
    theme: Theme | None = None
    calendar_span: int | None = Field(default=None, ge=2, le=9)
    calendar_anchor: date | None = None
    muted_notification_kinds: list[NotificationKind] | None = Field(default=None, max_length=len(NotificationKind))
    is_waiting_email_enabled: bool | None = None


class MemberUpdate(Schema):
    role: AssignableRole


class PushTokenCreate(Schema):
    token: str = Field(min_length=1, max_length=300)
