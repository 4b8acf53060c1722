from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from app.models.base import TEXT_ARRAY_TYPE, Record, WorkspaceRecord, create_enum_type


class Role(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    STAFF = "staff"


class Theme(StrEnum):
    LIGHT = "light"
    DARK = "dark"
    SYSTEM = "system"


ADMIN_ROLES = (Role.OWNER, Role.ADMIN)


class Workspace(Record, table=True):
    __tablename__ = "workspaces"

    name: str
    time_zone: str
    country: str
    ai_voice: str = ""
    ai_sample_phrases: str = ""
    version: int = 1
    deleted_at: datetime | None = None


class Member(WorkspaceRecord, table=True):
    """A user's membership of a workspace. A removed member keeps the row, so that history keeps the name."""

    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("auth_user_id", "workspace_id"),)

    auth_user_id: UUID = Field(foreign_key="users.id")
    name: str
    role: Role = Field(sa_type=create_enum_type(Role))
    push_tokens: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)
    theme: Theme = Field(default=Theme.SYSTEM, sa_type=create_enum_type(Theme))
    calendar_span: int = 3
    calendar_anchor: date | None = None
    muted_notification_kinds: list[str] = Field(default_factory=list, sa_type=TEXT_ARRAY_TYPE)
    is_waiting_email_enabled: bool = False
    removed_at: datetime | None = None

    @property
    def is_admin(self) -> bool:
        return self.role in ADMIN_ROLES
