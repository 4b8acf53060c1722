from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from app.models.sessions import AttendanceStatus, BookingStatus, SessionStatus
from app.schemas.base import EventSchema, Name, Schema
from app.schemas.bookings import (
    MAX_BOOKINGS_PER_REQUEST,
    BookingChanges,
    BookingCreate,
    BookingRead,
    SeriesScope,
    WaitlistEntryRead,
)
from app.schemas.periods import Period, Weekday
from app.schemas.services import ServiceSummary

MAX_OCCURRENCE_COUNT = 104
MAX_SESSION_PAGE_SIZE = 1000


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


UniqueIds = Annotated[list[UUID], Field(max_length=10), AfterValidator(remove_duplicates)]
SkippedDates = Annotated[list[date], Field(max_length=MAX_OCCURRENCE_COUNT)]


class Recurrence(Schema):
    """Weekly from start, up to endDate (inclusive) or for count dates. Skipped dates are part of count."""

    weekdays: set[Weekday] = Field(default=set(), description="Weekdays in addition to that of start.")
    end_date: date | None = None
    count: int | None = Field(default=None, ge=2, le=MAX_OCCURRENCE_COUNT)

    @model_validator(mode="after")
    def check_single_limit(self) -> Self:
        if (self.end_date is None) == (self.count is None):
            raise ValueError("exactly one of endDate and count is required")
        return self


class SessionAssignment(Period):
    staff_ids: UniqueIds = Field(default=[])
    location: Annotated[str, StringConstraints(strip_whitespace=True, max_length=80)] = ""


class SessionFields(SessionAssignment):
    title: Name
    service_ids: Annotated[list[UUID], Field(min_length=1, max_length=10), AfterValidator(remove_duplicates)]
    capacity: int = Field(ge=1, le=500)
    notes: str = Field(default="", max_length=2000)


class SessionWrite(SessionFields):
    override_overlap: bool = Field(default=False, description="Accepts a staff overlap. Owners and admins only.")
    override_room_conflict: bool = False
    repeat: Recurrence | None = Field(default=None, description="An update adds the dates after start.")
    skipped_dates: SkippedDates = Field(default=[], description="Dates of a series to omit, or to leave unchanged.")


class SessionCreate(SessionWrite):
    client_session_id: UUID | None = Field(default=None, description="Repeating it returns the first result.")
    bookings: list[BookingCreate] = Field(
        default=[], max_length=MAX_BOOKINGS_PER_REQUEST, description="Booked on every date of a series."
    )


class SessionUpdate(SessionWrite):
    version: int = Field(ge=1)
    scope: SeriesScope = SeriesScope.THIS
    booking_changes: BookingChanges = BookingChanges()


class SeriesPreview(SessionAssignment):
    repeat: Recurrence
    session_id: UUID | None = Field(default=None, description="The session being edited, which is not an overlap.")


class SessionListQuery(Period):
    max_duration = timedelta(days=62)

    staff_id: UUID | None = None
    include_cancelled: bool = False
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=MAX_SESSION_PAGE_SIZE, ge=1, le=MAX_SESSION_PAGE_SIZE)


class SessionRead(Schema):
    id: UUID
    title: str
    service_ids: list[UUID]
    services: list[ServiceSummary]
    start: datetime
    end: datetime
    staff_ids: list[UUID]
    location: str
    capacity: int
    used_seat_count: int
    available_seat_count: int
    status: SessionStatus
    series_id: UUID | None
    version: int


class SessionDetail(SessionRead):
    notes: str
    bookings: list[BookingRead] = Field(description="Active bookings, oldest first.")
    waitlist: list[WaitlistEntryRead]
    following_count: int = Field(description="The number of later scheduled sessions of the series.")
    following_weekdays: list[Weekday] = Field(description="The distinct weekdays of those sessions, ascending.")
    following_booking_counts: dict[UUID, int] = Field(
        description="The number of active bookings in those sessions, by the id of each attendee who has any."
    )


class SessionUpdateEvent(EventSchema):
    """Sessions that were created or changed, or whose bookings or waitlist changed."""

    event_name = "session:update"

    sessions: list[SessionRead]


class BookingPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class CustomerBookingRead(Schema):
    id: UUID
    guest_count: int
    status: BookingStatus
    attendance: AttendanceStatus | None
    session: SessionRead


class CustomerBookingSummary(Schema):
    next_booking: CustomerBookingRead | None
    upcoming_count: int
    past_count: int
    no_show_count: int
