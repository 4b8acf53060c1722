from datetime import datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from app.models.roster import AvailabilityExceptionKind
from app.schemas.base import Schema
from app.schemas.periods import Period, Weekday
from app.schemas.sessions import SessionRead

MAX_EXCEPTION_DURATION_DAYS = 366

WallClockTime = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


class RosterBlockWrite(Schema):
    weekday: Weekday
    start_time: WallClockTime
    end_time: WallClockTime
    for_booking: bool
    for_rostering: bool

    @model_validator(mode="after")
    def check_fields(self) -> Self:
        if self.end_time <= self.start_time:
            raise ValueError("endTime must be after startTime")
        if not (self.for_booking or self.for_rostering):
            raise ValueError("forBooking or forRostering must be true")
        return self


class RosterBlockRead(RosterBlockWrite):
    id: UUID


class RosterDayCopy(Schema):
    source_weekday: Weekday
    target_weekdays: set[Weekday] = Field(min_length=1, max_length=7)


class AvailabilityExceptionWrite(Period):
    max_duration = timedelta(days=MAX_EXCEPTION_DURATION_DAYS)

    kind: AvailabilityExceptionKind
    note: Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)] = ""


class AvailabilityExceptionRead(Schema):
    id: UUID
    kind: AvailabilityExceptionKind
    start: datetime
    end: datetime
    note: str


class RosterRead(Schema):
    blocks: list[RosterBlockRead]
    exceptions: list[AvailabilityExceptionRead] = Field(description="Those that have not ended.")
    affected_sessions: list[SessionRead] = Field(description="Future sessions outside the member's bookable time.")
