from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from app.models.workspaces import Role, Theme
from app.schemas.base import Name, Schema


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


class CurrentMemberUpdate(Schema):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    theme: Theme | None = None
    calendar_span: int | None = Field(default=None, ge=2, le=9)
    calendar_anchor: date | None = None
