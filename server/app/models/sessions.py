from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from app.models.base import WorkspaceRecord, create_enum_type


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


class Session(WorkspaceRecord, table=True):
    __tablename__ = "sessions"
    __table_args__ = (Index(None, "workspace_id", "start"),)

    title: str
    start: datetime
    end: datetime
    location: str = ""
    capacity: int
    status: SessionStatus = Field(default=SessionStatus.SCHEDULED, sa_type=create_enum_type(SessionStatus))
    notes: str = ""
    version: int = 1


class Booking(WorkspaceRecord, table=True):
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
