from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.connections import Platform
from app.models.sessions import AttendanceStatus, BookingSource, BookingStatus
from app.schemas.base import Schema

MAX_GUEST_COUNT = 20
MAX_BOOKINGS_PER_REQUEST = 100

GuestCount = Annotated[int, Field(ge=0, le=MAX_GUEST_COUNT)]


class SeriesScope(StrEnum):
    THIS = "this"
    FOLLOWING = "following"


class Cancellation(Schema):
    scope: SeriesScope = SeriesScope.THIS


class BookingCreate(Schema):
    customer_id: UUID
    guest_count: GuestCount = 0
    conversation_id: UUID | None = None


class BookingUpdate(Schema):
    guest_count: GuestCount


class GuestCountChange(BookingUpdate):
    booking_id: UUID


class BookingChanges(Schema):
    """A booking that is not named here is unchanged."""

    add: list[BookingCreate] = Field(default=[], max_length=MAX_BOOKINGS_PER_REQUEST)
    update: list[GuestCountChange] = Field(default=[], max_length=MAX_BOOKINGS_PER_REQUEST)
    cancel: list[UUID] = Field(default=[], max_length=MAX_BOOKINGS_PER_REQUEST)


class BookingMove(Schema):
    session_id: UUID


class AttendanceUpdate(Schema):
    attendance: AttendanceStatus | None


class BookingRead(Schema):
    id: UUID
    session_id: UUID
    customer_id: UUID
    customer_name: str | None = Field(description="Null for a deleted customer.")
    guest_count: int
    source: BookingSource
    conversation_id: UUID | None
    platform: Platform | None = Field(description="The platform of conversationId.")
    contact_conversation_id: UUID | None = Field(description="conversationId, or the customer's latest conversation.")
    status: BookingStatus
    booked_by_id: UUID | None
    attendance: AttendanceStatus | None
    created_at: datetime


class SeriesBookingRead(Schema):
    booked_count: int
    already_booked_count: int
    full_session_starts: list[datetime] = Field(description="The dates that were skipped for lack of seats.")


class WaitlistEntryRead(Schema):
    id: UUID
    customer_id: UUID
    customer_name: str
    guest_count: int
    conversation_id: UUID | None
    fits: bool = Field(description="Whether the available seats hold the customer and their guests.")
    created_at: datetime
