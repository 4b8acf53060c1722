from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from app.models.base import WorkspaceRecord, create_enum_type

UUID_ARRAY_TYPE: Any = ARRAY(Uuid)


class SessionStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"
    COMPLETED = "completed"


class BookingSource(StrEnum):
    STAFF = "staff"
    FORM = "form"
    CONVERSATION = "conversation"


class BookingStatus(StrEnum):
    BOOKED = "booked"
    CANCELLED = "cancelled"


class AttendanceStatus(StrEnum):
    CHECKED_IN = "checkedIn"
    NO_SHOW = "noShow"


class Service(WorkspaceRecord, table=True):
    """Never deleted, because Session.service_ids refers to it."""

    __tablename__ = "services"

    name: str
    duration_min: int
    colour: str
    is_public: bool = False
    is_retired: bool = False
    version: int = 1


class SessionSeries(WorkspaceRecord, table=True):
    """Groups weekly sessions. Each occurrence is an ordinary Session row."""

    __tablename__ = "session_series"


class Session(WorkspaceRecord, table=True):
    """Lock this row before changing it, its bookings or its waitlist."""

    __tablename__ = "sessions"
    __table_args__ = (
        CheckConstraint('"end" > start', name="end_after_start"),
        UniqueConstraint("workspace_id", "client_session_id"),
        Index(None, "workspace_id", "start"),
        Index(None, "end", postgresql_where=text("status = 'scheduled'")),
    )

    title: str
    service_ids: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY_TYPE)
    start: datetime
    end: datetime
    staff_ids: list[UUID] = Field(default_factory=list, sa_type=UUID_ARRAY_TYPE)
    location: str = ""
    capacity: int
    status: SessionStatus = Field(default=SessionStatus.SCHEDULED, sa_type=create_enum_type(SessionStatus))
    notes: str = ""
    version: int = 1
    series_id: UUID | None = Field(default=None, foreign_key="session_series.id", index=True)
    client_session_id: UUID | None = None


class Booking(WorkspaceRecord, table=True):
    """Keeps its status when its session is cancelled, so that the session still lists who was booked."""

    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "session_id", "customer_id", unique=True, postgresql_where=text("status = 'booked'")),
    )

    session_id: UUID = Field(foreign_key="sessions.id", index=True)
    customer_id: UUID = Field(foreign_key="customers.id", index=True)
    guest_count: int = 0
    source: BookingSource = Field(sa_type=create_enum_type(BookingSource))
    conversation_id: UUID | None = Field(default=None, foreign_key="conversations.id", index=True)
    status: BookingStatus = Field(default=BookingStatus.BOOKED, sa_type=create_enum_type(BookingStatus))
    booked_by_id: UUID | None = Field(default=None, foreign_key="members.id", index=True)
    attendance: AttendanceStatus | None = Field(default=None, sa_type=create_enum_type(AttendanceStatus))


class WaitlistEntry(WorkspaceRecord, table=True):
    __tablename__ = "waitlist_entries"
    __table_args__ = (UniqueConstraint("session_id", "customer_id"),)

    session_id: UUID = Field(foreign_key="sessions.id")
    customer_id: UUID = Field(foreign_key="customers.id", index=True)
    guest_count: int = 0
    conversation_id: UUID | None = Field(default=None, foreign_key="conversations.id", index=True)
