from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.bookings import BookingCreate
from app.schemas.periods import Instant


class OpenSlotQuery(Schema):
    service_id: UUID | None = Field(default=None, description="Filters the sessions, and adds the free times.")
    staff_id: UUID | None = None
    start: Instant | None = Field(default=None, description="Defaults to the current time.")
    day_count: int = Field(default=14, ge=1, le=31)


class OpenSlot(Schema):
    """A time that can be offered to a customer. It never holds a session's title or attendees."""

    session_id: UUID | None = Field(description="Null for a free time, whose booking creates the session.")
    service_ids: list[UUID]
    service_name: str = Field(description="The names of the services, joined with ' + '.")
    colour: str
    start: datetime
    end: datetime
    available_seat_count: int | None = Field(description="Null for a free time.")
    staff_ids: list[UUID] = Field(description="The session's staff, or the members who are free at this time.")


class FreeTimeBooking(BookingCreate):
    service_id: UUID
    staff_id: UUID
    start: Instant
    client_session_id: UUID | None = Field(default=None, description="Repeating it returns the first result.")
